import { minorPerUnit } from '../money.js';
import { refuse } from '../refusal.js';
import { derive } from './derive.js';
import { billedLines, isClosed, POINTS_PER_UNIT } from './model.js';
import { moveStock, wholeLines } from './stock.js';
import { sendLines } from './tickets.js';

export function requireOpen(order) {
  if (order.mergedInto) refuse('order_closed', `The order was merged into ${order.mergedInto}.`);
  if (isClosed(order)) refuse('order_closed', `The order is already ${order.status}.`);
}

export function requireNoPendingPayment(order) {
  if (order.pendingAmount > 0) refuse('payment_pending', 'A card or wallet payment is still unconfirmed.');
}

export function movePoints(change, order, points, reason) {
  if (points !== 0) change.emit('points', order, { customerId: order.customer.id, points, reason });
}

export function setRedeemedPoints(change, order, points) {
  const returned = order.pointsRedeemed - points;
  movePoints(change, order, returned, returned > 0 ? 'returned' : 'redeemed');
  order.pointsRedeemed = points;
}

export const pointsFor = (order, amount) =>
  order.customer ? Math.floor(amount / minorPerUnit(order.currency)) : 0;

/** Closes the order as paid. This is the only place where a sale's stock and points move. */
export function settle(change, order) {
  sendLines(change, order);
  const unitsUsed = Math.ceil(order.pointsDiscount / minorPerUnit(order.currency));
  setRedeemedPoints(change, order, unitsUsed * POINTS_PER_UNIT);
  Object.assign(order, {
    paidAt: change.command.at,
    closed: change.stamp(order),
    billRequested: false,
    pointsEarned: pointsFor(order, order.total),
  });
  moveStock(change, order, 'sale', -1, wholeLines(billedLines(order)));
  movePoints(change, order, order.pointsEarned, 'earned');
  change.emit('sale', order);
}

export function abandon(change, order, details) {
  setRedeemedPoints(change, order, 0);
  Object.assign(
    order,
    { voidedAt: change.command.at, closed: change.stamp(order), billRequested: false },
    details,
  );
}

/** Runs on every order that a command touched: totals first, then whatever they now imply. */
export function conclude(change, order) {
  const before = change.original(order.id);
  derive(order);
  if (!isClosed(order)) {
    const hasLines = billedLines(order).length > 0;
    const holdsMoney = order.paid > 0 || order.pendingAmount > 0;
    const wasInUse = before && (before.lines.length > 0 || before.paid > 0 || before.pendingAmount > 0);
    if (hasLines && order.due === 0 && (order.paid > 0 || order.rounding !== 0)) settle(change, order);
    else if (!hasLines && !holdsMoney && wasInUse) {
      abandon(change, order, { discarded: order.lines.length === 0 && order.refunds.length === 0 });
    }
    if (isClosed(order)) derive(order);
  }
  if (order.refundDue > (before?.refundDue ?? 0)) {
    const reason = order.voidedAt === null ? 'overpaid' : 'paid_after_void';
    change.emit('review', order, { reason, orderId: order.id, detail: { amount: order.refundDue } });
  }
}
