import { afterCommit, currentAccountId, db } from '../db/index.js';
import { now } from '../runtime.js';
import { hub } from './hub.js';

/**
 * Adds events to a branch's change log, inside the caller's transaction, and returns the last cursor.
 * Terminals take in the events of one call together: all but the last are marked `more`.
 * Moving the counter locks the branch row, so cursors commit in order and without gaps.
 * `alsoSet` holds other branch columns to write in that same statement.
 */
export async function appendChanges(branchId, events, alsoSet = {}) {
  const { seq: lastCursor } = await db()
    .updateTable('branches')
    .set((eb) => ({ ...alsoSet, seq: eb('seq', '+', events.length) }))
    .where('id', '=', branchId)
    .returning('seq')
    .executeTakeFirstOrThrow();
  if (events.length === 0) return lastCursor;

  const cursor = lastCursor - events.length + 1;
  const lines = events.map((event, index) =>
    JSON.stringify({ ...event, cursor: cursor + index, more: index < events.length - 1 || undefined }),
  );
  const group = { cursor, lastCursor, events: lines.join('\n') };
  await db()
    .insertInto('changes')
    .values({ branchId, ...group, createdAt: now() })
    .execute();
  const accountId = currentAccountId();
  afterCommit(() => hub().publish({ accountId, branchId }, group));
  return lastCursor;
}
