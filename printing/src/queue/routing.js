import { isCooked, wantedQty } from '@cloud-pos/core/orders/model';

/** A kitchen printer with no station serves the stations that have none of their own. So does a label printer. */
function printersOf(printers, role, station) {
  const inRole = printers.filter((printer) => printer.role === role);
  const own = inRole.filter((printer) => printer.station === station);
  return own.length ? own : inRole.filter((printer) => !printer.station);
}

export const kitchenPrintersFor = (printers, { ticket, lines }) =>
  lines.some((line) => line.output !== 'screen') ? printersOf(printers, 'kitchen', ticket.station) : [];

export const labelPrintersFor = (printers, { ticket }) =>
  ticket.kind === 'cancel' ? [] : printersOf(printers, 'label', ticket.station);

/** Where receipts go: the printer chosen on this terminal, or else the branch's first. */
export function receiptPrinterOf(printers, chosenId) {
  const receiptPrinters = printers.filter((printer) => printer.role === 'receipt');
  return receiptPrinters.find((printer) => printer.id === chosenId) ?? receiptPrinters[0];
}

// A paper-only dish counts as ready from the start, so only handing it over ends its ticket.
const isStillToMake = (line) => (line.output === 'paper' ? line.kitchenStatus !== 'served' : !isCooked(line));

function linesToPrint(order, ticket) {
  const lines = order.lines.filter((line) => ticket.lineIds.includes(line.id));
  if (ticket.kind === 'cancel') return ticket.acknowledgedAt === null ? lines : [];
  if (order.voidedAt !== null) return [];
  return lines
    .filter(isStillToMake)
    .flatMap((line) => (wantedQty(line) ? { ...line, qty: wantedQty(line) } : []));
}

const partsOf = (order) =>
  order.tickets
    .filter((ticket) => ticket.printedAt === null)
    .map((ticket) => ({ order, ticket, lines: linesToPrint(order, ticket) }));

/**
 * The tickets not reported as printed, oldest first. Each is a list of `{order, ticket, lines}`,
 * since a split leaves parts of one ticket on several orders. `partsByOrder` remembers each order's parts.
 */
export function unprintedTickets(orders, partsByOrder = new WeakMap()) {
  const byId = new Map();
  for (const order of Object.values(orders)) {
    if (!partsByOrder.has(order)) partsByOrder.set(order, partsOf(order));
    for (const part of partsByOrder.get(order)) {
      if (byId.has(part.ticket.id)) byId.get(part.ticket.id).push(part);
      else byId.set(part.ticket.id, [part]);
    }
  }
  return [...byId.values()].sort((a, b) => a[0].ticket.sentAt - b[0].ticket.sentAt);
}
