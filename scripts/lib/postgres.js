import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort, startService } from './processes.js';
import { findPostgresFolder } from './programs.js';

const NOBODY = { uid: 65534, gid: 65534 };
const FAST_SETTINGS = ['fsync=off', 'synchronous_commit=off', 'full_page_writes=off'];

export function postgresProgram(name) {
  const folder = findPostgresFolder();
  if (!folder)
    throw new Error('PostgreSQL is not installed. Install it, or set POSTGRES_BIN to its bin folder.');
  return path.join(folder, name);
}

/**
 * A throwaway PostgreSQL on loopback. With `durable` it keeps the default settings, so that every commit
 * reaches the disk. `stop` and `start` keep its data and port; `remove` ends it for good.
 */
export async function startPostgres({ durable = false } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'cloud-pos-postgres-'));
  const port = await freePort();
  const urlOf = (database) => `postgres://postgres@127.0.0.1:${port}/${database}`;

  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? NOBODY : null;
  if (owner) await chown(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  await promisify(execFile)(
    postgresProgram('initdb'),
    ['-D', folder, '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync'],
    options,
  );

  const settings = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    ...(durable ? [] : FAST_SETTINGS),
  ];
  let service;
  const start = async () => {
    service = await startService(
      postgresProgram('postgres'),
      ['-D', folder, ...settings.flatMap((setting) => ['-c', setting])],
      { ...options, isReady: (output) => output.includes('ready to accept connections') },
    );
  };
  // SIGINT is the "fast" shutdown, which drops open connections instead of waiting for them.
  const stop = () => service.stop('SIGINT');

  async function createDatabase() {
    const name = `pos_${randomUUID().replaceAll('-', '')}`;
    const admin = new pg.Client(urlOf('postgres'));
    await admin.connect();
    await admin.query(`create database ${name}`).finally(() => admin.end());
    return urlOf(name);
  }

  async function remove() {
    await stop();
    await rm(folder, { recursive: true, force: true });
  }

  await start();
  return { url: urlOf('postgres'), createDatabase, stop, start, remove };
}
