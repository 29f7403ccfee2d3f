import { randomUUID } from 'node:crypto';
import { existsSync, renameSync } from 'node:fs';
import path from 'node:path';
import { refuse } from '@cloud-pos/core/refusal';
import Database from 'better-sqlite3';
import { withDatabase } from '../cli/withDatabase.js';
import { lockDataFolder } from '../db/folderLock.js';
import { acrossAccounts, db, transaction } from '../db/index.js';
import { startNewEpoch } from '../sync/epoch.js';
import { hasAccounts } from './jobs.js';
import {
  backupFolder,
  copyDatabase,
  removeDatabaseFiles,
  secretMark,
  timeInName,
  writeBackup,
} from './snapshotFile.js';

const ROWS_PER_STATEMENT = 100;
const isDamage = (error) => /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

async function reading(file, read) {
  const database = new Database(file, { readonly: true });
  try {
    return await read(database);
  } finally {
    database.close();
  }
}

const tablesOf = (database) =>
  database
    .prepare("select name from sqlite_schema where type = 'table' and name not like 'sqlite%'")
    .pluck()
    .all()
    .filter((name) => !name.startsWith('kysely_'));

const isSound = (file) =>
  reading(file, (database) => database.pragma('quick_check', { simple: true }) === 'ok').catch((error) => {
    if (isDamage(error)) return false;
    throw error;
  });

async function requireBackup(file) {
  if (!existsSync(file)) refuse('backup_missing', `There is no file ${file}.`);
  const isOurs = (await isSound(file)) && (await reading(file, tablesOf)).includes('accounts');
  if (!isOurs)
    refuse('backup_damaged', `${file} is damaged, or is not a cloud-pos backup. Nothing was changed.`);
}

/** Keeps the database that is about to be replaced, and returns where. */
async function keepCurrent(config) {
  const { sqliteFile } = config;
  if (!existsSync(sqliteFile)) return null;
  const name = `before-restore-${timeInName(Date.now())}.sqlite`;
  if (await isSound(sqliteFile)) {
    const file = path.join(backupFolder(config), name);
    await writeBackup(config, file);
    return file;
  }
  const unlock = await lockDataFolder(config);
  const file = path.join(config.dataDir, `damaged-${name}`);
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(sqliteFile + suffix)) renameSync(sqliteFile + suffix, file + suffix);
  }
  unlock();
  return file;
}

async function replaceTable(source, table) {
  const insert = (rows) => db().insertInto(table).values(rows).execute();
  await db().deleteFrom(table).execute();
  const rows = [];
  for (const row of source.prepare(`select * from "${table}"`).iterate()) {
    if (rows.push(row) === ROWS_PER_STATEMENT) await insert(rows.splice(0));
  }
  if (rows.length > 0) await insert(rows);
}

async function replaceEverything(source) {
  const { highest } = await db()
    .selectFrom('branches')
    .select((eb) => eb.fn.max('menuVersion').as('highest'))
    .executeTakeFirstOrThrow();
  for (const table of tablesOf(source)) await replaceTable(source, table);
  // A running server caches menus by version, so no version may come round again.
  await db()
    .updateTable('branches')
    .set((eb) => ({ menuVersion: eb('menuVersion', '+', (highest ?? -1) + 1) }))
    .execute();
  await startNewEpoch();
}

/**
 * Replaces all that the configured database holds with a backup, in one transaction, so a server may be
 * running. A PostgreSQL database must be empty. Returns `{keptAs, isSameSecret}`.
 */
export async function restoreBackup(config, file) {
  await requireBackup(file);
  const mark = await reading(file, (database) => database.pragma('user_version', { simple: true }));
  const working = path.join(config.dataDir, `restoring-${randomUUID()}.sqlite`);
  try {
    await copyDatabase(file, working);
    // Opening it brings a backup from an older release up to date.
    await withDatabase(() => {}, { ...config, databaseUrl: undefined, sqliteFile: working });
    const keptAs = config.databaseUrl ? null : await keepCurrent(config);
    await withDatabase(async () => {
      if (config.databaseUrl && (await hasAccounts())) {
        refuse(
          'database_not_empty',
          'DATABASE_URL names a database that is in use. Restore into an empty one.',
        );
      }
      await reading(working, (source) => acrossAccounts(() => transaction(() => replaceEverything(source))));
    }, config);
    return { keptAs, isSameSecret: mark === secretMark(config.secretKey) };
  } finally {
    await removeDatabaseFiles(working);
  }
}

/** For a database that was restored by other means, such as pg_restore. */
export const announceRestore = (config) => withDatabase(() => acrossAccounts(startNewEpoch), config);
