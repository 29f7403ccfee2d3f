import { promisifyRequest } from 'idb-keyval';

const NAME = 'cloud-pos-lock';
// On a reload the page before is still closing, and is not worth a message.
const SAY_BLOCKED_AFTER_MS = 500;
// A third tab queues behind the second, and is never told that it is blocked.
const SAY_QUEUED_AFTER_MS = 8000;

// An upgrade cannot start while another tab holds the database open. Unlike Web Locks, this also works over
// plain HTTP, and the browser lets go when a tab closes or crashes.
async function tryUpgrade(onBlocked) {
  const probe = await promisifyRequest(indexedDB.open(NAME));
  probe.close();
  const request = indexedDB.open(NAME, probe.version + 1);
  let upgraded = false;
  request.onblocked = onBlocked;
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
  const timers = [setTimeout(onWaiting, SAY_QUEUED_AFTER_MS)];
  const onBlocked = () => timers.push(setTimeout(onWaiting, SAY_BLOCKED_AFTER_MS));
  try {
    let database = null;
    while (!database) database = await tryUpgrade(onBlocked);
    return () => database.close();
  } finally {
    timers.forEach((timer) => clearTimeout(timer));
  }
}
