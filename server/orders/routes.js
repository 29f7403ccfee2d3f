import * as field from '@cloud-pos/core/fields';
import { exceedsDiscountLimit } from '@cloud-pos/core/orders/commands/lines';
import { requireLine } from '@cloud-pos/core/orders/lineParts';
import { unsentLines } from '@cloud-pos/core/orders/model';
import { partId } from '@cloud-pos/core/orders/schemas';
import { refuseField } from '@cloud-pos/core/refusal';
import * as z from 'zod';
import { requireApproval } from '../auth/approvals.js';
import { requireBranch } from '../branches/reach.js';
import { requireRight } from '../http/rules.js';
import { bodies, orderFilters } from './bodies.js';
import { listOrders } from './history.js';
import { detailsFrom, linesFrom, promotionFrom } from './inputs.js';
import { placeOrder } from './place.js';
import { requestHashOf, runRequest } from './requests.js';
import { loadOrder } from './store.js';

export const statuses = {
  order_closed: 409,
  order_part_paid: 409,
  line_sent: 409,
  payment_pending: 409,
  ticket_claimed: 409,
  rate_changed: 409,
};

const lineParams = z.object({ id: field.id, lineId: partId });
const idsOf = (lines) => lines.map(({ id }) => id);

function readingRoutes(app) {
  const rule = { right: 'orders.view' };
  const list = { summary: "List a branch's or a customer's orders, newest first", querystring: orderFilters };
  app.get('/orders', { rule, schema: list }, ({ caller, query }) => {
    if (!query.branchId && !query.customerId)
      refuseField('branchId', 'required', 'Give a branchId or a customerId.');
    return listOrders(caller, query);
  });

  app.get('/orders/:id', { rule, schema: { summary: 'Read an order' } }, async ({ caller, params }) => {
    const order = await loadOrder(params.id);
    await requireBranch(caller, order.branchId);
    return order;
  });
}

export function routes(app) {
  readingRoutes(app);

  const place = { summary: 'Open an order, or with cash payments make a whole sale', body: bodies.place };
  app.post('/orders', { rule: { right: 'orders.take' }, schema: place }, (request) => {
    if (request.body.payments) requireRight(request.caller, 'payments.take');
    return placeOrder(request.caller, request.body, requestHashOf(request));
  });

  /** A route that applies commands to the order in its path, and answers with that order. */
  function onOrder(path, { method = 'POST', right = 'orders.take', ...schema }, act) {
    app.route({
      method,
      url: `/orders/:id${path}`,
      rule: { right },
      schema,
      handler: (request) =>
        runRequest(request, request.params.id, (run, order, { menu }) => {
          const approved = async (action) => ({
            approvedBy: await requireApproval(request, action, order.id),
          });
          return act({ ...request.params, body: request.body, run, order, menu, approved });
        }),
    });
  }

  onOrder(
    '',
    { method: 'PATCH', summary: "Change an order's type, table, customer or notes", body: bodies.update },
    async ({ run, body, order, menu }) => run('order.update', await detailsFrom(menu, body, order)),
  );

  onOrder('/lines', { summary: 'Add lines', body: bodies.addLines }, ({ run, body, menu }) =>
    run('line.add', { lines: linesFrom(menu, body.lines) }),
  );

  onOrder(
    '/lines/:lineId',
    { method: 'DELETE', summary: 'Remove an unsent line', params: lineParams },
    ({ run, lineId }) => run('line.remove', { lineIds: [lineId] }),
  );

  onOrder(
    '/send',
    { summary: 'Send unsent lines to the kitchen', body: bodies.send },
    ({ run, body, order }) => {
      if (order.voidedAt !== null) refuseField('id', 'order_closed', 'The order is voided.');
      const named = body?.lineIds?.map((lineId) => requireLine(order, lineId));
      return run('order.send', { lineIds: idsOf(named ?? unsentLines(order).filter(({ held }) => !held)) });
    },
  );

  onOrder(
    '/bump',
    { right: 'kitchen.bump', summary: 'Move sent lines to a kitchen status', body: bodies.bump },
    ({ run, body, order }) => run('kitchen.bump', { ...body, lineIds: body.lineIds ?? idsOf(order.lines) }),
  );

  onOrder(
    '/promotion',
    { summary: 'Apply or remove a promotion', body: bodies.promotion },
    ({ run, body, menu }) => run('order.promotion', { promotion: promotionFrom(menu, body.promotionId) }),
  );

  onOrder(
    '/points',
    { summary: 'Set the points redeemed on an order', body: bodies.points },
    ({ run, body }) => run('points.redeem', body),
  );

  onOrder(
    '/lines/:lineId/discount',
    {
      summary: "Discount a line; above the branch's limit it needs an approval",
      body: bodies.discount,
      params: lineParams,
    },
    async ({ run, body: { discount }, order, lineId, approved }) => {
      const needsManager = exceedsDiscountLimit(order, { ...requireLine(order, lineId), discount });
      return run('line.discount', { lineId, discount }, needsManager && (await approved('discount')));
    },
  );

  onOrder(
    '/lines/:lineId/void',
    { summary: 'Void a line, with an approval', body: bodies.voidLine, params: lineParams },
    async ({ run, body, lineId, approved }) => run('line.void', { ...body, lineId }, await approved('void')),
  );

  onOrder(
    '/void',
    { summary: 'Void an unpaid order, with an approval', body: bodies.voidOrder },
    async ({ run, body, approved }) => run('order.void', body, await approved('void')),
  );
}
