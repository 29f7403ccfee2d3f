import { fractionOf, nearestFromBase, sum } from '../money.js';
import { refuse, refuseField } from '../refusal.js';
import { isGatewayMethod } from '../tender.js';
import { requireLine } from './lineParts.js';
import { isReceived, wantedLines, wantedQty } from './model.js';

/** Each refund takes the step between two running totals, so that the steps add up to the whole. */
function refundedUnits(line, qty) {
  const upTo = (amount, units) => fractionOf(amount, units, line.qty);
  const step = (amount) => upTo(amount, line.refundedQty + qty) - upTo(amount, line.refundedQty);
  const { net, discount, service, delivery, tax } = Object.fromEntries(
    Object.entries(line.share).map(([part, amount]) => [part, step(amount)]),
  );
  const amount = net + service + delivery + (line.tax?.inclusive ? 0 : tax);
  return { lineId: line.id, qty, amount, net, discount, service, delivery, tax };
}

/** What refunding `parts`, `[{lineId, qty}]`, of a paid order comes to. Without parts: all that is left. */
export function planRefund(order, parts = wantedLines(order).map((line) => ({ lineId: line.id }))) {
  if (order.paidAt === null) refuse('order_unpaid', 'Only a paid order can be refunded.');
  if (parts.length === 0) refuse('nothing_to_refund', 'Nothing is left to refund.');
  if (new Set(parts.map(({ lineId }) => lineId)).size < parts.length)
    refuse('id_conflict', 'A line is named twice.');
  const lines = parts.map(({ lineId, qty }, index) => {
    const line = requireLine(order, lineId);
    const left = wantedQty(line);
    if (left === 0 || qty > left) {
      refuseField(`lines.${index}.qty`, 'qty_exceeds_line', `${left} of ${line.name} can still be refunded.`);
    }
    return refundedUnits(line, qty ?? left);
  });
  const linesAmount = sum(lines, (line) => line.amount);
  const amountLeft = order.total - order.refunded;
  const isLast = sum(lines, (line) => line.qty) === sum(order.lines, wantedQty);
  const amount = isLast ? amountLeft : Math.min(linesAmount, amountLeft);
  return { lines, amount, rounding: amount - linesAmount };
}

export const returnedFrom = (order, payment) =>
  sum(
    order.refunds.flatMap((refund) => refund.tenders),
    (tender) => (tender.paymentId === payment.id ? tender.amountBase : 0),
  );

function inTenderCurrency(order, payment, amountBase) {
  return payment.method === 'cash'
    ? nearestFromBase(amountBase, payment, order.currency)
    : fractionOf(payment.amount, amountBase, payment.applied);
}

/** Takes `amount` back from the original tenders, at their original rates, in the order given. */
export function planTenders(order, refundId, amount, payments) {
  let left = amount;
  return payments.filter(isReceived).flatMap((payment, index) => {
    const returned = returnedFrom(order, payment);
    const amountBase = Math.min(left, payment.applied - returned);
    if (amountBase === 0) return [];
    left -= amountBase;
    const { method, currency, rate } = payment;
    return {
      id: `${refundId}-${index}`,
      paymentId: payment.id,
      method,
      currency,
      rate,
      amount:
        inTenderCurrency(order, payment, returned + amountBase) - inTenderCurrency(order, payment, returned),
      amountBase,
      status: isGatewayMethod(method) ? 'pending' : 'done',
    };
  });
}

const latestFirst = (order, comesFirst) =>
  [...order.payments].reverse().sort((a, b) => Number(comesFirst(b)) - Number(comesFirst(a)));

/** Cards before cash, so that a part refund cannot turn a card payment into cash. */
export const saleRefundOrder = (order) => latestFirst(order, (payment) => payment.method !== 'cash');
export const paymentReturnOrder = (order, paymentId) =>
  latestFirst(order, (payment) => payment.id === paymentId);
