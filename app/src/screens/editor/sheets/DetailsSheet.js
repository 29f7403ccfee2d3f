import { ORDER_TYPES } from '@cloud-pos/core/orders/model';
import { QUEUED_ORDER_COMMANDS } from '@cloud-pos/core/orders/schemas';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, Pill, Row } from '../../../components';
import { ChoiceField, DateTimeField, Field, TextField } from '../../../components/form';
import { addressText, TYPE_ICONS } from '../../../components/orders/orderText';
import { TableChooser } from '../../../components/orders/TableChooser';
import { FormSheet } from '../../../components/records/FormSheet';
import { serverNow } from '../../../services/till';
import { changeDetails } from '../editorActions';
import { useEditor } from '../editorSession';
import { changedFields } from './saveLine';

const MINUTE_MS = 60_000;
const PICKUP_MINUTES = [15, 30, 45, 60];

const TypeField = ({ form: { control, setValue }, address }) => {
  const { t } = useTranslation();
  const { orderId } = useEditor();
  const { type, table } = useWatch({ control });
  const set = (name, value) => setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const setPickupIn = (minutes) =>
    set('pickupAt', (Math.ceil(serverNow() / MINUTE_MS) + minutes) * MINUTE_MS);

  switch (type) {
    case 'dineIn':
      return (
        <Field label={t('orders.table')}>
          <TableChooser
            orderId={orderId}
            tableId={table?.id}
            onPick={(picked) => set('table', picked.id === table?.id ? null : picked)}
          />
        </Field>
      );
    case 'driveThru':
      return (
        <TextField
          nullable
          control={control}
          name="vehicleNote"
          label={t('editor.details.vehicle')}
          placeholder={t('editor.details.vehicleExample')}
        />
      );
    case 'pickup':
      return (
        <>
          <DateTimeField nullable control={control} name="pickupAt" label={t('editor.details.pickupAt')} />
          <Row wrap>
            {PICKUP_MINUTES.map((minutes) => (
              <Pill
                key={minutes}
                label={t('editor.details.inMinutes', { minutes })}
                onPress={() => setPickupIn(minutes)}
              />
            ))}
          </Row>
        </>
      );
    case 'delivery':
      return (
        <Notice
          icon="location-outline"
          message={address ? addressText(address, t) : t('editor.details.addressNext')}
        />
      );
    default:
      return null;
  }
};

/** The order's type, the field that goes with it, and its note. */
export const DetailsSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  const [details] = useState(editor.order() ?? editor.store.getState().draft);
  const { type, table = null, vehicleNote = null, pickupAt = null, note = null, address } = details;
  const values = { type, table, vehicleNote, pickupAt, note };

  const save = async (saved) => {
    const changes = changedFields(values, saved);
    if (Object.keys(changes).length > 0) await changeDetails(editor, changes);
    if (changes.type === 'delivery') editor.openSheet('customer');
  };
  const types = ORDER_TYPES.map((value) => ({
    value,
    label: t(`common.orderType.${value}`),
    icon: TYPE_ICONS[value],
  }));
  return (
    <FormSheet
      size="large"
      title={t('editor.details.title')}
      schema={QUEUED_ORDER_COMMANDS['order.update']}
      values={values}
      onSave={save}
      onClose={onClose}
    >
      {(form) => (
        <>
          <ChoiceField control={form.control} name="type" label={t('editor.details.type')} options={types} />
          <TypeField form={form} address={address} />
          <TextField nullable control={form.control} name="note" label={t('editor.details.note')} />
        </>
      )}
    </FormSheet>
  );
};
