import { useTranslation } from 'react-i18next';
import { TextField } from '../form';
import { FieldRow } from './FieldRow';

/** A record's name in both languages. `path` leads to a record inside the form, and children join the row. */
export const NameFields = ({ control, path = '', label, hint, children }) => {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <TextField control={control} name={`${path}name`} label={label ?? t('common.name')} hint={hint} />
      <TextField nullable control={control} name={`${path}nameAr`} label={t('common.nameAr')} />
      {children}
    </FieldRow>
  );
};
