import { randomUUID } from 'node:crypto';
import { applyCommand } from '@cloud-pos/core/orders/apply';
import { onTestFinished } from 'vitest';
import { openPrintQueue } from '../queue/printQueue.js';
import { createSpooler } from '../queue/spooler.js';
import { SAMPLE_SHOP, sampleLine, sampleOrder } from '../samples.js';
import { createMemoryTransport } from '../transports/memory.js';
import { AT, printerRecord } from './documents.js';

const kitchen = (id, station) => printerRecord({ id, ip: id, role: 'kitchen', station });

/** One till with a grill, a bar and a receipt printer, on real order rules. What prints is the document itself. */
export async function openCounter({ printers = {}, patienceMs = 0 } = {}) {
  const records = [kitchen('grill', 'Grill'), kitchen('bar', 'Bar'), printerRecord()]
    .map((printer) => ({ ...printer, ...printers[printer.id] }))
    .concat(printers.extra ?? []);
  const till = {
    menu: { ...SAMPLE_SHOP, printers: records },
    orders: {},
    pending: [],
    unstored: [],
    connection: 'online',
  };
  const transport = createMemoryTransport();
  const counter = { till, transport, events: [], stranded: [], nowMs: AT, canPrint: true, locked: false };
  let stored;

  counter.apply = (type, orderId, data, envelope) => {
    const command = { id: randomUUID(), type, v: 1, at: counter.nowMs, orderId, terminalId: 'till', data };
    Object.assign(command, { canPrint: counter.canPrint, approvedBy: 'manager', ...envelope });
    const { orders } = applyCommand((id) => till.orders[id], command);
    till.orders = { ...till.orders, ...Object.fromEntries(orders.map((order) => [order.id, order])) };
    counter.spooler.nudge();
    return command;
  };

  /** Adds and sends dishes, given as `{name: station}`. Returns the send command. */
  counter.send = (orderId, dishes, { output = 'both', ...envelope } = {}) => {
    const { rules } = sampleOrder(AT);
    const header = { branchId: 'branch', currency: 'KWD', rules, type: 'dineIn', reference: orderId };
    if (!till.orders[orderId]) counter.apply('order.open', orderId, header);
    const lines = Object.entries(dishes).map(([name, station]) =>
      sampleLine(name, name, null, 1000, { station, output }),
    );
    counter.apply('line.add', orderId, { lines });
    return counter.apply('order.send', orderId, { lineIds: Object.keys(dishes) }, envelope);
  };

  /** What a printer has printed, such as "REPRINT added: tea". */
  counter.paper = (printerId) =>
    transport.jobs
      .filter((job) => job.printerId === printerId)
      .map(({ bytes: { reprint, kind, ticket, lines, runs } }) => {
        const names = (lines ?? runs.map((run) => run.line)).map((line) => line.name);
        return `${reprint ? 'REPRINT ' : ''}${ticket?.kind ?? kind}: ${names.join(', ')}`;
      });

  /** Resolves once the spooler has looked at the till as it is now. */
  counter.looked = () =>
    new Promise((resolve) => {
      counter.onLook = resolve;
      counter.spooler.nudge();
    });

  const stop = () => [counter.queue, counter.spooler].forEach((part) => part?.stop());
  counter.restart = async () => {
    stop();
    const now = () => counter.nowMs;
    counter.queue = await openPrintQueue({
      storage: {
        read: async () => stored && JSON.parse(stored),
        write: async (record) => (stored = JSON.stringify(record)),
      },
      transport,
      encode: (document) => counter.encode?.(document) ?? document,
      printerById: (id) => till.menu.printers.find((printer) => printer.id === id),
      now,
      // Only a person, a new job or a restart makes it try again.
      timing: { patienceMs, firstRetryMs: 600_000, longestRetryMs: 600_000 },
      onChange: (state) => Object.assign(counter, state),
      onEvent(event) {
        counter.events.push(event);
        if (event.type === 'printed') counter.spooler.notePrinted(event.job);
      },
    });
    const request = (type) => async (orderId, ticketId) => {
      if (counter.locked) throw new Error('Nobody is signed in.');
      counter.apply(type, orderId, { ticketId });
    };
    counter.spooler = createSpooler({
      terminalId: 'till',
      queue: counter.queue,
      till: () => till,
      canPrint: () => counter.canPrint,
      isConnected: () => !counter.bridgeIsDown,
      language: () => 'en',
      now,
      newId: randomUUID,
      claim: request('ticket.claim'),
      report: request('ticket.printed'),
      onStranded(stranded) {
        counter.stranded = stranded;
        counter.onLook?.();
      },
    });
    counter.spooler.nudge();
  };

  /** Resolves once every job that can print has. */
  counter.settled = async () => {
    for (let round = 0; round < 3; round += 1) await counter.looked();
  };

  await counter.restart();
  onTestFinished(stop);
  return counter;
}
