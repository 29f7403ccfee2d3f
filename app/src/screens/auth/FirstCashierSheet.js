import { ownerPinSchema } from '@cloud-pos/core/records/auth';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../components';
import { submitWith, TextField, useZodForm } from '../../components/form';
import { addCashier } from '../../services/accountSetup';
import { showToast } from '../../services/toasts';
import { PinField } from './CredentialFields';

export const FirstCashierSheet = ({ branchIds, onClose }) => {
  const { t } = useTranslation();
  const form = useZodForm(ownerPinSchema, { name: t('common.role.cashier'), pin: '' });
  const submit = submitWith(form, async (cashier) => {
    await addCashier({ ...cashier, branchIds });
    showToast(t('auth.cashier.added'));
    onClose();
  });
  return (
    <Sheet
      size="small"
      title={t('auth.cashier.add')}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={form.formState.isSubmitting} onPress={submit} />}
    >
      <TextField control={form.control} name="name" label={t('common.name')} />
      <PinField control={form.control} label={t('auth.pin')} onSubmitEditing={submit} />
    </Sheet>
  );
};
