import { appendChanges } from '../changes/log.js';
import { db } from '../db/index.js';

/**
 * Outdates the cached menu of each branch that matches, and tells its terminals.
 * `match` is `{id}` (one or a list), `{brandId}`, or `{}` for all. Call it in the change's transaction.
 */
export async function announceMenuChange(match) {
  const changed = await db()
    .updateTable('branches')
    .set((eb) => ({ menuVersion: eb('menuVersion', '+', 1) }))
    .where((eb) => eb.and(Object.entries(match).map(([column, ids]) => eb(column, 'in', [ids].flat()))))
    .returning(['id', 'menuVersion'])
    .execute();
  for (const { id, menuVersion } of changed) {
    await appendChanges(id, [{ type: 'menu.changed', version: menuVersion }]);
  }
}
