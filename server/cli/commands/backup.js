import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { refuse } from '@cloud-pos/core/refusal';
import { loadConfig } from '../../config.js';

const RESEND = 'Terminals resend their last three days as they reconnect. Switch them all on now.';

const whereSecretIs = ({ dataDir }) =>
  process.env.SECRET_KEY ? 'the SECRET_KEY setting' : path.join(dataDir, 'secret.key');

/** A full disk or a folder that may not be written to is the operator's to fix, and needs no stack trace. */
const explain = (action) => (error) => {
  if (!/^(E[A-Z]+|SQLITE_\w+)$/.test(error.code)) throw error;
  refuse('backup_failed', `Could not ${action}: ${error.message}`);
};

async function backUp(target) {
  const config = loadConfig();
  if (config.databaseUrl) refuse('use_pg_dump', 'Back PostgreSQL up with pg_dump. See docs/backup.md.');
  if (!existsSync(config.sqliteFile))
    refuse('nothing_to_back_up', `There is no database in ${config.dataDir}.`);
  const { backupFolder, timeInName, writeBackup } = await import('../../backup/snapshotFile.js');
  const place = path.resolve(target ?? backupFolder(config));
  const isFolder =
    !target || /[\\/]$/.test(target) || statSync(place, { throwIfNoEntry: false })?.isDirectory();
  const file = isFolder ? path.join(place, `backup-${timeInName(Date.now())}.sqlite`) : place;
  await writeBackup(config, file).catch(explain(`write ${file}`));
  console.log(`Backed up to ${file}`);
  console.log(`The server secret is not in it. Keep a copy of ${whereSecretIs(config)} in another place:`);
  console.log('without it, PINs and the saved gateway and ERP secrets must all be entered again.');
}

async function restore(file, { newEpoch }) {
  if (Boolean(file) === Boolean(newEpoch))
    refuse('invalid_input', 'Name a backup file, or give --new-epoch.');
  const config = loadConfig();
  const { announceRestore, restoreBackup } = await import('../../backup/restore.js');
  if (newEpoch) {
    await announceRestore(config);
    return console.log(RESEND);
  }
  const { keptAs, isSameSecret } = await restoreBackup(config, path.resolve(file)).catch(explain('restore'));
  console.log(`Restored ${file} into ${config.databaseUrl ? 'PostgreSQL' : config.dataDir}`);
  if (keptAs) console.log(`The data that it replaced is kept as ${keptAs}`);
  if (!isSameSecret) {
    console.log(`This backup was made under another server secret. Put that one in ${whereSecretIs(config)}`);
    console.log('and restart, or enter every PIN and the gateway and ERP secrets again.');
  }
  return console.log(RESEND);
}

export function register(program) {
  program
    .command('backup')
    .argument('[file]', 'a new file or a folder (default: backups/ in the data folder)')
    .description('copy the SQLite database, also while the server runs')
    .action(backUp);

  program
    .command('restore')
    .argument('[file]', 'a backup file')
    .option('--new-epoch', 'after pg_restore: only ask the terminals to resend')
    .description('replace all data with a backup, or load it into an empty PostgreSQL')
    .action(restore);
}
