import { appendChanges } from '../changes/log.js';
import { db } from '../db/index.js';

/**
 * Outdates the cached menu of each branch that matches, and tells its terminals.
 * `match` is `{id}`, `{brandId}`, or `{}` for all. Call it in the transaction that makes the change.
 */
export async function announceMenuChange(match) {
  const changed = await db()
    .updateTable('branches')
    .set((eb) => ({ menuVersion: eb('menuVersion', '+', 1) }))
    .where((eb) => eb.and(match))
    .returning(['id', 'menuVersion'])
    .execute();
  for (const { id, menuVersion } of changed) {
    await appendChanges(id, [{ type: 'menu.changed', version: menuVersion }]);
  }
}
