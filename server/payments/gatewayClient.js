import { Refusal } from '@cloud-pos/core/refusal';
import { decryptSecret } from '../auth/secrets.js';
import { callOutside, OutboundError } from '../outbound/client.js';
import { runtime } from '../runtime.js';

const CHARGE_STATUSES = ['captured', 'declined', 'cancelled', 'pending', 'unknown'];
const REFUND_STATUSES = ['refunded', 'declined', 'pending'];
// These may be the answer to a repeat of a request that is still being worked on.
const UNDECIDED_HTTP = [408, 409, 429];

/** `notTaken`: this request certainly moved no money. `silent`: nobody knows. */
const noVerdict = (wasSent, problem) => ({ status: wasSent ? 'silent' : 'notTaken', problem });

function verdictOf({ status, body }, { id, amount, currency }, statuses) {
  if (status >= 300) {
    const problem = status === 401 || status === 403 ? 'secret_refused' : 'http_error';
    return noVerdict(status >= 500 || UNDECIDED_HTTP.includes(status), problem);
  }
  const movedMoney = body?.status === 'captured' || body?.status === 'refunded';
  const agrees = body?.id === id && (!movedMoney || (body.amount === amount && body.currency === currency));
  if (!agrees || !statuses.includes(body.status)) return noVerdict(true, 'answer_invalid');
  const reference = String(body.reference ?? '').replace(/[^ -~]/g, '');
  return { status: body.status, reference: reference.slice(0, 100) || undefined };
}

async function ask(gateway, method, path, subject, statuses, body) {
  if (!gateway) return noVerdict(false, 'gateway_not_set');
  const url = new URL(gateway.url);
  url.pathname = url.pathname.replace(/\/$/, '') + path;
  let verdict;
  try {
    const headers = { authorization: `Bearer ${decryptSecret(gateway.secret)}`, 'idempotency-key': body?.id };
    const answer = await callOutside(url, {
      method,
      headers,
      body,
      timeoutMs: gateway.timeoutSeconds * 1000,
    });
    verdict = verdictOf(answer, subject, statuses);
  } catch (error) {
    if (!(error instanceof OutboundError || error instanceof Refusal)) throw error;
    verdict = noVerdict(error.wasSent, error.code);
  }
  if (verdict.problem) {
    runtime().log.warn({ branchId: gateway.branchId, path, ...verdict }, 'The gateway gave no verdict');
  }
  return verdict;
}

// The calls of docs/gateway.md. Each answers `{status, reference?, problem?}`, and never throws for a bad gateway.

export const sendCharge = (gateway, charge) =>
  ask(gateway, 'POST', '/charges', charge, CHARGE_STATUSES, charge);

export const askChargeStatus = (gateway, charge) =>
  ask(gateway, 'GET', `/charges/${charge.id}`, charge, CHARGE_STATUSES);

/** Unless the charge is already captured, the gateway bars its id for good. */
export const cancelCharge = (gateway, charge) =>
  ask(gateway, 'POST', `/charges/${charge.id}/cancel`, charge, CHARGE_STATUSES);

export const sendRefund = (gateway, refund) =>
  ask(gateway, 'POST', '/refunds', refund, REFUND_STATUSES, refund);
