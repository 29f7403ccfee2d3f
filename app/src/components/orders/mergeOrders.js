import { dispatchAll } from '../../services/till';

/** Makes one order of several, and gives its id. The oldest stays, unless another holds a payment. */
export async function mergeOrders(orders) {
  const byAge = [...orders].sort((a, b) => a.createdAt - b.createdAt);
  const kept = byAge.find((order) => order.paid > 0) ?? byAge[0];
  const others = byAge.filter((order) => order !== kept);
  await dispatchAll(
    others.map(({ id }) => ({ type: 'order.merge', orderId: kept.id, data: { fromOrderId: id } })),
  );
  return kept.id;
}
