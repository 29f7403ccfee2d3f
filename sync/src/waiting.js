/** The commands that the server has not confirmed, oldest first. The newest may not be stored yet. */
export function createWaitingList() {
  let steps = [];
  let commands = [];
  const countBySubject = new Map();

  function count(changed, by) {
    for (const { command } of changed) {
      const subject = command.orderId ?? command.id;
      const total = (countBySubject.get(subject) ?? 0) + by;
      if (total > 0) countBySubject.set(subject, total);
      else countBySubject.delete(subject);
    }
  }

  function remove(start, end) {
    const removed = steps.splice(start, end - start);
    if (removed.length > 0) commands = commands.slice(0, start).concat(commands.slice(end));
    count(removed, -1);
    return removed;
  }

  const indexAfter = (seq) => {
    const index = steps.findIndex(({ command }) => !(command.seq <= seq));
    return index < 0 ? steps.length : index;
  };

  return {
    steps: () => steps,
    commands: () => commands,
    /** Orders with changes waiting. A command without an order counts as one. */
    subjectCount: () => countBySubject.size,

    append(added) {
      for (const step of added) steps.push(step);
      commands = commands.concat(added.map(({ command }) => command));
      count(added, 1);
    },

    prepend(added) {
      steps = added.concat(steps);
      commands = steps.map(({ command }) => command);
      count(added, 1);
    },

    removeThrough: (seq) => remove(0, indexAfter(seq)),
    removeUnstored: () => remove(indexAfter(Infinity), steps.length),

    storedAfter(seq, limit) {
      const start = indexAfter(seq);
      return commands.slice(start, start + limit).filter((command) => command.seq !== undefined);
    },
  };
}
