import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createRestaurant, startTestServer } from '../testing/index.js';
import { changePlan } from './terminals.js';

const DAY_MS = 86_400_000;
let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const pair = ({ owner, branch }, rest) =>
  owner.post('/terminals/pair', { branchId: branch.id, name: 'Second', deviceId: randomUUID(), ...rest });

test('a Starter account is refused a second terminal, and can release the first from the refusal', async () => {
  const shop = await createRestaurant(server, { plan: 'starter' });
  const refusal = await pair(shop).catch((error) => error);
  expect(refusal).toMatchObject({
    status: 409,
    code: 'plan_limit',
    terminals: [{ id: shop.terminal.id, name: 'Till', branchName: 'Salmiya' }],
  });

  expect(await pair(shop, { releaseTerminalId: refusal.terminals[0].id })).toMatchObject({ letter: 'B' });
  await expect(shop.terminal.get('/session')).rejects.toMatchObject({
    status: 401,
    code: 'terminal_released',
  });
  await expect(shop.cashier.get('/session')).rejects.toMatchObject({ status: 401 });
});

test('devices that pair at the same moment cannot exceed the plan', async () => {
  const shop = await createRestaurant(server, { plan: 'professional' });
  const outcomes = await Promise.allSettled(Array.from({ length: 10 }, () => pair(shop)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(4);
  const { data } = await shop.owner.get('/terminals');
  expect(data.map(({ letter }) => letter).sort()).toEqual([...'ABCDE']);
});

test('a device that pairs again is a new terminal in its old seat', async () => {
  const shop = await createRestaurant(server, { plan: 'starter' });
  const [{ deviceId }] = (await shop.owner.get('/terminals')).data;
  const { terminalId } = await pair(shop, { deviceId });
  await shop.owner.patch(`/terminals/${terminalId}`, { name: 'Counter' });
  expect(terminalId).not.toBe(shop.terminal.id);
  expect((await shop.owner.get('/terminals')).data).toMatchObject([{ id: terminalId, name: 'Counter' }]);
});

test('an archived branch takes no terminal', async () => {
  const shop = await createRestaurant(server);
  await shop.owner.delete(`/branches/${shop.otherBranch.id}`);
  await expect(shop.pairTerminal(shop.otherBranch.id)).rejects.toMatchObject({ code: 'reference_unknown' });
});

test('letters go on past Z', async () => {
  const shop = await createRestaurant(server);
  const letters = [];
  for (let count = 0; count < 27; count += 1) letters.push((await pair(shop)).letter);
  expect(letters.slice(-3)).toEqual(['Z', 'AA', 'AB']);
});

test('a plan with fewer seats releases the terminals unseen longest', async () => {
  const shop = await createRestaurant(server);
  server.clock.advance(1000);
  const newer = await shop.pairTerminal();
  const released = await server.run(() => changePlan('starter'), shop.accountId);
  expect(released.map(({ id }) => id)).toEqual([shop.terminal.id]);
  expect((await shop.owner.get('/terminals')).data.map(({ id }) => id)).toEqual([newer.id]);
  expect((await shop.owner.get('/session')).plan).toBe('starter');
});

test('a terminal is released after 30 days unseen, and one in use is not', async () => {
  const shop = await createRestaurant(server);
  const inUse = await shop.pairTerminal();
  server.clock.advance(29 * DAY_MS);
  await inUse.get('/session');
  server.clock.advance(2 * DAY_MS);
  await server.runJob('terminals.releaseUnseen');
  await expect(shop.terminal.get('/session')).rejects.toMatchObject({ code: 'terminal_released' });
  expect(await inUse.get('/session')).toMatchObject({
    terminal: { letter: 'B' },
    branch: { currency: 'KWD' },
  });
});
