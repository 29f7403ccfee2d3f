import { isClosed, wantedLines } from '@cloud-pos/core/orders/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Column, Header, Loaded, Row, Screen } from '../../components';
import { ConflictNotes } from '../../components/orders/ConflictNotes';
import { orderTitle } from '../../components/orders/orderText';
import { useRecord } from '../../components/records/useRecords';
import { useCan } from '../../hooks/useAccess';
import { useLayout } from '../../hooks/useLayout';
import { printBill, printReceipt } from '../../services/printing';
import { useTill } from '../../stores/tillStore';
import { colors, space } from '../../styles/tokens';
import { OrderContents } from './OrderContents';
import { OrderMoney } from './OrderMoney';
import { RefundSheet } from './RefundSheet';
import { Section } from './Section';

const Actions = ({ order, onEdit, onRefund }) => {
  const { t } = useTranslation();
  const canRefund = useCan('payments.take');
  const button = { size: 'medium', style: styles.action };
  const print = { ...button, variant: 'outline', icon: 'print-outline' };
  return (
    <Row style={styles.actions}>
      {isClosed(order) ? (
        <Button
          {...print}
          label={t('history.reprint')}
          onPress={() => printReceipt(order, { reprint: true })}
        />
      ) : (
        <Button {...print} label={t('history.printBill')} onPress={() => printBill(order)} />
      )}
      {onEdit && <Button {...button} label={t('history.openOrder')} onPress={onEdit} />}
      {canRefund && order.paidAt !== null && wantedLines(order).length > 0 && (
        <Button
          {...button}
          variant="danger"
          icon="return-down-back"
          label={t('history.refund.open')}
          onPress={onRefund}
        />
      )}
    </Row>
  );
};

const OrderDetail = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { orderId } = route.params;
  const [isRefunding, setIsRefunding] = useState(false);
  // The till's own copy is live and works offline. Older orders come from the server.
  const live = useTill((till) => till.orders[orderId]);
  const stored = useRecord(`/orders/${orderId}`, undefined, { enabled: !live });
  const query = live ? { data: live } : stored;
  const edit = live && !isClosed(live) && (() => navigation.navigate('OrderEditor', { orderId }));

  const showOrder = (order) => (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.page, isWide && styles.sideBySide]}>
        <Column style={isWide && styles.half}>
          <OrderContents order={order} />
        </Column>
        <Column style={isWide && styles.half}>
          <OrderMoney order={order} />
          {order.notes.length > 0 && (
            <Section title={t('history.conflicts')}>
              <ConflictNotes order={order} />
            </Section>
          )}
        </Column>
      </ScrollView>
      <Actions order={order} onEdit={edit} onRefund={() => setIsRefunding(true)} />
      {isRefunding && <RefundSheet order={order} onClose={() => setIsRefunding(false)} />}
    </>
  );

  return (
    <Screen header={<Header title={query.data && orderTitle(query.data, t)} onBack={navigation.goBack} />}>
      <Loaded query={query}>{showOrder}</Loaded>
    </Screen>
  );
};

export default OrderDetail;

const styles = StyleSheet.create({
  page: { padding: space.lg, gap: space.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
  actions: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { flex: 1, maxWidth: 240 },
});
