import { sql } from 'kysely';
import { currentContext, perServer, runtime, withContext } from '../runtime.js';
import { createCommitGroups } from './commitGroups.js';
import { isDatabaseOutage } from './outage.js';
import { EVERY_ACCOUNT } from './scopedCompiler.js';

const openTransaction = () => {
  const { transaction: current } = currentContext();
  return current?.isOpen ? current : undefined;
};

/** The query builder for the current account, inside the current transaction if there is one. */
export const db = () => openTransaction()?.handle ?? runtime().database.kysely;

export const isPostgres = () => runtime().database.engine === 'postgres';
export const currentAccountId = () => currentContext().accountId;
export const inAccount = (accountId, work) => withContext({ accountId }, work);

/** Switches account scoping off. For sign-in, for jobs that look for work, and for backups. */
export const acrossAccounts = (work) => withContext({ accountId: EVERY_ACCOUNT }, work);

const commitGroups = perServer(() => {
  const { database } = runtime();
  return createCommitGroups(() => database.kysely.transaction());
});

function inOwnTransaction(run, snapshot) {
  if (!snapshot && !isPostgres()) return commitGroups()(run);
  const builder = db().transaction();
  return (
    snapshot ? builder.setIsolationLevel('repeatable read').setAccessMode('read only') : builder
  ).execute(run);
}

/**
 * Commits all of `work` or none of it. Inside another transaction it joins that one.
 * With `snapshot`, it only reads, and every query sees the same moment. Make no network call inside.
 */
export async function transaction(work, { snapshot = false } = {}) {
  if (openTransaction()) return work();
  const caller = currentContext();
  const current = { isOpen: true, callbacks: [], handle: null };
  const result = await inOwnTransaction(async (handle) => {
    current.handle = handle;
    try {
      return await withContext({ transaction: current }, work, caller);
    } finally {
      current.isOpen = false;
    }
  }, snapshot);
  current.callbacks.forEach(runDetached);
  return result;
}

/** Like Promise.all for queries that need not wait for each other, but it lets none outlive a failure. */
export async function together(...queries) {
  await Promise.allSettled(queries);
  const results = [];
  for (const query of queries) results.push(await query);
  return results;
}

async function runDetached(callback) {
  try {
    await callback();
  } catch (error) {
    runtime().log.error({ err: error }, 'Work after a commit failed');
  }
}

/** Runs `callback` once the current transaction has committed, and never if it rolls back. */
export function afterCommit(callback) {
  const current = openTransaction();
  if (current) current.callbacks.push(callback);
  else runDetached(callback);
}

/** Inside a transaction: if `work` throws, only its own writes are undone. */
export async function savepoint(work) {
  const { callbacks } = openTransaction();
  const callbackCount = callbacks.length;
  const run = (statement) => acrossAccounts(() => sql.raw(statement).execute(db()));
  await run('savepoint part');
  try {
    const result = await work();
    await run('release savepoint part');
    return result;
  } catch (error) {
    // The whole transaction is lost by now, and a failing rollback would hide why.
    if (isDatabaseOutage(error)) throw error;
    callbacks.length = callbackCount;
    await run('rollback to savepoint part').finally(() => run('release savepoint part'));
    throw error;
  }
}

/** Holds a select's rows until the transaction ends. SQLite transactions already hold the whole file. */
export function lock(query) {
  if (!openTransaction()) throw new Error('lock() needs a transaction.');
  return isPostgres() ? query.forUpdate() : query;
}

/** For an upsert's `doUpdateSet`: these columns take the values of the row that was offered. */
export const takeExcluded = (columns) => (eb) =>
  Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]));
