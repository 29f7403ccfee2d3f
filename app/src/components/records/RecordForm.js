import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../services/confirm';
import { newId } from '../../services/ids';
import { showError, showToast } from '../../services/toasts';
import { Button } from '../Button';
import { FormSheet } from './FormSheet';
import { changeRecord, deleteRecord } from './useRecords';

const same = (value) => value;

const DeleteButton = ({ path, name, words, onDeleted }) => {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const label = words.delete ?? t('common.delete');

  const remove = async () => {
    const title = words.deleteTitle ?? t('records.deleteTitle', { name });
    const message = words.deleteMessage ?? t('records.deleteMessage');
    if (!(await confirm({ title, message, confirmLabel: label, destructive: true }))) return;
    setBusy(true);
    try {
      await deleteRecord(path);
      onDeleted();
    } catch (error) {
      showError(error);
      setBusy(false);
    }
  };

  return <Button variant="dangerText" label={label} loading={busy} onPress={remove} />;
};

/** Creates a record under `path`, or edits and deletes `record`. RecordList describes `form` and `words`. */
export const RecordForm = ({ path, record, name, words, form, onClose, onSaved, onDeleted }) => {
  const { t } = useTranslation();
  const {
    schema,
    createSchema = schema,
    blank,
    toValues = same,
    toBody = same,
    fields,
    size,
    canDelete = true,
  } = form;
  const isDeletable = record && (typeof canDelete === 'function' ? canDelete(record) : canDelete);
  // One id for every try, so that saving again after a lost reply makes no second record.
  const [id] = useState(() => record?.id ?? newId());

  const save = async (values) => {
    const body = toBody(values, record);
    const saved = record
      ? await changeRecord('patch', `${path}/${id}`, body)
      : await changeRecord('post', path, { ...body, id });
    showToast(t('common.saved'));
    onSaved?.(saved);
  };

  const closeDeleted = () => {
    onClose();
    onDeleted?.();
  };

  return (
    <FormSheet
      title={record ? name : words.add}
      size={size}
      schema={record ? schema : createSchema}
      values={record ? { ...blank, ...toValues(record) } : blank}
      onSave={save}
      onClose={onClose}
      action={
        isDeletable && (
          <DeleteButton path={`${path}/${id}`} name={name} words={words} onDeleted={closeDeleted} />
        )
      }
    >
      {(state) => fields(state, record)}
    </FormSheet>
  );
};
