import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/index.js';
import { createJobRunner } from './runner.js';

let servers;
beforeAll(async () => {
  const first = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  // One SQLite file has one server, so there two runners share it.
  servers = [first, process.env.TEST_DATABASE_URL ? await startTestServer({ sharing: first }) : first];
});
afterAll(async () => {
  for (const server of new Set(servers.toReversed())) await server.close();
});

const runnersOf = (...jobs) => servers.map(({ app }) => createJobRunner(app.runtime, jobs));
const runAll = (runners) => Promise.all(runners.map((runner) => runner.runDue()));

test('a job runs once per interval, however many processes there are', async () => {
  let runs = 0;
  const runners = runnersOf({ name: 'count', everyMs: 3_600_000, run: () => (runs += 1) });
  await runAll(runners);
  await runAll(runners);
  expect(runs).toBe(1);
  servers[0].clock.advance(3_600_000);
  await runAll(runners);
  expect(runs).toBe(2);
});

test('a running job is left alone until its process has been silent for a minute', async () => {
  const finishers = [];
  const run = () => new Promise((resolve) => finishers.push(resolve));
  const [first, second] = runnersOf({ name: 'slow', everyMs: 1000, run });
  const running = [first.runDue()];
  await expect.poll(() => finishers).toHaveLength(1);

  servers[0].clock.advance(2000);
  await second.runDue();
  expect(finishers).toHaveLength(1);

  servers[0].clock.advance(60_000);
  running.push(second.runDue());
  await expect.poll(() => finishers).toHaveLength(2);
  for (const finish of finishers) finish();
  await Promise.all(running);
});

test('a failing job stops no other, and is tried again', async () => {
  const ran = [];
  const job = (name, outcome) => ({ name, everyMs: 600_000, run: () => outcome(ran.push(name)) });
  const [runner] = runnersOf(
    job('fails', () => Promise.reject(new Error('stop'))),
    job('works', () => {}),
  );
  await runner.runDue();
  servers[0].clock.advance(600_000);
  await runner.runDue();
  expect(ran.sort()).toEqual(['fails', 'fails', 'works', 'works']);
});
