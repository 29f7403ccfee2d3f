import { expect, test, vi } from 'vitest';

test('text is shaped where TextDecoder knows only UTF-8, as in Expo', async () => {
  class Utf8Only extends TextDecoder {
    constructor(label = 'utf-8', options = undefined) {
      if (label !== 'utf-8') throw new RangeError(`Unknown encoding: ${label}`);
      super(label, options);
    }
  }
  vi.stubGlobal('TextDecoder', Utf8Only);
  const { createNodeRenderer } = await import('../node.js');
  const { everyDocument, printerRecord } = await import('../testing/documents.js');
  const draw = () => createNodeRenderer().render(everyDocument('ar').ticket, printerRecord());
  const drawn = draw();
  vi.unstubAllGlobals();
  expect(drawn).toEqual(draw());
});
