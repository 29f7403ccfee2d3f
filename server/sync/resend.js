import { id } from '@cloud-pos/core/fields';
import { db, transaction } from '../db/index.js';
import { now } from '../runtime.js';
import { believableTime } from './admit.js';
import { applyQueue } from './apply.js';
import { readPosition } from './position.js';

// After a restore, one terminal's payment may be for another's order. So a branch first gathers what its
// terminals resend, and then applies it all in the order that it first arrived.

const MINUTE_MS = 60_000;
/** From the last resend received. Long enough for every terminal that is switched on to reconnect. */
export const GATHER_WAIT_MS = 15_000;
// Where a command needs an order that only an absent terminal has, the branch waits for that terminal too:
// for an hour while nobody is working, and otherwise for a minute.
const IDLE_WAIT_MS = 60 * MINUTE_MS;
export const BUSY_WAIT_MS = MINUTE_MS;
const RECENT_WORK_MS = 15 * MINUTE_MS;
export const NOT_STARTED = 0;
const COMMANDS_PER_REQUEST = 1000;

export const markResendDone = (terminal) =>
  db().updateTable('terminals').set({ owesResend: false }).where('id', '=', terminal.id).execute();

const setGatherUntil = (branchId, gatherUntil) =>
  db().updateTable('branches').set({ gatherUntil }).where('id', '=', branchId).execute();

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
    const newAt = command.resent ? null : believableTime(command.at, terminal);
    return { branchId, terminalId, seq: command.seq, rank, newAt, command: JSON.stringify(command) };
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

/** The end of the branch's first wait, or undefined once no terminal owes a resend. */
async function waitingUntil(branchId) {
  const owing = await db()
    .selectFrom('terminals')
    .innerJoin('branches', 'branches.id', 'terminals.branchId')
    .select('gatherUntil')
    .where('branchId', '=', branchId)
    .where('owesResend', '=', true)
    .where('releasedAt', 'is', null)
    .executeTakeFirst();
  return owing?.gatherUntil ?? undefined;
}

const heldUpWork = (branchId) =>
  db()
    .selectFrom('gatheredCommands')
    .select('seq')
    .where('branchId', '=', branchId)
    .where('newAt', '>', now() - RECENT_WORK_MS)
    .where('newAt', '<=', now() - BUSY_WAIT_MS)
    .limit(1)
    .executeTakeFirst();

/** The rows before the first resent command whose order nobody has opened. */
async function upToMissingOrder(rows) {
  const orderIds = [...new Set(rows.flatMap(({ command }) => id.safeParse(command.orderId).data ?? []))];
  if (orderIds.length === 0) return rows;
  const stored = await db().selectFrom('orders').select('id').where('id', 'in', orderIds).execute();
  const known = new Set(stored.map((order) => order.id));
  const missing = rows.findIndex(({ command }) => {
    if (command.type === 'order.open') known.add(command.orderId);
    // A split makes the order that it names, and late lines make one with their command's id.
    known.add(command.data?.toOrderId).add(command.id);
    return command.resent && command.orderId && !known.has(command.orderId);
  });
  return missing < 0 ? rows : rows.slice(0, missing);
}

async function nextGathered(branchId) {
  const rows = await db()
    .selectFrom('gatheredCommands')
    .select(['terminalId', 'command'])
    .where('branchId', '=', branchId)
    .orderBy('rank')
    .orderBy('terminalId')
    .orderBy('seq')
    .limit(COMMANDS_PER_REQUEST)
    .execute();
  return rows.map(({ terminalId, command }) => ({ terminalId, command: JSON.parse(command) }));
}

/** Applies the next part of what the branch has gathered, as far as it need not wait. */
export async function applyGathered(branchId, plan) {
  const until = await waitingUntil(branchId);
  if (until > now()) return;
  const next = await nextGathered(branchId);
  const isPatient = until + IDLE_WAIT_MS > now() && !(await heldUpWork(branchId));
  const rows = isPatient ? await upToMissingOrder(next) : next;
  for (let start = 0, end = 0; start < rows.length; start = end) {
    const { terminalId } = rows[start];
    while (rows[end]?.terminalId === terminalId) end += 1;
    const commands = rows.slice(start, end).map(({ command }) => command);
    if (!(await applyQueue(await readPosition(terminalId), plan, commands))) return;
    await db()
      .deleteFrom('gatheredCommands')
      .where('terminalId', '=', terminalId)
      .where('seq', '<=', commands.at(-1).seq)
      .execute();
  }
  const isDrained = rows.length === next.length && rows.length < COMMANDS_PER_REQUEST;
  if (isDrained) await setGatherUntil(branchId, null);
}
