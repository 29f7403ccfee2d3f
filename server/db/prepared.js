import { perServer } from '../runtime.js';
import { currentAccountId, db, inAccount } from './index.js';
import { EVERY_ACCOUNT } from './scopedCompiler.js';

// Building and compiling a query costs more than running it, so those that every sale makes are compiled once.
// They pass through the same compiler as any other, with a slot where the account goes.

const ROWS_PER_STATEMENT = 50;

class Slot {
  constructor(read) {
    this.read = read;
  }
}

const ACCOUNT_SLOT = new Slot(() => {
  const accountId = currentAccountId();
  if (typeof accountId !== 'string') throw new Error('This query has no account: use inAccount().');
  return accountId;
});

const slotsLike = (sample, rowOf) =>
  Object.fromEntries(Object.keys(sample).map((key) => [key, new Slot((input) => rowOf(input)[key])]));

function valueFor(parameter, input) {
  const value = parameter instanceof Slot ? parameter.read(input) : parameter;
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

function compiledByShape(scope) {
  const queries = perServer(() => new Map());
  return async (shape, build, input) => {
    const known = queries();
    if (!known.has(shape))
      known.set(
        shape,
        inAccount(scope, () => build().compile()),
      );
    const { sql, query, queryId, parameters: slots } = known.get(shape);
    const parameters = slots.map((each) => valueFor(each, input));
    const { rows, answer } = await db().executeQuery({ sql, query, queryId, parameters, isPipelined: true });
    // Nothing waits for a write that returns no rows: if it fails, its transaction does.
    return answer && (query.kind === 'SelectQueryNode' || query.returning) ? (await answer).rows : rows;
  };
}

/**
 * `build(slots)` makes a query from placeholders, and must not look inside them.
 * Returns `run(values)`, which gives the rows. `acrossAccounts` leaves the query unscoped.
 */
export function prepared(build, { acrossAccounts = false } = {}) {
  const execute = compiledByShape(acrossAccounts ? EVERY_ACCOUNT : ACCOUNT_SLOT);
  return (values) => {
    const withSlots = () => build(slotsLike(values, (input) => input));
    return execute(Object.keys(values).join(), withSlots, values);
  };
}

/**
 * The same for a statement over a list of rows with the same keys, which is sent in bounded parts.
 * Returns `run(rows)`, which gives the rows that came back.
 */
export function preparedForRows(build) {
  const execute = compiledByShape(ACCOUNT_SLOT);
  return async (allRows) => {
    const returned = [];
    for (let start = 0; start < allRows.length; start += ROWS_PER_STATEMENT) {
      const rows = allRows.slice(start, start + ROWS_PER_STATEMENT);
      const withSlots = () => build(rows.map((_, index) => slotsLike(rows[0], (input) => input[index])));
      returned.push(...(await execute(`${rows.length} ${Object.keys(rows[0])}`, withSlots, rows)));
    }
    return returned;
  };
}
