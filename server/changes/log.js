import { afterCommit, currentAccountId, db } from '../db/index.js';
import { prepared } from '../db/prepared.js';
import { now } from '../runtime.js';
import { hub } from './hub.js';

const moveCounter = prepared(({ branchId, count, ...alsoSet }) =>
  db()
    .updateTable('branches')
    .set((eb) => ({ ...alsoSet, seq: eb('seq', '+', count) }))
    .where('id', '=', branchId)
    .returning('seq'),
);
const insertGroup = prepared((row) => db().insertInto('changes').values(row));

/**
 * Adds events to a branch's change log, inside the caller's transaction, and returns the last cursor.
 * Terminals take in the events of one call together: all but the last are marked `more`.
 * Moving the counter locks the branch row, so cursors commit in order and without gaps.
 * `alsoSet` holds other branch columns to write in that same statement.
 */
export async function appendChanges(branchId, events, alsoSet = {}) {
  const [{ seq: lastCursor }] = await moveCounter({ branchId, count: events.length, ...alsoSet });
  if (events.length === 0) return lastCursor;

  const cursor = lastCursor - events.length + 1;
  const lines = events.map((event, index) =>
    JSON.stringify(
      Object.assign({}, event, { cursor: cursor + index, more: index < events.length - 1 || undefined }),
    ),
  );
  const group = { cursor, lastCursor, events: lines.join('\n') };
  await insertGroup({ branchId, ...group, createdAt: now() });
  const accountId = currentAccountId();
  afterCommit(() => hub().publish({ accountId, branchId }, group));
  return lastCursor;
}
