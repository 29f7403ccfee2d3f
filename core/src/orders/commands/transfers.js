import { refuse } from '../../refusal.js';
import { abandon, requireNoPendingPayment, requireOpen } from '../closing.js';
import { derive } from '../derive.js';
import { createSibling } from '../details.js';
import { appendLines, requireLine, separateUnits } from '../lineParts.js';

function editMovable(change, order) {
  requireOpen(order);
  requireNoPendingPayment(order);
  return change.edit(order);
}

/** Lines take their place on their tickets with them, so that nothing is sent or printed again. */
function moveLines(change, from, to, lines) {
  if (from.id === to.id) refuse('same_order', 'Choose another order.');
  const moving = new Set(lines.map(({ id }) => id));
  from.lines = from.lines.filter(({ id }) => !moving.has(id));
  from.movedLines = { ...from.movedLines, ...Object.fromEntries([...moving].map((id) => [id, to.id])) };
  to.movedLines = Object.fromEntries(Object.entries(to.movedLines).filter(([id]) => !moving.has(id)));
  if (to.lines.some(({ id }) => moving.has(id)))
    refuse('id_conflict', 'Both orders have a line with the same id.');
  for (const line of lines) line.edited = change.stamp(to);
  appendLines(to, lines);

  for (const ticket of from.tickets) {
    const lineIds = ticket.lineIds.filter((id) => moving.has(id));
    if (lineIds.length === 0) continue;
    ticket.lineIds = ticket.lineIds.filter((id) => !moving.has(id));
    const copy = to.tickets.find(({ id }) => id === ticket.id);
    if (copy) copy.lineIds = [...copy.lineIds, ...lineIds];
    else to.tickets.push({ ...ticket, lineIds });
  }
  from.tickets = from.tickets.filter((ticket) => ticket.lineIds.length > 0);
}

function merge(change, target, { fromOrderId }) {
  const source = change.current(fromOrderId);
  if (source.id === target.id && fromOrderId !== change.command.orderId) return;
  if (source.paid > 0) refuse('order_part_paid', 'A part-paid order cannot be merged into another.');
  const from = editMovable(change, source);
  const to = editMovable(change, target);
  moveLines(change, from, to, from.lines);
  to.customer ??= from.customer;
  to.promotion ??= from.promotion;
  to.notes = [...to.notes, ...from.notes];
  abandon(change, from, { discarded: true, mergedInto: to.id });
}

/** Moves lines, or some units of them, to an existing order or a new one. */
function split(change, source, { toOrderId, lines: parts, details }) {
  const from = editMovable(change, source);
  const to = change.find(toOrderId)
    ? editMovable(change, change.current(toOrderId))
    : createSibling(change, from, toOrderId, details);
  if (new Set(parts.map(({ lineId }) => lineId)).size < parts.length)
    refuse('id_conflict', 'A line is named twice.');
  const lines = parts.map(({ lineId, qty }, index) => {
    const line = requireLine(from, lineId);
    return separateUnits(change, from, line, qty ?? line.qty, `${change.command.id}-${index}`);
  });
  moveLines(change, from, to, lines);
  if (derive(from).refundDue > 0) refuse('order_part_paid', 'What stays must cover what is already paid.');
}

export const transferCommands = { 'order.merge': merge, 'order.split': split };
