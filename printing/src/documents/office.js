import { banner, centered, compose, gap, pair, rule, SIZE } from './blocks.js';
import { sellerBlocks } from './sale.js';

function drawerBlocks(drawer, { words, amount }) {
  const figure = (label, minor, style) => minor != null && pair(label, amount(minor, drawer.currency), style);
  const movement = (label, minor, sign) => minor && figure(label, sign * Math.abs(minor));
  return [
    gap(),
    banner(drawer.currency, SIZE.body),
    figure(words.openingFloat, drawer.openingFloat),
    figure(words.sales, drawer.sales),
    movement(words.changeGiven, drawer.change, -1),
    movement(words.refunds, drawer.refunds, -1),
    movement(words.payIns, drawer.payIns, 1),
    movement(words.payOuts, drawer.payOuts, -1),
    rule(),
    figure(words.expected, drawer.expected, { bold: true }),
    figure(words.counted, drawer.counted, { bold: true }),
    figure(words.variance, drawer.variance, { size: SIZE.large, bold: true }),
  ];
}

export function cashSummaryBlocks({ seller, summary, reprint }, wording) {
  const { words, dateTime } = wording;
  return compose(
    sellerBlocks(seller, wording),
    reprint && banner(words.reprint),
    centered(words.cashSummary, { bold: true }),
    rule(),
    pair(words.terminal, summary.terminalName),
    pair(words.staff, summary.staffName),
    pair(words.openedAt, dateTime(summary.openedAt)),
    summary.closedAt && pair(words.closedAt, dateTime(summary.closedAt)),
    summary.currencies.map((drawer) => drawerBlocks(drawer, wording)),
  );
}

export const testPageBlocks = ({ printer, at }, { words, dateTime }) =>
  compose(
    centered(words.testPage, { size: SIZE.large, bold: true }),
    centered(printer.name, { bold: true }),
    pair(words.address, `${printer.ip}:${printer.port}`),
    printer.role !== 'label' && [
      pair(words.width, String(printer.widthDots)),
      pair(words.date, dateTime(at)),
      rule(),
      centered(words.testNote, { size: SIZE.small }),
    ],
    gap(),
    banner('ABC 123 أبجد هوز', SIZE.body),
  );
