import { setPlan } from '../accounts/accounts.js';
import { buildServer } from '../app.js';
import { loadConfig } from '../config.js';
import { apiClient } from '../http/client.js';
import { createTestStorage } from './storage.js';

/** Real time, plus whatever a test has skipped. */
function testClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(ms) {
      offsetMs += ms;
    },
    set(atMs) {
      offsetMs = atMs - Date.now();
    },
  };
}

/**
 * A real server on a free port and a fresh database. Jobs run only when the test asks.
 * `sharing` takes another test server, to act as a second process on its database and clock.
 */
export async function startTestServer({ env, config: overrides, sharing, logStream } = {}) {
  const storage = sharing ? { env: sharing.env, remove() {} } : await createTestStorage();
  const config = { ...loadConfig({ LOG_LEVEL: 'error', ...storage.env, ...env }), ...overrides };
  const clock = sharing?.clock ?? testClock();

  const server = {
    config,
    clock,
    env: storage.env,
    client: (token) => apiClient(() => server.url, token),
    run: (work, accountId) => server.app.run(work, accountId),
    setPlan: (accountId, plan) => server.run(() => setPlan(plan), accountId),
    runDueJobs: () => server.app.jobs.runDue(),
    runJob: (name) => server.app.jobs.runNow(name),
    async start() {
      server.app = await buildServer({ config, clock, logStream });
      const port = server.url ? Number(new URL(server.url).port) : 0;
      server.url = await server.app.listen({ host: '127.0.0.1', port });
    },
    async stop() {
      const closed = server.app.close();
      server.app.server.closeAllConnections();
      await closed;
    },
    async close() {
      await server.stop();
      await storage.remove();
    },
  };
  await server.start();
  return server;
}
