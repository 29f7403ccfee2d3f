import { toBase } from '../../money.js';
import { refuse } from '../../refusal.js';
import { quoteCashless } from '../../tender.js';
import { requireOpen } from '../closing.js';
import { billedLines, isClosed, MAX_PAYMENTS } from '../model.js';
import { sendLocatedLines } from '../tickets.js';

export function newPayment({ at, staffId, terminalId }, data) {
  const { paymentId, method = 'cash', status = 'captured', amount, currency, rate, applied, change } = data;
  return {
    id: paymentId,
    method,
    status,
    amount,
    currency,
    rate,
    amountBase: data.amountBase ?? applied + change,
    applied,
    change,
    rounding: 0,
    gatewayRef: data.gatewayRef ?? null,
    failure: null,
    terminalId: terminalId ?? null,
    staffId: staffId ?? null,
    createdAt: at,
  };
}

function record(change, order, payment) {
  if (order.payments.some(({ id }) => id === payment.id))
    refuse('id_conflict', `Payment ${payment.id} exists.`);
  if (order.payments.length >= MAX_PAYMENTS) refuse('too_many_payments', 'The order has too many payments.');
  const draft = change.edit(order);
  draft.payments.push(payment);
  // An order that holds money must show, even if it had been emptied.
  draft.discarded = false;
  change.emit('payment', draft, { payment });
}

export function requirePayable(order) {
  requireOpen(order);
  if (billedLines(order).length === 0) refuse('order_empty', 'The order has no items.');
}

/** Leaves `amount` of a cash payment for another order. The drawer's count per currency stays the same. */
function divideCash(payment, amount, baseCurrency) {
  const inBase = payment.currency === baseCurrency;
  const kept = inBase
    ? { ...payment, amount: payment.amount - amount, amountBase: payment.amountBase - amount }
    : { ...payment, change: payment.change + amount };
  kept.applied -= amount;
  const base = { currency: baseCurrency, rate: '1', amount, amountBase: amount, applied: amount, change: 0 };
  return [kept, { ...payment, ...base, id: `${payment.id}-2` }];
}

/** The cash is already in the drawer, so it is recorded whatever has happened to the order meanwhile. */
function takeCash(change, order, data) {
  const { applied, change: given, rounding = 0, sendLineIds = [] } = data;
  const addsUp = toBase(data.amount, data, order.currency) === applied + given;
  if (!addsUp || Math.abs(rounding) * 2 > order.rules.cashStep) {
    refuse('payment_invalid', 'The cash, change and rounding do not add up.');
  }
  sendLocatedLines(change, sendLineIds);
  const payment = newPayment(change.command, data);
  if (!isClosed(order) && order.due + rounding === applied && billedLines(order).length)
    payment.rounding = rounding;

  const followUpId = isClosed(order) && order.followUps[change.terminalId];
  const followUp = change.find(followUpId) && change.current(followUpId);
  const forLateLines = Math.min(applied, followUp?.due ?? 0);
  if (forLateLines === 0) return record(change, order, payment);
  if (forLateLines === applied) return record(change, followUp, payment);
  const [kept, moved] = divideCash(payment, forLateLines, order.currency);
  record(change, order, kept);
  record(change, followUp, moved);
}

function startGatewayPayment(change, order, data) {
  requirePayable(order);
  const unheld = order.due - order.pendingAmount;
  if (order.pendingAmount > 0 && unheld <= 0) {
    refuse('payment_pending', 'A card or wallet payment is still unconfirmed.');
  }
  const quote = quoteCashless(order, data, unheld);
  record(change, order, newPayment(change.command, { ...data, ...quote, status: 'pending' }));
}

/** The gateway's word on a payment. A capture is final, and stands even after a failure was reported. */
function settleGatewayPayment(change, order, { paymentId, status, gatewayRef, failure = null }) {
  const index = order.payments.findIndex(({ id }) => id === paymentId);
  if (index < 0) refuse('payment_not_found', `The order has no payment ${paymentId}.`);
  const known = order.payments[index];
  const isNews = known.status === 'pending' || (known.status === 'failed' && status === 'captured');
  if (!isNews || (known.status === status && known.failure === failure)) return;
  const draft = change.edit(order);
  const payment = Object.assign(draft.payments[index], {
    status,
    failure,
    gatewayRef: gatewayRef ?? known.gatewayRef,
  });
  if (status === 'captured') draft.discarded = false;
  change.emit('payment', draft, { payment });
}

function recordCashless(change, order, data) {
  requirePayable(order);
  record(change, order, newPayment(change.command, { ...data, ...quoteCashless(order, data) }));
}

export const paymentCommands = {
  'payment.cash': takeCash,
  'payment.start': startGatewayPayment,
  'payment.settle': settleGatewayPayment,
  'payment.record': recordCashless,
};
