import { loadConfig } from '../config.js';
import { migrate } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { withRuntime } from '../runtime.js';

/** Runs a command's work against the migrated database, without serving. */
export async function withDatabase(work, config = loadConfig()) {
  const database = await openDatabase(config);
  try {
    return await withRuntime({ config, clock: Date, database, log: console }, async () => {
      await migrate();
      return work();
    });
  } finally {
    await database.close();
  }
}
