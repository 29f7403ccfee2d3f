import * as field from '@cloud-pos/core/fields';
import { freeDetails, orderType, reason } from '@cloud-pos/core/orders/schemas';
import { addressSchema } from '@cloud-pos/core/records/customers';
import { apiKeySchema, erpSchema, webhookSchema } from '@cloud-pos/core/records/integrations';
import * as z from 'zod';
import { PUBLIC, SIGNED_IN } from '../http/rules.js';
import { orderLines } from '../orders/bodies.js';
import { createApiKey, listApiKeys, revokeApiKey } from './apiKeys.js';
import { receiveDelivery } from './deliveries.js';
import { describeErp, pushSoon, removeErp, setErp } from './erp.js';
import { createWebhook, listWebhooks, removeWebhook, rotateSecret } from './webhooks.js';

export const statuses = { signature_invalid: 401, erp_not_set: 409 };

const withId = (schema) => schema.extend({ id: field.id.optional() });
const wholeList = (list) => async () => ({ data: await list(), next: null });
const about = (rule) => (summary, body) => ({ rule, schema: { summary, ...(body && { body }) } });

const textOrNumber = z.union([z.string(), z.int().transform(String)], 'required');
const externalRef = textOrNumber.pipe(field.text(120).min(1, 'required'));

const delivery = z.discriminatedUnion('event', [
  z.object({
    event: z.literal('order.created').optional(),
    externalRef,
    branchId: field.id,
    type: orderType,
    lines: orderLines.min(1, 'required'),
    ...z.object(freeDetails).omit({ billRequested: true }).shape,
    customer: z
      .object({
        name: field.optionalText(120),
        phone: textOrNumber.pipe(field.text(40)).nullish(),
        email: field.text(254).toLowerCase().nullish(),
      })
      .nullish(),
    address: addressSchema.nullish(),
    prepaid: z.boolean().optional(),
  }),
  z.object({ event: z.literal('order.cancelled'), externalRef, reason: reason.optional() }),
]);

function parseOrNothing(rawBody) {
  try {
    return JSON.parse(rawBody);
  } catch {
    return undefined;
  }
}

/** The signature covers the bytes as they came, and is checked before anything is said about the body. */
async function deliveryRoute(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, rawBody) => {
    request.rawBody = rawBody;
    return parseOrNothing(rawBody);
  });
  const options = about(PUBLIC)(
    'Take an order or its cancellation, signed as Standard Webhooks specifies',
    delivery,
  );
  app.post('/hooks/:address', { ...options, attachValidation: true }, receiveDelivery);
}

export function routes(app) {
  app.register(deliveryRoute);

  const managing = about({ right: 'integrations.manage', callers: SIGNED_IN });
  app.get('/webhooks', managing('List the order webhooks and their status'), wholeList(listWebhooks));
  app.post(
    '/webhooks',
    managing('Add a webhook; its secret is shown once', withId(webhookSchema)),
    ({ body }) => createWebhook(body),
  );
  const rotation = z.object({ endOldSecret: z.boolean().optional() });
  app.post('/webhooks/:id/secret', managing("Replace a webhook's secret", rotation), ({ params, body }) =>
    rotateSecret(params.id, body),
  );
  app.delete('/webhooks/:id', managing('Remove a webhook'), ({ params }) => removeWebhook(params.id));

  const watching = about({ right: 'stock.manage', feature: 'integrations' });
  app.get('/erp', watching('Read the status of the ERP sync'), describeErp);
  app.post('/erp/sync', watching('Push to the ERP within seconds'), pushSoon);
  app.put('/erp', managing('Connect the ERP', erpSchema), ({ body }) => setErp(body));
  app.delete('/erp', managing('Disconnect the ERP'), removeErp);

  const keeping = about({ right: 'apiKeys.manage', callers: SIGNED_IN });
  app.get('/api-keys', keeping('List the API keys'), wholeList(listApiKeys));
  app.post('/api-keys', keeping('Make an API key, which is shown once', withId(apiKeySchema)), ({ body }) =>
    createApiKey(body),
  );
  app.delete('/api-keys/:id', keeping('Revoke an API key'), ({ params }) => revokeApiKey(params.id));
}
