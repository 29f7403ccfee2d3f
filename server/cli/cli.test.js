import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { version } from '../config.js';
import { apiClient } from '../http/client.js';
import { createTestStorage } from '../testing/storage.js';

const BIN = fileURLToPath(new URL('main.js', import.meta.url));
const OWNER = { email: 'owner@example.org', password: 'a long password' };
const SLOW = { timeout: 180_000 };
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

let storage;
let launched;
beforeEach(async () => {
  storage = await createTestStorage();
  launched = [];
});
afterEach(async () => {
  await Promise.all(launched.map(({ stop }) => stop('SIGKILL')));
  await storage.remove();
});

function launch(args, env) {
  const child = spawn(process.execPath, [BIN, ...args], { env: { PORT: '0', ...storage.env, ...env } });
  const command = { output: '', stop: (signal) => (child.kill(signal), command.ended) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (command.output += text));
  command.ended = once(child, 'close').then(([code]) => ({ code, output: command.output }));
  launched.push(command);
  return command;
}

const run = (args, env) => launch(args, env).ended;

async function serve(name) {
  const command = launch([name]);
  await expect.poll(() => command.output, { timeout: 90_000 }).toMatch(/running at \S+\n/);
  const [, url] = /running at (\S+)/.exec(command.output);
  const logIn = async ({ email, password }) =>
    apiClient(url, (await apiClient(url).post('/auth/login', { email, password })).token);
  return Object.assign(command, { url, logIn });
}

async function expectOneLine(finished, words) {
  const { code, output } = await finished;
  expect({ code, lines: output.trim().split('\n') }).toEqual({
    code: 1,
    lines: [expect.stringContaining(words)],
  });
}

test('an operator starts, sets a plan, rescues an owner and stops', SLOW, async () => {
  const server = await serve('start');
  expect(server.output).toContain('HOST=0.0.0.0');
  const { token } = await apiClient(server.url).post('/auth/signup', OWNER);
  const owner = apiClient(server.url, token);

  expect((await run(['plan', 'Owner@Example.org', 'Enterprise'])).output).toContain('enterprise plan');
  expect(await owner.get('/session')).toMatchObject({ plan: 'enterprise' });
  await expectOneLine(run(['plan', 'nobody@example.org']), 'nobody@example.org');

  const [, password] = /is: (\S+)/.exec((await run(['reset-password', OWNER.email])).output);
  await expect(owner.get('/session')).rejects.toMatchObject({ status: 401 });
  await server.logIn({ ...OWNER, password });

  const elsewhere = { DATA_DIR: path.join(storage.env.DATA_DIR, 'second') };
  await expectOneLine(
    run(['start'], { ...elsewhere, PORT: new URL(server.url).port }),
    'is in use. Set PORT',
  );
  if (!onPostgres) await expectOneLine(run(['start']), 'Another cloud-pos is using');

  expect(await server.stop('SIGTERM')).toMatchObject({ code: 0 });
  await expectOneLine(run(['demo']), 'holds real accounts');
});

test('the demo keeps its data when it is killed, and finds its new stand-ins', SLOW, async () => {
  const readDemo = () => JSON.parse(readFileSync(path.join(storage.env.DATA_DIR, 'demo.json')));
  const first = await serve('demo');
  await (await first.logIn(readDemo())).post('/brands', { name: 'Kept' });
  await first.stop('SIGKILL');

  const second = await serve('demo');
  const { branchIds, pins, gatewayUrl } = readDemo();
  const owner = await second.logIn(readDemo());
  expect((await owner.get('/brands')).data.map(({ name }) => name)).toEqual(['Dhow Grill', 'Kept']);
  for (const branchId of branchIds) {
    const { items } = await owner.get(`/branches/${branchId}/menu`);
    expect(items).toHaveLength(25);
    expect(items[0].stockItemId).toEqual(expect.any(String));
    expect((await owner.get(`/branches/${branchId}/gateway`)).url).toContain(gatewayUrl);
  }
  const pairing = { branchId: branchIds[1], name: 'Till', deviceId: 'till' };
  const { terminalId, token } = await owner.post('/terminals/pair', pairing);
  const { staff } = await apiClient(second.url, token).post('/auth/pin', { terminalId, pin: pins.cashier });
  expect(staff.role).toBe('cashier');
  expect(await second.stop('SIGINT')).toMatchObject({ code: 0 });
});

test('the demo is not healthy before it has written demo.json', SLOW, async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  launch(['demo'], { PORT: String(port) });
  const health = async () => (await fetch(`http://127.0.0.1:${port}/health`)).status;
  await expect.poll(health, { timeout: 90_000, interval: 20 }).toBe(200);
  expect(JSON.parse(readFileSync(path.join(storage.env.DATA_DIR, 'demo.json'))).url).toContain(`:${port}`);
});

if (onPostgres) {
  test('a database that does not exist gets one line, without its address', async () => {
    const finished = run(['start'], { DATABASE_URL: `${storage.env.DATABASE_URL}_missing` });
    await expectOneLine(finished, 'Check DATABASE_URL');
    expect((await finished).output).not.toContain('postgres://');
  });
} else {
  test('--version and --help', async () => {
    expect(await run(['--version'])).toEqual({ code: 0, output: `${version}\n` });
    const { output } = await run(['--help']);
    for (const word of ['start', 'demo', 'bridge', 'test-print', 'backup', 'restore', 'plan', 'DATA_DIR']) {
      expect(output).toContain(`  ${word} `);
    }
  });

  test.each([
    [{ PORT: 'eighty' }, 'PORT must be a whole number'],
    [{ DATABASE_URL: 'mysql://127.0.0.1/pos' }, 'DATABASE_URL must look like'],
    [{ SECRET_KEY: 'short' }, 'SECRET_KEY must be at least 32'],
    [{ DATA_DIR: path.join(BIN, 'data') }, 'Cannot use the data folder'],
  ])('the setting %j gets one line', (env, words) => expectOneLine(run(['start'], env), words));

  test('a damaged database file gets one line and is left as it is', async () => {
    const file = path.join(storage.env.DATA_DIR, 'cloud-pos.sqlite');
    writeFileSync(file, 'not a database '.repeat(100));
    await expectOneLine(run(['start']), 'file is not a database');
    expect(readFileSync(file, 'utf8')).toBe('not a database '.repeat(100));
  });
}
