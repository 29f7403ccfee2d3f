import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function runAsAdmin(adminUrl, statement) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A fresh data folder, and a fresh database if TEST_DATABASE_URL names a PostgreSQL, as `{env, remove}`. */
export async function createTestStorage(adminUrl = process.env.TEST_DATABASE_URL) {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'cloud-pos-test-')), DATABASE_URL: '' };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (adminUrl) {
    await runAsAdmin(adminUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(adminUrl), { pathname: name }).href;
  }
  return {
    env,
    async remove() {
      if (adminUrl) await runAsAdmin(adminUrl, `drop database ${name} with (force)`);
      await rm(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}
