import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { buildServer } from '../server/app.js';
import { restoreBackup } from '../server/backup/restore.js';
import { writeBackup } from '../server/backup/snapshotFile.js';
import { acceptSocket } from '../server/changes/sockets.js';
import { loadConfig } from '../server/config.js';
import { acrossAccounts, db } from '../server/db/index.js';
import { SETTINGS } from './restaurant.js';

/** The real server on virtual time, called without a port. */
export async function startSimulatedServer({ restaurant, scheduler, tally, fail }) {
  const dataDir = await mkdtemp(path.join(path.dirname(restaurant.databaseFile), 'seed-'));
  const config = loadConfig({ ...SETTINGS, DATA_DIR: dataDir, LOG_LEVEL: 'error' });
  const backupFile = path.join(dataDir, 'backup.sqlite');
  const sockets = new Set();
  let app = null;
  let statementsUntilOutage = Infinity;

  const outages = {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if ((statementsUntilOutage -= 1) !== 0) return result;
      tally('database failures');
      throw Object.assign(new Error('Simulated outage'), { code: 'SQLITE_IOERR' });
    },
  };

  function watchLog(line) {
    const { err, msg } = JSON.parse(line);
    if (err?.message !== 'Simulated outage') fail(`The server logged: ${msg}\n${err?.stack ?? ''}`);
  }

  const server = {
    isUp: () => app !== null,
    run: (work) => app.run(work, restaurant.accountId),
    rows: (table) => server.run(() => db().selectFrom(table).selectAll().execute()),
    runJob: (name) => app.jobs.runNow(name),
    backUp: () => writeBackup(config, backupFile),
    restore: () => restoreBackup(config, backupFile),

    async start() {
      app = await buildServer({ config, clock: scheduler, logStream: { write: watchLog } });
      // Power cuts are not simulated, and waiting for the disk would be most of a seed's time.
      await app.run(() => acrossAccounts(() => sql`pragma synchronous = off`.execute(db())));
      const { database } = app.runtime;
      database.kysely = database.kysely.withPlugin(outages);
    },

    async stop() {
      const closing = app;
      app = null;
      sockets.forEach((socket) => socket.terminate());
      await closing?.close();
    },

    /** With `failAtStatement`, the database fails that far into the request. */
    async request({ method = 'get', url, params, data, headers }, failAtStatement = Infinity) {
      statementsUntilOutage = failAtStatement;
      const query = params && Object.fromEntries(new URLSearchParams(params));
      const response = await app.inject({ method, url, query, headers, payload: data });
      statementsUntilOutage = Infinity;
      return { status: response.statusCode, data: response.json() };
    },

    accept(socket) {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
      app.run(() => acceptSocket(socket));
    },

    async remove() {
      await server.stop();
      await rm(dataDir, { recursive: true });
    },
  };
  await copyFile(restaurant.databaseFile, config.sqliteFile);
  await server.start();
  return server;
}
