import { fractionOf } from '../money.js';
import { refuse, refuseField } from '../refusal.js';
import { MAX_LINES } from './model.js';

export function appendLines(order, lines) {
  if (order.lines.length + lines.length > MAX_LINES) {
    refuse('too_many_lines', `An order holds at most ${MAX_LINES} lines.`);
  }
  order.lines.push(...lines);
}

export function requireLine(order, lineId) {
  const line = order.lines.find(({ id, voidedAt }) => id === lineId && voidedAt === null);
  return line ?? refuse('line_not_found', `The order has no line ${lineId}.`);
}

/** `qty` units of a line as a line of their own, which stays on the same tickets. */
export function separateUnits(change, order, line, qty, newLineId) {
  if (qty > line.qty) refuseField('qty', 'qty_exceeds_line', `The line has only ${line.qty}.`);
  line.edited = change.stamp(order);
  if (qty === line.qty) return line;
  const part = { ...line, id: newLineId, qty };
  if (line.discount?.kind === 'amount') {
    part.discount = { ...line.discount, value: fractionOf(line.discount.value, qty, line.qty) };
    line.discount = { ...line.discount, value: line.discount.value - part.discount.value };
  }
  line.qty -= qty;
  appendLines(order, [part]);
  for (const ticket of order.tickets) {
    if (ticket.lineIds.includes(line.id)) ticket.lineIds = [...ticket.lineIds, newLineId];
  }
  return part;
}
