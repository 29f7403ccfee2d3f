import { sum } from '@cloud-pos/core/money';
import { PAYMENT_METHODS } from '@cloud-pos/core/tender';
import { db } from '../db/index.js';

// Money and sales meet in one account, owedToGuests. It is zero on a day when every payment became a sale,
// and otherwise holds part-payments, excess payments, cash without an order and refunds not yet paid out.
const GUESTS = 'owedToGuests';
const DEBITED_FIGURES = { discounts: 'discounts', refundsBeforeTax: 'refunds' };
const CREDITED_FIGURES = ['sales', 'serviceCharge', 'deliveryFee', 'rounding'];
const ACCOUNT_ORDER = [
  ...PAYMENT_METHODS,
  ...['discounts', 'refunds', 'payOuts', 'sales', 'serviceCharge', 'deliveryFee', 'tax', 'rounding'],
  ...['payIns', 'cashVariance', GUESTS],
];

// A posting is `{day, account, amount}`. A debit is positive and a credit negative.

async function salesPostings({ branchId, from, to }) {
  const rows = await db()
    .selectFrom('salesTotals')
    .select(['period as day', 'dimension', 'key', 'amount'])
    .where('branchId', '=', branchId)
    .where('dimension', 'in', ['type', 'tax', 'figure'])
    .where('period', '>=', from)
    .where('period', '<=', to)
    .execute();
  return rows.flatMap(({ day, dimension, key, amount }) => {
    if (dimension === 'type') return { day, account: GUESTS, amount };
    if (dimension === 'tax') return { day, account: `tax:${key}`, amount: -amount };
    if (CREDITED_FIGURES.includes(key)) return { day, account: key, amount: -amount };
    return key in DEBITED_FIGURES ? { day, account: DEBITED_FIGURES[key], amount } : [];
  });
}

const dailySums = (table, column, { branchId, from, to }) =>
  db()
    .selectFrom(table)
    .select(({ fn }) => ['businessDay as day', fn.sum(column).as('amount')])
    .where('branchId', '=', branchId)
    .where('businessDay', '>=', from)
    .where('businessDay', '<=', to)
    .groupBy('businessDay');

const transfer = ({ day, amount }, debited, credited) => [
  { day, account: debited, amount },
  { day, account: credited, amount: -amount },
];

async function moneyPostings(range) {
  const byMethod = (table, column, status) =>
    dailySums(table, column, range).select('method').groupBy('method').where('status', '=', status).execute();
  const payments = await byMethod('payments', 'applied', 'captured');
  const refunds = await byMethod('refundTenders', 'amountBase', 'done');
  const moves = await dailySums('cashMoves', 'amountBase', range).select('kind').groupBy('kind').execute();
  const counts = await dailySums('cashSessions', 'varianceBase', range)
    .where('varianceBase', 'is not', null)
    .execute();
  return [
    payments.map((row) => transfer(row, row.method, GUESTS)),
    refunds.map((row) => transfer(row, GUESTS, row.method)),
    moves.map((row) =>
      row.kind === 'payIn' ? transfer(row, 'cash', 'payIns') : transfer(row, 'payOuts', 'cash'),
    ),
    counts.map((row) => transfer(row, 'cash', 'cashVariance')),
  ].flat(2);
}

const rankOf = (account) => ACCOUNT_ORDER.indexOf(account.split(':')[0]);

function entryOf([day, balances]) {
  const lines = [...balances]
    .filter(([, amount]) => amount !== 0)
    .sort(([a], [b]) => rankOf(a) - rankOf(b) || a.localeCompare(b, 'en', { numeric: true }))
    .map(([account, amount]) => ({ account, debit: Math.max(amount, 0), credit: Math.max(-amount, 0) }));
  return { day, lines, debit: sum(lines, ({ debit }) => debit), credit: sum(lines, ({ credit }) => credit) };
}

/** One entry per business day on which anything moved, oldest first, with each account's net movement. */
export async function readJournal(range) {
  const days = new Map();
  for (const { day, account, amount } of [...(await salesPostings(range)), ...(await moneyPostings(range))]) {
    if (!days.has(day)) days.set(day, new Map());
    days.get(day).set(account, (days.get(day).get(account) ?? 0) + amount);
  }
  return [...days]
    .map(entryOf)
    .filter(({ lines }) => lines.length > 0)
    .sort((a, b) => a.day.localeCompare(b.day));
}
