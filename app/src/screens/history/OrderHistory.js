import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Column, PillRow } from '../../components';
import { OrderBadges } from '../../components/orders/OrderBadges';
import { joinParts, orderTitle, TYPE_ICONS } from '../../components/orders/orderText';
import { RecordList } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateTime } from '../../services/dates';

const LINES_SHOWN = 3;

function linesText({ lines }, nameOf, t) {
  const names = lines.slice(0, LINES_SHOWN).map(nameOf).join(t('common.listSeparator'));
  return lines.length > LINES_SHOWN ? `${names}…` : names;
}

const OrderHistory = ({ branchId }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const navigation = useNavigation();
  const [status, setStatus] = useState(undefined);
  const filters = [
    { value: undefined, label: t('common.all') },
    ...['paid', 'voided'].map((value) => ({ value, label: t(`common.orderStatus.${value}`) })),
  ];

  const row = (order) => ({
    title: orderTitle(order, t),
    icon: TYPE_ICONS[order.type],
    detail: `${joinParts([t(`common.orderType.${order.type}`), formatDateTime(order.createdAt)])}\n${linesText(order, nameOf, t)}`,
    end: (
      <Column gap="xs" style={styles.end}>
        <Amount bold size="large" value={order.total} currency={order.currency} />
        <OrderBadges paymentOnly order={order} style={styles.badges} />
      </Column>
    ),
  });

  return (
    <RecordList
      path="/orders"
      params={{ branchId, status }}
      icon="receipt-outline"
      words={{ search: t('history.search'), empty: t('history.empty'), emptyHint: t('history.emptyHint') }}
      toolbar={<PillRow options={filters} value={status} onChange={setStatus} />}
      row={row}
      minCardWidth={400}
      onOpen={({ id }) => navigation.navigate('OrderDetail', { orderId: id })}
    />
  );
};

export default OrderHistory;

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end' },
  badges: { flexDirection: 'column', alignItems: 'flex-end' },
});
