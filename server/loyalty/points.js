import { db } from '../db/index.js';
import { fetchPage } from '../http/paging.js';

/** `[{currency, points}]`. A point is worth a part of its currency's unit, so currencies are never added. */
export const balancesOf = (customerId) =>
  db()
    .selectFrom('pointBalances')
    .select(['currency', 'points'])
    .where('customerId', '=', customerId)
    .orderBy('currency')
    .execute();

export function pointEntries(customerId, page) {
  const entries = db()
    .selectFrom('loyaltyEntries')
    .select(['id', 'orderId', 'currency', 'points', 'reason', 'createdAt'])
    .where('customerId', '=', customerId);
  return fetchPage(entries, page, { createdAt: 'integer', id: 'text' }, 'desc');
}
