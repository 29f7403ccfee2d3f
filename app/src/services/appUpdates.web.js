import { navigationRef } from '../navigation/navigationRef';
import { useOverlays } from '../stores/overlayStore';
import { usePrinting } from '../stores/printStore';
import { useSession } from '../stores/sessionStore';
import { useTill } from '../stores/tillStore';

const RESTING_ROUTES = ['Orders', 'Tables', 'Kitchen'];
const QUIET_MS = 5000;
const LOOK_EVERY_MS = 1000;
const ASK_SERVER_EVERY_MS = 5 * 60_000;
// Caching the whole app should not compete with showing its first screen.
const REGISTER_AFTER_MS = 2000;

let lastInputMs = null;

function isBetweenOrders() {
  const { terminal, staff } = useSession.getState();
  // An unpaired device shows forms, so it updates only before anyone has touched it.
  if (!terminal) return lastInputMs === null;
  const { unstored, openElsewhere } = useTill.getState();
  const { jobs, faults } = usePrinting.getState();
  const isPrinting = jobs.some((job) => job.state !== 'held' && !faults[job.printerId]);
  const isResting =
    !staff || (navigationRef.isReady() && RESTING_ROUTES.includes(navigationRef.getCurrentRoute()?.name));
  const isQuiet = lastInputMs === null || performance.now() - lastInputMs > QUIET_MS;
  const isBusy =
    openElsewhere || isPrinting || unstored.length > 0 || useOverlays.getState().layers.length > 0;
  return isResting && isQuiet && !isBusy;
}

function register({ serviceWorker }) {
  let worker = serviceWorker.controller;
  let isOutdated = false;
  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = Boolean(worker);
    worker = serviceWorker.controller;
  });

  let registration;
  async function installOrUpdate() {
    registration = await serviceWorker.register('/sw.js');
    if (registration.active) await registration.update();
  }
  // It fails while the server is away, the first install too, and is tried again when the server is back.
  const askServer = () => installOrUpdate().catch(() => {});
  askServer();
  setInterval(askServer, ASK_SERVER_EVERY_MS);
  useTill.subscribe((till, before) => till.online && !before.online && askServer());

  const timer = setInterval(() => {
    if (!(isOutdated || registration?.waiting) || !isBetweenOrders()) return;
    if (registration?.waiting) return registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    clearInterval(timer);
    window.location.reload();
  }, LOOK_EVERY_MS);
}

/** Keeps the app on the device so that it starts offline, and moves to a new version between orders. */
export function watchForUpdates() {
  if (__DEV__ || !navigator.serviceWorker) return;
  for (const type of ['pointerdown', 'keydown', 'input']) {
    window.addEventListener(type, () => (lastInputMs = performance.now()), { capture: true, passive: true });
  }
  setTimeout(() => register(navigator), REGISTER_AFTER_MS);
}
