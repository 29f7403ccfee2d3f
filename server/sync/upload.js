import { now } from '../runtime.js';
import { applyQueue } from './apply.js';
import { readPosition } from './position.js';
import { applyGathered, gather, lastGathered, markResendDone } from './resend.js';

/**
 * Takes a batch from a terminal's queue. `after` is the number that the terminal believes the server has,
 * and `lastSeq` the end of its queue. The answer is `reset` when the server has less than it once confirmed.
 */
export async function receiveUpload(
  { terminalId, plan },
  { epoch, after, lastSeq, resendThroughSeq, commands },
) {
  const terminal = await readPosition(terminalId);
  // A released terminal can read nothing, so it cannot take part in a resend.
  const isReleased = terminal.releasedAt !== null;
  // One that comes late starts the gathering again, since it may need another that is later still.
  const isLate = terminal.gatherUntil === null && terminal.owesResend && commands[0].seq <= resendThroughSeq;
  const isGathering = (terminal.gatherUntil !== null || Boolean(isLate)) && !isReleased;
  const gathered = isGathering ? await lastGathered(terminal) : undefined;
  const isBehind = epoch !== terminal.epoch || after > Math.max(terminal.appliedSeq, gathered?.seq ?? 0);
  if (isBehind && !isReleased) return { reset: true, now: now() };

  const marked = commands.map((command) => ({ ...command, resent: command.seq <= resendThroughSeq }));
  const sentSeq = commands.at(-1).seq;
  if (isGathering) await gather(terminal, gathered, marked);
  else await applyQueue(terminal, plan, marked);
  if (terminal.owesResend && sentSeq >= lastSeq) await markResendDone(terminal);
  if (!isGathering) return { appliedSeq: terminal.appliedSeq, receivedSeq: terminal.appliedSeq, now: now() };

  await applyGathered(terminal.branchId, plan);
  const { appliedSeq } = await readPosition(terminalId);
  return { appliedSeq, receivedSeq: Math.max(appliedSeq, sentSeq), now: now() };
}
