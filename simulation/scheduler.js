/** Virtual time. Events run one at a time, each to its end, so a seed always plays out in the same way. */
export function createScheduler(startMs) {
  // Latest first.
  const events = [];
  let nowMs = startMs;

  function after(delayMs, run) {
    const event = { atMs: nowMs + delayMs, run };
    events.splice(events.findLastIndex(({ atMs }) => atMs > event.atMs) + 1, 0, event);
    return event;
  }

  return {
    now: () => nowMs,
    after,

    cancel(event) {
      if (event) event.run = null;
    },

    /** Passes time with every device asleep: what fell due runs on waking. */
    skip(durationMs) {
      nowMs += durationMs;
    },

    async runFor(durationMs) {
      const endMs = nowMs + durationMs;
      await new Promise(setImmediate);
      while (events.at(-1)?.atMs <= endMs) {
        const { atMs, run } = events.pop();
        if (!run) continue;
        nowMs = Math.max(nowMs, atMs);
        await run();
        await new Promise(setImmediate);
      }
      nowMs = endMs;
    },
  };
}
