import { beforeEach, expect, test } from 'vitest';
import { refusalOf, TestBranch } from '../../testing/orders.js';
import { isOnBoard, ordersByTable, screenTickets, tableStatus } from './views.js';

const HOUR_MS = 3_600_000;
const table = { id: 't3', label: 'T3' };
let branch;
beforeEach(() => (branch = new TestBranch()));

const sentTickets = () =>
  branch
    .effectsOf('ticket.created')
    .map(({ ticket }) => `${ticket.kind} ${ticket.station}: ${ticket.lineIds}`);
const bump = (lineIds, status, extra) => branch.run('kitchen.bump', { lineIds, status, ...extra });

test('an order moves from open to sent, ready, completed and paid', () => {
  const statuses = [
    branch.open({ burger: 1, cola: 1 }),
    branch.send(),
    bump(['burger'], 'ready'),
    bump(['cola'], 'ready'),
    branch.add({ juice: 1 }),
    branch.send(),
    branch.run('order.handOver', {}),
    branch.payCash(),
  ].map((order) => order.status);
  expect(statuses).toEqual(['open', 'sent', 'sent', 'ready', 'sent', 'sent', 'completed', 'paid']);
});

test('each station gets one ticket, and later lines a new one', () => {
  branch.open({ cola: 1, juice: 1, water: 1 });
  branch.send();
  branch.add({ burger: 1 });
  branch.run('order.send', { lineIds: ['cola', 'burger'] });
  branch.payCash();
  expect(sentTickets()).toEqual(['new Bar: cola,juice', 'added Grill: burger']);
});

test('lines with no station, or on paper only, leave nothing to bump', () => {
  branch.open({ water: 1, bread: 1 });
  expect(branch.send().status).toBe('ready');
  expect(sentTickets()).toEqual(['new Bakery: bread']);
  expect(screenTickets(branch.get())).toEqual([]);
});

test('a repeated or late bump does no harm, and recall undoes one', () => {
  branch.open({ burger: 1 });
  branch.send();
  const { version } = bump(['burger'], 'ready');
  bump(['burger'], 'ready');
  expect(bump(['burger'], 'preparing')).toMatchObject({ status: 'ready', version });
  expect(branch.effectsOf('ticket.bumped').map(({ orderReady }) => orderReady)).toEqual([true]);
  expect(bump(['burger'], 'preparing', { recall: true }).status).toBe('sent');
});

test('paying first sends the food, frees the table and keeps the ticket', () => {
  const statusOfTable = () => tableStatus(ordersByTable([branch.get()]).get(table.id));
  branch.open({ burger: 1 }, { table });
  expect(statusOfTable()).toBe('occupied');
  branch.run('order.update', { billRequested: true });
  expect(statusOfTable()).toBe('billRequested');
  const order = branch.payCash();
  expect(statusOfTable()).toBe('free');
  expect(screenTickets(order).map(({ status }) => status)).toEqual(['pending']);
});

test.each([
  ['takeaway', false],
  ['pickup', true],
])('an hour after payment, a %s order is on the board: %s', (type, stays) => {
  branch.open({ burger: 1 }, { type });
  const { paidAt } = branch.payCash();
  expect([isOnBoard(branch.get(), paidAt), isOnBoard(branch.get(), paidAt + HOUR_MS)]).toEqual([true, stays]);
  expect(isOnBoard(branch.run('order.handOver', {}), paidAt)).toBe(false);
});

test('a sent line is not edited or removed; voiding it sends a cancel ticket', () => {
  branch.open({ burger: 3, cola: 1 });
  branch.send();
  expect(refusalOf(() => branch.run('line.edit', { lineId: 'burger', qty: 1 }))).toBe('line_sent');
  expect(refusalOf(() => branch.run('line.remove', { lineIds: ['burger'] }))).toBe('line_sent');
  const voiding = { lineId: 'burger', qty: 1, reason: 'Rang up twice' };
  expect(refusalOf(() => branch.run('line.void', voiding))).toBe('approval_required');

  const order = branch.asManager('line.void', voiding);
  const shown = () => screenTickets(branch.get()).map(({ status, lines }) => `${status} ${lines[0].qty}`);
  expect(order.total).toBe(4500);
  expect(shown()).toEqual(['pending 2', 'pending 1', 'cancelled 1']);
  branch.run('ticket.acknowledge', { ticketId: order.tickets.at(-1).id });
  expect(shown()).toEqual(['pending 2', 'pending 1']);
});

test('moving a served dish to another table and adding a tea sends only the tea', () => {
  branch.open({ burger: 2, cola: 1 }, { table });
  branch.send();
  branch.run('order.handOver', {});
  const details = { table: { id: 't4', label: 'T4' } };
  branch.run('order.split', { toOrderId: 'moved', lines: [{ lineId: 'burger', qty: 1 }], details });
  branch.add({ juice: 1 }, { orderId: 'moved' });
  branch.send({ orderId: 'moved' });
  expect(sentTickets()).toEqual(['new Grill: burger', 'new Bar: cola', 'added Bar: juice']);
  expect([branch.get().total, branch.get('moved').total, branch.get('moved').tableId]).toEqual([
    2500,
    3250,
    't4',
  ]);
});

test('merging keeps every ticket, sends nothing again, and later bumps still land', () => {
  branch.open({ burger: 1 });
  branch.send();
  branch.open({ cola: 1 }, {}, { orderId: 'other' });
  branch.send({ orderId: 'other' });
  branch.run('order.merge', { fromOrderId: 'other' });
  branch.run('kitchen.bump', { lineIds: ['cola'], status: 'ready' }, { orderId: 'other' });
  expect(sentTickets()).toHaveLength(2);
  expect(screenTickets(branch.get()).map(({ status }) => status)).toEqual(['pending', 'ready']);
  expect(branch.get('other')).toMatchObject({ discarded: true, mergedInto: 'order', total: 0 });
});

test('only one terminal can claim a ticket', () => {
  branch.open({ burger: 1 });
  const claim = { ticketId: branch.send().tickets[0].id };
  expect(branch.run('ticket.claim', claim, { terminalId: 'B' }).tickets[0].printBy).toBe('B');
  expect(refusalOf(() => branch.run('ticket.claim', claim, { terminalId: 'C' }))).toBe('ticket_claimed');
});

test('refunding an order that is still cooking cancels it in the kitchen', () => {
  branch.open({ burger: 1 });
  branch.payCash();
  const order = branch.asManager('refund.create', { refundId: 'r' });
  expect(screenTickets(order).map(({ status }) => status)).toEqual(['cancelled']);
});

test('changing the type clears the old type’s field', () => {
  branch.open({ burger: 1 }, { table });
  const order = branch.run('order.update', { type: 'delivery' });
  expect(order).toMatchObject({ table: null, delivery: { status: 'pending' } });
  branch.send();
  expect(branch.run('delivery.update', { driver: { id: 'd', name: 'Van 1' } }).delivery.status).toBe(
    'assigned',
  );
  expect(branch.run('delivery.update', { status: 'delivered' }).status).toBe('completed');
});
