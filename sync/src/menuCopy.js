import { Refusal } from '@cloud-pos/core/refusal';
import { createBackoff } from './backoff.js';

/**
 * The branch's menu, fetched and written only when its version changes. A large one downloads beside the
 * queue's uploads, so that it never holds up a ticket.
 */
export function createMenuCopy({ store, terminalId, network, clock, random, wanted, onChange, onError }) {
  const key = `till-${terminalId}-menu`;
  const backoff = createBackoff(random);
  let copy = null;
  let isStored = true;
  let busy = false;
  let stopped = false;
  let retryTimer = null;

  // A restore can bring back a version number, so the epoch is part of it.
  const isStale = ({ epoch, menuVersion }) => copy?.epoch !== epoch || copy.menu.version < menuVersion;

  async function refresh() {
    const { epoch } = wanted();
    if (isStale(wanted())) {
      copy = { epoch, menu: await network.fetchMenu() };
      isStored = false;
      onChange();
    }
    if (stopped) return;
    await store.write(key, copy);
    isStored = true;
    backoff.reset();
  }

  function keepFresh() {
    if (busy || stopped || (isStored && !isStale(wanted()))) return;
    busy = true;
    const again = () => {
      busy = false;
      keepFresh();
    };
    refresh().then(again, (error) => {
      if (!(error instanceof Refusal)) onError(error);
      if (!stopped) retryTimer = clock.setTimeout(again, backoff.nextWaitMs());
    });
  }

  return {
    menu: () => copy?.menu ?? null,
    keepFresh,

    async open() {
      copy = await store.read(key).catch(onError);
    },

    stop() {
      stopped = true;
      clock.clearTimeout(retryTimer);
    },

    erase: () => store.remove(key),
  };
}
