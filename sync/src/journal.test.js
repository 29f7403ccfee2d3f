import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createJournal } from './journal.js';
import { createMemoryStores } from './testing/stores.js';

const openJournal = (stores) =>
  createJournal({ store: stores.cacheStore, terminalId: 'till', newId: () => crypto.randomUUID() });

test('whatever writes fail, a restart reads a state that existed, no older than the last good write', async () => {
  const step = fc.record({
    orderId: fc.constantFrom('a', 'b', 'c'),
    outcome: fc.constantFrom('works', 'works', 'works', 'fails', 'landsButFails'),
    restart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40 }), async (steps) => {
      let outcome;
      const stores = createMemoryStores({
        aroundWrite(_, write) {
          if (outcome !== 'fails') write();
          if (outcome !== 'works') throw new Error('Disk full');
        },
      });
      let journal = openJournal(stores);
      const history = [{}];
      let cursor = 0;
      let lastGood = 0;
      for (const { orderId, restart, ...rest } of steps) {
        outcome = rest.outcome;
        const order = { id: orderId, version: history.length };
        cursor = history.push({ ...history[cursor], [orderId]: order }) - 1;
        const allOrders = () => Object.values(history[cursor]);
        await journal.write({ facts: { cursor }, changedOrders: [order], allOrders }).catch(() => {});
        if (outcome === 'works') lastGood = cursor;
        if (!restart) continue;
        journal = openJournal(stores);
        const read = await journal.read();
        cursor = read?.facts.cursor ?? 0;
        expect(cursor).toBeGreaterThanOrEqual(lastGood);
        expect(Object.fromEntries((read?.orders ?? []).map((each) => [each.id, each]))).toEqual(
          history[cursor],
        );
      }
    }),
    { seed: 4 },
  );
});

test('a change writes only its own order, and the number of keys is bounded', async () => {
  const stores = createMemoryStores();
  const journal = openJournal(stores);
  const orders = Array.from({ length: 50 }, (_, index) => ({ id: `order-${index}` }));
  for (let cursor = 1; cursor <= 500; cursor += 1) {
    await journal.write({ facts: { cursor }, changedOrders: [orders[0]], allOrders: () => orders });
  }
  const ordersPerKey = [...stores.cache.values()].map((text) => JSON.parse(text).orders.length);
  expect(ordersPerKey).toEqual([50, ...Array(100).fill(1)]);
  expect(await openJournal(stores).read()).toEqual({ facts: { cursor: 500 }, orders });
});
