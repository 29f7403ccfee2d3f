import { appendChanges } from '../changes/log.js';
import { db, transaction } from '../db/index.js';

export const setSoldOut = (branchId, itemId, soldOut) =>
  transaction(async () => {
    await appendChanges(branchId, [{ type: 'item.soldOut', itemId, soldOut }]);
    const change = soldOut
      ? db()
          .insertInto('soldOutItems')
          .values({ branchId, itemId })
          .onConflict((conflict) => conflict.doNothing())
      : db()
          .deleteFrom('soldOutItems')
          .where((eb) => eb.and({ branchId, itemId }));
    await change.execute();
  });
