import path from 'node:path';
import { refuse } from '@cloud-pos/core/refusal';

/**
 * Keeps a second server off the same SQLite file, and returns the function that lets go.
 * It holds an operating-system lock through SQLite, so a killed server leaves nothing stale behind.
 */
export async function lockDataFolder({ dataDir, databaseUrl }) {
  if (databaseUrl) return () => {};
  const { default: Database } = await import('better-sqlite3');
  const file = new Database(path.join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    file.pragma('journal_mode = MEMORY');
    file.exec('begin exclusive');
  } catch (error) {
    file.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    refuse('data_folder_in_use', `Another cloud-pos is using ${dataDir}. Stop it, or set another DATA_DIR.`);
  }
  return () => file.close();
}
