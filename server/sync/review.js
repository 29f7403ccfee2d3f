import { id } from '@cloud-pos/core/fields';
import { newPayment } from '@cloud-pos/core/orders/commands/payments';
import { QUEUED_ORDER_COMMANDS } from '@cloud-pos/core/orders/schemas';
import { Refusal } from '@cloud-pos/core/refusal';
import { believableTime } from './admit.js';

const idOrNull = (value) => id.safeParse(value).data ?? null;

function reasonFor(error) {
  if (!(error instanceof Refusal)) return 'command_failed';
  return error.code === 'terminal_released' ? error.code : 'command_refused';
}

/** Lists a command that could not be applied under Needs review. Cash in it is still booked to its drawer. */
export function sendToReview(work, { terminal, staff }, queued, { error, bookCash = true }) {
  const command = {
    ...queued,
    id: idOrNull(queued.id) ?? `${terminal.id}-${queued.seq}`,
    at: believableTime(queued.at, terminal),
    staffId: staff.has(queued.staffId) ? queued.staffId : null,
    terminalId: terminal.id,
    orderId: idOrNull(queued.orderId),
  };
  const reason = reasonFor(error);
  const { code, message } =
    reason === 'command_failed' ? { code: 'server_error', message: 'The server kept failing on it.' } : error;
  const cash =
    queued.type === 'payment.cash' && QUEUED_ORDER_COMMANDS[queued.type].safeParse(queued.data).data;
  // A payment whose id is taken is in the drawer's count already.
  if (cash && bookCash && code !== 'id_conflict') {
    work.emit({ type: 'payment', payment: newPayment(command, cash), order: null, command });
  }
  work.emit({
    type: 'review',
    reason,
    orderId: command.orderId,
    detail: { code, message, command },
    order: null,
    command,
  });
}

/** The terminal no longer had these commands when a restored server asked for them. */
export function reportMissing(work, terminal, fromSeq, toSeq) {
  const command = {
    id: `${terminal.id}-${fromSeq}`,
    at: believableTime(null, terminal),
    staffId: null,
    terminalId: terminal.id,
  };
  const detail = { terminalId: terminal.id, fromSeq, toSeq };
  work.emit({ type: 'review', reason: 'changes_missing', orderId: null, detail, order: null, command });
}
