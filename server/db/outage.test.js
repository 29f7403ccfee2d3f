import { once } from 'node:events';
import net from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createAccount, startTestServer } from '../testing/index.js';
import { createTestStorage } from '../testing/storage.js';
import { acrossAccounts, db } from './index.js';

const QUIET = { LOG_LEVEL: 'silent' };

/** A server whose line to PostgreSQL runs through a relay that the test can cut. */
async function serverWithLineToCut() {
  const storage = await createTestStorage();
  const url = new URL(storage.env.DATABASE_URL);
  const target = { host: url.hostname, port: url.port };
  const sockets = new Set();
  let isCut = false;
  const relay = net.createServer((near) => {
    if (isCut) return near.destroy();
    const far = net.connect(target);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    return near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = relay.address().port;

  const server = await startTestServer({ sharing: storage, env: { ...QUIET, DATABASE_URL: url.href } });
  onTestFinished(async () => {
    await server.close();
    relay.close();
    await storage.remove();
  });
  function setBroken(isBroken) {
    isCut = isBroken;
    if (isCut) for (const socket of sockets) socket.destroy();
  }
  return { server, setBroken };
}

async function serverWithDiskToFill() {
  const server = await startTestServer({ env: QUIET });
  onTestFinished(() => server.close());
  const limitPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(db());
  const setBroken = (isBroken) => server.run(() => acrossAccounts(() => limitPages(isBroken ? 1 : 1e6)));
  return { server, setBroken };
}

test('while the database fails the answer is 503, and the same request works once it is back', async () => {
  const start = process.env.TEST_DATABASE_URL ? serverWithLineToCut : serverWithDiskToFill;
  const { server, setBroken } = await start();
  const { owner } = await createAccount(server);
  const addBrand = (number) => owner.request('POST', '/brands', { id: `b${number}`, name: 'ب'.repeat(120) });

  await setBroken(true);
  // A full SQLite file still has room in its last pages.
  let number = 0;
  let answer;
  do answer = await addBrand((number += 1));
  while (answer.status === 200 && number < 50);
  expect(answer).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect(answer.headers.get('retry-after')).toBe('2');

  await setBroken(false);
  await expect.poll(async () => (await addBrand(number)).status).toBe(200);
  expect((await owner.get('/brands')).data).toHaveLength(number);
});
