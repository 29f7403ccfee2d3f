import { pairingSchema } from '@cloud-pos/core/records/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';
import { SelectField, submitWith, TextField, useZodForm } from '../../components/form';
import { useLanguage } from '../../hooks/useLanguage';
import { startsOffline } from '../../services/serverUrl';
import { pairDevice } from '../../services/session/owner';
import { KEEPS_MANAGERS } from '../../services/session/verifierVault';
import { saveSession, useSession } from '../../stores/sessionStore';
import { AuthPage } from './AuthPage';
import { FirstCashierSheet } from './FirstCashierSheet';
import { PlanLimitSheet } from './PlanLimitSheet';

const schema = pairingSchema.pick({ branchId: true, name: true });
const openBackOffice = () => saveSession({ owner: { ...useSession.getState().owner, inBackOffice: true } });

const PairDevice = ({ setup: { brands, branches, terminals, hasCashier } }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const [limit, setLimit] = useState(null);
  const [addingCashier, setAddingCashier] = useState(false);
  const form = useZodForm(schema, {
    branchId: branches.length === 1 ? branches[0].id : null,
    name:
      terminals.length === 0
        ? t('auth.pair.defaultName')
        : t('auth.pair.nextName', { number: terminals.length + 1 }),
  });

  const pair = (releaseTerminalId) =>
    submitWith(form, async ({ branchId, name }) => {
      try {
        await pairDevice({ branch: branches.find(({ id }) => id === branchId), name, releaseTerminalId });
      } catch (refusal) {
        if (refusal.code !== 'plan_limit') throw refusal;
        setLimit(refusal.details);
      }
    })();
  const options = branches.map(({ id, name, brandId }) => {
    const brand = brands.find((candidate) => candidate.id === brandId);
    return { value: id, label: brand ? `${nameOf(brand)} · ${name}` : name };
  });

  return (
    <AuthPage title={t('auth.pair.title')} subtitle={t('auth.pair.hint')}>
      <SelectField control={form.control} name="branchId" label={t('auth.pair.branch')} options={options} />
      <TextField
        control={form.control}
        name="name"
        label={t('auth.pair.name')}
        onSubmitEditing={() => pair()}
      />
      {!startsOffline() && <Notice tone="warning" message={t('auth.pair.insecure')} />}
      {!KEEPS_MANAGERS && !hasCashier && (
        <Notice message={t('auth.cashier.why')}>
          <Button variant="outline" label={t('auth.cashier.add')} onPress={() => setAddingCashier(true)} />
        </Notice>
      )}
      <Button
        size="medium"
        label={t('auth.pair.submit')}
        loading={form.formState.isSubmitting}
        onPress={() => pair()}
      />
      <Button variant="text" label={t('auth.pair.backOffice')} onPress={openBackOffice} />
      {limit && (
        <PlanLimitSheet
          limit={limit}
          onRelease={pair}
          onBackOffice={openBackOffice}
          onClose={() => setLimit(null)}
        />
      )}
      {addingCashier && (
        <FirstCashierSheet branchIds={branches.map(({ id }) => id)} onClose={() => setAddingCashier(false)} />
      )}
    </AuthPage>
  );
};

export default PairDevice;
