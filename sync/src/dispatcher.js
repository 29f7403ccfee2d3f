import { refuse, Refusal } from '@cloud-pos/core/refusal';

const HIGHEST_REFERENCE = 9999;
// Far above any real command, and low enough that every one fits an upload and a storage key.
const LONGEST_DISPATCH_CHARS = 300_000;
const PRINTS_THE_LABEL = new Set(['order.send', 'payment.cash']);

/** Turns what staff do into commands: shown at once, then stored in order. */
export function createDispatcher({
  terminal,
  replica,
  queue,
  newId,
  serverNow,
  isOnline,
  onChange,
  onStored,
}) {
  const unstored = [];
  let writing = null;

  function build(actions, { staffId, canPrint }) {
    let referenceCount = unstored.at(-1)?.referenceCount ?? queue.referenceCount();
    const nextReference = () => `${terminal.letter}-${(referenceCount++ % HIGHEST_REFERENCE) + 1}`;
    const completed = (type, data) => {
      if (type === 'order.split' && replica.view.orders()[data.toOrderId])
        return { ...data, intoExisting: true };
      return type === 'order.open' || type === 'order.split' ? { ...data, reference: nextReference() } : data;
    };
    const commands = actions.map(({ type, orderId, data = {} }) => {
      const command = { id: newId(), type, v: 1, at: serverNow(), staffId, terminalId: terminal.id, data };
      if (!orderId) return command;
      const confirmed = replica.view.confirmedOrder(orderId);
      return {
        ...command,
        orderId,
        baseVersion: confirmed?.version ?? 0,
        canPrint,
        usesReference: !confirmed?.number && (!isOnline() || PRINTS_THE_LABEL.has(type)),
        data: completed(type, data),
      };
    });
    const text = JSON.stringify(commands);
    if (text.length > LONGEST_DISPATCH_CHARS)
      refuse('change_too_large', 'This change is too large to store.');
    // What is shown must be what a restart, and the server, will read.
    return { commands: JSON.parse(text), referenceCount };
  }

  function failUnstored(cause) {
    const refusal = new Refusal(
      'storage_failed',
      `This device could not store the change: ${cause?.message}`,
    );
    // Later changes were made on top of the failed one, so they go with it.
    replica.takeBackUnstored();
    onChange();
    for (const { reject } of unstored.splice(0)) reject(refusal);
  }

  async function writeAll() {
    while (unstored.length > 0) {
      const { commands, referenceCount, results, resolve } = unstored[0];
      let numbered;
      try {
        numbered = await queue.append(commands, referenceCount);
      } catch (error) {
        failUnstored(error);
        continue;
      }
      unstored.shift();
      commands.forEach((command, index) => (command.seq = numbered[index].seq));
      onStored(commands.map((command, index) => ({ command, ...results[index] })));
      resolve(results.at(-1));
    }
    writing = null;
  }

  return {
    /** Resolves, once stored, with the last command's `{orders, effects}`. */
    dispatchAll: (actions, actor) =>
      new Promise((resolve, reject) => {
        if (actions.length === 0) return resolve({ orders: [], effects: [] });
        const entry = build(actions, actor);
        unstored.push({ ...entry, results: replica.add(entry.commands), resolve, reject });
        writing ??= writeAll();
        onChange();
      }),

    /** Resolves once nothing is waiting to be written. */
    settled: async () => writing,
    unstoredCommands: () => unstored.flatMap(({ commands }) => commands),
  };
}
