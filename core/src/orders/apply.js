import { refuse } from '../refusal.js';
import { Change } from './change.js';
import { conclude } from './closing.js';
import { headerCommands } from './commands/header.js';
import { kitchenCommands } from './commands/kitchen.js';
import { lineCommands } from './commands/lines.js';
import { paymentCommands } from './commands/payments.js';
import { refundCommands } from './commands/refunds.js';
import { transferCommands } from './commands/transfers.js';
import { voidCommands } from './commands/voids.js';
import { COMMAND_VERSION } from './model.js';

const HANDLERS = new Map(
  [
    headerCommands,
    lineCommands,
    kitchenCommands,
    transferCommands,
    paymentCommands,
    refundCommands,
    voidCommands,
  ].flatMap(Object.entries),
);

/**
 * A terminal may queue a change before it hears of a merge, so that change follows the lines. Anything else
 * means the order that it names: voiding a merged order must not void the one that it joined.
 */
function subjectOf(change, { type, orderId, baseVersion }) {
  if (type === 'order.open') return null;
  return baseVersion === undefined ? change.named(orderId) : change.current(orderId);
}

/**
 * Applies one command, in the same way on a terminal and on the server.
 * Returns new copies of the orders it changed and the effects to store, or throws a Refusal.
 */
export function applyCommand(getOrder, command) {
  const handler = HANDLERS.get(command.type);
  if (!handler || command.v !== COMMAND_VERSION) {
    refuse('command_unknown', `There is no command ${command.type} of version ${command.v}.`);
  }
  const change = new Change(getOrder, command);
  handler(change, subjectOf(change, command), command.data ?? {});
  for (const draft of change.drafts.values()) {
    if (command.usesReference && draft.reference) draft.usesReference = true;
    conclude(change, draft);
  }
  return change.result();
}
