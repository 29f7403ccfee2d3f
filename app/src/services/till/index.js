import { refuse } from '@cloud-pos/core/refusal';
import { IDLE_TILL, useTill } from '../../stores/tillStore';
import { lockDevice } from '../storage/deviceLock';
import { watchConnectivity } from './connectivity';
import { createDeviceEngine } from './device';

const eventListeners = new Set();
const storedListeners = new Set();
const actor = { staffId: null, canPrint: false };

let session = null;
let lastStop = Promise.resolve();

const subscribeTo = (listeners) => (listener) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};
const notify = (listeners) => (news) => listeners.forEach((listener) => listener(news));
const runningEngine = () => session?.engine ?? refuse('till_not_ready', 'The till has not started.');

async function open(opening, terminal) {
  await lastStop;
  const isCurrent = () => session === opening;
  const release = await lockDevice(() => isCurrent() && useTill.setState({ openElsewhere: true }));
  if (!isCurrent()) return release();
  useTill.setState({ openElsewhere: false });
  const engine = createDeviceEngine(terminal, {
    onState: useTill.setState,
    onEvent: notify(eventListeners),
    onStored: notify(storedListeners),
  });
  const stopWatching = watchConnectivity(engine.checkConnection);
  opening.engine = engine;
  opening.close = () => {
    stopWatching();
    return engine.stop().finally(release);
  };
  await engine.start();
}

/** `terminal` is `{terminalId, token, letter, branchId, serverUrl}`. Does not wait for the server. */
export function startTill(terminal) {
  if (session?.terminal.token === terminal.token) return session.opened;
  stopTill();
  const opening = (session = { terminal });
  opening.opened = open(opening, terminal).catch((error) => {
    console.error(error);
    if (session === opening) useTill.setState({ storageUnreadable: true });
  });
  return opening.opened;
}

export function stopTill() {
  if (session?.close) lastStop = session.close();
  session = null;
  useTill.setState(IDLE_TILL);
  return lastStop;
}

export function restartTill() {
  const { terminal } = session;
  stopTill();
  return startTill(terminal);
}

/** For unpairing: stops the till and removes what it stored. Refuses `changes_waiting` until it is all sent. */
export async function eraseTill() {
  await runningEngine().erase();
  await stopTill();
}

export const dispatchAll = async (actions) => {
  // A locked till still prints, and must be able to say so.
  const needsStaff = actions.some(({ type }) => type !== 'ticket.printed');
  if (needsStaff && !actor.staffId) refuse('till_not_ready', 'Nobody is signed in.');
  return runningEngine().dispatchAll(actions, actor);
};
export const dispatch = (type, orderId, data) => dispatchAll([{ type, orderId, data }]);
export const whenSynced = async (call) => runningEngine().whenSynced(call);
export const serverNow = () => session?.engine?.serverNow() ?? Date.now();
export const checkConnection = () => session?.engine?.checkConnection();

export const onTillEvent = subscribeTo(eventListeners);
export const onStored = subscribeTo(storedListeners);

export function setActingStaff(staffId) {
  actor.staffId = staffId;
}

export function setCanPrint(canPrint) {
  actor.canPrint = canPrint;
}
