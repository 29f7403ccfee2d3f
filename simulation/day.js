import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { eventTexts } from '../server/changes/read.js';
import { checkBooks, checkTerminal } from './checks.js';
import { createDevice } from './device.js';
import { MISHAP_WEIGHTS, mishapsOf } from './mishaps.js';
import { OPENING_MS } from './restaurant.js';
import { createScheduler } from './scheduler.js';
import { startSimulatedServer } from './server.js';
import { doSomething } from './staff.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const RUSH_MS = 5 * MINUTE_MS;
const ACTIONS_PER_RUSH = 70;
const MISHAPS_PER_RUSH = 7;
const TABLES = [
  'orders',
  'payments',
  'reviews',
  'changes',
  'stockMovements',
  'stockItems',
  'salesTotals',
  'cashMoves',
  'loyaltyEntries',
  'pointBalances',
];

async function ask(world, token, url, data) {
  const headers = { authorization: `Bearer ${token}` };
  const answer = await world.server.request({ method: data ? 'post' : 'get', url, data, headers });
  assert.equal(answer.status, 200, `${url} answered ${JSON.stringify(answer.data)}`);
  return answer.data;
}

async function waitUntil(world, holds) {
  for (let tries = 0; tries < 60 && !holds(); tries += 1) await world.scheduler.runFor(10_000);
}

async function rush(world, { withRestore }) {
  const { scheduler, random, server, devices, restaurant } = world;
  const mishaps = mishapsOf(world);
  await waitUntil(world, server.isUp);
  await server.runJob('changes.prune');
  const [{ id: terminalId, token }] = restaurant.terminals;
  world.managerToken = (
    await ask(world, token, '/auth/pin', { terminalId, pin: restaurant.pins.manager })
  ).token;

  const during = (run) => scheduler.after(random.between(0, RUSH_MS), run);
  for (let count = 0; count < ACTIONS_PER_RUSH; count += 1) during(() => world.act(random.pick(devices)));
  for (let count = 0; count < MISHAPS_PER_RUSH; count += 1)
    during(() => mishaps[random.weighted(MISHAP_WEIGHTS)]());
  if (withRestore) {
    await server.backUp();
    during(() => mishaps.serverRestart(() => world.tally('restores') && server.restore()));
  }
  await scheduler.runFor(RUSH_MS);
}

async function readBooks(world) {
  const rows = {};
  for (const table of TABLES) rows[table] = await world.server.rows(table);
  return {
    ...rows,
    orders: rows.orders.map(({ document }) => JSON.parse(document)),
    reviews: rows.reviews.map((review) => ({ ...review, detail: JSON.parse(review.detail) })),
    events: rows.changes.flatMap(eventTexts).map((text) => JSON.parse(text)),
    saved: world.devices.flatMap(({ saved }) => [...saved.values()]),
    snapshot: await ask(world, world.restaurant.terminals[0].token, '/sync/snapshot'),
    menu: await ask(
      world,
      world.restaurant.terminals[0].token,
      `/branches/${world.restaurant.branchId}/menu`,
    ),
  };
}

/** With the faults over, everything must settle by itself, and be on each terminal's disk. */
async function closeAndCheck(world) {
  const { scheduler, devices } = world;
  world.faultRate = 0;
  const isSettled = (device) => device.isOn() && device.state().online && device.state().pending.length === 0;
  await waitUntil(world, () => devices.every((device) => !device.link.partitioned && isSettled(device)));
  await scheduler.runFor(90_000);
  const books = await readBooks(world);
  for (const device of devices) checkTerminal(device, books);
  checkBooks(books);
  return books;
}

/** Cash that a terminal has stored is on its screen exactly once while the order is there, whatever arrives. */
function watchPayments(world) {
  const shownBy = new WeakMap();
  return (device, { orders, pending }) => {
    if (shownBy.get(device) === orders) return;
    shownBy.set(device, orders);
    const cash = pending.filter(
      ({ type, seq, orderId }) => type === 'payment.cash' && seq && orders[orderId],
    );
    for (const { data } of cash) {
      const copies = Object.values(orders).flatMap(({ payments }) =>
        payments.filter(({ id }) => id === data.paymentId),
      );
      if (copies.length !== 1)
        world.fail(
          `Terminal ${device.terminal.letter} shows payment ${data.paymentId} ${copies.length} times`,
        );
    }
  };
}

/** Plays three rushes and checks the books. Throws on a fault, else returns `{digest, counts}`. */
export async function simulateDay(restaurant, random) {
  const counts = {};
  const failures = [];
  const world = {
    restaurant,
    random,
    scheduler: createScheduler(OPENING_MS),
    faultRate: random.pick([0.3, 1, 1, 2]),
    tally: (name, count = 1) => (counts[name] = (counts[name] ?? 0) + count),
    fail: (message) => failures.push(message),
    act: (device) => void doSomething(world, device),
  };
  world.onTerminalState = watchPayments(world);
  world.server = await startSimulatedServer(world);
  try {
    world.devices = restaurant.terminals.map((terminal) => createDevice(world, terminal));
    world.devices.forEach((device) => device.switchOn());
    await rush(world, {});
    // Now and then the shop stays shut for days, so that queues and the change log get pruned.
    world.scheduler.skip(random.chance(0.2) ? 100 * HOUR_MS : 5 * HOUR_MS);
    await rush(world, { withRestore: random.chance(0.2) });
    await waitUntil(world, world.server.isUp);
    world.scheduler.skip(random.pick([6, 15]) * HOUR_MS);
    await rush(world, {});
    const { orders, saved, reviews } = await closeAndCheck(world);
    world.tally('orders', orders.length);
    world.tally('commands', saved.length);
    for (const { reason, detail } of reviews)
      world.tally(
        `review${counts.restores ? ' on a day with a restore' : ''}: ${[reason, detail.command?.type, detail.code].join(' ').trim()}`,
      );
    return { counts, digest: createHash('sha256').update(JSON.stringify(orders)).digest('hex').slice(0, 12) };
  } finally {
    await world.server.remove();
    assert.equal(failures.length, 0, failures[0]);
  }
}
