import { billedLines, isReceived } from '@cloud-pos/core/orders/model';
import { sql } from 'kysely';
import { db } from '../db/index.js';
import { fetchPage } from '../http/paging.js';
import { orderOf } from '../orders/store.js';

const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));

// Written as in their partial indexes, which a bound value would not match.
const waitingMovements = () =>
  db()
    .selectFrom('stockMovements')
    .where(sql`synced_to_erp = 0`);
const waitingOrders = () =>
  db()
    .selectFrom('orders')
    .where(sql`settlements > synced_settlements`);

const movements = {
  count: waitingMovements,
  async read(cursor) {
    const query = waitingMovements()
      .innerJoin('stockItems', 'stockItems.id', 'stockMovements.stockItemId')
      .select(['stockMovements.id', 'stockMovements.branchId', 'stockMovements.createdAt'])
      .select(['stockItemId', 'erpCode', 'name', 'unit', 'kind', 'qty', 'orderId']);
    const orderBy = { 'stockMovements.createdAt': 'integer', 'stockMovements.id': 'text' };
    const { data, next } = await fetchPage(query, { limit: 500, cursor }, orderBy);
    return { records: data, next };
  },
  async markSynced(_, acceptedIds) {
    await db()
      .updateTable('stockMovements')
      .set({ syncedToErp: true })
      .where('id', 'in', [...acceptedIds])
      .execute();
  },
};

/** An order's sale, then each of its refunds. A refund's amounts are positive. */
function settlementsOf(order) {
  const common = {
    orderId: order.id,
    ...pick(order, ['branchId', 'number', 'businessDay', 'type', 'source', 'currency']),
  };
  const goods = (lineId) =>
    pick(
      order.lines.find(({ id }) => id === lineId),
      ['itemId', 'name'],
    );
  const sale = {
    id: `sale:${order.id}`,
    kind: 'sale',
    ...common,
    createdAt: order.paidAt,
    ...pick(order, ['total', 'rounding']),
    lines: billedLines(order).map(({ id, qty, share }) => ({
      ...goods(id),
      qty,
      tax: share.tax,
      amount: share.payable,
    })),
    tenders: order.payments.filter(isReceived).map(({ method, applied }) => ({ method, amount: applied })),
  };
  const refunds = order.refunds
    .filter(({ kind }) => kind === 'sale')
    .map(({ id, createdAt, amount, rounding, lines, tenders }) => ({
      id: `refund:${order.id}:${id}`,
      kind: 'refund',
      ...{ ...common, createdAt, total: amount, rounding },
      lines: lines.map((line) => ({ ...goods(line.lineId), ...pick(line, ['qty', 'tax', 'amount']) })),
      tenders: tenders.map(({ method, amountBase }) => ({ method, amount: amountBase })),
    }));
  return [sale, ...refunds];
}

const sales = {
  count: waitingOrders,
  async read(cursor) {
    const query = waitingOrders().select(['id', 'createdAt', 'syncedSettlements', 'document']);
    const { data, next } = await fetchPage(
      query,
      { limit: 100, cursor },
      { createdAt: 'integer', id: 'text' },
    );
    const orders = data.map((row) => ({
      ...row,
      waiting: settlementsOf(orderOf(row)).slice(row.syncedSettlements),
    }));
    return { orders, records: orders.flatMap(({ waiting }) => waiting), next };
  },
  async markSynced({ orders }, acceptedIds) {
    const idsByCount = new Map();
    for (const { id, syncedSettlements, waiting } of orders) {
      if (!waiting.every((record) => acceptedIds.has(record.id))) continue;
      const count = syncedSettlements + waiting.length;
      idsByCount.set(count, [...(idsByCount.get(count) ?? []), id]);
    }
    for (const [syncedSettlements, ids] of idsByCount) {
      await db().updateTable('orders').set({ syncedSettlements }).where('id', 'in', ids).execute();
    }
  },
};

/** What is pushed, by its key in the request: how to count it, read a page of it and mark it acknowledged. */
export const ERP_STREAMS = { movements, sales };
