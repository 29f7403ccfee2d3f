import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Notice, PillRow } from '../../components';
import {
  AmountField,
  IntegerField,
  MultiSelectField,
  SelectField,
  SwitchField,
  TextField,
} from '../../components/form';
import { FieldRow, NameFields, useAllRecords } from '../../components/records';
import { PictureField } from '../../components/records/PictureField';
import { useLanguage } from '../../hooks/useLanguage';
import { taxOptions } from '../settings/TaxList';
import { BranchDifferences } from './BranchDifferences';
import { StockItemField, StockLinkFields } from './StockLinkFields';

const StationField = ({ control, brandId }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'station' });
  const { data: stations = [] } = useAllRecords('/stations', { brandId });
  return (
    <Column gap="sm">
      <TextField
        nullable
        control={control}
        name="station"
        label={t('menu.items.station')}
        hint={t('menu.items.stationHint')}
      />
      {stations.length > 0 && (
        <PillRow
          options={[
            ...stations.map(({ name }) => ({ value: name, label: name })),
            { value: null, label: t('menu.items.noStation') },
          ]}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
};

const UnpricedBranches = ({ control, branches }) => {
  const { t } = useTranslation();
  const [currency, settings] = useWatch({ control, name: ['currency', 'branchSettings'] });
  const hasOwnPrice = (branch) =>
    settings.some(({ branchId, price }) => branchId === branch.id && price !== null);
  const names = branches
    .filter((branch) => branch.currency !== currency && !hasOwnPrice(branch))
    .map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('menu.items.unpriced', { branches: names.join(t('common.listSeparator')) })}
    />
  );
};

export const ItemFields = ({ control, branch, branches, categoryOptions, taxRates }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const { brandId } = branch;
  const currency = useWatch({ control, name: 'currency' });
  const { data: groups = [] } = useAllRecords('/modifier-groups', { brandId });
  const brandBranches = branches.filter((each) => each.brandId === brandId);

  return (
    <>
      <NameFields control={control} />
      <FieldRow>
        <AmountField control={control} name="price" currency={currency} label={t('menu.price')} />
        <SelectField
          control={control}
          name="categoryId"
          label={t('menu.items.category')}
          options={categoryOptions}
        />
        <SelectField
          control={control}
          name="taxRateId"
          label={t('menu.items.tax')}
          options={taxOptions(taxRates, t('settings.taxes.none'))}
        />
      </FieldRow>
      <FieldRow>
        <StationField control={control} brandId={brandId} />
        <Column>
          <MultiSelectField
            control={control}
            name="modifierGroupIds"
            label={t('menu.items.modifierGroups')}
            placeholder={t('common.none')}
            options={groups.map((group) => ({ value: group.id, label: nameOf(group) }))}
          />
          <TextField
            ltr
            nullable
            control={control}
            name="barcode"
            label={t('menu.items.barcode')}
            autoCapitalize="none"
          />
        </Column>
      </FieldRow>
      <StockLinkFields control={control} branchId={branch.id} />
      <FieldRow>
        <PictureField control={control} name="imageUrl" label={t('menu.items.picture')} />
        <IntegerField
          control={control}
          name="sort"
          label={t('menu.position')}
          hint={t('menu.positionHint')}
        />
      </FieldRow>
      <SwitchField control={control} name="active" label={t('menu.items.active')} />
      <UnpricedBranches control={control} branches={brandBranches} />
      <BranchDifferences
        control={control}
        branches={brandBranches}
        blank={{ price: null, taxRateId: null, available: true }}
      >
        {(path, own) => (
          <>
            <FieldRow>
              <AmountField
                control={control}
                name={`${path}price`}
                currency={own.currency}
                label={t('menu.branchPrice')}
              />
              <SelectField
                control={control}
                name={`${path}taxRateId`}
                label={t('menu.items.tax')}
                options={taxOptions(taxRates, t('menu.asElsewhere'))}
              />
            </FieldRow>
            <StockItemField
              control={control}
              path={path}
              branchId={own.id}
              noneLabel={t('menu.asElsewhere')}
            />
            <SwitchField control={control} name={`${path}available`} label={t('menu.items.available')} />
          </>
        )}
      </BranchDifferences>
    </>
  );
};
