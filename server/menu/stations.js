import { db } from '../db/index.js';
import { sortKeyOf } from '../records/search.js';

/**
 * Tickets find their printer and screen by the station's name, so "grill" must not become a second station
 * beside "Grill". Returns the spelling that the account first used.
 */
export async function knownStation(typed) {
  if (!typed) return null;
  const key = sortKeyOf(typed);
  const { name } = await db()
    .insertInto('stationNames')
    .values({ key, name: typed })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
    .returning('name')
    .executeTakeFirst();
  return name;
}
