const FIRST_WAIT_MS = 250;
const LONGEST_WAIT_MS = 8000;

/** Waits that double, each cut by up to half so that terminals do not return all at once. */
export function createBackoff(random) {
  let ceilingMs = FIRST_WAIT_MS;
  return {
    nextWaitMs() {
      const waitMs = Math.round(ceilingMs * (1 - random() / 2));
      ceilingMs = Math.min(ceilingMs * 2, LONGEST_WAIT_MS);
      return waitMs;
    },
    reset() {
      ceilingMs = FIRST_WAIT_MS;
    },
  };
}
