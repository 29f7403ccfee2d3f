import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { acrossAccounts, db, isPostgres } from '../db/index.js';
import { now, runtime } from '../runtime.js';

const DAYS_KEPT = 7;

export const hasAccounts = async () =>
  Boolean(await acrossAccounts(() => db().selectFrom('accounts').select('id').limit(1).executeTakeFirst()));

async function backUpOncePerDay() {
  if (isPostgres() || !(await hasAccounts())) return;
  const { backupFolder, writeBackup } = await import('./snapshotFile.js');
  const { config } = runtime();
  const folder = backupFolder(config);
  const file = path.join(folder, `daily-${new Date(now()).toISOString().slice(0, 10)}.sqlite`);
  if (existsSync(file)) return;
  await writeBackup(config, file);

  // Anything else under this name is the remains of a backup that was cut short.
  const names = (await readdir(folder)).filter((name) => name.startsWith('daily-')).sort();
  const kept = names.filter((name) => name.endsWith('.sqlite')).slice(-DAYS_KEPT);
  for (const name of names) if (!kept.includes(name)) await rm(path.join(folder, name));
}

// Hourly, so that a failure or a computer that was switched off does not cost a day.
export const jobs = [{ name: 'backup.daily', everyMs: 3_600_000, run: backUpOncePerDay }];
