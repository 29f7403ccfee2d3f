/**
 * A device's storage in memory, which outlives the engines that use it.
 * `aroundWrite(kind, write)` decides when and whether each write happens.
 */
export function createMemoryStores({ queue = new Map(), cache = new Map(), aroundWrite } = {}) {
  const writing = (kind, write) => (aroundWrite ? aroundWrite(kind, write) : write());
  return {
    queue,
    cache,
    queueStore: {
      keys: async () => [...queue.keys()],
      getMany: async (keys) => keys.map((key) => queue.get(key)),
      set: async (key, text) => writing('queue', () => queue.set(key, text)),
      removeMany: async (keys) => writing('prune', () => keys.forEach((key) => queue.delete(key))),
    },
    cacheStore: {
      read: async (key) => (cache.has(key) ? JSON.parse(cache.get(key)) : undefined),
      async write(key, value) {
        const text = JSON.stringify(value);
        return writing('cache', () => cache.set(key, text));
      },
      remove: async (key) => writing('cache', () => cache.delete(key)),
    },
  };
}
