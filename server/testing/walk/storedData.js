import { acrossAccounts, db, transaction } from '../../db/index.js';

// Any request, even a refused one, may note that its token was used.
const USE_COLUMNS = ['usedAt', 'expiresAt', 'lastSeenAt'];
const comparable = (row) =>
  JSON.stringify(row, (key, value) => (USE_COLUMNS.includes(key) ? undefined : value));
const textOf = (rows) => rows.map(comparable).sort().join('\n');

/** Remembers everything in the database, to see later what has changed and to put it back. */
export async function rememberData(server) {
  const everywhere = (work) => server.run(() => acrossAccounts(() => transaction(work)));
  const read = (table) => db().selectFrom(table).selectAll().execute();
  const remembered = await everywhere(async () => {
    const tables = [];
    for (const { name } of await db().introspection.getTables()) {
      const rows = await read(name);
      tables.push({ name, rows, text: textOf(rows) });
    }
    return tables;
  });

  /** Undoes every change, and returns the rows that were added, changed or removed as `[{table, text}]`. */
  const undoChanges = () =>
    everywhere(async () => {
      const changes = [];
      for (const { name, rows, text } of remembered) {
        const current = textOf(await read(name));
        if (current === text) continue;
        const [before, after] = [text, current].map((each) => new Set(each.split('\n')));
        const differing = [...before, ...after].filter((row) => row && before.has(row) !== after.has(row));
        if (name !== 'attempts') changes.push(...differing.map((row) => ({ table: name, text: row })));
        await db().deleteFrom(name).execute();
        if (rows.length > 0) await db().insertInto(name).values(rows).execute();
      }
      return changes;
    });

  return { undoChanges };
}
