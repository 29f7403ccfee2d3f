import { isClosed, wantedLines, wantedQty } from '@cloud-pos/core/orders/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount, Card, Elapsed, Icon, Row, Text } from '../../components';
import { OrderBadges } from '../../components/orders/OrderBadges';
import { joinParts, orderName, TYPE_ICONS, typeDetail } from '../../components/orders/orderText';
import { useLanguage } from '../../hooks/useLanguage';
import { navigationRef } from '../../navigation/navigationRef';
import { sizes, space } from '../../styles/tokens';
import { nextStep, ProgressButton } from './ProgressButton';

const SHOWN_LINES = 2;
const GUTTER = 6;

const openOrder = (order) =>
  navigationRef.navigate(isClosed(order) ? 'OrderDetail' : 'OrderEditor', { orderId: order.id });

export const OrderCard = memo(({ order }) => {
  const { t, nameOf } = useLanguage();
  const lines = wantedLines(order);
  const firstLines = lines
    .slice(0, SHOWN_LINES)
    .map((line) => t('board.line', { qty: wantedQty(line), name: nameOf(line) }));
  const guest =
    joinParts([!order.table && order.customer?.name, typeDetail(order, t)]) ||
    order.externalRef ||
    t('board.walkIn');
  const step = nextStep(order);
  return (
    <View testID="order-card" style={styles.cell}>
      <Card onPress={() => openOrder(order)} style={styles.card}>
        <Row>
          <Text bold size="title">
            {orderName(order, t)}
          </Text>
          <Icon name={TYPE_ICONS[order.type]} size={16} color="secondary" />
          <Text size="caption" color="secondary" numberOfLines={1} style={styles.type}>
            {t(`common.orderType.${order.type}`)}
          </Text>
          {order.notes.length > 0 && <Icon name="warning-outline" size={16} color="warningText" />}
          <Elapsed since={order.createdAt} size="caption" color="secondary" />
        </Row>
        <View>
          <Row>
            <Text bold numberOfLines={1} style={styles.grow}>
              {guest}
            </Text>
            <Amount bold size="large" value={order.total} currency={order.currency} />
          </Row>
          <Row gap="xs">
            <Text size="caption" color="secondary" numberOfLines={1} style={styles.lines}>
              {firstLines.join(t('common.listSeparator'))}
            </Text>
            {lines.length > SHOWN_LINES && (
              <Text size="caption" color="secondary" numberOfLines={1} style={styles.more}>
                {t('board.moreLines', { more: lines.length - SHOWN_LINES })}
              </Text>
            )}
          </Row>
        </View>
        <View style={[styles.foot, step && styles.besideStep]}>
          <OrderBadges order={order} />
        </View>
      </Card>
      {step && <ProgressButton order={order} step={step} style={styles.step} />}
    </View>
  );
});

const STEP_WIDTH = 112;

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: GUTTER },
  card: { flexGrow: 1, gap: space.sm, paddingVertical: space.md },
  grow: { flex: 1 },
  type: { flex: 1, marginStart: -space.xs },
  lines: { flexShrink: 1 },
  more: { flexShrink: 0 },
  foot: { marginTop: 'auto', minHeight: sizes.touch, justifyContent: 'center' },
  besideStep: { paddingEnd: STEP_WIDTH },
  // A sibling of the card, because one control may not hold another.
  step: { position: 'absolute', bottom: GUTTER + space.md, end: GUTTER + space.md, width: STEP_WIDTH },
});
