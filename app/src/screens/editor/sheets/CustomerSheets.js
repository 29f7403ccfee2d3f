import { formatAmount } from '@cloud-pos/core/money';
import { pointsValue } from '@cloud-pos/core/orders/derive';
import { POINTS_PER_UNIT } from '@cloud-pos/core/orders/model';
import { redeemablePoints } from '@cloud-pos/core/orders/views';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, LoadingState, LtrText, Notice, Row, Sheet, Text } from '../../../components';
import { Stepper } from '../../../components/orders/Stepper';
import { useSingleFlight } from '../../../components/orders/useSingleFlight';
import { useRecord } from '../../../components/records/useRecords';
import { newId } from '../../../services/ids';
import { requestPoints } from '../../../services/orders';
import { errorText, showError } from '../../../services/toasts';
import { useTill } from '../../../stores/tillStore';
import { space } from '../../../styles/tokens';
import CustomerPicker from '../../customers/CustomerPicker';
import { changeDetails } from '../editorActions';
import { useEditor, useOrderDetails } from '../editorSession';

export const CustomerSheet = ({ another, onClose }) => {
  const editor = useEditor();
  const { type, customer } = useOrderDetails((details) => ({
    type: details.type,
    customer: details.customer,
  }));
  const withAddress = type === 'delivery';
  const attach = (picked) => {
    onClose();
    changeDetails(editor, { customer: picked.customer, address: picked.address ?? null }).catch(showError);
  };
  const startAt = withAddress && !another ? (customer ?? undefined) : undefined;
  return (
    <CustomerPicker visible withAddress={withAddress} customer={startAt} onPick={attach} onClose={onClose} />
  );
};

const Redeem = ({ order, balance, onDone }) => {
  const { t } = useTranslation();
  const most = redeemablePoints(order, balance);
  const [points, setPoints] = useState(order.pointsRedeemed || most);
  const [redeem, isRedeeming] = useSingleFlight((total) =>
    requestPoints(order.id, { id: newId(), points: total }).then(onDone, showError),
  );
  if (most === 0 && order.pointsRedeemed === 0) return null;

  const amount = formatAmount(pointsValue(points, order.currency), order.currency);
  return (
    <>
      <Row spread>
        <Text style={styles.grow}>{t('editor.customer.pointsToUse')}</Text>
        <Stepper
          name={t('editor.customer.points')}
          value={points}
          max={most}
          onStep={(step) => setPoints(points + step * POINTS_PER_UNIT)}
        />
      </Row>
      <Button
        size="medium"
        label={points === 0 ? t('editor.customer.useNoPoints') : t('editor.customer.redeem', { amount })}
        disabled={points === order.pointsRedeemed}
        loading={isRedeeming}
        onPress={() => redeem(points)}
      />
    </>
  );
};

const Points = ({ customerId, onDone }) => {
  const { t } = useTranslation();
  const { orderId } = useEditor();
  const order = useTill((till) => till.orders[orderId]);
  const currency = useTill((till) => till.menu.branch.currency);
  const isWaiting = useTill(
    (till) => !till.online || till.pending.some(({ type }) => type === 'customer.create'),
  );
  const { data, error } = useRecord(`/customers/${customerId}`, undefined, {
    enabled: !isWaiting,
    gcTime: 0,
  });
  if (isWaiting) return <Notice tone="warning" message={t('editor.customer.pointsOffline')} />;
  if (!data) return error ? <Notice tone="warning" message={errorText(error)} /> : <LoadingState />;

  const worth = `${formatAmount(pointsValue(POINTS_PER_UNIT, currency), currency)} ${currency}`;
  return (
    <>
      <Card style={styles.balance}>
        <Row spread>
          <Text bold>{t('editor.customer.points')}</Text>
          <LtrText bold size="heading">
            {data.points}
          </LtrText>
        </Row>
        <Text size="caption" color="secondary">
          {t('editor.customer.pointsRule', { points: POINTS_PER_UNIT, worth })}
        </Text>
      </Card>
      {order && <Redeem order={order} balance={data.points} onDone={onDone} />}
    </>
  );
};

/** The attached customer: their points, and ways to change or detach them. */
export const LoyaltySheet = ({ onClose }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  const customer = useOrderDetails((details) => details.customer);
  if (!customer) return null;
  const detach = () => {
    onClose();
    changeDetails(editor, { customer: null, address: null }).catch(showError);
  };
  const footer = (
    <>
      <Button variant="dangerText" label={t('editor.customer.detach')} onPress={detach} />
      <Button
        variant="outline"
        label={t('editor.customer.change')}
        onPress={() => editor.openSheet('customer', { another: true })}
      />
    </>
  );
  return (
    <Sheet
      size="small"
      title={customer.name || t('editor.customer.title')}
      subtitle={customer.phone && `\u200e${customer.phone}`}
      footer={footer}
      onClose={onClose}
    >
      <Points customerId={customer.id} onDone={onClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grow: { flex: 1 },
  balance: { paddingVertical: space.md },
});
