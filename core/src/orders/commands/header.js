import { refuse, refuseField } from '../../refusal.js';
import { requireOpen, setRedeemedPoints, settle } from '../closing.js';
import { derive, pointsValue } from '../derive.js';
import { setDetails } from '../details.js';
import { billedLines, isClosed, POINTS_PER_UNIT } from '../model.js';
import { sendLocatedLines } from '../tickets.js';

/** Edits the order, unless it was closed meanwhile: then the edit is kept as a note. */
const whileOpen = (edit) => (change, order, data) => {
  if (change.missed(order.closed)) return change.keepAsNote(order);
  requireOpen(order);
  edit(change, change.edit(order), data);
};

function redeemPoints(change, open, { points }) {
  requireOpen(open);
  if (!open.customer) refuse('customer_required', 'Attach a customer first.');
  if (points % POINTS_PER_UNIT !== 0) {
    refuseField('points', 'points_step', `Points are redeemed ${POINTS_PER_UNIT} at a time.`);
  }
  const order = change.edit(open);
  setRedeemedPoints(change, order, points);
  if (derive(order).pointsDiscount < pointsValue(points, order.currency)) {
    refuseField('points', 'points_exceed_order', 'The points are worth more than the order.');
  }
}

function closeWithoutPayment(change, order, { sendLineIds = [] }) {
  if (isClosed(order) && !change.missed(order.closed)) requireOpen(order);
  sendLocatedLines(change, sendLineIds);
  if (isClosed(order)) return;
  if (billedLines(order).length === 0) refuse('order_empty', 'The order has no items.');
  if (order.due > 0) refuse('order_unpaid', 'The order still has an amount due.');
  settle(change, change.edit(order));
}

export const headerCommands = {
  'order.open': (change, _, data) => setDetails(change, change.create(change.command.orderId, data), data),
  'order.update': whileOpen(setDetails),
  'order.promotion': whileOpen((change, order, { promotion }) => {
    order.promotion = promotion;
    if (promotion) change.emit('audit', order, { action: 'promotion', detail: { name: promotion.name } });
  }),
  'order.close': closeWithoutPayment,
  'points.redeem': redeemPoints,
};
