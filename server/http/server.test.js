import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createRestaurant, startTestServer } from '../testing/index.js';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';
const logLines = [];
let server;
let shop;

beforeAll(async () => {
  const logStream = { write: (line) => logLines.push(line) };
  server = await startTestServer({ env: { LOG_LEVEL: 'debug' }, logStream });
  shop = await createRestaurant(server);
});
afterAll(() => server.close());

test('a body past the size or nesting limit is refused, and says which', async () => {
  const nested = Array.from({ length: 16 }).reduce((inner) => [inner], []);
  await expect(shop.owner.post('/brands', { name: 'Deep', nested })).rejects.toThrow('nested more than 16');
  const headers = { authorization: `Bearer ${shop.owner.token}` };
  const payload = { name: 'x'.repeat(1024 * 1024) };
  const answer = await server.app.inject({ method: 'POST', url: '/brands', headers, payload });
  expect([answer.statusCode, answer.json().code]).toEqual([413, 'too_large']);
});

test('an unknown route and a broken address answer in the one error shape', async () => {
  await expect(shop.owner.get('/nothing')).rejects.toMatchObject({ status: 404, code: 'not_found' });
  await expect(shop.owner.get('/items/%ff')).rejects.toMatchObject({ status: 400, code: 'invalid_input' });
});

test('a request labelled as JSON may have no body', async () => {
  const asJson = { 'content-type': 'application/json' };
  expect(await shop.owner.delete(`/tables/${shop.tables.T1.id}`, undefined, asJson)).toHaveProperty(
    'archivedAt',
  );
});

test('answers carry security headers that still let a screen on plain HTTP work', async () => {
  const { status, headers } = await fetch(`${server.url}/health`, { method: 'HEAD' });
  expect(status).toBe(200);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

test('the log is JSON, and holds no password, PIN, token or search even at debug level', async () => {
  const anyone = server.client();
  await anyone.request('POST', '/auth/login', { email: shop.email, password: 'a mistyped password' });
  await anyone.request('POST', '/auth/login', Buffer.from('{"password": a mistyped password}'), {
    'content-type': 'application/json',
  });
  await shop.terminal.request('POST', '/auth/pin', { terminalId: shop.terminal.id, pin: '975310' });
  await shop.owner.get('/items?q=private-search');

  await expect.poll(() => logLines.map((line) => JSON.parse(line).route)).toContain('GET /items');
  const log = logLines.map((line) => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0 })).join('\n');
  expect(log).toContain('pin_wrong');
  const secrets = [shop.password, shop.owner.token, shop.terminal.token, server.config.secretKey];
  for (const secret of [...secrets, 'mistyped', '975310', 'private-search'])
    expect(log).not.toContain(secret);
});

test('the web app is served compressed, cached by its hash, and for any page address', async () => {
  const webRoot = path.join(server.config.dataDir, 'web');
  mkdirSync(webRoot);
  writeFileSync(path.join(webRoot, 'index.html'), '<title>Till</title>');
  writeFileSync(path.join(webRoot, BUNDLE), 'start()');
  writeFileSync(path.join(webRoot, `${BUNDLE}.gz`), gzipSync('start()'));
  const web = await startTestServer({ sharing: server, config: { webRoot } });
  const get = (address, headers) => web.client().request('GET', address, undefined, headers);

  const bundle = await get(`/${BUNDLE}`);
  expect([`${bundle.body}`, bundle.headers.get('content-encoding')]).toEqual(['start()', 'gzip']);
  expect(bundle.headers.get('cache-control')).toContain('immutable');
  for (const address of ['/', '/some/screen']) {
    const page = await get(address, { accept: 'text/html' });
    expect([`${page.body}`, page.headers.get('cache-control')]).toEqual(['<title>Till</title>', 'no-cache']);
  }
  expect((await get('/gone.js')).status).toBe(404);
  expect((await get('/..%2fsecret.key')).status).toBeGreaterThanOrEqual(400);
  await web.close();
});
