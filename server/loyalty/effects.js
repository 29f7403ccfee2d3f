import { randomUUID } from 'node:crypto';
import { refuseField } from '@cloud-pos/core/refusal';
import { sql } from 'kysely';
import { db } from '../db/index.js';

async function mainIdsByAlias(ids) {
  const aliases = await db()
    .selectFrom('customers')
    .select(['id', 'mergedInto'])
    .where('id', 'in', [...new Set(ids)])
    .execute();
  return new Map(aliases.map(({ id, mergedInto }) => [id, mergedInto]));
}

/** Adds one customer's entries in one currency. The write holds the balance's row, so tills take turns. */
async function addToBalance(entries) {
  const [{ customerId, currency }] = entries;
  const change = entries.reduce((sum, { points }) => sum + points, 0);
  const after = await db()
    .insertInto('pointBalances')
    .values({ customerId, currency, points: change })
    .onConflict((conflict) =>
      conflict
        .columns(['customerId', 'currency'])
        .doUpdateSet({ points: sql`point_balances.points + excluded.points` }),
    )
    .returning('points')
    .executeTakeFirstOrThrow();

  // Only redeeming is refused. A refund takes its points back even where they were spent already.
  let balance = after.points - change;
  for (const { points, reason } of entries) {
    if (reason === 'redeemed' && balance + points < 0) {
      refuseField(
        'points',
        'points_insufficient',
        `The customer has only ${Math.max(balance, 0)} points left.`,
      );
    }
    balance += points;
  }
}

export default async function recordPoints(effects) {
  const moves = effects.filter(({ type }) => type === 'points');
  if (moves.length === 0) return;
  const mainIds = await mainIdsByAlias(moves.map(({ customerId }) => customerId));
  const entries = moves.map(({ customerId, points, reason, order, command }) => ({
    id: randomUUID(),
    customerId: mainIds.get(customerId) ?? customerId,
    orderId: order.id,
    currency: order.currency,
    points,
    reason,
    createdAt: command.at,
  }));

  const byBalance = new Map();
  for (const entry of entries) {
    const key = `${entry.customerId} ${entry.currency}`;
    if (!byBalance.has(key)) byBalance.set(key, []);
    byBalance.get(key).push(entry);
  }
  // A fixed order keeps two branches from each waiting for a balance that the other holds.
  for (const key of [...byBalance.keys()].sort()) await addToBalance(byBalance.get(key));
  await db().insertInto('loyaltyEntries').values(entries).execute();
}
