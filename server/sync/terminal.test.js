import { Refusal } from '@cloud-pos/core/refusal';
import { expect, test } from 'vitest';
import { useBranches } from './testing/branch.js';

const HOUR_MS = 3_600_000;
const branches = useBranches();
const { openBranch } = branches;

const storedCommands = (till) =>
  [...till.stores.queue.values()].flatMap((text) => JSON.parse(text).commands ?? []);

function countCalls(till, request) {
  const calls = [];
  till.faults[request] = (input, send) => calls.push(input) && send(input);
  return calls;
}

test('a morning that starts offline: the till opens, sells, and catches up by itself', async () => {
  const { shop, tills, items, stored } = await openBranch({});
  const [till] = tills;
  const overnight = await till.open([items.burger], { table: shop.tables.T1 });
  await till.sync();
  await till.stop();
  branches.server.clock.advance(10 * HOUR_MS);
  till.faults.offline = true;
  await till.restart();

  expect(till.state()).toMatchObject({ ready: true, online: false, utcOffsetMinutes: 180 });
  await till.payCash(overnight);
  const fresh = await till.sell([items.cola]);
  await till.until(({ connection }) => connection === 'offline');
  await expect(till.engine.whenSynced(() => 'card')).rejects.toMatchObject({ code: 'offline' });

  till.faults.offline = false;
  await till.until(({ waitingCount }) => waitingCount === 0);
  expect([(await stored(overnight)).status, (await stored(fresh)).status]).toEqual(['paid', 'paid']);
});

test('a change reaches the other till over the socket, with no request', async () => {
  const { tills, items } = await openBranch({}, {});
  const [seller, watcher] = tills;
  await expect.poll(watcher.isListening).toBe(true);
  await watcher.sync();
  const pulls = countCalls(watcher, 'pull');
  const orderId = await seller.sell([items.burger]);
  await watcher.until(({ orders }) => orders[orderId]?.status === 'paid');
  expect(pulls).toEqual([]);
});

test('a failed write takes the change back, says so, and leaves no gap', async () => {
  const { tills, items, rows } = await openBranch({});
  const [till] = tills;
  const orderId = await till.open([items.burger]);
  till.faults.failWrites = ['queue'];
  const attempts = [till.add(orderId, items.cola), till.payCash(orderId)];
  expect(till.order(orderId).status).toBe('paid');
  expect(till.state().unstored).toHaveLength(2);
  for (const attempt of attempts) await expect(attempt).rejects.toMatchObject({ code: 'storage_failed' });
  expect(till.order(orderId)).toMatchObject({ status: 'open', total: 2000 });

  till.faults.failWrites = [];
  await till.payCash(orderId);
  await till.sync();
  expect(storedCommands(till).map(({ seq }) => seq)).toEqual([1, 2, 3]);
  expect(await rows('payments')).toMatchObject([{ amount: 2000 }]);
  expect(await rows('reviews')).toEqual([]);
});

test('when one of several commands is refused, none is shown or stored', async () => {
  const { tills, items } = await openBranch({});
  const [till] = tills;
  const orderId = await till.open([items.burger]);
  const batch = [
    { type: 'order.update', orderId, data: { note: 'No salt' } },
    { type: 'order.send', orderId: 'missing', data: { lineIds: [] } },
  ];
  await expect(till.dispatchAll(batch)).rejects.toMatchObject({ code: 'order_not_found' });
  expect(till.order(orderId).note).toBeNull();
  expect(storedCommands(till)).toHaveLength(2);
});

test('orders and lines that did not change keep their identity', async () => {
  const { tills, items } = await openBranch({}, {});
  const [till, other] = tills;
  const untouched = await till.open([items.cola]);
  const edited = await till.open([items.cola, items.burger]);
  await till.sync();
  await other.sync();
  const before = till.state().orders;
  await other.dispatch('line.edit', edited, { lineId: before[edited].lines[1].id, qty: 2 });
  await till.until(({ orders }) => orders[edited].lines[1].qty === 2);
  expect(till.order(untouched)).toBe(before[untouched]);
  expect(till.order(edited).lines[0]).toBe(before[edited].lines[0]);
});

test('a call that needs a connection uploads the queue first, and returns with its change shown', async () => {
  const { shop, tills, items } = await openBranch({});
  const [till] = tills;
  till.faults.deaf = true;
  const orderId = await till.open([items.burger]);
  await till.engine.whenSynced(() => shop.manager.post(`/orders/${orderId}/void`, { reason: 'Left' }));
  expect(till.order(orderId).status).toBe('voided');
});

test('a till whose uploads fail is offline, even though it can read', async () => {
  const { tills, items } = await openBranch({});
  const [till] = tills;
  let failures = 0;
  till.faults.upload = (body, upload) =>
    ++failures <= 3 ? Promise.reject(new Refusal('offline', '503')) : upload(body);
  await till.sell([items.cola]);
  await till.until(({ connection }) => connection === 'offline');
  await till.until(({ online }) => online);
  expect(failures).toBeGreaterThan(3);
});

test('the menu arrives live, and is fetched only when it changes', async () => {
  const { shop, tills, items } = await openBranch({});
  const [till] = tills;
  const fetches = countCalls(till, 'fetchMenu');
  await till.sell([items.cola]);
  await till.restart();
  await till.sync();
  expect(fetches).toHaveLength(0);

  await shop.owner.post('/tables', { branchId: shop.branch.id, label: 'T4' });
  await till.until(({ menu }) => menu.tables.length === 4);
  expect(fetches).toHaveLength(1);
});

test('a till whose cursor has been pruned takes a snapshot, and keeps its queue on top', async () => {
  const { tills, items, rows } = await openBranch({}, {});
  const [away, busy] = tills;
  await away.goOffline();
  const own = await away.open([items.cola]);
  const missed = await busy.open([items.burger]);
  await busy.sync();
  branches.server.clock.advance(25 * HOUR_MS);
  await branches.server.runJob('changes.prune');
  expect(await rows('changes')).toEqual([]);

  const snapshots = countCalls(away, 'fetchSnapshot');
  await away.sync();
  expect(snapshots).toHaveLength(1);
  expect(Object.keys(away.state().orders).sort()).toEqual([own, missed].sort());
});

test('a till that lost all its storage does not reuse numbers that the server has seen', async () => {
  const { tills, items, rows } = await openBranch({});
  const [till] = tills;
  await till.sell([items.cola]);
  await till.sync();
  till.stores.queue.clear();
  await till.restart({ loseCache: true });
  await till.until(({ ready }) => ready);
  await till.sell([items.cola]);
  await till.sync();
  expect(await rows('orders')).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
});

test('acknowledged commands are kept for three days, and finished orders are forgotten', async () => {
  const { tills, items } = await openBranch({});
  const [till] = tills;
  const keptEachDay = [];
  for (let day = 0; day < 6; day += 1) {
    const orderId = await till.sell([items.cola]);
    await till.sync();
    expect(Object.keys(till.state().orders)).toEqual([orderId]);
    await till.stop();
    keptEachDay.push(storedCommands(till).length);
    branches.server.clock.advance(25 * HOUR_MS);
    await till.restart();
  }
  expect(keptEachDay).toEqual([3, 6, 9, 9, 9, 9]);
});

test('unpairing waits for an empty queue, then leaves nothing on the device', async () => {
  const { tills, items } = await openBranch({});
  const [till] = tills;
  await till.goOffline();
  await till.sell([items.cola]);
  await expect(till.engine.erase()).rejects.toMatchObject({ code: 'changes_waiting' });
  await till.sync();
  await till.engine.erase();
  expect([...till.stores.queue.keys(), ...till.stores.cache.keys()]).toEqual([]);
});
