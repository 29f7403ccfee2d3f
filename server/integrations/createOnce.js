import { randomUUID } from 'node:crypto';
import { refuse } from '@cloud-pos/core/refusal';
import { lockAccount } from '../accounts/accounts.js';
import { fingerprint } from '../auth/secrets.js';
import { db, transaction } from '../db/index.js';
import { requireSameRequest } from '../orders/requests.js';
import { now } from '../runtime.js';

const MAX_PER_ACCOUNT = 100;

/**
 * Adds a row whose secret is shown once. `issue()` returns `{columns, secret}`.
 * Returns `{id, secret}`; a repeat of the request gets a null secret.
 */
export function createOnce(table, { id = randomUUID(), ...fields }, issue) {
  const requestHash = fingerprint(JSON.stringify(fields));
  return transaction(async () => {
    await lockAccount();
    const rows = await db().selectFrom(table).select(['id', 'requestHash']).execute();
    const earlier = rows.find((row) => row.id === id);
    if (earlier) {
      requireSameRequest(earlier.requestHash, requestHash);
      return { id, secret: null };
    }
    if (rows.length >= MAX_PER_ACCOUNT)
      refuse('too_many', `An account has at most ${MAX_PER_ACCOUNT} of these.`);
    const { columns, secret } = await issue();
    await db()
      .insertInto(table)
      .values({ id, name: fields.name, requestHash, createdAt: now(), ...columns })
      .execute();
    return { id, secret };
  });
}
