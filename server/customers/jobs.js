import { acrossAccounts, db, inAccount } from '../db/index.js';
import { now } from '../runtime.js';
import { forgetInOrders } from './erase.js';

const MINUTE_MS = 60_000;
const WATCH_MS = 90 * 24 * 60 * MINUTE_MS;

/** A till that was offline can upload an order with the details of a customer who was deleted meanwhile. */
async function forgetInLateOrders() {
  const behind = await acrossAccounts(() =>
    db()
      .selectFrom('customers')
      .select(['accountId', 'id'])
      .where('archivedAt', '>', now() - WATCH_MS)
      .where('forgottenOrders', '<>', (eb) =>
        eb
          .selectFrom('orders')
          .select(eb.fn.countAll().as('count'))
          .whereRef('orders.accountId', '=', 'customers.accountId')
          .whereRef('orders.customerId', '=', 'customers.id'),
      )
      .execute(),
  );
  for (const { accountId, id } of behind) await inAccount(accountId, () => forgetInOrders(id));
}

export const jobs = [{ name: 'customers.forget', everyMs: 10 * MINUTE_MS, run: forgetInLateOrders }];
