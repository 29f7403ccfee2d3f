import Database from 'better-sqlite3';
import { loadConfig } from '../../server/config.js';
import { startTill } from '../../server/sync/testing/till.js';
import { pairedSession } from './shop.js';

const MINUTE_MS = 60_000;

/** A till without a screen. Offline it can make orders in the past. */
export function startWaiter({ server, demo }) {
  async function pairTerminal() {
    const { terminal } = await pairedSession(demo);
    // The server believes no time from before a terminal was paired.
    const database = new Database(loadConfig({ DATA_DIR: server.dataDir }).sqliteFile);
    database.prepare('update terminals set created_at = created_at - ?').run(60 * MINUTE_MS);
    database.close();
    const signIn = async (role) =>
      (
        await server
          .client(terminal.token)
          .post('/auth/pin', { terminalId: terminal.id, pin: demo.pins[role] })
      ).staff;
    return { ...terminal, signIn };
  }
  return startTill(server, { pairTerminal }, { role: 'manager' });
}
