import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { usePayingShop } from './testing.js';

const scene = usePayingShop();
const { openOrder, card, pay, reread, rows, reviews, unanswered, followUpAfter } = scene;
const refunded = () => scene.gateway.refunds().map(({ amount }) => amount);
const paidOrder = async (rest) => (await pay(card(await openOrder(), 10_000, rest))).order;
const refund = (order, body) =>
  scene.shop.manager.post(`/orders/${order.id}/refunds`, { id: randomUUID(), reason: 'Cold', ...body });
const tenderOf = (order) => order.refunds[0].tenders[0];
const settle = (order, action, id = randomUUID()) =>
  scene.shop.manager.post(`/orders/${order.id}/refunds/settle`, { id, tenderId: tenderOf(order).id, action });
const burgers = (qty) => ({ lines: [{ lineId: 'burgers', qty }] });

test('a cashier refunds only with an approval, and a repeat refunds once', async () => {
  const { cashier, pins } = scene.shop;
  const order = await paidOrder({ method: 'cash' });
  const request = (headers) =>
    cashier.post(`/orders/${order.id}/refunds`, { id: 'once', reason: 'Cold', ...burgers(2) }, headers);
  await expect(request()).rejects.toMatchObject({ code: 'approval_required' });
  const { approval } = await cashier.post('/auth/approvals', {
    pin: pins.manager,
    action: 'refund',
    orderId: order.id,
  });
  await request({ 'x-approval': approval });
  expect((await request({ 'x-approval': approval })).refunded).toBe(4000);
  expect(await rows('refundTenders')).toMatchObject([
    { method: 'cash', status: 'done', amount: 4000, terminalId: scene.shop.terminal.id },
  ]);
});

test('part refunds go back to the card, and never exceed it', async () => {
  const order = await paidOrder();
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => refund(order, burgers(2))));
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['qty_exceeds_line']);
  expect((await refund(order)).payments[0].status).toBe('refunded');
  expect(refunded()).toEqual([4000, 4000, 2000]);
});

test.each(['lostReply', 'timeout'])(
  'a refund that met a %s is made once, however it is retried',
  async (outcome) => {
    const paid = await paidOrder();
    const body = { id: 'slow', ...burgers(1) };
    const order = await unanswered(outcome, () => refund(paid, body));
    expect(tenderOf(order).status).toBe('pending');
    await expect(settle(order, 'cash')).rejects.toMatchObject({ code: 'refund_not_failed' });
    await Promise.all([refund(paid, body), settle(order, 'retry'), followUpAfter(60_000)]);
    expect([tenderOf(await reread(order)).status, refunded()]).toEqual(['done', [2000]]);
  },
);

test('a declined refund goes to review, and can be tried again', async () => {
  const paid = await paidOrder();
  scene.gateway.next('declined');
  const order = await refund(paid, burgers(1));
  expect(await reviews()).toMatchObject([{ reason: 'refund_failed', detail: { amount: 2000 } }]);
  await Promise.all([settle(order, 'retry'), settle(order, 'retry')]);
  expect([tenderOf(await reread(order)).status, refunded(), await reviews()]).toEqual(['done', [2000], []]);
});

test('a declined refund handed over in cash is booked to the drawer, and never reaches the card', async () => {
  const paid = await paidOrder();
  scene.gateway.next('declined');
  const order = await refund(paid);
  await settle(order, 'cash');
  await settle(order, 'retry');
  expect(await rows('refundTenders')).toMatchObject([{ method: 'cash', status: 'done', amount: 10_000 }]);
  expect([refunded(), await reviews()]).toEqual([[], []]);
});

test("a manager's word on a refund counts only while the gateway is silent", async () => {
  const [first, second] = [await paidOrder(), await paidOrder()];
  const answered = await unanswered('lostReply', () => refund(first));
  expect(tenderOf(await settle(answered, 'failed')).status).toBe('done');
  await scene.gateway.close();
  const silent = await refund(second);
  await followUpAfter(6 * 60_000);
  expect(await reviews()).toMatchObject([{ reason: 'refund_unconfirmed' }]);
  expect(tenderOf(await settle(silent, 'failed')).status).toBe('failed');
  expect(await reviews()).toMatchObject([{ reason: 'refund_failed' }]);
});

test('a card refund in a branch that has since removed its gateway fails, and can be given in cash', async () => {
  const paid = await paidOrder();
  await scene.shop.owner.delete(`/branches/${paid.branchId}/gateway`);
  const order = await refund(paid);
  expect(tenderOf(order).status).toBe('failed');
  expect(tenderOf(await settle(order, 'cash'))).toMatchObject({ status: 'done', method: 'cash' });
});
