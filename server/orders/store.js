import { liveUntilMs } from '@cloud-pos/core/orders/views';
import { refuse } from '@cloud-pos/core/refusal';
import { foldForSearch } from '@cloud-pos/core/text';
import { db, takeExcluded } from '../db/index.js';
import { preparedForRows } from '../db/prepared.js';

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

const upsertRows = preparedForRows((rows) =>
  db()
    .insertInto('orders')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(takeExcluded(CHANGING_COLUMNS))
        // Branches do not lock each other, so two of them may race for one id.
        .whereRef('orders.branchId', '=', 'excluded.branchId'),
    )
    .returning('id'),
);

export async function saveOrders(orders, requestHashes) {
  const saved = await upsertRows(orders.map((order) => rowOf(order, requestHashes.get(order.id))));
  if (saved.length < orders.length) refuse('id_conflict', 'Another branch has an order with this id.');
}

const selectRows = preparedForRows((orders) =>
  db()
    .selectFrom('orders')
    .select(['id', 'branchId', 'requestHash', 'document'])
    .where(
      'id',
      'in',
      orders.map(({ id }) => id),
    ),
);

export const loadOrderRows = (orderIds) => selectRows(orderIds.map((id) => ({ id })));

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
