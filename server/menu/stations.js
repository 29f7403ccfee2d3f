import { withinBrands } from '../branches/reach.js';
import { db } from '../db/index.js';
import { liveRows } from '../records/references.js';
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

/** The stations that live items go to. There are few, so one page holds them all. */
export async function listStations(caller, filters) {
  const data = await withinBrands(liveRows('items'), caller)
    .select('station as name')
    .distinct()
    .where('station', 'is not', null)
    .where((eb) => eb.and(filters))
    .orderBy('station')
    .execute();
  return { data, next: null };
}
