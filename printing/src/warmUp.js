import { localName } from '@cloud-pos/core/text';
import { receiptDocument, ticketDocument } from './documents/index.js';
import { WORDS } from './documents/words.js';
import { paySample, sampleOrder } from './samples.js';

// Past this, a shop sells too many things for any one of them to be likely.
const PREPARED_NAMES = 400;

/** Fills the renderer's caches in small steps, so that the first ticket is as quick as the rest. */
export function* warmUpSteps(renderer, menu, tillLanguage) {
  const records = [...menu.items, ...menu.modifierGroups.flatMap((group) => group.modifiers)].slice(
    0,
    PREPARED_NAMES,
  );
  const order = paySample(sampleOrder(0));
  const samples = {
    receipt: receiptDocument(menu, tillLanguage, order),
    kitchen: ticketDocument(menu, tillLanguage, { order, ticket: order.tickets[0], lines: order.lines }),
  };
  const kinds = new Map(
    menu.printers.map((printer) => [[printer.role, printer.widthDots, printer.language].join(), printer]),
  );
  for (const printer of kinds.values()) {
    if (printer.role === 'label') continue;
    const language = printer.language ?? tillLanguage;
    const names = [
      '0123456789',
      ...Object.values(WORDS[language]),
      ...records.map((record) => localName(record, language)),
    ];
    for (const name of names) yield renderer.prepareName(name, printer);
    yield renderer.render(samples[printer.role], printer);
  }
}
