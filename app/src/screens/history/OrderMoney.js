import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Column, IconButton, Notice, Row, Text } from '../../components';
import { joinParts } from '../../components/orders/orderText';
import { useCan } from '../../hooks/useAccess';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateTime } from '../../services/dates';
import { newId } from '../../services/ids';
import { printRefund } from '../../services/printing';
import { MoneyRow } from '../payment/MoneyRow';
import { moneyText } from '../payment/moneyText';
import { requestPaymentStep, requestTenderSettlement } from '../payment/paymentRequests';
import { ActionRow } from './ActionRow';
import { GiveBack } from './GiveBack';
import { Section } from './Section';

const byHand = (t) => ({ title: t('history.byHand.title'), message: t('history.byHand.message') });

const UnconfirmedPayment = ({ order, payment }) => {
  const { t } = useTranslation();
  const isManager = useCan('review.resolve');
  const step = (name, body) => () => requestPaymentStep(order.id, payment.id, name, body);
  const settle = (label, wasCharged) =>
    isManager && payment.failure && { label, question: byHand(t), run: step('settle', { wasCharged }) };
  return (
    <>
      <Notice tone="warning" message={t('history.paymentUnconfirmed', { id: payment.id })} />
      <ActionRow
        actions={[
          { label: t('common.retry'), variant: 'dark', run: step('retry') },
          { label: t('payment.cancelCharge'), run: step('cancel') },
          settle(t('history.byHand.charged'), true),
          settle(t('history.byHand.notCharged'), false),
        ]}
      />
    </>
  );
};

const StuckTender = ({ order, tender }) => {
  const { t } = useTranslation();
  const isManager = useCan('review.resolve');
  const settle = (action) => () =>
    requestTenderSettlement(order.id, { id: newId(), tenderId: tender.id, action });
  const hasFailed = tender.status === 'failed';
  const cashQuestion = {
    title: t('history.inCash.title', { amount: moneyText(tender.amountBase, order.currency) }),
    message: t('history.inCash.message'),
  };
  const mark = (label, action) =>
    !hasFailed && isManager && { label, question: byHand(t), run: settle(action) };
  return (
    <>
      <Notice
        tone={hasFailed ? 'error' : 'warning'}
        message={hasFailed ? t('history.refundFailed') : t('history.refundUnconfirmed')}
      />
      <ActionRow
        actions={[
          { label: t('common.retry'), variant: 'dark', run: settle('retry') },
          hasFailed && { label: t('history.inCash.confirm'), question: cashQuestion, run: settle('cash') },
          mark(t('history.byHand.refunded'), 'done'),
          mark(t('history.byHand.notRefunded'), 'failed'),
        ]}
      />
    </>
  );
};

const Refund = ({ order, refund }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const lineText = ({ lineId, qty }) => `${qty} ${nameOf(order.lines.find(({ id }) => id === lineId))}`;
  const end = (
    <Row>
      <Amount bold size="large" color="errorStrong" value={-refund.amount} currency={order.currency} />
      <IconButton
        variant="outline"
        icon="print-outline"
        label={t('history.printRefund')}
        onPress={() => printRefund(order, refund, { reprint: true })}
      />
    </Row>
  );
  return (
    <Section title={refund.kind === 'sale' ? t('history.refund.heading') : t('payment.givenBack')} end={end}>
      <Text size="label" color="textSoft">
        {[joinParts([formatDateTime(refund.createdAt), refund.reason]), ...refund.lines.map(lineText)].join(
          '\n',
        )}
      </Text>
      {refund.tenders.map((tender) => (
        <Column key={tender.id} gap="sm">
          <MoneyRow money={tender} value={tender.amountBase} currency={order.currency} />
          {tender.status !== 'done' && <StuckTender order={order} tender={tender} />}
        </Column>
      ))}
    </Section>
  );
};

/** Every payment and refund of the order, with a way to finish those that are stuck. */
export const OrderMoney = ({ order }) => {
  const { t } = useTranslation();
  const { currency } = order;
  return (
    <>
      {[...order.refunds].reverse().map((refund) => (
        <Refund key={refund.id} order={order} refund={refund} />
      ))}
      <Section title={t('history.payments')}>
        {order.payments.length === 0 && <Text color="secondary">{t('history.noPayments')}</Text>}
        {order.payments.map((payment) => (
          <Column key={payment.id} gap="xs">
            <MoneyRow showsReference money={payment} value={payment.applied} currency={currency} />
            {payment.change > 0 && (
              <Text size="caption" color="secondary" style={styles.change}>
                {t('history.change', {
                  received: moneyText(payment.amountBase, currency, currency),
                  change: moneyText(payment.change, currency, currency),
                })}
              </Text>
            )}
            {payment.status === 'pending' && <UnconfirmedPayment order={order} payment={payment} />}
          </Column>
        ))}
        <GiveBack order={order} />
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  change: { paddingStart: 30 },
});
