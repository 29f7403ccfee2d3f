import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'cloud_pos_changes';
// NOTIFY holds 8,000 bytes.
const HEADS_PER_NOTICE = 40;
/** Under load, the commits of this long share one notice. */
const GATHER_MS = 15;
const DEADLINE_MS = 10_000;

/**
 * Tells the other processes on one PostgreSQL how far a branch's log has got. It is only a hint, sent after
 * the commit: the events are read from the log, and a poll finds whatever a lost notice did not announce.
 */
export function createRelay({ databaseUrl, onHead }) {
  const unsent = new Map();
  let client = null;
  let listening = false;
  let sending = false;

  function abandon(broken) {
    if (client === broken) [client, listening] = [null, false];
    return broken.end().catch(() => {});
  }

  async function sendAll() {
    const sender = client;
    sending = true;
    try {
      while (unsent.size > 0) {
        const heads = [...unsent].slice(0, HEADS_PER_NOTICE);
        for (const [key] of heads) unsent.delete(key);
        await sender.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify(heads)]);
        if (heads.length < HEADS_PER_NOTICE) await pause(GATHER_MS);
      }
    } catch {
      abandon(sender);
    }
    sending = false;
  }

  return {
    /** Connects unless it is connected. */
    async keepOpen() {
      if (client) return;
      const opened = new pg.Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: DEADLINE_MS,
        query_timeout: DEADLINE_MS,
        keepAlive: true,
      });
      client = opened;
      opened.on('error', () => abandon(opened));
      opened.on('notification', ({ processId, payload }) => {
        if (processId !== opened.processID) for (const [key, head] of JSON.parse(payload)) onHead(key, head);
      });
      try {
        await opened.connect();
        // A notice need not survive a crash, so it does not wait for the disk.
        await opened.query(`set synchronous_commit = off; listen ${CHANNEL}`);
        listening = client === opened;
      } catch {
        abandon(opened);
      }
    },

    tell(key, head) {
      if (!listening) return;
      unsent.set(key, Math.max(head, unsent.get(key) ?? 0));
      if (!sending) sendAll();
    },

    close: async () => client && abandon(client),
  };
}
