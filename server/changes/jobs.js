import { acrossAccounts, db } from '../db/index.js';
import { now } from '../runtime.js';

const HOUR_MS = 3_600_000;
/** A terminal that has been away for longer takes a snapshot. */
const KEEP_MS = 24 * HOUR_MS;
const ROWS_AT_A_TIME = 1000;

/** In small steps, so that sales are not kept waiting behind it. */
async function prune() {
  const cutoff = now() - KEEP_MS;
  for (let through; through !== cutoff; await new Promise(setImmediate)) {
    const edge = await db()
      .selectFrom('changes')
      .select('createdAt')
      .where('createdAt', '<', cutoff)
      .orderBy('createdAt')
      .offset(ROWS_AT_A_TIME)
      .limit(1)
      .executeTakeFirst();
    through = edge?.createdAt ?? cutoff;
    await db().deleteFrom('changes').where('createdAt', '<=', through).execute();
  }
}

export const jobs = [{ name: 'changes.prune', everyMs: HOUR_MS, run: () => acrossAccounts(prune) }];
