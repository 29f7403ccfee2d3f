import { Refusal } from '@cloud-pos/core/refusal';
import { createEngine } from '@cloud-pos/sync/engine';
import { createNetwork } from '@cloud-pos/sync/network';
import { staffActions } from '@cloud-pos/sync/testing/actions';
import { createMemoryStores } from '@cloud-pos/sync/testing/stores';
import { createLink } from './link.js';

const DISK_FULL = new Error('Simulated full disk');
const never = () => new Promise(() => {});

/** A tablet with the real sync engine, storage that fails, a clock that may be wrong, and a power switch. */
export function createDevice(world, terminal) {
  const { scheduler, random, tally, fail, restaurant } = world;
  const disk = { queue: new Map(), cache: new Map() };
  const link = createLink(world);
  // The commands that staff were told are saved, and those whose dispatch failed or never answered.
  const device = { terminal, link, clockErrorMs: 0, saved: new Map(), unsure: new Map(), engine: null };
  let power = { on: false };

  const writeWhile = (life) => (kind, write) =>
    new Promise((resolve, reject) => {
      const failing = random.chance(0.02 * world.faultRate) && tally('failed writes');
      const lands = !failing || random.chance(0.3);
      scheduler.after(random.between(0, 15), () => {
        if (!life.on) return;
        if (lands) write();
        scheduler.after(random.between(0, 15), () => life.on && (failing ? reject(DISK_FULL) : resolve()));
      });
    });

  function networkWhile(life) {
    const { branchId } = restaurant;
    const http = {
      request: (config) => (life.on ? link.http.request(config).finally(() => life.on || never()) : never()),
    };
    const network = createNetwork({ ...link, http, serverUrl: '', branchId, token: terminal.token });
    const connect = ({ onMessage, onClose }) => {
      life.socket = network.connect({
        onMessage: (message) => life.on && onMessage(message),
        onClose: () => life.on && onClose(),
      });
      return life.socket;
    };
    return { ...network, connect };
  }

  /** What is on the disk after a restart is on the screen, so staff count it as done. */
  function settleUnsure() {
    const stored = [...disk.queue.values()].flatMap((text) => JSON.parse(text).commands ?? []);
    for (const command of stored) if (device.unsure.has(command.id)) device.saved.set(command.id, command);
    device.unsure.clear();
  }

  function watch(state) {
    for (const command of state.unstored) device.unsure.set(command.id, command);
    world.onTerminalState(device, state);
  }

  function switchOn() {
    const life = (power = { on: true });
    settleUnsure();
    device.engine = createEngine({
      terminal,
      ...createMemoryStores({ ...disk, aroundWrite: writeWhile(life) }),
      network: networkWhile(life),
      clock: {
        now: () => scheduler.now() + device.clockErrorMs,
        setTimeout: (run, delayMs) => scheduler.after(delayMs, () => void (life.on && run())),
        clearTimeout: scheduler.cancel,
      },
      random: random.next,
      newId: random.id,
      onState: watch,
      onStored: ({ command }) => device.saved.set(command.id, command),
      onError: (error) => error === DISK_FULL || fail(`Terminal ${terminal.letter} threw: ${error.stack}`),
    });
    device.engine.start().catch((error) => fail(error.stack));
  }

  const state = () => device.engine.state();
  const dispatchAll = (actions) =>
    device.engine.dispatchAll(actions, { staffId: terminal.staffId, canPrint: terminal.role === 'manager' });

  return Object.assign(device, staffActions({ state, dispatchAll, newId: random.id }), {
    state,
    switchOn,
    isOn: () => power.on,
    loseCache: () => disk.cache.clear(),

    /** At once: writes under way may or may not have landed, and nothing more is saved. */
    kill() {
      power.on = false;
      power.socket?.close();
    },

    /** A call that needs a connection, as the screens make it. */
    callServer: (token, url, data) =>
      device.engine.whenSynced(() =>
        link.http
          .request({
            method: 'post',
            url,
            data,
            timeout: 20_000,
            headers: { authorization: `Bearer ${token}` },
          })
          .catch(({ response }) => {
            throw new Refusal(response?.data.code ?? 'offline', url);
          }),
      ),
  });
}
