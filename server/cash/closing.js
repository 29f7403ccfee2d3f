import { businessDayOf } from '@cloud-pos/core/businessDay';
import { addToDrawer } from '@cloud-pos/core/drawer';
import { findExchange } from '@cloud-pos/core/menu';
import { MAX_AMOUNT, sum, toBase } from '@cloud-pos/core/money';
import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { db } from '../db/index.js';
import { inBranch } from '../orders/execute.js';
import { now } from '../runtime.js';
import { readDrawer } from './drawer.js';
import { detailOf, sessionRow } from './sessions.js';

const countOf = (counted, currency) => counted.find((count) => count.currency === currency)?.amount;

export function inBaseCurrency(amount, exchange, branch, field) {
  const amountBase = toBase(amount, exchange, branch.currency);
  if (Math.abs(amountBase) > MAX_AMOUNT) refuseField(field, 'amount_too_large', 'The amount is too large.');
  return amountBase;
}

const storeClosing = (session, branch, { currencies, ...closing }) =>
  db()
    .updateTable('cashSessions')
    .set({
      ...closing,
      currencies: JSON.stringify(currencies),
      businessDay: businessDayOf(closing.closedAt, branch),
    })
    .where('id', '=', session.id)
    .execute();

export async function closeUncounted(session, branch, closedAt) {
  await storeClosing(session, branch, { closedAt, currencies: (await readDrawer(session)).currencies });
}

async function compareCount(session, menu, counted) {
  const { currencies: booked, rates } = await readDrawer(session);
  // The count may find notes of a currency that no sale brought in.
  const currencies = counted
    .reduce((drawer, { currency }) => addToDrawer(drawer, currency, 'sales', 0), booked)
    .map((drawer) => {
      const amount = countOf(counted, drawer.currency);
      if (amount === undefined)
        refuse('count_missing', `The drawer also holds ${drawer.currency}, which needs a count.`);
      return { ...drawer, counted: amount, variance: amount - drawer.expected };
    });
  const varianceBase = sum(currencies, ({ currency, variance }) => {
    const exchange = findExchange(menu, currency) ?? rates.find((each) => each.currency === currency);
    if (!exchange) refuseField('counted', 'currency_not_taken', `This branch has no rate for ${currency}.`);
    return inBaseCurrency(variance, exchange, menu.branch, 'counted');
  });
  return { currencies, varianceBase };
}

/** Under the branch's lock, so that no sale slips in between the sum and the closing. A repeat changes nothing. */
export const closeSession = ({ id, branchId }, { counted, note = null }, staffId) =>
  inBranch(branchId, async ({ menu, branch }) => {
    const session = await sessionRow(id);
    if (session.closedAt === null) {
      const outcome = await compareCount(session, menu, counted);
      await storeClosing(session, branch, { ...outcome, note, closedAt: now(), closedBy: staffId });
    } else if (
      JSON.parse(session.currencies).some((each) => each.counted !== countOf(counted, each.currency))
    ) {
      refuse('session_closed', 'This session is already closed, with another count.');
    }
    return detailOf(await sessionRow(id));
  });
