import { liveUntilMs } from '@cloud-pos/core/orders/views';
import { refuse } from '@cloud-pos/core/refusal';
import { foldForSearch } from '@cloud-pos/core/text';
import { db } from '../db/index.js';

const ROWS_PER_STATEMENT = 200;
const CHANGING_COLUMNS = [
  'type',
  'status',
  'discarded',
  'customerId',
  'search',
  'liveUntil',
  'settlements',
  'document',
];

export const orderOf = (row) => JSON.parse(row.document);

function searchTextOf({ number, reference, table, customer, address, vehicleNote, externalRef }) {
  const parts = [`#${number}`, reference, table?.label, customer?.name, customer?.phone, address?.area];
  return ` ${foldForSearch([...parts, vehicleNote, externalRef].filter(Boolean).join(' ')).slice(0, 600)} `;
}

const rowOf = (order, requestHash = null) => ({
  id: order.id,
  branchId: order.branchId,
  businessDay: order.businessDay,
  number: order.number,
  type: order.type,
  status: order.status,
  discarded: order.discarded,
  customerId: order.customerId,
  integrationId: order.integrationId,
  externalRef: order.externalRef,
  requestHash,
  search: searchTextOf(order),
  createdAt: order.createdAt,
  liveUntil: liveUntilMs(order),
  settlements: order.paidAt === null ? 0 : 1 + order.refunds.filter(({ kind }) => kind === 'sale').length,
  document: JSON.stringify(order),
});

export async function saveOrders(orders, requestHashes) {
  for (let start = 0; start < orders.length; start += ROWS_PER_STATEMENT) {
    const rows = orders
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((order) => rowOf(order, requestHashes.get(order.id)));
    const { numInsertedOrUpdatedRows } = await db()
      .insertInto('orders')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((eb) =>
            Object.fromEntries(CHANGING_COLUMNS.map((name) => [name, eb.ref(`excluded.${name}`)])),
          )
          // Branches do not lock each other, so two of them may race for one id.
          .whereRef('orders.branchId', '=', 'excluded.branchId'),
      )
      .executeTakeFirstOrThrow();
    if (Number(numInsertedOrUpdatedRows) < rows.length)
      refuse('id_conflict', 'Another branch has an order with this id.');
  }
}

export const loadOrderRows = (orderIds) =>
  db()
    .selectFrom('orders')
    .select(['id', 'branchId', 'requestHash', 'document'])
    .where('id', 'in', orderIds)
    .execute();

export async function loadOrder(orderId) {
  const [row] = await loadOrderRows([orderId]);
  return row ? orderOf(row) : refuse('order_not_found', `There is no order ${orderId}.`);
}

/** The orders that a terminal of this branch needs. */
export async function loadLiveOrders(branchId, nowMs) {
  const rows = await db()
    .selectFrom('orders')
    .select('document')
    .where('branchId', '=', branchId)
    .where('liveUntil', '>', nowMs)
    .execute();
  return rows.map(orderOf);
}

export async function highestNumber(branchId, businessDay) {
  const { highest } = await db()
    .selectFrom('orders')
    .select((eb) => eb.fn.max('number').as('highest'))
    .where((eb) => eb.and({ branchId, businessDay }))
    .executeTakeFirstOrThrow();
  return highest ?? 0;
}
