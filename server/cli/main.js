#!/usr/bin/env node
import { Refusal } from '@cloud-pos/core/refusal';
import { Command } from 'commander';
import { defaultDataDir, version } from '../config.js';
import { isDatabaseOutage } from '../db/outage.js';
import { importFolder } from '../subjects.js';

const SETTINGS_HELP = `
Settings, read from the environment:
  PORT                 the port to listen on (default: 3000)
  HOST                 0.0.0.0 serves the shop's network (default: 127.0.0.1)
  DATA_DIR             the data folder (default: ${defaultDataDir})
  DATABASE_URL         a PostgreSQL to use in place of the built-in SQLite
  DATABASE_POOL_SIZE   connections to PostgreSQL per process (default: 10)
  SECRET_KEY           guards PINs and stored secrets (default: secret.key in the data folder)
  ALLOW_PRIVATE_HOSTS  let gateway and ERP addresses be private ones (default: false)
  SIGNUPS_PER_HOUR     per network address; 0 closes sign-up (default: 200)
  TRUSTED_PROXIES      how many proxies stand in front of the server (default: 0)
  LOG_LEVEL            silent, error, warn, info or debug (default: info)`;

// A wrong PostgreSQL password, a missing database or privilege, or a damaged SQLite file.
const UNUSABLE_DATABASE_CODES = /^(28...|3D000|42501|SQLITE_(NOTADB|CORRUPT))/;

/** One line for what the operator can put right, and the whole error for a bug. */
function explain(error) {
  if (error instanceof Refusal) return error.message;
  if (!isDatabaseOutage(error) && !UNUSABLE_DATABASE_CODES.test(error.code)) return error;
  const setting = process.env.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
  return `Cannot use the database (${error.message || error.code}). Check ${setting}.`;
}

const program = new Command('cloud-pos')
  .description('A cloud point of sale for restaurants and shops')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError('Run "cloud-pos --help" for the commands and settings.');

for (const { register } of await importFolder(new URL('commands/', import.meta.url))) register(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
