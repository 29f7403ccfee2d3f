import { QUEUED_ORDER_COMMANDS } from '@cloud-pos/core/orders/schemas';
import { refuse } from '@cloud-pos/core/refusal';
import { inBranch } from '../orders/execute.js';
import { attachCash } from '../payments/ledgers.js';
import { announceOpenCount, closeReviews, openReviews } from './reviews.js';

/** Whether the entry holds an order's command that was set aside, and so can be tried again. */
export const canBeApplied = ({ command }) =>
  typeof command?.type === 'string' && Object.hasOwn(QUEUED_ORDER_COMMANDS, command.type);

async function applyEntry(work, detail) {
  if (!canBeApplied(detail)) refuse('review_not_applicable', 'This entry holds no change to apply.');
  const { id, type, v, at, staffId, terminalId, orderId, data, canPrint, usesReference } = detail.command;
  const baseVersion = Number(detail.command.baseVersion) || 0;
  // With `canPrint` its tickets stay that terminal's own, so no other till prints them a second time.
  const flags = { canPrint: canPrint === true, usesReference: usesReference === true };
  const orders = await work.applyQueued({
    id,
    type,
    v,
    at,
    staffId,
    terminalId,
    orderId,
    baseVersion,
    data,
    ...flags,
  });
  if (type !== 'payment.cash') return;
  for (const order of orders) {
    const payment = order.payments.find((each) => each.id === data.paymentId);
    if (payment) await attachCash(orderId, order, payment);
  }
}

/** Closes entries. With `apply`, their commands are first applied in order: all of them, or none. */
export const resolveReviews = ({ staffId }, { branchId, ids, action, note }) =>
  inBranch(branchId, async (work) => {
    if (action === 'apply') {
      const entries = openReviews(branchId).select('detail').where('id', 'in', ids).orderBy('position');
      for (const { detail } of await entries.execute()) await applyEntry(work, JSON.parse(detail));
    }
    const outcome = { resolution: action === 'apply' ? 'applied' : 'dismissed', resolvedBy: staffId, note };
    const resolved = await closeReviews(branchId, (eb) => eb('id', 'in', ids), outcome);
    if (resolved > 0) await announceOpenCount(work);
    return { resolved };
  });
