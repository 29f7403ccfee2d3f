import { Kysely } from 'kysely';

/** Returns `{engine: 'sqlite' | 'postgres', kysely, close}`. Only the engine in use is loaded. */
export async function openDatabase(config, { readOnly = false } = {}) {
  const dialect = config.databaseUrl
    ? (await import('./postgres.js')).postgresDialect(config)
    : (await import('./sqlite.js')).sqliteDialect(config, { readOnly });
  const kysely = new Kysely({ dialect });
  return { engine: config.databaseUrl ? 'postgres' : 'sqlite', kysely, close: () => kysely.destroy() };
}
