import { create } from 'zustand';

export const IDLE_PRINTING = {
  jobs: [],
  /** Printer id -> why it is not printing. */
  faults: {},
  /** Tickets that reach no screen and no printer. */
  stranded: [],
  /** This terminal's own choices. `bridge` is a browser's pairing with the print bridge. */
  settings: { receiptPrinterId: null, bridge: null },
};

/** Only services/printing writes to it. */
export const usePrinting = create(() => IDLE_PRINTING);

/** The jobs that staff should know about. Those on their way to a working printer are not among them. */
export const unsettledJobs = ({ jobs, faults }) =>
  jobs.filter((job) => job.state === 'held' || faults[job.printerId]);
