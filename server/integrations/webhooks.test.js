import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createRestaurant, startTestServer } from '../testing/index.js';
import { addPlatform, deliver, documented } from './testing/platform.js';

let server, shop, platform, order;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  shop = await createRestaurant(server);
  platform = await addPlatform(shop);
  order = documented('order', shop);
});

const ordersOf = async (branch = shop.branch) => (await shop.owner.get(`/orders?branchId=${branch.id}`)).data;
const statusOf = async () => (await shop.owner.get('/webhooks')).data[0];
const cancel = () => deliver(server, platform, documented('cancellation', shop));

test('a prepaid order arrives with its customer and address, is sent, and is not charged again', async () => {
  const { body } = await deliver(server, platform, order);
  expect(body).toMatchObject({
    ...{ status: 'paid', source: 'aggregator', externalRef: 'P-1042', due: 0 },
    customer: { name: 'Office on Block 4', phone: '+96550001234' },
    address: { area: 'Salmiya' },
    delivery: { status: 'pending' },
    payments: [{ method: 'aggregator', applied: 4000 }],
    tickets: [{ station: 'Grill', printBy: null }],
  });
  const payment = { id: randomUUID(), orderId: body.id, method: 'cash', amount: 4000 };
  await expect(shop.cashier.post('/payments', payment)).rejects.toMatchObject({ code: 'order_closed' });
  expect(await statusOf()).toMatchObject({ lastSuccessAt: expect.any(Number), lastError: null });
});

test('20 copies at once, on two servers where the database allows it, make one order', async () => {
  const second = process.env.TEST_DATABASE_URL ? await startTestServer({ sharing: server }) : server;
  const copies = Array.from({ length: 20 }, (_, index) =>
    deliver(index % 2 ? second : server, platform, {
      ...order,
      branchId: (index % 3 ? shop.branch : shop.otherBranch).id,
    }),
  );
  const answers = await Promise.all(copies);
  if (second !== server) await second.close();
  const stored = [...(await ordersOf()), ...(await ordersOf(shop.otherBranch))];
  expect(stored).toHaveLength(1);
  expect(new Set(answers.map(({ status, body }) => `${status} ${body.id}`))).toEqual(
    new Set([`200 ${stored[0].id}`]),
  );
});

test("another integration's order may have the same reference", async () => {
  await deliver(server, platform, order);
  await deliver(server, await addPlatform(shop, 'callCentre'), { ...order, prepaid: false });
  expect((await ordersOf()).map(({ source, status }) => `${source} ${status}`)).toEqual([
    'callCentre sent',
    'aggregator paid',
  ]);
});

test('a wrong, stale or missing signature creates nothing', async () => {
  const answers = [
    await deliver(server, { ...platform, secret: (await addPlatform(shop)).secret }, order),
    await deliver(server, platform, order, new Date(Date.now() - 6 * 60_000)),
    await server.client().request('POST', platform.path, order),
  ];
  expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual(
    Array(3).fill('401 signature_invalid'),
  );
  expect(await ordersOf()).toEqual([]);
  expect((await shop.owner.get('/customers')).data).toEqual([]);
});

test("a bad body or an unknown item is named, to the sender and in the integration's status", async () => {
  const stranger = await createRestaurant(server);
  for (const [mistake, path] of [
    [{ lines: [{ itemId: 'nothing', qty: 1 }] }, 'lines.0.itemId'],
    [{ lines: [{ ...order.lines[0], qty: 0 }] }, 'lines.0.qty'],
    [{ branchId: stranger.branch.id }, 'branchId'],
    [{ externalRef: ' ' }, 'externalRef'],
  ]) {
    const { body } = await deliver(server, platform, { ...order, ...mistake });
    expect(body.fields[0].path).toBe(path);
    expect((await statusOf()).lastError.message).toContain(path);
  }
  expect(await deliver(server, platform, '{"cut off')).toMatchObject({ status: 400 });
  expect(await ordersOf()).toEqual([]);
});

test.each([
  [true, { status: 'paid', refunded: 4000 }],
  [false, { status: 'voided' }],
])(
  'a cancellation (prepaid: %s) acts once, and a late copy of the order does not revive it',
  async (prepaid, outcome) => {
    expect((await cancel()).status).toBe(404);
    await deliver(server, platform, { ...order, prepaid });
    await cancel();
    await cancel();
    await deliver(server, platform, { ...order, prepaid });
    expect(await ordersOf()).toMatchObject([{ ...outcome, tickets: [{ kind: 'new' }, { kind: 'cancel' }] }]);
  },
);

test('cancelling an order that was paid in the branch is left to a manager', async () => {
  const { body } = await deliver(server, platform, { ...order, prepaid: false });
  await shop.cashier.post('/payments', { id: randomUUID(), orderId: body.id, method: 'cash', amount: 4000 });
  await cancel();
  expect((await cancel()).body.refunds).toEqual([]);
  expect((await shop.manager.get(`/reviews?branchId=${shop.branch.id}`)).data).toMatchObject([
    { reason: 'cancelled_outside' },
  ]);
});

test('an old secret lasts a day after rotation, unless it leaked; no list shows a secret', async () => {
  const rotate = (body) => shop.owner.post(`/webhooks/${platform.id}/secret`, body);
  const statuses = (...signers) =>
    Promise.all(signers.map(async (signer) => (await deliver(server, signer, order)).status));
  const second = await rotate({});
  expect(await statuses(platform, second)).toEqual([200, 200]);
  server.clock.advance(25 * 3_600_000);
  expect(await statuses(platform, second)).toEqual([401, 200]);
  server.clock.advance(-25 * 3_600_000);
  const third = await rotate({ endOldSecret: true });
  expect(await statuses(second, third)).toEqual([401, 200]);
  expect(JSON.stringify(await statusOf())).not.toMatch(/whsec_|"secret"/);
});

test('a downgrade stops the webhook', async () => {
  await server.setPlan(shop.accountId, 'professional');
  expect(await deliver(server, platform, order)).toMatchObject({
    status: 403,
    body: { code: 'plan_required' },
  });
  expect(await ordersOf()).toEqual([]);
});
