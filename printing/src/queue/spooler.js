import { labelDocuments, ticketDocument } from '../documents/index.js';
import { kitchenPrintersFor, labelPrintersFor, unprintedTickets } from './routing.js';

// Long enough for the screen to paint the tap that made the ticket.
const SETTLE_MS = 40;
const ASK_AGAIN_MS = 3000;
/** How long a paper-only ticket may wait for a terminal to claim it before staff are told. */
const CLAIM_GRACE_MS = 10_000;

const NO_PARTS = [];

const commandIdOf = (ticket) => ticket.id.slice(0, ticket.id.lastIndexOf('-'));
const labelsKey = (ticket) => `labels:${ticket.id}`;
const printedKey = (ticketId) => `printed:${ticketId}`;

/**
 * Turns a terminal's tickets into print jobs, once each. It works from the till's state and not from events,
 * so a restart, a snapshot or a ticket that the server made all take the same path.
 *
 * `till()` gives `{menu, orders, pending, unstored, connection}`. `claim` and `report` take `(orderId, ticketId)`.
 * `onStranded` gets the tickets that reach no screen and no printer, as `[{order, ticket, parts, cause}]`.
 */
export function createSpooler(options) {
  const { terminalId, queue, till, canPrint, isConnected, language, now, newId, claim, report, onStranded } =
    options;
  let timer = null;
  let retryTimer = null;
  let askedAt = new Map();
  let stopped = false;
  // An order that needs nothing has no parts here, so that a day's orders are not gone through on each tap.
  let partsByOrder = new WeakMap();
  let lookedWith = [];

  // The job stays in memory, and says so itself when it cannot be stored.
  const enqueue = (printers, documents, since, key) =>
    queue
      .add(
        printers.flatMap(({ id }) =>
          documents.map((document) => ({ id: newId(), printerId: id, document, since })),
        ),
        key,
      )
      .catch(() => {});

  const ticketDocuments = (parts) => parts.map((part) => ticketDocument(till().menu, language(), part));

  // A till whose bridge is down must not take tickets from one that can print them.
  const claimIfConnected = async (orderId, ticketId) => (await isConnected()) && claim(orderId, ticketId);

  function look() {
    timer = null;
    clearTimeout(retryTimer);
    const { menu, orders, pending, unstored, connection } = till();
    if (!menu) return;
    const conditions = [menu, connection, canPrint()];
    if (conditions.some((each, index) => each !== lookedWith[index])) partsByOrder = new WeakMap();
    lookedWith = conditions;
    const unstoredIds = new Set(unstored.map(({ id }) => id));
    const pendingIds = new Set(pending.map(({ id }) => id));
    const stillAsking = new Map();
    const stranded = [];
    let waitsForClaim = false;

    /** The answer shows in the till's state. Until it does, the question is repeated now and then. */
    function ask(request, name, { order, ticket }) {
      const key = `${name}:${ticket.id}`;
      const isDue = now() - (askedAt.get(key) ?? -Infinity) >= ASK_AGAIN_MS;
      stillAsking.set(key, isDue ? now() : askedAt.get(key));
      if (isDue) request(order.id, ticket.id).catch(() => {});
    }

    /** Does what the ticket needs now. Returns whether it may need more without its order changing. */
    function attend(allParts) {
      const { ticket } = allParts[0];
      if (unstoredIds.has(commandIdOf(ticket))) return true;
      const isOnPaper = queue.knows(printedKey(ticket.id));
      if (isOnPaper) ask(report, 'report', allParts[0]);
      const parts = allParts.filter((part) => part.lines.length > 0);
      const isMine = ticket.printBy === terminalId;
      if (parts.length === 0 || queue.knows(ticket.id) || !(isMine || ticket.printBy === null))
        return isOnPaper;

      const kitchenPrinters = kitchenPrintersFor(menu.printers, parts[0]);
      const labelPrinters = labelPrintersFor(menu.printers, parts[0]);
      const isOnServer = !pendingIds.has(commandIdOf(ticket));
      if (isMine && labelPrinters.length && !queue.knows(labelsKey(ticket))) {
        const labels = parts.flatMap((part) => labelDocuments(menu, language(), part));
        enqueue(labelPrinters, labels, ticket.sentAt, labelsKey(ticket));
      }
      if (isMine && kitchenPrinters.length) {
        enqueue(kitchenPrinters, ticketDocuments(parts), ticket.sentAt, ticket.id);
        return true;
      }
      const hasPrinter = kitchenPrinters.length + labelPrinters.length > 0;
      const wantsClaim = !isMine && hasPrinter && isOnServer && connection === 'online' && canPrint();
      if (wantsClaim) ask(claimIfConnected, 'claim', parts[0]);

      const strand = (cause) => stranded.push({ order: parts[0].order, ticket, parts, cause });
      const needsPaper = parts[0].lines.some((line) => line.output === 'paper');
      if (!isOnServer && connection === 'offline') strand('offline');
      else if (needsPaper) {
        if (isMine || now() - ticket.sentAt >= CLAIM_GRACE_MS) strand('no_printer');
        else waitsForClaim = true;
      }
      return isOnPaper || wantsClaim || needsPaper || !isOnServer;
    }

    const tickets = unprintedTickets(orders, partsByOrder);
    const busyOrders = new Set(tickets.filter(attend).flatMap((parts) => parts.map(({ order }) => order)));
    // The parts of a split ticket are only understood together.
    for (const { order } of tickets.filter((parts) => parts.length > 1).flat()) busyOrders.add(order);
    for (const { order } of tickets.flat()) if (!busyOrders.has(order)) partsByOrder.set(order, NO_PARTS);
    askedAt = stillAsking;
    if (waitsForClaim || stillAsking.size > 0) retryTimer = setTimeout(nudge, ASK_AGAIN_MS);
    onStranded(stranded);
  }

  function nudge() {
    if (!stopped) timer ??= setTimeout(look, SETTLE_MS);
  }

  return {
    /** Call when the till's state has changed. */
    nudge,

    /** Call when a job is on paper. The mark is stored, so that the report outlives a restart or a locked till. */
    notePrinted({ document }) {
      if (document.kind !== 'ticket') return;
      enqueue([], [], now(), printedKey(document.ticket.id));
      lookedWith = [];
      nudge();
    },

    /** Takes a stranded ticket off the list and puts it on `printer`, if given. Returns its documents. */
    async settleStranded({ order, ticket, parts }, { printer, claimFirst }) {
      const { connection, pending } = till();
      const isOnServer = !pending.some(({ id }) => id === commandIdOf(ticket));
      if (claimFirst && ticket.printBy === null && isOnServer && connection === 'online') {
        await claim(order.id, ticket.id);
      }
      const documents = ticketDocuments(parts);
      await enqueue(printer ? [printer] : [], documents, now(), ticket.id);
      nudge();
      return documents;
    },

    stop() {
      stopped = true;
      clearTimeout(timer);
      clearTimeout(retryTimer);
    },
  };
}
