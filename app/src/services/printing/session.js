import { refuse } from '@cloud-pos/core/refusal';
import { openPrintQueue } from '@cloud-pos/printing/queue/printQueue';
import { receiptPrinterOf } from '@cloud-pos/printing/queue/routing';
import { createSpooler } from '@cloud-pos/printing/queue/spooler';
import i18next from 'i18next';
import { IDLE_PRINTING, usePrinting } from '../../stores/printStore';
import { useSession } from '../../stores/sessionStore';
import { useTill } from '../../stores/tillStore';
import { api } from '../api';
import { newId } from '../ids';
import { readCache, writeCache } from '../storage/cache';
import { dispatch, serverNow, setCanPrint } from '../till';
import { showError } from '../toasts';
import { isConnected, reachesPrinters, transport } from './device';
import { loadRendering, warmUp } from './loadRendering';
import { announceQueueEvent, announceStranded, loadPrintQueueSheet } from './notices';

/** Stands for the system's print dialog where a receipt printer is chosen. */
export const SYSTEM_DIALOG = 'system';

let running = null;

const settingsKey = (terminalId) => `print-settings:${terminalId}`;
const branchPrinters = () => useTill.getState().menu?.printers ?? [];
const printerById = (id) => branchPrinters().find((printer) => printer.id === id);

/** Whether this terminal prints its own tickets. Without printers or a way to them, another terminal does. */
export const canPrint = () =>
  running !== null && branchPrinters().length > 0 && reachesPrinters(usePrinting.getState().settings);

/** Undefined when receipts go to the system's print dialog. */
export function receiptPrinter() {
  const { receiptPrinterId } = usePrinting.getState().settings;
  if (!canPrint() || receiptPrinterId === SYSTEM_DIALOG) return undefined;
  return receiptPrinterOf(branchPrinters(), receiptPrinterId);
}

/** `{queue, spooler}` */
export const printSession = () => running ?? refuse('till_not_ready', 'The till has not started.');

export async function saveSettings(changes) {
  const { terminalId, refresh } = printSession();
  const settings = { ...usePrinting.getState().settings, ...changes };
  await writeCache(settingsKey(terminalId), settings);
  usePrinting.setState({ settings });
  refresh();
}

function showStranded(stranded) {
  const before = usePrinting.getState().stranded;
  if (stranded.length + before.length === 0) return;
  usePrinting.setState({ stranded });
  if (stranded.length > before.length) announceStranded();
}

async function open(terminalId, isWanted) {
  const settings = { ...IDLE_PRINTING.settings, ...(await readCache(settingsKey(terminalId))) };
  if (!isWanted()) return;
  usePrinting.setState({ settings });
  const jobsKey = `print-jobs:${terminalId}`;
  const queue = await openPrintQueue({
    storage: { read: () => readCache(jobsKey), write: (record) => writeCache(jobsKey, record) },
    transport,
    encode: async (document, printer) => (await loadRendering()).encode(document, printer),
    printerById,
    now: serverNow,
    onChange: usePrinting.setState,
    onEvent(event) {
      if (event.type === 'printed') spooler.notePrinted(event.job);
      announceQueueEvent(event, printerById, () => queue.retry(event.printerId));
    },
  });
  if (!isWanted()) return queue.stop();
  const spooler = createSpooler({
    terminalId,
    queue,
    till: useTill.getState,
    canPrint,
    isConnected,
    language: () => i18next.language,
    now: serverNow,
    newId,
    claim: (orderId, ticketId) =>
      api.post(`/orders/${orderId}/tickets/claim`, { ticketId }, { asTerminal: true }),
    report: (orderId, ticketId) => dispatch('ticket.printed', orderId, { ticketId }),
    onStranded: showStranded,
  });

  let stopWarmUp;
  function refresh() {
    setCanPrint(canPrint());
    stopWarmUp?.();
    if (canPrint()) stopWarmUp = warmUp(useTill.getState().menu, i18next.language);
    spooler.nudge();
  }
  const unsubscribe = useTill.subscribe((till, before) =>
    till.menu === before.menu ? spooler.nudge() : refresh(),
  );
  function close() {
    unsubscribe();
    stopWarmUp?.();
    spooler.stop();
    queue.stop();
  }
  running = { terminalId, queue, spooler, refresh, close };
  // It is needed most when offline, and a browser on plain HTTP cannot fetch it then.
  loadPrintQueueSheet().catch(() => {});
  refresh();
}

/** Prints this terminal's tickets for as long as its till runs. Returns a function that stops it. */
export function startPrinting() {
  let current = null;

  function follow(terminalId) {
    if (terminalId === current?.terminalId) return;
    running?.close();
    running = null;
    setCanPrint(false);
    usePrinting.setState(IDLE_PRINTING);
    const opening = (current = terminalId ? { terminalId } : null);
    if (opening) open(terminalId, () => current === opening).catch(showError);
  }

  // The till has a menu only in the one tab that holds the terminal.
  const followTill = ({ menu }) => follow(menu ? useSession.getState().terminal?.id : undefined);
  const unsubscribe = useTill.subscribe(followTill);
  followTill(useTill.getState());
  return () => {
    unsubscribe();
    follow(undefined);
  };
}
