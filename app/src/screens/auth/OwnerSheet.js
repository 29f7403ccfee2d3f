import { loginSchema, pin } from '@cloud-pos/core/records/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, PillRow, Sheet } from '../../components';
import { submitWith, useZodForm } from '../../components/form';
import { resetOwnerPin, unpairDevice } from '../../services/session/owner';
import { showToast } from '../../services/toasts';
import { useTill } from '../../stores/tillStore';
import { CredentialFields, PinField } from './CredentialFields';

const newPinSchema = loginSchema.extend({ pin });

/** What the owner's password can do on a paired device. */
export const OwnerSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const [unpairing, setUnpairing] = useState(false);
  const mustWait = useTill((till) => unpairing && till.waitingCount > 0);
  const form = useZodForm(unpairing ? loginSchema : newPinSchema, { email: '', password: '', pin: '' });
  const submit = submitWith(form, async ({ pin: newPin, ...credentials }) => {
    if (unpairing) return unpairDevice(credentials);
    await resetOwnerPin(credentials, newPin);
    showToast(t('auth.owner.pinChanged'));
    return onClose();
  });

  const tasks = [
    { value: false, label: t('auth.owner.forgotPin') },
    { value: true, label: t('auth.owner.unpairTask') },
  ];
  const footer = (
    <Button
      variant={unpairing ? 'danger' : 'primary'}
      label={t(unpairing ? 'auth.owner.unpair' : 'common.save')}
      disabled={mustWait}
      loading={form.formState.isSubmitting}
      onPress={submit}
    />
  );
  return (
    <Sheet title={t('auth.owner.title')} onClose={onClose} footer={footer}>
      <PillRow options={tasks} value={unpairing} onChange={setUnpairing} />
      {unpairing && (
        <Notice
          tone={mustWait ? 'warning' : 'accent'}
          message={t(mustWait ? 'errors.changes_waiting' : 'auth.owner.unpairHint')}
        />
      )}
      <CredentialFields form={form} onSubmit={submit} />
      {!unpairing && (
        <PinField control={form.control} label={t('auth.owner.newPin')} onSubmitEditing={submit} />
      )}
    </Sheet>
  );
};
