import { sql } from 'kysely';
import { db } from '../db/index.js';
import { tally } from './tally.js';

const ROWS_PER_STATEMENT = 2000;
const ADD_UP = {
  count: sql`sales_totals.count + excluded.count`,
  amount: sql`sales_totals.amount + excluded.amount`,
};

export default async function rollUpSales(effects, { branch }) {
  const rows = tally(effects, branch);
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db()
      .insertInto('salesTotals')
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflict((conflict) =>
        conflict.columns(['branchId', 'dimension', 'period', 'key']).doUpdateSet(ADD_UP),
      )
      .execute();
  }
}
