import { isLive } from '@cloud-pos/core/orders/views';
import { ageAcknowledgements, factsChangedBy, NO_FACTS, withSoldOut } from './facts.js';
import { reuseEqualParts } from './reuse.js';
import { createView } from './view.js';
import { createWaitingList } from './waiting.js';

const SAVE_DELAY_MS = 300;
const SAVE_RETRY_MS = 10_000;

/** A terminal's copy of its branch: what the server said, what is waiting, and the two combined. */
export function createReplica({ terminalId, queue, journal, clock, onError }) {
  const view = createView();
  const waiting = createWaitingList();
  let facts = NO_FACTS;
  let soldOut = facts.soldOut;
  let soldOutCommands = [];

  // Null asks for a full copy.
  let unsavedOrderIds = new Set();
  let savedFacts = facts;
  let saveTimer = null;
  let saving = Promise.resolve();

  async function writeJournal() {
    if (facts === savedFacts || !facts.epoch) return;
    const { acknowledgements, pruneThroughSeq } = ageAcknowledgements(facts);
    const written = (facts = { ...facts, acknowledgements });
    const changedOrders = unsavedOrderIds && [...unsavedOrderIds].map(view.confirmedOrder).filter(Boolean);
    unsavedOrderIds = new Set();
    await journal.write({ facts: written, changedOrders, allOrders: view.confirmedOrders });
    savedFacts = written;
    // Only now, so that the cache is never behind what the queue has dropped.
    if (pruneThroughSeq > 0 && facts.epoch === written.epoch) await queue.pruneThrough(pruneThroughSeq);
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

  function restart(orders, earlier) {
    waiting.removeThrough(facts.appliedSeq);
    waiting.prepend(view.reset(orders, earlier, waiting.steps()));
    overlaySoldOut(waiting.commands());
  }

  return {
    view,
    waiting,
    learn,
    facts: () => facts,
    soldOut: () => soldOut,

    async open() {
      // The cache can be fetched again, so an unreadable one is no reason not to start. The queue cannot.
      const cached = await journal.read().catch(onError);
      savedFacts = facts = cached?.facts ?? NO_FACTS;
      restart(cached?.orders ?? [], await queue.open(facts.appliedSeq));
      view.sweep((order) => isLive(order, facts.heardAt));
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
      learn(next);
      const orders = fresh.filter(({ type }) => type === 'order.updated').map(({ order }) => order);
      for (const { id } of orders) unsavedOrderIds?.add(id);
      drop(waiting.removeThrough(facts.appliedSeq), orders);
      return fresh;
    },

    async adopt({ epoch, cursor, appliedSeq, orders, soldOut: marks = {}, lowStock = {}, reviewCount = 0 }) {
      const before = facts;
      const wentBack = appliedSeq < before.appliedSeq;
      const kept = wentBack ? await queue.readAfter(appliedSeq) : [];
      learn({ epoch, cursor, appliedSeq, soldOut: marks, lowStock, reviewCount });
      if (wentBack) {
        learn({
          resendThroughSeq: Math.max(before.resendThroughSeq, before.appliedSeq),
          acknowledgements: before.acknowledgements.filter(({ seq }) => seq <= appliedSeq),
        });
      }
      unsavedOrderIds = null;
      restart(
        orders,
        kept.filter(({ seq }) => seq <= before.appliedSeq),
      );
    },

    // By the server's clock, so that a device set to next year forgets nothing.
    sweep: () => view.sweep((order) => isLive(order, facts.heardAt)),
  };
}
