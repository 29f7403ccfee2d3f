import { wantedLines } from '@cloud-pos/core/orders/model';
import { dispatch } from '../../services/till';
import { showError } from '../../services/toasts';

export const STAGES = ['active', 'waiting', 'onTheWay', 'finished'];

const isFinished = (order) => order.paidAt !== null && order.delivery.status === 'delivered';

/** Oldest first. A delivered order stays active until its money is in. */
export function deliveriesByStage(orders) {
  const deliveries = orders
    .filter((order) => order.delivery && order.voidedAt === null && wantedLines(order).length > 0)
    .sort((a, b) => a.createdAt - b.createdAt);
  const active = deliveries.filter((order) => !isFinished(order));
  const having = (...statuses) => active.filter((order) => statuses.includes(order.delivery.status));
  return {
    active,
    waiting: having('pending', 'assigned'),
    onTheWay: having('pickedUp'),
    finished: deliveries.filter(isFinished).reverse(),
  };
}

export const changeDelivery = (order, changes) =>
  dispatch('delivery.update', order.id, changes).catch(showError);
