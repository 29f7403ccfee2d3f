import { taxRateSchema } from '@cloud-pos/core/records/menu';
import { useTranslation } from 'react-i18next';
import { LtrText } from '../../components';
import { DecimalField, SwitchField, TextField } from '../../components/form';
import { FieldRow, RecordList } from '../../components/records';
import { listWords } from './listWords';

export const taxOptions = (taxRates, noneLabel) => [
  { value: null, label: noneLabel },
  ...taxRates.map(({ id, name, percent }) => ({ value: id, label: `${name} ${percent}%` })),
];

export const TaxList = () => {
  const { t } = useTranslation();
  return (
    <RecordList
      path="/tax-rates"
      icon="calculator-outline"
      words={listWords(t, 'taxes')}
      row={({ name, percent, inclusive }) => ({
        title: name,
        detail: t(inclusive ? 'settings.taxes.inclusive' : 'settings.taxes.exclusive'),
        end: <LtrText bold>{`${percent}%`}</LtrText>,
      })}
      form={{
        schema: taxRateSchema,
        blank: { name: '', percent: null, inclusive: false },
        fields: ({ control }) => (
          <>
            <FieldRow>
              <TextField control={control} name="name" label={t('common.name')} />
              <DecimalField control={control} name="percent" unit="%" label={t('settings.taxes.percent')} />
            </FieldRow>
            <SwitchField
              control={control}
              name="inclusive"
              label={t('settings.taxes.inclusive')}
              hint={t('settings.taxes.inclusiveHint')}
            />
          </>
        ),
      }}
    />
  );
};
