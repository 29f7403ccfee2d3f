import { levelOf } from '@cloud-pos/core/stockLevels';
import { db } from '../db/index.js';
import { liveRows } from '../records/references.js';

export async function snapshot(branchId) {
  const soldOut = await db()
    .selectFrom('soldOutItems')
    .select('itemId')
    .where('branchId', '=', branchId)
    .execute();
  const items = await liveRows('stockItems')
    .select(['id', 'onHandThousandths', 'reorderLevel'])
    .where('branchId', '=', branchId)
    .execute();
  const low = items.map((item) => ({ id: item.id, ...levelOf(item) })).filter((level) => level.low);
  return {
    soldOut: Object.fromEntries(soldOut.map(({ itemId }) => [itemId, true])),
    lowStock: Object.fromEntries(low.map(({ id, onHand }) => [id, onHand])),
  };
}
