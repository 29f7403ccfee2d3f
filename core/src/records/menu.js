import * as z from 'zod';
import * as field from '../fields.js';
import { asciiDigits } from '../text.js';
import { blame, blankableText, idList, imageUrl, listOf, nameAr, orNull, wholeNumber } from './shared.js';

const { id, name } = field;

/** Ionicons names; the app draws their outline. */
export const CATEGORY_ICONS = [
  'restaurant',
  'fast-food',
  'flame',
  'leaf',
  'cafe',
  'ice-cream',
  'pizza',
  'fish',
  'nutrition',
  'egg',
  'basket',
  'pricetag',
];
export const PROMOTION_KINDS = ['percent', 'fixed', 'buyXgetY'];

const MAX_BRANCHES = 1000;
const sort = orNull(wholeNumber(0, 1_000_000));
const stockLink = { stockItemId: orNull(id), stockQtyPerUnit: field.stockQty.default('1') };

/** What differs in single branches. Null stands for the record's own value. */
const branchSettings = (fields) =>
  listOf(
    z.object({ branchId: id, stockItemId: orNull(id), ...fields }),
    MAX_BRANCHES,
    (each) => each.branchId,
  ).default([]);

// Prices are in `currency`, which is that of the brand's first branch unless given.
const priceCurrency = orNull(field.currency);

export const taxRateSchema = z.object({
  name,
  percent: field.percent,
  inclusive: z.boolean().default(false),
});

export const categorySchema = z.object({
  brandId: id,
  name,
  nameAr,
  sort,
  icon: orNull(z.enum(CATEGORY_ICONS)),
});

export const itemSchema = z.object({
  categoryId: id,
  name,
  nameAr,
  price: field.minorUnits,
  currency: priceCurrency,
  // Null is no tax. Left out, it is the first of the branch's `taxRateIds`.
  taxRateId: orNull(id).unwrap().optional(),
  station: blankableText(120),
  barcode: orNull(field.text(64).overwrite(asciiDigits)),
  imageUrl,
  modifierGroupIds: idList(20).default([]),
  ...stockLink,
  branchSettings: branchSettings({
    price: orNull(field.minorUnits),
    taxRateId: orNull(id),
    available: z.boolean().default(true),
  }),
  sort,
  active: z.boolean().default(true),
});

export const modifierSchema = z.object({
  id: id.optional(),
  name,
  nameAr,
  priceDelta: field.signedMinorUnits.default(0),
  ...stockLink,
  branchSettings: branchSettings({ priceDelta: orNull(field.signedMinorUnits) }),
});

export const modifierGroupSchema = z
  .object({
    brandId: id,
    name,
    nameAr,
    currency: priceCurrency,
    min: wholeNumber(0, 50).default(0),
    max: wholeNumber(1, 50).default(1),
    modifiers: listOf(modifierSchema, 100, (each, index) => each.id ?? index).min(1, 'required'),
  })
  .refine(({ min, max }) => min <= max, blame('min', 'min_above_max'))
  .refine(({ min, modifiers }) => min <= modifiers.length, blame('min', 'min_above_choices'));

const PROMOTION_TERMS = {
  percent: z.object({ value: field.percent }),
  fixed: z.object({ value: field.minorUnits }),
  buyXgetY: z.object({ buyQty: field.qty, getQty: field.qty }),
};

/** `value` is a decimal string for `percent` and minor units for `fixed`. Null lists stand for all. */
export const promotionSchema = z
  .object({
    brandId: id,
    name,
    nameAr,
    kind: z.enum(PROMOTION_KINDS, 'required'),
    value: orNull(z.union([field.decimal, field.minorUnits], 'number_invalid')),
    currency: priceCurrency,
    buyQty: orNull(field.qty),
    getQty: orNull(field.qty),
    startsAt: orNull(field.time),
    endsAt: orNull(field.time),
    itemIds: orNull(idList(2000)),
    branchIds: orNull(idList(MAX_BRANCHES)),
    active: z.boolean().default(true),
  })
  .superRefine((promotion, context) => {
    for (const { path, message } of PROMOTION_TERMS[promotion.kind].safeParse(promotion).error?.issues ??
      []) {
      context.addIssue({ code: 'custom', path, message });
    }
  })
  .refine(
    ({ startsAt, endsAt }) => (startsAt ?? 0) < (endsAt ?? Infinity),
    blame('endsAt', 'ends_before_start'),
  );
