import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components';
import { OrderTotals } from '../../../components/orders/OrderTotals';
import { useLanguage } from '../../../hooks/useLanguage';
import { useTill } from '../../../stores/tillStore';
import { colors, space } from '../../../styles/tokens';
import { useEditedOrder, useEditor } from '../editorSession';
import { CartBar } from './CartBar';
import { CartLine } from './CartLine';
import { CartNotices } from './CartNotices';
import { PayButtons, SendButton } from './OrderButtons';
import { useShowNewest } from './useShowNewest';

const NO_TOTALS = { subtotal: 0, discountTotal: 0, pointsDiscount: 0, taxes: [], total: 0 };

const CartLines = () => {
  const { t } = useLanguage();
  const lineIds = useEditedOrder((order) => order?.lines.map(({ id }) => id) ?? []);
  const scrolling = useShowNewest(lineIds.length);
  return (
    <ScrollView
      {...scrolling}
      testID="cart-lines"
      contentContainerStyle={lineIds.length === 0 && styles.empty}
    >
      {lineIds.map((lineId) => (
        <CartLine key={lineId} lineId={lineId} />
      ))}
      {lineIds.length === 0 && (
        <EmptyState icon="cart-outline" title={t('editor.empty.title')} message={t('editor.empty.message')} />
      )}
    </ScrollView>
  );
};

const CartTotals = () => {
  const { orderId } = useEditor();
  const order = useTill((till) => till.orders[orderId]);
  const currency = useTill((till) => till.menu?.branch.currency);
  return <OrderTotals withBalance order={order ?? { ...NO_TOTALS, currency }} />;
};

export const Cart = memo(() => (
  <View style={styles.cart}>
    <CartBar />
    <CartNotices />
    <CartLines />
    <View style={styles.foot}>
      <CartTotals />
      <SendButton />
      <View style={styles.pay}>
        <PayButtons />
      </View>
    </View>
  </View>
));

const styles = StyleSheet.create({
  cart: { flex: 1 },
  empty: { flexGrow: 1 },
  foot: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  pay: { flexDirection: 'row', gap: space.sm },
});
