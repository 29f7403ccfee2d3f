import { modifierGroupSchema } from '@cloud-pos/core/records/menu';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components';
import { AmountField, IntegerField } from '../../components/form';
import { FieldGroup, FieldRow, NameFields, RecordList } from '../../components/records';
import { useCan } from '../../hooks/useAccess';
import { useLanguage } from '../../hooks/useLanguage';
import { BranchDifferences } from './BranchDifferences';
import { StockItemField, StockLinkFields } from './StockLinkFields';

const BLANK_OPTION = {
  name: '',
  nameAr: null,
  priceDelta: 0,
  stockItemId: null,
  stockQtyPerUnit: '1',
  branchSettings: [],
};

const OptionFields = ({ control, index, option, branchId, branches, onRemove }) => {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' });
  const hasMore = useCan('stock.manage') || branches.length > 1;
  const [isExpanded, setExpanded] = useState(option.stockItemId !== null || option.branchSettings.length > 0);
  const path = `modifiers.${index}.`;
  const title = t('menu.modifiers.option', { number: index + 1 });

  const actions = (
    <>
      {hasMore && !isExpanded && (
        <Button variant="text" label={t('menu.modifiers.more')} onPress={() => setExpanded(true)} />
      )}
      {onRemove && (
        <IconButton icon="trash-outline" label={t('menu.removeNamed', { name: title })} onPress={onRemove} />
      )}
    </>
  );

  return (
    <FieldGroup title={title} actions={actions}>
      <NameFields control={control} path={path}>
        <AmountField
          signed
          control={control}
          name={`${path}priceDelta`}
          currency={currency}
          label={t('menu.modifiers.priceDelta')}
        />
      </NameFields>
      {isExpanded && (
        <>
          <StockLinkFields control={control} path={path} branchId={branchId} />
          <BranchDifferences control={control} path={path} branches={branches} blank={{ priceDelta: null }}>
            {(ownPath, own) => (
              <>
                <AmountField
                  signed
                  control={control}
                  name={`${ownPath}priceDelta`}
                  currency={own.currency}
                  label={t('menu.branchPrice')}
                />
                <StockItemField
                  control={control}
                  path={ownPath}
                  branchId={own.id}
                  noneLabel={t('menu.asElsewhere')}
                />
              </>
            )}
          </BranchDifferences>
        </>
      )}
    </FieldGroup>
  );
};

const GroupFields = ({ form: { control, trigger }, ...place }) => {
  const { t } = useTranslation();
  // An option keeps its own `id`, which open orders refer to.
  const { fields, append, remove } = useFieldArray({ control, name: 'modifiers', keyName: 'key' });
  const { isSubmitted } = useFormState({ control });
  // The fault of a low maximum is shown beside the minimum.
  const recheckMin = () => isSubmitted && trigger('min');

  return (
    <>
      <NameFields control={control} label={t('menu.modifiers.name')} hint={t('menu.modifiers.nameHint')} />
      <FieldRow>
        <IntegerField
          control={control}
          name="min"
          label={t('menu.modifiers.min')}
          hint={t('menu.modifiers.minHint')}
        />
        <IntegerField control={control} name="max" label={t('menu.modifiers.max')} onBlur={recheckMin} />
      </FieldRow>
      {fields.map((option, index) => (
        <OptionFields
          key={option.key}
          {...{ control, index, option }}
          {...place}
          onRemove={fields.length > 1 && (() => remove(index))}
        />
      ))}
      <Button
        variant="tint"
        icon="add"
        label={t('menu.modifiers.addOption')}
        onPress={() => append(BLANK_OPTION)}
      />
    </>
  );
};

export const ModifierGroupList = ({ branch: { id, brandId, currency }, branches }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const brandBranches = branches.filter((each) => each.brandId === brandId);
  return (
    <RecordList
      path="/modifier-groups"
      params={{ brandId }}
      icon="options-outline"
      words={{
        add: t('menu.modifiers.add'),
        search: t('common.search'),
        empty: t('menu.modifiers.empty'),
        emptyHint: t('menu.modifiers.emptyHint'),
      }}
      row={(group) => ({
        title: nameOf(group),
        detail: group.modifiers.map(nameOf).join(t('common.listSeparator')),
        badges: [
          group.min > 0 && { tone: 'accent', label: t('menu.modifiers.atLeast', { min: group.min }) },
          { label: t('menu.modifiers.atMost', { max: group.max }) },
        ],
      })}
      form={{
        schema: modifierGroupSchema,
        size: 'large',
        blank: { brandId, currency, name: '', nameAr: null, min: 0, max: 1, modifiers: [BLANK_OPTION] },
        fields: (form) => <GroupFields form={form} branchId={id} branches={brandBranches} />,
      }}
    />
  );
};
