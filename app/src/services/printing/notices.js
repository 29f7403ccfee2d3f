import i18next from 'i18next';
import { ask } from '../../stores/overlayStore';
import { useSession } from '../../stores/sessionStore';
import { haptics } from '../haptics';
import { hideToast, showError, showToast } from '../toasts';

export const loadPrintQueueSheet = () => import('../../components/printing/PrintQueueSheet');

/** Opens over whichever screen is in front. */
export function openPrintQueueSheet() {
  hideToast();
  loadPrintQueueSheet()
    .then(({ PrintQueueSheet }) => ask((close) => <PrintQueueSheet onClose={close} />))
    .catch(showError);
}

export const printerName = (printer) => printer?.name ?? i18next.t('printing.removedPrinter');

export const faultText = (printer, cause) =>
  i18next.t(`printing.causes.${cause}`, { printer: printerName(printer) });

export const heldReason = (cause) => (cause === 'old' || cause === 'unprintable' ? cause : 'uncertain');

function warn(message, tone, action = { label: i18next.t('printing.review'), onPress: openPrintQueueSheet }) {
  // A locked till shows the mark to whoever signs in next.
  if (!useSession.getState().staff) return;
  haptics.failure();
  showToast(message, { tone, action });
}

export function announceQueueEvent({ type, printerId, job, cause }, printerById, retry) {
  const printer = printerById(printerId);
  if (type === 'fault') {
    warn(faultText(printer, cause), 'error', { label: i18next.t('common.retry'), onPress: retry });
  } else if (type === 'held') {
    warn(i18next.t(`printing.held.${heldReason(cause)}`, { printer: printerName(printer) }), 'warning');
  } else if (printerId !== job.printerId) {
    const names = { printer: printerName(printerById(job.printerId)), backup: printerName(printer) };
    showToast(i18next.t('printing.onBackup', names), { tone: 'warning' });
  }
}

export const announceStranded = () => warn(i18next.t('printing.stranded.title'), 'warning');
