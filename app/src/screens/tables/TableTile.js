import { sum } from '@cloud-pos/core/money';
import { tableStatus } from '@cloud-pos/core/orders/views';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Badge, Elapsed, Text, Touchable } from '../../components';
import { TABLE_LOOKS, TableShape } from './TableShape';

const ROOMY_CELL = 132;

function markOf(orders, t) {
  if (orders.length > 1) return { tone: 'alert', label: t('tables.orders', { count: orders.length }) };
  if (orders[0]?.billRequested) return { tone: 'warning', icon: 'receipt-outline', label: t('tables.bill') };
  return orders[0]?.kitchenStatus === 'ready'
    ? { tone: 'success', label: t('common.orderStatus.ready') }
    : null;
}

const Tile = ({ id, label, seats, orders, size, onPress }) => {
  const { t } = useTranslation();
  const status = tableStatus(orders);
  const { ink, soft } = TABLE_LOOKS[status];
  const isRoomy = size >= ROOMY_CELL;
  const [first] = orders;
  const mark = markOf(orders, t);
  return (
    <Touchable onPress={() => onPress(id)} style={styles.tile}>
      <TableShape
        seats={seats}
        status={status}
        label={`${t('orders.atTable', { table: label })}: ${t(`orders.tableStatus.${status}`)}`}
      />
      <Text
        bold
        size={isRoomy && label.length < 7 ? 'title' : 'label'}
        color={ink}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {first ? (
        <>
          <Amount
            bold
            size={isRoomy ? 'label' : 'tiny'}
            color={ink}
            value={sum(orders, (order) => order.due)}
            currency={first.currency}
          />
          {isRoomy && <Elapsed since={first.createdAt} size="tiny" color={soft} />}
        </>
      ) : (
        <Text size={isRoomy ? 'small' : 'tiny'} color={soft}>
          {t('tables.seats', { count: seats })}
        </Text>
      )}
      {mark && <Badge {...mark} style={styles.mark} />}
    </Touchable>
  );
};

const sameOrders = (a, b) => a.length === b.length && a.every((order, index) => order === b[index]);
const sameProps = ({ orders, ...before }, after) =>
  sameOrders(orders, after.orders) && Object.keys(before).every((name) => before[name] === after[name]);

export const TableTile = memo(Tile, sameProps);

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: '4%' },
  label: { maxWidth: '66%' },
  mark: { position: 'absolute', top: 0, end: 0 },
});
