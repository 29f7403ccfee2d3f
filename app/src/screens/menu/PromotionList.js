import { formatAmount } from '@cloud-pos/core/money';
import { PROMOTION_KINDS, promotionSchema } from '@cloud-pos/core/records/menu';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  ChoiceField,
  DateTimeField,
  DecimalField,
  IntegerField,
  MultiSelectField,
  SwitchField,
} from '../../components/form';
import { FieldRow, NameFields, RecordList, useAllRecords } from '../../components/records';
import { useCan } from '../../hooks/useAccess';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../services/dates';
import { serverNow } from '../../services/till';

const NO_TERMS = { value: null, buyQty: null, getQty: null };
const STATE_TONES = { running: 'success', scheduled: 'accent', ended: 'neutral', off: 'neutral' };

function stateOf({ active, startsAt, endsAt }, nowMs) {
  if (!active) return 'off';
  if (endsAt !== null && endsAt <= nowMs) return 'ended';
  return startsAt > nowMs ? 'scheduled' : 'running';
}

const TermFields = ({ form: { control, setValue, subscribe } }) => {
  const { t } = useTranslation();
  const [kind, currency] = useWatch({ control, name: ['kind', 'currency'] });
  // One kind's terms mean nothing under another: 10 percent must not become 10 fils.
  useEffect(() => {
    const callback = ({ values }) => {
      if (values.kind === kind) return;
      for (const term of Object.keys(NO_TERMS)) setValue(term, null);
    };
    return subscribe({ name: 'kind', exact: true, formState: { values: true }, callback });
  }, [kind, setValue, subscribe]);

  if (kind === 'percent')
    return <DecimalField control={control} name="value" unit="%" label={t('menu.promotions.percent')} />;
  if (kind === 'fixed') {
    const hint = t('menu.promotions.amountHint', { currency });
    return (
      <AmountField
        control={control}
        name="value"
        currency={currency}
        label={t('menu.promotions.amount')}
        hint={hint}
      />
    );
  }
  return (
    <FieldRow>
      <IntegerField control={control} name="buyQty" label={t('menu.promotions.buyQty')} />
      <IntegerField
        control={control}
        name="getQty"
        label={t('menu.promotions.getQty')}
        hint={t('menu.promotions.getHint')}
      />
    </FieldRow>
  );
};

const PromotionFields = ({ form, brandId, branches, isAdmin }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const { control } = form;
  const [itemIds, branchIds] = useWatch({ control, name: ['itemIds', 'branchIds'] });
  // A limited promotion must not read as unlimited while its choices load, or once they are deleted.
  const unless = (ids, text) => (ids?.length ? undefined : text);
  const { data: items = [] } = useAllRecords('/items', { brandId });
  return (
    <>
      <NameFields control={control} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('menu.promotions.kindLabel')}
        options={PROMOTION_KINDS.map((value) => ({ value, label: t(`menu.promotions.kind.${value}`) }))}
      />
      <TermFields form={form} />
      <FieldRow>
        <DateTimeField nullable control={control} name="startsAt" label={t('menu.promotions.startsAt')} />
        <DateTimeField nullable control={control} name="endsAt" label={t('menu.promotions.endsAt')} />
      </FieldRow>
      <FieldRow>
        <MultiSelectField
          control={control}
          name="itemIds"
          label={t('menu.promotions.items')}
          placeholder={unless(itemIds, t('menu.promotions.everyItem'))}
          options={items.map((item) => ({ value: item.id, label: nameOf(item) }))}
        />
        <MultiSelectField
          control={control}
          name="branchIds"
          label={t('menu.promotions.branches')}
          placeholder={unless(
            branchIds,
            t(isAdmin ? 'menu.promotions.everyBranch' : 'menu.promotions.myBranches'),
          )}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      </FieldRow>
      <SwitchField control={control} name="active" label={t('menu.promotions.active')} />
    </>
  );
};

export const PromotionList = ({ branch: { brandId, currency }, branches }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const isAdmin = useCan('menu.edit');
  const brandBranches = branches.filter((each) => each.brandId === brandId);
  const isOwn = ({ branchIds }) =>
    isAdmin || branchIds?.every((id) => branches.some((branch) => branch.id === id));

  const row = (promotion, edit) => {
    const { kind, value, startsAt, endsAt } = promotion;
    const state = stateOf(promotion, serverNow());
    const shownValue =
      kind === 'fixed' ? `${formatAmount(value, promotion.currency)} ${promotion.currency}` : `${value}%`;
    const detail = [
      t(kind === 'buyXgetY' ? 'menu.promotions.buyGet' : 'menu.promotions.off', {
        value: shownValue,
        buy: promotion.buyQty,
        get: promotion.getQty,
      }),
      startsAt && t('menu.promotions.from', { date: formatDate(startsAt) }),
      endsAt && t('menu.promotions.until', { date: formatDate(endsAt) }),
    ];
    return {
      title: nameOf(promotion),
      detail: detail.filter(Boolean).join(' · '),
      badges: [
        { tone: STATE_TONES[state], label: t(`menu.promotions.state.${state}`) },
        !isOwn(promotion) && { icon: 'lock-closed-outline', label: t('menu.promotions.ownerOnly') },
      ],
      onPress: isOwn(promotion) ? edit : undefined,
    };
  };

  return (
    <RecordList
      path="/promotions"
      params={{ brandId }}
      icon="pricetag-outline"
      words={{
        add: t('menu.promotions.add'),
        search: t('common.search'),
        empty: t('menu.promotions.empty'),
        emptyHint: t('menu.promotions.emptyHint'),
      }}
      row={row}
      form={{
        schema: promotionSchema,
        size: 'large',
        blank: {
          ...{ brandId, currency, name: '', nameAr: null, kind: 'percent', ...NO_TERMS },
          ...{ startsAt: null, endsAt: null, itemIds: null, branchIds: null, active: true },
        },
        toValues: (promotion) => ({ ...promotion, currency: promotion.currency ?? currency }),
        fields: (form) => <PromotionFields {...{ form, brandId, isAdmin }} branches={brandBranches} />,
      }}
    />
  );
};
