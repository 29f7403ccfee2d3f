import { randomUUID } from 'node:crypto';
import { fromThousandths, toThousandths } from '@cloud-pos/core/stockLevels';
import { db } from '../db/index.js';
import { inBranch } from '../orders/execute.js';
import { requireSameRequest } from '../orders/requests.js';
import { now } from '../runtime.js';
import { recordMovements } from './movements.js';

async function changeInThousandths(stockItemId, { kind, qty, onHand }) {
  if (kind !== 'adjust') return toThousandths(qty) * (kind === 'waste' ? -1 : 1);
  const item = await db()
    .selectFrom('stockItems')
    .select('onHandThousandths')
    .where('id', '=', stockItemId)
    .executeTakeFirstOrThrow();
  return toThousandths(onHand) - item.onHandThousandths;
}

/** Records a delivery, waste or a count, once per `entry.id`. */
export function enterStock(item, entry, { staffId, requestHash, syncedToErp }) {
  const { id = randomUUID(), kind, note = null } = entry;
  return inBranch(item.branchId, async (work) => {
    const earlier = await db()
      .selectFrom('stockMovements')
      .select('requestHash')
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier) return requireSameRequest(earlier.requestHash, requestHash);
    const qty = fromThousandths(await changeInThousandths(item.id, entry));
    await recordMovements(work, [
      { id, stockItemId: item.id, kind, qty, note, staffId, requestHash, syncedToErp, createdAt: now() },
    ]);
  });
}
