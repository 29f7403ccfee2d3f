import { promisifyRequest } from 'idb-keyval';

const NAME = 'cloud-pos-lock';
const SAY_WAITING_AFTER_MS = 1500;

// An upgrade cannot start while another tab holds the database open. Unlike Web Locks, this also works over
// plain HTTP, and the browser lets go when a tab closes or crashes.
async function tryUpgrade() {
  const probe = await promisifyRequest(indexedDB.open(NAME));
  probe.close();
  const request = indexedDB.open(NAME, probe.version + 1);
  let upgraded = false;
  request.onupgradeneeded = () => (upgraded = true);
  try {
    const database = await promisifyRequest(request);
    if (upgraded) return database;
    database.close();
  } catch (error) {
    if (error.name !== 'VersionError') throw error;
  }
  return null;
}

/** Waits until no other tab is the terminal, calling `onWaiting` if one is. Resolves with `release`. */
export async function lockDevice(onWaiting) {
  const timer = setTimeout(onWaiting, SAY_WAITING_AFTER_MS);
  try {
    let database = null;
    while (!database) database = await tryUpgrade();
    return () => database.close();
  } finally {
    clearTimeout(timer);
  }
}
