import { randomUUID } from 'node:crypto';
import { branchTerms } from '@cloud-pos/core/menu';
import { cashCommand } from '@cloud-pos/core/orders/cash';
import { refuseField } from '@cloud-pos/core/refusal';
import { inBranch } from './execute.js';
import { detailsFrom, linesFrom, promotionFrom, tenderFrom } from './inputs.js';
import { commandRunner, requireSameRequest } from './requests.js';

/** Opens an order with its lines, `[{id?, itemId, qty, modifierIds?, note?}]`, at the menu's prices. */
export async function openOrder(work, run, details, lines) {
  const built = linesFrom(work.menu, lines);
  const order = await run('order.open', Object.assign({}, details, branchTerms(work.branch)));
  return built.length > 0 ? run('line.add', { lines: built }) : order;
}

/** A new order, and with cash `payments` a whole sale, in one transaction. A repeat returns the same order. */
export function placeOrder(caller, input, requestHash) {
  const { id: orderId = randomUUID(), branchId, source, lines, promotionId, payments = [] } = input;
  async function place(work) {
    const existing = await work.order(orderId);
    if (existing) {
      requireSameRequest(work.requestHashes.get(orderId), requestHash);
      return existing;
    }
    if (work.branch.archivedAt) refuseField('branchId', 'reference_unknown', 'This branch was removed.');
    work.requestHashes.set(orderId, requestHash);
    const run = commandRunner(work, orderId, caller);
    let order = await openOrder(work, run, { source, ...(await detailsFrom(work.menu, input)) }, lines);
    if (promotionId)
      order = await run('order.promotion', { promotion: promotionFrom(work.menu, promotionId) });
    for (const [index, payment] of payments.entries()) {
      const tender = tenderFrom(work.menu, payment, `payments.${index}.`);
      const { type, data } = cashCommand(order, payment.id ?? randomUUID(), tender);
      order = await run(type, data);
    }
    return order;
  }
  return inBranch(branchId, place, [orderId]);
}
