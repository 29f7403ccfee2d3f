import { randomUUID } from 'node:crypto';
import { createBitmap } from '@cloud-pos/printing/dots/bitmap';
import { createNodeTransport } from '@cloud-pos/printing/node';
import { escpos } from '@cloud-pos/printing/protocols/escpos';
import { openPrintQueue } from '@cloud-pos/printing/queue/printQueue';
import { createSpooler } from '@cloud-pos/printing/queue/spooler';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startStandInPrinter } from '../../stand-ins/printer/printer.js';
import { useBranches } from '../sync/testing/branch.js';

const TICKETS = 200;
const PRINTER_MODES = ['ready', 'ready', 'ready', 'offline', 'paperOut', 'coverOpen', 'dropping'];
const branches = useBranches();

/** A page whose dots spell the ticket's id, so that the paper can be read back. */
function encode({ ticket, reprint }, printer) {
  const page = createBitmap(512, 1);
  page.data.set(Buffer.from(`${ticket.id} ${reprint ? 'REPRINT' : 'first'} `));
  return escpos.encode([page], printer);
}

/** Printing as the app wires it, on a real till and real sockets. `kill` keeps only what was stored. */
async function withPrinting(till) {
  const desk = { till, stored: undefined, jobs: [] };
  const now = () => till.engine.serverNow();
  till.watch(() => desk.spooler?.nudge());

  desk.stop = () => [desk.queue, desk.spooler].forEach((part) => part?.stop());
  desk.start = async () => {
    const storage = { ...desk.stored };
    desk.stored = storage;
    desk.queue = await openPrintQueue({
      storage: {
        read: () => storage.record,
        write: async (record) => (storage.record = structuredClone(record)),
      },
      transport: createNodeTransport({ connectMs: 30_000, statusMs: 30_000 }),
      encode,
      printerById: (id) => till.state().menu.printers.find((printer) => printer.id === id),
      now,
      timing: { firstRetryMs: 10, longestRetryMs: 100 },
      onChange: ({ jobs }) => (desk.jobs = jobs),
      onEvent: ({ type, job }) => type === 'printed' && desk.spooler.notePrinted(job),
    });
    desk.spooler = createSpooler({
      terminalId: till.terminal.id,
      queue: desk.queue,
      till: till.state,
      canPrint: () => true,
      isConnected: () => true,
      language: () => 'en',
      now,
      newId: randomUUID,
      claim: (orderId, ticketId) => till.terminal.post(`/orders/${orderId}/tickets/claim`, { ticketId }),
      report: (orderId, ticketId) => till.dispatch('ticket.printed', orderId, { ticketId }),
      onStranded: () => {},
    });
    desk.spooler.nudge();
  };
  desk.kill = async () => {
    desk.stop();
    desk.stored = { ...desk.stored };
    await till.restart();
    await desk.start();
  };
  await desk.start();
  onTestFinished(desk.stop);
  return desk;
}

test(
  'with three tills, a flaky printer and restarts, 200 tickets print once each',
  { timeout: 180_000 },
  async () => {
    const { shop, items } = await branches.openBranch();
    const printer = await startStandInPrinter();
    onTestFinished(printer.close);
    const branchId = shop.branch.id;
    await shop.owner.post('/printers', {
      branchId,
      name: 'Grill',
      role: 'kitchen',
      ip: printer.ip,
      port: printer.port,
    });
    const desks = [];
    while (desks.length < 3) desks.push(await withPrinting(await branches.addTill(shop, { canPrint: true })));

    async function orderFromOutside() {
      const lines = [{ id: randomUUID(), itemId: items.burger.id, qty: 1 }];
      const { id } = await shop.owner.post('/orders', { id: randomUUID(), branchId, type: 'pickup', lines });
      await shop.owner.post(`/orders/${id}/send`);
    }

    const step = fc.record({ desk: fc.nat(2), mode: fc.constantFrom(...PRINTER_MODES), chance: fc.nat(19) });
    for (const { desk: index, mode, chance } of fc.sample(step, {
      seed: 5,
      numRuns: TICKETS,
      unbiased: true,
    })) {
      const { till, kill, spooler } = desks[index];
      printer.mode = mode;
      if (chance < 4) await orderFromOutside();
      else await till.send(await till.open([items.burger]));
      if (chance === 4) await till.goOffline();
      if (chance === 5 || chance === 6) await till.sync();
      if (chance === 7 || chance === 8) await kill();
      // Waiting for the printer to be tried keeps the faults and the printing interleaved.
      const connections = printer.connections;
      spooler.nudge();
      if (chance > 8)
        await expect
          .poll(() => printer.connections > connections || desks.every(({ jobs }) => jobs.length === 0), {
            interval: 5,
          })
          .toBe(true);
    }

    printer.mode = 'ready';
    for (const { till } of desks) await till.sync();
    const tickets = async () =>
      (await shop.owner.get(`/orders?branchId=${branchId}&limit=${TICKETS}`)).data.flatMap(
        (order) => order.tickets,
      );
    const unprinted = async () => {
      // The worst that staff can do: print again whatever the till is unsure of.
      for (const { queue, jobs } of desks)
        await queue.release(jobs.filter((job) => job.state === 'held').map((job) => job.id));
      return (await tickets()).filter((ticket) => ticket.printedAt === null).length;
    };
    await expect.poll(unprinted, { timeout: 120_000, interval: 250 }).toBe(0);

    const copies = new Map((await tickets()).map((ticket) => [ticket.id, []]));
    for (const page of printer.pages) {
      const [ticketId, mark] = page.data.toString().split(' ');
      copies.get(ticketId).push(mark);
    }
    const all = [...copies.values()];
    expect(all).toHaveLength(TICKETS);
    expect(all.filter((marks) => marks.length === 0)).toEqual([]);
    expect(all.filter((marks) => marks.slice(1).includes('first'))).toEqual([]);
    expect(all.filter((marks) => marks.length > 1).length).toBeGreaterThan(0);
  },
);
