import { db } from '../db/index.js';

/** A terminal's place in its queue and its branch's place in the log, read at one moment. */
export const readPosition = (terminalId) =>
  db()
    .selectFrom('terminals')
    .innerJoin('branches', 'branches.id', 'terminals.branchId')
    .select(['terminals.id', 'terminals.createdAt', 'branchId', 'releasedAt', 'appliedSeq', 'owesResend'])
    .select(['epoch', 'seq as head', 'gatherUntil', 'menuVersion', 'timezone'])
    .where('terminals.id', '=', terminalId)
    .executeTakeFirstOrThrow();
