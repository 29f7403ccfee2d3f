import { sum } from '@cloud-pos/core/money';
import { db } from '../db/index.js';

const IDS_PER_QUERY = 5000;

const sumsOf = (branchIds, dimension, groupBy = 'key') =>
  db()
    .selectFrom('salesTotals')
    .select(({ fn }) => [`${groupBy} as key`, fn.sum('count').as('count'), fn.sum('amount').as('amount')])
    .where('branchId', 'in', branchIds)
    .where('dimension', '=', dimension)
    .groupBy(groupBy);

const between = (query, first, last) =>
  query.where('period', '>=', first).where('period', '<=', last).execute();

/** Whole months come from their own sums, and only the days at either end from the daily ones. */
async function itemSums(branchIds, from, to) {
  const days = (first, last) => between(sumsOf(branchIds, 'item'), first, last);
  const [firstMonth, lastMonth] = [from.slice(0, 7), to.slice(0, 7)];
  if (firstMonth === lastMonth) return days(from, to);
  const startsMonth = from.endsWith('-01');
  const parts = [
    startsMonth ? [] : await days(from, `${firstMonth}-31`),
    await sumsOf(branchIds, 'itemMonth')
      .where('period', startsMonth ? '>=' : '>', firstMonth)
      .where('period', '<', lastMonth)
      .execute(),
    await days(`${lastMonth}-01`, to),
  ];
  const items = new Map();
  for (const { key, count, amount } of parts.flat()) {
    const before = items.get(key) ?? { count: 0, amount: 0 };
    items.set(key, { key, count: before.count + count, amount: before.amount + amount });
  }
  return [...items.values()];
}

async function withNames(rows, table, columns) {
  const names = new Map();
  for (let start = 0; start < rows.length; start += IDS_PER_QUERY) {
    const ids = rows.slice(start, start + IDS_PER_QUERY).map(({ key }) => key);
    const found = await db()
      .selectFrom(table)
      .select(['id', ...columns])
      .where('id', 'in', ids)
      .execute();
    for (const { id, ...record } of found) names.set(id, record);
  }
  return rows.map((row) => ({ ...row, names: names.get(row.key) ?? { name: '' } }));
}

const byKey = (a, b) => a.key.localeCompare(b.key, 'en', { numeric: true });
const byAmount = (a, b) => b.amount - a.amount || b.count - a.count || byKey(a, b);
const byCount = (a, b) => b.count - a.count || byAmount(a, b);
const isUsed = ({ count, amount }) => count !== 0 || amount !== 0;

async function readCurrency({ currency, branchIds }, { from, to, top }) {
  const read = (dimension, groupBy) => between(sumsOf(branchIds, dimension, groupBy), from, to);
  const shaped = (rows, keyName, countName) =>
    rows.map(({ key, names, count, amount }) => ({
      currency,
      [keyName]: keyName === 'hour' ? Number(key) : key,
      ...names,
      [countName]: count,
      total: amount,
    }));

  const days = (await read('type', 'period')).sort(byKey);
  const figures = new Map((await read('figure')).map(({ key, amount }) => [key, amount]));
  const items = (await itemSums(branchIds, from, to)).filter(isUsed).sort(byAmount).slice(0, top);
  // Orders from a delivery platform have no member of staff.
  const staff = await withNames(
    (await read('staff')).filter(({ key }) => key),
    'staff',
    ['name'],
  );
  return {
    totals: {
      currency,
      orders: sum(days, ({ count }) => count),
      total: sum(days, ({ amount }) => amount),
      refunds: figures.get('refunds') ?? 0,
      discounts: figures.get('discounts') ?? 0,
      tax: sum(await read('tax'), ({ amount }) => amount),
    },
    byDay: shaped(days, 'day', 'orders'),
    byHour: shaped((await read('hour')).sort(byKey), 'hour', 'orders'),
    byType: shaped((await read('type')).sort(byAmount), 'type', 'orders'),
    byTender: shaped((await read('tender')).filter(isUsed).sort(byAmount), 'method', 'payments'),
    topItems: shaped(await withNames(items, 'items', ['name', 'nameAr']), 'itemId', 'qty'),
    topStaff: shaped(staff.toSorted(byAmount).slice(0, top), 'staffId', 'orders'),
    topStaffByOrders: shaped(staff.toSorted(byCount).slice(0, top), 'staffId', 'orders'),
  };
}

const LISTS = ['totals', 'byDay', 'byHour', 'byType', 'byTender', 'topItems', 'topStaff', 'topStaffByOrders'];

/** Every row names its currency, and branches are added together only within one. Without `top`, every item. */
export async function readSales({ branches, from, to, top }) {
  const parts = [];
  for (const currency of new Set(branches.map((branch) => branch.currency))) {
    const branchIds = branches.filter((branch) => branch.currency === currency).map(({ id }) => id);
    parts.push(await readCurrency({ currency, branchIds }, { from, to, top }));
  }
  return {
    from,
    to,
    ...Object.fromEntries(LISTS.map((list) => [list, parts.flatMap((part) => part[list])])),
  };
}
