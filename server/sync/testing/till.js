import { randomUUID } from 'node:crypto';
import { Refusal } from '@cloud-pos/core/refusal';
import { createEngine } from '@cloud-pos/sync/engine';
import { createNetwork } from '@cloud-pos/sync/network';
import { staffActions } from '@cloud-pos/sync/testing/actions';
import { createMemoryStores } from '@cloud-pos/sync/testing/stores';
import axios from 'axios';
import WebSocket from 'ws';

const cutOff = () => new Refusal('offline', 'The test has cut the connection.');

/** The real network, behind the switches in `faults`. */
function switchable(network, faults, sockets) {
  const guard = (name) => async (input) => {
    if (faults.offline) throw cutOff();
    const answer = await (faults[name] ? faults[name](input, network[name]) : network[name](input));
    if (faults.offline) throw cutOff();
    return answer;
  };
  return {
    ...Object.fromEntries(
      ['upload', 'pull', 'fetchSnapshot', 'fetchMenu'].map((name) => [name, guard(name)]),
    ),
    connect({ onMessage, onClose }) {
      const socket = network.connect({
        onMessage(message) {
          if (faults.offline || faults.deaf) return socket.close();
          socket.isReady = true;
          return onMessage(message);
        },
        onClose() {
          sockets.delete(socket);
          onClose();
        },
      });
      sockets.add(socket);
      return { ...socket, close: () => sockets.delete(socket) && socket.close() };
    },
  };
}

/**
 * The real sync engine on a newly paired terminal, over real HTTP and WebSocket, with its storage in memory.
 * `faults` holds `offline`, `deaf` (no socket), `clockErrorMs`, `failWrites`, or a function in place of a request.
 */
export async function startTill(server, shop, { role = 'cashier', branchId, canPrint = false } = {}) {
  const terminal = await shop.pairTerminal(branchId);
  const staff = await terminal.signIn(role);
  const faults = { clockErrorMs: 0 };
  const sockets = new Set();
  const listeners = new Set();
  const aroundWrite = (kind, write) => {
    if (faults.failWrites?.includes(kind)) throw new Error('The disk is full.');
    return write();
  };
  const till = {
    terminal,
    staff,
    faults,
    events: [],
    errors: [],
    stores: createMemoryStores({ aroundWrite }),
  };
  const state = () => till.engine.state();
  const dispatchAll = (actions) => till.engine.dispatchAll(actions, { staffId: staff.id, canPrint });

  function boot() {
    const { token, id, letter } = terminal;
    const network = createNetwork({
      http: axios,
      WebSocket,
      serverUrl: server.url,
      branchId: terminal.branchId,
      token,
    });
    const now = () => (server.clock ?? Date).now() + faults.clockErrorMs;
    till.engine = createEngine({
      terminal: { id, letter },
      ...till.stores,
      network: switchable(network, faults, sockets),
      clock: { now, setTimeout, clearTimeout },
      random: Math.random,
      newId: randomUUID,
      onState: (next) => listeners.forEach((listener) => listener(next)),
      onEvent: (event) => till.events.push(event),
      onError: (error) => till.errors.push(error),
    });
    return till.engine.start();
  }

  Object.assign(till, staffActions({ state, dispatchAll, newId: randomUUID }), {
    state,
    dispatchAll,
    watch: (listener) => listeners.add(listener),
    isListening: () => [...sockets].some(({ isReady }) => isReady),
    stop: () => till.engine.stop(),

    until: (holds) =>
      new Promise((resolve) => {
        const check = (current) => holds(current) && listeners.delete(check) && resolve(current);
        listeners.add(check);
        check(state());
      }),

    async goOffline() {
      faults.offline = true;
      sockets.forEach((socket) => socket.close());
      till.engine.checkConnection();
      await till.until(({ connection }) => connection === 'offline');
    },

    /** Connects if it was cut off, uploads everything, and catches up. */
    async sync() {
      faults.offline = false;
      till.engine.checkConnection();
      await till.until(({ online, pending }) => online && pending.length === 0);
      await till.engine.whenSynced(() => {});
    },

    /** A kill and a new start: only what was in storage at this moment is kept. */
    async restart({ loseCache = false } = {}) {
      const { queue, cache } = till.stores;
      till.stores = createMemoryStores({
        queue: new Map(queue),
        cache: new Map(loseCache ? [] : cache),
        aroundWrite,
      });
      await till.stop();
      await boot();
    },
  });

  await boot();
  await till.until(({ ready }) => ready);
  // So that a test may go offline and restart at once, as a till that has been on for a second can.
  await till.stop();
  await boot();
  await till.sync();
  return till;
}
