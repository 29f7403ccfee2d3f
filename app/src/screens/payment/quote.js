import { fromBase, parseAmount } from '@cloud-pos/core/money';
import { Refusal } from '@cloud-pos/core/refusal';
import { cashDue, quoteCash, quoteCashless } from '@cloud-pos/core/tender';

/**
 * What the typed text would come to: `{tender, exact, change, rounding, left}`, or with a
 * `refusal` in place of the last three. With nothing typed the guest pays exactly what is asked.
 */
export function quoteTyped({ order, bill, exchange, method, typed }) {
  const isCash = method === 'cash';
  const { currency, rate } = exchange;
  const exact = fromBase((isCash && cashDue(bill)) || bill.due, exchange, order.currency);
  const tender = {
    amount: typed ? (parseAmount(typed, currency) ?? Number.MAX_SAFE_INTEGER) : exact,
    currency,
    rate,
  };
  const offer = { tender, exact };
  if (tender.amount === 0) return { ...offer, change: 0, rounding: 0, left: bill.due };
  try {
    const { applied, change, rounding } = isCash ? quoteCash(bill, tender) : quoteCashless(order, tender);
    return { ...offer, change, rounding, left: Math.max(0, bill.due + rounding - applied) };
  } catch (error) {
    if (error instanceof Refusal) return { ...offer, refusal: error };
    throw error;
  }
}
