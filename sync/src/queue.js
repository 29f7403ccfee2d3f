/**
 * The stored, numbered commands of one terminal. One key holds one dispatch, so it is there whole or not at
 * all. The newest key is never pruned: it carries the numbering across restarts.
 */
export function createQueue({ store, terminalId }) {
  const prefix = `queue:${terminalId}:`;
  let lastSeq = 0;
  let referenceCount = 0;

  async function firstSeqs() {
    const keys = (await store.keys()).filter((key) => key.startsWith(prefix));
    return keys.map((key) => Number(key.slice(prefix.length))).sort((a, b) => a - b);
  }

  async function entriesFrom(seq) {
    const seqs = await firstSeqs();
    const wanted = seqs.filter((_, index) => !(seqs[index + 1] <= seq));
    const texts = await store.getMany(wanted.map((first) => prefix + first));
    return texts.map((text) => JSON.parse(text));
  }

  const commandsAfter = (entries, seq) =>
    entries.flatMap((entry) => entry.commands).filter((command) => command.seq > seq);

  return {
    lastSeq: () => lastSeq,
    referenceCount: () => referenceCount,

    /** Picks up the numbering, and returns the commands after `appliedSeq`. */
    async open(appliedSeq) {
      const entries = await entriesFrom(appliedSeq + 1);
      const newest = entries.at(-1);
      lastSeq = Math.max(appliedSeq, newest?.commands.at(-1).seq ?? 0);
      referenceCount = newest?.referenceCount ?? 0;
      return commandsAfter(entries, appliedSeq);
    },

    /** If the queue's storage was lost, the numbers that the server has used must not be given again. */
    skipTo(seq) {
      lastSeq = Math.max(lastSeq, seq);
    },

    async readAfter(seq) {
      return commandsAfter(await entriesFrom(seq + 1), seq);
    },

    /** One call at a time. Numbers are spent only by a write that worked, so a failure leaves no gap. */
    async append(unnumbered, referencesUsed) {
      const commands = unnumbered.map((command, index) => ({ ...command, seq: lastSeq + 1 + index }));
      const key = prefix + commands[0].seq;
      try {
        await store.set(key, JSON.stringify({ commands, referenceCount: referencesUsed }));
      } catch (error) {
        // A write can land and still report failure. The next append overwrites it if this fails too.
        await store.removeMany([key]).catch(() => {});
        throw error;
      }
      lastSeq = commands.at(-1).seq;
      referenceCount = referencesUsed;
      return commands;
    },

    async pruneThrough(seq) {
      const seqs = await firstSeqs();
      const done = seqs.filter((first, index) => seqs[index + 1] <= Math.min(seq + 1, lastSeq));
      if (done.length > 0) await store.removeMany(done.map((first) => prefix + first));
    },

    async erase() {
      await store.removeMany((await firstSeqs()).map((first) => prefix + first));
    },
  };
}
