import { addressSchema } from '@cloud-pos/core/records/customers';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Badge, Button, InnerTabs, LtrText, Row, Sheet } from '../../components';
import { addressText, joinParts, orderName } from '../../components/orders/orderText';
import { RecordForm, RecordList, useRecord } from '../../components/records';
import { formatDateTime } from '../../services/dates';
import { space } from '../../styles/tokens';
import { AddressFields, BLANK_ADDRESS } from './CustomerFields';
import { customerRecord } from './customerRecord';

const ONE_COLUMN = 800;

const PastOrders = ({ customerId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordList
      path="/orders"
      params={{ customerId }}
      icon="receipt-outline"
      words={{ empty: t('customers.orders.empty'), emptyHint: t('customers.orders.emptyHint') }}
      minCardWidth={ONE_COLUMN}
      row={(order) => ({
        title: joinParts([orderName(order, t), t(`common.orderType.${order.type}`)]),
        detail: `${formatDateTime(order.createdAt)} · ${t(`common.orderStatus.${order.status}`)}`,
        end: <Amount bold withCode value={order.total} currency={order.currency} />,
      })}
      onOpen={(order) => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
};

const Addresses = ({ customerId }) => {
  const { t } = useTranslation();
  return (
    <RecordList
      path={`/customers/${customerId}/addresses`}
      icon="location-outline"
      words={{
        add: t('customers.address.add'),
        empty: t('customers.address.empty'),
        emptyHint: t('customers.address.emptyHint'),
      }}
      minCardWidth={ONE_COLUMN}
      row={(address) => ({
        title: addressText(address, t),
        detail: joinParts([address.label, address.notes]),
      })}
      form={{
        schema: addressSchema,
        blank: BLANK_ADDRESS,
        fields: ({ control }) => <AddressFields control={control} />,
      }}
    />
  );
};

const PointEntries = ({ customerId }) => {
  const { t } = useTranslation();
  return (
    <RecordList
      path={`/customers/${customerId}/points`}
      icon="star-outline"
      words={{ empty: t('customers.points.empty'), emptyHint: t('customers.points.emptyHint') }}
      minCardWidth={ONE_COLUMN}
      row={({ reason, points, currency, createdAt }) => ({
        title: t(`customers.points.reason.${reason}`),
        detail: `${formatDateTime(createdAt)} · ${currency}`,
        end: <LtrText bold>{`${points > 0 ? '+' : '−'}${Math.abs(points)}`}</LtrText>,
      })}
    />
  );
};

const PARTS = { orders: PastOrders, addresses: Addresses, points: PointEntries };

export const CustomerProfile = ({ listed, onClose }) => {
  const { t } = useTranslation();
  const [part, setPart] = useState('orders');
  const [editing, setEditing] = useState(false);
  const { data: customer = listed } = useRecord(`/customers/${listed.id}`);
  const Part = PARTS[part];

  return (
    <Sheet fill scroll={false} size="large" title={customer.name} style={styles.sheet} onClose={onClose}>
      <Row gap="md" style={styles.profile}>
        <Row wrap gap="md" style={styles.facts}>
          <LtrText selectable>{customer.phone}</LtrText>
          {customer.email ? (
            <LtrText selectable color="secondary" style={styles.email}>
              {customer.email}
            </LtrText>
          ) : null}
          {customer.balances?.map(({ currency, points }) => (
            <Badge
              key={currency}
              tone="warning"
              icon="star"
              label={t('customers.points.balance', { count: points, currency })}
            />
          ))}
        </Row>
        <Button
          variant="outline"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => setEditing(true)}
        />
      </Row>
      <InnerTabs
        tabs={Object.keys(PARTS).map((value) => ({ value, label: t(`customers.part.${value}`) }))}
        value={part}
        onChange={setPart}
      />
      <View style={styles.part}>
        <Part customerId={customer.id} />
      </View>
      {editing && (
        <RecordForm
          {...customerRecord(t)}
          record={customer}
          name={customer.name}
          onClose={() => setEditing(false)}
          onDeleted={onClose}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  sheet: { paddingHorizontal: 0, paddingVertical: space.sm, gap: 0 },
  profile: { paddingHorizontal: 20 },
  facts: { flex: 1 },
  email: { flexShrink: 1 },
  part: { flex: 1 },
});
