import { percentOf } from '../../money.js';
import { grossOf } from '../../pricing.js';
import { refuse, refuseField } from '../../refusal.js';
import { abandon, requireOpen } from '../closing.js';
import { discountAmount } from '../derive.js';
import { createSibling } from '../details.js';
import { appendLines } from '../lineParts.js';
import { isClosed, newLine } from '../model.js';
import { removedLine } from '../tickets.js';

/** Where new lines go. A queued line is never refused for coming late: it starts a linked order. */
function orderForNewLines(change, order, lines) {
  if (!isClosed(order)) return change.edit(order);
  if (change.command.baseVersion === undefined) requireOpen(order);
  const closed = change.edit(order);
  if (closed.discarded) return Object.assign(closed, { voidedAt: null, discarded: false, closed: null });
  const known = change.find(closed.followUps[change.terminalId]);
  const followUp = known
    ? orderForNewLines(change, change.current(known.id), lines)
    : createSibling(change, closed, change.command.id);
  closed.followUps = { ...closed.followUps, [change.terminalId]: followUp.id };
  pointLinesTo(closed, lines, followUp);
  return followUp;
}

function pointLinesTo(order, lines, destination) {
  order.movedLines = {
    ...order.movedLines,
    ...Object.fromEntries(lines.map(({ id }) => [id, destination.id])),
  };
}

function addLines(change, order, { lines }) {
  const ids = new Set(lines.map(({ id }) => id));
  if (ids.size < lines.length || lines.some(({ id }) => change.locate(id, order).line)) {
    refuse('id_conflict', 'Each line needs an id of its own.');
  }
  const target = orderForNewLines(change, order, lines);
  appendLines(
    target,
    lines.map((line) => newLine(line, change.command)),
  );
  target.billRequested = false;
  if (order.id !== change.command.orderId)
    pointLinesTo(change.edit({ id: change.command.orderId }), lines, target);
}

/** The line to edit, or null when another terminal got there first and this edit became a note. */
function claimLine(change, lineId) {
  const { order, line } = change.locate(lineId);
  const gone = !line && removedLine(order, lineId);
  // Versions of two orders cannot be compared, so a move counts as a change that was missed.
  const moved =
    line && order.id !== change.command.orderId && line.edited && line.edited.by !== change.terminalId;
  const lost = gone || moved || (line && (change.missed(line.edited) || change.missed(order.closed)));
  if (lost && change.command.baseVersion !== undefined) {
    change.keepAsNote(order, gone || line);
    return null;
  }
  if (!line || line.voidedAt !== null) refuse('line_not_found', `The order has no line ${lineId}.`);
  requireOpen(order);
  const claimed = change.editLine({ order, line });
  claimed.line.edited = change.stamp(claimed.order);
  return claimed;
}

function requireUnsent(line) {
  if (line.sentAt !== null) refuse('line_sent', `${line.name} is already sent. Void it instead.`);
}

/** Whether the line's discount is more than staff may give without a manager. */
export const exceedsDiscountLimit = (order, line) =>
  discountAmount(line) > percentOf(grossOf(line), order.rules.discountLimitPercent);

function requireDiscountAllowed(change, order, line) {
  if (discountAmount(line) > grossOf(line)) {
    refuseField('discount', 'discount_exceeds_line', 'The discount is more than the line costs.');
  }
  if (exceedsDiscountLimit(order, line) && !change.command.approvedBy) {
    refuse('approval_required', `A discount above ${order.rules.discountLimitPercent}% needs a manager.`);
  }
}

function editLine(change, _, { lineId, qty, modifiers, note, held }) {
  const { order, line } = claimLine(change, lineId) ?? {};
  if (!line) return;
  requireUnsent(line);
  const grossBefore = grossOf(line);
  for (const [field, value] of Object.entries({ qty, modifiers, note, held })) {
    if (value !== undefined) line[field] = value;
  }
  // Otherwise a small discount on ten could be turned into a free one.
  if (grossOf(line) !== grossBefore) requireDiscountAllowed(change, order, line);
}

function discountLine(change, _, { lineId, discount }) {
  const { order, line } = claimLine(change, lineId) ?? {};
  if (!line) return;
  line.discount = discount;
  requireDiscountAllowed(change, order, line);
  change.emit('audit', order, {
    action: 'discount',
    detail: { name: line.name, amount: discountAmount(line) },
  });
}

function removeLines(change, named, { lineIds }) {
  for (const lineId of lineIds) {
    if (removedLine(change.locate(lineId).order, lineId)) continue;
    const { order, line } = claimLine(change, lineId) ?? {};
    if (!line) continue;
    requireUnsent(line);
    order.lines = order.lines.filter(({ id }) => id !== lineId);
    order.removedLines = {
      ...order.removedLines,
      [lineId]: { name: line.name, nameAr: line.nameAr, qty: line.qty },
    };
  }
  const neverUsed = !isClosed(named) && named.lines.length === 0 && named.payments.length === 0;
  if (neverUsed) abandon(change, change.edit(named), { discarded: true });
}

export const lineCommands = {
  'line.add': addLines,
  'line.edit': editLine,
  'line.discount': discountLine,
  'line.remove': removeLines,
};
