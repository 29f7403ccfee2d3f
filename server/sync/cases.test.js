import { Refusal } from '@cloud-pos/core/refusal';
import { expect, test } from 'vitest';
import { useBranches } from './testing/branch.js';

const { openBranch } = useBranches();

test('a sale whose reply is lost is sent again, and stored once', async () => {
  const {
    tills: [till],
    items,
    rows,
    stored,
  } = await openBranch({});
  await till.goOffline();
  const orderId = await till.sell([items.burger]);

  const uploads = [];
  // The pull fails too, so the till cannot learn in another way that the sale is in.
  till.faults.deaf = true;
  till.faults.upload = async (body, upload) => {
    uploads.push(await upload(body));
    if (uploads.length === 1) uploads.push(await upload(body));
    throw new Refusal('offline', 'The reply was lost.');
  };
  await till.sync();

  expect(uploads.map(({ appliedSeq }) => appliedSeq)).toEqual([3, 3]);
  const order = await stored(orderId);
  expect([order.status, order.payments.length, order.tickets.length]).toEqual(['paid', 1, 1]);
  expect(await rows('orders')).toHaveLength(1);
  expect(await rows('payments')).toHaveLength(1);
  expect(await rows('stockMovements')).toHaveLength(1);
  expect(await rows('reviews')).toEqual([]);
});

test('a table paid offline is still paid after a restart and an older unpaid copy', async () => {
  const {
    tills: [till, other],
    shop,
    items,
  } = await openBranch({}, {});
  const orderId = await till.open([items.burger], { table: shop.tables.T1 });
  await till.sync();
  await till.goOffline();
  await till.payCash(orderId);
  await other.sync();
  await other.send(orderId);
  await other.sync();

  await till.restart();
  const statuses = new Set([till.order(orderId).status]);
  till.watch(({ orders }) => statuses.add(orders[orderId].status));
  await till.sync();

  expect(till.events.some(({ order }) => order?.status === 'sent')).toBe(true);
  expect([...statuses]).toEqual(['paid']);
});

test('a sale survives a kill the moment its change is shown', async () => {
  const {
    tills: [till],
    items,
    stored,
  } = await openBranch({});
  await till.goOffline();
  const orderId = await till.open([items.burger]);
  await till.payCash(orderId, { amount: 5000, currency: 'KWD', rate: '1' });
  await till.restart();

  expect(till.order(orderId)).toMatchObject({ status: 'paid', payments: [{ change: 3000 }] });
  await till.sync();
  expect((await stored(orderId)).status).toBe('paid');
});

test('a refused sale goes to review with its cash booked, and the good ones around it land', async () => {
  const {
    tills: [till],
    items,
    rows,
  } = await openBranch({});
  await till.goOffline();
  const first = await till.sell([items.cola]);
  const refused = await till.sell([items.burger], { currency: 'BHD' });
  const last = await till.sell([items.water]);
  await till.sync();

  expect((await rows('orders')).map(({ id }) => id).sort()).toEqual([first, last].sort());
  const reviews = await rows('reviews');
  expect(new Set(reviews.map(({ reason, orderId }) => `${reason} ${orderId}`))).toEqual(
    new Set([`command_refused ${refused}`]),
  );
  expect(till.state().reviewCount).toBeGreaterThan(0);
  expect(till.order(refused)).toBeUndefined();
  expect((await rows('payments')).filter(({ hasOrder }) => !hasOrder)).toMatchObject([
    { amount: 2000, terminalId: till.terminal.id },
  ]);
});

test('two waiters who add to one table both keep their lines', async () => {
  const {
    tills: [one, two],
    shop,
    items,
  } = await openBranch({}, {});
  const orderId = await one.open([items.water], { table: shop.tables.T1 });
  await one.sync();
  await two.sync();
  await Promise.all([
    one.add(orderId, { item: items.cola, qty: 2 }),
    two.add(orderId, { item: items.burger, qty: 2 }),
  ]);
  for (const till of [one, two, one]) await till.sync();

  expect(one.order(orderId).lines.reduce((units, { qty }) => units + qty, 0)).toBe(5);
  expect(one.order(orderId)).toEqual(two.order(orderId));
});

test('an offline till and an online one each make the next sale, and get two numbers', async () => {
  const {
    tills: [offline, online],
    items,
    stored,
  } = await openBranch({}, {});
  await offline.goOffline();
  const late = await offline.sell([items.cola]);
  const prompt = await online.sell([items.cola]);
  await online.sync();
  await offline.sync();

  expect([(await stored(prompt)).number, (await stored(late)).number]).toEqual([1, 2]);
});

test(
  '2,000 sales queued offline are all read back after a restart, and uploaded',
  { timeout: 240_000 },
  async () => {
    const {
      tills: [till],
      items,
      rows,
    } = await openBranch({});
    await till.goOffline();
    for (let sale = 0; sale < 2000; sale += 1) await till.sell([items.burger, items.cola]);
    await till.restart();
    expect(till.state().waitingCount).toBe(2000);

    await till.sync();
    const orders = await rows('orders');
    expect(orders.filter(({ status }) => status === 'paid')).toHaveLength(2000);
    expect(new Set(orders.map(({ businessDay, number }) => `${businessDay} ${number}`)).size).toBe(2000);
    expect(new Set(Object.values(till.state().orders).map(({ reference }) => reference)).size).toBe(2000);
  },
);
