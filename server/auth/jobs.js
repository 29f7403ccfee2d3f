import { acrossAccounts, db } from '../db/index.js';
import { now } from '../runtime.js';

async function deleteExpired() {
  for (const table of ['tokens', 'approvals', 'attempts']) {
    await db().deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
}

export const jobs = [
  { name: 'auth.deleteExpired', everyMs: 3_600_000, run: () => acrossAccounts(deleteExpired) },
];
