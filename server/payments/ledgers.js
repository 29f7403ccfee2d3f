import { db } from '../db/index.js';

const pendingRow = (orderId, id) => (eb) => eb.and({ id, orderId, status: 'pending' });

/** How often the gateway has been asked to move this money. Undefined once it is settled. */
export async function attemptsOf(table, orderId, id) {
  const row = await db()
    .selectFrom(table)
    .select('attempts')
    .where(pendingRow(orderId, id))
    .executeTakeFirst();
  return row?.attempts;
}

export const countAttempt = (table, orderId, id) =>
  db()
    .updateTable(table)
    .set((eb) => ({ attempts: eb('attempts', '+', 1), nextCheckAt: 0 }))
    .where((eb) => eb.and({ id, orderId }))
    .execute();

export const checkAgainAt = (table, { orderId, id }, nextCheckAt) =>
  db().updateTable(table).set({ nextCheckAt }).where(pendingRow(orderId, id)).execute();

/** Cash that was booked without its order now pays `order`. It stays in the drawer and the day that took it. */
export function attachCash(refusedOrderId, order, { id, amount, amountBase, applied, change, rounding }) {
  return db()
    .updateTable('payments')
    .set({ orderId: order.id, hasOrder: true, amount, amountBase, applied, change, rounding })
    .where((eb) => eb.and({ id, orderId: refusedOrderId, hasOrder: 0 }))
    .execute();
}
