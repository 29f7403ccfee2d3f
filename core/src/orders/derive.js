import { MAX_AMOUNT, minorPerUnit, percentOf, sum } from '../money.js';
import { grossOf, priceOrder } from '../pricing.js';
import { refuse } from '../refusal.js';
import { billedLines, isCooked, isReceived, POINTS_PER_UNIT, wantedLines } from './model.js';

export function discountAmount(line) {
  if (!line.discount) return 0;
  const { kind, value } = line.discount;
  return kind === 'percent' ? percentOf(grossOf(line), value) : value;
}

export const pointsValue = (points, currency) => (points / POINTS_PER_UNIT) * minorPerUnit(currency);

function deriveTotals(order) {
  const lines = billedLines(order);
  if (sum(lines, grossOf) > MAX_AMOUNT) refuse('amount_too_large', 'The order comes to too large an amount.');
  for (const line of lines) line.lineDiscount = discountAmount(line);
  const { lines: pricedLines, ...totals } = priceOrder({
    lines,
    promotion: order.promotion,
    pointsValue: pointsValue(order.pointsRedeemed, order.currency),
    serviceChargePercent: order.type === 'dineIn' ? order.rules.serviceChargePercent : '0',
    deliveryFee: order.type === 'delivery' ? order.rules.deliveryFee : 0,
  });
  lines.forEach((line, index) => Object.assign(line, pricedLines[index]));
  const rounding = sum(order.payments, (payment) => payment.rounding);
  Object.assign(order, totals, { rounding, total: totals.total + rounding });
}

function deriveBalance(order) {
  const refundsOf = (kind) => sum(order.refunds, (refund) => (refund.kind === kind ? refund.amount : 0));
  const owed = order.voidedAt === null ? order.total : 0;
  order.paid = sum(order.payments.filter(isReceived), (payment) => payment.applied) - refundsOf('payment');
  order.pendingAmount = sum(order.payments, (payment) =>
    payment.status === 'pending' ? payment.applied : 0,
  );
  order.refunded = refundsOf('sale');
  order.due = Math.max(0, owed - order.paid);
  order.refundDue = Math.max(0, order.paid - owed);
}

function kitchenStatusOf(lines) {
  if (!lines.some((line) => line.sentAt !== null)) return 'open';
  if (lines.every((line) => line.kitchenStatus === 'served')) return 'completed';
  return lines.every(isCooked) ? 'ready' : 'sent';
}

/** Fills in, on an order being edited, everything that follows from its lines and payments. */
export function derive(order) {
  // A settled sale keeps its figures, whatever a later release would make of its lines.
  if (order.paidAt === null) deriveTotals(order);
  deriveBalance(order);
  order.kitchenStatus = kitchenStatusOf(wantedLines(order));
  order.handedOverAt = order.kitchenStatus === 'completed' ? (order.handedOverAt ?? order.updatedAt) : null;
  if (order.voidedAt !== null) order.status = 'voided';
  else order.status = order.paidAt === null ? order.kitchenStatus : 'paid';
  order.tableId = order.table?.id ?? null;
  order.customerId = order.customer?.id ?? null;
  order.addressId = order.address?.id ?? null;
  return order;
}
