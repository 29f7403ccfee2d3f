import { randomUUID } from 'node:crypto';
import { categorySchema, itemSchema, modifierGroupSchema, taxRateSchema } from '@cloud-pos/core/records/menu';
import { refuseField } from '@cloud-pos/core/refusal';
import { barcodeKey } from '@cloud-pos/core/text';
import { reachesBranch, withinBrands } from '../branches/reach.js';
import { db } from '../db/index.js';
import { requireImage } from '../images/images.js';
import { checkReferences, liveRows, reference, requireUnique, requireUnused } from '../records/references.js';
import { holdsText } from '../records/search.js';
import { knownStation } from './stations.js';

export const brandReference = ({ brandId }) => reference('brandId', 'brands', brandId);

export const inBrand = {
  parent: 'brandId',
  read: { right: 'menu.view' },
  write: { right: 'menu.edit' },
  reach: withinBrands,
  references: (record) => [brandReference(record)],
  menus: ({ brandId }) => ({ brandId }),
};

const firstBranchOf = (brandId) =>
  liveRows('branches')
    .select(['currency', 'taxRateIds'])
    .where('brandId', '=', brandId)
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();

/** The currency that a record's amounts are in. */
export async function currencyOf({ brandId, currency }, stored) {
  return (
    currency ??
    stored?.currency ??
    (await firstBranchOf(brandId))?.currency ??
    refuseField('currency', 'required', 'Add a branch to this brand first, or give a currency.')
  );
}

async function nextSort(table, match) {
  const { last } = await db()
    .selectFrom(table)
    .select((eb) => eb.fn.max('sort').as('last'))
    .where((eb) => eb.and(match))
    .executeTakeFirst();
  return Math.min((last ?? -1) + 1, 1_000_000);
}

const stockReferences = ({ stockItemId, branchSettings }, path = '') => [
  reference(`${path}stockItemId`, 'stockItems', stockItemId),
  ...branchSettings.flatMap(({ branchId, ...own }, index) => [
    reference(`${path}branchSettings.${index}.branchId`, 'branches', branchId),
    reference(`${path}branchSettings.${index}.taxRateId`, 'taxRates', own.taxRateId),
    reference(`${path}branchSettings.${index}.stockItemId`, 'stockItems', own.stockItemId, { branchId }),
  ]),
];

const withOwnBranchSettings = (record, caller) => ({
  ...record,
  branchSettings: record.branchSettings.filter(({ branchId }) => reachesBranch(caller, branchId)),
});

export const taxRates = {
  path: '/tax-rates',
  table: 'taxRates',
  noun: 'tax rate',
  schema: taxRateSchema,
  read: { right: 'menu.view' },
  write: { right: 'taxes.edit' },
  booleans: ['inclusive'],
  menus: () => ({}),
  beforeArchive: ({ id }) =>
    requireUnused(
      liveRows('items').where((eb) =>
        eb.or([eb('taxRateId', '=', id), holdsText('branchSettings', `"taxRateId":"${id}"`)]),
      ),
      'item',
    ),
};

export const categories = {
  ...inBrand,
  path: '/categories',
  table: 'categories',
  noun: 'category',
  schema: categorySchema,
  sortText: ({ sort, name }) => `${sort} ${name}`,
  prepare: async (category) => ({
    ...category,
    sort: category.sort ?? (await nextSort('categories', { brandId: category.brandId })),
  }),
  beforeArchive: ({ id }) => requireUnused(liveRows('items').where('categoryId', '=', id), 'item'),
};

async function defaultTaxRateId(brandId) {
  const [id] = JSON.parse((await firstBranchOf(brandId))?.taxRateIds ?? '[]');
  const rate = id && (await liveRows('taxRates').select('id').where('id', '=', id).executeTakeFirst());
  return rate?.id ?? null;
}

async function brandOfItem({ categoryId, modifierGroupIds }, stored) {
  const { brandId } = await liveRows('categories')
    .select('brandId')
    .where('id', '=', categoryId)
    .executeTakeFirst();
  if (stored && stored.brandId !== brandId) {
    refuseField('categoryId', 'reference_unknown', 'That category belongs to another brand.');
  }
  const groups = (ids) => [reference('modifierGroupIds', 'modifierGroups', ids, { brandId })];
  await checkReferences(groups(modifierGroupIds), groups(stored?.modifierGroupIds));
  return brandId;
}

export const items = {
  ...inBrand,
  path: '/items',
  table: 'items',
  noun: 'item',
  schema: itemSchema,
  filters: ['categoryId'],
  json: ['modifierGroupIds', 'branchSettings'],
  booleans: ['active'],
  hidden: ['barcodeKey'],
  present: withOwnBranchSettings,
  searchTexts: ({ name, nameAr, barcode }) => [name, nameAr, barcode],
  references: (item) => [
    reference('categoryId', 'categories', item.categoryId),
    reference('taxRateId', 'taxRates', item.taxRateId),
    ...stockReferences(item),
  ],
  async prepare(item, { stored }) {
    const brandId = await brandOfItem(item, stored);
    const key = item.barcode ? barcodeKey(item.barcode) : null;
    if (key) await requireUnique('items', item, { brandId, barcodeKey: key }, 'barcode');
    await requireImage('imageUrl', item.imageUrl);
    return {
      ...item,
      brandId,
      barcodeKey: key,
      currency: await currencyOf({ ...item, brandId }, stored),
      taxRateId: item.taxRateId === undefined ? await defaultTaxRateId(brandId) : item.taxRateId,
      station: await knownStation(item.station),
      sort: item.sort ?? (await nextSort('items', { categoryId: item.categoryId })),
    };
  },
};

export const modifierGroups = {
  ...inBrand,
  path: '/modifier-groups',
  table: 'modifierGroups',
  noun: 'modifier group',
  schema: modifierGroupSchema,
  json: ['modifiers'],
  present: (group, caller) => ({
    ...group,
    modifiers: group.modifiers.map((modifier) => withOwnBranchSettings(modifier, caller)),
  }),
  references: (group) => [
    brandReference(group),
    ...group.modifiers.flatMap((modifier, index) => stockReferences(modifier, `modifiers.${index}.`)),
  ],
  prepare: async (group, { stored }) => ({
    ...group,
    currency: await currencyOf(group, stored),
    modifiers: group.modifiers.map((modifier) => ({ ...modifier, id: modifier.id ?? randomUUID() })),
  }),
};
