import { randomUUID } from 'node:crypto';
import { db } from '../db/index.js';
import { preparedForRows } from '../db/prepared.js';
import { now } from '../runtime.js';

const insertReviews = preparedForRows((rows) => db().insertInto('reviews').values(rows));

export const openReviews = (branchId) =>
  db().selectFrom('reviews').where('branchId', '=', branchId).where('resolvedAt', 'is', null);

/** An order counts once, however many of its changes are listed. */
export async function countOpenReviews(branchId) {
  const { count } = await openReviews(branchId)
    .select((eb) => eb.fn.count(eb.fn.coalesce('orderId', 'id')).distinct().as('count'))
    .executeTakeFirst();
  return count;
}

export const announceOpenCount = async (work) =>
  work.announce({ type: 'review.updated', openCount: await countOpenReviews(work.branch.id) });

/** Needs the branch's lock, since `position` keeps the entries in their order of arrival. */
export async function addReviews(branchId, effects) {
  const { last } = await db()
    .selectFrom('reviews')
    .select((eb) => eb.fn.max('position').as('last'))
    .where('branchId', '=', branchId)
    .executeTakeFirst();
  const rows = effects.map(
    ({ reason, orderId, subjectId, detail = {}, command = detail.command }, index) => ({
      id: randomUUID(),
      branchId,
      position: (last ?? 0) + index + 1,
      reason,
      orderId: orderId ?? null,
      subjectId: subjectId ?? null,
      detail: JSON.stringify(detail),
      terminalId: command?.terminalId ?? detail.terminalId ?? null,
      staffId: command?.staffId ?? null,
      happenedAt: command?.at ?? now(),
      createdAt: now(),
    }),
  );
  await insertReviews(rows);
}

/** Closes the branch's open entries that `filter` picks, and counts them. */
export async function closeReviews(branchId, filter, { resolution, resolvedBy = null, note = null }) {
  const closed = await db()
    .updateTable('reviews')
    .set({ resolvedAt: now(), resolution, resolvedBy, note })
    .where('branchId', '=', branchId)
    .where('resolvedAt', 'is', null)
    .where(filter)
    .returning('id')
    .execute();
  return closed.length;
}
