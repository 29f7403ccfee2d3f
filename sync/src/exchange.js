import { Refusal } from '@cloud-pos/core/refusal';
import { createBackoff } from './backoff.js';

const BATCH_COMMANDS = 250;
const BATCH_CHARS = 400_000;
const HELD_BACK_WAIT_MS = 1000;
const SOCKET_GRACE_MS = 500;
const REFRESH_MS = 5 * 60_000;
// A slower answer says too little about the server's clock to replace what is known.
const TRUSTED_ROUND_TRIP_MS = 2000;

const offline = () => new Refusal('offline', 'The server cannot be reached.');

function fitBatch(commands) {
  let chars = 0;
  return commands.filter(
    (command, index) => (chars += JSON.stringify(command).length) <= BATCH_CHARS || index === 0,
  );
}

/** Talks to the server, one request at a time, until this terminal and the server agree. */
export function createExchange({
  replica,
  queue,
  menuCopy,
  network,
  clock,
  random,
  onChange,
  onEvents,
  onError,
}) {
  const backoff = createBackoff(random);
  const status = { connection: 'connecting', released: false, problem: null };
  let needsSnapshot = false;
  let needsPull = true;
  let uploadedSeq = 0;
  let heldBack = false;
  let running = false;
  let stopped = false;
  let retryTimer = null;
  let refreshTimer = null;
  let socketTimer = null;
  let waiters = [];

  const sentSeq = () => Math.max(uploadedSeq, replica.facts().appliedSeq);

  async function ask(request) {
    const askedAt = clock.now();
    const answer = await request();
    if (stopped) throw offline();
    const roundTripMs = clock.now() - askedAt;
    const trusted = (roundTripMs >= 0 && roundTripMs < TRUSTED_ROUND_TRIP_MS) || !replica.facts().heardAt;
    const clockOffsetMs = Math.round(answer.now - askedAt - roundTripMs / 2);
    replica.learn({ heardAt: answer.now, ...(trusted && { clockOffsetMs }) });
    return answer;
  }

  function receive(events) {
    const fresh = replica.receive(events);
    if (!fresh || fresh.some(({ type }) => type === 'menu.changed')) needsPull = true;
    if (!fresh?.length) return;
    onChange();
    onEvents(fresh);
  }

  async function takeSnapshot() {
    const snapshot = await ask(network.fetchSnapshot);
    await replica.adopt(snapshot);
    uploadedSeq = 0;
    needsSnapshot = false;
    needsPull = true;
    onChange();
    onEvents([{ type: 'snapshot', cursor: snapshot.cursor }]);
  }

  async function pull() {
    needsPull = false;
    const { epoch, cursor } = replica.facts();
    const page = await ask(() => network.pull({ epoch, cursor, lastSeq: queue.lastSeq() }));
    needsSnapshot = Boolean(page.reset);
    if (needsSnapshot) return;
    replica.learn({ menuVersion: page.menuVersion, utcOffsetMinutes: page.utcOffsetMinutes });
    menuCopy.keepFresh();
    replica.sweep();
    receive(page.events);
    if (replica.facts().cursor < page.head) needsPull = true;
  }

  async function upload() {
    const { epoch, resendThroughSeq } = replica.facts();
    const after = sentSeq();
    const commands = fitBatch(replica.waiting.storedAfter(after, BATCH_COMMANDS));
    const body = { epoch, after, lastSeq: queue.lastSeq(), resendThroughSeq, commands };
    const answer = await ask(() => network.upload(body));
    needsSnapshot = Boolean(answer.reset);
    if (needsSnapshot) return;
    // A restored server holds commands back until every terminal has resent. Sending the last one again asks
    // how that is going.
    heldBack = answer.appliedSeq < answer.receivedSeq && answer.receivedSeq >= queue.lastSeq();
    uploadedSeq = heldBack ? commands.at(-1).seq - 1 : answer.receivedSeq;
    if (status.released) replica.acknowledge(answer.appliedSeq);
    else expectOnSocket(answer.appliedSeq);
  }

  /** The socket usually brings an upload's result, and pulling at once would download it twice. */
  function expectOnSocket(seq) {
    if (replica.facts().appliedSeq >= seq) return;
    socketTimer ??= clock.setTimeout(() => {
      socketTimer = null;
      if (replica.facts().appliedSeq < seq) check();
      else expectOnSocket(uploadedSeq);
    }, SOCKET_GRACE_MS);
  }

  function nextTask() {
    const canUpload = !heldBack && replica.waiting.storedAfter(sentSeq(), 1).length > 0;
    if (status.released) return canUpload ? upload : null;
    if (needsSnapshot || !replica.facts().epoch) return takeSnapshot;
    if (needsPull) return pull;
    return canUpload ? upload : null;
  }

  function settleWaiters(isFailure) {
    const done = isFailure ? waiters : waiters.filter(({ seq }) => seq <= replica.facts().appliedSeq);
    waiters = waiters.filter((waiter) => !done.includes(waiter));
    for (const { resolve, reject } of done) {
      if (isFailure) reject(offline());
      else resolve();
    }
  }

  function retryLater(waitMs) {
    settleWaiters(true);
    retryTimer = clock.setTimeout(hurry, waitMs);
  }

  async function attempt(task) {
    try {
      await task();
      // Reads can work while writes fail, and a till whose changes cannot leave is offline.
      const proven = task === upload || status.connection !== 'offline' || nextTask() !== upload;
      if (proven) Object.assign(status, { connection: 'online', problem: null });
    } catch (error) {
      if (error.code !== 'terminal_released' || status.released) throw error;
      status.released = true;
    }
    onChange();
  }

  async function run() {
    if (running || stopped || retryTimer !== null) return;
    running = true;
    heldBack = false;
    try {
      for (let task = nextTask(); task && !stopped; task = nextTask()) {
        await attempt(task);
        if (!needsPull && !needsSnapshot) settleWaiters(false);
      }
      backoff.reset();
      if (heldBack) retryLater(HELD_BACK_WAIT_MS);
      settleWaiters(status.released);
    } catch (error) {
      if (stopped) return;
      if (!(error instanceof Refusal)) onError(error);
      Object.assign(status, { connection: 'offline', problem: error.code ?? 'offline' });
      needsPull = true;
      onChange();
      retryLater(backoff.nextWaitMs());
    } finally {
      running = false;
    }
  }

  function hurry() {
    clock.clearTimeout(retryTimer);
    retryTimer = null;
    run();
  }

  function check() {
    needsPull = true;
    run();
  }

  function refresh() {
    refreshTimer = clock.setTimeout(refresh, REFRESH_MS);
    check();
  }

  return {
    status,
    start: refresh,
    run,
    check,

    checkNow() {
      needsPull = true;
      hurry();
    },

    hearEvents(epoch, events) {
      if (epoch === replica.facts().epoch && !needsSnapshot) receive(events);
      else needsPull = true;
      run();
    },

    /** The socket is open again, so there is no reason to sit out a wait. */
    hearHead(epoch, head) {
      needsPull ||= epoch !== replica.facts().epoch || head > replica.facts().cursor;
      hurry();
    },

    /** Resolves once the stored commands are confirmed; with `fresh`, only after asking the server again. */
    agree: ({ fresh }) =>
      new Promise((resolve, reject) => {
        if (stopped) return reject(offline());
        const seq = queue.lastSeq();
        if (!fresh && seq <= replica.facts().appliedSeq && !status.released) return resolve();
        waiters.push({ seq, resolve, reject });
        needsPull ||= fresh;
        hurry();
      }),

    stop() {
      stopped = true;
      for (const timer of [retryTimer, refreshTimer, socketTimer]) clock.clearTimeout(timer);
      settleWaiters(true);
    },
  };
}
