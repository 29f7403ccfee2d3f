import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startStandInErp } from '../../stand-ins/erp/erp.js';
import { createRestaurant, startTestServer } from '../testing/index.js';
import { addPlatform, deliver, documented } from './testing/platform.js';

const MINUTE_MS = 60_000;
let server, shop, erp;

beforeEach(async () => {
  server = await startTestServer({ env: { ALLOW_PRIVATE_HOSTS: 'true' } });
  shop = await createRestaurant(server);
  erp = await startStandInErp();
  await shop.owner.put('/erp', { url: erp.url, secret: erp.secret });
});
afterEach(() => Promise.all([server.close(), erp.close()]));

const push = () => server.runJob('erp.push');
const status = () => shop.manager.get('/erp');
const minutesToNextPush = async () => {
  const { nextPushAt, lastSuccessAt, lastErrorAt } = await status();
  return Math.round((nextPushAt - Math.max(lastSuccessAt, lastErrorAt)) / MINUTE_MS);
};
const sell = (lineCount = 1) =>
  shop.cashier.post('/orders', {
    ...{ branchId: shop.branch.id, type: 'takeaway', payments: [{ amount: 2000 * lineCount }] },
    lines: Array.from({ length: lineCount }, () => ({ itemId: shop.items.burger.id, qty: 1 })),
  });

test('a push is what the manual shows, and a later refund follows as a record of its own', async () => {
  const { body: order } = await deliver(server, await addPlatform(shop), documented('order', shop));
  await push();
  const varying = { createdAt: expect.any(Number) };
  const [movement] = documented('movements', shop, order.id).movements;
  expect(erp.movements()).toEqual([{ ...movement, ...varying, id: expect.any(String) }]);
  const [sale] = documented('sales', shop, order.id).sales;
  expect(erp.sales()).toEqual([{ ...sale, ...varying, businessDay: order.businessDay }]);

  await shop.manager.post(`/orders/${order.id}/refunds`, {
    id: randomUUID(),
    reason: 'Late',
    lines: [{ lineId: order.lines[0].id, qty: 1 }],
  });
  await push();
  expect(await status()).toMatchObject({ waiting: { movements: 1, sales: 1 } });
  expect(await minutesToNextPush()).toBe(5);
  server.clock.advance(5 * MINUTE_MS);
  await push();
  expect(erp.sales().map(({ kind, total }) => `${kind} ${total}`)).toEqual(['sale 4000', 'refund 2000']);
  expect((await status()).waiting).toEqual({ movements: 0, sales: 0 });
});

test('through failures, hangs and lost replies the waits double to a cap, and each movement lands once', async () => {
  for (const lineCount of [400, 300]) await sell(lineCount);
  const outcomes = ['failed', 'hang', 'lostReply', 'failed', 'failed', 'failed'];
  const waits = [];
  for (const outcome of outcomes) {
    erp.next(outcome);
    server.config.erpTimeoutMs = outcome === 'hang' ? 1000 : 15_000;
    await push();
    waits.push(await minutesToNextPush());
    await server.stop();
    await server.start();
    server.clock.advance((waits.at(-1) - 1) * MINUTE_MS);
    await push();
    server.clock.advance(MINUTE_MS);
  }
  expect(waits).toEqual([10, 20, 40, 80, 160, 160]);
  expect(await status()).toMatchObject({
    waiting: { movements: 700, sales: 2 },
    lastError: { code: 'erp_refused' },
  });

  while ((await status()).isDue) await push();
  expect([erp.movements().length, erp.sales().length]).toEqual([700, 2]);
  expect(await status()).toMatchObject({ waiting: { movements: 0, sales: 0 }, failures: 0 });
  const { data } = await shop.manager.get(`/stock-items/${shop.stock.patty.id}/movements`);
  expect(new Set(data.map(({ syncedToErp }) => syncedToErp))).toEqual(new Set([true]));
});

test('a record that the ERP leaves out stays waiting and holds up no other', async () => {
  const [first] = [await sell(), await sell()];
  erp.takes = ({ orderId }) => orderId !== first.id;
  await push();
  expect(await status()).toMatchObject({
    waiting: { movements: 1, sales: 1 },
    lastError: { code: 'erp_left_out' },
  });
  erp.takes = () => true;
  await shop.manager.post('/erp/sync');
  await push();
  expect((await status()).waiting).toEqual({ movements: 0, sales: 0 });
});

test('nothing is pushed after a downgrade', async () => {
  await sell();
  await server.setPlan(shop.accountId, 'professional');
  await push();
  expect(erp.pushCount).toBe(0);
});

test('by default the ERP cannot be on loopback, whether by address or by name', async () => {
  await sell();
  await shop.owner.put('/erp', { url: erp.url.replace('127.0.0.1', 'localhost'), secret: erp.secret });
  await server.stop();
  server.config.allowPrivateHosts = false;
  await server.start();
  await push();
  expect([erp.pushCount, (await status()).lastError.code]).toEqual([0, 'address_private']);
  await expect(shop.owner.put('/erp', { url: erp.url, secret: erp.secret })).rejects.toMatchObject({
    code: 'url_private',
  });
});
