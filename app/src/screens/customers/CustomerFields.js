import { useTranslation } from 'react-i18next';
import { PhoneField, TextField } from '../../components/form';
import { FieldRow } from '../../components/records';

export const BLANK_ADDRESS = { label: null, line: '', area: null, notes: null };

export const NameAndPhoneFields = ({ control }) => {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <TextField control={control} name="name" label={t('common.name')} autoCapitalize="words" />
      <PhoneField
        control={control}
        name="phone"
        label={t('customers.phone')}
        hint={t('customers.phoneHint')}
      />
    </FieldRow>
  );
};

export const AddressFields = ({ control }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="line" label={t('customers.address.line')} />
      <FieldRow>
        <TextField nullable control={control} name="area" label={t('customers.address.area')} />
        <TextField nullable control={control} name="label" label={t('customers.address.label')} />
      </FieldRow>
      <TextField nullable control={control} name="notes" label={t('customers.address.notes')} />
    </>
  );
};
