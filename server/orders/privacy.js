import { db } from '../db/index.js';
import { inBranch } from './execute.js';

const IDS_PER_QUERY = 200;

/** The order without anything that says who the customer was or where they live. */
function anonymous(order, customerId) {
  const notes = order.notes.filter(({ attempted }) => attempted?.customer?.id !== customerId);
  if (order.customer?.id !== customerId) return { ...order, notes };
  return {
    ...order,
    customer: { id: customerId, name: '', phone: null },
    address: null,
    addressId: null,
    vehicleNote: null,
    note: null,
    notes: notes.filter(({ command }) => command !== 'order.update'),
  };
}

async function forgetInChangeLog(branchId, customerId) {
  const rows = await db()
    .selectFrom('changes')
    .select(['cursor', 'event'])
    .where('branchId', '=', branchId)
    .where('event', 'like', `%"${customerId}"%`)
    .execute();
  for (const { cursor, event: json } of rows) {
    const event = JSON.parse(json);
    if (!event.order) continue;
    await db()
      .updateTable('changes')
      .set({ event: JSON.stringify({ ...event, order: anonymous(event.order, customerId) }) })
      .where((eb) => eb.and({ branchId, cursor }))
      .execute();
  }
}

/** Takes a customer's personal details out of their orders and the change log. The sales stay. */
export async function forgetCustomer(customerId) {
  const branches = await db().selectFrom('branches').select('id').orderBy('id').execute();
  for (const { id: branchId } of branches) {
    await inBranch(branchId, async (work) => {
      const rows = await db()
        .selectFrom('orders')
        .select(['id', 'branchId'])
        .where('customerId', '=', customerId)
        .execute();
      const orderIds = rows.filter((row) => row.branchId === branchId).map(({ id }) => id);
      for (let start = 0; start < orderIds.length; start += IDS_PER_QUERY) {
        await work.load(orderIds.slice(start, start + IDS_PER_QUERY));
      }
      for (const orderId of orderIds) {
        const order = await work.order(orderId);
        work.replace({ ...anonymous(order, customerId), version: order.version + 1 });
      }
      await forgetInChangeLog(branchId, customerId);
    });
  }
}
