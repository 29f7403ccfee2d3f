import { FOREVER_MS } from '@cloud-pos/core/orders/views';
import { refuse } from '@cloud-pos/core/refusal';
import { db } from '../db/index.js';
import { forgetCustomer } from '../orders/privacy.js';
import { now } from '../runtime.js';
import { idsOfCustomer, withCustomer } from './customers.js';

async function ordersHolding(ids) {
  const { count, liveUntil } = await db()
    .selectFrom('orders')
    .select(({ fn }) => [fn.countAll().as('count'), fn.max('liveUntil').as('liveUntil')])
    .where('customerId', 'in', ids)
    .executeTakeFirstOrThrow();
  return { count, isAnyUnfinished: liveUntil === FOREVER_MS };
}

/** Clears a deleted customer's details from their orders, unless one of those still has to reach them. */
export async function forgetInOrders(id) {
  const { count, isAnyUnfinished } = await ordersHolding([id]);
  if (isAnyUnfinished) return;
  await forgetCustomer(id);
  await db().updateTable('customers').set({ forgottenOrders: count }).where('id', '=', id).execute();
}

/** The ids stay, without any detail, so that sales and points still add up and no till can bring them back. */
export async function deleteCustomer(id) {
  const erased = await withCustomer(id, async (customer) => {
    if ((await ordersHolding(idsOfCustomer(id))).isAnyUnfinished) {
      refuse('customer_has_open_order', 'The customer has an unfinished order. Finish or void it first.');
    }
    await db().deleteFrom('addresses').where('customerId', '=', customer.id).execute();
    return db()
      .updateTable('customers')
      .set({ name: '', phone: null, email: null, search: null, archivedAt: now(), forgottenOrders: -1 })
      .where('id', 'in', idsOfCustomer(id))
      .returning('id')
      .execute();
  });
  for (const row of erased) await forgetInOrders(row.id);
  return { id };
}
