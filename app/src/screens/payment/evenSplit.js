import { cashCommand } from '@cloud-pos/core/orders/cash';
import { cashDue, evenShare } from '@cloud-pos/core/tender';

/**
 * Whose turn it is, and what they still owe, when `guests` began to share `startDue`. It follows from what is
 * due now, so a guest may pay in several parts, and a payment on another terminal counts too.
 */
export function currentShare({ due, rules }, { guests, startDue }) {
  let left = startDue;
  for (let guest = 1; guest < guests; guest += 1) {
    left -= evenShare(left, guests - guest + 1);
    // A share paid in cash may have been rounded down to the smallest coin.
    if (due - left > rules.cashStep / 2) return { guest, amount: due - left };
  }
  return { guest: guests, amount: due };
}

/** The order as one guest pays it: cash above their share is their change, and not the next guest's payment. */
export function billFor(order, share) {
  if (!share) return order;
  const part = { ...order, due: share.amount };
  return cashDue(part) > 0 && cashDue(part) < order.due ? part : order;
}

export function cashCommandFor(order, bill, paymentId, tender) {
  const command = cashCommand(bill, paymentId, tender);
  return bill === order ? command : { ...command, data: { ...command.data, rounding: 0, sendLineIds: [] } };
}
