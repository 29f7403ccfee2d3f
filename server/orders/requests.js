import { randomUUID } from 'node:crypto';
import { COMMAND_VERSION } from '@cloud-pos/core/orders/model';
import { refuse } from '@cloud-pos/core/refusal';
import { fingerprint } from '../auth/secrets.js';
import { requireBranch } from '../branches/reach.js';
import { db } from '../db/index.js';
import { now } from '../runtime.js';
import { inBranch } from './execute.js';

/** Returns `run(type, data, envelope)`, which applies a command to the order as `actor` and returns the order. */
export const commandRunner = (work, orderId, actor) => async (type, data, envelope) => {
  const { staffId = null, terminalId = null, canPrint = false } = actor;
  await work.apply({
    id: randomUUID(),
    type,
    v: COMMAND_VERSION,
    at: now(),
    orderId,
    staffId,
    terminalId,
    canPrint: canPrint && terminalId !== null,
    data,
    ...envelope,
  });
  return work.order(orderId);
};

export const requestHashOf = ({ routeOptions, params, body }) =>
  fingerprint(JSON.stringify([routeOptions.url, params, { ...body, canPrint: undefined }]));

export function requireSameRequest(storedHash, requestHash) {
  if (storedHash !== requestHash) refuse('id_conflict', 'This id was already used for another request.');
}

async function isRepeat(request) {
  const id = request.body?.id;
  if (!id) return false;
  const requestHash = requestHashOf(request);
  const inserted = await db()
    .insertInto('orderRequests')
    .values({ id, requestHash })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) return false;
  const stored = await db()
    .selectFrom('orderRequests')
    .select('requestHash')
    .where('id', '=', id)
    .executeTakeFirst();
  requireSameRequest(stored.requestHash, requestHash);
  return true;
}

/**
 * Runs a REST request against one order: `act(run, order, work)`, once per `body.id`.
 * Returns the order as it then stands, for a repeat too.
 */
export async function runRequest(request, orderId, act) {
  const found = await db()
    .selectFrom('orders')
    .select('branchId')
    .where('id', '=', orderId)
    .executeTakeFirst();
  if (!found) refuse('order_not_found', `There is no order ${orderId}.`);
  await requireBranch(request.caller, found.branchId);
  async function runOnce(work) {
    if (!(await isRepeat(request))) {
      const run = commandRunner(work, orderId, { ...request.caller, canPrint: request.body?.canPrint });
      await act(run, await work.order(orderId), work);
    }
    return work.order(orderId);
  }
  return inBranch(found.branchId, runOnce, [orderId]);
}
