import { once } from 'node:events';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { db, transaction } from '../db/index.js';
import { createRestaurant, startTestServer } from '../testing/index.js';
import { appendChanges } from './log.js';
import { dropSilentSockets } from './sockets.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function connect(greeting, { url } = server) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/events`);
  onTestFinished(() => socket.terminate());
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closed = once(socket, 'close').then(([code, reason]) => `${code} ${reason}`.trim());
  await once(socket, 'open');
  if (greeting) {
    socket.send(typeof greeting === 'string' ? greeting : JSON.stringify(greeting));
    await Promise.race([once(socket, 'message'), closed]);
  }
  return { socket, messages, closed, types: () => messages.map(({ type }) => type) };
}

const append = (shop, events, { on = server, branchId = shop.branch.id } = {}) =>
  on.run(() => transaction(() => appendChanges(branchId, events)), shop.accountId);

test("a terminal, a staff member and the owner each hear a branch's events, with their cursors", async () => {
  const shop = await createRestaurant(server);
  const greetings = [shop.terminal, shop.kitchen].map(({ token }) => ({ token }));
  greetings.push({ token: shop.owner.token, branchId: shop.branch.id });
  const listeners = await Promise.all(greetings.map((greeting) => connect(greeting)));
  const lines = [{ itemId: shop.items.burger.id, qty: 1 }];
  const order = await shop.cashier.post('/orders', { branchId: shop.branch.id, type: 'takeaway', lines });
  await shop.cashier.post(`/orders/${order.id}/send`, {});

  for (const { messages, types } of listeners) {
    await expect.poll(types).toEqual(['ready', 'order.updated', 'order.updated', 'ticket.created']);
    const [{ head }, ...events] = messages;
    expect(events.map(({ cursor, more }) => [cursor - head, more])).toEqual([
      [1, undefined],
      [2, true],
      [3, undefined],
    ]);
  }
});

test('a socket hears no other branch or account, and nothing that was rolled back', async () => {
  const [shop, stranger] = [await createRestaurant(server), await createRestaurant(server)];
  const { types } = await connect({ token: shop.terminal.token });
  await append(shop, [{ type: 'other.branch' }], { branchId: shop.otherBranch.id });
  await append(stranger, [{ type: 'other.account' }]);
  const failing = async () => {
    await appendChanges(shop.branch.id, [{ type: 'rolled.back' }]);
    throw new Error('Undone');
  };
  await expect(server.run(() => transaction(failing), shop.accountId)).rejects.toThrow('Undone');
  await append(shop, [{ type: 'own' }]);
  await expect.poll(types).toEqual(['ready', 'own']);
});

test('an owner who names no branch hears all of their own, and is told whose each event is', async () => {
  const [shop, stranger] = [await createRestaurant(server), await createRestaurant(server)];
  const { messages } = await connect({ token: shop.owner.token });
  await append(stranger, [{ type: 'other.account' }]);
  await append(shop, [{ type: 'first' }]);
  await append(shop, [{ type: 'second' }], { branchId: shop.otherBranch.id });
  await expect
    .poll(() => messages)
    .toEqual([
      { type: 'ready' },
      { type: 'first', cursor: expect.any(Number), branchId: shop.branch.id },
      { type: 'second', cursor: expect.any(Number), branchId: shop.otherBranch.id },
    ]);
});

test('a bad greeting is closed with its reason', async () => {
  const [shop, stranger] = [await createRestaurant(server), await createRestaurant(server)];
  const reasonFor = async (greeting) => (await connect(greeting)).closed;
  expect(await reasonFor('not JSON')).toBe('4401 invalid_input');
  expect(await reasonFor({ token: 'wrong' })).toBe('4401 unauthorized');
  expect(await reasonFor({ token: stranger.owner.token, branchId: shop.branch.id })).toBe('4401 not_found');
  expect(await reasonFor({ token: shop.cashier.token, branchId: shop.otherBranch.id })).toBe(
    '4401 forbidden',
  );
  expect((await server.client().request('GET', '/events')).status).toBe(426);
});

test.each([
  ['its token is revoked', 'cashier', (shop) => shop.cashier.post('/auth/logout', {})],
  ['its staff member is removed', 'cashier', (shop) => shop.owner.delete(`/staff/${shop.cashier.id}`)],
  [
    'its staff member moves to another branch',
    'cashier',
    (shop) => shop.owner.patch(`/staff/${shop.cashier.id}`, { branchIds: [shop.otherBranch.id] }),
  ],
  ['its terminal is released', 'terminal', (shop) => shop.owner.delete(`/terminals/${shop.terminal.id}`)],
])('a socket closes when %s', async (_, holder, revoke) => {
  const shop = await createRestaurant(server);
  const revoked = await connect({ token: shop[holder].token });
  const bystander = await connect({ token: shop.owner.token, branchId: shop.branch.id });
  await revoke(shop);
  expect(await revoked.closed).toBe('4401 unauthorized');
  await append(shop, [{ type: 'later' }]);
  await expect.poll(bystander.types).toContain('later');
});

test('a socket that does not read is dropped, and the others go on', async () => {
  const shop = await createRestaurant(server);
  const [slow, brisk] = [
    await connect({ token: shop.terminal.token }),
    await connect({ token: shop.kitchen.token }),
  ];
  slow.socket.pause();
  const sent = 150;
  for (let count = 1; count <= sent; count += 1) {
    await Promise.all([
      once(brisk.socket, 'message'),
      append(shop, [{ type: 'bulk', filler: 'x'.repeat(200_000) }]),
    ]);
  }
  slow.socket.resume();
  expect(await slow.closed).toBe('1006');
  expect(slow.messages.length).toBeLessThan(sent);
  expect(brisk.messages).toHaveLength(sent + 1);
});

test('a socket that never greets, or has gone silent, is dropped', async () => {
  const shop = await createRestaurant(server);
  const [mute, greeted] = [await connect(null), await connect({ token: shop.terminal.token })];
  server.run(() => dropSilentSockets(performance.now() + 11_000));
  expect(await mute.closed).toBe('1006');
  greeted.socket.send('{"type":"ping"}');
  await expect.poll(greeted.types).toEqual(['ready', 'pong']);
  server.run(() => dropSilentSockets(performance.now() + 61_000));
  expect(await greeted.closed).toBe('1006');
});

test('events written by several processes reach each socket once, in order', async () => {
  const shop = await createRestaurant(server);
  const second = await startTestServer({ sharing: server });
  onTestFinished(() => second.close());
  const listeners = await Promise.all(
    [server, second].map((on) => connect({ token: shop.terminal.token }, on)),
  );
  const write = (index) => append(shop, [{ type: 'a' }, { type: 'b' }], { on: index % 2 ? server : second });
  // Two SQLite connections in one thread cannot wait for each other, so only PostgreSQL's writes race.
  if (server.config.databaseUrl) await Promise.all(Array.from({ length: 40 }, (_, index) => write(index)));
  else for (let index = 0; index < 40; index += 1) await write(index);

  for (const { messages } of listeners) {
    await expect.poll(() => messages.length).toBe(81);
    const [{ head }, ...events] = messages;
    expect(events.map(({ cursor }) => cursor - head)).toEqual(events.map((_, index) => index + 1));
  }
});

if (process.env.TEST_DATABASE_URL) {
  test('a notice tells other processes how far the log has got', async () => {
    const { createRelay } = await import('./relay.js');
    const shop = await createRestaurant(server);
    const heads = new Map();
    const relay = createRelay({ databaseUrl: server.config.databaseUrl, onHead: heads.set.bind(heads) });
    onTestFinished(relay.close);
    await relay.keepOpen();
    const cursor = await append(shop, [{ type: 'a' }]);
    await expect.poll(() => heads.get(`${shop.accountId} ${shop.branch.id}`)).toBe(cursor);
  });
}

test('pruning removes only what is more than a day old, however much that is', async () => {
  const shop = await createRestaurant(server);
  await server.run(
    () =>
      transaction(async () => {
        for (let count = 0; count < 1200; count += 1) await appendChanges(shop.branch.id, [{ type: 'old' }]);
      }),
    shop.accountId,
  );
  server.clock.advance(23 * 3_600_000);
  const cursor = await append(shop, [{ type: 'recent' }]);
  server.clock.advance(2 * 3_600_000);
  await server.runJob('changes.prune');
  const left = await server.run(() => db().selectFrom('changes').select('cursor').execute(), shop.accountId);
  expect(left).toEqual([{ cursor }]);
});
