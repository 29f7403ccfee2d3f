import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useBranches } from '../sync/testing/branch.js';

const { openBranch, addTill } = useBranches();

test('selling moves the stock of items and modifiers, live, and a refund puts it back', async () => {
  const {
    shop,
    tills: [till],
    items,
  } = await openBranch({});
  const { patty, cheese } = shop.stock;
  const levelOf = ({ id }) => shop.manager.get(`/stock-items/${id}`);
  await shop.manager.post(`/stock-items/${patty.id}/movements`, { kind: 'receive', qty: '8' });
  await till.until(({ lowStock }) => !(patty.id in lowStock));

  const orderId = await till.sell([{ item: items.burger, qty: 3, modifierIds: [shop.modifiers.cheese.id] }]);
  await till.until(({ lowStock }) => lowStock[patty.id] === '5');
  expect(await levelOf(cheese)).toMatchObject({ onHand: '-0.06', low: true });

  await shop.manager.post(`/orders/${orderId}/refunds`, { id: randomUUID(), reason: 'Cold' });
  expect(await levelOf(patty)).toMatchObject({ onHand: '8', low: false });
  const { data } = await shop.manager.get(`/stock-items/${patty.id}/movements`);
  expect(data.map(({ kind, qty }) => `${kind} ${qty}`).sort()).toEqual(['receive 8', 'sale -3', 'void 3']);

  await shop.manager.patch(`/stock-items/${patty.id}`, { reorderLevel: '10' });
  await till.until(({ lowStock }) => lowStock[patty.id] === '8');
});

test('an entry counts once per id, and a count records the difference', async () => {
  const { shop } = await openBranch();
  const path = `/stock-items/${shop.stock.cheese.id}/movements`;
  const delivery = { id: randomUUID(), kind: 'receive', qty: '2.5' };
  await Promise.all([shop.manager.post(path, delivery), shop.manager.post(path, delivery)]);
  await expect(shop.manager.post(path, { ...delivery, qty: '3' })).rejects.toMatchObject({ status: 409 });
  expect((await shop.manager.post(path, { kind: 'waste', qty: '0.25' })).onHand).toBe('2.25');
  expect((await shop.manager.post(path, { kind: 'adjust', onHand: '2' })).onHand).toBe('2');
  const { data } = await shop.manager.get(path);
  expect(data.find(({ kind }) => kind === 'adjust')).toMatchObject({ qty: '-0.25', staffName: 'Manager' });
});

test('an item marked sold out is so on every terminal, also one that joins later', async () => {
  const {
    shop,
    tills: [first, second],
    items,
  } = await openBranch({}, {});
  await first.dispatch('item.soldOut', undefined, { itemId: items.cola.id, soldOut: true });
  await second.until(({ soldOut }) => soldOut[items.cola.id]);
  expect((await addTill(shop)).state().soldOut).toEqual({ [items.cola.id]: true });
  await second.dispatch('item.soldOut', undefined, { itemId: items.cola.id, soldOut: false });
  await first.until(({ soldOut }) => !soldOut[items.cola.id]);
});
