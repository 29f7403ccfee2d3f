import { createHmac, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { refuse } from '@cloud-pos/core/refusal';
import Database from 'better-sqlite3';

/** Enough to tell that a backup was made under another secret, and too little to learn the secret. */
export const secretMark = (secretKey) =>
  createHmac('sha256', secretKey).update('backup').digest().readInt32BE();

export const backupFolder = ({ dataDir }) => path.join(dataDir, 'backups');
export const timeInName = (atMs) => new Date(atMs).toISOString().replace(/[:.]/g, '-');

export const removeDatabaseFiles = (file) =>
  Promise.all(['', '-wal', '-shm', '-journal'].map((suffix) => rm(file + suffix, { force: true })));

/** Copies a SQLite database as it stood at one moment, while others go on writing to it. */
export async function copyDatabase(from, to) {
  await (await open(to, 'wx', 0o600)).close();
  const source = new Database(from, { readonly: true, fileMustExist: true });
  try {
    // Without an open read, the copy would start again after every sale.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to);
  } finally {
    source.close();
  }
}

/** Writes the install's whole database to `file`, which appears only once it is complete and on disk. */
export async function writeBackup({ sqliteFile, secretKey }, file) {
  const draft = `${file}.${randomUUID()}.partial`;
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  try {
    await copyDatabase(sqliteFile, draft);
    const copy = new Database(draft);
    try {
      copy.pragma('journal_mode = DELETE');
      copy.pragma('synchronous = FULL');
      copy.pragma(`user_version = ${secretMark(secretKey)}`);
    } finally {
      copy.close();
    }
    if (existsSync(file)) refuse('backup_exists', `${file} exists already. Choose another name.`);
    await rename(draft, file);
  } finally {
    await removeDatabaseFiles(draft);
  }
}
