import { createEngine } from '@cloud-pos/sync/engine';
import { createNetwork } from '@cloud-pos/sync/network';
import axios from 'axios';
import { newId } from '../ids';
import { readCache, removeCache, writeCache } from '../storage/cache';
import { queueStore } from '../storage/queueStore';

const clock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
};

/** The sync engine on this device's storage, network and clock. */
export function createDeviceEngine({ terminalId, letter, token, branchId, serverUrl }, listeners) {
  return createEngine({
    terminal: { id: terminalId, letter },
    queueStore,
    cacheStore: { read: readCache, write: writeCache, remove: removeCache },
    // Its own axios instance: the queue uploads under the terminal's token, whoever is signed in.
    network: createNetwork({ http: axios.create(), WebSocket, serverUrl, branchId, token }),
    clock,
    random: Math.random,
    newId,
    onError: console.warn,
    ...listeners,
  });
}
