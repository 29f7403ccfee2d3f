import { findExchange } from '@cloud-pos/core/menu';
import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, Header, PillRow, Screen } from '../../components';
import { orderTitle } from '../../components/orders/orderText';
import { SplitSheet } from '../../components/orders/SplitSheet';
import { TapShield } from '../../components/orders/TapShield';
import { useLayout } from '../../hooks/useLayout';
import { useIsSaving, useTill } from '../../stores/tillStore';
import { space } from '../../styles/tokens';
import { DuePanel } from './DuePanel';
import { billFor, currentShare } from './evenSplit';
import { EvenSplitSheet } from './EvenSplitSheet';
import { TenderPanel } from './TenderPanel';
import { usePaying } from './usePaying';

const PayingOrder = ({ order, navigation }) => {
  const { t } = useTranslation();
  const { isWide, isPhone, isShort } = useLayout();
  const menu = useTill((till) => till.menu);
  // A foreign currency holds for one payment, so the next guest's notes are not counted in it.
  const [chosen, setChosen] = useState(null);
  const currency = chosen?.paid === order.paid ? chosen.currency : order.currency;
  const [split, setSplit] = useState(null);
  const [sheet, setSheet] = useState(null);
  const paying = usePaying(order);

  const exchange = findExchange(menu, currency) ?? findExchange(menu, order.currency);
  const share = split && currentShare(order, split);
  const bill = billFor(order, share);
  const currencies = [order.currency, ...menu.rates.map((rate) => rate.currency)];
  const closeSheet = () => setSheet(null);

  const currencySwitch = currencies.length > 1 && (
    <PillRow
      options={currencies.map((code) => ({ value: code, label: code }))}
      value={exchange.currency}
      onChange={(code) => setChosen({ currency: code, paid: order.paid })}
      style={!isPhone && styles.currencies}
    />
  );
  const header = (
    <Header title={t('payment.title', { order: orderTitle(order, t) })} onBack={navigation.goBack}>
      {!isPhone && currencySwitch}
    </Header>
  );

  return (
    <Screen header={header}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.page,
          isWide && styles.sideBySide,
          (isPhone || isShort) && styles.tight,
        ]}
      >
        <DuePanel
          order={order}
          bill={bill}
          exchange={exchange}
          turn={share && { guest: share.guest, guests: split.guests }}
          paying={paying}
          onSplitEvenly={() => (split ? setSplit(null) : setSheet('even'))}
          onSplitByItem={() => setSheet('items')}
        />
        {isPhone && currencySwitch}
        <TenderPanel order={order} bill={bill} exchange={exchange} paying={paying} />
      </ScrollView>
      <TapShield />
      {sheet === 'even' && (
        <EvenSplitSheet
          order={order}
          onClose={closeSheet}
          onChoose={(guests) => {
            setSplit({ guests, startDue: order.due });
            closeSheet();
          }}
        />
      )}
      {sheet === 'items' && (
        <SplitSheet
          order={order}
          onClose={closeSheet}
          onSplit={(orderId) => navigation.setParams({ orderId })}
        />
      )}
    </Screen>
  );
};

// Once the order is paid the receipt step is next, so the screen is not redrawn with nothing due.
const UntilPaid = memo(PayingOrder, (before, { order }) => order === before.order || order.paidAt !== null);

const TakePayment = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const order = useTill((till) => till.orders[orderId]);
  const isSaving = useIsSaving(orderId);
  const isFocused = useIsFocused();
  const isPaid = Boolean(order?.paidAt) && !isSaving;
  const mergedInto = order?.mergedInto;

  useEffect(() => {
    if (!isFocused) return;
    if (mergedInto) navigation.setParams({ orderId: mergedInto });
    else if (isPaid) navigation.replace('Receipt', { orderId });
  }, [isFocused, isPaid, mergedInto, navigation, orderId]);

  if (order && order.voidedAt === null)
    return <UntilPaid key={orderId} order={order} navigation={navigation} />;
  const goHome = () => navigation.popTo('Tabs');
  return (
    <Screen header={<Header onBack={goHome} />}>
      <EmptyState
        icon="close-circle-outline"
        title={t('payment.gone.title')}
        message={t('payment.gone.message')}
        action={{ label: t('payment.backToOrders'), onPress: goHome }}
      />
    </Screen>
  );
};

export default TakePayment;

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: space.lg, gap: space.lg },
  tight: { padding: space.sm, gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  currencies: { maxWidth: '50%' },
});
