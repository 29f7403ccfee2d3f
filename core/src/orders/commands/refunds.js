import { sum } from '../../money.js';
import { refuse } from '../../refusal.js';
import { movePoints, pointsFor } from '../closing.js';
import { requireLine } from '../lineParts.js';
import { isClosed, isCooked, isReceived, wantedLines, wantedQty } from '../model.js';
import { paymentReturnOrder, planRefund, planTenders, returnedFrom, saleRefundOrder } from '../refundPlan.js';
import { moveStock } from '../stock.js';
import { cancelInKitchen } from '../tickets.js';
import { requireApprover } from './voids.js';

const STILL_COOKING_MS = 30 * 60_000;

function addRefund(change, order, { refundId, reason = null }, kind, plan, payments) {
  if (order.refunds.some(({ id }) => id === refundId)) refuse('id_conflict', `Refund ${refundId} exists.`);
  const { at, staffId = null, approvedBy } = change.command;
  const tenders = planTenders(order, refundId, plan.amount, payments);
  const refund = {
    id: refundId,
    kind,
    ...plan,
    tenders,
    reason,
    staffId,
    approvedBy,
    terminalId: change.terminalId,
    createdAt: at,
  };
  order.refunds = [...order.refunds, refund];
  for (const payment of order.payments.filter(isReceived)) {
    if (payment.applied > 0 && returnedFrom(order, payment) === payment.applied) payment.status = 'refunded';
  }
  change.emit('refund', order, { refund });
  change.emit('audit', order, { action: 'refund', detail: { amount: plan.amount, reason } });
  return refund;
}

function refundSale(change, paid, data) {
  requireApprover(change);
  const plan = planRefund(paid, data.lines);
  const order = change.edit(paid);
  const pointsBefore = pointsFor(order, order.total - order.refunded);
  addRefund(change, order, data, 'sale', plan, saleRefundOrder(order));

  const parts = plan.lines.map(({ lineId, qty }) => ({ line: requireLine(order, lineId), qty }));
  for (const { line, qty } of parts) line.refundedQty += qty;
  moveStock(change, order, 'void', 1, parts);
  if (data.wasted) moveStock(change, order, 'waste', -1, parts);

  movePoints(
    change,
    order,
    pointsFor(order, order.total - order.refunded - plan.amount) - pointsBefore,
    'refunded',
  );
  if (wantedLines(order).length === 0 && order.customer)
    movePoints(change, order, order.pointsRedeemed, 'returned');

  // Nobody bumps a paper ticket, so only its age says whether the dish may still be on the stove.
  const mayBeCooking = (line) =>
    line.output === 'paper' ? change.command.at - line.sentAt < STILL_COOKING_MS : !isCooked(line);
  const ticketsStand = change.command.at < (order.ticketsClearAt ?? Infinity);
  const dropped = parts.map(({ line }) => line).filter((line) => wantedQty(line) === 0 && mayBeCooking(line));
  if (ticketsStand) cancelInKitchen(change, order, dropped);
}

/** Gives back money that bought nothing: an excess, or what was paid towards an order that is still open. */
function returnPayment(change, original, data) {
  requireApprover(change);
  const named = original.payments.filter((payment) => isReceived(payment) && payment.id === data.paymentId);
  if (data.paymentId && named.length === 0)
    refuse('payment_not_found', `No captured payment ${data.paymentId}.`);
  const returnable = isClosed(original) ? original.refundDue : original.paid;
  const namedLeft = sum(named, (payment) => payment.applied - returnedFrom(original, payment));
  const amount = data.paymentId ? Math.min(returnable, namedLeft) : returnable;
  if (amount === 0) refuse('nothing_to_refund', 'Nothing is left to refund.');
  const order = change.edit(original);
  addRefund(
    change,
    order,
    data,
    'payment',
    { lines: [], amount, rounding: 0 },
    paymentReturnOrder(order, data.paymentId),
  );
}

/** The outcome of a gateway refund. A failed one may be tried again, or handed over in cash. */
function settleRefund(change, original, { refundId, tenderId, status, inCash }) {
  const known = original.refunds.find(({ id }) => id === refundId)?.tenders.find(({ id }) => id === tenderId);
  if (!known) refuse('refund_not_found', `The order has no refund tender ${tenderId}.`);
  if (inCash && known.status !== 'failed')
    refuse('refund_not_failed', 'Only a failed refund can be given in cash.');
  if (known.status === 'done' || known.status === status) return;
  const asCash = { method: 'cash', currency: original.currency, rate: '1', amount: known.amountBase };
  const tender = { ...known, status, ...(inCash && asCash) };
  const order = change.edit(original);
  order.refunds = order.refunds.map((refund) =>
    refund.id === refundId
      ? { ...refund, tenders: refund.tenders.map((each) => (each.id === tenderId ? tender : each)) }
      : refund,
  );
  change.emit('refund.settled', order, { refund: order.refunds.find(({ id }) => id === refundId), tender });
}

export const refundCommands = {
  'refund.create': refundSale,
  'payment.return': returnPayment,
  'refund.settle': settleRefund,
};
