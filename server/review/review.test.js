import { expect, test } from 'vitest';
import { useBranches } from '../sync/testing/branch.js';

const { openBranch } = useBranches();

const listOf = async (shop, state = 'open') =>
  (await shop.manager.get(`/reviews?branchId=${shop.branch.id}&state=${state}`)).data;
const resolve = (shop, entries, action, note) =>
  shop.manager.post('/reviews/resolve', {
    branchId: shop.branch.id,
    ids: entries.map(({ id }) => id),
    action,
    note,
  });

/** Sells a burger offline on a terminal that is released before it reconnects. */
async function sellOnReleasedTill({ shop, items, tills: [till] }, details) {
  await till.goOffline();
  const orderId = await till.sell([items.burger], details);
  await shop.owner.delete(`/terminals/${till.terminal.id}`);
  till.faults.offline = false;
  till.engine.checkConnection();
  await expect.poll(() => listOf(shop)).toHaveLength(3);
  return orderId;
}

test('a sale at an old price is listed live, and dismissed once, with a name and a note', async () => {
  const { shop, items, tills } = await openBranch({}, {});
  const [seller, watcher] = tills;
  await seller.goOffline();
  await seller.sell([items.cola]);
  await shop.owner.patch(`/items/${items.cola.id}`, { price: 900 });
  await seller.sync();
  await watcher.until(({ reviewCount }) => reviewCount === 1);

  const entries = await listOf(shop);
  expect(entries).toMatchObject([
    {
      reason: 'price_changed',
      detail: { charged: 750, price: 900 },
      staffName: 'Cashier',
      order: { number: 1 },
    },
  ]);
  await expect(resolve(shop, entries, 'apply')).rejects.toMatchObject({ code: 'review_not_applicable' });
  expect(await resolve(shop, entries, 'dismiss', 'Fine')).toEqual({ resolved: 1 });
  expect(await resolve(shop, entries, 'dismiss', 'Again')).toEqual({ resolved: 0 });
  await watcher.until(({ reviewCount }) => reviewCount === 0);
  expect(await listOf(shop, 'resolved')).toMatchObject([{ resolverName: 'Manager', note: 'Fine' }]);
});

test("a released terminal's sale can be applied, and its cash is counted once", async () => {
  const branch = await openBranch({});
  const { shop, stored, rows } = branch;
  const orderId = await sellOnReleasedTill(branch);
  expect(await rows('payments')).toMatchObject([{ hasOrder: 0, amount: 2000 }]);

  const entries = await listOf(shop);
  await Promise.all([resolve(shop, entries, 'apply'), resolve(shop, entries, 'apply')]);
  expect(await stored(orderId)).toMatchObject({ status: 'paid', total: 2000, payments: [{ applied: 2000 }] });
  expect(await rows('payments')).toMatchObject([{ hasOrder: 1, amount: 2000 }]);
  expect(await listOf(shop)).toEqual([]);
});

test('changes that still cannot be applied stay listed', async () => {
  const branch = await openBranch({});
  await sellOnReleasedTill(branch);
  const [, ...withoutOpening] = await listOf(branch.shop);
  await expect(resolve(branch.shop, withoutOpening, 'apply')).rejects.toMatchObject({
    code: 'order_not_found',
  });
  expect(await listOf(branch.shop)).toHaveLength(3);
});

test('cash taken twice stays listed until the excess is given back', async () => {
  const { shop, items, tills } = await openBranch({}, {});
  const orderId = await tills[0].open([items.burger]);
  for (const till of tills) await till.sync();
  for (const till of tills) await till.goOffline();
  for (const till of tills) await till.payCash(orderId);
  for (const till of tills) await till.sync();
  expect(await listOf(shop)).toMatchObject([{ reason: 'overpaid', detail: { amount: 2000 } }]);
  await shop.manager.post(`/orders/${orderId}/returns`, { id: 'back' });
  expect(await listOf(shop, 'resolved')).toMatchObject([{ resolution: 'settled', resolverName: 'Manager' }]);
});

test('only a manager of the branch sees its list', async () => {
  const { shop } = await openBranch();
  await expect(shop.cashier.get(`/reviews?branchId=${shop.branch.id}`)).rejects.toMatchObject({
    status: 403,
  });
  await expect(shop.manager.get(`/reviews?branchId=${shop.otherBranch.id}`)).rejects.toMatchObject({
    status: 403,
  });
});

test("a deleted customer's details leave the list, and their sale can still be applied", async () => {
  const branch = await openBranch({});
  const { shop, rows, stored } = branch;
  const { id, name, phone } = await shop.owner.post('/customers', {
    name: 'Office on Block 4',
    phone: '+96550001234',
  });
  const orderId = await sellOnReleasedTill(branch, { customer: { id, name, phone } });
  await shop.owner.delete(`/customers/${id}`);
  expect(JSON.stringify(await rows('reviews'))).not.toMatch(/Office on Block 4|96550001234/);
  await resolve(shop, await listOf(shop), 'apply');
  expect(await stored(orderId)).toMatchObject({ status: 'paid', customer: { name: '', phone: null } });
});
