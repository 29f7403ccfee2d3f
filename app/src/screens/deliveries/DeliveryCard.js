import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Badge, Button, Card, Elapsed, IconButton, LtrText, Row, Text } from '../../components';
import { addressText, orderName } from '../../components/orders/orderText';
import { useClock } from '../../hooks/useClock';
import { formatTime } from '../../services/dates';
import { space } from '../../styles/tokens';
import { changeDelivery } from './stages';

const STATUS_TONES = {
  pending: 'warning',
  assigned: 'accent',
  pickedUp: 'info',
  delivered: 'success',
  failed: 'error',
};
const NEXT_STATUS = { assigned: 'pickedUp', pickedUp: 'delivered' };

const Eta = ({ delivery: { eta, status } }) => {
  const { t } = useTranslation();
  const isLate = useClock((nowMs) => nowMs > eta) && status !== 'delivered';
  const label = t(isLate ? 'deliveries.late' : 'deliveries.due', { time: formatTime(eta) });
  return <Badge icon="time-outline" tone={isLate ? 'error' : 'neutral'} label={label} />;
};

/** The one thing that the delivery needs next. */
const NextStep = ({ order, onOpen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = order.delivery;
  const step = (label, variant, onPress) => (
    <Button label={label} variant={variant} style={styles.grow} onPress={onPress} />
  );

  if (status === 'delivered') {
    if (order.paidAt !== null) return <View style={styles.grow} />;
    return step(t('deliveries.collect'), 'success', () =>
      navigation.navigate('Payment', { orderId: order.id }),
    );
  }
  const next = NEXT_STATUS[status];
  if (!next) return step(t('deliveries.assign'), 'primary', () => onOpen(order.id));
  return step(t(`deliveries.mark.${next}`), 'dark', () => changeDelivery(order, { status: next }));
};

export const DeliveryCard = memo(function DeliveryCard({ order, onOpen }) {
  const { t } = useTranslation();
  const { delivery, customer, address } = order;
  const isPaid = order.paidAt !== null;
  const isInShop = delivery.status === 'pending' || delivery.status === 'assigned';
  return (
    <Card role="group" aria-label={orderName(order, t)} style={styles.card}>
      <Row>
        <Text bold size="title">
          {orderName(order, t)}
        </Text>
        <Text size="caption" color="textSoft" numberOfLines={1} style={styles.grow}>
          {t(`common.source.${order.source}`)}
        </Text>
        <Elapsed since={order.createdAt} size="caption" color="secondary" />
      </Row>
      <View style={styles.details}>
        <Row spread>
          <Text bold numberOfLines={1} style={styles.shrink}>
            {customer?.name || t('deliveries.noCustomer')}
          </Text>
          <LtrText selectable size="caption" color="textSoft">
            {customer?.phone}
          </LtrText>
        </Row>
        <Text size="caption" color="textSoft" numberOfLines={2}>
          {address ? addressText(address, t) : t('deliveries.noAddress')}
        </Text>
        <Row wrap gap="xs" style={styles.badges}>
          <Badge tone={STATUS_TONES[delivery.status]} label={t(`deliveries.status.${delivery.status}`)} />
          {isInShop && (
            <Badge
              icon="flame-outline"
              tone={order.kitchenStatus === 'ready' ? 'success' : 'neutral'}
              label={t(`deliveries.kitchen.${order.kitchenStatus}`)}
            />
          )}
          {delivery.driverName && (
            <Badge icon="bicycle-outline" label={delivery.driverName} style={styles.driver} />
          )}
          {delivery.eta !== null && <Eta delivery={delivery} />}
        </Row>
      </View>
      <Row spread>
        <Text size="caption" color={isPaid ? 'successStrong' : 'textSoft'}>
          {t(isPaid ? 'common.orderStatus.paid' : 'deliveries.toCollect')}
        </Text>
        <Amount bold size="large" value={isPaid ? order.total : order.due} currency={order.currency} />
      </Row>
      <Row>
        <NextStep order={order} onOpen={onOpen} />
        <IconButton
          variant="outline"
          icon="ellipsis-horizontal"
          label={t('deliveries.details', { order: orderName(order, t) })}
          onPress={() => onOpen(order.id)}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm, padding: space.md },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  details: { flexGrow: 1 },
  badges: { marginTop: space.sm },
  driver: { maxWidth: '100%', overflow: 'hidden' },
});
