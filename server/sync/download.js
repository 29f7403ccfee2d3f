import { utcOffsetMinutes } from '@cloud-pos/core/businessDay';
import { eventTexts, readGroups } from '../changes/read.js';
import { transaction } from '../db/index.js';
import { loadLiveOrders } from '../orders/store.js';
import { now } from '../runtime.js';
import { importFromSubjects } from '../subjects.js';
import { readPosition } from './position.js';
import { markResendDone } from './resend.js';

/** Further behind than this, a snapshot is the smaller download. */
const MAX_CATCH_UP_EVENTS = 5000;

let snapshotParts;

/** The JSON text of the next page of the branch's log, or of `{reset: true}` if the terminal needs a snapshot. */
export async function pullChanges(terminalId, { epoch, cursor, lastSeq }) {
  const terminal = await readPosition(terminalId);
  const { head, menuVersion } = terminal;
  const isInReach = epoch === terminal.epoch && cursor <= head && head - cursor <= MAX_CATCH_UP_EVENTS;
  const groups = isInReach && cursor < head ? await readGroups(terminal.branchId, cursor) : [];
  if (!isInReach || (cursor < head && groups[0]?.cursor !== cursor + 1)) {
    return JSON.stringify({ reset: true, now: now() });
  }
  if (terminal.owesResend && lastSeq <= terminal.appliedSeq) await markResendDone(terminal);
  const facts = { head, menuVersion, utcOffsetMinutes: utcOffsetMinutes(now(), terminal), now: now() };
  // The events are stored as JSON, and are passed on without being parsed.
  return `{"events":[${groups.flatMap(eventTexts).join()}],${JSON.stringify(facts).slice(1)}`;
}

/** All that a terminal keeps, as it stood at one cursor. */
export async function takeSnapshot(terminalId) {
  const parts = await (snapshotParts ??= importFromSubjects('snapshot.js'));
  const read = async () => {
    const { branchId, epoch, head, appliedSeq } = await readPosition(terminalId);
    const snapshot = { epoch, cursor: head, appliedSeq, orders: await loadLiveOrders(branchId, now()) };
    for (const part of parts) Object.assign(snapshot, await part.snapshot(branchId));
    return { ...snapshot, now: now() };
  };
  return transaction(read, { snapshot: true });
}
