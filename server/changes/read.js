import { db } from '../db/index.js';

const PAGE_EVENTS = 500;

/** The next whole groups of events after `cursor`, as `[{cursor, lastCursor, events}]`. */
export const readGroups = (branchId, cursor) =>
  db()
    .selectFrom('changes')
    .select(['cursor', 'lastCursor', 'events'])
    .where('branchId', '=', branchId)
    .where('cursor', '>', cursor)
    .where('cursor', '<=', cursor + PAGE_EVENTS)
    .orderBy('cursor')
    .execute();

/** Each event as JSON text. */
export const eventTexts = (group) => group.events.split('\n');

export const readHead = (branchId) =>
  db().selectFrom('branches').select(['seq', 'epoch']).where('id', '=', branchId).executeTakeFirstOrThrow();
