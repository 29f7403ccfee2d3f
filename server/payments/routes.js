import * as field from '@cloud-pos/core/fields';
import { MAX_LINES } from '@cloud-pos/core/orders/model';
import { partId, reason } from '@cloud-pos/core/orders/schemas';
import { gatewaySchema, slipReference } from '@cloud-pos/core/records/gateway';
import { PAYMENT_METHODS } from '@cloud-pos/core/tender';
import * as z from 'zod';
import { requireBranch } from '../branches/reach.js';
import { SIGNED_IN } from '../http/rules.js';
import { requestBody, tenderFields } from '../orders/bodies.js';
import { loadOrder } from '../orders/store.js';
import { giveUpCharge, retryCharge, settleChargeByHand } from './charges.js';
import { describeGateway, removeGateway, setGateway, testGateway } from './gateways.js';
import { giveBack, settleTender } from './refunds.js';
import { actorOf, paymentAnswer, takePayment } from './take.js';

export const statuses = { order_changed: 409, gateway_busy: 409, refund_not_failed: 409 };

const rule = { right: 'payments.take' };
// Money moves only under an id of the caller's choosing, since nothing else makes a repeat safe.
const moneyRequest = requestBody.extend({ id: field.id });

function paymentRoutes(app) {
  const body = moneyRequest.extend({
    orderId: field.id,
    method: z.enum(PAYMENT_METHODS),
    ...tenderFields,
    gatewayRef: slipReference.optional(),
    expectedDue: field.minorUnits.optional(),
  });
  app.post('/payments', { rule, schema: { summary: 'Take a payment for an order', body } }, takePayment);

  function onPending(step, options, act) {
    app.post(`/orders/:id/payments/:paymentId/${step}`, options, async (request) => {
      const { id, paymentId } = request.params;
      const order = await loadOrder(id);
      await requireBranch(request.caller, order.branchId);
      return paymentAnswer(
        await act(order, paymentId, actorOf(request), request.body?.wasCharged),
        paymentId,
      );
    });
  }
  const asking = (summary) => ({ rule, schema: { summary, body: requestBody.omit({ id: true }).nullish() } });
  onPending('retry', asking('Ask the gateway again about an unconfirmed payment'), retryCharge);
  onPending('cancel', asking('Cancel an unconfirmed payment, unless it was captured'), giveUpCharge);
  const byHand = {
    summary: 'Settle a payment that the gateway stays silent about',
    body: z.object({ wasCharged: z.boolean() }),
  };
  onPending('settle', { rule: { right: 'review.resolve' }, schema: byHand }, settleChargeByHand);
}

function refundRoutes(app) {
  const lines = z.array(z.object({ lineId: partId, qty: field.qty.optional() })).max(MAX_LINES);
  const refund = {
    summary: 'Refund a paid order, whole or by line, with an approval',
    body: moneyRequest.extend({ lines: lines.optional(), reason, wasted: z.boolean().optional() }),
  };
  app.post('/orders/:id/refunds', { rule, schema: refund }, (request) => giveBack(request, 'refund.create'));

  const excess = {
    summary: 'Give back an excess, or what was paid towards an unpaid order, with an approval',
    body: moneyRequest.extend({ paymentId: partId.optional(), reason: reason.optional() }),
  };
  app.post('/orders/:id/returns', { rule, schema: excess }, (request) => giveBack(request, 'payment.return'));

  const stuck = {
    summary: 'Settle a gateway refund that failed or is unconfirmed, with an approval',
    body: moneyRequest.extend({ tenderId: partId, action: z.enum(['retry', 'cash', 'done', 'failed']) }),
  };
  app.post('/orders/:id/refunds/settle', { rule, schema: stuck }, settleTender);
}

function gatewayRoutes(app) {
  const path = '/branches/:id/gateway';
  const about = (summary, body) => ({
    rule: { right: 'gateway.manage', callers: SIGNED_IN },
    schema: { summary, ...(body && { body }) },
  });
  app.get(path, about("Read a branch's card gateway, without its secret"), ({ params }) =>
    describeGateway(params.id),
  );
  app.put(path, about("Set a branch's card gateway", gatewaySchema), ({ params, body }) =>
    setGateway(params.id, body),
  );
  app.delete(path, about("Remove a branch's card gateway"), ({ params }) => removeGateway(params.id));
  app.post(`${path}/test`, about('Check that the gateway answers'), ({ params }) => testGateway(params.id));
}

export function routes(app) {
  paymentRoutes(app);
  refundRoutes(app);
  gatewayRoutes(app);
}
