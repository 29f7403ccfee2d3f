import { fractionOf, minorPerUnit } from '@cloud-pos/core/money';
import { lockAccount } from '../accounts/accounts.js';
import { fingerprint } from '../auth/secrets.js';
import { branches } from '../branches/branches.js';
import { db, transaction } from '../db/index.js';
import { liveRows } from '../records/references.js';
import { createRecord, getRecord, updateRecord } from '../records/store.js';
import { categories, items, modifierGroups } from './catalogue.js';
import { CHOICES, SECTIONS, STATIONS } from './sampleDishes.js';

// Not exchange rates: just enough to make the sample's prices look like a menu's.
const PRICE_SCALES = {
  KWD: 1,
  BHD: 1,
  OMR: 1,
  JOD: 2,
  SAR: 10,
  AED: 10,
  QAR: 10,
  EGP: 100,
  IQD: 4000,
  INR: 100,
};

function priceIn(currency, dinarThousandths) {
  const scale = PRICE_SCALES[currency] ?? (minorPerUnit(currency) === 1 ? 400 : 4);
  return fractionOf(dinarThousandths * scale, minorPerUnit(currency), 1000);
}

/** The branch's first tax rate, or else the account's. */
async function usualTaxRateId({ taxRateIds }) {
  const rates = await liveRows('taxRates').select('id').orderBy('createdAt').execute();
  return (rates.find(({ id }) => id === taxRateIds[0]) ?? rates[0])?.id ?? null;
}

async function addSample(caller, branch, { taxRateId, stockItems = [] }) {
  const { brandId, currency } = branch;
  // Ids follow from the names, so that asking twice adds the menu once.
  const idOf = (kind, name) => fingerprint(`${brandId} ${kind.table} ${name}`);
  const add = (kind, record) =>
    createRecord(kind, caller, { id: idOf(kind, record.name), brandId, currency, ...record });
  const stockLink = ([name, stockQtyPerUnit] = []) => ({
    stockItemId: stockItems.find((each) => each.name === name)?.id,
    stockQtyPerUnit,
  });
  const firstId = idOf(categories, SECTIONS[0].name);
  if (await db().selectFrom('categories').select('id').where('id', '=', firstId).executeTakeFirst()) return;

  if (branch.stations.length === 0) await updateRecord(branches, caller, branch.id, { stations: STATIONS });
  for (const { options, ...group } of Object.values(CHOICES)) {
    const modifiers = options.map(({ price, stock, ...names }) => ({
      ...names,
      ...stockLink(stock),
      priceDelta: priceIn(currency, price),
    }));
    await add(modifierGroups, { ...group, modifiers });
  }
  for (const { dishes, station, ...section } of SECTIONS) {
    const category = await add(categories, section);
    for (const { price, stock, choices = [], ...dish } of dishes) {
      await add(items, {
        categoryId: category.id,
        station,
        taxRateId,
        ...dish,
        ...stockLink(stock),
        price: priceIn(currency, price),
        modifierGroupIds: choices.map((choice) => idOf(modifierGroups, CHOICES[choice].name)),
      });
    }
  }
}

/** Gives the branch's brand a bilingual menu to try the till with. `stockItems` are linked by name. */
export const addSampleMenu = (caller, branchId, options) =>
  transaction(async () => {
    await lockAccount();
    const branch = await getRecord(branches, caller, branchId);
    await addSample(caller, branch, {
      ...options,
      taxRateId: options?.taxRateId ?? (await usualTaxRateId(branch)),
    });
  });
