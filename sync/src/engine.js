import { refuse } from '@cloud-pos/core/refusal';
import { createDispatcher } from './dispatcher.js';
import { createExchange } from './exchange.js';
import { createJournal } from './journal.js';
import { createLiveFeed } from './liveFeed.js';
import { createMenuCopy } from './menuCopy.js';
import { createQueue } from './queue.js';
import { createReceipts } from './receipts.js';
import { createReplica } from './replica.js';

/**
 * One terminal's sync engine. It reaches the world only through what is passed in:
 * - `terminal`: `{id, letter}`
 * - `queueStore`: async `keys()`, `getMany(keys)`, `set(key, text)`, `removeMany(keys)`
 * - `cacheStore`: async `read(key)`, `write(key, value)`, `remove(key)`
 * - `network`: async `upload(body)`, `pull(query)`, `fetchSnapshot()`, `fetchMenu()`, each with a deadline, and
 *   `connect({onMessage, onClose})` -> `{send, close}`
 * - `clock`: `now()`, `setTimeout`, `clearTimeout`; `random()`; `newId()`
 * - `onState(state)`, `onEvent(event)`, `onStored({command, orders, effects})`, `onError(error)`
 */
export function createEngine(options) {
  const { terminal, queueStore, cacheStore, network, clock, random, newId, onError = () => {} } = options;
  const terminalId = terminal.id;
  let phase = 'new';

  const queue = createQueue({ store: queueStore, terminalId });
  const receipts = createReceipts({ store: queueStore, terminalId });
  const journal = createJournal({ store: cacheStore, terminalId, newId });
  const replica = createReplica({ terminalId, queue, receipts, journal, clock, onError });

  const serverNow = () => clock.now() + replica.facts().clockOffsetMs;
  const isOnline = () => exchange.status.connection === 'online';
  const isReady = () => phase === 'running' && Boolean(menuCopy.menu() && replica.facts().epoch);

  function state() {
    const { lowStock, reviewCount, utcOffsetMinutes } = replica.facts();
    return {
      ...exchange.status,
      ready: isReady(),
      online: isOnline(),
      menu: menuCopy.menu(),
      orders: replica.view.orders(),
      pending: replica.waiting.commands(),
      waitingCount: replica.waiting.subjectCount(),
      unstored: dispatcher.unstoredCommands(),
      soldOut: replica.soldOut(),
      lowStock,
      reviewCount,
      utcOffsetMinutes,
    };
  }

  // A listener's fault must not stop the queue.
  function tell(listener, news) {
    try {
      if (phase === 'running') listener?.(news);
    } catch (error) {
      onError(error);
    }
  }

  const onChange = () => tell(options.onState, state());
  const onEvents = (events) => events.forEach((event) => tell(options.onEvent, event));
  const shared = { replica, queue, network, clock, random, onChange, onError };

  const menuCopy = createMenuCopy({ ...shared, store: cacheStore, terminalId, wanted: replica.facts });
  const exchange = createExchange({ ...shared, menuCopy, onEvents });

  const dispatcher = createDispatcher({
    ...shared,
    terminal,
    newId,
    serverNow,
    isOnline,
    onStored(stored) {
      // The screen says that it is stored before the request is put together.
      clock.setTimeout(exchange.run, 0);
      onChange();
      stored.forEach((entry) => tell(options.onStored, entry));
    },
  });

  const feed = createLiveFeed({
    ...shared,
    onEvents: exchange.hearEvents,
    onHead: exchange.hearHead,
    onBreak: () => (exchange.status.released ? feed.stop() : exchange.check()),
  });

  async function stop() {
    phase = 'stopped';
    feed.stop();
    exchange.stop();
    menuCopy.stop();
    await dispatcher.settled();
    await replica.close();
  }

  return {
    state,
    serverNow,
    stop,

    /** Resolves once what was stored is shown. It does not wait for the server. */
    async start() {
      await Promise.all([replica.open(), menuCopy.open()]);
      if (phase !== 'new') return;
      phase = 'running';
      onChange();
      feed.start();
      exchange.start();
    },

    /** `actions` is `[{type, orderId, data}]`, and `actor` is `{staffId, canPrint}`. */
    async dispatchAll(actions, actor) {
      if (exchange.status.released) refuse('terminal_released', 'This terminal has been released.');
      if (!isReady()) refuse('till_not_ready', 'The till has not loaded its branch yet.');
      return dispatcher.dispatchAll(actions, actor);
    },

    /** Runs a call that needs the server to have the whole queue, and waits for its change to arrive. */
    async whenSynced(call) {
      if (exchange.status.connection === 'offline') refuse('offline', 'This needs a connection.');
      await dispatcher.settled();
      await exchange.agree({ fresh: false });
      try {
        return await call();
      } finally {
        // The call's outcome stands even if the connection drops now.
        await exchange.agree({ fresh: true }).catch(() => {});
      }
    },

    /** The network or the app's visibility changed: find out now where things stand. */
    checkConnection() {
      if (phase !== 'running') return;
      feed.hurry();
      exchange.checkNow();
    },

    /** For unpairing: stops, and removes all that this terminal stored. */
    async erase() {
      if (phase !== 'running' || replica.waiting.subjectCount() > 0) {
        refuse('changes_waiting', 'This terminal still has changes to upload.');
      }
      await stop();
      await Promise.all([queue.erase(), receipts.erase(), journal.erase(), menuCopy.erase()]);
    },
  };
}
