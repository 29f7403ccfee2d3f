const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));
const pickAll = (records, fields) => records.map((record) => pick(record, fields));

const NAMED = ['id', 'name', 'nameAr'];
const BRANCH_FIELDS = [
  ...[
    'id',
    'brandId',
    'name',
    'currency',
    'timezone',
    'dayStartHour',
    'address',
    'taxNumber',
    'phoneCountry',
  ],
  'serviceChargePercent',
  'deliveryFee',
  'cashStep',
  'discountLimitPercent',
  'hasGateway',
  'stations',
  'archivedAt',
];
const PROMOTION_FIELDS = [...NAMED, 'kind', 'value', 'buyQty', 'getQty', 'startsAt', 'endsAt', 'itemIds'];
const PRINTER_FIELDS = [
  'id',
  'name',
  'ip',
  'port',
  'role',
  'station',
  'widthDots',
  'language',
  'protocol',
  'labelWidthMm',
  'labelHeightMm',
  'drawer',
  'buzzer',
];

const settingsIn = (branch, record) =>
  record.branchSettings.find(({ branchId }) => branchId === branch.id) ?? {};

/** A link to another branch's stock item is followed to this branch's stock item of the same name. */
function stockLinker(branch, stockItems) {
  const own = stockItems.filter(({ branchId, archivedAt }) => branchId === branch.id && !archivedAt);
  const ownByName = new Map(own.map(({ id, sortKey }) => [sortKey, id]));
  const names = new Map(stockItems.map(({ id, sortKey }) => [id, sortKey]));
  return (record) => ({
    stockItemId:
      ownByName.get(names.get(settingsIn(branch, record).stockItemId ?? record.stockItemId)) ?? null,
    stockQtyPerUnit: record.stockQtyPerUnit,
  });
}

function groupsIn(branch, groups, stockLinkOf) {
  return groups.map((group) => ({
    ...pick(group, [...NAMED, 'min', 'max']),
    modifiers: group.modifiers.flatMap((modifier) => {
      const holdsHere = group.currency === branch.currency || modifier.priceDelta === 0;
      const priceDelta = settingsIn(branch, modifier).priceDelta ?? (holdsHere ? modifier.priceDelta : null);
      return priceDelta === null ? [] : { ...pick(modifier, NAMED), priceDelta, ...stockLinkOf(modifier) };
    }),
  }));
}

/** An item is on sale where it has a price in the branch's currency and its required choices can be made. */
function itemsIn(branch, { items, categories, taxRates }, groups, stockLinkOf) {
  const taxes = new Map(taxRates.map((tax) => [tax.id, pick(tax, ['id', 'name', 'percent', 'inclusive'])]));
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  const placeOf = new Map(categories.map(({ id }, place) => [id, place]));
  return items
    .toSorted((a, b) => placeOf.get(a.categoryId) - placeOf.get(b.categoryId) || a.sort - b.sort)
    .flatMap((item) => {
      const own = settingsIn(branch, item);
      const price = own.price ?? (item.currency === branch.currency ? item.price : null);
      const choices = item.modifierGroupIds.flatMap((id) => groupsById.get(id) ?? []);
      const canBeChosen = choices.every(({ modifiers, min }) => modifiers.length >= min);
      if (!item.active || own.available === false || price === null || !canBeChosen) return [];
      return {
        ...pick(item, [...NAMED, 'categoryId', 'station', 'barcode', 'imageUrl']),
        price,
        tax: taxes.get(own.taxRateId ?? item.taxRateId) ?? null,
        modifierGroupIds: choices.filter(({ modifiers }) => modifiers.length > 0).map(({ id }) => id),
        ...stockLinkOf(item),
      };
    });
}

const runsIn = (branch) => (promotion) =>
  promotion.active &&
  (promotion.branchIds?.includes(branch.id) ?? true) &&
  (promotion.currency ?? branch.currency) === branch.currency;

/** Everything that a terminal in this branch needs in order to sell, from the account's live records. */
export function composeMenu(branch, records) {
  const stockLinkOf = stockLinker(branch, records.stockItems);
  const modifierGroups = groupsIn(branch, records.modifierGroups, stockLinkOf);
  return {
    version: branch.menuVersion,
    branch: pick(branch, BRANCH_FIELDS),
    brand: pick(records.brand, [...NAMED, 'logoUrl']),
    categories: pickAll(records.categories, [...NAMED, 'sort', 'icon']),
    items: itemsIn(branch, records, modifierGroups, stockLinkOf),
    modifierGroups,
    promotions: pickAll(records.promotions.filter(runsIn(branch)), PROMOTION_FIELDS),
    tables: pickAll(records.tables, ['id', 'label', 'seats', 'x', 'y']),
    rates: pickAll(records.rates, ['currency', 'rate']),
    drivers: pickAll(records.drivers, ['id', 'name']),
    printers: records.printers.map((printer) => ({
      ...pick(printer, PRINTER_FIELDS),
      backupPrinterId: records.printers.find(({ id }) => id === printer.backupPrinterId)?.id ?? null,
    })),
  };
}
