import { forgettableOrders } from '@cloud-pos/core/orders/views';
import { factsChangedBy, NO_FACTS, withSoldOut } from './facts.js';
import { reuseEqualParts } from './reuse.js';
import { createView } from './view.js';
import { createWaitingList } from './waiting.js';

const SAVE_DELAY_MS = 300;
const SAVE_RETRY_MS = 10_000;
const SWEEP_EVERY_ORDERS = 25;
const PRUNE_EVERY_MS = 3_600_000;

/** A terminal's copy of its branch: what the server said, what is waiting, and the two combined. */
export function createReplica({ terminalId, queue, receipts, journal, clock, onError }) {
  const view = createView();
  const waiting = createWaitingList();
  let facts = NO_FACTS;
  let soldOut = facts.soldOut;
  let soldOutCommands = [];
  let sweptToCount = 0;

  // Null asks for a full copy. An order that is swept meanwhile must still replace its older saved state.
  let unsavedOrders = new Map();
  let savedFacts = facts;
  let saveTimer = null;
  let prunedAt = 0;
  let saving = Promise.resolve();

  async function writeJournal() {
    if (facts === savedFacts || !facts.epoch) return;
    await receipts.save().catch(onError);
    const written = facts;
    const changedOrders = unsavedOrders && [...unsavedOrders.values()];
    unsavedOrders = new Map();
    await journal.write({ facts: written, changedOrders, allOrders: view.confirmedOrders });
    savedFacts = written;
    if (written.heardAt - prunedAt < PRUNE_EVERY_MS) return;
    prunedAt = written.heardAt;
    // By what is saved, so that the cache is never behind what the queue has dropped.
    await receipts.expire(written, queue.pruneThrough);
  }

  function noteReceipt(seq, at) {
    if (seq > Math.max(facts.appliedSeq, facts.resendThroughSeq)) receipts.note(seq, at);
  }

  function save() {
    clock.clearTimeout(saveTimer);
    saveTimer = null;
    saving = saving.then(writeJournal).catch((error) => {
      onError(error);
      saveSoon(SAVE_RETRY_MS);
    });
    return saving;
  }

  function saveSoon(delayMs) {
    saveTimer ??= clock.setTimeout(save, delayMs);
  }

  function learn(news) {
    facts = { ...facts, ...news };
    queue.skipTo(facts.appliedSeq);
    saveSoon(SAVE_DELAY_MS);
  }

  const isSoldOutCommand = ({ type }) => type === 'item.soldOut';

  function overlaySoldOut(candidates) {
    soldOutCommands = candidates.filter(isSoldOutCommand);
    const next = soldOutCommands.reduce((marks, { data }) => withSoldOut(marks, data), facts.soldOut);
    soldOut = reuseEqualParts(soldOut, next);
  }

  function drop(steps, orders = []) {
    view.rebase(orders, steps);
    const dropped = new Set(steps.map(({ command }) => command));
    overlaySoldOut(soldOutCommands.filter((command) => !dropped.has(command)));
  }

  function sweep() {
    // By the server's clock, so that a device set to next year forgets nothing.
    view.forget(forgettableOrders(view.confirmedOrders(), facts.heardAt));
    sweptToCount = view.confirmedCount();
  }

  function restart(orders, earlier) {
    waiting.removeThrough(facts.appliedSeq);
    waiting.prepend(view.reset(orders, earlier, waiting.steps()));
    overlaySoldOut(waiting.commands());
  }

  return {
    view,
    waiting,
    learn,
    sweep,
    facts: () => facts,
    soldOut: () => soldOut,

    async open() {
      // The cache can be fetched again, so an unreadable one is no reason not to start. The queue cannot.
      const cached = await journal.read().catch(onError);
      savedFacts = facts = cached?.facts ?? NO_FACTS;
      const commands = await queue.open(facts.appliedSeq);
      if (facts.resendThroughSeq > facts.appliedSeq) await receipts.stamp(commands);
      restart(cached?.orders ?? [], commands);
      sweep();
    },

    async close() {
      await save();
      clock.clearTimeout(saveTimer);
    },

    add(commands) {
      const { steps, results } = view.add(commands);
      waiting.append(steps);
      overlaySoldOut([...soldOutCommands, ...commands]);
      return results;
    },

    takeBackUnstored: () => drop(waiting.removeUnstored()),

    /** For a released terminal, which hears no events. */
    acknowledge(appliedSeq) {
      learn({ appliedSeq });
      drop(waiting.removeThrough(appliedSeq));
    },

    /** Takes whole transactions from the change log. Returns the new events, or null on a gap. */
    receive(events) {
      const fresh = events.filter(({ cursor }) => cursor > facts.cursor);
      if (fresh.length === 0) return fresh;
      if (fresh.some(({ cursor }, index) => cursor !== facts.cursor + 1 + index)) return null;
      const next = { ...facts, cursor: fresh.at(-1).cursor };
      for (const event of fresh) Object.assign(next, factsChangedBy(event, next, terminalId));
      for (const event of fresh) {
        if (event.type === 'queue.applied' && event.terminalId === terminalId)
          noteReceipt(event.seq, event.at);
      }
      learn(next);
      const orders = fresh.filter(({ type }) => type === 'order.updated').map(({ order }) => order);
      for (const order of orders) unsavedOrders?.set(order.id, order);
      drop(waiting.removeThrough(facts.appliedSeq), orders);
      if (view.confirmedCount() >= sweptToCount + SWEEP_EVERY_ORDERS) sweep();
      return fresh;
    },

    async adopt(snapshot) {
      const { epoch, cursor, appliedSeq, soldOut: marks = {}, lowStock = {}, reviewCount = 0 } = snapshot;
      const knownSeq = facts.appliedSeq;
      const wentBack = appliedSeq < knownSeq;
      const lost = wentBack ? (await queue.readAfter(appliedSeq)).filter(({ seq }) => seq <= knownSeq) : [];
      if (wentBack) await receipts.stamp(lost);
      noteReceipt(appliedSeq, snapshot.now);
      const resendThroughSeq = Math.max(facts.resendThroughSeq, wentBack ? knownSeq : 0);
      learn({ epoch, cursor, appliedSeq, resendThroughSeq, soldOut: marks, lowStock, reviewCount });
      unsavedOrders = null;
      restart(snapshot.orders, lost);
    },
  };
}
