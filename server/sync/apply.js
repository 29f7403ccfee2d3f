import { id } from '@cloud-pos/core/fields';
import { Refusal } from '@cloud-pos/core/refusal';
import { staffSignedInOn } from '../auth/pins.js';
import { db, savepoint, transaction } from '../db/index.js';
import { isDatabaseOutage } from '../db/outage.js';
import { inBranch } from '../orders/execute.js';
import { now, runtime } from '../runtime.js';
import { admit, isOrderCommand, loadHandlers } from './admit.js';
import { reportMissing, sendToReview } from './review.js';

/** A command that fails this many uploads on a healthy database goes to review. */
const MAX_TRIES = 3;

/** Each run has its commands without an order first, so they see the effects of all the orders before. */
function splitIntoRuns(commands) {
  const runs = [];
  commands.forEach((command, index) => {
    if (index === 0 || (!isOrderCommand(command) && isOrderCommand(commands[index - 1]))) runs.push([]);
    runs.at(-1).push(command);
  });
  return runs;
}

async function applyOne(work, sender, queued) {
  const handlers = await loadHandlers();
  try {
    const command = admit(queued, sender, handlers);
    if (isOrderCommand(command)) return await work.applyQueued(command);
    const { terminalId, staffId } = command;
    const context = { branchId: sender.terminal.branchId, terminalId, staffId, now: now() };
    return await savepoint(() => handlers.get(command.type).apply(command, context));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return sendToReview(work, sender, queued, { error });
  }
}

/** Only the upload that moves the terminal's number on from where it was may apply the commands. */
async function claimNumbers({ id: terminalId, appliedSeq }, throughSeq) {
  const { numUpdatedRows } = await db()
    .updateTable('terminals')
    .set({ appliedSeq: throughSeq, failedTries: 0 })
    .where('id', '=', terminalId)
    .where('appliedSeq', '=', appliedSeq)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** One transaction for the commands, their effects and the terminal's number. False if another got there first. */
async function commit(sender, commands, handle) {
  const { terminal } = sender;
  let seq = terminal.appliedSeq;
  const claimed = await transaction(async () => {
    for (const [index, run] of splitIntoRuns(commands).entries()) {
      const went = await inBranch(terminal.branchId, async (work) => {
        if (index === 0 && !(await claimNumbers(terminal, commands.at(-1).seq))) return false;
        await work.load([...new Set(run.map(({ orderId }) => id.safeParse(orderId).data))].filter(Boolean));
        for (const queued of run) {
          if (queued.seq > seq + 1) reportMissing(work, terminal, seq + 1, queued.seq - 1);
          await handle(work, sender, queued);
          seq = queued.seq;
        }
        work.announce({ type: 'queue.applied', terminalId: terminal.id, seq, at: now() });
        return true;
      });
      if (!went) return false;
    }
    return true;
  });
  terminal.appliedSeq = seq;
  return claimed;
}

async function countFailure({ id: terminalId }) {
  const { failedTries } = await db()
    .updateTable('terminals')
    .set((eb) => ({ failedTries: eb('failedTries', '+', 1) }))
    .where('id', '=', terminalId)
    .returning('failedTries')
    .executeTakeFirstOrThrow();
  return failedTries;
}

async function setAside(sender, queued, error) {
  const tries = await countFailure(sender.terminal);
  if (!(error instanceof Refusal)) {
    if (tries < MAX_TRIES) throw error;
    runtime().log.error({ err: error, terminalId: sender.terminal.id }, 'A queued command went to review');
  }
  // If booking its cash is what fails, the review item still shows the amount.
  const bookCash = tries < 2 * MAX_TRIES;
  return commit(sender, [queued], (work) => sendToReview(work, sender, queued, { error, bookCash }));
}

async function applyOrIsolate(sender, commands) {
  try {
    return await commit(sender, commands, applyOne);
  } catch (error) {
    if (isDatabaseOutage(error)) throw error;
    if (commands.length === 1) return setAside(sender, commands[0], error);
  }
  for (const command of commands) if (!(await applyOrIsolate(sender, [command]))) return false;
  return true;
}

/**
 * Applies those of a terminal's `commands` that are not applied yet, and moves `terminal.appliedSeq` on.
 * Returns false if it stopped because another request is applying the same ones.
 */
export async function applyQueue(terminal, plan, commands) {
  const fresh = commands.filter(({ seq }) => seq > terminal.appliedSeq);
  if (fresh.length === 0) return true;
  return applyOrIsolate({ terminal, plan, staff: await staffSignedInOn(terminal.id) }, fresh);
}
