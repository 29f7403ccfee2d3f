import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { db } from '../db/index.js';

export const liveRows = (table) => db().selectFrom(table).where(`${table}.archivedAt`, 'is', null);

/** Says that the field at `path` holds ids of live rows in `table` that have the values in `match`. */
export const reference = (path, table, ids, match = {}) => ({
  path,
  table,
  ids: [ids].flat().filter(Boolean),
  match,
});

const keyOf = ({ table, match }, id) => JSON.stringify([table, match, id]);

/** Checks the references that a change adds. One that was already stored may since have been archived. */
export async function checkReferences(references, storedReferences = []) {
  const known = new Set(storedReferences.flatMap((each) => each.ids.map((id) => keyOf(each, id))));
  for (const each of references) {
    const ids = each.ids.filter((id) => !known.has(keyOf(each, id)));
    if (ids.length === 0) continue;
    const found = await liveRows(each.table)
      .select('id')
      .where('id', 'in', ids)
      .where((eb) => eb.and(each.match))
      .execute();
    if (found.length < new Set(ids).size) {
      refuseField(
        each.path,
        'reference_unknown',
        `${each.path} names a record that is missing or belongs elsewhere.`,
      );
    }
    for (const id of ids) known.add(keyOf(each, id));
  }
}

/** Refuses a second live row with the values in `match`. */
export async function requireUnique(table, { id }, match, path, code = 'duplicate') {
  const twin = await liveRows(table)
    .select('id')
    .where((eb) => eb.and(match))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (twin) refuseField(path, code, `That ${path} is already in use.`);
}

/** Refuses to archive a record while `users`, a select of named rows, finds any. */
export async function requireUnused(users, what) {
  const user = await users.select('name').limit(1).executeTakeFirst();
  if (user) refuse('in_use', `The ${what} "${user.name}" still uses this. Change or remove that first.`);
}
