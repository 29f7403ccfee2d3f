import { randomUUID } from 'node:crypto';
import { db, transaction } from '../db/index.js';
import { now } from '../runtime.js';
import { applyQueue } from './apply.js';
import { readPosition } from './position.js';

// After a restore, one terminal's payment may be for another's order. So a branch first gathers what its
// terminals resend, and then applies it all in the order that it first arrived.

/** How long a branch waits for a terminal that may be switched off, from the last resend that it received. */
export const GATHER_WAIT_MS = 60_000;
const NOT_STARTED = 0;
const COMMANDS_PER_REQUEST = 1000;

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

export const markResendDone = (terminal) =>
  db().updateTable('terminals').set({ owesResend: false }).where('id', '=', terminal.id).execute();

const setGatherUntil = (branchId, gatherUntil) =>
  db()
    .updateTable('branches')
    .set({ gatherUntil })
    .where('id', '=', branchId)
    .where('gatherUntil', 'is not', null)
    .execute();

export const lastGathered = (terminal) =>
  db()
    .selectFrom('gatheredCommands')
    .select(['seq', 'rank'])
    .where('terminalId', '=', terminal.id)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();

/** `last` is the terminal's `lastGathered`. */
export async function gather(terminal, last, commands) {
  const { id: terminalId, branchId } = terminal;
  const fresh = commands.filter(({ seq }) => seq > Math.max(terminal.appliedSeq, last?.seq ?? 0));
  if (fresh.length === 0) return;
  // A terminal's own commands keep their order, whatever times they claim.
  let rank = last?.rank ?? 0;
  const rows = fresh.map((command) => {
    const hasReceipt = command.resent && Number.isInteger(command.appliedAt);
    rank = Math.max(rank, hasReceipt ? Math.min(command.appliedAt, now()) : now());
    return { branchId, terminalId, seq: command.seq, rank, command: JSON.stringify(command) };
  });
  await transaction(async () => {
    if (terminal.gatherUntil === NOT_STARTED || fresh[0].resent) {
      await setGatherUntil(branchId, now() + GATHER_WAIT_MS);
    }
    await db()
      .insertInto('gatheredCommands')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

async function isStillWaiting(branchId) {
  const owing = await db()
    .selectFrom('terminals')
    .innerJoin('branches', 'branches.id', 'terminals.branchId')
    .select('terminals.id')
    .where('branchId', '=', branchId)
    .where('owesResend', '=', true)
    .where('releasedAt', 'is', null)
    .where('gatherUntil', '>', now())
    .executeTakeFirst();
  return Boolean(owing);
}

/** Applies the next part of what the branch has gathered, if its wait is over. */
export async function applyGathered(branchId, plan) {
  if (await isStillWaiting(branchId)) return;
  const rows = await db()
    .selectFrom('gatheredCommands')
    .select(['terminalId', 'command'])
    .where('branchId', '=', branchId)
    .orderBy('rank')
    .orderBy('terminalId')
    .orderBy('seq')
    .limit(COMMANDS_PER_REQUEST)
    .execute();
  for (let start = 0, end = 0; start < rows.length; start = end) {
    const { terminalId } = rows[start];
    while (rows[end]?.terminalId === terminalId) end += 1;
    const commands = rows.slice(start, end).map(({ command }) => JSON.parse(command));
    if (!(await applyQueue(await readPosition(terminalId), plan, commands))) return;
    await db()
      .deleteFrom('gatheredCommands')
      .where('terminalId', '=', terminalId)
      .where('seq', '<=', commands.at(-1).seq)
      .execute();
  }
  if (rows.length < COMMANDS_PER_REQUEST) await setGatherUntil(branchId, null);
}
