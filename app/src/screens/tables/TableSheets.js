import { tableSchema } from '@cloud-pos/core/records/branches';
import { useTranslation } from 'react-i18next';
import { Button, Column, Sheet } from '../../components';
import { IntegerField, TextField } from '../../components/form';
import { mergeOrders } from '../../components/orders/mergeOrders';
import { OrderRow } from '../../components/orders/OrderRow';
import { useSingleFlight } from '../../components/orders/useSingleFlight';
import { RecordForm } from '../../components/records/RecordForm';
import { showError } from '../../services/toasts';

/** Adds a table, or edits and deletes `table`. One with guests at it is not deleted. */
export const TableForm = ({ branchId, table, isInUse, onClose }) => {
  const { t } = useTranslation();
  const form = {
    size: 'small',
    schema: tableSchema,
    blank: { branchId, label: '', seats: 4 },
    canDelete: !isInUse,
    toBody: ({ label, seats }) => (table ? { label, seats } : { branchId, label, seats }),
    fields: ({ control }) => (
      <>
        <TextField control={control} name="label" label={t('tables.form.label')} />
        <IntegerField control={control} name="seats" label={t('tables.form.seats')} />
      </>
    ),
  };
  const name = table && t('orders.atTable', { table: table.label });
  return (
    <RecordForm
      path="/tables"
      record={table}
      name={name}
      words={{ add: t('tables.form.add') }}
      form={form}
      onClose={onClose}
    />
  );
};

/** For a table with several orders: two terminals opened it at once, or its bill was split. */
export const SharedTableSheet = ({ orders, onOpen, onClose }) => {
  const { t } = useTranslation();
  const [merge, isMerging] = useSingleFlight(() => mergeOrders(orders).then(onOpen, showError));
  return (
    <Sheet
      title={t('orders.atTable', { table: orders[0].table.label })}
      subtitle={t('tables.shared.hint')}
      footer={
        <Button
          size="medium"
          icon="git-merge-outline"
          label={t('tables.shared.merge')}
          loading={isMerging}
          onPress={merge}
        />
      }
      onClose={onClose}
    >
      <Column gap="xs">
        {orders.map((order) => (
          <OrderRow key={order.id} order={order} onPress={() => onOpen(order.id)} />
        ))}
      </Column>
    </Sheet>
  );
};
