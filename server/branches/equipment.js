import { parsePhone } from '@cloud-pos/core/phone';
import {
  driverSchema,
  printerSchema,
  rateSchema,
  stockItemSchema,
  tableSchema,
} from '@cloud-pos/core/records/branches';
import { levelOf } from '@cloud-pos/core/stockLevels';
import { refuseField } from '@cloud-pos/core/refusal';
import { db } from '../db/index.js';
import { knownStation } from '../menu/stations.js';
import { liveRows, reference, requireUnique } from '../records/references.js';
import { sortKeyOf } from '../records/search.js';
import { withinReach } from './reach.js';
import { announceReorderLevel } from '../stock/movements.js';

const TABLES_PER_ROW = 6;

const branchReference = ({ branchId }) => reference('branchId', 'branches', branchId);
const findBranch = (id) => db().selectFrom('branches').selectAll().where('id', '=', id).executeTakeFirst();

const inBranch = {
  parent: 'branchId',
  read: { right: 'menu.view' },
  reach: withinReach,
  references: (record) => [branchReference(record)],
  menus: ({ branchId }) => ({ id: branchId }),
};

async function firstFreePlace(branchId) {
  const placed = await liveRows('diningTables').select(['x', 'y']).where('branchId', '=', branchId).execute();
  const taken = new Set(placed.map(({ x, y }) => `${x},${y}`));
  for (let place = 0; ; place += 1) {
    const [x, y] = [place % TABLES_PER_ROW, Math.floor(place / TABLES_PER_ROW)];
    if (!taken.has(`${x},${y}`)) return { x, y };
  }
}

export const tables = {
  ...inBranch,
  path: '/tables',
  table: 'diningTables',
  noun: 'table',
  schema: tableSchema,
  write: { right: 'tables.edit' },
  searchTexts: ({ label }) => [label],
  sortText: ({ label }) => label,
  async prepare(table) {
    const { branchId, label, x, y } = table;
    await requireUnique('diningTables', table, { branchId, sortKey: sortKeyOf(label) }, 'label');
    return x === null || y === null ? { ...table, ...(await firstFreePlace(branchId)) } : table;
  },
};

export const rates = {
  ...inBranch,
  path: '/rates',
  table: 'currencyRates',
  noun: 'currency rate',
  schema: rateSchema,
  write: { right: 'rates.edit' },
  searchTexts: ({ currency }) => [currency],
  sortText: ({ currency }) => currency,
  async prepare(rate) {
    const { branchId, currency } = rate;
    if (currency === (await findBranch(branchId)).currency) {
      refuseField('currency', 'currency_is_base', `${currency} is this branch's own currency.`);
    }
    await requireUnique('currencyRates', rate, { branchId, currency }, 'currency');
  },
};

export const drivers = {
  ...inBranch,
  path: '/drivers',
  table: 'drivers',
  noun: 'driver',
  schema: driverSchema,
  read: { right: 'deliveries.dispatch' },
  write: { right: 'drivers.edit' },
  async prepare(driver) {
    if (!driver.phone) return driver;
    const phone = parsePhone(driver.phone, (await findBranch(driver.branchId)).phoneCountry);
    if (!phone)
      refuseField('phone', 'phone_invalid', 'That is not a phone number. Try it with its country code.');
    return { ...driver, phone };
  },
};

export const printers = {
  ...inBranch,
  path: '/printers',
  table: 'printers',
  noun: 'printer',
  schema: printerSchema,
  write: { right: 'printers.edit' },
  booleans: ['drawer'],
  references: (printer) => [
    branchReference(printer),
    reference('backupPrinterId', 'printers', printer.backupPrinterId, { branchId: printer.branchId }),
  ],
  async prepare(printer) {
    if (printer.backupPrinterId === printer.id) {
      refuseField('backupPrinterId', 'backup_is_self', 'A printer cannot be its own backup.');
    }
    return { ...printer, station: await knownStation(printer.station) };
  },
};

export const stockItems = {
  ...inBranch,
  path: '/stock-items',
  table: 'stockItems',
  noun: 'stock item',
  schema: stockItemSchema,
  read: { right: 'stock.manage' },
  write: { right: 'stock.manage' },
  searchTexts: ({ name, nameAr, erpCode }) => [name, nameAr, erpCode],
  // Other branches follow a stock link by its name, so a new name can change their menus too.
  menus: ({ branchId, name }, stored) => (stored && stored.name !== name ? {} : { id: branchId }),
  hidden: ['onHandThousandths'],
  present: (item) => ({ ...item, ...levelOf(item) }),
  async prepare(item) {
    const { branchId } = item;
    await requireUnique('stockItems', item, { branchId, sortKey: sortKeyOf(item.name) }, 'name');
    await announceReorderLevel(item);
    return item;
  },
};
