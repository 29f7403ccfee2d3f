import { rowsAsObjects } from './names.js';

const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 400;

const namedStatements = new Map();

/** A named statement is parsed and planned once per connection. Long lists vary too much to be worth it. */
function statementFor(text, values) {
  const isWorthNaming = values.length > 0 && values.length <= MAX_PREPARED_PARAMETERS;
  if (isWorthNaming && !namedStatements.has(text) && namedStatements.size < MAX_PREPARED_STATEMENTS) {
    // On each call pg copies a statement's own properties, slowly, and leaves inherited ones alone.
    namedStatements.set(text, Object.create({ name: `s${namedStatements.size}`, text, rowMode: 'array' }));
  }
  return namedStatements.get(text) ?? { text, rowMode: 'array' };
}

const ignore = () => {};

/**
 * Kysely's view of one pooled connection. Statements are pipelined: those made in one turn of the event loop
 * leave in one write, and PostgreSQL runs them in order.
 */
export class PostgresConnection {
  #client;
  #unconfirmed = null;

  constructor(client) {
    this.#client = client;
  }

  /**
   * Inside a transaction a query marked `isPipelined` returns at once, with a promise of its result as `answer`.
   * If it fails, so does every later statement, the commit included, with its error.
   */
  async executeQuery({ sql, parameters, isPipelined }) {
    const answer = this.#send(sql, parameters);
    if (!this.#unconfirmed) return answer;
    const confirmed = this.#unconfirmed.then(() => answer);
    answer.catch(ignore);
    if (!isPipelined) {
      // The caller hears of any failure now, and may go back to a savepoint.
      this.#unconfirmed = Promise.resolve();
      return confirmed;
    }
    this.#unconfirmed = confirmed;
    confirmed.catch(ignore);
    return { rows: [], answer: confirmed };
  }

  begin(statement) {
    this.#unconfirmed = this.#send(statement, []);
    this.#unconfirmed.catch(ignore);
  }

  async commit() {
    const { command } = await this.executeQuery({ sql: 'commit', parameters: [] });
    this.#unconfirmed = null;
    if (command !== 'COMMIT')
      throw new Error('PostgreSQL rolled the transaction back: a statement had failed.');
  }

  async rollBack() {
    // The error that led here is the one to report. A connection that cannot roll back is not used again.
    await this.#send('rollback', []).then(() => (this.#unconfirmed = null), ignore);
  }

  release() {
    this.#client.release(this.#unconfirmed !== null);
  }

  #send(text, values) {
    const { stream } = this.#client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return new Promise((resolve, reject) => {
      this.#client.query(statementFor(text, values), values, (error, result) => {
        if (error) return reject(error);
        const { command, rowCount, fields, rows } = result;
        return resolve({
          command,
          numAffectedRows: BigInt(rowCount ?? 0),
          rows: rowsAsObjects(fields, rows),
        });
      });
    });
  }
}
