import { receiptDocument, ticketDocument } from './documents/index.js';
import { WORDS } from './documents/words.js';
import { paySample, sampleOrder } from './samples.js';

// Past this, a shop sells too many things for any one of them to be likely.
const PREPARED_NAMES = 400;

/** Fills the renderer's caches in small steps, so that the first ticket is as quick as the rest. */
export function* warmUpSteps(renderer, menu, tillLanguage) {
  const printers = menu.printers.filter((printer) => printer.role !== 'label');
  const modifiers = menu.modifierGroups.flatMap((group) => group.modifiers);
  for (const language of new Set(menu.printers.map((printer) => printer.language ?? tillLanguage))) {
    const labels = Object.values(WORDS[language]).map((name) => ({ name }));
    for (const record of [...labels, ...[...menu.items, ...modifiers].slice(0, PREPARED_NAMES)]) {
      yield renderer.prepareName(record, language);
    }
  }
  const order = paySample(sampleOrder(0));
  const ticket = ticketDocument(menu, tillLanguage, { order, ticket: order.tickets[0], lines: order.lines });
  for (const printer of printers) {
    yield renderer.render(
      printer.role === 'kitchen' ? ticket : receiptDocument(menu, tillLanguage, order),
      printer,
    );
  }
}
