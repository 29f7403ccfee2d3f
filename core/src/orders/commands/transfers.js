import { refuse } from '../../refusal.js';
import { abandon, requireNoPendingPayment, requireOpen } from '../closing.js';
import { derive } from '../derive.js';
import { createSibling } from '../details.js';
import { appendLines, requireLine, separateUnits } from '../lineParts.js';
import { billedLines, isClosed } from '../model.js';
import { removedLine } from '../tickets.js';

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

function splitParts(change, from, to, parts) {
  const lines = parts.map(({ lineId, qty, newLineId }) => {
    const line = requireLine(from, lineId);
    return separateUnits(change, from, line, qty ?? line.qty, newLineId);
  });
  moveLines(change, from, to, lines);
}

/**
 * A terminal may already have added food and taken cash on the new order, so that order is made whatever has
 * happened to the old one meanwhile. What can no longer move stays where it is, with a note.
 */
function splitLate(change, source, { toOrderId, details }, parts) {
  const from = change.edit(source);
  const to = createSibling(change, from, toOrderId, details);
  const isFree = !isClosed(from) && from.pendingAmount === 0;
  const isThere = ({ lineId, qty = 1 }) =>
    billedLines(from).some((line) => line.id === lineId && line.qty >= qty);
  const moving = parts.filter((part) => isFree && isThere(part));
  splitParts(change, from, to, moving);
  for (const { lineId } of parts.filter((part) => !moving.includes(part))) {
    const { order, line } = change.locate(lineId, from);
    change.keepAsNote(from, line ?? removedLine(order, lineId));
    to.movedLines = { ...to.movedLines, [lineId]: order.id };
  }
  if (moving.length === 0) abandon(change, to, { discarded: true });
}

/** Moves lines, or some units of them, to an existing order or a new one. */
function split(change, source, data) {
  const { id, orderId } = change.command;
  const parts = data.lines.map((part, index) => ({ ...part, newLineId: `${id}-${index}` }));
  if (new Set(parts.map(({ lineId }) => lineId)).size < parts.length) {
    refuse('id_conflict', 'A line is named twice.');
  }
  // After a restore the other order may not be back yet, and making it here would take its id.
  const existing = data.intoExisting ? change.current(data.toOrderId) : change.find(data.toOrderId);
  const isLate = source.id !== orderId || source.lastChanges.some((stamp) => change.missed(stamp));
  if (!existing && isLate) return splitLate(change, source, data, parts);

  const from = editMovable(change, source);
  const to = existing
    ? editMovable(change, change.current(existing.id))
    : createSibling(change, from, data.toOrderId, data.details);
  splitParts(change, from, to, parts);
  if (derive(from).refundDue > 0) refuse('order_part_paid', 'What stays must cover what is already paid.');
}

export const transferCommands = { 'order.merge': merge, 'order.split': split };
