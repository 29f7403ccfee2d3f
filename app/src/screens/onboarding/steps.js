import { name } from '@cloud-pos/core/fields';
import { ownerPinSchema } from '@cloud-pos/core/records/auth';
import { branchSchema, brandSchema } from '@cloud-pos/core/records/branches';
import { itemSchema, taxRateSchema } from '@cloud-pos/core/records/menu';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components';
import {
  AmountField,
  DecimalField,
  SelectField,
  submitWith,
  SwitchField,
  TextField,
  useZodForm,
} from '../../components/form';
import { currencyOptions, deviceTimeZone, timeZoneOptions } from '../../components/form/placeOptions';
import {
  addFirstItem,
  addSampleMenu,
  setFirstBranch,
  setFirstBrand,
  setFirstTaxRate,
  setOwnerPin,
} from '../../services/accountSetup';
import { newId } from '../../services/ids';
import { showError } from '../../services/toasts';
import { currentUser, useSession } from '../../stores/sessionStore';
import { PinField } from '../auth/CredentialFields';

const branchForm = branchSchema.pick({ name: true, currency: true, timezone: true });
const pinForm = ownerPinSchema
  .extend({ again: ownerPinSchema.shape.pin })
  .refine(({ pin, again }) => pin === again, { path: ['again'], error: 'pin_mismatch' });
const itemForm = itemSchema.pick({ name: true, price: true, station: true }).extend({ category: name });

/** One id for the life of the step, so that trying again cannot make the record twice. */
function useStep({ onBack, onSaved }, schema, defaults, save) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const form = useZodForm(schema, defaults);
  const submit = submitWith(form, (values) => save({ id, ...values }).then(onSaved));
  const next = (
    <Row gap="md">
      {onBack && (
        <Button
          size="medium"
          variant="outline"
          icon="arrow-back"
          label={t('common.back')}
          disabled={form.formState.isSubmitting}
          onPress={onBack}
        />
      )}
      <Button
        size="medium"
        label={t('common.continue')}
        loading={form.formState.isSubmitting}
        onPress={submit}
        style={styles.wide}
      />
    </Row>
  );
  return { field: { control: form.control, onSubmitEditing: submit }, control: form.control, next };
}

export const BrandStep = ({ setup, moves }) => {
  const [saved] = setup.brands;
  const { t } = useTranslation();
  const businessName = useSession((session) => session.account.name);
  const { field, next } = useStep(
    moves,
    brandSchema,
    saved ?? { name: businessName, nameAr: null },
    (brand) => setFirstBrand({ ...brand, saved }),
  );
  return (
    <>
      <TextField {...field} name="name" label={t('onboarding.brandName')} />
      <TextField
        {...field}
        nullable
        name="nameAr"
        label={t('common.nameAr')}
        hint={t('onboarding.optional')}
      />
      {next}
    </>
  );
};

export const BranchStep = ({ setup, moves }) => {
  const [saved] = setup.branches;
  const { t, i18n } = useTranslation();
  const currencies = useMemo(() => currencyOptions(i18n.language), [i18n.language]);
  const [timeZones] = useState(() => timeZoneOptions());
  const { field, control, next } = useStep(
    moves,
    branchForm,
    saved ?? { name: '', currency: null, timezone: deviceTimeZone() },
    (branch) => setFirstBranch({ ...branch, saved, brandId: setup.brands[0].id }),
  );
  return (
    <>
      <TextField {...field} name="name" label={t('onboarding.branchName')} />
      <Row gap="md" style={styles.pair}>
        <SelectField
          control={control}
          name="currency"
          label={t('onboarding.currency')}
          options={currencies}
          style={styles.narrow}
        />
        <SelectField
          control={control}
          name="timezone"
          label={t('onboarding.timeZone')}
          options={timeZones}
          style={styles.wide}
        />
      </Row>
      {next}
    </>
  );
};

export const TaxStep = ({ setup, moves }) => {
  const [saved] = setup.taxRates;
  const { t } = useTranslation();
  const { field, control, next } = useStep(
    moves,
    taxRateSchema,
    saved ?? { name: t('onboarding.defaultTaxName'), percent: '0', inclusive: false },
    (taxRate) => setFirstTaxRate({ ...taxRate, saved, branch: setup.branches[0] }),
  );
  return (
    <>
      <Row gap="md" style={styles.pair}>
        <TextField {...field} name="name" label={t('onboarding.taxName')} style={styles.wide} />
        <DecimalField
          {...field}
          name="percent"
          label={t('onboarding.taxPercent')}
          unit="%"
          style={styles.narrow}
        />
      </Row>
      <SwitchField control={control} name="inclusive" label={t('onboarding.taxInclusive')} />
      {next}
    </>
  );
};

export const OwnerPinStep = ({ setup, moves }) => {
  const savedName = useSession((session) => currentUser(session).name);
  const { t } = useTranslation();
  const { field, next } = useStep(
    moves,
    pinForm,
    { name: setup.missing.includes('ownerPin') ? t('common.role.admin') : savedName, pin: '', again: '' },
    setOwnerPin,
  );
  return (
    <>
      <TextField {...field} name="name" label={t('onboarding.yourName')} />
      <Row gap="md" style={styles.pair}>
        <PinField {...field} label={t('auth.pin')} style={styles.wide} />
        <PinField {...field} name="again" label={t('onboarding.pinAgain')} hint={null} style={styles.wide} />
      </Row>
      {next}
    </>
  );
};

export const MenuStep = ({ setup, moves }) => {
  const [branch] = setup.branches;
  const { t } = useTranslation();
  const sample = useMutation({
    mutationFn: () => addSampleMenu(branch),
    onError: (error) => showError(error),
  });
  const defaults = { category: '', name: '', price: null, station: t('onboarding.defaultStation') };
  const { field, next } = useStep(moves, itemForm, defaults, (item) => addFirstItem({ ...item, branch }));
  return (
    <>
      <Row gap="md" style={styles.pair}>
        <TextField {...field} name="name" label={t('onboarding.itemName')} style={styles.wide} />
        <AmountField
          {...field}
          name="price"
          label={t('onboarding.price')}
          currency={branch.currency}
          style={styles.wide}
        />
      </Row>
      <Row gap="md" style={styles.pair}>
        <TextField
          {...field}
          name="category"
          label={t('onboarding.category')}
          hint={t('onboarding.categoryHint')}
          style={styles.wide}
        />
        <TextField
          {...field}
          nullable
          name="station"
          label={t('onboarding.station')}
          hint={t('onboarding.stationHint')}
          style={styles.wide}
        />
      </Row>
      {next}
      <Button
        variant="tint"
        icon="sparkles-outline"
        label={t('onboarding.sampleMenu')}
        loading={sample.isPending}
        onPress={sample.mutate}
      />
    </>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
