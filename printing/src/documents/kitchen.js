import { banner, centered, compose, gap, pair, row, rule, SIZE, text } from './blocks.js';

export const DISH = { size: 38, bold: true };
const DETAIL = { size: 30 };
const QTY_EM = 1.1;

const underDish = (content, style) =>
  row(
    [
      { text: '', minEm: ((QTY_EM + 0.1) * DISH.size) / DETAIL.size },
      { text: content, grow: true },
    ],
    { ...DETAIL, ...style },
  );

const dishBlocks = (line, { name }) => [
  row(
    [
      { text: String(line.qty), minEm: QTY_EM },
      { text: name(line), grow: true },
    ],
    DISH,
  ),
  line.modifiers.map((modifier) => underDish(name(modifier))),
  line.note && underDish(line.note, { bold: true, inverse: true }),
  gap(12),
];

const placeOf = (order, words) => (order.table ? `${words.table} ${order.table.label}` : words[order.type]);

export function ticketBlocks({ order, label, ticket, station, lines, reprint }, wording) {
  const { words, name, time, dateTime } = wording;
  const cancelled = ticket.kind === 'cancel';
  return compose(
    reprint && [
      banner(words.reprint),
      !cancelled && centered(words.reprintNote, { size: SIZE.small }),
      gap(),
    ],
    cancelled && [banner(words.cancel, SIZE.huge), centered(words.cancelNote, { bold: true })],
    ticket.kind === 'added' && banner(words.added),
    pair(placeOf(order, words), label, { size: SIZE.huge, bold: true }),
    pair(name(station), dateTime(ticket.sentAt)),
    pair(words.customer, order.customer?.name),
    pair(words.reference, order.externalRef),
    order.pickupAt && pair(words.pickupAt, time(order.pickupAt), { bold: true }),
    text(order.vehicleNote, { bold: true }),
    text(order.note, { ...DETAIL, bold: true, inverse: true }),
    rule('solid'),
    lines.map((line) => dishBlocks(line, wording)),
    cancelled ? banner(words.cancel) : rule('solid'),
  );
}

function labelBlocks({ order, label, unitCount, reprint }, line, position, { words, name }) {
  const modifiers = line.modifiers.map(name).join(' · ');
  return compose(
    gap(6),
    pair(label, `${position} ${words.of} ${unitCount}`, { size: 32, bold: true }),
    pair(order.customer?.name ?? placeOf(order, words), reprint ? words.reprint : ' ', { size: SIZE.small }),
    { ...rule('solid'), height: 10 },
    text(name(line), { size: 36, bold: true }),
    // The note comes before the modifiers: it may name an allergy, and the end is what gets cut.
    text(line.note, { bold: true }),
    text(modifiers),
  );
}

/** The blocks of each label in turn. */
export const labelsBlocks = (document, wording) =>
  document.runs.flatMap(({ line, first, last }) =>
    Array.from({ length: last - first + 1 }, (_, index) =>
      labelBlocks(document, line, first + index, wording),
    ),
  );
