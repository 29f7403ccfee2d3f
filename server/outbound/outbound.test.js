import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { withRuntime } from '../runtime.js';
import { isPublicAddress, requireAllowedUrl } from './addresses.js';
import { callOutside } from './client.js';

const guarded = (work) => withRuntime({ config: { allowPrivateHosts: false } }, work);
const allowed = (work) => withRuntime({ config: { allowPrivateHosts: true } }, work);

const ANSWERS = {
  '/fine': (response) => response.end('{"fine":true}'),
  '/moved': (response) => response.writeHead(307, { location: '/fine' }).end(),
  '/huge': (response) => response.end('x'.repeat(2_000_000)),
  '/unfinished': (response) => response.write('{'),
  '/dropped': (response) => response.destroy(),
};
let seen, port;
const standIn = createServer((request, response) => {
  seen.push(request.url);
  ANSWERS[request.url](response);
});
const at = (path, host = '127.0.0.1') => `http://${host}:${port}${path}`;

beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  port = standIn.address().port;
});
beforeEach(() => {
  seen = [];
});
afterAll(() => standIn.close().closeAllConnections());

test('only addresses on the open internet count as public', () => {
  const inside = [
    ...['0.0.0.0', '10.1.2.3', '100.64.0.1', '127.0.0.1', '169.254.0.7', '172.16.0.1', '192.168.1.1'],
    ...['224.0.0.1', '255.255.255.255', '::', '::1', 'fe80::1', 'fd00::1', 'fec0::1', '::ffff:10.0.0.1'],
    ...['::7f00:1', '64:ff9b::a00:1', '2002:a00:1::1'],
  ];
  expect(inside.filter(isPublicAddress)).toEqual([]);
  const outside = ['11.0.0.1', '172.32.0.1', '2a00::1', '::ffff:11.0.0.1'];
  expect(outside.filter(isPublicAddress)).toEqual(outside);
});

test.each([
  ['https://pay.example/v1', undefined],
  ['http://pay.example', 'url_insecure'],
  ['https://LOCALHOST.', 'url_private'],
  ['https://2130706433', 'url_private'],
  ['https://[::1]', 'url_private'],
  ['ftp://pay.example', 'url_invalid'],
  ['https://user:secret@pay.example', 'url_invalid'],
  ['pay.example', 'url_invalid'],
])('saving the address %s gives %s', async (url, code) => {
  const refusal = await guarded(async () => requireAllowedUrl(url)).catch((error) => error);
  expect(refusal?.code).toBe(code);
});

test.each(['127.0.0.1', 'localhost'])('%s is reached only when the operator allows it', async (host) => {
  const call = () => callOutside(at('/fine', host));
  await expect(guarded(call)).rejects.toMatchObject({ code: 'address_private', wasSent: false });
  expect(seen).toEqual([]);
  expect(await allowed(call)).toEqual({ status: 200, body: { fine: true } });
});

test('a redirect is not followed', async () => {
  expect(await allowed(() => callOutside(at('/moved')))).toEqual({ status: 307, body: null });
  expect(seen).toEqual(['/moved']);
});

test.each([
  ['/huge', 'answer_too_large', 20_000],
  ['/dropped', 'connection_lost', 20_000],
  ['/unfinished', 'timeout', 200],
])('%s fails as %s, and may have had its effect', async (path, code, timeoutMs) => {
  const call = allowed(() => callOutside(at(path), { timeoutMs }));
  await expect(call).rejects.toMatchObject({ code, wasSent: true });
});
