import { showError } from '../toasts';
import { printWithDialog } from './index';
import { printSession, receiptPrinter } from './session';

const idsOf = (jobs) => jobs.map((job) => job.id);

export const retryPrinter = (printerId) => printSession().queue.retry(printerId);

export const releaseJobs = (jobs, printerId) =>
  printSession().queue.release(idsOf(jobs), printerId).catch(showError);

export const discardJobs = (jobs) => printSession().queue.discard(idsOf(jobs)).catch(showError);

/** Puts tickets that reach no screen and no printer on the receipt printer, for staff to carry to the kitchen. */
export async function printStranded(tickets) {
  const { spooler } = printSession();
  const printer = receiptPrinter();
  try {
    const documents = [];
    for (const ticket of tickets)
      documents.push(...(await spooler.settleStranded(ticket, { printer, claimFirst: true })));
    if (!printer) await printWithDialog(documents);
  } catch (error) {
    showError(error);
  }
}

export const dismissStranded = (tickets) =>
  Promise.all(tickets.map((ticket) => printSession().spooler.settleStranded(ticket, {}))).catch(showError);
