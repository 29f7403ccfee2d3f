import { delMany, getMany, keys, promisifyRequest, set } from 'idb-keyval';

const STORE = 'commands';
let opening = null;

function openDatabase() {
  const request = indexedDB.open('cloud-pos-queue');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  navigator.storage?.persist?.();
  return promisifyRequest(request);
}

// idb-keyval's own store leaves durability relaxed, which reports a write before it is on disk.
async function durableStore(mode, operate) {
  try {
    const database = await (opening ??= openDatabase());
    return await operate(database.transaction(STORE, mode, { durability: 'strict' }).objectStore(STORE));
  } catch (error) {
    opening = null;
    throw error;
  }
}

export const queueStore = {
  keys: () => keys(durableStore),
  getMany: (wanted) => getMany(wanted, durableStore),
  set: (key, text) => set(key, text, durableStore),
  removeMany: (unwanted) => delMany(unwanted, durableStore),
};
