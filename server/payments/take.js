import { toBase } from '@cloud-pos/core/money';
import { cashCommand } from '@cloud-pos/core/orders/cash';
import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { isGatewayMethod } from '@cloud-pos/core/tender';
import { loadMenu } from '../menu/load.js';
import { tenderFrom } from '../orders/inputs.js';
import { runRequest } from '../orders/requests.js';
import { chargeFirstTime, paymentOf, retryCharge } from './charges.js';

export const actorOf = ({ caller: { staffId, terminalId }, body }) => ({
  staffId,
  terminalId,
  canPrint: body?.canPrint,
});

/** An unconfirmed payment answers `failed`, so that no caller hands over the goods, and says that it may be retried. */
export function paymentAnswer(order, paymentId) {
  const { status, change, failure } = paymentOf(order, paymentId);
  const outcomeUnknown = status === 'pending' && failure !== null;
  return {
    id: paymentId,
    status: outcomeUnknown ? 'failed' : status,
    failure,
    outcomeUnknown,
    change,
    order,
  };
}

/** Cash for an order with nothing due closes it without a payment, and all of it goes back. */
async function nothingTaken(order, body) {
  const tender = tenderFrom(await loadMenu(order.branchId), body);
  const change = toBase(tender.amount, tender, order.currency);
  return { id: body.id, status: 'captured', failure: null, outcomeUnknown: false, change, order };
}

function firstCommand(order, menu, { id: paymentId, method, gatewayRef, ...body }) {
  const tender = tenderFrom(menu, body);
  if (method === 'cash') return cashCommand(order, paymentId, tender);
  if (!isGatewayMethod(method))
    return { type: 'payment.record', data: { paymentId, method, gatewayRef, ...tender } };
  if (!menu.branch.hasGateway) refuseField('method', 'gateway_not_set', 'This branch has no card gateway.');
  return { type: 'payment.start', data: { paymentId, method, ...tender } };
}

/** The payment is committed as pending before the gateway hears of it, so a crash can never lose a charge. */
export async function takePayment(request) {
  const { id, orderId, expectedDue } = request.body;
  let isNew = false;
  const order = await runRequest(request, orderId, (run, before, { menu }) => {
    isNew = true;
    if (expectedDue !== undefined && expectedDue !== before.due - before.pendingAmount) {
      refuse('order_changed', 'The amount due has changed.');
    }
    const { type, data } = firstCommand(before, menu, request.body);
    return run(type, data);
  });
  if (!order.payments.some((payment) => payment.id === id)) return nothingTaken(order, request.body);
  if (!isGatewayMethod(request.body.method)) return paymentAnswer(order, id);
  return paymentAnswer(await (isNew ? chargeFirstTime : retryCharge)(order, id, actorOf(request)), id);
}
