import { refuse } from '../refusal.js';
import { newOrder } from './model.js';

const MAX_NOTES = 200;

const copyEach = (records) => records.map((record) => ({ ...record }));
const sameFields = (a, b, except) => Object.keys(a).every((key) => key === except || a[key] === b[key]);
const sameLine = (line, before) => sameFields(line, before, 'share') && sameFields(line.share, before.share);

/** One command's work: it edits copies of orders, and collects the effects that the server must store. */
export class Change {
  drafts = new Map();
  effects = [];
  ticketCount = 0;

  constructor(getOrder, command) {
    this.original = getOrder;
    this.command = command;
    this.terminalId = command.terminalId ?? null;
  }

  find(orderId) {
    return this.drafts.get(orderId) ?? this.original(orderId);
  }

  named(orderId) {
    return this.find(orderId) ?? refuse('order_not_found', `There is no order ${orderId}.`);
  }

  /** The order, or the one that it was merged into. */
  current(orderId) {
    const order = this.named(orderId);
    return order.mergedInto ? this.current(order.mergedInto) : order;
  }

  /** `{order, line}` wherever the line has moved since; `line` is undefined if it is gone. */
  locate(lineId, order = this.find(this.command.orderId)) {
    const line = order.lines.find(({ id }) => id === lineId);
    const next = !line && Object.hasOwn(order.movedLines, lineId) && this.find(order.movedLines[lineId]);
    return next ? this.locate(lineId, next) : { order, line };
  }

  edit({ id }) {
    if (!this.drafts.has(id)) {
      const order = this.original(id);
      this.drafts.set(id, {
        ...order,
        lines: copyEach(order.lines),
        tickets: copyEach(order.tickets),
        payments: copyEach(order.payments),
        version: order.version + 1,
        updatedAt: Math.max(order.updatedAt, this.command.at),
      });
    }
    return this.drafts.get(id);
  }

  editLine({ order, line }) {
    const draft = this.edit(order);
    return { order: draft, line: draft.lines.find(({ id }) => id === line.id) };
  }

  create(id, header) {
    if (this.find(id)) refuse('id_conflict', `Order ${id} already exists.`);
    const order = newOrder(id, this.command, header);
    this.drafts.set(id, order);
    return order;
  }

  /** Who changed something and at which version, for `missed`. */
  stamp(order) {
    return { version: order.version, by: this.terminalId };
  }

  /** Whether another terminal made the stamped change after this command's author last heard. */
  missed(stamp) {
    const { baseVersion = Infinity } = this.command;
    return stamp !== null && stamp.by !== this.terminalId && stamp.version > baseVersion;
  }

  /** Keeps an edit that lost a conflict as a note on the order. */
  keepAsNote(order, line, attempted = this.command.data) {
    const { id, type, at, staffId = null } = this.command;
    const draft = this.edit(order);
    const note = {
      id: line ? `${id}-${line.id}` : id,
      command: type,
      line: line ? { id: line.id, name: line.name, nameAr: line.nameAr, qty: line.qty } : null,
      attempted,
      staffId,
      terminalId: this.terminalId,
      at,
    };
    draft.notes = [...draft.notes, note].slice(-MAX_NOTES);
  }

  emit(type, order, details) {
    this.effects.push({ type, order, command: this.command, ...details });
  }

  /** Untouched lines keep their identity, so that a screen redraws only what changed. */
  result() {
    for (const order of this.drafts.values()) {
      const byOthers = order.lastChanges.filter(({ by }) => by !== this.terminalId);
      order.lastChanges = [this.stamp(order), ...byOthers.slice(0, 1)];
      const before = new Map(this.original(order.id)?.lines.map((line) => [line.id, line]));
      order.lines = order.lines.map((line) => {
        const old = before.get(line.id);
        return old && sameLine(line, old) ? old : line;
      });
    }
    return { orders: [...this.drafts.values()], effects: this.effects };
  }
}
