import { acrossAccounts, db } from '../db/index.js';
import { perServer, runtime, withRuntime } from '../runtime.js';
import { eventTexts, readGroups, readHead } from './read.js';

const keyOf = ({ accountId, branchId }) => `${accountId} ${branchId}`;

/** Hands each branch's change log, in order, to this process's listeners: `{send(texts), drop()}`. */
function createHub() {
  const server = runtime();
  const channels = new Map();
  let tellOtherProcesses = () => {};

  function deliver(channel, group) {
    if (group.cursor !== channel.cursor + 1) return false;
    channel.cursor = group.lastCursor;
    const texts = eventTexts(group);
    for (const listener of channel.listeners) listener.send(texts);
    return true;
  }

  function dropListeners(channel) {
    channels.delete(keyOf(channel));
    for (const listener of channel.listeners) listener.drop();
  }

  async function readUpToHead(channel) {
    while (channel.cursor < channel.head && channel.listeners.size > 0) {
      const from = channel.cursor;
      for (const group of await readGroups(channel.branchId, from)) deliver(channel, group);
      // Pruned meanwhile. They reconnect and take a snapshot.
      if (channel.cursor === from) return dropListeners(channel);
    }
  }

  function catchUp(channel, head) {
    channel.head = Math.max(channel.head, head);
    if (channel.cursor >= channel.head) return undefined;
    channel.reading ??= withRuntime(server, () => readUpToHead(channel), channel.accountId)
      .catch((error) => server.log.warn({ err: error }, 'Reading the change log failed'))
      .finally(() => (channel.reading = null));
    return channel.reading;
  }

  return {
    /** Calls `onReady({epoch, head})` before any event. Returns the way to leave. */
    async join(branch, listener, onReady) {
      const { seq, epoch } = await readHead(branch.branchId);
      const key = keyOf(branch);
      if (!channels.has(key)) {
        channels.set(key, { ...branch, epoch, cursor: seq, head: seq, listeners: new Set(), reading: null });
      }
      const channel = channels.get(key);
      channel.listeners.add(listener);
      onReady({ epoch: channel.epoch, head: channel.cursor });
      return () => {
        channel.listeners.delete(listener);
        if (channel.listeners.size === 0 && channels.get(key) === channel) channels.delete(key);
      };
    },

    /** After a commit in this process. */
    publish(branch, group) {
      const channel = channels.get(keyOf(branch));
      if (channel && !deliver(channel, group)) catchUp(channel, group.lastCursor);
      tellOtherProcesses(keyOf(branch), group.lastCursor);
    },

    /** After a commit in another process. */
    hear(key, head) {
      if (channels.has(key)) catchUp(channels.get(key), head);
    },

    relayThrough(tell) {
      tellOtherProcesses = tell;
    },

    /** Finds what no notification announced, and a database that was restored underneath. */
    async poll() {
      const known = new Map(
        [...channels].map(([key, channel]) => [key, { channel, cursor: channel.cursor }]),
      );
      if (known.size === 0) return;
      const distinct = (field) => [...new Set([...channels.values()].map((channel) => channel[field]))];
      const heads = await acrossAccounts(() =>
        db()
          .selectFrom('branches')
          .select(['accountId', 'id as branchId', 'seq', 'epoch'])
          .where('accountId', 'in', distinct('accountId'))
          .where('id', 'in', distinct('branchId'))
          .execute(),
      );
      for (const head of heads.filter((each) => known.has(keyOf(each)))) {
        const { channel, cursor } = known.get(keyOf(head));
        if (head.epoch !== channel.epoch || head.seq < cursor) dropListeners(channel);
        else await catchUp(channel, head.seq);
      }
    },
  };
}

export const hub = perServer(createHub);
