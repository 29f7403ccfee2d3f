import { applyCommand } from '@cloud-pos/core/orders/apply';
import { expect, test } from 'vitest';
import { createJournal } from './journal.js';
import { createQueue } from './queue.js';
import { createReceipts } from './receipts.js';
import { createReplica } from './replica.js';
import { createMemoryStores } from './testing/stores.js';

const DAY_MS = 86_400_000;
const terminalId = 'till';
const rules = { serviceChargePercent: '0', deliveryFee: 0, cashStep: 0, discountLimitPercent: '20' };

let lastSeq = 0;
function command(type, orderId, data) {
  lastSeq += 1;
  return { id: `c${lastSeq}`, seq: lastSeq, type, v: 1, at: 1, terminalId, orderId, baseVersion: 0, data };
}

const addLine = (orderId, id) =>
  command('line.add', orderId, {
    lines: [{ id, name: id, qty: 1, unitPrice: 500, modifiers: [], tax: null, station: null }],
  });

/** The server's copy of an order with one line, after any further commands. */
function serverOrder(id, ...commands) {
  const open = command('order.open', id, { type: 'takeaway', currency: 'KWD', rules });
  return [open, addLine(id, `${id}-first`), ...commands].reduce(
    (order, each) => applyCommand(() => order, each).orders[0],
    undefined,
  );
}

async function openReplica({ queueStore: store, cacheStore } = createMemoryStores()) {
  const replica = createReplica({
    terminalId,
    queue: createQueue({ store, terminalId }),
    receipts: createReceipts({ store, terminalId }),
    journal: createJournal({ store: cacheStore, terminalId, newId: () => crypto.randomUUID() }),
    clock: { setTimeout() {}, clearTimeout() {} },
    onError: (error) => expect.unreachable(error.stack),
  });
  await replica.open();
  return replica;
}

const adopt = (replica, orders) => replica.adopt({ epoch: 'e', cursor: 0, appliedSeq: 0, now: 1, orders });
const lineIds = (replica, id) => replica.view.orders()[id].lines.map((line) => line.id);
const updated = (cursor, order) => ({ type: 'order.updated', cursor, order });

test('a command leaves the waiting list in the same step that brings its result', async () => {
  const replica = await openReplica();
  await adopt(replica, [serverOrder('a')]);
  const [confirmed, waiting] = [addLine('a', 'second'), addLine('a', 'third')];
  replica.add([confirmed, waiting]);
  replica.receive([
    updated(1, serverOrder('a', confirmed)),
    { type: 'queue.applied', cursor: 2, terminalId, seq: confirmed.seq, at: 1 },
  ]);
  expect(lineIds(replica, 'a')).toEqual(['a-first', 'second', 'third']);
  expect(replica.waiting.commands()).toEqual([waiting]);
});

test('repeated events are ignored, and events after a gap are not taken in', async () => {
  const replica = await openReplica();
  await adopt(replica, []);
  const events = [updated(1, serverOrder('a'))];
  expect([replica.receive(events), replica.receive(events)]).toEqual([events, []]);
  expect(replica.receive([updated(3, serverOrder('b'))])).toBeNull();
  expect(Object.keys(replica.view.orders())).toEqual(['a']);
});

test('news of one order replays the orders that a waiting merge ties to it', async () => {
  const replica = await openReplica();
  await adopt(replica, [serverOrder('a'), serverOrder('b')]);
  replica.add([addLine('a', 'own'), command('order.merge', 'a', { fromOrderId: 'b' })]);
  replica.receive([updated(1, serverOrder('b', addLine('b', 'theirs')))]);
  expect(lineIds(replica, 'a')).toEqual(['a-first', 'own', 'b-first', 'theirs']);
});

test('news of one order does not replay the cash payments of the others', async () => {
  const replica = await openReplica();
  await adopt(replica, [serverOrder('a'), serverOrder('b')]);
  const cash = { amount: 500, currency: 'KWD', rate: '1', applied: 500, change: 0 };
  let replays = 0;
  const watched = command('payment.cash', 'b');
  Object.defineProperty(watched, 'data', { get: () => (replays += 1) && { ...cash, paymentId: 'b' } });
  replica.add([command('payment.cash', 'a', { ...cash, paymentId: 'a' }), watched]);

  replays = 0;
  replica.receive([updated(1, serverOrder('a', addLine('a', 'theirs')))]);
  expect([replica.view.orders().a.due, replays]).toEqual([500, 0]);
});

test('an order that ends and is swept before the next save does not come back open', async () => {
  const stores = createMemoryStores();
  const replica = await openReplica(stores);
  await adopt(replica, [serverOrder('a')]);
  await replica.close();

  replica.receive([updated(1, serverOrder('a', command('line.remove', 'a', { lineIds: ['a-first'] })))]);
  replica.learn({ heardAt: DAY_MS });
  replica.sweep();
  await replica.close();
  expect(Object.keys((await openReplica(stores)).view.orders())).toEqual([]);
});

test('a rush leaves a terminal with its open orders and only the latest finished ones', async () => {
  const replica = await openReplica();
  await adopt(replica, [serverOrder('open')]);
  for (let count = 1; count <= 500; count += 1) {
    const id = `done${count}`;
    const emptying = { ...command('line.remove', id, { lineIds: [`${id}-first`] }), at: count };
    replica.receive([updated(count, serverOrder(id, emptying))]);
  }
  const kept = Object.keys(replica.view.orders());
  expect(kept).toEqual(expect.arrayContaining(['open', 'done451', 'done500']));
  expect(kept.length).toBeLessThan(80);
});
