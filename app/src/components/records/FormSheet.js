import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { closeOrKeepTyping } from '../../services/confirm';
import { Button } from '../Button';
import { submitWith, useZodForm } from '../form';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const SaveAfterContext = createContext((work) => work);

/** For a field whose value takes time: the form cannot be saved until the given promise settles. */
export const useSaveAfter = () => useContext(SaveAfterContext);

/**
 * A form in a sheet. `children(form)` draws the fields. It closes once `onSave(values)` resolves, and asks
 * before dropping what was typed. `action` is an extra button at the start of the footer.
 */
export const FormSheet = ({
  schema,
  values,
  onSave,
  onClose,
  saveLabel,
  cancelLabel,
  action,
  children,
  ...sheet
}) => {
  const { t } = useTranslation();
  const form = useZodForm(schema, values);
  const { isDirty, isSubmitting, errors } = form.formState;
  const [isWaiting, setWaiting] = useState(false);
  const saveAfter = (work) => {
    setWaiting(true);
    return work.finally(() => setWaiting(false));
  };

  const save = submitWith(form, async (valid) => {
    await onSave(valid);
    onClose();
  });

  const leave = () => isSubmitting || closeOrKeepTyping(isDirty, onClose);

  const footer = (
    <>
      {action}
      {/* The field at fault may be scrolled out of view. */}
      <Text size="caption" color="errorStrong" align="end" style={styles.faults}>
        {Object.keys(errors).length > 0 ? t('records.checkFields') : ''}
      </Text>
      <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={leave} />
      <Button
        label={saveLabel ?? t('common.save')}
        disabled={isWaiting}
        loading={isSubmitting}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet onClose={leave} footer={footer} {...sheet}>
      <SaveAfterContext value={saveAfter}>{children(form)}</SaveAfterContext>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  faults: { flex: 1 },
});
