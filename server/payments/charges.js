import { isClosed } from '@cloud-pos/core/orders/model';
import { orderLabel } from '@cloud-pos/core/orders/views';
import { refuse } from '@cloud-pos/core/refusal';
import { inBranch } from '../orders/execute.js';
import { commandRunner } from '../orders/requests.js';
import { loadOrder } from '../orders/store.js';
import { now } from '../runtime.js';
import { askChargeStatus, cancelCharge, sendCharge } from './gatewayClient.js';
import { findGateway } from './gateways.js';
import { attemptsOf, countAttempt } from './ledgers.js';

// A pending payment fails only on proof that it can never be captured: the gateway's "declined" or
// "cancelled", or a first and only request that never arrived. "Unknown" is no proof, since the charge
// may still be on its way.

/** How long a guest has to pay, and a cashier to retry, before the charge is cancelled. */
const CHARGE_LIFE_MS = 3 * 60_000;

const SETTLEMENTS = {
  captured: { status: 'captured' },
  declined: { status: 'failed', failure: 'declined' },
  cancelled: { status: 'failed', failure: 'cancelled' },
  pending: { status: 'pending' },
};
const NEVER_ARRIVED = { status: 'failed', failure: 'unreachable' };
const UNCONFIRMED = { status: 'pending', failure: 'timeout' };

export const paymentOf = (order, paymentId) =>
  order.payments.find(({ id }) => id === paymentId) ??
  refuse('payment_not_found', `The order has no payment ${paymentId}.`);

const isWanted = (order, payment) =>
  !isClosed(order) && payment.applied <= order.due && now() - payment.createdAt < CHARGE_LIFE_MS;

function chargeFor(order, { id, method, amount, currency, terminalId }) {
  return { id, method, amount, currency, branchId: order.branchId, terminalId, order: orderLabel(order) };
}

const settle = (order, paymentId, actor, { status, reference }, otherwise = () => UNCONFIRMED) =>
  inBranch(order.branchId, async (work) => {
    const settlement = SETTLEMENTS[status] ?? (await otherwise(work));
    const run = commandRunner(work, order.id, actor);
    return run('payment.settle', { paymentId, gatewayRef: reference, ...settlement });
  });

/** Runs `act(gateway, payment)` if the payment is still pending. Every function below answers the order. */
async function whilePending(order, paymentId, act) {
  const payment = paymentOf(order, paymentId);
  return payment.status === 'pending' ? act(await findGateway(order.branchId), payment) : order;
}

export const chargeFirstTime = (order, paymentId, actor) =>
  whilePending(order, paymentId, async (gateway, payment) => {
    const verdict = await sendCharge(gateway, chargeFor(order, payment));
    return settle(order, paymentId, actor, verdict, async () => {
      const wasOnlyAttempt = (await attemptsOf('payments', order.id, paymentId)) === 1;
      return verdict.status === 'notTaken' && wasOnlyAttempt ? NEVER_ARRIVED : UNCONFIRMED;
    });
  });

/** Under the branch's lock, so that the first attempt cannot be written off while a second one leaves. */
const claimAnotherAttempt = ({ branchId, id: orderId }, paymentId) =>
  inBranch(branchId, async (work) => {
    const order = await work.order(orderId);
    const payment = paymentOf(order, paymentId);
    if (payment.status !== 'pending' || !isWanted(order, payment)) return false;
    await countAttempt('payments', orderId, paymentId);
    return true;
  });

/** Asks what became of the charge, and sends it again, under the same id, if it never arrived. */
export const retryCharge = (order, paymentId, actor) =>
  whilePending(order, paymentId, async (gateway, payment) => {
    let verdict = await askChargeStatus(gateway, payment);
    if (verdict.status === 'unknown') {
      verdict = (await claimAnotherAttempt(order, paymentId))
        ? await sendCharge(gateway, chargeFor(order, payment))
        : await cancelCharge(gateway, payment);
    }
    return settle(order, paymentId, actor, verdict);
  });

export const giveUpCharge = (order, paymentId, actor) =>
  whilePending(order, paymentId, async (gateway, payment) =>
    settle(order, paymentId, actor, await cancelCharge(gateway, payment)),
  );

/** A manager's word, read from the gateway's own records. It counts only while the gateway stays silent. */
export const settleChargeByHand = (order, paymentId, actor, wasCharged) =>
  whilePending(order, paymentId, async (gateway, payment) =>
    settle(order, paymentId, actor, await cancelCharge(gateway, payment), (work) => {
      const command = { ...actor, at: now(), approvedBy: actor.staffId };
      const detail = { paymentId, amount: payment.applied, wasCharged };
      work.emit({ type: 'audit', order, command, action: 'payment.settle', detail });
      return wasCharged ? SETTLEMENTS.captured : SETTLEMENTS.cancelled;
    }),
  );

/** For the background job, which never starts a charge: nobody may be at the counter any more. */
export async function followUpCharge({ orderId, id: paymentId }) {
  const order = await loadOrder(orderId);
  return whilePending(order, paymentId, async (gateway, payment) => {
    const verdict = await (isWanted(order, payment) ? askChargeStatus : cancelCharge)(gateway, payment);
    const mayBeInFlight = now() - payment.createdAt < gateway.timeoutSeconds * 1000;
    return mayBeInFlight && !SETTLEMENTS[verdict.status] ? order : settle(order, paymentId, {}, verdict);
  });
}
