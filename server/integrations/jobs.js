import { planHas } from '@cloud-pos/core/access';
import { Refusal, refuse } from '@cloud-pos/core/refusal';
import { decryptSecret } from '../auth/secrets.js';
import { acrossAccounts, db, inAccount } from '../db/index.js';
import { callOutside, OutboundError } from '../outbound/client.js';
import { now, runtime } from '../runtime.js';
import { ERP_STREAMS } from './erpBatches.js';
import { failedWith, succeeded } from './health.js';

const PUSH_EVERY_MS = 5 * 60_000;
const MAX_WAIT_MS = 32 * PUSH_EVERY_MS;
/** A long backlog goes on in the next run, so that it holds up neither other accounts nor a shutdown. */
const TURN_MS = 5000;
const ACCOUNTS_AT_ONCE = 10;

async function send({ url, secret }, key, records) {
  const { status, body } = await callOutside(url, {
    headers: { authorization: `Bearer ${decryptSecret(secret)}` },
    body: { movements: [], sales: [], [key]: records },
    timeoutMs: runtime().config.erpTimeoutMs,
  });
  if (status < 200 || status > 299) refuse('erp_refused', `The ERP answered ${status}.`);
  if (!Array.isArray(body?.accepted)) refuse('erp_answer_invalid', 'The answer has no "accepted" list.');
  const accepted = new Set(body.accepted);
  return new Set(records.map(({ id }) => id).filter((id) => accepted.has(id)));
}

/** Returns whether everything was sent. Records that the ERP leaves out do not hold up those behind them. */
async function pushWaiting(link) {
  const turnEndsAt = now() + TURN_MS;
  let leftOut = 0;
  for (const [key, stream] of Object.entries(ERP_STREAMS)) {
    let cursor;
    do {
      const batch = await stream.read(cursor);
      if (batch.records.length === 0) break;
      const acceptedIds = await send(link, key, batch.records);
      if (acceptedIds.size > 0) await stream.markSynced(batch, acceptedIds);
      leftOut += batch.records.length - acceptedIds.size;
      cursor = batch.next;
      if (cursor && acceptedIds.size > 0 && now() > turnEndsAt) return false;
    } while (cursor);
  }
  if (leftOut > 0) refuse('erp_left_out', `The ERP did not accept ${leftOut} of the records.`);
  return true;
}

async function push(link) {
  const update = (values) =>
    db().updateTable('erpLinks').set(values).where('secret', '=', link.secret).execute();
  try {
    const isDone = await pushWaiting(link);
    await update({ ...succeeded(), failures: 0, nextPushAt: now() + (isDone ? PUSH_EVERY_MS : 0) });
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof OutboundError)) throw error;
    const failures = link.failures + 1;
    const waitMs = Math.min(PUSH_EVERY_MS * 2 ** failures, MAX_WAIT_MS);
    await update({ ...failedWith(error), failures, nextPushAt: now() + waitMs });
  }
}

async function pushDueLinks() {
  const due = await acrossAccounts(() =>
    db()
      .selectFrom('erpLinks')
      .innerJoin('accounts', 'accounts.accountId', 'erpLinks.accountId')
      .selectAll('erpLinks')
      .select('plan')
      .where('nextPushAt', '<=', now())
      .orderBy('nextPushAt')
      .execute(),
  );
  const links = due.filter(({ plan }) => planHas(plan, 'integrations')).slice(0, ACCOUNTS_AT_ONCE);
  const outcomes = await Promise.allSettled(links.map((link) => inAccount(link.accountId, () => push(link))));
  const crashed = outcomes.find(({ status }) => status === 'rejected');
  if (crashed) throw crashed.reason;
}

export const jobs = [{ name: 'erp.push', everyMs: 3000, run: pushDueLinks }];
