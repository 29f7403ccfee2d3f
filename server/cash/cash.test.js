import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useBranches } from '../sync/testing/branch.js';

const { openBranch } = useBranches();

async function openSession(till, openingFloat) {
  const id = randomUUID();
  await till.dispatch('cashSession.open', undefined, { id, openingFloat });
  return id;
}
const move = (till, kind, amount, currency = 'KWD') =>
  till.dispatch('cash.move', undefined, { id: randomUUID(), kind, amount, currency, reason: 'Ice' });
const cash = (amount) => ({ amount, currency: 'KWD', rate: '1' });
const close = (client, id, amounts) =>
  client.post(`/cash-sessions/${id}/close`, {
    counted: Object.entries(amounts).map(([currency, amount]) => ({ currency, amount })),
  });

async function current(till) {
  await till.sync();
  return (await till.terminal.get('/cash-sessions/current')).session;
}

test('a float of 500 and a sale of 749 paid with 1000 leave 1249 expected', async () => {
  const { shop, tills } = await openBranch({});
  const [till] = tills;
  await shop.owner.patch(`/items/${shop.items.cola.id}`, { price: 749 });
  await till.until(({ menu }) => menu.items.some(({ price }) => price === 749));
  await openSession(till, 500);
  await till.payCash(await till.open([shop.items.cola]), cash(1000));
  expect(await current(till)).toMatchObject({
    status: 'open',
    expectedCash: 1249,
    currencies: [{ currency: 'KWD', openingFloat: 500, sales: 1000, change: 251, expected: 1249 }],
  });
});

test('20 USD taken with 1.390 KWD as change shows each currency apart, and each needs a count', async () => {
  const { items, tills } = await openBranch({});
  const [till] = tills;
  const id = await openSession(till, 10_000);
  const orderId = await till.open([{ item: items.burger, qty: 2 }, items.cola]);
  await till.payCash(orderId, { amount: 2000, currency: 'USD', rate: '0.307' });
  expect((await current(till)).currencies).toMatchObject([
    { currency: 'KWD', sales: 0, change: 1390, expected: 8610 },
    { currency: 'USD', sales: 2000, expected: 2000 },
  ]);

  await expect(close(till.staff, id, { KWD: 8610 })).rejects.toMatchObject({ code: 'count_missing' });
  expect(await close(till.staff, id, { KWD: 8710, USD: 1000 })).toMatchObject({
    status: 'closed',
    currencies: [{ variance: 100 }, { variance: -1000 }],
    varianceBase: 100 - 3070,
  });
});

test('a table stays open when the session closes, and its cash counts in the session that takes it', async () => {
  const { shop, items, tills, stored } = await openBranch({});
  const [till] = tills;
  const first = await openSession(till, 5000);
  const orderId = await till.open([items.burger], { table: { id: shop.tables.T1.id, label: 'T1' } });
  await till.sync();
  await close(till.staff, first, { KWD: 5000 });
  expect(await stored(orderId)).toMatchObject({ status: 'open', due: 2000 });

  await openSession(till, 1000);
  await till.payCash(orderId);
  await till.sync();
  const { data } = await shop.manager.get(`/cash-sessions?branchId=${shop.branch.id}`);
  expect(data.map(({ status, expectedCash }) => [status, expectedCash])).toEqual([
    ['open', 3000],
    ['closed', 5000],
  ]);
});

test('offline, a session takes only the cash that came after its opening, and only from its own till', async () => {
  const { shop, items, tills, stored } = await openBranch({}, {});
  const [till, other] = tills;
  await till.goOffline();
  const before = await till.sell([items.burger]);
  await openSession(till, 5000);
  const refunded = await till.sell([items.cola]);
  await till.sell([items.water]);
  await move(till, 'payIn', 3000);
  await move(till, 'payOut', 1200);
  await other.sell([items.burger]);
  await other.sync();
  await till.sync();
  const card = { id: randomUUID(), orderId: await till.open([items.burger]), method: 'cardTerminal' };
  await till.sync();
  await till.staff.post('/payments', { ...card, amount: 2000 });
  await (
    await till.terminal.signIn('manager')
  ).post(`/orders/${refunded}/refunds`, { id: randomUUID(), reason: 'Flat' });

  const session = await current(till);
  expect(session.currencies).toMatchObject([
    { sales: 1000, refunds: 750, payIns: 3000, payOuts: 1200, expected: 7050 },
  ]);
  expect(session.moves).toHaveLength(2);
  expect((await stored(before)).status).toBe('paid');
  expect(await current(other)).toBeNull();
  expect((await shop.owner.get(`/reviews?branchId=${shop.branch.id}`)).data).toEqual([]);
});

test("closing twice changes nothing, and only a manager closes another till's session", async () => {
  const { shop, tills } = await openBranch({});
  const id = await openSession(tills[0], 5000);
  await tills[0].sync();
  await expect(close(shop.cashier, id, { KWD: 1 })).rejects.toMatchObject({ status: 403 });
  const closed = await close(shop.manager, id, { KWD: 4000 });
  expect(closed).toMatchObject({ countedCash: 4000, varianceBase: -1000, closerName: 'Manager' });
  expect(await close(shop.manager, id, { KWD: 4000 })).toEqual(closed);
  await expect(close(shop.manager, id, { KWD: 5000 })).rejects.toMatchObject({ status: 409 });
});

test('a second opening closes the first without a count', async () => {
  const { shop, tills } = await openBranch({});
  const first = await openSession(tills[0], 5000);
  const second = await openSession(tills[0], 2000);
  expect((await current(tills[0])).id).toBe(second);
  expect(await shop.manager.get(`/cash-sessions/${first}`)).toMatchObject({
    status: 'closed',
    countedCash: null,
    varianceBase: null,
  });
});
