import { randomUUID } from 'node:crypto';
import { isReceived, wantedLines } from '@cloud-pos/core/orders/model';
import { refuseField } from '@cloud-pos/core/refusal';
import { findOrCreateCustomer } from '../customers/customers.js';
import { db } from '../db/index.js';
import { isUniqueViolation } from '../db/outage.js';
import { inBranch } from '../orders/execute.js';
import { openOrder } from '../orders/place.js';
import { commandRunner } from '../orders/requests.js';
import { orderOf } from '../orders/store.js';

async function findByReference(webhook, externalRef) {
  const row = await db()
    .selectFrom('orders')
    .select('document')
    .where((eb) => eb.and({ integrationId: webhook.id, externalRef }))
    .executeTakeFirst();
  return row && orderOf(row);
}

async function place(webhook, body, work) {
  const { externalRef, type, note, pickupAt, vehicleNote, customer, address, prepaid } = body;
  const guest = await findOrCreateCustomer({ ...customer, address }, work.branch.id);
  const run = commandRunner(work, randomUUID(), {});
  const origin = { source: webhook.source, integrationId: webhook.id, externalRef };
  const order = await openOrder(
    work,
    run,
    { ...origin, ...guest, type, note, pickupAt, vehicleNote },
    body.lines,
  );
  if (!prepaid) return run('order.send', { lineIds: order.lines.map(({ id }) => id) });
  if (order.due === 0) return run('order.close', {});
  const tender = { amount: order.due, currency: order.currency, rate: '1' };
  return run('payment.record', {
    paymentId: randomUUID(),
    method: 'aggregator',
    gatewayRef: externalRef,
    ...tender,
  });
}

/** Sends a platform's order to the kitchen. A reference that was seen before gets the order that it made. */
export async function placeOutsideOrder(webhook, body) {
  const existing = () => findByReference(webhook, body.externalRef);
  try {
    return await inBranch(body.branchId, async (work) => (await existing()) ?? place(webhook, body, work));
  } catch (error) {
    // Copies that name different branches hold different locks, and meet only at the unique index.
    return (isUniqueViolation(error) && (await existing())) || Promise.reject(error);
  }
}

async function cancel(webhook, { reason = webhook.name }, work, order) {
  // Food that was merged or split into another order is still being made there.
  const hasMoved = Object.keys(order.movedLines).length > 0;
  if (!hasMoved && (order.voidedAt !== null || wantedLines(order).length === 0)) return order;
  const run = commandRunner(work, order.id, {});
  const wasMade = order.lines.some((line) => line.bumpedAt !== null);
  const tookOwnMoney = order.payments.some(
    (payment) => isReceived(payment) && payment.method !== 'aggregator',
  );
  const isPartPaid = order.paidAt === null && order.paid > 0;
  if (hasMoved || tookOwnMoney || isPartPaid || order.pendingAmount > 0 || order.handedOverAt !== null) {
    const listed = await db()
      .selectFrom('reviews')
      .select('id')
      .where((eb) => eb.and({ branchId: order.branchId, orderId: order.id, reason: 'cancelled_outside' }))
      .where('resolvedAt', 'is', null)
      .executeTakeFirst();
    const detail = { name: webhook.name };
    if (!listed) work.emit({ type: 'review', reason: 'cancelled_outside', order, orderId: order.id, detail });
    return order;
  }
  const approval = { approvedBy: webhook.id };
  return order.paidAt === null
    ? run('order.void', { reason, made: wasMade }, approval)
    : run('refund.create', { refundId: randomUUID(), reason, wasted: wasMade }, approval);
}

/** Voids or refunds the order. If the branch took money for it, moved it or handed it over, a manager decides. */
export async function cancelOutsideOrder(webhook, body) {
  const known = await findByReference(webhook, body.externalRef);
  if (!known) refuseField('externalRef', 'order_not_found', 'No order came with this reference.');
  return inBranch(known.branchId, async (work) => cancel(webhook, body, work, await work.order(known.id)));
}
