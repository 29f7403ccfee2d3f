import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { issueToken } from '../../auth/tokens.js';
import { commands as cashCommands } from '../../cash/commands.js';
import { transaction } from '../../db/index.js';
import { addReviews } from '../../review/reviews.js';
import { createRestaurant } from '../restaurant.js';

async function createAccountRecords(shop) {
  const { owner } = shop;
  const form = new FormData();
  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } });
  form.set('file', new Blob([await pixel.png().toBuffer()]), 'pixel.png');
  const customer = await owner.post('/customers', { name: 'Office on Block 4', phone: '+96550001234' });
  return {
    brandId: shop.brand.id,
    categoryId: shop.category.id,
    itemId: shop.items.burger.id,
    modifierGroupId: shop.modifierGroups.extras.id,
    modifierId: shop.modifiers.cheese.id,
    taxRateId: shop.taxRate.id,
    staffId: shop.kitchen.id,
    imageId: (await owner.post('/images', form)).id,
    webhookId: (await owner.post('/webhooks', { name: 'Platform', source: 'aggregator' })).id,
    apiKeyId: (await owner.post('/api-keys', { name: 'ERP', access: 'read', password: shop.password })).id,
    customerId: customer.id,
    addressId: (await owner.post(`/customers/${customer.id}/addresses`, { line: 'Street 1' })).id,
  };
}

async function createBranchRecords(server, shop, terminal) {
  const { branchId } = terminal;
  const till = await terminal.signIn('admin');
  const add = async (path, record) => (await till.post(path, { branchId, name: 'Spare', ...record })).id;
  const lines = () => [{ id: randomUUID(), itemId: shop.items.burger.id, qty: 2 }];

  await add('/orders', { type: 'takeaway', lines: lines(), payments: [{ method: 'cash', amount: 5000 }] });
  const orderId = await add('/orders', { type: 'takeaway', lines: lines() });
  const [paymentId, returnedId] = [randomUUID(), randomUUID()];
  for (const id of [paymentId, returnedId])
    await till.post('/payments', { id, orderId, method: 'cash', amount: 500 });
  await till.post(`/orders/${orderId}/returns`, { id: randomUUID(), paymentId: returnedId });
  const order = await till.post(`/orders/${orderId}/send`, {});
  const toReview = () => transaction(() => addReviews(branchId, [{ reason: 'price_changed', orderId }]));
  await server.run(toReview, shop.accountId);
  const opening = { data: { id: randomUUID(), openingFloat: 0 }, at: server.clock.now() };
  const drawer = { branchId, terminalId: terminal.id, staffId: till.id };
  await server.run(() => cashCommands['cashSession.open'].apply(opening, drawer), shop.accountId);

  return {
    branchId,
    terminalId: terminal.id,
    orderId,
    paymentId,
    cashSessionId: opening.data.id,
    lineId: order.lines[0].id,
    tenderId: order.refunds[0].tenders[0].id,
    ticketId: order.tickets[0].id,
    reviewId: (await till.get(`/reviews?branchId=${branchId}`)).data[0].id,
    tableId: await add('/tables', { label: 'Spare' }),
    rateId: await add('/rates', { currency: 'SAR', rate: '0.082' }),
    driverId: await add('/drivers'),
    printerId: await add('/printers', { ip: '127.0.0.1', role: 'receipt' }),
    stockItemId: await add('/stock-items', { unit: 'kg' }),
    promotionId: await add('/promotions', {
      brandId: shop.brand.id,
      branchIds: [branchId],
      kind: 'fixed',
      value: 1,
    }),
  };
}

/** One caller of every kind, and staff in every role, as `{name, kind, role, client}`. */
async function createCallers(server, shop) {
  const issue = async (token) =>
    server.client((await server.run(() => issueToken(token), shop.accountId)).token);
  const released = await shop.pairTerminal();
  await shop.owner.delete(`/terminals/${released.id}`);
  const of = (kind, client, role) => ({ name: kind === 'staff' ? role : kind, kind, role, client });
  return [
    of('owner', shop.owner, 'admin'),
    ...Object.keys(shop.pins).map((role) => of('staff', shop[role], role)),
    of('terminal', shop.terminal),
    of('releasedTerminal', released),
    of('apiKey', await issue({ kind: 'apiKey', role: 'admin', staffId: shop.admin.id }), 'admin'),
    of('bridge', await issue({ kind: 'bridge', terminalId: shop.terminal.id })),
  ];
}

/**
 * A restaurant with one record of every kind that a route can name. `ids` holds them by field name, and
 * `otherBranchIds` holds those of the branch that its staff are not assigned to.
 */
export async function createWorld(server) {
  const shop = await createRestaurant(server);
  return {
    ...shop,
    ids: {
      ...(await createAccountRecords(shop)),
      ...(await createBranchRecords(server, shop, shop.terminal)),
    },
    otherBranchIds: await createBranchRecords(server, shop, await shop.pairTerminal(shop.otherBranch.id)),
    callers: await createCallers(server, shop),
  };
}
