import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DecimalField, SelectField } from '../../components/form';
import { FieldRow, useAllRecords, useRecord } from '../../components/records';
import { useCan } from '../../hooks/useAccess';
import { useLanguage } from '../../hooks/useLanguage';

// On a plan without inventory these draw nothing, and a stored link is saved as it was.

/** The branch's stock items. The linked one is among them, even where it was chosen in another branch. */
function useStockChoices(control, path, branchId) {
  const isShown = useCan('stock.manage');
  const linkedId = useWatch({ control, name: `${path}stockItemId` });
  const { data: own } = useAllRecords('/stock-items', { branchId }, { enabled: isShown });
  const isElsewhere = Boolean(own && linkedId) && !own.some(({ id }) => id === linkedId);
  const { data: other } = useRecord(`/stock-items/${linkedId}`, undefined, { enabled: isElsewhere });
  const choices =
    isElsewhere && other ? [other, ...own.filter(({ name }) => name !== other.name)] : (own ?? []);
  return { isShown, choices, linked: choices.find(({ id }) => id === linkedId) };
}

export const StockItemField = ({ control, path, branchId, noneLabel }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const { isShown, choices } = useStockChoices(control, path, branchId);
  if (!isShown) return null;
  const options = choices.map((item) => ({ value: item.id, label: nameOf(item), detail: item.unit }));
  return (
    <SelectField
      control={control}
      name={`${path}stockItemId`}
      label={t('menu.stockItem')}
      options={[{ value: null, label: noneLabel }, ...options]}
    />
  );
};

export const StockLinkFields = ({ control, path = '', branchId }) => {
  const { t } = useTranslation();
  const { isShown, linked } = useStockChoices(control, path, branchId);
  if (!isShown) return null;
  return (
    <FieldRow>
      <StockItemField control={control} path={path} branchId={branchId} noneLabel={t('common.none')} />
      <DecimalField
        control={control}
        name={`${path}stockQtyPerUnit`}
        maxDecimals={3}
        unit={linked?.unit}
        label={t('menu.stockQty')}
      />
    </FieldRow>
  );
};
