import { isClosed, isReceived } from '@cloud-pos/core/orders/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Amount,
  Badge,
  Button,
  Card,
  Column,
  Header,
  Icon,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components';
import { orderTitle } from '../../components/orders/orderText';
import { TapShield } from '../../components/orders/TapShield';
import { useSingleFlight } from '../../components/orders/useSingleFlight';
import DocumentPreview from '../../components/printing/DocumentPreview';
import PrintQueueMark from '../../components/printing/PrintQueueMark';
import { useLayout } from '../../hooks/useLayout';
import { printReceipt } from '../../services/printing';
import { showToast } from '../../services/toasts';
import { useSession } from '../../stores/sessionStore';
import { useTill } from '../../stores/tillStore';
import { colors, radius, space } from '../../styles/tokens';
import { ScannerInput } from '../editor/scan/ScannerInput';
import { moneyText } from './moneyText';
import { useEnterKey } from './useEnterKey';

const COUNTER_TYPES = ['takeaway', 'driveThru'];
const CHANGE_TOAST_MS = 8000;

/** Where the cashier goes next: the rest of a split bill, the next guest at a counter, or the tabs. */
function nextStep(order, rest) {
  if (rest && !isClosed(rest)) return { hint: 'rest', route: ['Payment', { orderId: rest.id }] };
  if (COUNTER_TYPES.includes(order.type) && order.source === 'pos') {
    return { hint: 'counter', route: ['OrderEditor', { draft: { type: order.type } }] };
  }
  return { hint: 'board', route: ['Tabs'] };
}

const Outcome = ({ order, change, isElsewhere }) => {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { currency } = order;
  return (
    <Column gap="sm" style={styles.outcome}>
      {!(isShort && change > 0) && (
        <View style={styles.tick}>
          <Icon name="checkmark" size={40} color="successStrong" />
        </View>
      )}
      <Text role="heading" bold size="heading" align="center">
        {isElsewhere ? t('payment.receipt.paidElsewhere') : t('payment.receipt.paid')}
      </Text>
      <Amount size="large" color="secondary" withCode value={order.total} currency={currency} />
      {change > 0 && (
        <View style={styles.change}>
          <Text size="large" color="successText">
            {t('payment.change')}
          </Text>
          <Row gap="md" wrap style={styles.baseline}>
            <Amount
              testID="change-due"
              bold
              size="hero"
              color="successText"
              value={change}
              currency={currency}
              style={styles.giant}
            />
            <Text bold size="heading" color="successText">
              {currency}
            </Text>
          </Row>
        </View>
      )}
      {order.pointsEarned > 0 && (
        <Badge
          icon="star"
          tone="warning"
          label={t('payment.receipt.points', { count: order.pointsEarned })}
        />
      )}
      {order.refundDue > 0 && (
        <Notice
          tone="warning"
          message={t('payment.receipt.overpaid', { amount: moneyText(order.refundDue, currency) })}
          style={styles.notice}
        />
      )}
    </Column>
  );
};

const ReceiptStep = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { isWide, isPhone } = useLayout();
  const terminalId = useSession((session) => session.terminal?.id);
  const live = useTill((till) => till.orders[route.params.orderId]);
  // The till forgets a finished order after a while, perhaps with this screen still open.
  const [first] = useState(live);
  const order = live ?? first;
  const rest = useTill((till) => till.orders[order.splitFrom]);

  const received = order.payments.filter(isReceived);
  const last = received.findLast((payment) => payment.terminalId === terminalId);
  const isElsewhere = received.length > 0 && (!last || (last !== received.at(-1) && order.refundDue === 0));
  const change = last && !isElsewhere ? last.change : 0;
  const next = nextStep(order, rest);
  const goOn = () => navigation.popTo(...next.route);
  useEnterKey(goOn);
  const startWithScan = (barcode) =>
    navigation.popTo('OrderEditor', { draft: { type: order.type, barcode } });

  const [print, isPrinting] = useSingleFlight(async () => {
    if (!(await printReceipt(order))) return;
    const reminder = t('payment.notice.giveChange', { amount: moneyText(change, order.currency) });
    if (change > 0) showToast(reminder, { durationMs: CHANGE_TOAST_MS });
    goOn();
  });

  const summary = (
    <Card style={[styles.summary, isWide && styles.beside]}>
      <Outcome order={order} change={change} isElsewhere={isElsewhere} />
      <Text size="caption" color="secondary" align="center">
        {t(`payment.receipt.next.${next.hint}`)}
      </Text>
      <View style={[styles.choices, !isPhone && styles.sideBySide]}>
        <Button
          size="large"
          variant="outline"
          icon="print-outline"
          label={t('payment.receipt.print')}
          loading={isPrinting}
          onPress={print}
          style={!isPhone && styles.choice}
        />
        <Button
          size="large"
          label={t('payment.receipt.skip')}
          onPress={goOn}
          style={!isPhone && styles.choice}
        />
      </View>
    </Card>
  );
  const header = (
    <Header title={orderTitle(order, t)} onBack={() => navigation.popTo('Tabs')}>
      <PrintQueueMark />
    </Header>
  );
  return (
    <Screen header={header} style={isWide && styles.sideBySide}>
      {isWide && summary}
      <ScrollView tabIndex={0} style={isWide && styles.paper} contentContainerStyle={styles.scrolled}>
        {!isWide && summary}
        <DocumentPreview kind="receipt" order={order} />
      </ScrollView>
      {next.hint === 'counter' && <ScannerInput onScan={startWithScan} />}
      <TapShield />
    </Screen>
  );
};

export default ReceiptStep;

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  summary: { gap: space.md, padding: space.xl },
  beside: { flex: 1, margin: space.lg, marginEnd: 0 },
  paper: { flexGrow: 0, width: 392 },
  scrolled: { padding: space.lg, gap: space.lg },
  outcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  tick: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.successTint },
  change: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.successTint,
  },
  giant: { fontSize: 72, lineHeight: 88 },
  baseline: { alignItems: 'baseline', justifyContent: 'center', rowGap: 0 },
  notice: { alignSelf: 'stretch' },
  choices: { gap: space.md },
  choice: { flex: 1 },
});
