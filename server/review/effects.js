import { addReviews, announceOpenCount, closeReviews } from './reviews.js';

/** The entries about an order that this effect leaves nothing to do for. */
function curedBy({ type, order, command, payment, tender }) {
  if (type === 'refund' && order.refundDue === 0) return { reasons: ['overpaid', 'paid_after_void'] };
  if (type === 'payment' && command.type === 'payment.settle' && payment.status !== 'pending') {
    return { reasons: ['payment_unconfirmed'], subjectId: payment.id };
  }
  if (type === 'refund.settled' && tender.status !== 'pending') {
    const reasons = ['refund_unconfirmed', ...(tender.status === 'done' ? ['refund_failed'] : [])];
    return { reasons, subjectId: tender.id };
  }
  return null;
}

export default async function keepReviews(effects, work) {
  let closedCount = 0;
  for (const effect of effects) {
    const cured = curedBy(effect);
    if (!cured) continue;
    const { reasons, ...subject } = cured;
    const filter = (eb) =>
      eb.and([eb.and({ orderId: effect.order.id, ...subject }), eb('reason', 'in', reasons)]);
    const { approvedBy, staffId } = effect.command;
    const outcome = { resolution: 'settled', resolvedBy: approvedBy ?? staffId };
    closedCount += await closeReviews(work.branch.id, filter, outcome);
  }
  const raised = effects.filter(({ type }) => type === 'review');
  if (raised.length > 0) await addReviews(work.branch.id, raised);
  if (closedCount + raised.length > 0) await announceOpenCount(work);
}
