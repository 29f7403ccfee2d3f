import { db } from '../db/index.js';
import { now } from '../runtime.js';

/**
 * Adds events to a branch's change log, inside the caller's transaction, and returns the last cursor.
 * Moving the counter locks the branch row, so cursors commit in order and without gaps.
 * `alsoSet` holds other branch columns to write in that same statement.
 */
export async function appendChanges(branchId, events, alsoSet = {}) {
  const { changeCursor } = await db()
    .updateTable('branches')
    .set((eb) => ({ ...alsoSet, changeCursor: eb('changeCursor', '+', events.length) }))
    .where('id', '=', branchId)
    .returning('changeCursor')
    .executeTakeFirstOrThrow();
  const rows = events.map((event, index) => ({
    branchId,
    cursor: changeCursor - events.length + index + 1,
    event: JSON.stringify(event),
    createdAt: now(),
  }));
  if (rows.length > 0) await db().insertInto('changes').values(rows).execute();
  return changeCursor;
}
