import { db } from '../db/index.js';
import { inBranch } from './execute.js';

/** The JSON without who the customer was or where they live, in every order and command that it holds. */
function anonymous(json, customerId) {
  return JSON.parse(json, (_, value) => {
    const { id, customerId: owner } = value?.data ?? {};
    const isTheirs = value?.type === 'customer.create' ? id === customerId : owner === customerId;
    if (isTheirs) return { ...value, data: { id } };
    if (value?.customer?.id !== customerId) return value;
    return {
      ...value,
      ...{ address: null, addressId: null, vehicleNote: null, note: null },
      customer: { id: customerId, name: '', phone: null },
      notes: value.notes?.filter(({ command }) => command !== 'order.update'),
    };
  });
}

/** `column` holds one JSON value a line. */
async function forgetInTable(table, key, column, { branchId, customerId }) {
  const rows = await db()
    .selectFrom(table)
    .select([key, column])
    .where('branchId', '=', branchId)
    .where(column, 'like', `%"${customerId}"%`)
    .execute();
  for (const row of rows) {
    const lines = row[column].split('\n').map((line) => JSON.stringify(anonymous(line, customerId)));
    await db()
      .updateTable(table)
      .set({ [column]: lines.join('\n') })
      .where((eb) => eb.and({ branchId, [key]: row[key] }))
      .execute();
  }
}

/** Takes a customer's personal details out of their orders, the change log and the reviews. The sales stay. */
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
      await work.load(orderIds);
      for (const orderId of orderIds) {
        const order = await work.order(orderId);
        work.replace({ ...anonymous(JSON.stringify(order), customerId), version: order.version + 1 });
      }
      await forgetInTable('changes', 'cursor', 'events', { branchId, customerId });
      await forgetInTable('reviews', 'id', 'detail', { branchId, customerId });
    });
  }
}
