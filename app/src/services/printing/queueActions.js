import { showError } from '../toasts';
import { printWithDialog } from './index';
import { loadRendering } from './loadRendering';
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
    // First, so that a failure here leaves the tickets on the list.
    await loadRendering();
    const documents = [];
    for (const ticket of tickets)
      documents.push(...(await spooler.settleStranded(ticket, { printer, claimFirst: true })));
    if (printer) return;
    await printWithDialog(documents);
    // Otherwise a till with a printer would claim them and print them again.
    for (const document of documents) spooler.notePrinted({ document });
  } catch (error) {
    showError(error);
  }
}

export const dismissStranded = (tickets) =>
  Promise.all(tickets.map((ticket) => printSession().spooler.settleStranded(ticket, {}))).catch(showError);
