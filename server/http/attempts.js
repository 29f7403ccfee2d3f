import { fingerprint } from '../auth/secrets.js';
import { acrossAccounts, db } from '../db/index.js';
import { now } from '../runtime.js';
import { refuseWith } from './errors.js';

// A limit is `{key, max, windowMs}`. Counts are kept in the database, so that every process shares them
// and a restart does not clear them.

function refuseUntil(expiresAt) {
  const retryAfterMs = expiresAt - now();
  const minutes = Math.ceil(retryAfterMs / 60_000);
  refuseWith('rate_limited', `Too many attempts. Try again in ${minutes} min.`, { retryAfterMs });
}

function countAttempt({ key, windowMs }) {
  const fresh = { count: 1, expiresAt: now() + windowMs };
  const unlessExpired = (eb, column, current) =>
    eb
      .case()
      .when('attempts.expiresAt', '>', now())
      .then(current)
      .else(eb.ref(`excluded.${column}`))
      .end();
  const counted = db()
    .insertInto('attempts')
    .values({ id: fingerprint(key), ...fresh })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        count: unlessExpired(eb, 'count', eb('attempts.count', '+', 1)),
        expiresAt: unlessExpired(eb, 'expiresAt', eb.ref('attempts.expiresAt')),
      })),
    )
    .returningAll();
  return acrossAccounts(() => counted.executeTakeFirst());
}

/** Counts this attempt, and refuses it if it is one too many. */
export async function spendAttempt(limit) {
  const { count, expiresAt } = await countAttempt(limit);
  if (count > limit.max) refuseUntil(expiresAt);
}

async function refuseIfSpent(limits) {
  for (const { key, max } of limits) {
    const spent = db()
      .selectFrom('attempts')
      .select('expiresAt')
      .where('id', '=', fingerprint(key))
      .where('count', '>=', max)
      .where('expiresAt', '>', now());
    const found = await acrossAccounts(() => spent.executeTakeFirst());
    if (found) refuseUntil(found.expiresAt);
  }
}

/** Answers `isRight()`, counting only wrong guesses. It looks again afterwards, so racing gains nothing. */
export async function limitGuesses(limits, isRight) {
  await refuseIfSpent(limits);
  if (await isRight()) {
    await refuseIfSpent(limits);
    return true;
  }
  for (const limit of limits) await spendAttempt(limit);
  return false;
}
