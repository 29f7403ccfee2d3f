import { roleHas } from '@cloud-pos/core/access';
import { refuse } from '@cloud-pos/core/refusal';
import { db } from '../db/index.js';
import { refuseWith } from '../http/errors.js';
import { now } from '../runtime.js';
import { checkPin } from './pins.js';
import { fingerprint, randomSecret } from './secrets.js';

const APPROVAL_LIFETIME_MS = 5 * 60_000;

export async function grantApproval({ terminalId }, { pin, action, orderId }) {
  const staff = await checkPin(terminalId, pin);
  if (!roleHas(staff.role, 'orders.approve')) refuse('pin_not_manager', "That is not a manager's PIN.");
  const approval = randomSecret();
  const expiresAt = now() + APPROVAL_LIFETIME_MS;
  await db()
    .insertInto('approvals')
    .values({ id: fingerprint(approval), staffId: staff.id, terminalId, action, orderId, expiresAt })
    .execute();
  return { approval, staff };
}

/** An approval is spent on the first request that uses it. Only that same request may be repeated with it. */
function spendApproval({ caller, headers, url, body }, action, orderId) {
  const usedFor = fingerprint(JSON.stringify([url, body]));
  const id = fingerprint(headers['x-approval']);
  return db()
    .updateTable('approvals')
    .set({ usedFor })
    .where((eb) => eb.and({ id, terminalId: caller.terminalId, action, orderId }))
    .where((eb) => eb('usedFor', 'is', null).or('usedFor', '=', usedFor))
    .where('expiresAt', '>', now())
    .returning('staffId')
    .executeTakeFirst();
}

/** Returns the id of the manager who stands behind this action: the caller, or whoever approved it. */
export async function requireApproval(request, action, orderId) {
  if (roleHas(request.caller.role, 'orders.approve')) return request.caller.staffId;
  const approval = request.headers['x-approval'] && (await spendApproval(request, action, orderId));
  if (!approval) refuseWith('approval_required', `A manager must approve this ${action}.`, { action });
  return approval.staffId;
}
