import {
  billDocument,
  cashSummaryDocument,
  receiptDocument,
  refundDocument,
} from '@cloud-pos/printing/documents/index';
import { escpos } from '@cloud-pos/printing/protocols/escpos';
import { isPrinted } from '@cloud-pos/printing/transports/outcomes';
import i18next from 'i18next';
import { useTill } from '../../stores/tillStore';
import { api } from '../api';
import { newId } from '../ids';
import { queryClient } from '../queryClient';
import { serverNow } from '../till';
import { showError, showToast } from '../toasts';
import { showPrintDialog } from './device';
import { loadRendering } from './loadRendering';
import { faultText } from './notices';
import { printSession, receiptPrinter } from './session';

export { canPrint, startPrinting } from './session';

const PLAIN_PAPER = { role: 'receipt', widthDots: 576, language: null };
const SHOP_FRESH_MS = 60_000;

/** The back office prints for any branch, with or without a till. */
function shopOf(branchId) {
  const { menu } = useTill.getState();
  if (menu?.branch.id === branchId) return menu;
  const queryFn = async () => (await api.get(`/branches/${branchId}/menu`)).data;
  return queryClient.fetchQuery({
    queryKey: ['printing', 'shop', branchId],
    queryFn,
    staleTime: SHOP_FRESH_MS,
  });
}

export async function printWithDialog(documents) {
  await showPrintDialog((await loadRendering()).html(documents, PLAIN_PAPER));
}

/** Resolves with whether the document was queued or shown. Failures are shown here, and never thrown. */
async function printAtCounter(branchId, describe, onceKey) {
  try {
    const document = describe(await shopOf(branchId), i18next.language);
    const printer = receiptPrinter();
    if (!printer) await printWithDialog([document]);
    else {
      const { queue } = printSession();
      const isRepeat = queue.knows(onceKey);
      const job = { id: newId(), printerId: printer.id, since: serverNow() };
      if (isRepeat) await queue.add([{ ...job, document: { ...document, reprint: true } }]);
      else await queue.add([{ ...job, document }], onceKey);
    }
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}

const DESCRIBE = {
  receipt: (shop, language, { order, reprint }) => receiptDocument(shop, language, order, { reprint }),
  bill: (shop, language, { order }) => billDocument(shop, language, order, serverNow()),
  refund: (shop, language, { order, refund, reprint }) =>
    refundDocument(shop, language, order, refund, { reprint }),
};

const printSale = (kind, sale, onceKey) =>
  printAtCounter(sale.order.branchId, (shop, language) => DESCRIBE[kind](shop, language, sale), onceKey);

export const printReceipt = (order, { reprint } = {}) =>
  printSale('receipt', { order, reprint }, `receipt:${order.id}`);

export const printBill = (order) => printSale('bill', { order });

export const printRefund = (order, refund, { reprint } = {}) =>
  printSale('refund', { order, refund, reprint }, `refund:${refund.id}`);

export const printCashSummary = ({ branch, ...summary }) =>
  printAtCounter(branch.id, (shop, language) => cashSummaryDocument(shop, language, summary));

/** `{uri, width, height}`: the very dots that the receipt printer would get. */
export async function previewPicture(kind, sale) {
  const [shop, rendering] = await Promise.all([shopOf(sale.order.branchId), loadRendering()]);
  return rendering.picture(DESCRIBE[kind](shop, i18next.language, sale), receiptPrinter() ?? PLAIN_PAPER);
}

/** Whether receipts go straight to paper, with no dialog. */
export const hasReceiptPrinter = () => Boolean(receiptPrinter());

/** Does nothing where the receipt printer has no drawer. It is never queued, so it cannot open late. */
export async function openDrawer() {
  const printer = receiptPrinter();
  if (!printer?.drawer) return;
  const result = await printSession().queue.sendNow(printer, escpos.drawerKick);
  if (isPrinted(result)) return;
  showToast(`${i18next.t('printing.drawerFailed')} ${faultText(printer, result.cause)}`, {
    tone: 'error',
    action: { label: i18next.t('common.retry'), onPress: openDrawer },
  });
}
