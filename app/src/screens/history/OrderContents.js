import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Badge, LtrText, Row, Text } from '../../components';
import { OrderBadges } from '../../components/orders/OrderBadges';
import { joinParts, modifiersText, typeDetail } from '../../components/orders/orderText';
import { OrderTotals } from '../../components/orders/OrderTotals';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateTime } from '../../services/dates';
import { colors, space } from '../../styles/tokens';
import { Section } from './Section';

const Line = ({ line, currency }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const isVoided = line.voidedAt !== null;
  const choices = modifiersText(line, nameOf);
  return (
    <Row style={styles.line}>
      <Text bold color="secondary" style={styles.qty}>
        {line.qty}
      </Text>
      <View style={styles.words}>
        <Row wrap>
          <Text style={[styles.name, isVoided && styles.struck]}>{nameOf(line)}</Text>
          {isVoided && <Badge tone="error" label={t('common.orderStatus.voided')} />}
          {line.refundedQty > 0 && (
            <Badge tone="error" label={t('history.refundedQty', { qty: line.refundedQty })} />
          )}
        </Row>
        {choices ? (
          <Text size="caption" color="secondary">
            {choices}
          </Text>
        ) : null}
      </View>
      {!isVoided && <Amount value={line.total} currency={currency} />}
    </Row>
  );
};

/** Whose order it is, what is on it, and what it comes to. */
export const OrderContents = ({ order }) => {
  const { t } = useTranslation();
  const facts = [
    joinParts([formatDateTime(order.createdAt), typeDetail(order, t), order.customer?.name]),
    order.note,
    order.voidReason && t('history.voidReason', { reason: order.voidReason }),
  ];
  const serverNumber = order.usesReference && order.number !== null && `#${order.number}`;
  const references = joinParts([serverNumber, order.externalRef, order.customer?.phone]);
  return (
    <Section title={t(`common.orderType.${order.type}`)} end={<OrderBadges order={order} />}>
      <View style={styles.facts}>
        <Text size="label" color="textSoft">
          {facts.filter(Boolean).join('\n')}
        </Text>
        {references ? (
          <LtrText size="label" color="textSoft">
            {references}
          </LtrText>
        ) : null}
      </View>
      {order.lines.map((line) => (
        <Line key={line.id} line={line} currency={order.currency} />
      ))}
      <OrderTotals withBalance order={order} style={styles.totals} />
    </Section>
  );
};

const styles = StyleSheet.create({
  facts: {
    alignItems: 'flex-start',
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  line: { alignItems: 'flex-start' },
  qty: { minWidth: space.xl },
  words: { flex: 1 },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  totals: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
});
