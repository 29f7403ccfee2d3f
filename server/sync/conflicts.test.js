import { orderLabel, ordersByTable } from '@cloud-pos/core/orders/views';
import { expect, test } from 'vitest';
import { useBranches } from './testing/branch.js';

const branches = useBranches();

/** Two tills that both show one table's order, the second of them then cut off. */
async function sharedTable(details) {
  const branch = await branches.openBranch({}, {});
  const { shop, items, tills } = branch;
  const [online, offline] = tills;
  const customer =
    details?.withCustomer && (await shop.cashier.post('/customers', { name: 'Regular', phone: '50000001' }));
  const orderId = await online.open([items.burger, items.cola], { table: shop.tables.T1, customer });
  await online.sync();
  await offline.sync();
  await offline.goOffline();
  const [burger, cola] = online.order(orderId).lines.map(({ id }) => id);

  async function reconnect() {
    for (const till of [online, offline, online]) await till.sync();
    expect(offline.state().orders).toEqual(online.state().orders);
    return online.order(orderId);
  }
  const reasons = async () => (await branch.rows('reviews')).map(({ reason }) => reason).sort();
  return { ...branch, online, offline, orderId, burger, cola, reconnect, reasons };
}

test('changes to different lines both stand', async () => {
  const { online, offline, orderId, burger, cola, reconnect } = await sharedTable();
  await online.dispatch('line.edit', orderId, { lineId: burger, qty: 2 });
  await offline.dispatch('line.edit', orderId, { lineId: cola, qty: 3 });
  expect(await reconnect()).toMatchObject({ lines: [{ qty: 2 }, { qty: 3 }], notes: [] });
});

test('on the same line the higher version stands, and the other edit becomes a note', async () => {
  const { online, offline, orderId, burger, reconnect } = await sharedTable();
  await online.dispatch('line.edit', orderId, { lineId: burger, qty: 2 });
  await offline.dispatch('line.edit', orderId, { lineId: burger, qty: 5 });
  const order = await reconnect();
  expect(order.lines[0].qty).toBe(2);
  expect(order.notes).toMatchObject([{ attempted: { qty: 5 }, terminalId: offline.terminal.id }]);
});

test("a terminal's own earlier edits and the kitchen's bumps are no conflict", async () => {
  const { online, offline, orderId, burger, cola, reconnect } = await sharedTable();
  await online.dispatch('order.send', orderId, { lineIds: [cola] });
  await online.sync();
  await offline.sync();
  await offline.goOffline();
  await online.dispatch('kitchen.bump', orderId, { lineIds: [cola], status: 'ready' });
  for (const qty of [2, 3]) await offline.dispatch('line.edit', orderId, { lineId: burger, qty });
  await offline.dispatch('line.discount', orderId, { lineId: cola, discount: { kind: 'amount', value: 50 } });
  expect(await reconnect()).toMatchObject({
    lines: [{ qty: 3 }, { kitchenStatus: 'ready', lineDiscount: 50 }],
    notes: [],
  });
});

test('cash taken at two tills is kept in each drawer, and stock and points move once', async () => {
  const { online, offline, orderId, reconnect, rows, reasons } = await sharedTable({ withCustomer: true });
  await online.payCash(orderId);
  await offline.payCash(orderId);
  expect(await reconnect()).toMatchObject({ status: 'paid', total: 2750, refundDue: 2750 });
  const drawers = (await rows('payments')).map(({ terminalId }) => terminalId);
  expect(drawers.sort()).toEqual([online.terminal.id, offline.terminal.id].sort());
  expect(await rows('stockMovements')).toHaveLength(1);
  expect(await rows('loyaltyEntries')).toMatchObject([{ points: 2 }]);
  expect(await reasons()).toEqual(['overpaid']);
});

test('cash for an order voided meanwhile is recorded and goes to review', async () => {
  const { shop, offline, orderId, reconnect, rows, reasons } = await sharedTable();
  await shop.manager.post(`/orders/${orderId}/void`, { reason: 'Left' });
  await offline.payCash(orderId);
  expect(await reconnect()).toMatchObject({ status: 'voided', refundDue: 2750 });
  expect(await rows('payments')).toMatchObject([{ amount: 2750, status: 'captured' }]);
  expect(await reasons()).toEqual(['paid_after_void']);
});

test('lines for an order paid meanwhile move to a linked order, with their kitchen state and cash', async () => {
  const { online, offline, items, orderId, reconnect } = await sharedTable();
  await online.payCash(orderId);
  await offline.add(orderId, items.cola);
  const late = offline.order(orderId).lines.at(-1).id;
  await offline.dispatch('order.send', orderId, { lineIds: [late] });
  await offline.dispatch('kitchen.bump', orderId, { lineIds: [late], status: 'ready' });
  await offline.payCash(orderId, { amount: 750, currency: 'KWD', rate: '1' });

  const order = await reconnect();
  expect(order).toMatchObject({ total: 2750, paid: 2750, refundDue: 0 });
  expect(online.order(order.followUps[offline.terminal.id])).toMatchObject({
    status: 'paid',
    paid: 750,
    lines: [{ id: late, kitchenStatus: 'ready' }],
    tickets: [{ lineIds: [late] }],
  });
});

test('after a change of price, rate and promotion, what the guest saw stands and is marked', async () => {
  const { shop, offline, items, orderId, reconnect, reasons } = await sharedTable();
  await shop.owner.patch(`/items/${items.water.id}`, { price: 400 });
  await shop.owner.patch(`/rates/${shop.rate.id}`, { rate: '0.31' });
  await shop.owner.patch(`/promotions/${shop.promotion.id}`, { value: '5' });
  await offline.add(orderId, items.water);
  await offline.dispatch('order.promotion', orderId, { promotion: offline.state().menu.promotions[0] });
  await offline.payCash(orderId, { amount: 1000, currency: 'USD', rate: '0.307' });

  expect(await reconnect()).toMatchObject({ status: 'paid', total: 2700, payments: [{ change: 370 }] });
  expect(await reasons()).toEqual(['price_changed', 'promotion_changed', 'rate_changed']);

  const lines = [{ itemId: items.water.id, qty: 1 }];
  const placed = await shop.cashier.post('/orders', { branchId: shop.branch.id, type: 'takeaway', lines });
  expect(placed.total).toBe(400);
  const atOldRate = {
    id: 'old-rate',
    orderId: placed.id,
    method: 'cash',
    amount: 200,
    currency: 'USD',
    rate: '0.307',
  };
  await expect(shop.cashier.post('/payments', atOldRate)).rejects.toMatchObject({ code: 'rate_changed' });
});

test('two orders opened on one table both stay, until they are merged', async () => {
  const { shop, online, offline, items, reconnect } = await sharedTable();
  const table = shop.tables.T2;
  const first = await online.open([items.cola], { table });
  const second = await offline.open([items.water], { table });
  const seated = () => ordersByTable(Object.values(offline.state().orders)).get(table.id);
  await reconnect();
  expect(seated()).toHaveLength(2);

  await online.dispatch('order.merge', first, { fromOrderId: second });
  await reconnect();
  expect(seated()).toMatchObject([{ id: first, total: 1000 }]);
});

test('an order made offline gets its number on arrival, and keeps its reference', async () => {
  const { shop, online, offline, items, orderId, reconnect } = await sharedTable();
  const saleId = await offline.sell([items.cola]);
  const reference = `${offline.terminal.letter}-1`;
  expect(offline.order(saleId)).toMatchObject({ number: null, reference });
  await reconnect();

  expect(online.order(saleId).number).toBe(2);
  expect([orderLabel(online.order(orderId)), orderLabel(online.order(saleId))]).toEqual(['#1', reference]);
  const found = await shop.cashier.get(`/orders?branchId=${shop.branch.id}&q=${reference}`);
  expect(found.data.map(({ id }) => id)).toEqual([saleId]);
});

test('the waiting count is of orders, not of commands', async () => {
  const { offline, items, orderId, reconnect } = await sharedTable();
  await offline.sell([items.cola, items.burger]);
  expect(offline.state().waitingCount).toBe(1);
  await offline.send(orderId);
  await offline.payCash(orderId);
  expect(offline.state().waitingCount).toBe(2);
  await reconnect();
  expect(offline.state().waitingCount).toBe(0);
});

test("a wrong clock is corrected by the server's offset, also after an offline restart", async () => {
  const { offline, items, reconnect } = await sharedTable();
  const { clock } = branches.server;
  offline.faults.clockErrorMs = -400 * 86_400_000;
  await offline.sync();
  await offline.goOffline();
  await offline.stop();
  await offline.restart();

  const soldAt = clock.now();
  const corrected = await offline.sell([items.cola]);
  offline.faults.clockErrorMs = 400 * 86_400_000;
  const fromTheFuture = await offline.sell([items.cola]);
  clock.advance(600_000);
  await reconnect();

  expect(Math.abs(offline.order(corrected).createdAt - soldAt)).toBeLessThan(60_000);
  expect(offline.order(fromTheFuture).createdAt).toBeLessThanOrEqual(clock.now());
  expect(offline.order(fromTheFuture).number).toBe(offline.order(corrected).number + 1);
});

test('a released terminal uploads its queue into review, and can do nothing else', async () => {
  const { shop, offline, items, rows, reasons } = await sharedTable();
  await offline.sell([items.cola]);
  await shop.owner.delete(`/terminals/${offline.terminal.id}`);
  offline.faults.offline = false;
  await offline.until(({ released, waitingCount }) => released && waitingCount === 0);

  expect(await rows('orders')).toHaveLength(1);
  expect(new Set(await reasons())).toEqual(new Set(['terminal_released']));
  expect(await rows('payments')).toMatchObject([{ amount: 750, hasOrder: 0 }]);
  await expect(offline.sell([items.cola])).rejects.toMatchObject({ code: 'terminal_released' });
  await expect(offline.terminal.get('/sync/snapshot')).rejects.toMatchObject({ code: 'terminal_released' });
});

test('with the internet down, tickets keep their time and print mark, and the kitchen its bumps', async () => {
  const { shop, items, tills } = await branches.openBranch({ canPrint: true }, { role: 'kitchen' });
  const [till, kitchen] = tills;
  const cooking = await till.sell([items.burger]);
  for (const each of tills) await each.sync();
  for (const each of tills) await each.goOffline();

  const lineIds = kitchen.order(cooking).lines.map(({ id }) => id);
  await kitchen.dispatch('kitchen.bump', cooking, { lineIds, status: 'ready' });
  const orderId = await till.open([items.burger, items.cola], { table: shop.tables.T1 });
  await till.send(orderId);
  const [grill] = till.order(orderId).tickets;
  await till.dispatch('ticket.printed', orderId, { ticketId: grill.id });
  branches.server.clock.advance(600_000);
  for (const each of [till, kitchen, till]) await each.sync();

  expect(till.order(cooking).kitchenStatus).toBe('ready');
  expect(kitchen.order(orderId).tickets).toMatchObject([
    { sentAt: grill.sentAt, printBy: till.terminal.id, printedAt: expect.any(Number) },
    { sentAt: grill.sentAt, printedAt: null },
  ]);
});
