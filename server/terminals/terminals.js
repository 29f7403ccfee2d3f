import { randomUUID } from 'node:crypto';
import { PLANS } from '@cloud-pos/core/access';
import { refuse } from '@cloud-pos/core/refusal';
import { lockAccount, setPlan } from '../accounts/accounts.js';
import { issueToken, revokeTokens } from '../auth/tokens.js';
import { db, transaction } from '../db/index.js';
import { refuseWith } from '../http/errors.js';
import { checkReferences, reference } from '../records/references.js';
import { now } from '../runtime.js';

const RELEASE_AFTER_UNSEEN_MS = 30 * 86_400_000;

export const isLongUnseen = (eb) => eb('lastSeenAt', '<=', now() - RELEASE_AFTER_UNSEEN_MS);

/** A, B, ... Z, AA. A letter is never reused in its branch, so a reference such as B-17 names one order. */
const letterFor = (index) =>
  (index >= 26 ? letterFor(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export const activeTerminals = () =>
  db()
    .selectFrom('terminals')
    .innerJoin('branches', 'branches.id', 'terminals.branchId')
    .select(['terminals.id', 'terminals.name', 'branchId', 'branches.name as branchName'])
    .select(['deviceId', 'letter', 'lastSeenAt', 'terminals.createdAt'])
    .where('releasedAt', 'is', null);

/** Frees their seats and signs their staff out. Their own tokens can then only upload what is queued. */
export const releaseTerminals = (condition) =>
  transaction(async () => {
    const released = await db()
      .updateTable('terminals')
      .set({ releasedAt: now() })
      .where('releasedAt', 'is', null)
      .where(condition)
      .returning('id')
      .execute();
    for (const { id } of released) {
      for (const kind of ['staff', 'bridge']) await revokeTokens({ kind, terminalId: id });
    }
    return released.length;
  });

async function requireTerminal(id) {
  const found = await db().selectFrom('terminals').select('id').where('id', '=', id).executeTakeFirst();
  if (!found) refuse('not_found', 'There is no such terminal.');
}

export async function releaseTerminal(id) {
  await requireTerminal(id);
  await releaseTerminals((eb) => eb('id', '=', id));
  return { id };
}

export async function renameTerminal(id, name) {
  await requireTerminal(id);
  await db().updateTable('terminals').set({ name }).where('id', '=', id).execute();
  return { id, name };
}

async function requireFreeSeat(plan) {
  const { maxTerminals } = PLANS[plan];
  if (maxTerminals === null) return;
  const terminals = await activeTerminals().orderBy('lastSeenAt').execute();
  if (terminals.length < maxTerminals) return;
  const seats = maxTerminals === 1 ? '1 terminal' : `${maxTerminals} terminals`;
  const message = `Plan limit reached: the ${plan} plan allows ${seats}. Release one, or change the plan.`;
  refuseWith('plan_limit', message, { plan, maxTerminals, terminals });
}

export const pairTerminal = ({ branchId, name, deviceId, releaseTerminalId }) =>
  transaction(async () => {
    const { plan } = await lockAccount();
    await checkReferences([reference('branchId', 'branches', branchId)]);
    if (releaseTerminalId) await releaseTerminal(releaseTerminalId);
    // A device that pairs again gives up its earlier seat.
    await releaseTerminals((eb) => eb.or([eb('deviceId', '=', deviceId), isLongUnseen(eb)]));
    await requireFreeSeat(plan);
    const { count } = await db()
      .selectFrom('terminals')
      .select((eb) => eb.fn.countAll().as('count'))
      .where('branchId', '=', branchId)
      .executeTakeFirst();
    const terminalId = randomUUID();
    const letter = letterFor(count);
    await db()
      .insertInto('terminals')
      .values({ id: terminalId, branchId, name, deviceId, letter, createdAt: now(), lastSeenAt: now() })
      .execute();
    const { token } = await issueToken({ kind: 'terminal', terminalId });
    return { terminalId, token, letter, branchId, name };
  });

/** The most recently seen terminals keep the plan's seats. Returns the others, which are released. */
export const changePlan = (plan) =>
  transaction(async () => {
    await lockAccount();
    const terminals = await activeTerminals().orderBy('lastSeenAt', 'desc').execute();
    const unseated = terminals.slice(PLANS[plan].maxTerminals ?? terminals.length);
    for (const { id } of unseated) await releaseTerminal(id);
    await setPlan(plan);
    return unseated;
  });
