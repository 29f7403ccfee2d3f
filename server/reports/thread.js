import { refuse } from '@cloud-pos/core/refusal';
import { Tinypool } from 'tinypool';
import { currentAccountId, isPostgres } from '../db/index.js';
import { perServer, runtime } from '../runtime.js';
import { readReport } from './readers.js';

const MAX_WAITING_REPORTS = 200;
const IDLE_MS = 30 * 60_000;

const reportThread = perServer(
  () =>
    new Tinypool({
      filename: new URL('worker.js', import.meta.url).href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: IDLE_MS,
    }),
);

/** SQLite works on the thread that calls it, so there a report gets a thread and a connection of its own. */
export function runReport(name, input) {
  if (isPostgres()) return readReport(name, input);
  const thread = reportThread();
  if (thread.queueSize >= MAX_WAITING_REPORTS) refuse('rate_limited', 'Too many reports are waiting.');
  return thread.run({ sqliteFile: runtime().config.sqliteFile, accountId: currentAccountId(), name, input });
}

export const stopReportThread = () => reportThread().destroy();
