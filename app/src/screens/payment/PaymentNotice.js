import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice, Row } from '../../components';
import { useSession } from '../../stores/sessionStore';
import { moneyText } from './moneyText';

function noticeFor({ order, paying, terminalId, t }) {
  const { pending, lost, isBusy } = paying;
  const last = order.payments.at(-1);
  const amountOf = ({ amount, currency }) => ({ amount: moneyText(amount, currency, order.currency) });
  const retry = (onPress) => ({ label: t('common.retry'), icon: 'refresh', variant: 'dark', onPress });
  const cancel = { label: t('payment.cancelCharge'), variant: 'outline', onPress: paying.cancelPending };

  if (pending?.failure) {
    const message = t('payment.notice.timeout', amountOf(pending));
    return { tone: 'error', message, actions: [retry(paying.retryPending), cancel] };
  }
  if (pending)
    return {
      tone: 'warning',
      message: t('payment.notice.waiting', amountOf(pending)),
      actions: isBusy ? [] : [cancel],
    };
  if (lost)
    return {
      tone: 'error',
      message: t('payment.notice.lost', amountOf(lost)),
      actions: [retry(paying.resendLost)],
    };
  if (last?.status === 'failed' && !isBusy) {
    const again = () => paying.takeCashless({ ...last, gatewayRef: undefined });
    const wasCancelled = last.failure === 'cancelled';
    const message = t(`payment.failure.${last.failure}`);
    return { tone: wasCancelled ? 'accent' : 'error', message, actions: wasCancelled ? [] : [retry(again)] };
  }
  if (last?.change > 0 && last.terminalId === terminalId && order.paidAt === null) {
    const message = t('payment.notice.giveChange', { amount: moneyText(last.change, order.currency) });
    return { tone: 'success', icon: 'cash-outline', message, actions: [] };
  }
  return null;
}

/** What the cashier must know or do about the latest payment. */
export const PaymentNotice = ({ order, paying }) => {
  const { t } = useTranslation();
  const terminalId = useSession((session) => session.terminal?.id);
  const { actions, ...notice } = noticeFor({ order, paying, terminalId, t }) ?? {};
  if (!actions) return null;
  return (
    <Column gap="sm">
      <Notice {...notice} />
      {actions.length > 0 && (
        <Row>
          {actions.map((action) => (
            <Button key={action.label} {...action} disabled={paying.isBusy} style={styles.action} />
          ))}
        </Row>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});
