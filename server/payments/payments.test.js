import { describe, expect, test } from 'vitest';
import { startTestServer } from '../testing/index.js';
import { usePayingShop } from './testing.js';

const scene = usePayingShop();
const { openOrder, card, pay, reread, rows, reviews, unanswered, followUpAfter } = scene;
const cash = (order, amount, rest) => card(order, amount, { method: 'cash', ...rest });
const charged = () => scene.gateway.charges().map(({ amount }) => amount);
const step = (name, { orderId, id }, body, who = 'cashier') =>
  scene.shop[who].post(`/orders/${orderId}/payments/${id}/${name}`, body);
const MINUTE_MS = 60_000;

async function orderOf(price, details) {
  const item = await scene.shop.owner.post('/items', {
    categoryId: scene.shop.category.id,
    name: 'Dish',
    price,
  });
  return openOrder(1, { lines: [{ itemId: item.id, qty: 1 }], ...details });
}

describe('cash and recorded tenders', () => {
  test('20 USD at 0.307 for 4.750 KWD gives 1.390 KWD, once, and the ledger keeps each figure', async () => {
    const body = cash(await orderOf(4750), 2000, { currency: 'USD', rate: '0.307' });
    const paid = { status: 'captured', change: 1390, order: { status: 'paid', due: 0 } };
    expect([await pay(body), await pay(body)]).toMatchObject([paid, paid]);
    expect(await rows('payments')).toMatchObject([
      { amount: 2000, currency: 'USD', applied: 4750, change: 1390, terminalId: scene.shop.terminal.id },
    ]);
    await expect(pay({ ...body, amount: 5000 })).rejects.toMatchObject({ status: 409, code: 'id_conflict' });
  });

  test('a bill split over every tender is paid by the last', async () => {
    const order = await openOrder();
    const statuses = [];
    for (const method of ['cardGateway', 'wallet', 'aggregator', 'cardTerminal', 'cash']) {
      statuses.push((await pay(card(order, 2000, { method, gatewayRef: 'SLIP 7' }))).order.status);
    }
    expect(statuses).toEqual(['open', 'open', 'open', 'open', 'paid']);
    expect(charged()).toEqual([2000, 2000]);
    expect((await reread(order)).payments[3].gatewayRef).toBe('SLIP 7');
  });

  test.each([
    [{ amount: 10_001 }, 'amount', 'amount_exceeds_due'],
    [{ amount: 0 }, 'amount', 'amount_required'],
    [{ amount: -1, method: 'cash' }, 'amount', 'amount_negative'],
    [{ amount: 1.5 }, 'amount', 'amount_invalid'],
    [{ currency: 'USD', rate: '0.5' }, 'rate', 'rate_changed'],
    [{ currency: 'EUR' }, 'currency', 'currency_not_taken'],
    [{ method: 'cardTerminal', gatewayRef: '4111 1111 1111 1111' }, 'gatewayRef', 'card_number_refused'],
  ])('%j is refused beside its field', async (fault, path, code) => {
    await expect(pay(card(await openOrder(), 1000, fault))).rejects.toMatchObject({
      fields: [{ path, code }],
    });
    expect([await rows('payments'), charged()]).toEqual([[], []]);
  });
});

describe('cards', () => {
  test('5.634 KWD by card leaves nothing due', async () => {
    expect(await pay(card(await orderOf(5634)))).toMatchObject({
      status: 'captured',
      order: { status: 'paid', due: 0 },
    });
    expect(charged()).toEqual([5634]);
  });

  test('a decline leaves the order open, and its repeat is not sent again', async () => {
    const body = card(await openOrder(), 6000);
    scene.gateway.next('declined');
    const declined = { status: 'failed', failure: 'declined', outcomeUnknown: false, order: { due: 10_000 } };
    expect([await pay(body), await pay(body)]).toMatchObject([declined, declined]);
    expect(await rows('payments')).toMatchObject([{ status: 'failed', amount: 6000 }]);
    expect(charged()).toEqual([]);
  });

  test.each(['lostReply', 'timeout'])('after a %s, Retry ends in one charge', async (outcome) => {
    const order = await openOrder(3);
    const body = card(order, 6000);
    const first = await unanswered(outcome, () => pay(body));
    expect(first).toMatchObject({ status: 'failed', failure: 'timeout', outcomeUnknown: true });
    await expect(pay(card(order, 6000))).rejects.toMatchObject({ code: 'payment_pending' });
    expect(await pay(body)).toMatchObject({ status: 'captured', order: { status: 'paid' } });
    expect(charged()).toEqual([6000]);
  });

  test('a double tap charges once, with the same id or a new one', async () => {
    const body = card(await openOrder(), 3000, { expectedDue: 10_000 });
    await Promise.allSettled([pay(body), pay(body), pay({ ...body, id: 'second-tap' })]);
    expect(charged()).toEqual([3000]);
  });

  test('ten payments at once, on two processes, capture the total and move stock and points once', async () => {
    const { shop, server } = scene;
    const second =
      process.env.TEST_DATABASE_URL &&
      (await startTestServer({ sharing: server, env: { ALLOW_PRIVATE_HOSTS: 'true' } }));
    const customer = await shop.cashier.post('/customers', {
      name: 'Office on Block 4',
      phone: '+96550001234',
    });
    const order = await openOrder(5, { customerId: customer.id });
    const tills = [shop.cashier, (second || server).client(shop.cashier.token)];
    const answers = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        tills[index % 2].request('POST', '/payments', card(order, 5000)),
      ),
    );
    if (second) await second.close();
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, ...Array(8).fill(409)]);
    expect(charged()).toEqual([5000, 5000]);
    expect(await reread(order)).toMatchObject({ status: 'paid', paid: 10_000, refundDue: 0 });
    expect(await rows('stockMovements')).toHaveLength(1);
    expect(await rows('loyaltyEntries')).toMatchObject([{ points: 10 }]);
  });

  test('a charge still on its way is not written off by a status query', async () => {
    const order = await openOrder();
    await unanswered('delayed', () => pay(card(order)));
    await followUpAfter(MINUTE_MS);
    expect((await reread(order)).pendingAmount).toBe(10_000);
    scene.gateway.release();
    await followUpAfter(MINUTE_MS);
    expect([(await reread(order)).status, charged()]).toEqual(['paid', [10_000]]);
  });

  test.each([
    ['the cashier', (body) => step('cancel', body)],
    ['the job', () => followUpAfter(4 * MINUTE_MS)],
  ])('a charge that %s cancelled cannot arrive late beside the next one', async (_, cancel) => {
    const order = await openOrder();
    const body = card(order);
    await unanswered('delayed', () => pay(body));
    await cancel(body);
    const { payments } = (await pay(card(order))).order;
    scene.gateway.release();
    expect(payments).toMatchObject([{ status: 'failed', failure: 'cancelled' }, { status: 'captured' }]);
    expect(charged()).toEqual([10_000]);
  });

  test('cancelling a charge that was captured shows it as captured', async () => {
    const body = card(await openOrder());
    await unanswered('lostReply', () => pay(body));
    expect(await step('cancel', body)).toMatchObject({ status: 'captured', order: { status: 'paid' } });
  });

  test('a gateway that waits for the guest is followed up', async () => {
    const order = await openOrder();
    scene.gateway.next('pending');
    expect(await pay(card(order))).toMatchObject({ status: 'pending', outcomeUnknown: false });
    scene.gateway.release();
    await followUpAfter(6000);
    expect((await reread(order)).status).toBe('paid');
  });

  test('Retry after the guest paid cash charges nothing', async () => {
    const order = await openOrder();
    const body = card(order);
    await unanswered('timeout', () => pay(body));
    await pay(cash(order));
    expect(await pay(body)).toMatchObject({ status: 'failed', failure: 'cancelled' });
    expect(charged()).toEqual([]);
  });

  test('a capture found after the guest paid cash goes to review, and is given back to the card', async () => {
    const order = await openOrder();
    const body = card(order);
    await unanswered('lostReply', () => pay(body));
    await pay(cash(order));
    await followUpAfter(MINUTE_MS);
    expect(await reviews()).toMatchObject([{ reason: 'overpaid', order: { refundDue: 10_000 } }]);
    await scene.shop.manager.post(`/orders/${order.id}/returns`, { id: 'back', paymentId: body.id });
    expect(scene.gateway.refunds()).toMatchObject([{ chargeId: body.id, amount: 10_000 }]);
    expect(await reviews()).toEqual([]);
  });

  test('a gateway that cannot have taken the charge fails it at once', async () => {
    const order = await openOrder();
    const failed = { status: 'failed', failure: 'unreachable', order: { pendingAmount: 0 } };
    await scene.setGateway({ secret: 'wrong' });
    expect(await pay(card(order))).toMatchObject(failed);
    await scene.gateway.close();
    expect(await pay(card(order))).toMatchObject(failed);
  });

  test('a gateway that stays silent keeps its hold and its address until a manager settles it', async () => {
    const body = card(await openOrder());
    await unanswered('lostReply', () => pay(body));
    await scene.gateway.close();
    expect(await step('cancel', body)).toMatchObject({ outcomeUnknown: true });
    await expect(scene.setGateway({ url: `${scene.gateway.url}/new` })).rejects.toMatchObject({
      code: 'gateway_busy',
    });
    await followUpAfter(6 * MINUTE_MS);
    await followUpAfter(6 * MINUTE_MS);
    expect(await reviews()).toMatchObject([{ reason: 'payment_unconfirmed' }]);
    await expect(step('settle', body, { wasCharged: true })).rejects.toMatchObject({ status: 403 });
    expect((await step('settle', body, { wasCharged: true }, 'manager')).order.status).toBe('paid');
    expect(await reviews()).toEqual([]);
  });
});

describe('gateway settings', () => {
  const path = () => `/branches/${scene.shop.branch.id}/gateway`;

  test('the secret is stored encrypted, never sent back, and never sent to a new address', async () => {
    const { owner, manager } = scene.shop;
    const { url, secret } = scene.gateway;
    expect(JSON.stringify([await owner.get(path()), await rows('gateways')])).not.toContain(secret);
    await owner.put(path(), { url });
    expect(await owner.post(`${path()}/test`)).toEqual({ works: true });
    await expect(owner.put(path(), { url: `${url}/other` })).rejects.toMatchObject({
      fields: [{ path: 'secret' }],
    });
    await expect(manager.get(path())).rejects.toMatchObject({ status: 403 });
    await scene.setGateway({ secret: 'wrong' });
    expect(await owner.post(`${path()}/test`)).toEqual({ works: false, problem: 'secret_refused' });
  });

  test('without a gateway a branch takes no card or wallet payment, but records a card machine', async () => {
    await scene.shop.owner.delete(path());
    const order = await openOrder();
    await expect(pay(card(order))).rejects.toMatchObject({ code: 'gateway_not_set' });
    expect((await pay(card(order, 10_000, { method: 'cardTerminal' }))).order.status).toBe('paid');
  });

  test('by default a loopback gateway is neither saved nor called', async () => {
    const { config } = scene.server;
    await scene.server.stop();
    config.allowPrivateHosts = false;
    await scene.server.start();
    await expect(scene.setGateway()).rejects.toMatchObject({
      fields: [{ path: 'url', code: 'url_private' }],
    });
    expect(await pay(card(await openOrder()))).toMatchObject({ status: 'failed', failure: 'unreachable' });
    expect(charged()).toEqual([]);
    await scene.server.stop();
    config.allowPrivateHosts = true;
    await scene.server.start();
  });
});
