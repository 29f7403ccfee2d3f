import { ordersByTable, tableStatus } from '@cloud-pos/core/orders/views';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTill } from '../../stores/tillStore';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';

export const TABLE_TONES = { free: 'success', occupied: 'accent', billRequested: 'warning' };

/** The branch's tables as pills. `onPick(table, ordersAtTable)` leaves out the order that is being seated. */
export const TableChooser = ({ orderId, tableId, onPick }) => {
  const { t } = useTranslation();
  const tables = useTill((till) => till.menu.tables);
  const orders = useTill((till) => till.orders);
  const seated = ordersByTable(Object.values(orders).filter(({ id }) => id !== orderId));
  if (tables.length === 0) return <Text color="secondary">{t('orders.noTables')}</Text>;
  return (
    <Row wrap role="radiogroup" aria-label={t('orders.table')}>
      {tables.map(({ id, label }) => {
        const status = tableStatus(seated.get(id));
        return (
          <Pill
            key={id}
            role="radio"
            label={label}
            aria-label={`${t('orders.atTable', { table: label })}: ${t(`orders.tableStatus.${status}`)}`}
            icon={status === 'free' ? undefined : 'people'}
            tone={TABLE_TONES[status]}
            selected={id === tableId}
            onPress={() => onPick({ id, label }, seated.get(id) ?? [])}
            style={styles.table}
          />
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  table: { minWidth: 78 },
});
