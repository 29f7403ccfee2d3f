import { tableSchema } from '@cloud-pos/core/records/branches';
import { useTranslation } from 'react-i18next';
import { IntegerField, TextField } from '../../components/form';
import { FieldRow, RecordList } from '../../components/records';
import { listWords } from './listWords';

// The table map owns where a table stands, so this form must not write an older place back.
const formSchema = tableSchema.omit({ x: true, y: true });

export const TableList = ({ branchId }) => {
  const { t } = useTranslation();
  return (
    <RecordList
      path="/tables"
      params={{ branchId }}
      icon="grid-outline"
      words={listWords(t, 'tables')}
      minCardWidth={200}
      row={({ label, seats }) => ({ title: label, detail: t('settings.tables.seatCount', { count: seats }) })}
      form={{
        schema: formSchema,
        blank: { branchId, label: '', seats: 4 },
        fields: ({ control }) => (
          <FieldRow>
            <TextField
              control={control}
              name="label"
              label={t('common.name')}
              hint={t('settings.tables.labelHint')}
            />
            <IntegerField control={control} name="seats" label={t('settings.tables.seats')} />
          </FieldRow>
        ),
      }}
    />
  );
};
