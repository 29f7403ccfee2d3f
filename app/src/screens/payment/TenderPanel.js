import { formatAmount, minorDigits } from '@cloud-pos/core/money';
import { isGatewayMethod } from '@cloud-pos/core/tender';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Amount,
  Button,
  Card,
  InputBox,
  Keypad,
  LtrText,
  Notice,
  Row,
  Text,
  Touchable,
  typeKey,
} from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { errorText } from '../../services/toasts';
import { useTill } from '../../stores/tillStore';
import { colors, radius, sizes, space } from '../../styles/tokens';
import { MethodTabs } from './MethodTabs';
import { moneyText } from './moneyText';
import { quoteTyped } from './quote';
import { useEnterKey } from './useEnterKey';

const WITH_GATEWAY = ['cash', 'cardGateway', 'wallet', 'cardTerminal', 'aggregator'];
const WITHOUT_GATEWAY = WITH_GATEWAY.filter((method) => !isGatewayMethod(method));
const BLANK = { typed: '', isSuggested: false, reference: '' };

/** What is typed belongs to one payment in one currency, and is forgotten once either has moved on. */
function useEntry(key) {
  const [entry, setEntry] = useState({ ...BLANK, key });
  const current = (stored) => (stored.key === key ? stored : BLANK);
  const edit = (changesFor) =>
    setEntry((stored) => ({ ...current(stored), ...changesFor(current(stored)), key }));
  return [current(entry), edit];
}

const QuickKey = ({ label, onPress }) => (
  <Touchable label={label} onPress={onPress} style={styles.quick}>
    <Text bold size="title" color="accentPressed" align="center" numberOfLines={1} adjustsFontSizeToFit>
      {label}
    </Text>
  </Touchable>
);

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
  const suggest = (text) => edit(() => ({ typed: text, isSuggested: true }));
  const type = (key) =>
    edit((entry) => ({
      typed: typeKey(entry.isSuggested ? '' : entry.typed, key, minorDigits(currency)),
      isSuggested: false,
    }));

  useEnterKey(take, { overFocused: Boolean(typed) });

  const amount = moneyText(refusal ? quote.exact : tender.amount, currency, order.currency);
  return (
    <Card style={[styles.panel, (isShort || isPhone) && styles.compact, isPhone && styles.tight]}>
      <MethodTabs methods={methods} value={method} disabled={paying.isBusy} onChange={setChosen} />
      <Readout order={order} isCash={isCash} typed={typed} quote={quote} />
      <Row style={styles.keys}>
        <Keypad
          onKey={type}
          extraKey={minorDigits(currency) > 0 ? '.' : 'clear'}
          disabled={paying.isBusy}
          style={styles.keypad}
        />
        <View style={styles.quickKeys}>
          <QuickKey label={t('payment.exact')} onPress={() => suggest('')} />
          {quote.suggestions.map((suggestion, index) => {
            const text = formatAmount(suggestion, currency);
            return <QuickKey key={index} label={text} onPress={() => suggest(text)} />;
          })}
        </View>
      </Row>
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
  keys: { flexGrow: 1, alignItems: 'stretch' },
  keypad: { flex: 2.9 },
  quickKeys: { flex: 1.15, gap: space.sm },
  quick: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
});
