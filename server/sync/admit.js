import { can } from '@cloud-pos/core/access';
import * as field from '@cloud-pos/core/fields';
import { COMMAND_VERSION } from '@cloud-pos/core/orders/model';
import { QUEUED_ORDER_COMMANDS } from '@cloud-pos/core/orders/schemas';
import { refuse } from '@cloud-pos/core/refusal';
import * as z from 'zod';
import { parseInput } from '../http/errors.js';
import { now } from '../runtime.js';
import { importFromSubjects } from '../subjects.js';

const ORDER_COMMAND_RIGHTS = {
  'kitchen.bump': 'kitchen.bump',
  'ticket.acknowledge': 'kitchen.bump',
  'order.handOver': 'kitchen.bump',
  'order.close': 'payments.take',
  'payment.cash': 'payments.take',
  'delivery.update': 'deliveries.dispatch',
};

// Nothing else is taken from a terminal: not its id, its branch or an approval.
const envelope = z.object({
  id: field.id,
  type: z.string().max(64),
  v: z.literal(COMMAND_VERSION),
  staffId: field.id.nullish(),
  orderId: field.id.optional(),
  baseVersion: z.int().min(0).default(0),
  canPrint: z.boolean().default(false),
  usesReference: z.boolean().default(false),
  data: z.unknown(),
});

let subjectHandlers;

/** The subjects' handlers for commands that have no order, by type. */
export function loadHandlers() {
  subjectHandlers ??= importFromSubjects('commands.js').then(
    (subjects) => new Map(subjects.flatMap(({ commands }) => Object.entries(commands))),
  );
  return subjectHandlers;
}

export const isOrderCommand = ({ type }) =>
  typeof type === 'string' && Object.hasOwn(QUEUED_ORDER_COMMANDS, type);

/** A time that cannot be right, from a wrong clock, becomes the time of arrival. */
export const believableTime = (at, terminal) =>
  Number.isInteger(at) && at >= terminal.createdAt && at <= now() ? at : now();

function requireStaffRight(command, right, { staff, plan }) {
  const member = staff.get(command.staffId);
  if (!member) refuse('staff_unknown', 'Whoever made this change has not signed in on this terminal.');
  if (member.archivedAt !== null && member.archivedAt < command.at) {
    refuse('staff_removed', `${member.name} had been removed from the staff.`);
  }
  const role = ['admin', 'manager'].includes(member.role) ? 'cashier' : member.role;
  if (right && !can({ role, plan }, right))
    refuse('forbidden', `${member.name} may not queue ${command.type}.`);
}

/** The command as the server will apply it, or a Refusal. `sender` is `{terminal, staff, plan}`. */
export function admit(queued, sender, handlers) {
  const { terminal } = sender;
  if (terminal.releasedAt !== null) refuse('terminal_released', 'The terminal had been released.');
  const command = {
    ...parseInput(envelope, queued),
    at: believableTime(queued.at, terminal),
    terminalId: terminal.id,
    resent: queued.resent,
  };
  if (!isOrderCommand(command)) {
    const handler =
      handlers.get(command.type) ?? refuse('command_unknown', `${command.type} cannot be queued.`);
    requireStaffRight(command, handler.right, sender);
    return { ...command, data: parseInput(handler.schema, command.data) };
  }
  if (!command.orderId) refuse('invalid_input', 'orderId: required');
  // A locked till still prints.
  if (command.type === 'ticket.printed') return { ...command, staffId: null };
  requireStaffRight(command, ORDER_COMMAND_RIGHTS[command.type] ?? 'orders.take', sender);
  return command;
}
