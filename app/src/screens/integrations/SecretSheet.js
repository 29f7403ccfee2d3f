import { useTranslation } from 'react-i18next';
import { Button, InputBox, Notice, Sheet } from '../../components';
import { Field } from '../../components/form';

/** Values to copy to the other system, by label. Tapping one selects it. */
export const SecretSheet = ({ title, values, isShownOnce, onClose, children }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={onClose} />}>
      {isShownOnce && <Notice tone="warning" message={t('integrations.shownOnce')} />}
      {Object.entries(values).map(([label, value]) => (
        <Field key={label} label={label}>
          <InputBox ltr selectTextOnFocus showSoftInputOnFocus={false} label={label} value={value} />
        </Field>
      ))}
      {children}
    </Sheet>
  );
};
