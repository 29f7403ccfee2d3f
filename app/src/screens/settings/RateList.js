import { rateSchema } from '@cloud-pos/core/records/branches';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DecimalField, SelectField } from '../../components/form';
import { currencyOptions } from '../../components/form/placeOptions';
import { FieldRow, RecordList } from '../../components/records';
import { formatDateTime } from '../../services/dates';
import { listWords } from './listWords';

const RateFields = ({ control, baseCurrency }) => {
  const { t, i18n } = useTranslation();
  const currency = useWatch({ control, name: 'currency' });
  const options = useMemo(
    () => currencyOptions(i18n.language).filter(({ value }) => value !== baseCurrency),
    [i18n.language, baseCurrency],
  );
  const hint = currency && t('settings.rates.rateHint', { currency, baseCurrency });
  return (
    <FieldRow>
      <SelectField
        control={control}
        name="currency"
        label={t('settings.branches.field.currency')}
        options={options}
      />
      <DecimalField
        control={control}
        name="rate"
        unit={baseCurrency}
        label={t('settings.rates.rate')}
        hint={hint}
      />
    </FieldRow>
  );
};

export const RateList = ({ branch }) => {
  const { t } = useTranslation();
  return (
    <RecordList
      path="/rates"
      params={{ branchId: branch.id }}
      icon="swap-horizontal-outline"
      words={listWords(t, 'rates')}
      row={({ currency, rate, updatedAt }) => ({
        title: `\u20661 ${currency} = ${rate} ${branch.currency}\u2069`,
        detail: t('settings.rates.updated', { when: formatDateTime(updatedAt) }),
      })}
      form={{
        schema: rateSchema,
        blank: { branchId: branch.id, currency: null, rate: null },
        fields: ({ control }) => <RateFields control={control} baseCurrency={branch.currency} />,
      }}
    />
  );
};
