import { describe, expect, test } from 'vitest';
import { openCounter } from '../testing/counter.js';
import { printerRecord } from '../testing/documents.js';

const printedAts = (counter) =>
  Object.values(counter.till.orders).flatMap((order) => order.tickets.map((ticket) => ticket.printedAt));

describe('each ticket once', () => {
  test('a cola and later a burger: the bar prints once', async () => {
    const counter = await openCounter();
    counter.send('a', { cola: 'Bar' });
    await counter.settled();
    counter.send('a', { burger: 'Grill' });
    await counter.settled();
    expect(counter.paper('bar')).toEqual(['new: cola']);
    expect(counter.paper('grill')).toEqual(['added: burger']);
    expect(printedAts(counter)).toEqual([counter.nowMs, counter.nowMs]);
  });

  test('a served dish moves to another table and a tea is added: the ticket has the tea only', async () => {
    const counter = await openCounter();
    counter.send('a', { juice: 'Bar', soda: 'Bar' });
    await counter.settled();
    counter.apply('kitchen.bump', 'a', { lineIds: ['juice'], status: 'served' });
    counter.apply('order.split', 'a', {
      toOrderId: 'b',
      lines: [{ lineId: 'juice' }],
      details: { table: { id: 't', label: 'T2' } },
    });
    counter.send('b', { tea: 'Bar' });
    await counter.settled();
    expect(counter.paper('bar')).toEqual(['new: juice, soda', 'added: tea']);
  });

  test('a ticket that is split before it prints loses no dish', async () => {
    const counter = await openCounter();
    counter.send('a', { juice: 'Bar', soda: 'Bar' });
    counter.apply('order.split', 'a', { toOrderId: 'b', lines: [{ lineId: 'juice' }] });
    await counter.settled();
    expect(counter.paper('bar').sort()).toEqual(['new: juice', 'new: soda']);
  });

  test('nothing prints until its command is stored', async () => {
    const counter = await openCounter();
    counter.till.unstored = [counter.send('a', { cola: 'Bar' })];
    await counter.settled();
    expect(counter.paper('bar')).toEqual([]);
    counter.till.unstored = [];
    await counter.settled();
    expect(counter.paper('bar')).toEqual(['new: cola']);
  });

  test('a report that could not be made survives a restart, and the ticket does not print again', async () => {
    const counter = await openCounter();
    counter.locked = true;
    counter.send('a', { cola: 'Bar' });
    await counter.settled();
    expect(printedAts(counter)).toEqual([null]);
    counter.locked = false;
    await counter.restart();
    await counter.settled();
    expect(counter.paper('bar')).toEqual(['new: cola']);
    expect(printedAts(counter)).toEqual([counter.nowMs]);
  });

  test('a void prints a cancel ticket, and no label', async () => {
    const counter = await openCounter({
      printers: { extra: printerRecord({ id: 'cups', role: 'label', station: 'Bar' }) },
    });
    counter.send('a', { cola: 'Bar', burger: 'Grill' });
    await counter.settled();
    counter.apply('line.void', 'a', { lineId: 'cola', reason: 'Wrong table' });
    await counter.settled();
    expect(counter.paper('bar')).toEqual(['new: cola', 'cancel: cola']);
    expect(counter.paper('cups')).toEqual(['labels: cola']);
  });
});

describe('who prints', () => {
  test("another terminal's ticket is left to it, and one with no terminal is claimed", async () => {
    const counter = await openCounter();
    counter.send('a', { cola: 'Bar' }, { terminalId: 'other' });
    counter.send('b', { tea: 'Bar' }, { terminalId: null, canPrint: false });
    await counter.settled();
    expect(counter.paper('bar')).toEqual(['new: tea']);
  });

  test('a till whose bridge is down claims nothing', async () => {
    const counter = await openCounter();
    counter.bridgeIsDown = true;
    counter.send('a', { cola: 'Bar' }, { canPrint: false });
    await counter.settled();
    expect(counter.till.orders.a.tickets[0].printBy).toBe(null);
  });

  test('a dish that the kitchen has already made is not claimed', async () => {
    const counter = await openCounter();
    counter.send('a', { cola: 'Bar' }, { canPrint: false });
    counter.apply('kitchen.bump', 'a', { lineIds: ['cola'], status: 'ready' });
    await counter.settled();
    expect(counter.till.orders.a.tickets[0].printBy).toBe(null);
  });

  test('a printer with no station takes the stations that have none, and screen-only ones print nowhere', async () => {
    const counter = await openCounter({ printers: { grill: { station: null } } });
    counter.send('a', { cola: 'Bar', cake: 'Pastry' });
    counter.send('b', { salad: 'Cold' }, { output: 'screen' });
    await counter.settled();
    expect([counter.paper('bar'), counter.paper('grill'), counter.stranded]).toEqual([
      ['new: cola'],
      ['new: cake'],
      [],
    ]);
  });
});

describe('not in the kitchen yet', () => {
  async function offlineCounter() {
    const counter = await openCounter();
    counter.till.connection = 'offline';
    counter.till.pending = [counter.send('a', { cola: 'Bar', cake: 'Pastry' })];
    await counter.settled();
    return counter;
  }

  test('offline, a station with a printer prints, and one without is offered the receipt printer', async () => {
    const counter = await offlineCounter();
    expect(counter.paper('bar')).toEqual(['new: cola']);
    expect(counter.stranded).toMatchObject([{ cause: 'offline', ticket: { station: 'Pastry' } }]);
    await counter.spooler.settleStranded(counter.stranded[0], { printer: { id: 'counter' } });
    await counter.settled();
    expect([counter.paper('counter'), counter.stranded]).toEqual([['new: cake'], []]);
    expect(printedAts(counter)).not.toContain(null);
  });

  test('the notice clears when the ticket reaches the server', async () => {
    const counter = await offlineCounter();
    Object.assign(counter.till, { connection: 'online', pending: [] });
    await counter.looked();
    expect(counter.stranded).toEqual([]);
  });

  test('a paper-only ticket that no terminal claims is shown, until staff dismiss it', async () => {
    const counter = await openCounter();
    counter.canPrint = false;
    counter.send('a', { cola: 'Bar' }, { output: 'paper' });
    await counter.looked();
    expect(counter.stranded).toEqual([]);
    counter.nowMs += 10_000;
    await counter.looked();
    expect(counter.stranded).toMatchObject([{ cause: 'no_printer' }]);
    await counter.spooler.settleStranded(counter.stranded[0], {});
    await counter.restart();
    await counter.looked();
    expect(counter.stranded).toEqual([]);
  });
});
