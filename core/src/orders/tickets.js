import { unsentLines } from './model.js';

function issueTickets(change, order, lines, kind) {
  const { id, at, canPrint, resent } = change.command;
  for (const station of new Set(lines.flatMap((line) => line.station ?? []))) {
    const ticket = {
      id: `${id}-${change.ticketCount++}`,
      station,
      kind,
      lineIds: lines.filter((line) => line.station === station).map((line) => line.id),
      sentAt: at,
      printBy: canPrint ? change.terminalId : null,
      // A command resent after a restore reached the kitchen the first time.
      printedAt: resent ? at : null,
      acknowledgedAt: null,
    };
    order.tickets.push(ticket);
    change.emit('ticket.created', order, { ticket });
  }
}

/** Sends the order's unsent lines, or those of them in `lineIds`. A line is only ever sent once. */
export function sendLines(change, order, lineIds) {
  const lines = unsentLines(order).filter((line) => !lineIds || lineIds.has(line.id));
  const kind = order.tickets.length ? 'added' : 'new';
  for (const line of lines) {
    const nobodyBumps = line.station === null || line.output === 'paper';
    line.kitchenStatus = nobodyBumps ? 'ready' : 'pending';
    Object.assign(line, { sentAt: change.command.at, held: false, edited: change.stamp(order) });
  }
  issueTickets(change, order, lines, kind);
}

/** Sends the lines that the command's author saw, in whichever orders they are by now. */
export function sendLocatedLines(change, lineIds) {
  const orders = new Set();
  for (const lineId of lineIds) {
    const { order, line } = change.locate(lineId);
    if (!line) change.keepAsNote(order, removedLine(order, lineId), { sent: true });
    else if (line.sentAt === null && order.voidedAt !== null) change.keepAsNote(order, line, { sent: true });
    else if (line.sentAt === null) orders.add(change.edit(order));
  }
  for (const order of orders) sendLines(change, order, new Set(lineIds));
}

export const removedLine = (order, lineId) =>
  Object.hasOwn(order.removedLines, lineId) ? { id: lineId, ...order.removedLines[lineId] } : null;

export function cancelInKitchen(change, order, lines) {
  const stillInKitchen = lines.filter((line) => line.sentAt !== null && line.kitchenStatus !== 'served');
  issueTickets(change, order, stillInKitchen, 'cancel');
}
