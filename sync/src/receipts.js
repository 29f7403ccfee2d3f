const KEEP_MS = 3 * 86_400_000;

/**
 * When the server applied this terminal's commands, as `{seq, at}`: everything through `seq`, by `at`.
 * It decides when a command may be forgotten, and lets a restored server replay all terminals' commands in
 * the order that they first arrived.
 */
export function createReceipts({ store, terminalId }) {
  const prefix = `applied:${terminalId}:`;
  let unsaved = [];

  async function storedKeys() {
    const keys = (await store.keys()).filter((key) => key.startsWith(prefix));
    return keys.map((key) => {
      const [seq, at] = key.slice(prefix.length).split(':').map(Number);
      return { key, seq, at };
    });
  }

  return {
    note: (seq, at) => unsaved.push({ seq, at }),

    async save() {
      const saving = [...unsaved];
      if (saving.length === 0) return;
      const { seq, at } = saving.at(-1);
      await store.set(`${prefix}${seq}:${at}`, JSON.stringify(saving));
      unsaved = unsaved.slice(saving.length);
    },

    /** Sets `appliedAt` on each of the `commands`, which are in sequence, that has a receipt. */
    async stamp(commands) {
      const inMemory = unsaved;
      const keys = (await storedKeys()).filter(({ seq }) => seq >= commands[0]?.seq).map(({ key }) => key);
      const stored = (await store.getMany(keys)).flatMap((text) => JSON.parse(text) ?? []);
      const receipts = [...stored, ...inMemory].sort((a, b) => a.seq - b.seq || a.at - b.at);
      let index = 0;
      for (const command of commands) {
        while (receipts[index]?.seq < command.seq) index += 1;
        if (receipts[index]) command.appliedAt = receipts[index].at;
      }
    },

    /** Hands `forget` the last number acknowledged three days ago, then drops those receipts. */
    async expire({ heardAt, appliedSeq }, forget) {
      const old = (await storedKeys()).filter(({ seq, at }) => at <= heardAt - KEEP_MS && seq <= appliedSeq);
      if (old.length === 0) return;
      await forget(old.reduce((highest, { seq }) => Math.max(highest, seq), 0));
      await store.removeMany(old.map(({ key }) => key));
    },

    async erase() {
      await store.removeMany((await storedKeys()).map(({ key }) => key));
    },
  };
}
