import { ORDER_TYPES } from '@cloud-pos/core/orders/model';
import { isOnBoard } from '@cloud-pos/core/orders/views';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, InnerTabs, LoadingState, Pill, Screen, TabHeader } from '../../components';
import { TapShield } from '../../components/orders/TapShield';
import { useCan } from '../../hooks/useAccess';
import { useClock } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { lazyScreen } from '../../navigation/lazyScreen';
import { serverNow } from '../../services/till';
import { useSession } from '../../stores/sessionStore';
import { useTill } from '../../stores/tillStore';
import { space } from '../../styles/tokens';
import { OrderGrid } from './OrderGrid';

const OrderHistory = lazyScreen(() => import('../history/OrderHistory'));

const byAge = (a, b) => a.createdAt - b.createdAt;

function useBoardOrders() {
  const orders = useTill((till) => till.orders);
  const sorted = useMemo(() => Object.values(orders).sort(byAge), [orders]);
  // A paid order also leaves the board by age alone.
  useClock((nowMs) => sorted.filter((order) => isOnBoard(order, nowMs)).length);
  const nowMs = serverNow();
  return sorted.filter((order) => isOnBoard(order, nowMs));
}

const ReviewEntry = ({ onPress }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const count = useTill((till) => till.reviewCount);
  const label = t('board.needsReview', { total: count });
  if (count === 0) return null;
  return (
    <Pill
      tone="error"
      icon="alert-circle-outline"
      label={isWide ? label : String(count)}
      aria-label={label}
      onPress={onPress}
    />
  );
};

const OrderBoard = ({ navigation }) => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const terminal = useSession((session) => session.terminal);
  const role = useSession((session) => session.staff?.role);
  const branchName = useTill((till) => till.menu?.branch.name);
  const canReview = useCan('review.resolve');
  const orders = useBoardOrders();
  const [tab, setTab] = useState('all');

  const ofType = (type) => orders.filter((order) => order.type === type);
  const tabs = [
    { value: 'all', label: t('common.all'), count: orders.length },
    ...ORDER_TYPES.map((type) => ({
      value: type,
      label: t(`common.orderType.${type}`),
      count: ofType(type).length,
    })),
    { value: 'history', label: t('board.history') },
  ];
  const type = ORDER_TYPES.includes(tab) ? tab : null;
  const usual = role === 'dispatcher' ? { type: 'delivery', source: 'callCentre' } : { type: 'takeaway' };
  const newOrder = {
    icon: 'add',
    label: t('board.newOrder'),
    disabled: !branchName,
    onPress: () => navigation.navigate('OrderEditor', { draft: { ...usual, type: type ?? usual.type } }),
  };

  const header = (
    <TabHeader
      title={branchName ?? terminal?.branchName}
      subtitle={isPhone ? null : terminal?.name}
      action={isPhone ? null : <Button {...newOrder} />}
    >
      {canReview && <ReviewEntry onPress={() => navigation.navigate('Review')} />}
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <InnerTabs tabs={tabs} value={tab} onChange={setTab} />
      <View style={styles.body}>
        {!branchName && <LoadingState />}
        {branchName && tab === 'history' && <OrderHistory branchId={terminal?.branchId} />}
        {branchName && tab !== 'history' && (
          <OrderGrid orders={type ? ofType(type) : orders} type={type} onNewOrder={newOrder.onPress} />
        )}
        <TapShield />
      </View>
      {isPhone && <Button {...newOrder} size="medium" style={styles.phoneAction} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1 },
  phoneAction: { marginHorizontal: space.lg, marginVertical: space.sm },
});

export default OrderBoard;
