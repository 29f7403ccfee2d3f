import { refuse } from '@cloud-pos/core/refusal';
import { requireApproval } from '../auth/approvals.js';
import { inBranch } from '../orders/execute.js';
import { commandRunner, runRequest } from '../orders/requests.js';
import { loadOrder } from '../orders/store.js';
import { now } from '../runtime.js';
import { sendRefund } from './gatewayClient.js';
import { findGateway } from './gateways.js';
import { attemptsOf, countAttempt } from './ledgers.js';
import { actorOf } from './take.js';

const STATUS_BY_VERDICT = { refunded: 'done', declined: 'failed' };

function statusAfter({ status, problem }, byHand) {
  if (!problem) return STATUS_BY_VERDICT[status];
  // A gateway cannot be removed while a refund is pending, so this one was never sent.
  return problem === 'gateway_not_set' ? 'failed' : byHand;
}

function findTender(order, tenderId) {
  for (const refund of order.refunds) {
    const tender = refund.tenders.find(({ id }) => id === tenderId);
    if (tender) return { refundId: refund.id, tender };
  }
  refuse('refund_not_found', `The order has no refund tender ${tenderId}.`);
}

/**
 * Sends a pending refund, which is also how to ask about it: the id stays the same until the gateway
 * declines it and a manager tries again. `byHand` is the status to take if the gateway gives no verdict.
 */
async function pushTender(order, tenderId, actor, byHand) {
  const attempt = await attemptsOf('refundTenders', order.id, tenderId);
  if (!attempt) return;
  const { refundId, tender } = findTender(order, tenderId);
  const { paymentId: chargeId, amount, currency } = tender;
  const refund = { id: `${tenderId}-${attempt}`, chargeId, amount, currency };
  const verdict = await sendRefund(await findGateway(order.branchId), refund);
  const status = statusAfter(verdict, byHand);
  if (!status) return;
  await inBranch(order.branchId, async (work) => {
    // A late "declined" for an earlier attempt must not free the money while a newer one is under way.
    if ((await attemptsOf('refundTenders', order.id, tenderId)) !== attempt) return;
    await commandRunner(work, order.id, actor)('refund.settle', { refundId, tenderId, status });
    if (status === 'failed') {
      work.emit({
        type: 'review',
        reason: 'refund_failed',
        orderId: order.id,
        subjectId: tenderId,
        detail: { amount, currency },
      });
    }
  });
}

export const followUpRefund = async ({ orderId, id }) => pushTender(await loadOrder(orderId), id, {});

/** `type` is refund.create or payment.return. The refund is stored first, then sent to the gateway. */
export async function giveBack(request, type) {
  const { params, body } = request;
  const order = await runRequest(request, params.id, async (run) => {
    const approvedBy = await requireApproval(request, 'refund', params.id);
    await run(type, { ...body, refundId: body.id }, { approvedBy });
  });
  const tenders = order.refunds.find(({ id }) => id === body.id)?.tenders ?? [];
  const pending = tenders.filter(({ status }) => status === 'pending');
  if (pending.length === 0) return order;
  await Promise.all(pending.map(({ id }) => pushTender(order, id, actorOf(request))));
  return loadOrder(order.id);
}

/**
 * For a gateway refund that did not go through. `retry` sends it again and `cash` pays a failed one from
 * the drawer. `done` and `failed` are a manager's word on one that the gateway stays silent about.
 */
export async function settleTender(request) {
  const { params, body } = request;
  const { tenderId, action } = body;
  const order = await runRequest(request, params.id, async (run, before, work) => {
    const approvedBy = await requireApproval(request, 'refund', params.id);
    const { refundId, tender } = findTender(before, tenderId);
    const settle = (data) => run('refund.settle', { refundId, tenderId, ...data }, { approvedBy });
    if (action === 'cash') await settle({ status: 'done', inCash: true });
    if (action === 'retry' && tender.status === 'failed') {
      await settle({ status: 'pending' });
      await countAttempt('refundTenders', before.id, tenderId);
    }
    const command = { ...actorOf(request), at: now(), approvedBy };
    const detail = { tenderId, amount: tender.amountBase, action };
    work.emit({ type: 'audit', order: before, command, action: 'refund.settle', detail });
  });
  await pushTender(
    order,
    tenderId,
    actorOf(request),
    ['done', 'failed'].includes(action) ? action : undefined,
  );
  return loadOrder(order.id);
}
