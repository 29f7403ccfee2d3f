import { afterAll, beforeAll, expect, test } from 'vitest';
import { db } from '../db/index.js';
import { createRestaurant, startTestServer } from '../testing/index.js';
import { addPlatform, deliver, documented } from './testing/platform.js';

let server, shop;
beforeAll(async () => {
  server = await startTestServer();
  shop = await createRestaurant(server);
});
afterAll(() => server.close());

async function makeKey(access, extra) {
  const key = await shop.admin.post('/api-keys', {
    name: 'Partner',
    access,
    password: shop.password,
    ...extra,
  });
  return { ...key, client: server.client(key.secret) };
}
const postReceipt = ({ client }) =>
  client.post(`/stock-items/${shop.stock.patty.id}/movements`, documented('receipt', shop));

test("a read-only key reads an order's status and changes nothing", async () => {
  const key = await makeKey('read');
  const { body: order } = await deliver(server, await addPlatform(shop), documented('order', shop));
  expect((await key.client.get(`/orders/${order.id}`)).status).toBe('paid');
  await expect(postReceipt(key)).rejects.toMatchObject({ status: 403 });
});

test('a read-write key posts a stock receipt once, which is not echoed to the ERP, and cannot make keys', async () => {
  const key = await makeKey('write');
  await postReceipt(key);
  await postReceipt(key);
  const { data } = await key.client.get(`/stock-items/${shop.stock.patty.id}/movements`);
  expect(data.filter(({ kind }) => kind === 'receive')).toMatchObject([{ qty: '24', syncedToErp: true }]);
  await expect(key.client.get('/api-keys')).rejects.toMatchObject({ status: 403 });
});

test("a key takes the owner's password, is shown once and is stored only as a hash", async () => {
  await expect(makeKey('read', { password: 'a wrong guess' })).rejects.toMatchObject({
    code: 'password_wrong',
  });
  const { secret } = await makeKey('read', { id: 'once' });
  expect((await makeKey('read', { id: 'once' })).secret).toBeNull();
  const rows = (table) => server.run(() => db().selectFrom(table).selectAll().execute(), shop.accountId);
  expect(
    JSON.stringify([await rows('apiKeys'), await rows('tokens'), await shop.owner.get('/api-keys')]),
  ).not.toContain(secret.slice(7, 30));
});

test('a downgrade stops a key, and revoking ends it', async () => {
  const { id, client } = await makeKey('read');
  await server.setPlan(shop.accountId, 'professional');
  await expect(client.get('/branches')).rejects.toMatchObject({ code: 'plan_required' });
  await server.setPlan(shop.accountId, 'enterprise');
  await client.get('/branches');
  await shop.owner.delete(`/api-keys/${id}`);
  await expect(client.get('/branches')).rejects.toMatchObject({ status: 401 });
});
