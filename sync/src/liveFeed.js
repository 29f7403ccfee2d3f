import { createBackoff } from './backoff.js';

const HEARTBEAT_MS = 5000;

/** Keeps the event socket open, and hands on each server transaction whole. */
export function createLiveFeed({ network, clock, random, onEvents, onHead, onBreak }) {
  const backoff = createBackoff(random);
  let connection = null;
  let timer = null;

  function disconnect() {
    clock.clearTimeout(timer);
    const closing = connection;
    connection = null;
    closing?.socket.close();
  }

  function reconnectLater() {
    disconnect();
    timer = clock.setTimeout(connect, backoff.nextWaitMs());
    onBreak();
  }

  function beat() {
    if (!connection.answered) return reconnectLater();
    connection.answered = false;
    connection.socket.send({ type: 'ping' });
    timer = clock.setTimeout(beat, HEARTBEAT_MS);
  }

  function hear(message) {
    connection.answered = true;
    if (message.type === 'ready') {
      connection.epoch = message.epoch;
      backoff.reset();
      return onHead(message.epoch, message.head);
    }
    if (message.type === 'pong') return;
    connection.transaction.push(message);
    if (!message.more) onEvents(connection.epoch, connection.transaction.splice(0));
  }

  function connect() {
    disconnect();
    const opening = { answered: false, epoch: null, transaction: [] };
    connection = opening;
    opening.socket = network.connect({
      onMessage: (message) => connection === opening && hear(message),
      onClose: () => connection === opening && reconnectLater(),
    });
    timer = clock.setTimeout(beat, 2 * HEARTBEAT_MS);
  }

  return {
    start: connect,
    stop: disconnect,
    /** Cuts short the wait before the next try. */
    hurry: () => connection || connect(),
  };
}
