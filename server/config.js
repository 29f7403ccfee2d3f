import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { refuse } from '@cloud-pos/core/refusal';
import envPaths from 'env-paths';
import * as z from 'zod';

export const { version } = JSON.parse(fs.readFileSync(new URL('../package.json', import.meta.url)));
export const defaultDataDir = envPaths('cloud-pos', { suffix: '' }).data;

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(defaultDataDir),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must look like postgres://user:password@host/database' })
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),
  SECRET_KEY: z.string().min(32, 'must be at least 32 characters').optional(),
  ALLOW_PRIVATE_HOSTS: z.stringbool('must be true or false').default(false),
  SIGNUPS_PER_HOUR: wholeNumber(0, 1_000_000).default(200),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
});

/** Makes the data folder, and the secret key in it unless the operator has set one. */
function prepareDataFolder(dataDir, secretKey) {
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    fs.accessSync(dataDir, fs.constants.R_OK | fs.constants.W_OK);
    if (secretKey) return secretKey;
    const keyFile = path.join(dataDir, 'secret.key');
    if (!fs.existsSync(keyFile)) {
      fs.writeFileSync(keyFile, randomBytes(32).toString('hex'), { mode: 0o600, flag: 'wx', flush: true });
    }
    return fs.readFileSync(keyFile, 'utf8').trim();
  } catch (error) {
    refuse(
      'data_folder_unusable',
      `Cannot use the data folder ${dataDir} (${error.code}). Set DATA_DIR to a folder you can write to.`,
    );
  }
}

export function loadConfig(env = process.env) {
  const given = Object.keys(settingsSchema.shape).map((key) => [key, env[key]?.trim() || undefined]);
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) refuse('setting_invalid', `${error.issues[0].path[0]} ${error.issues[0].message}.`);
  const dataDir = path.resolve(settings.DATA_DIR);
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir,
    sqliteFile: path.join(dataDir, 'cloud-pos.sqlite'),
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    secretKey: prepareDataFolder(dataDir, settings.SECRET_KEY),
    allowPrivateHosts: settings.ALLOW_PRIVATE_HOSTS,
    signupsPerHour: settings.SIGNUPS_PER_HOUR,
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL,
    erpTimeoutMs: 15_000,
    webRoot: fileURLToPath(new URL('../app/dist', import.meta.url)),
  };
}
