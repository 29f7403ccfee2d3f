import { sql } from 'kysely';
import { db } from '../db/index.js';
import { preparedForRows } from '../db/prepared.js';
import { tally } from './tally.js';

const ADD_UP = {
  count: sql`sales_totals.count + excluded.count`,
  amount: sql`sales_totals.amount + excluded.amount`,
};

const addToTotals = preparedForRows((rows) =>
  db()
    .insertInto('salesTotals')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['branchId', 'dimension', 'period', 'key']).doUpdateSet(ADD_UP),
    ),
);

export default function rollUpSales(effects, { branch }) {
  return addToTotals(tally(effects, branch));
}
