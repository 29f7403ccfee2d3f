import { LEDGER_WORDS } from '@cloud-pos/core/ledgerWords';
import { localName } from '@cloud-pos/core/text';
import { amountCell, valueCell } from './csv.js';

/** One table, so that a spreadsheet can filter and sum it. */
export function salesRows(report, language) {
  const words = LEDGER_WORDS[language];
  const row = (section, name, count, amount, currency) => [
    words.section[section],
    name,
    count,
    amountCell(amount, currency),
    currency,
  ];
  const list = (section, nameOf, countName = 'orders') =>
    report[section].map((each) => row(section, nameOf(each), each[countName], each.total, each.currency));

  return [
    words.salesColumns,
    ...report.totals.flatMap(({ currency, orders, total, refunds, discounts, tax }) => [
      row('totals', words.netSales, orders, total, currency),
      row('totals', words.account.refunds, null, -refunds, currency),
      row('totals', words.account.discounts, null, -discounts, currency),
      row('totals', words.account.tax, null, tax, currency),
    ]),
    ...list('byDay', ({ day }) => valueCell(day)),
    ...list('byHour', ({ hour }) => valueCell(`${String(hour).padStart(2, '0')}:00`)),
    ...list('byType', ({ type }) => words.type[type]),
    ...list('byTender', ({ method }) => words.account[method], 'payments'),
    ...list('topItems', (item) => localName(item, language), 'qty'),
    ...list('topStaff', ({ name }) => name),
  ];
}
