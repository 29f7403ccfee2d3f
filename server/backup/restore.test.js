import { readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { loadConfig } from '../config.js';
import { acrossAccounts, db } from '../db/index.js';
import { BUSY_WAIT_MS, GATHER_WAIT_MS } from '../sync/resend.js';
import { recentSales } from '../sync/testing/books.js';
import { startTill } from '../sync/testing/till.js';
import { createRestaurant, startTestServer } from '../testing/index.js';
import { restoreBackup } from './restore.js';
import { backupFolder, writeBackup } from './snapshotFile.js';

const DAY_MS = 86_400_000;

/** A running SQLite install, whichever database the other tests use. */
async function openInstall(...roles) {
  const server = await startTestServer({ env: { DATABASE_URL: '' } });
  const shop = await createRestaurant(server);
  await shop.owner.delete(`/terminals/${shop.terminal.id}`);
  const tills = [];
  onTestFinished(async () => {
    await Promise.all(tills.map((till) => till.stop()));
    await server.close();
  });
  for (const role of roles) tills.push(await startTill(server, shop, { role }));
  const file = path.join(server.config.dataDir, 'test-backup.sqlite');
  return {
    ...{ server, shop, tills, file, items: shop.items },
    backUp: () => writeBackup(server.config, file),
    restore: () => restoreBackup(server.config, file),
    rows: (table) => server.run(() => db().selectFrom(table).selectAll().execute(), shop.accountId),
    syncAll: () => Promise.all(tills.map((till) => till.sync())),
  };
}

const essence = (rows) =>
  rows
    .map(({ document }) => JSON.parse(document))
    .map(({ id, number, status, kitchenStatus, total, paid }) => ({
      id,
      number,
      status,
      kitchenStatus,
      total,
      paid,
    }))
    .sort((a, b) => a.number - b.number);

test('back up, sell, restore: terminals resend in the first order, and the totals are whole', async () => {
  const { shop, tills, items, backUp, restore, rows, syncAll } = await openInstall(
    'cashier',
    'cashier',
    'kitchen',
  );
  const [waiter, counter, kitchen] = tills;
  const settle = async () => {
    await syncAll();
    await syncAll();
  };
  await counter.sell([items.water]);
  await settle();
  await backUp();

  // Each step builds on another terminal's, so no terminal's commands can be replayed alone.
  for (const [opener, payer] of [tills, [counter, waiter]]) {
    const orderId = await opener.open([items.burger], { table: shop.tables.T1 });
    await opener.send(orderId);
    await settle();
    const lineIds = kitchen.order(orderId).lines.map(({ id }) => id);
    await kitchen.dispatch('kitchen.bump', orderId, { lineIds, status: 'ready' });
    await payer.payCash(orderId);
    await settle();
  }
  const before = { orders: essence(await rows('orders')), sales: await recentSales(shop) };
  expect(before.orders).toHaveLength(3);

  for (const till of tills) await till.goOffline();
  await restore();
  expect(await rows('orders')).toHaveLength(1);
  await settle();

  expect({ orders: essence(await rows('orders')), sales: await recentSales(shop) }).toEqual(before);
  expect(await rows('payments')).toHaveLength(3);
  expect(await rows('stockMovements')).toHaveLength(2);
  expect(await rows('reviews')).toEqual([]);
  const tickets = Object.values(kitchen.state().orders).flatMap((order) => order.tickets);
  expect(tickets).toMatchObject([{ printedAt: expect.any(Number) }, { printedAt: expect.any(Number) }]);
});

test('connected terminals notice a restore by themselves, and get the restored menu', async () => {
  const { shop, tills, items, backUp, restore, rows } = await openInstall('cashier');
  const [till] = tills;
  const colaPrice = ({ menu }) => menu.items.find(({ id }) => id === items.cola.id).price;
  await backUp();
  await shop.owner.patch(`/items/${items.cola.id}`, { price: 900 });
  await till.sell([items.burger]);
  await till.until((state) => colaPrice(state) === 900 && state.waitingCount === 0);

  await restore();
  await till.until((state) => colaPrice(state) === 750);
  await expect.poll(() => rows('orders')).toMatchObject([{ status: 'paid' }]);
});

test('a terminal that is switched off holds the others up for a moment, and resends later', async () => {
  const { server, tills, items, backUp, restore, rows, syncAll } = await openInstall('cashier', 'cashier');
  const [present, absent] = tills;
  await backUp();
  for (const till of tills) await till.sell([items.cola]);
  await syncAll();
  await absent.goOffline();
  await restore();

  await expect.poll(() => rows('gatheredCommands')).toHaveLength(3);
  // So that a slow machine does not use the wait up.
  server.clock.advance(-10 * 60_000);
  await present.restart();
  await present.sell([items.water]);
  await expect.poll(() => rows('gatheredCommands')).toHaveLength(6);
  expect(await rows('orders')).toEqual([]);

  server.clock.advance(10 * 60_000 + GATHER_WAIT_MS);
  await present.sync();
  expect(await rows('orders')).toHaveLength(2);
  await absent.sync();
  expect(await rows('orders')).toHaveLength(3);
});

/** A restore that the waiter's terminal misses, though the counter took the cash for its order. */
async function restoreWithoutOpener() {
  const install = await openInstall('cashier', 'cashier');
  const { server, tills, items, rows } = install;
  const [waiter, counter] = tills;
  await install.backUp();
  await counter.sell([items.water]);
  await counter.sync();
  const orderId = await waiter.open([items.burger]);
  await waiter.sync();
  await counter.sync();
  await counter.payCash(orderId);
  await counter.sync();
  await waiter.goOffline();
  await install.restore();
  await expect.poll(async () => (await rows('gatheredCommands')).length).toBeGreaterThan(0);
  server.clock.advance(30 * 60_000);
  await expect.poll(() => rows('gatheredCommands')).toHaveLength(1);
  return { ...install, waiter, counter };
}

test('while nobody is working, a branch waits for the terminal whose orders the others need', async () => {
  const { rows, syncAll } = await restoreWithoutOpener();
  await syncAll();
  expect(await rows('orders')).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
  expect(await rows('reviews')).toEqual([]);
});

test('once new work has waited a minute, the branch goes on without that terminal', async () => {
  const { server, counter, items, rows } = await restoreWithoutOpener();
  await counter.sell([items.cola]);
  await expect.poll(() => rows('gatheredCommands')).toHaveLength(4);
  server.clock.advance(BUSY_WAIT_MS + 1000);
  await counter.sync();
  expect(await rows('orders')).toHaveLength(2);
  expect(await rows('payments')).toHaveLength(3);
  expect(await rows('reviews')).toMatchObject([{ reason: 'command_refused' }]);
});

test('changes too old for a terminal to have kept are reported as missing', async () => {
  const { server, tills, items, backUp, restore, rows } = await openInstall('cashier');
  const [till] = tills;
  await backUp();
  for (const days of [4, 0]) {
    await till.sell([items.cola]);
    await till.sync();
    await till.stop();
    server.clock.advance(days * DAY_MS);
    await till.restart();
  }
  await restore();
  await expect.poll(() => rows('reviews')).toMatchObject([{ reason: 'changes_missing' }]);
  expect(JSON.parse((await rows('reviews'))[0].detail)).toMatchObject({ fromSeq: 1, toSeq: 3 });
  expect(await rows('orders')).toHaveLength(1);
});

test('a backup taken during sales is one moment of the books, readable by its owner only', async () => {
  const { shop, items, file, backUp } = await openInstall();
  let selling = true;
  const sale = { branchId: shop.branch.id, type: 'takeaway', lines: [{ itemId: items.cola.id, qty: 1 }] };
  const sell = () => shop.owner.post('/orders', { ...sale, payments: [{ amount: 750 }] });
  await sell();
  const sales = (async () => {
    while (selling) await sell();
  })();
  await backUp();
  selling = false;
  await sales;

  const copy = new Database(file, { readonly: true });
  const [orders, payments] = ['orders', 'payments'].map((table) =>
    copy.prepare(`select count(*) from ${table}`).pluck().get(),
  );
  copy.close();
  expect(orders).toBeGreaterThan(0);
  expect(payments).toBe(orders);
  expect(statSync(file).mode & 0o077).toBe(0);
  await expect(backUp()).rejects.toMatchObject({ code: 'backup_exists' });
});

test('a file that is no backup changes nothing, and what a restore replaces is kept', async () => {
  const { server, tills, items, file, backUp, restore, rows } = await openInstall('cashier');
  await backUp();
  await tills[0].sell([items.cola]);
  await tills[0].sync();
  await tills[0].stop();
  const junk = path.join(server.config.dataDir, 'junk');
  for (const content of ['', 'Not a database. '.repeat(100)]) {
    writeFileSync(junk, content);
    await expect(restoreBackup(server.config, junk)).rejects.toMatchObject({ code: 'backup_damaged' });
  }
  expect(await rows('orders')).toHaveLength(1);

  const { keptAs, isSameSecret } = await restore();
  expect([await rows('orders'), isSameSecret]).toEqual([[], true]);
  await restoreBackup(server.config, keptAs);
  expect(await rows('orders')).toHaveLength(1);
  const otherSecret = { ...server.config, secretKey: 'x'.repeat(32) };
  expect((await restoreBackup(otherSecret, file)).isSameSecret).toBe(false);
});

test('a damaged database is moved aside and restored', async () => {
  const { server, shop, backUp, restore } = await openInstall();
  await backUp();
  await server.stop();
  writeFileSync(server.config.sqliteFile, 'Damaged. '.repeat(1000));
  expect((await restore()).keptAs).toContain('damaged');
  await server.start();
  expect((await shop.owner.get('/branches')).data).toHaveLength(2);
});

test('the daily backup runs once a day and keeps seven', async () => {
  const { server } = await openInstall();
  server.clock.set(Date.UTC(2040, 0, 1, 3));
  for (let run = 0; run < 18; run += 1) {
    await server.runJob('backup.daily');
    server.clock.advance(DAY_MS / 2);
  }
  const days = [3, 4, 5, 6, 7, 8, 9].map((day) => `daily-2040-01-0${day}.sqlite`);
  expect(readdirSync(backupFolder(server.config)).sort()).toEqual(days);
});

test('a backup moves every table to another install, PostgreSQL included, where work goes on', async () => {
  const { server, shop, tills, items, file, backUp } = await openInstall('cashier');
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const form = new FormData();
  form.set('file', new Blob([photo]), 'photo.png');
  await shop.owner.post('/images', form);
  const customer = await shop.owner.post('/customers', { name: 'مكتب القطعة 4', phone: '50000001' });
  await tills[0].sell([items.burger], { customer });
  await tills[0].sync();
  await backUp();

  const env = { SECRET_KEY: server.config.secretKey };
  const moved = await startTestServer({ env });
  onTestFinished(moved.close);
  const config = loadConfig({ ...moved.env, ...env });
  await restoreBackup(config, file);

  const everything = (install, table) =>
    install.run(async () => {
      const rows = await acrossAccounts(() => db().selectFrom(table).selectAll().execute());
      return rows.map((row) => JSON.stringify(row)).sort();
    });
  const tables = await server.run(() => acrossAccounts(() => db().introspection.getTables()));
  const changedByRestore = ['branches', 'terminals', 'terminal_sign_ins', 'changes'];
  const compared = tables.map(({ name }) => name).filter((name) => !changedByRestore.includes(name));
  expect(compared).toEqual(expect.arrayContaining(['orders', 'images', 'staff']));
  for (const table of compared)
    expect(await everything(moved, table), table).toEqual(await everything(server, table));

  const { id: terminalId, token } = tills[0].terminal;
  const cashier = moved.client(
    (await moved.client(token).post('/auth/pin', { terminalId, pin: shop.pins.cashier })).token,
  );
  const lines = [{ itemId: items.cola.id, qty: 1 }];
  expect((await cashier.post('/orders', { branchId: shop.branch.id, type: 'takeaway', lines })).number).toBe(
    2,
  );
  if (config.databaseUrl)
    await expect(restoreBackup(config, file)).rejects.toMatchObject({ code: 'database_not_empty' });
});
