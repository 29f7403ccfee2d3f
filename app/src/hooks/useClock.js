import { useSyncExternalStore } from 'react';
import { serverNow } from '../services/till';

const TICK_MS = 1000;
const listeners = new Set();
let timer;
let nowMs = serverNow();

function tick() {
  nowMs = serverNow();
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  if (listeners.size === 1) {
    timer = setInterval(tick, TICK_MS);
    tick();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** One ticker serves the whole app. A component redraws only when `read(nowMs)` gives a new primitive. */
export const useClock = (read) => useSyncExternalStore(subscribe, () => read(nowMs));
