import { CONFIRMED } from './outcomes.js';

/** Records jobs in place of printing them. `failures` maps a printer's id to the outcome that it gives. */
export function createMemoryTransport() {
  const jobs = [];
  const failures = new Map();
  return {
    jobs,
    failures,
    async print({ printer, bytes, beforeSending }) {
      const failure = failures.get(printer.id);
      if (failure?.outcome === 'notSent') return failure;
      await beforeSending?.();
      jobs.push({ printerId: printer.id, bytes });
      return failure ?? CONFIRMED;
    },
  };
}
