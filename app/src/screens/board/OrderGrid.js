import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components';
import { TYPE_ICONS } from '../../components/orders/orderText';
import { columnsFor, useLayout } from '../../hooks/useLayout';
import { space } from '../../styles/tokens';
import { OrderCard } from './OrderCard';

const MIN_CARD_WIDTH = 272;
const KEEP_OFFSET = { disabled: true };
const drawCard = ({ item }) => <OrderCard order={item} />;
const idOf = (order) => order.id;

export const OrderGrid = ({ orders, type, onNewOrder }) => {
  const { t } = useTranslation();
  const { width } = useLayout();
  const list = useRef(null);
  const shownType = useRef(type);
  useEffect(() => {
    if (shownType.current !== type) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownType.current = type;
  }, [type]);

  if (orders.length === 0) {
    return (
      <EmptyState
        icon={TYPE_ICONS[type] ?? 'receipt-outline'}
        title={t(type ? 'board.empty.ofType' : 'board.empty.title')}
        message={t('board.empty.message')}
        action={{ icon: 'add', variant: 'tint', label: t('board.empty.action'), onPress: onNewOrder }}
      />
    );
  }
  const columns = columnsFor(width - 2 * space.lg, MIN_CARD_WIDTH);
  return (
    <FlashList
      key={columns}
      ref={list}
      data={orders}
      numColumns={columns}
      keyExtractor={idOf}
      renderItem={drawCard}
      drawDistance={120}
      maintainVisibleContentPosition={KEEP_OFFSET}
      contentContainerStyle={styles.grid}
    />
  );
};

const styles = StyleSheet.create({
  grid: { padding: 10 },
});
