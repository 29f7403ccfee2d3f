import { createEngine } from '@cloud-pos/sync/engine';
import { createNetwork } from '@cloud-pos/sync/network';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState } from 'react-native';
import { newId } from '../ids';
import { readCache, removeCache, writeCache } from '../storage/cache';
import { queueStore } from '../storage/queueStore';

// NetInfo would otherwise probe a host of its own. Only an answer from our server counts as online.
NetInfo.configure({ reachabilityShouldRun: () => false });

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

/** Calls `check` when the network changes or the app comes to the front. Returns the way to stop. */
export function watchConnectivity(check) {
  const stopNetInfo = NetInfo.addEventListener(() => check());
  const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
