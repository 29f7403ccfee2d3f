import { PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { rowsAsObjects } from './names.js';
import { scopedCompiler } from './scopedCompiler.js';

const Compiler = scopedCompiler(PostgresQueryCompiler);
const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 400;
const { INT8, NUMERIC } = pg.types.builtins;

function parseNumber(text) {
  const number = Number(text);
  if (Math.abs(number) > Number.MAX_SAFE_INTEGER) throw new RangeError(`${text} is too large to be exact.`);
  return number;
}

const types = {
  getTypeParser: (oid) => (oid === INT8 || oid === NUMERIC ? parseNumber : pg.types.getTypeParser(oid)),
};

const statementNames = new Map();

/** A named statement is parsed and planned once per connection. Long lists vary too much to be worth it. */
function statementName(text, values) {
  const isWorthNaming = values.length > 0 && values.length <= MAX_PREPARED_PARAMETERS;
  if (isWorthNaming && !statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

function withPreparedStatements(client) {
  return {
    release: () => client.release(),
    async query(text, values) {
      const name = statementName(text, values);
      const { command, rowCount, fields, rows } = await client.query({
        name,
        text,
        values,
        rowMode: 'array',
      });
      return { command, rowCount, rows: rowsAsObjects(fields, rows) };
    },
  };
}

export function postgresDialect({ databaseUrl, databasePoolSize }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    types,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A machine that freezes or loses power inside a sale would otherwise keep its branch locked for hours.
    onConnect: (client) => client.query("set idle_in_transaction_session_timeout = '20s'"),
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const dialect = new PostgresDialect({
    pool: { connect: async () => withPreparedStatements(await pool.connect()), end: () => pool.end() },
  });
  return Object.assign(dialect, { createQueryCompiler: () => new Compiler() });
}
