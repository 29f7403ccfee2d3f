import { minorPerUnit } from '@cloud-pos/core/money';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { absorbDoubleTap } from '../../components/orders/TapShield';
import { useSingleFlight } from '../../components/orders/useSingleFlight';
import { confirm } from '../../services/confirm';
import { haptics } from '../../services/haptics';
import { newId } from '../../services/ids';
import { openDrawer } from '../../services/printing';
import { dispatchAll } from '../../services/till';
import { showError } from '../../services/toasts';
import { useSession } from '../../stores/sessionStore';
import { cashCommandFor } from './evenSplit';
import { moneyText } from './moneyText';
import { requestPayment, requestPaymentStep } from './paymentRequests';

const POLL_MS = 1500;
// A scanner that fires at this screen types a barcode as the amount, and then Enter.
const UNLIKELY_CHANGE_FACTOR = 1000;

const isAnswered = (error) => error.status >= 400 && error.status < 500;

/** While the gateway waits for the guest, the till that began the charge asks sooner than the server's job. */
function useWaitingPoll(orderId, payment, isBusy) {
  const terminalId = useSession((session) => session.terminal?.id);
  const paymentId = !isBusy && payment?.failure === null && payment.terminalId === terminalId && payment.id;
  const [round, setRound] = useState(0);
  useEffect(() => {
    if (!paymentId) return undefined;
    const next = () => setRound(round + 1);
    const timer = setTimeout(() => requestPaymentStep(orderId, paymentId, 'retry').then(next, next), POLL_MS);
    return () => clearTimeout(timer);
  }, [orderId, paymentId, round]);
}

/** Everything that the payment screen does to an order, one action at a time. */
export function usePaying(order) {
  const { t } = useTranslation();
  const [unanswered, setUnanswered] = useState(null);
  const [run, isBusy] = useSingleFlight((action) => action().catch(showError));
  const pending = order.payments.find(({ status }) => status === 'pending');
  // A request whose answer was lost is known to have arrived once the order shows its payment.
  const lost = order.payments.some(({ id }) => id === unanswered?.id) ? null : unanswered;
  useWaitingPoll(order.id, pending, isBusy);

  const acceptsRisk = () =>
    confirm({
      title: t('payment.twice.title'),
      message: t('payment.twice.message'),
      confirmLabel: t('payment.twice.confirm'),
    });

  function meantIt({ change = 0 }) {
    if (change < UNLIKELY_CHANGE_FACTOR * Math.max(order.due, minorPerUnit(order.currency))) return true;
    const message = t('payment.hugeChange.message', { amount: moneyText(change, order.currency) });
    return confirm({ title: t('payment.hugeChange.title'), message });
  }

  async function takeCash(bill, tender) {
    const command = cashCommandFor(order, bill, newId(), tender);
    const isSure = meantIt(command.data);
    if (isSure !== true && !(await isSure)) return;
    if ((pending || lost) && !(await acceptsRisk())) return;
    absorbDoubleTap();
    await dispatchAll([command]);
    haptics.success();
    if (command.type === 'payment.cash') openDrawer();
  }

  async function send(body) {
    let wasSent = body === lost;
    try {
      const { status } = await requestPayment(body, () => (wasSent = true));
      setUnanswered(null);
      if (status === 'failed') haptics.failure();
      else haptics.success();
    } catch (error) {
      setUnanswered(wasSent && !isAnswered(error) ? body : null);
      throw error;
    } finally {
      absorbDoubleTap();
    }
  }

  async function takeCashless({ method, amount, currency, rate, gatewayRef }) {
    if (pending && !(await acceptsRisk())) return;
    // `expectedDue` has the server refuse if a payment that this screen has not seen came first.
    const expectedDue = order.due - order.pendingAmount;
    await send({ id: newId(), orderId: order.id, method, amount, currency, rate, gatewayRef, expectedDue });
  }

  const step = (name) => () =>
    run(() => requestPaymentStep(order.id, pending.id, name).finally(absorbDoubleTap));
  return {
    isBusy,
    pending,
    lost,
    takeCash: (bill, tender) => run(() => takeCash(bill, tender)),
    takeCashless: (tender) => run(() => takeCashless(tender)),
    resendLost: () => run(() => send(lost)),
    retryPending: step('retry'),
    cancelPending: step('cancel'),
  };
}
