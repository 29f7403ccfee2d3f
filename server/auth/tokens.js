import { refuse } from '@cloud-pos/core/refusal';
import { db, inAccount, transaction } from '../db/index.js';
import { prepared } from '../db/prepared.js';
import { now } from '../runtime.js';
import { fingerprint, randomSecret } from './secrets.js';

const DAY_MS = 86_400_000;
const NOTE_USE_EVERY_MS = 5 * 60_000;

/** A token expires once it has gone unused this long. An API key lasts until it is revoked. */
const IDLE_LIFETIME_MS = {
  owner: 14 * DAY_MS,
  staff: DAY_MS,
  terminal: 180 * DAY_MS,
  bridge: 180 * DAY_MS,
  apiKey: null,
};

const usage = (kind) => ({
  usedAt: now(),
  expiresAt: IDLE_LIFETIME_MS[kind] && now() + IDLE_LIFETIME_MS[kind],
});

/** Returns `{token, id}`. Only the id, a hash of the token, is stored. An API key states its own `role`. */
export async function issueToken({ kind, staffId = null, terminalId = null, role = null, readOnly = false }) {
  const token = `${kind}_${randomSecret()}`;
  const id = fingerprint(token);
  await db()
    .insertInto('tokens')
    .values({ id, kind, staffId, terminalId, role, readOnly, ...usage(kind) })
    .execute();
  return { token, id };
}

/** Revokes the tokens that match, such as `{id}` or `{kind, staffId}`. */
export const revokeTokens = (match) =>
  db()
    .deleteFrom('tokens')
    .where((eb) => eb.and(match))
    .execute();

const sameAccount = (table, column) => (join) =>
  join.onRef(`${table}.accountId`, '=', 'tokens.accountId').onRef(`${table}.id`, '=', `tokens.${column}`);

const findTokens = prepared(
  ({ id }) =>
    db()
      .selectFrom('tokens')
      .innerJoin('accounts', 'accounts.accountId', 'tokens.accountId')
      .leftJoin('staff', sameAccount('staff', 'staffId'))
      .leftJoin('terminals', sameAccount('terminals', 'terminalId'))
      .selectAll('tokens')
      .select(['plan', 'staff.role as staffRole', 'branchIds', 'branchId', 'releasedAt'])
      .where('tokens.id', '=', id),
  { acrossAccounts: true },
);

const noteUse = ({ id, kind, terminalId }) =>
  transaction(async () => {
    if (terminalId && kind !== 'bridge') {
      await db().updateTable('terminals').set({ lastSeenAt: now() }).where('id', '=', terminalId).execute();
    }
    await db().updateTable('tokens').set(usage(kind)).where('id', '=', id).execute();
  });

function branchIdsOf({ kind, staffRole, branchIds, branchId }) {
  if (kind === 'terminal' || kind === 'bridge') return [branchId];
  return kind === 'staff' && staffRole !== 'admin' ? JSON.parse(branchIds) : null;
}

/**
 * Who holds this token, read afresh so that a changed role or plan counts at once.
 * `branchId` is the terminal's branch, and `branchIds` is what the caller may reach (null: all).
 */
export async function resolveCaller(token) {
  const [found] = typeof token === 'string' ? await findTokens({ id: fingerprint(token) }) : [];
  if (!found || (found.expiresAt !== null && found.expiresAt <= now())) {
    refuse('unauthorized', 'Sign in again: the token is missing, expired or revoked.');
  }
  if (now() - found.usedAt > NOTE_USE_EVERY_MS) await inAccount(found.accountId, () => noteUse(found));
  return {
    kind: found.releasedAt === null ? found.kind : 'releasedTerminal',
    tokenId: found.id,
    accountId: found.accountId,
    plan: found.plan,
    role: found.role ?? found.staffRole,
    readOnly: Boolean(found.readOnly),
    staffId: found.staffId,
    terminalId: found.terminalId,
    branchId: found.branchId,
    branchIds: branchIdsOf(found),
  };
}
