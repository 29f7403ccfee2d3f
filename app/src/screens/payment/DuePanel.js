import { formatAmount, fromBase, sum } from '@cloud-pos/core/money';
import { billedLines } from '@cloud-pos/core/orders/model';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Amount, Button, Card, Column, LtrText, Row, Text } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../styles/tokens';
import { MoneyRow } from './MoneyRow';
import { moneyText } from './moneyText';
import { PaymentNotice } from './PaymentNotice';

const FITS_HERO_CHARACTERS = 7;

const Figure = ({ label, value, currency }) => (
  <Row spread>
    <Text color="textSoft">{label}</Text>
    <Amount bold value={value} currency={currency} />
  </Row>
);

/** What is still to pay, what was paid and how, and the ways to share the rest. */
export const DuePanel = ({ order, bill, exchange, turn, paying, onSplitEvenly, onSplitByItem }) => {
  const { t } = useTranslation();
  const { isWide, isPhone, isShort } = useLayout();
  const { currency } = order;
  const due = fromBase(bill.due, exchange, currency);
  const isLong = formatAmount(due, exchange.currency).length > FITS_HERO_CHARACTERS;
  const givenBack = sum(order.refunds, (refund) => refund.amount);
  const canSplit = !paying.isBusy && order.due > 0;
  const Ledger = isWide ? ScrollView : View;
  const splitButton = { variant: 'outline', size: isWide ? 'medium' : 'small', style: styles.split };

  return (
    <Card style={[styles.panel, isWide && styles.beside, isShort && styles.compact, isPhone && styles.tight]}>
      <View>
        <Text color="secondary">{turn ? t('payment.guestTurn', turn) : t('payment.amountDue')}</Text>
        <Row gap="md" wrap style={styles.baseline}>
          <Amount
            testID="amount-due"
            bold
            size={isPhone || isLong ? 'figure' : 'hero'}
            value={due}
            currency={exchange.currency}
          />
          <Text bold size="heading" color="secondary">
            {exchange.currency}
          </Text>
        </Row>
        {exchange.currency !== currency && (
          <Row>
            <LtrText size="caption" color="secondary">
              {`${moneyText(bill.due, currency)} · 1 ${exchange.currency} = ${exchange.rate} ${currency}`}
            </LtrText>
          </Row>
        )}
      </View>
      <PaymentNotice order={order} paying={paying} />
      {(isWide || order.payments.length > 0 || turn) && (
        <Ledger style={[styles.ledger, isWide && styles.filling]} tabIndex={isWide ? 0 : undefined}>
          <Column gap="sm">
            <Figure label={t('common.total')} value={order.total} currency={currency} />
            {order.payments.map((payment) => (
              <MoneyRow key={payment.id} money={payment} value={-payment.applied} currency={currency} />
            ))}
            {givenBack > 0 && <Figure label={t('payment.givenBack')} value={givenBack} currency={currency} />}
            {turn && <Figure label={t('payment.leftInAll')} value={order.due} currency={currency} />}
          </Column>
        </Ledger>
      )}
      <Row>
        <Button
          {...splitButton}
          label={turn ? t('payment.stopSplitting') : t('payment.splitEvenly')}
          disabled={!canSplit}
          onPress={onSplitEvenly}
        />
        <Button
          {...splitButton}
          label={t('payment.splitByItem')}
          disabled={!canSplit || Boolean(paying.pending) || sum(billedLines(order), (line) => line.qty) < 2}
          onPress={onSplitByItem}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.xl },
  beside: { width: '34%', minWidth: 330 },
  compact: { padding: space.lg },
  tight: { gap: space.sm, padding: space.md },
  baseline: { alignItems: 'baseline', rowGap: 0 },
  ledger: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
  filling: { flexBasis: 0, minHeight: 72 },
  split: { flex: 1, paddingHorizontal: space.sm },
});
