import { expect, test } from 'vitest';
import { createQueue } from './queue.js';
import { createMemoryStores } from './testing/stores.js';

const named = (...ids) => ids.map((id) => ({ id }));

async function openQueue(stores, { terminalId = 'till', appliedSeq = 0 } = {}) {
  const queue = createQueue({ store: stores.queueStore, terminalId });
  return { queue, waiting: await queue.open(appliedSeq) };
}

test('a restart reads back what is not yet applied, in numeric order', async () => {
  const stores = createMemoryStores();
  const { queue } = await openQueue(stores);
  for (let index = 0; index < 6; index += 1) await queue.append(named(`a${index}`, `b${index}`), index);

  const reopened = await openQueue(stores, { appliedSeq: 7 });
  expect(reopened.waiting.map(({ seq }) => seq)).toEqual([8, 9, 10, 11, 12]);
  expect(reopened.queue.referenceCount()).toBe(5);
});

test('a write that lands but reports failure leaves no command and no gap', async () => {
  let failing = true;
  const stores = createMemoryStores({
    aroundWrite(kind, write) {
      write();
      if (kind === 'queue' && failing) throw new Error('Disk full');
    },
  });
  const { queue } = await openQueue(stores);
  await expect(queue.append(named('lost'), 0)).rejects.toThrow('Disk full');
  expect((await openQueue(stores)).waiting).toEqual([]);

  failing = false;
  expect(await queue.append(named('kept'), 0)).toEqual([{ id: 'kept', seq: 1 }]);
});

test('pruning keeps a partly applied dispatch and the numbering', async () => {
  const stores = createMemoryStores();
  const { queue } = await openQueue(stores);
  await queue.append(named('a'), 1);
  await queue.append(named('b', 'c'), 2);
  await queue.append(named('d'), 3);

  await queue.pruneThrough(2);
  expect((await queue.readAfter(0)).map(({ id }) => id)).toEqual(['b', 'c', 'd']);

  await queue.pruneThrough(4);
  const withoutCache = await openQueue(stores);
  expect([withoutCache.queue.lastSeq(), withoutCache.queue.referenceCount()]).toEqual([4, 3]);
});

test('a new pairing neither sees nor erases the queue of the one before', async () => {
  const stores = createMemoryStores();
  await (await openQueue(stores, { terminalId: 'old' })).queue.append(named('a'), 1);

  const { queue, waiting } = await openQueue(stores, { terminalId: 'new' });
  expect([waiting, queue.lastSeq()]).toEqual([[], 0]);
  await queue.erase();
  expect(stores.queue.size).toBe(1);
});
