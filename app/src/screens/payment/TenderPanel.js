import { formatAmount } from '@cloud-pos/core/money';
import { isGatewayMethod } from '@cloud-pos/core/tender';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Button, Card, InputBox, LtrText, Notice, Row, Text } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { errorText } from '../../services/toasts';
import { useTill } from '../../stores/tillStore';
import { space } from '../../styles/tokens';
import { AmountKeys } from './AmountKeys';
import { MethodTabs } from './MethodTabs';
import { moneyText } from './moneyText';
import { quoteTyped } from './quote';
import { useEnterKey } from './useEnterKey';

const WITH_GATEWAY = ['cash', 'cardGateway', 'wallet', 'cardTerminal', 'aggregator'];
const WITHOUT_GATEWAY = WITH_GATEWAY.filter((method) => !isGatewayMethod(method));
const BLANK = { typed: '', isSuggested: false, reference: '' };
const entryFor = (stored, key) => (stored.key === key ? stored : BLANK);

/** What is typed belongs to one payment in one currency, and is forgotten once either has moved on. */
function useEntry(key) {
  const [entry, setEntry] = useState({ ...BLANK, key });
  const edit = useCallback(
    (changesFor) =>
      setEntry((stored) => ({ ...entryFor(stored, key), ...changesFor(entryFor(stored, key)), key })),
    [key],
  );
  return [entryFor(entry, key), edit];
}

const Readout = ({ order, isCash, typed, quote }) => {
  const { t } = useTranslation();
  const { isPhone, isShort } = useLayout();
  const { tender, change, left } = quote;
  const size = isPhone || isShort ? 'display' : 'figure';
  const showsChange = isCash && left === 0;
  const baseCode = tender.currency === order.currency ? '' : ` · ${order.currency}`;
  return (
    <Row spread style={styles.readout}>
      <View style={styles.received}>
        <Text size="caption" color="secondary">
          {isCash ? t('payment.received') : t('payment.amount')}
        </Text>
        <LtrText
          testID="amount-typed"
          bold
          size={size}
          color={typed ? 'text' : 'secondary'}
          numberOfLines={1}
        >
          {typed || formatAmount(tender.amount, tender.currency)}
        </LtrText>
      </View>
      {(showsChange || left > 0) && (
        <View style={styles.outcome}>
          <Text size="caption" color="secondary">
            {(showsChange ? t('payment.change') : t('payment.stillDue')) + baseCode}
          </Text>
          <Amount
            testID="amount-outcome"
            bold
            size={size}
            color={showsChange ? 'successStrong' : 'warningText'}
            value={showsChange ? change : left}
            currency={order.currency}
            numberOfLines={1}
          />
        </View>
      )}
    </Row>
  );
};

export const TenderPanel = ({ order, bill, exchange, paying }) => {
  const { t } = useTranslation();
  const { isPhone, isShort } = useLayout();
  const methods = useTill((till) => (till.menu.branch.hasGateway ? WITH_GATEWAY : WITHOUT_GATEWAY));
  const isOffline = useTill((till) => till.connection === 'offline');
  const [chosen, setChosen] = useState('cash');
  const { currency } = exchange;
  const [{ typed, reference }, edit] = useEntry(`${order.paid} ${bill.due} ${currency}`);

  const method = methods.includes(chosen) && order.due > 0 ? chosen : 'cash';
  const isCash = method === 'cash';
  const isCharging = paying.isBusy && !isCash;
  const quote = quoteTyped({ order, bill, exchange, method, typed });
  const { tender, refusal, rounding } = quote;
  const obstacle =
    (!isCash && isOffline && t('payment.needsConnection')) ||
    (isGatewayMethod(method) && paying.pending && !paying.isBusy && t('payment.settlePendingFirst')) ||
    (refusal && errorText(refusal));
  const canTake = !obstacle && (tender.amount > 0 || order.due === 0);

  const take = () => {
    if (!canTake) return;
    if (isCash) paying.takeCash(bill, tender);
    else paying.takeCashless({ ...tender, method, gatewayRef: reference.trim() || undefined });
  };
  useEnterKey(take, { overFocused: Boolean(typed) });

  const amount = moneyText(refusal ? quote.exact : tender.amount, currency, order.currency);
  return (
    <Card style={[styles.panel, (isShort || isPhone) && styles.compact, isPhone && styles.tight]}>
      <MethodTabs methods={methods} value={method} disabled={isCharging} onChange={setChosen} />
      <Readout order={order} isCash={isCash} typed={typed} quote={quote} />
      <AmountKeys
        currency={currency}
        isCash={isCash}
        exact={quote.exact}
        disabled={isCharging}
        onEdit={edit}
      />
      {obstacle ? <Notice tone="warning" message={obstacle} /> : null}
      {!obstacle && !isCash && !isGatewayMethod(method) && (
        <InputBox
          ltr
          label={t('payment.reference')}
          placeholder={t('payment.referenceHint')}
          maxLength={60}
          autoCorrect={false}
          value={reference}
          onChangeText={(text) => edit(() => ({ reference: text }))}
          onSubmitEditing={take}
        />
      )}
      {isCash && rounding && bill === order ? (
        <Row spread style={styles.readout}>
          <Text size="caption" color="secondary">
            {t('payment.rounding')}
          </Text>
          <Amount size="caption" color="secondary" signed value={rounding} currency={order.currency} />
        </Row>
      ) : null}
      <Button
        variant="success"
        size="large"
        label={
          order.due === 0 && order.paidAt === null
            ? t('payment.closeOrder')
            : t(`payment.take.${method}`, { amount })
        }
        disabled={!canTake}
        loading={paying.isBusy}
        onPress={take}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1, gap: space.md, padding: space.xl },
  compact: { gap: space.sm, padding: space.md },
  tight: { padding: space.sm },
  readout: { paddingHorizontal: space.xs },
  received: { flexShrink: 1, alignItems: 'flex-start' },
  outcome: { flexShrink: 1, alignItems: 'flex-end' },
});
