import { refuse } from '../../refusal.js';
import { derive } from '../derive.js';
import { kitchenRank, linkedOrderIds } from '../model.js';
import { sendLocatedLines } from '../tickets.js';

/** A bump names its target and only moves forward, so a repeated or late one does no harm. Recall moves back. */
function bump(change, _, { lineIds, status, recall = false }) {
  const bumped = new Map();
  for (const lineId of lineIds) {
    const found = change.locate(lineId);
    if (!found.line || found.line.sentAt === null) continue;
    const steps = kitchenRank(status) - kitchenRank(found.line.kitchenStatus);
    if (recall ? steps >= 0 : steps <= 0) continue;
    const { order, line } = change.editLine(found);
    Object.assign(line, { kitchenStatus: status, bumpedAt: change.command.at });
    bumped.set(order, [...(bumped.get(order) ?? []), lineId]);
  }
  for (const [order, ids] of bumped) {
    const wasCooking = order.kitchenStatus === 'sent';
    const orderReady = derive(order).kitchenStatus === 'ready' && wasCooking;
    change.emit('ticket.bumped', order, { lineIds: ids, status, orderReady });
  }
}

const handOver = (change, order, { lineIds = order.lines.map(({ id }) => id) }) =>
  bump(change, order, { lineIds, status: 'served' });

/** After a split the same ticket is on several orders, and a mark belongs on each copy. */
function markTicket(change, ticketId, field, value) {
  const orderIds = new Set([change.command.orderId]);
  for (const orderId of orderIds) {
    const order = change.find(orderId);
    if (!order) continue;
    linkedOrderIds(order).forEach((id) => orderIds.add(id));
    const index = order.tickets.findIndex((ticket) => ticket.id === ticketId && ticket[field] === null);
    if (index >= 0) change.edit(order).tickets[index][field] = value;
  }
}

function claimTicket(change, order, { ticketId }) {
  const ticket = order.tickets.find(({ id }) => id === ticketId);
  if (!ticket) refuse('ticket_not_found', `The order has no ticket ${ticketId}.`);
  if (ticket.printBy !== null && ticket.printBy !== change.terminalId) {
    refuse('ticket_claimed', 'Another terminal prints this ticket.');
  }
  markTicket(change, ticketId, 'printBy', change.terminalId);
}

function updateDelivery(change, order, { status, driver, eta }) {
  if (!order.delivery) refuse('not_a_delivery', 'The order is not a delivery.');
  const delivery = { ...order.delivery };
  if (driver !== undefined) {
    Object.assign(delivery, { driverId: driver?.id ?? null, driverName: driver?.name ?? null });
    if (driver && ['pending', 'failed'].includes(delivery.status)) delivery.status = 'assigned';
    if (!driver && delivery.status === 'assigned') delivery.status = 'pending';
  }
  if (eta !== undefined) delivery.eta = eta;
  if (status && order.delivery.status !== 'delivered') delivery.status = status;
  change.edit(order).delivery = delivery;
  if (delivery.status === 'delivered') handOver(change, order, {});
}

export const kitchenCommands = {
  'order.send': (change, _, { lineIds }) => sendLocatedLines(change, lineIds),
  'order.handOver': handOver,
  'kitchen.bump': bump,
  'ticket.acknowledge': (change, _, { ticketId }) =>
    markTicket(change, ticketId, 'acknowledgedAt', change.command.at),
  'ticket.printed': (change, _, { ticketId }) => markTicket(change, ticketId, 'printedAt', change.command.at),
  'ticket.claim': claimTicket,
  'delivery.update': updateDelivery,
};
