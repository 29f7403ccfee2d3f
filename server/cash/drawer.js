import { addMoveToDrawer, addToDrawer, newDrawer } from '@cloud-pos/core/drawer';
import { db } from '../db/index.js';

const sumsByCurrency = (table, cashSessionId) =>
  db()
    .selectFrom(table)
    .select(({ fn }) => ['currency', fn.sum('amount').as('amount'), fn.max('rate').as('rate')])
    .where('cashSessionId', '=', cashSessionId)
    .groupBy('currency')
    .orderBy('currency');

/** What went through a session's drawer, the branch's currency first, and a rate that each was taken at. */
export async function readDrawer({ id, currency: baseCurrency, openingFloat }) {
  const payments = await sumsByCurrency('payments', id)
    .select(({ fn }) => fn.sum('change').as('change'))
    .execute();
  const refunds = await sumsByCurrency('refundTenders', id).where('status', '=', 'done').execute();
  const moves = await sumsByCurrency('cashMoves', id).select('kind').groupBy('kind').execute();

  let currencies = newDrawer(baseCurrency, openingFloat);
  for (const { currency, amount, change } of payments) {
    currencies = addToDrawer(currencies, currency, 'sales', amount);
    currencies = addToDrawer(currencies, baseCurrency, 'change', change);
  }
  for (const { currency, amount } of refunds)
    currencies = addToDrawer(currencies, currency, 'refunds', amount);
  return {
    currencies: moves.reduce(addMoveToDrawer, currencies),
    rates: [...payments, ...refunds, ...moves],
  };
}

export const readMoves = (cashSessionId) =>
  db()
    .selectFrom('cashMoves as move')
    .leftJoin('staff', 'staff.id', 'move.staffId')
    .select(['move.id', 'kind', 'amount', 'currency', 'reason', 'move.createdAt', 'staff.name as staffName'])
    .where('cashSessionId', '=', cashSessionId)
    .orderBy('move.createdAt', 'desc')
    .execute();
