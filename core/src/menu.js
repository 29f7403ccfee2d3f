import { refuseField } from './refusal.js';
import { barcodeKey, foldForSearch } from './text.js';

/** Builds once per menu object. A changed menu is a new object. */
function perMenu(build) {
  const built = new WeakMap();
  return (menu) => built.get(menu) ?? built.set(menu, build(menu)).get(menu);
}

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const itemsById = perMenu((menu) => byId(menu.items));
const groupsById = perMenu((menu) => byId(menu.modifierGroups));
const itemsByBarcode = perMenu(
  (menu) =>
    new Map(menu.items.filter((item) => item.barcode).map((item) => [barcodeKey(item.barcode), item])),
);
const searchTexts = perMenu((menu) =>
  menu.items.map((item) => foldForSearch(` ${item.name} ${item.nameAr ?? ''} ${item.barcode ?? ''}`)),
);

export const findItem = (menu, itemId) => itemsById(menu).get(itemId);
export const findByBarcode = (menu, barcode) => itemsByBarcode(menu).get(barcodeKey(barcode));
export const modifierGroupsOf = (menu, item) =>
  item.modifierGroupIds.flatMap((groupId) => groupsById(menu).get(groupId) ?? []);

/** Items whose names hold every typed word, in either language. An empty query just builds the index. */
export function searchItems(menu, query) {
  const words = foldForSearch(query).split(' ');
  const texts = searchTexts(menu);
  return menu.items.filter((_, index) => words.every((word) => texts[index].includes(word)));
}

/** The first group whose minimum or maximum the choice breaks, if any. */
export const unmetGroup = (groups, modifierIds) =>
  groups.find(({ modifiers, min, max }) => {
    const chosen = modifiers.filter((modifier) => modifierIds.includes(modifier.id)).length;
    return chosen < min || chosen > max;
  });

const stockLinkOf = ({ stockItemId, stockQtyPerUnit }) =>
  stockItemId ? { stockItemId, stockQtyPerUnit: stockQtyPerUnit ?? '1' } : {};

/** A line's own copies of the chosen modifiers. `path` prefixes the field named in a refusal. */
export function chooseModifiers(menu, item, modifierIds, path = '') {
  const groups = modifierGroupsOf(menu, item);
  const chosen = groups.flatMap((group) => group.modifiers).filter(({ id }) => modifierIds.includes(id));
  if (chosen.length !== modifierIds.length) {
    refuseField(
      `${path}modifierIds`,
      'modifier_unknown',
      `A modifier is repeated or not offered with ${item.name}.`,
    );
  }
  const unmet = unmetGroup(groups, modifierIds);
  if (unmet) {
    const message = `${item.name} takes ${unmet.min} to ${unmet.max} choices from "${unmet.name}".`;
    refuseField(`${path}modifierIds`, 'modifier_count', message);
  }
  return chosen.map((modifier) => ({
    modifierId: modifier.id,
    name: modifier.name,
    nameAr: modifier.nameAr ?? null,
    priceDelta: modifier.priceDelta,
    ...stockLinkOf(modifier),
  }));
}

export const stationOutput = (branch, station) =>
  branch.stations.find(({ name }) => name === station)?.output ?? 'both';

/** A line for `line.add`, with its own copy of the names, price and tax rate. */
export function buildLine(
  menu,
  { id, itemId, qty = 1, modifierIds = [], note = null, held = false },
  path = '',
) {
  const item = findItem(menu, itemId);
  if (!item) refuseField(`${path}itemId`, 'item_unknown', `Item ${itemId} is not on sale in this branch.`);
  return {
    id,
    itemId,
    name: item.name,
    nameAr: item.nameAr ?? null,
    qty,
    unitPrice: item.price,
    modifiers: chooseModifiers(menu, item, modifierIds, path),
    note,
    held,
    tax: item.tax ? { name: item.tax.name, percent: item.tax.percent, inclusive: item.tax.inclusive } : null,
    station: item.station || null,
    output: stationOutput(menu.branch, item.station),
    ...stockLinkOf(item),
  };
}

/** What `order.open` copies from the branch, so that a later change of settings leaves the order alone. */
export const branchTerms = ({
  id,
  currency,
  serviceChargePercent,
  deliveryFee,
  cashStep,
  discountLimitPercent,
}) => ({
  branchId: id,
  currency,
  rules: { serviceChargePercent, deliveryFee, cashStep, discountLimitPercent },
});

/** The promotions running at `atMs`, as `order.promotion` takes them. */
export const runningPromotions = (menu, atMs) =>
  menu.promotions
    .filter(({ startsAt, endsAt }) => (startsAt ?? 0) <= atMs && atMs < (endsAt ?? Infinity))
    .map(({ id, name, nameAr, kind, value, buyQty, getQty, itemIds }) => ({
      id,
      name,
      nameAr: nameAr ?? null,
      kind,
      value: value ?? null,
      buyQty: buyQty ?? null,
      getQty: getQty ?? null,
      itemIds: itemIds ?? null,
    }));

/** `{currency, rate}` for a currency that the branch takes, else undefined. */
export const findExchange = (menu, currency) =>
  currency === menu.branch.currency
    ? { currency, rate: '1' }
    : menu.rates.find((exchange) => exchange.currency === currency);
