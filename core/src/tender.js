import { fromBase, MAX_AMOUNT, minorPerUnit, roundToStep, toBase } from './money.js';
import { refuseField } from './refusal.js';

export const PAYMENT_METHODS = ['cash', 'cardGateway', 'wallet', 'aggregator', 'cardTerminal'];
export const isGatewayMethod = (method) => method === 'cardGateway' || method === 'wallet';

/** What is asked for in cash: the amount due, rounded to the branch's smallest coin. */
export const cashDue = ({ due, rules }) => (rules.cashStep > 1 ? roundToStep(due, rules.cashStep) : due);

function baseAmountOf(order, tender) {
  const amountBase = toBase(tender.amount, tender, order.currency);
  if (amountBase > MAX_AMOUNT) refuseField('amount', 'amount_too_large', 'The amount is too large.');
  return amountBase;
}

/** Splits cash handed over, `{amount, currency, rate}`, into what pays the order, change and rounding. */
export function quoteCash(order, tender) {
  const amountBase = baseAmountOf(order, tender);
  const asked = cashDue(order);
  const roundsToCoin = amountBase >= asked && amountBase !== order.due;
  const applied = roundsToCoin ? asked : Math.min(amountBase, order.due);
  return {
    amountBase,
    applied,
    change: amountBase - applied,
    rounding: roundsToCoin ? asked - order.due : 0,
  };
}

/** The same for any other tender, which gives no change and so may not exceed `payable`. */
export function quoteCashless(order, tender, payable = order.due) {
  if (tender.amount > fromBase(payable, tender, order.currency)) {
    refuseField('amount', 'amount_exceeds_due', 'Only cash may exceed the amount due.');
  }
  const amountBase = baseAmountOf(order, tender);
  if (amountBase === 0) refuseField('amount', 'amount_required', 'The amount must be above zero.');
  return { amountBase, applied: Math.min(amountBase, payable), change: 0, rounding: 0 };
}

const NOTES = [1, 5, 10, 20, 50, 100, 200, 500, 1e3, 5e3, 1e4, 5e4, 1e5, 5e5, 1e6];

/** The three amounts above `due` that a guest most likely hands over. */
export function likelyNotes(due, currency) {
  const roundedUp = NOTES.map((note) => note * minorPerUnit(currency)).map(
    (note) => (Math.floor(due / note) + 1) * note,
  );
  return [...new Set(roundedUp)].sort((a, b) => a - b).slice(0, 3);
}

/** The next guest's part when `guests` share what is still due. Earlier guests carry the odd units. */
export const evenShare = (due, guests) => Math.ceil(due / guests);
