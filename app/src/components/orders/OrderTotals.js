import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { space } from '../../styles/tokens';
import { Amount } from '../Amount';
import { Text } from '../Text';

const TotalRow = memo(({ label, value, currency, prominent }) => {
  const look = prominent ? { bold: true, size: 'heading' } : { size: 'caption', color: 'secondary' };
  return (
    <View style={styles.row}>
      <Text {...look} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Amount {...look} value={value} currency={currency} withCode={prominent} />
    </View>
  );
});

function adjustments(order, t) {
  const taxRows = order.taxes.map(({ percent, inclusive, amount }) => [
    t(inclusive ? 'orders.totals.taxIncluded' : 'orders.totals.tax', { percent: Number(percent) }),
    amount,
  ]);
  return [
    [t('orders.totals.discount'), order.pointsDiscount - order.discountTotal],
    [t('orders.totals.points', { points: order.pointsRedeemed }), -order.pointsDiscount],
    [t('orders.totals.service'), order.serviceCharge],
    [t('orders.totals.delivery'), order.deliveryFee],
    ...taxRows,
    [t('orders.totals.rounding'), order.rounding],
  ].filter(([, value]) => value);
}

/** The subtotal, whatever changes it, and the total. With `withBalance`, a part-paid order ends in what is due. */
export const OrderTotals = ({ order, withBalance, style }) => {
  const { t } = useLanguage();
  const rows = [[t('orders.totals.subtotal'), order.subtotal], ...adjustments(order, t)];
  rows.push([t('common.total'), order.total]);
  if (withBalance && order.paid > 0 && order.due > 0) {
    rows.push([t('orders.totals.paid'), -order.paid], [t('orders.totals.due'), order.due]);
  }
  return (
    <View testID="order-totals" style={[styles.totals, style]}>
      {rows.map(([label, value], index) => (
        <TotalRow
          key={label}
          label={label}
          value={value}
          currency={order.currency}
          prominent={index === rows.length - 1}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  totals: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
