import { refuse } from '@cloud-pos/core/refusal';
import { Migrator, sql } from 'kysely';
import { importFolder } from '../subjects.js';
import { acrossAccounts, db, isPostgres } from './index.js';
import { toSqlName } from './names.js';

// Text compares byte by byte on both engines, so that order and paging agree.
const COLUMN_TYPES = {
  sqlite: { text: 'text', json: 'text', integer: 'integer', boolean: 'integer', bytes: 'blob' },
  postgres: {
    text: 'text collate "C"',
    json: 'text',
    integer: 'bigint',
    boolean: 'smallint',
    bytes: 'bytea',
  },
};

/** A column is declared as 'text', 'text?' (may be null) or 'integer=0' (has a default). */
function columnArguments([name, declaration]) {
  const [, kind, nullable, fallback] = /^(\w+)(\?)?(?:=(.*))?$/.exec(declaration);
  const type = COLUMN_TYPES[isPostgres() ? 'postgres' : 'sqlite'][kind];
  if (!type) throw new Error(`Column ${name} has the unknown type ${kind}.`);
  const constrain = (column) => {
    const checked = nullable ? column : column.notNull();
    return fallback === undefined ? checked : checked.defaultTo(sql.raw(fallback));
  };
  return [name, sql.raw(type), constrain];
}

/** What a migration's `up` receives. Keys and indexes start with account_id unless marked `global`. */
function migrationTools(handle) {
  async function createIndex(table, columns, { unique = false, global = false, where } = {}) {
    let index = handle.schema
      .createIndex([table, ...columns].map(toSqlName).join('_').slice(0, 63))
      .on(table)
      .columns(global ? columns : ['accountId', ...columns]);
    if (unique) index = index.unique();
    if (where) index = index.where(sql.raw(where));
    await index.execute();
  }

  async function createTable(table, columns, options = {}) {
    const { primaryKey = ['id'], indexes = [], unique = [], global = false, clustered = false } = options;
    let builder = handle.schema.createTable(table);
    for (const column of Object.entries(global ? columns : { accountId: 'text', ...columns })) {
      builder = builder.addColumn(...columnArguments(column));
    }
    builder = builder.addPrimaryKeyConstraint(
      `${table}Key`,
      global ? primaryKey : ['accountId', ...primaryKey],
    );
    // SQLite keeps a clustered table's rows in key order, which suits narrow rows that are read in ranges.
    const layout = clustered ? sql`strict, without rowid` : sql`strict`;
    await (isPostgres() ? builder : builder.modifyEnd(layout)).execute();
    for (const indexed of indexes) await createIndex(table, indexed, { global });
    for (const indexed of unique) await createIndex(table, indexed, { global, unique: true });
  }

  async function addColumns(table, columns) {
    for (const column of Object.entries(columns)) {
      await handle.schema
        .alterTable(table)
        .addColumn(...columnArguments(column))
        .execute();
    }
  }

  return { createTable, createIndex, addColumns };
}

async function getMigrations() {
  const modules = await importFolder(new URL('migrations/', import.meta.url));
  return Object.fromEntries(
    modules.map(({ fileName, up }) => [
      fileName.slice(0, -3),
      { up: (handle) => up(migrationTools(handle)) },
    ]),
  );
}

export async function migrate() {
  const migrator = new Migrator({ db: db(), provider: { getMigrations }, allowUnorderedMigrations: true });
  const { error } = await acrossAccounts(() => migrator.migrateToLatest());
  if (/corrupted migrations/.test(error?.message)) {
    refuse(
      'database_too_new',
      'This database was written by a newer version of cloud-pos. Upgrade to use it.',
    );
  }
  if (error) throw error;
}
