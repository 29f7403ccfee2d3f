import { STATION_OUTPUTS } from '@cloud-pos/core/records/branches';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InputBox, Text } from '../../components';
import { AmountField, DecimalField, Field, Select, SelectField, TextField } from '../../components/form';
import { currencyOptions, timeZoneOptions } from '../../components/form/placeOptions';
import { FieldGroup, FieldRow, useAllRecords } from '../../components/records';
import { taxOptions } from './TaxList';

const HOURS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: `${String(hour).padStart(2, '0')}:00`,
}));

const DefaultTaxField = ({ control }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'taxRateIds' });
  const { data: taxRates = [] } = useAllRecords('/tax-rates');
  const label = t('settings.branches.defaultTax');
  return (
    <Field label={label}>
      <Select
        label={label}
        options={taxOptions(taxRates, t('settings.taxes.none'))}
        value={field.value[0]}
        onChange={(id) => field.onChange(id ? [id] : [])}
      />
    </Field>
  );
};

/** Stations come from the brand's items. The branch stores only those that it has set something for. */
const StationFields = ({ control }) => {
  const { t } = useTranslation();
  const brandId = useWatch({ control, name: 'brandId' });
  const { field } = useController({ control, name: 'stations' });
  const { data: inUse } = useAllRecords('/stations', { brandId }, { enabled: Boolean(brandId) });
  const stationNamed = (name) =>
    field.value.find((each) => each.name === name) ?? { name, nameAr: null, output: 'both' };
  const stations = (inUse ?? field.value).map(({ name }) => stationNamed(name));
  const change = (name, changes) =>
    field.onChange(stations.map((station) => (station.name === name ? { ...station, ...changes } : station)));
  const outputs = STATION_OUTPUTS.map((value) => ({ value, label: t(`settings.branches.output.${value}`) }));

  return (
    <FieldGroup title={t('settings.branches.stations')}>
      {stations.length === 0 && <Text color="textSoft">{t('settings.branches.noStations')}</Text>}
      {stations.map(({ name, nameAr, output }) => {
        const labels = {
          output: t('settings.branches.outputOf', { name }),
          nameAr: t('settings.branches.nameArOf', { name }),
        };
        return (
          <FieldRow key={name}>
            <Field label={labels.output}>
              <Select
                label={labels.output}
                options={outputs}
                value={output}
                onChange={(chosen) => change(name, { output: chosen })}
              />
            </Field>
            <Field label={labels.nameAr}>
              <InputBox
                label={labels.nameAr}
                maxLength={120}
                value={nameAr ?? ''}
                onChangeText={(typed) => change(name, { nameAr: typed })}
              />
            </Field>
          </FieldRow>
        );
      })}
    </FieldGroup>
  );
};

export const BranchFields = ({ control, isNew, brandOptions }) => {
  const { t, i18n } = useTranslation();
  const [currency, timezone] = useWatch({ control, name: ['currency', 'timezone'] });
  const currencies = useMemo(() => currencyOptions(i18n.language), [i18n.language]);
  const timeZones = useMemo(() => timeZoneOptions(timezone), [timezone]);
  const field = (name) => ({ control, name, label: t(`settings.branches.field.${name}`) });
  const explained = (name) => ({ ...field(name), hint: t(`settings.branches.hint.${name}`) });

  return (
    <>
      <FieldRow>
        <TextField control={control} name="name" label={t('common.name')} />
        {isNew && <SelectField {...field('brandId')} options={brandOptions} />}
        {isNew && <SelectField {...explained('currency')} options={currencies} />}
      </FieldRow>
      <FieldRow>
        <TextField nullable {...field('address')} />
        <TextField ltr nullable {...field('taxNumber')} />
      </FieldRow>
      <FieldRow>
        <SelectField {...field('timezone')} options={timeZones} />
        <SelectField {...explained('dayStartHour')} options={HOURS} />
      </FieldRow>
      <FieldRow>
        <DefaultTaxField control={control} />
        <TextField ltr nullable {...explained('phoneCountry')} autoCapitalize="characters" maxLength={2} />
      </FieldRow>
      {currency && (
        <FieldGroup title={t('settings.branches.charges')}>
          <FieldRow>
            <DecimalField {...explained('serviceChargePercent')} unit="%" />
            <AmountField {...field('deliveryFee')} currency={currency} />
          </FieldRow>
          <FieldRow>
            <AmountField {...explained('cashStep')} currency={currency} />
            <DecimalField {...explained('discountLimitPercent')} unit="%" />
          </FieldRow>
        </FieldGroup>
      )}
      <StationFields control={control} />
    </>
  );
};
