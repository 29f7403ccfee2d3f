import { refuse } from '../../refusal.js';
import { abandon, requireNoPendingPayment, requireOpen } from '../closing.js';
import { requireLine, separateUnits } from '../lineParts.js';
import { billedLines } from '../model.js';
import { moveStock, wholeLines } from '../stock.js';
import { cancelInKitchen } from '../tickets.js';

export function requireApprover({ command }) {
  if (!command.approvedBy) refuse('approval_required', 'This needs a manager.');
}

function editVoidable(change, order) {
  requireApprover(change);
  requireOpen(order);
  requireNoPendingPayment(order);
  return change.edit(order);
}

/** Stock moves on payment, so a void writes the sale and its reversal, and only waste leaves the shelf. */
function withdraw(change, order, lines, made) {
  const sent = wholeLines(lines.filter((line) => line.sentAt !== null));
  moveStock(change, order, 'sale', -1, sent);
  moveStock(change, order, 'void', 1, sent);
  if (made) moveStock(change, order, 'waste', -1, sent);
  cancelInKitchen(change, order, lines);
}

function voidLine(change, open, { lineId, qty, reason, made }) {
  const order = editVoidable(change, open);
  const whole = requireLine(order, lineId);
  const line = separateUnits(change, order, whole, qty ?? whole.qty, change.command.id);
  Object.assign(line, { voidedAt: change.command.at, voidReason: reason });
  if (order.paid > 0 && billedLines(order).length === 0)
    refuse('order_part_paid', 'Refund what was paid first.');
  withdraw(change, order, [line], made);
  const detail = { name: line.name, qty: line.qty, reason, made: Boolean(made) };
  change.emit('audit', order, { action: 'lineVoid', detail });
}

function voidOrder(change, open, { reason, made }) {
  const order = editVoidable(change, open);
  if (order.paid > 0) refuse('order_part_paid', 'Refund what was paid first.');
  withdraw(change, order, billedLines(order), made);
  change.emit('audit', order, {
    action: 'void',
    detail: { amount: order.total, reason, made: Boolean(made) },
  });
  abandon(change, order, { voidReason: reason });
}

export const voidCommands = { 'line.void': voidLine, 'order.void': voidOrder };
