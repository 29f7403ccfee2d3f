import { refuseField } from '../refusal.js';
import { cashDue, quoteCash } from '../tender.js';
import { requirePayable } from './commands/payments.js';
import { unsentLines } from './model.js';

/**
 * The `{type, orderId, data}` that takes cash for the order as the cashier sees it.
 * Without a `tender`, `{amount, currency, rate}`, the guest pays exactly what is asked.
 * An order with nothing due is closed without a payment.
 */
export function cashCommand(
  order,
  paymentId,
  tender = { amount: cashDue(order) || order.due, currency: order.currency, rate: '1' },
) {
  requirePayable(order);
  const unsentIds = unsentLines(order).map(({ id }) => id);
  if (order.due === 0) return { type: 'order.close', orderId: order.id, data: { sendLineIds: unsentIds } };
  const { amountBase, applied, change, rounding } = quoteCash(order, tender);
  if (amountBase === 0) refuseField('amount', 'amount_required', 'The amount must be above zero.');
  const { amount, currency, rate } = tender;
  const sendLineIds = applied === order.due + rounding ? unsentIds : [];
  return {
    type: 'payment.cash',
    orderId: order.id,
    data: { paymentId, amount, currency, rate, applied, change, rounding, sendLineIds },
  };
}
