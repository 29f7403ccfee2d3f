import { refuse } from '@cloud-pos/core/refusal';
import { LRUCache } from 'lru-cache';
import { branches } from '../branches/branches.js';
import { drivers, printers, rates, tables } from '../branches/equipment.js';
import { afterCommit, currentAccountId, db } from '../db/index.js';
import { liveRows } from '../records/references.js';
import { decodeRow } from '../records/store.js';
import { perServer } from '../runtime.js';
import { categories, items, modifierGroups, taxRates } from './catalogue.js';
import { composeMenu } from './compose.js';
import { promotions } from './promotions.js';

const MAX_CACHED_ITEMS = 200_000;

const cachedMenus = perServer(
  () => new LRUCache({ maxSize: MAX_CACHED_ITEMS, sizeCalculation: (menu) => menu.items.length + 50 }),
);

async function readRecords({ id: branchId, brandId }) {
  const read = async (kind, match) => {
    const rows = liveRows(kind.table).where((eb) => eb.and(match));
    return (await rows.selectAll().orderBy('sortKey').orderBy('id').execute()).map((row) =>
      decodeRow(kind, row),
    );
  };
  return {
    brand: await db().selectFrom('brands').selectAll().where('id', '=', brandId).executeTakeFirst(),
    taxRates: await read(taxRates, {}),
    categories: await read(categories, { brandId }),
    items: await read(items, { brandId }),
    modifierGroups: await read(modifierGroups, { brandId }),
    promotions: await read(promotions, { brandId }),
    tables: await read(tables, { branchId }),
    rates: await read(rates, { branchId }),
    drivers: await read(drivers, { branchId }),
    printers: await read(printers, { branchId }),
    stockItems: await db()
      .selectFrom('stockItems')
      .select(['id', 'branchId', 'sortKey', 'archivedAt'])
      .execute(),
  };
}

const findBranch = async (id) =>
  (await db().selectFrom('branches').selectAll().where('id', '=', id).executeTakeFirst()) ??
  refuse('not_found', 'There is no such branch.');

/**
 * The branch's menu, shared between requests: never change it. It costs one query, or none for a caller
 * that already knows the branch's `menuVersion`.
 */
export async function loadMenu(branchId, knownVersion) {
  const key = `${currentAccountId()} ${branchId}`;
  const cached = cachedMenus().get(key);
  if (cached && cached.version === knownVersion) return cached;
  const branch = await findBranch(branchId);
  if (cached?.version === branch.menuVersion) return cached;
  const menu = composeMenu(decodeRow(branches, branch), await readRecords(branch));
  // A transaction that rolls back gives its version number to the next change.
  afterCommit(() => cachedMenus().set(key, menu));
  return menu;
}
