import { levelOf, toThousandths } from '@cloud-pos/core/stockLevels';
import { sql } from 'kysely';
import { appendChanges } from '../changes/log.js';
import { db } from '../db/index.js';
import { preparedForRows } from '../db/prepared.js';

const stockEvent = (items) => ({
  type: 'stock.updated',
  levels: items.map((item) => ({ stockItemId: item.id, ...levelOf(item) })),
});

const changeLevels = preparedForRows((changes) => {
  const cases = changes.map(({ id, thousandths }) => sql`when ${id} then cast(${thousandths} as bigint)`);
  return db()
    .updateTable('stockItems')
    .set({ onHandThousandths: sql`on_hand_thousandths + case id ${sql.join(cases, sql` `)} end` })
    .where('branchId', '=', changes[0].branchId)
    .where(
      'id',
      'in',
      changes.map(({ id }) => id),
    )
    .returning(['id', 'onHandThousandths', 'reorderLevel']);
});
const insertMovements = preparedForRows((rows) => db().insertInto('stockMovements').values(rows));

/** Adds movements to the ledger and to the levels, under the branch's lock. Those of unknown items are left out. */
export async function recordMovements(work, movements) {
  const changes = new Map();
  for (const { stockItemId, qty } of movements) {
    changes.set(stockItemId, (changes.get(stockItemId) ?? 0) + toThousandths(qty));
  }
  const branchId = work.branch.id;
  const items = await changeLevels([...changes].map(([id, thousandths]) => ({ id, thousandths, branchId })));
  if (items.length === 0) return;

  const known = new Set(items.map(({ id }) => id));
  const rows = movements
    .filter(({ stockItemId }) => known.has(stockItemId))
    .map((movement) => ({ branchId, ...movement }));
  await insertMovements(rows);
  work.announce(stockEvent(items));
}

/** A new reorder level can raise or clear the low flag on the tills. */
export async function announceReorderLevel({ id, branchId, reorderLevel }) {
  // Appending nothing takes the branch's lock, so that no sale comes between the reading and the event.
  await appendChanges(branchId, []);
  const stored = await db()
    .selectFrom('stockItems')
    .select('onHandThousandths')
    .where('id', '=', id)
    .executeTakeFirst();
  await appendChanges(branchId, [stockEvent([{ ...stored, id, reorderLevel }])]);
}
