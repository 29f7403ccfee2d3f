import i18next from 'i18next';
import { hasReceiptPrinter, printRefund } from '../../services/printing';
import { showToast } from '../../services/toasts';
import { moneyText } from '../payment/moneyText';

/** Says how a refund ended, and prints its slip if it went through and there is a printer. */
export function announceRefund({ order, refund }) {
  if (refund.tenders.some(({ status }) => status !== 'done')) {
    showToast(i18next.t('history.refund.incomplete'), { tone: 'warning' });
    return;
  }
  showToast(i18next.t('history.refund.done', { amount: moneyText(refund.amount, order.currency) }));
  if (hasReceiptPrinter()) printRefund(order, refund);
}
