import { isClosed, isReceived } from '@cloud-pos/core/orders/model';
import { returnedFrom } from '@cloud-pos/core/orders/refundPlan';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { newId } from '../../services/ids';
import { moneyText } from '../payment/moneyText';
import { requestMoneyBack } from '../payment/paymentRequests';
import { ActionRow } from './ActionRow';
import { announceRefund } from './announceRefund';

/** Returns money that bought nothing, from the payment that the manager picks: an excess, or a part payment. */
export const GiveBack = ({ order }) => {
  const { t } = useTranslation();
  const returnable = isClosed(order) ? order.refundDue : order.paid;
  if (returnable === 0) return null;

  const actions = new Map();
  for (const payment of order.payments.filter(isReceived)) {
    const amountBase = Math.min(returnable, payment.applied - returnedFrom(order, payment));
    if (amountBase === 0) continue;
    const words = {
      amount: moneyText(amountBase, order.currency, order.currency),
      method: t(`common.method.${payment.method}`),
    };
    const label = t('history.giveBack.button', words);
    // Payments that read the same are one choice, and the latest of them goes back.
    actions.set(label, {
      label,
      question: { title: t('history.giveBack.title', words), message: t('history.giveBack.message') },
      run: () =>
        requestMoneyBack(order.id, 'returns', { id: newId(), paymentId: payment.id }).then(announceRefund),
    });
  }
  const amount = moneyText(returnable, order.currency);
  return (
    <>
      {isClosed(order) && <Notice tone="warning" message={t('history.giveBack.owed', { amount })} />}
      <ActionRow actions={[...actions.values()]} />
    </>
  );
};
