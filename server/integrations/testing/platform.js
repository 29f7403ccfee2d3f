import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Webhook } from 'standardwebhooks';

/** Posts as a delivery platform does, and answers `{status, body}`. A string is sent as it is. */
export function deliver(server, { path, secret }, payload, signedAt = new Date()) {
  const body = Buffer.from(typeof payload === 'string' ? payload : JSON.stringify(payload));
  const id = `msg_${randomUUID()}`;
  return server.client().request('POST', path, body, {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': Math.floor(signedAt.getTime() / 1000),
    'webhook-signature': new Webhook(secret).sign(id, signedAt, body),
  });
}

export const addPlatform = (shop, source = 'aggregator') =>
  shop.owner.post('/webhooks', { name: 'Platform', source });

/** A named example from the manual, with the shop's ids in it. */
export function documented(name, shop, orderId) {
  const page = readFileSync(new URL('../../../docs/integrations.md', import.meta.url), 'utf8');
  const [, json] = new RegExp(`<!-- example: ${name} -->\\s+\`\`\`json([^\`]+)`).exec(page);
  const ids = {
    BRANCH_ID: shop.branch.id,
    STOCK_ITEM_ID: shop.stock.patty.id,
    ITEM_ID: shop.items.burger.id,
    ORDER_ID: orderId,
  };
  return JSON.parse(json.replace(/[A-Z_]+_ID/g, (placeholder) => ids[placeholder]));
}
