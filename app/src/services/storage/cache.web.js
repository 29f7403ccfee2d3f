import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('cloud-pos-cache', 'values');

/** The JSON value stored under `key`, or undefined. */
export async function readCache(key) {
  const text = await get(key, store);
  return text === undefined ? undefined : JSON.parse(text);
}

export const writeCache = async (key, value) => set(key, JSON.stringify(value), store);
export const removeCache = (key) => del(key, store);
