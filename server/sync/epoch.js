import { randomUUID } from 'node:crypto';
import { db, transaction } from '../db/index.js';
import { NOT_STARTED } from './resend.js';

/** Starts a new epoch in every branch of every account. Call it across accounts, after a restore. */
export const startNewEpoch = () =>
  transaction(async () => {
    await db().updateTable('branches').set({ epoch: randomUUID(), gatherUntil: NOT_STARTED }).execute();
    await db().updateTable('terminals').set({ owesResend: true }).execute();
    await db().deleteFrom('gatheredCommands').execute();
    await db().deleteFrom('changes').execute();
    await assumeSignIns();
  });

/** The record of who signed in where since the backup is gone, and must not cost their sales. */
async function assumeSignIns() {
  const pairs = await db()
    .selectFrom('terminals')
    .innerJoin('staff', 'staff.accountId', 'terminals.accountId')
    .select(['terminals.accountId', 'terminals.id as terminalId', 'staff.id as staffId'])
    .select(['branchId', 'branchIds', 'role'])
    .where('releasedAt', 'is', null)
    .where('archivedAt', 'is', null)
    .execute();
  for (const { branchId, branchIds, role, ...signIn } of pairs) {
    if (role !== 'admin' && !JSON.parse(branchIds).includes(branchId)) continue;
    await db()
      .insertInto('terminalSignIns')
      .values({ ...signIn, signedInAt: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
