import { id } from '@cloud-pos/core/fields';
import { stockEntrySchemas } from '@cloud-pos/core/records/stock';
import * as z from 'zod';
import { stockItems } from '../branches/equipment.js';
import { db } from '../db/index.js';
import { fetchPage, pageQuery } from '../http/paging.js';
import { requestHashOf } from '../orders/requests.js';
import { getRecord } from '../records/store.js';
import { enterStock } from './entries.js';

const entryBody = z.discriminatedUnion(
  'kind',
  Object.values(stockEntrySchemas).map((schema) => schema.extend({ id: id.optional() })),
);

async function listMovements(stockItemId, page) {
  const movements = db()
    .selectFrom('stockMovements as movement')
    .leftJoin('staff', 'staff.id', 'movement.staffId')
    .leftJoin('orders', 'orders.id', 'movement.orderId')
    .select([
      'movement.id',
      'stockItemId',
      'kind',
      'qty',
      'orderId',
      'note',
      'syncedToErp',
      'movement.createdAt',
    ])
    .select(['staff.name as staffName', 'orders.number as orderNumber'])
    .where('stockItemId', '=', stockItemId);
  const { data, next } = await fetchPage(
    movements,
    page,
    { 'movement.createdAt': 'integer', 'movement.id': 'text' },
    'desc',
  );
  return { data: data.map((row) => ({ ...row, syncedToErp: Boolean(row.syncedToErp) })), next };
}

export function routes(app) {
  const rule = { right: 'stock.manage' };

  app.get(
    '/stock-items/:id/movements',
    { rule, schema: { summary: "List a stock item's movements, newest first", querystring: pageQuery } },
    async ({ caller, params, query }) =>
      listMovements((await getRecord(stockItems, caller, params.id)).id, query),
  );

  app.post(
    '/stock-items/:id/movements',
    {
      rule,
      schema: { summary: 'Receive, waste or count stock; answers with the stock item', body: entryBody },
    },
    async (request) => {
      const { caller, params, body } = request;
      const item = await getRecord(stockItems, caller, params.id);
      // An entry made with an API key came from the ERP, which must not be told of it as news.
      const syncedToErp = caller.kind === 'apiKey';
      await enterStock(item, body, {
        staffId: caller.staffId,
        requestHash: requestHashOf(request),
        syncedToErp,
      });
      return getRecord(stockItems, caller, item.id);
    },
  );
}
