import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { rowsAsObjects } from './names.js';
import { scopedCompiler } from './scopedCompiler.js';

const Compiler = scopedCompiler(SqliteQueryCompiler);

// A JavaScript number is bound as a float, which would turn integer division into real division.
const bindable = (values) => values.map((value) => (Number.isInteger(value) ? BigInt(value) : value));

function withStatementCache(file) {
  const statements = new LRUCache({
    max: 500,
    memoMethod(text) {
      const statement = file.prepare(text);
      const columns = statement.reader && statement.raw().columns();
      return {
        reader: statement.reader,
        all: (values) => rowsAsObjects(columns, statement.all(bindable(values))),
        run: (values) => statement.run(bindable(values)),
      };
    },
  });
  return { prepare: (text) => statements.memo(text), close: () => file.close() };
}

class Driver extends SqliteDriver {
  // Taking the write lock up front means that a transaction never fails halfway for want of it.
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(
      CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }

  // SQLite has already rolled back after a full disk, and that error is the one to report.
  async rollbackTransaction(connection) {
    await super.rollbackTransaction(connection).catch((error) => {
      if (!/no transaction is active/.test(error.message)) throw error;
    });
  }
}

class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect({ sqliteFile }, { readOnly }) {
  const file = new Database(sqliteFile, { readonly: readOnly });
  if (!readOnly) file.pragma('journal_mode = WAL');
  // In WAL mode the default skips the sync on commit, and a power cut would lose sales.
  file.pragma('synchronous = FULL');
  // Savepoints keep their undo pages here.
  file.pragma('temp_store = MEMORY');
  // A checkpoint syncs twice, and copies a page once however many sales changed it. This is one per 16 MB.
  file.pragma('wal_autocheckpoint = 4000');
  const options = { database: withStatementCache(file) };
  return Object.assign(new SqliteDialect(options), {
    createDriver: () => new Driver(options),
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new Compiler(),
  });
}
