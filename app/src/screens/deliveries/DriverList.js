import { driverSchema } from '@cloud-pos/core/records/branches';
import { useTranslation } from 'react-i18next';
import { PhoneField, TextField } from '../../components/form';
import { FieldRow, RecordList } from '../../components/records';

export const DriverList = ({ branchId }) => {
  const { t } = useTranslation();
  return (
    <RecordList
      path="/drivers"
      params={{ branchId }}
      icon="bicycle-outline"
      words={{
        add: t('deliveries.drivers.add'),
        empty: t('deliveries.drivers.empty'),
        emptyHint: t('deliveries.drivers.emptyHint'),
      }}
      row={({ name, phone }) => ({ title: name, detail: phone, isDetailLtr: true })}
      form={{
        schema: driverSchema,
        blank: { branchId, name: '', phone: null },
        fields: ({ control }) => (
          <FieldRow>
            <TextField control={control} name="name" label={t('common.name')} />
            <PhoneField nullable control={control} name="phone" label={t('customers.phone')} />
          </FieldRow>
        ),
      }}
    />
  );
};
