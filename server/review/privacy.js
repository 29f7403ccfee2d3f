import { db } from '../db/index.js';

const NO_DETAILS = { customer: null, address: null, vehicleNote: null, note: null };

/** Takes a customer's personal details out of the commands that were set aside. A sale can still be applied. */
export async function forgetInReviews(customerId) {
  const rows = await db()
    .selectFrom('reviews')
    .select(['id', 'orderId', 'detail'])
    .where('detail', 'like', `%"${customerId}"%`)
    .execute();
  for (const { id, orderId, detail: json } of rows) {
    const { command, ...detail } = JSON.parse(json);
    const { data } = command ?? {};
    const named = orderId ? [data?.customer?.id] : [data?.id, data?.customerId];
    if (!named.includes(customerId)) continue;
    const anonymous = { ...command, data: orderId ? { ...data, ...NO_DETAILS } : {} };
    await db()
      .updateTable('reviews')
      .set({ detail: JSON.stringify({ ...detail, command: anonymous }) })
      .where('id', '=', id)
      .execute();
  }
}
