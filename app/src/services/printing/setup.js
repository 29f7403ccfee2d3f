import { refuse } from '@cloud-pos/core/refusal';
import { testPageDocument } from '@cloud-pos/printing/documents/index';
import { bridgeFault, pairWithBridge, parsePairingCode } from '@cloud-pos/printing/transports/bridge';
import { isPrinted } from '@cloud-pos/printing/transports/outcomes';
import i18next from 'i18next';
import { usePrinting } from '../../stores/printStore';
import { useTill } from '../../stores/tillStore';
import { api } from '../api';
import { serverUrl } from '../serverUrl';
import { serverNow } from '../till';
import { showError, showToast } from '../toasts';
import { reachesPrinters } from './device';
import { loadRendering } from './loadRendering';
import { faultText } from './notices';
import { printSession, saveSettings } from './session';

export { needsBridge } from './device';
export { SYSTEM_DIALOG } from './session';

export const chooseReceiptPrinter = (receiptPrinterId) => saveSettings({ receiptPrinterId }).catch(showError);

export async function pairBridge(code) {
  const bridge = parsePairingCode(code);
  const { token } = (await api.post('/print-bridge/tokens')).data;
  await saveSettings({ bridge: await pairWithBridge(bridge, { token, serverUrl: serverUrl() }) });
}

export const forgetBridge = () => saveSettings({ bridge: null }).catch(showError);

export const checkBridge = () => bridgeFault(usePrinting.getState().settings.bridge);

/** Skips the queue, so that the answer comes at once and a wrong address leaves nothing behind. */
export async function printTestPage(printer) {
  try {
    const { menu } = useTill.getState();
    if (!reachesPrinters(usePrinting.getState().settings))
      refuse('bridge_needed', 'Pair the print bridge first.');
    const page = testPageDocument(menu, i18next.language, printer, serverNow());
    const result = await printSession().queue.sendNow(printer, (await loadRendering()).encode(page, printer));
    if (isPrinted(result)) showToast(i18next.t(`printers.test.${result.outcome}`, { printer: printer.name }));
    else showToast(faultText(printer, result.cause), { tone: 'error' });
  } catch (error) {
    showError(error);
  }
}
