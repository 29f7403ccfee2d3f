import { sql } from 'kysely';
import { acrossAccounts, db, inAccount } from '../db/index.js';
import { inBranch } from '../orders/execute.js';
import { openReviews } from '../review/reviews.js';
import { now, runtime } from '../runtime.js';
import { followUpCharge } from './charges.js';
import { attemptsOf, checkAgainAt } from './ledgers.js';
import { followUpRefund } from './refunds.js';

const EVERY_MS = 5000;
const MAX_WAIT_MS = 10 * 60_000;
const TELL_MANAGER_AFTER_MS = 5 * 60_000;
const ROWS_PER_RUN = 50;

const LEDGERS = [
  { table: 'payments', followUp: followUpCharge, reason: 'payment_unconfirmed' },
  { table: 'refundTenders', followUp: followUpRefund, reason: 'refund_unconfirmed' },
];

const tellManager = ({ table, reason }, { branchId, orderId, id: subjectId, amount, currency }) =>
  inBranch(branchId, async (work) => {
    if (!(await attemptsOf(table, orderId, subjectId))) return;
    const told = openReviews(branchId)
      .select('id')
      .where((eb) => eb.and({ orderId, subjectId, reason }));
    if (await told.executeTakeFirst()) return;
    work.emit({ type: 'review', reason, orderId, subjectId, detail: { amount, currency } });
  });

async function check(ledger, row) {
  const ageMs = now() - row.createdAt;
  // Put off first, so that a row which keeps failing cannot crowd out the others.
  await checkAgainAt(ledger.table, row, now() + Math.min(Math.round(ageMs / 4), MAX_WAIT_MS));
  await ledger.followUp(row);
  if (ageMs > TELL_MANAGER_AFTER_MS) await tellManager(ledger, row);
}

async function checkLedger(ledger) {
  const rows = await acrossAccounts(() =>
    db()
      .selectFrom(ledger.table)
      .selectAll()
      // A literal, because a partial index cannot serve a bound value.
      .where('status', '=', sql.lit('pending'))
      .where('nextCheckAt', '<=', now())
      .orderBy('nextCheckAt')
      .limit(ROWS_PER_RUN)
      .execute(),
  );
  const report = (error) => runtime().log.error({ err: error }, 'A gateway follow-up failed');
  await Promise.all(rows.map((row) => inAccount(row.accountId, () => check(ledger, row)).catch(report)));
}

export const jobs = [
  { name: 'payments.followUp', everyMs: EVERY_MS, run: () => Promise.all(LEDGERS.map(checkLedger)) },
];
