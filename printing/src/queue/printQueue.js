import { isPrinted, notSent } from '../transports/outcomes.js';
import { openJobStore } from './jobStore.js';

/** After this long a person decides, since the dish may have been called through or the guest gone. */
export const OLD_AFTER_MS = 15 * 60_000;
// A printer that is busy with another till refuses connections too, and that is no failure.
const TIMING = { patienceMs: 2000, firstRetryMs: 200, longestRetryMs: 8000 };
const WITHDRAWN = Symbol('withdrawn');

/**
 * The stored print queue, with one lane for each printer.
 *
 * A job is `{id, printerId, document, since, state, cause?}`. Its state is `waiting`, `sending`, or `held`
 * for a person, with `cause` saying why: `old`, `unprintable`, or how an uncertain attempt ended.
 * `onEvent` gets `printed`, `held` (both with `job`) and `fault`, each with the `printerId` concerned.
 */
export async function openPrintQueue({
  storage,
  transport,
  encode,
  printerById,
  now,
  onChange,
  onEvent,
  timing,
}) {
  const { patienceMs, firstRetryMs, longestRetryMs } = { ...TIMING, ...timing };
  const lanes = new Map();
  const turnsByAddress = new Map();
  let faults = {};
  let stopped = false;
  const announce = () => onChange({ jobs: store.jobs(), faults });
  const store = await openJobStore(storage, announce);
  // A failed save leaves a job stored as it was before, which at worst has a person asked after a restart.
  const ignore = () => {};

  function setFault(printerId, cause) {
    if (faults[printerId] === cause) return;
    faults = { ...faults, [printerId]: cause };
    announce();
    if (cause) onEvent({ type: 'fault', printerId, cause });
  }

  function hold(job, cause, changes) {
    store.update([job.id], () => ({ ...changes, state: 'held', cause })).catch(ignore);
    onEvent({ type: 'held', printerId: job.printerId, job, cause });
  }

  /** A backup is reached from two lanes, and one device may be listed in two roles. */
  function inTurn(printer, print) {
    const address = `${printer.ip}:${printer.port}`;
    const turn = (turnsByAddress.get(address) ?? Promise.resolve()).then(print);
    turnsByAddress.set(address, turn.catch(ignore));
    return turn;
  }

  async function attempt(job, printer) {
    if (!printer) return notSent('printer_removed');
    let bytes;
    try {
      bytes = await encode(job.document, printer);
    } catch (error) {
      return { outcome: 'unprintable', error };
    }
    const beforeSending = async () => {
      if (stopped || store.find(job.id)?.printerId !== job.printerId) throw WITHDRAWN;
      await store.update([job.id], () => ({ state: 'sending' }));
    };
    const result = await inTurn(printer, () => transport.print({ printer, bytes, beforeSending })).catch(
      (error) => (error === WITHDRAWN ? { outcome: 'withdrawn' } : notSent('device_error')),
    );
    if (result.outcome === 'notSent' && store.find(job.id)?.state === 'sending') {
      store.update([job.id], () => ({ state: 'waiting' })).catch(ignore);
    }
    return { ...result, printer };
  }

  /** Resolves with whether the lane may go on to its next job. */
  async function printNext(job, lane) {
    const startedAt = now();
    const printer = printerById(job.printerId);
    let result = await attempt(job, printer);
    if (stopped) return false;
    if (result.outcome === 'notSent') {
      lane.failingSince ??= startedAt;
      if (result.cause === 'unreachable' && now() - lane.failingSince < patienceMs) return false;
      const { cause } = result;
      if (printer?.backupPrinterId) result = await attempt(job, printerById(printer.backupPrinterId));
      if (stopped) return false;
      if (result.outcome === 'notSent') {
        setFault(job.printerId, cause);
        return false;
      }
    } else lane.failingSince = undefined;

    setFault(job.printerId, undefined);
    if (isPrinted(result)) {
      store.remove([job.id]).catch(ignore);
      onEvent({ type: 'printed', printerId: result.printer.id, job });
    } else if (result.outcome === 'uncertain') hold(job, result.cause, { mayHavePrinted: true });
    else if (result.outcome === 'unprintable') hold(job, 'unprintable');
    return true;
  }

  async function drain(printerId) {
    if (!lanes.has(printerId)) lanes.set(printerId, { failures: 0 });
    const lane = lanes.get(printerId);
    if (lane.busy) return;
    clearTimeout(lane.timer);
    lane.busy = true;
    while (!stopped) {
      const waiting = store.jobs().filter((job) => job.printerId === printerId && job.state === 'waiting');
      const old = waiting.filter((job) => now() - job.since >= OLD_AFTER_MS);
      for (const job of old) hold(job, 'old');
      const next = waiting.find((job) => !old.includes(job));
      if (!next) {
        lanes.delete(printerId);
        setFault(printerId, undefined);
        break;
      }
      if (await printNext(next, lane)) {
        lane.failures = 0;
        continue;
      }
      const waitMs = Math.min(longestRetryMs, firstRetryMs * 2 ** lane.failures) * (0.5 + Math.random() / 2);
      lane.failures += 1;
      if (!stopped) lane.timer = setTimeout(() => drain(printerId), waitMs);
      break;
    }
    lane.busy = false;
  }

  const drainAll = () =>
    new Set([...lanes.keys(), ...store.jobs().map((job) => job.printerId)]).forEach(drain);
  const idle = (jobIds) => jobIds.filter((id) => store.find(id) && store.find(id).state !== 'sending');
  const thenDrain = (saved) => {
    drainAll();
    return saved;
  };

  announce();
  for (const job of store.jobs())
    if (job.state === 'sending') hold(job, 'interrupted', { mayHavePrinted: true });
  drainAll();

  return {
    /** Whether jobs were ever added under this key, in this run or an earlier one. */
    knows: store.knows,

    /** `jobs` are `{id, printerId, document, since}`. They are dropped if `key` is known. */
    add: (jobs, key) => thenDrain(store.add(jobs, key)),

    /** Tries a failing printer now, and reports again if it still fails. Held jobs stay held. */
    retry(printerId) {
      setFault(printerId, undefined);
      drain(printerId);
    },

    /** A person's decision to print these jobs, on `printerId` if given. What may have printed says REPRINT. */
    release: (jobIds, printerId) =>
      thenDrain(
        store.update(idle(jobIds), (job) => ({
          state: 'waiting',
          cause: undefined,
          since: now(),
          printerId: printerId ?? job.printerId,
          document: job.mayHavePrinted ? { ...job.document, reprint: true } : job.document,
        })),
      ),

    discard: (jobIds) => thenDrain(store.remove(idle(jobIds))),

    /** Sends bytes now or never. A drawer must not spring open minutes after the sale. */
    sendNow: (printer, bytes) =>
      inTurn(printer, () => transport.print({ printer, bytes })).catch(() => notSent('device_error')),

    stop() {
      stopped = true;
      store.close();
      for (const lane of lanes.values()) clearTimeout(lane.timer);
    },
  };
}
