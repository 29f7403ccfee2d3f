import { stockEntrySchemas } from '@cloud-pos/core/records/stock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DecimalField, TextField } from '../../components/form';
import { changeRecord, FormSheet } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';
import { newId } from '../../services/ids';
import { showToast } from '../../services/toasts';

/** `kind` is receive, adjust or waste. */
export const StockEntrySheet = ({ item, kind, onClose }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  // One id for every try, so that saving again after a lost reply moves the stock once.
  const [id] = useState(newId);
  const amountName = kind === 'adjust' ? 'onHand' : 'qty';

  const save = async (entry) => {
    await changeRecord('post', `/stock-items/${item.id}/movements`, { ...entry, id });
    showToast(t('common.saved'));
  };

  return (
    <FormSheet
      size="small"
      title={t(`inventory.enter.${kind}`)}
      subtitle={nameOf(item)}
      schema={stockEntrySchemas[kind]}
      values={{ kind, [amountName]: null, note: null }}
      onSave={save}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <DecimalField
            autoFocus
            control={control}
            name={amountName}
            maxDecimals={3}
            unit={item.unit}
            label={t(`inventory.amount.${kind}`)}
          />
          <TextField nullable control={control} name="note" label={t('inventory.note')} />
        </>
      )}
    </FormSheet>
  );
};
