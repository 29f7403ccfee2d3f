import { describe, expect, test } from 'vitest';
import { refusalOf, TestBranch, testMenu } from '../../testing/orders.js';
import { likelyNotes } from '../tender.js';

const customer = { id: 'regular', name: 'Regular', phone: null };

function branchWith(prices, terms, details) {
  const items = prices.map((price, index) => ({ id: `item${index}`, price }));
  const branch = new TestBranch(testMenu(terms, items));
  branch.open(Object.fromEntries(items.map(({ id }) => [id, 1])), details);
  return branch;
}

const card = (paymentId, amount, extra) => ({
  paymentId,
  method: 'cardGateway',
  amount,
  currency: 'KWD',
  rate: '1',
  ...extra,
});

function payByCard(branch, data) {
  branch.run('payment.start', data);
  return branch.run('payment.settle', { paymentId: data.paymentId, status: 'captured' });
}

const pointsOf = (branch) => branch.effectsOf('points').map(({ points }) => points);
const stockOf = (branch) =>
  branch.effectsOf('stock').flatMap(({ kind, movements }) => movements.map(({ qty }) => `${kind} ${qty}`));

describe('cash', () => {
  test('5.000 for 4.750 gives 0.250 change and 4 points', () => {
    const branch = branchWith([4750], {}, { customer });
    expect(branch.payCash(5000)).toMatchObject({
      status: 'paid',
      payments: [{ applied: 4750, change: 250 }],
    });
    expect(pointsOf(branch)).toEqual([4]);
  });

  test('20 USD at 0.307 for 4.750 KWD gives 1.390 KWD change', () => {
    const order = branchWith([4750]).payCash(2000, { currency: 'USD', rate: '0.307' });
    expect(order.payments[0]).toMatchObject({ amount: 2000, amountBase: 6140, change: 1390 });
  });

  test.each([
    [2290, 2300, 10, 0],
    [2290, 2290, 0, 0],
    [2290, 5000, 10, 2700],
    [2240, 2200, -40, 0],
    [40, 100, -40, 100],
  ])('with a cash step of 1.00, %i due is closed by %i', (due, tendered, rounding, change) => {
    const order = branchWith([due], { currency: 'USD', cashStep: 100 }).payCash(tendered);
    expect(order).toMatchObject({ status: 'paid', rounding, total: due + rounding, payments: [{ change }] });
  });

  test('a zero total closes without a payment, and an empty order does not', () => {
    expect(branchWith([0]).payCash()).toMatchObject({ status: 'paid', payments: [] });
    expect(refusalOf(() => branchWith([]).run('order.close', {}))).toBe('order_empty');
  });

  test('cash whose change does not add up is refused', () => {
    const data = { paymentId: 'p', amount: 100, currency: 'KWD', rate: '1', applied: 4750, change: 0 };
    expect(refusalOf(() => branchWith([4750]).run('payment.cash', data))).toBe('payment_invalid');
  });

  test('likely notes lie just above the amount due', () => {
    expect(likelyNotes(5033, 'KWD')).toEqual([6000, 10_000, 20_000]);
  });
});

describe('cards', () => {
  test('5.634 by card leaves nothing due, and more than is due is refused', () => {
    expect(payByCard(branchWith([5634]), card('p', 5634))).toMatchObject({ status: 'paid', due: 0 });
    expect(refusalOf(() => payByCard(branchWith([5634]), card('p', 5635)))).toBe('amount_exceeds_due');
  });

  test('a pending payment holds its amount and blocks void, merge and split until it fails', () => {
    const branch = branchWith([5000, 5000]);
    branch.open({ cola: 1 }, {}, { orderId: 'other' });
    branch.run('payment.start', card('first', 6000));
    const attempts = [
      () => branch.run('payment.start', card('second', 6000)),
      () => branch.asManager('order.void', { reason: 'Left' }),
      () => branch.run('order.merge', { fromOrderId: 'other' }),
      () => branch.run('order.split', { toOrderId: 'new', lines: [{ lineId: 'item0' }] }),
    ];
    expect(attempts.map(refusalOf)).toEqual(['amount_exceeds_due', ...Array(3).fill('payment_pending')]);
    const order = branch.run('payment.settle', { paymentId: 'first', status: 'failed', failure: 'declined' });
    expect(order).toMatchObject({ status: 'open', due: 10_000, pendingAmount: 0 });
  });

  test('a capture after the guest paid cash goes to review, and returning it leaves the sale whole', () => {
    const branch = branchWith([6000]);
    branch.run('payment.start', card('late', 6000));
    branch.payCash();
    expect(branch.run('payment.settle', { paymentId: 'late', status: 'captured' }).refundDue).toBe(6000);
    expect(branch.effectsOf('review').map(({ reason }) => reason)).toEqual(['overpaid']);
    const order = branch.asManager('payment.return', { refundId: 'r', paymentId: 'late' });
    expect(order).toMatchObject({
      refundDue: 0,
      refunded: 0,
      refunds: [{ tenders: [{ status: 'pending' }] }],
    });
    expect(branch.effectsOf('sale')).toHaveLength(1);
  });
});

describe('discounts', () => {
  const discount = (kind, value) => ({ lineId: 'burger', discount: { kind, value } });

  test('above the limit a discount needs a manager', () => {
    const branch = new TestBranch();
    branch.open({ burger: 1 });
    expect(branch.run('line.discount', discount('percent', '20')).total).toBe(1600);
    expect(refusalOf(() => branch.run('line.discount', discount('amount', 401)))).toBe('approval_required');
    expect(branch.asManager('line.discount', discount('percent', '100')).total).toBe(0);
    expect(refusalOf(() => branch.run('line.edit', { lineId: 'burger', qty: 9 }))).toBe('approval_required');
  });

  test('lowering the quantity cannot turn a small discount into a free line', () => {
    const branch = new TestBranch();
    branch.open({ burger: 10 });
    branch.run('line.discount', discount('amount', 2000));
    expect(refusalOf(() => branch.run('line.edit', { lineId: 'burger', qty: 1 }))).toBe('approval_required');
  });

  test('100 points take one unit off, and come back with a void', () => {
    const branch = branchWith([2500], {}, { customer });
    const redeem = (points) => branch.run('points.redeem', { points });
    expect([150, 300].map((points) => refusalOf(() => redeem(points)))).toEqual([
      'points_step',
      'points_exceed_order',
    ]);
    expect(redeem(200).total).toBe(500);
    branch.asManager('order.void', { reason: 'Left' });
    expect(pointsOf(branch)).toEqual([-200, 200]);
  });

  test('points that a smaller order no longer needs come back', () => {
    const branch = branchWith([2500, 900], {}, { customer });
    branch.run('points.redeem', { points: 300 });
    branch.run('line.remove', { lineIds: ['item0'] });
    expect(branch.payCash().status).toBe('paid');
    expect(pointsOf(branch)).toEqual([-300, 200]);
  });

  test('the service charge is for dine-in, and the delivery fee for delivery', () => {
    const totalFor = (type) =>
      branchWith([1000], { serviceChargePercent: '10', deliveryFee: 750 }, { type }).get().total;
    expect(['dineIn', 'takeaway', 'delivery'].map(totalFor)).toEqual([1100, 1000, 1750]);
  });
});

describe('voids and refunds', () => {
  test('voiding a sent order nets to no stock, unless the food was made', () => {
    const branch = new TestBranch();
    branch.open({ burger: 2 });
    branch.send();
    expect(branch.asManager('order.void', { reason: 'Left', made: true })).toMatchObject({
      status: 'voided',
      due: 0,
    });
    expect(stockOf(branch)).toEqual(['sale -0.3', 'void 0.3', 'waste -0.3']);
  });

  test('a part-paid order is refunded before it is voided, and a paid one is never voided', () => {
    const branch = branchWith([5000]);
    const voidIt = () => branch.asManager('order.void', { reason: 'Left' });
    branch.payCash(2000);
    expect(refusalOf(voidIt)).toBe('order_part_paid');
    branch.asManager('payment.return', { refundId: 'r' });
    expect(voidIt().status).toBe('voided');
    const paid = branchWith([5000]);
    paid.payCash();
    expect(refusalOf(() => paid.asManager('order.void', { reason: 'Left' }))).toBe('order_closed');
  });

  test('of 150 and 60 at 20% off, the 150 is refunded as 120, once', () => {
    const branch = branchWith([15_000, 6000], { currency: 'USD' }, { customer });
    branch.run('order.promotion', { promotion: { kind: 'percent', value: '20' } });
    branch.payCash();
    const refund = (refundId) =>
      branch.asManager('refund.create', { refundId, lines: [{ lineId: 'item0' }] });
    expect(refund('first').refunded).toBe(12_000);
    expect(refusalOf(() => refund('second'))).toBe('qty_exceeds_line');
    expect(pointsOf(branch)).toEqual([168, -120]);
  });

  test('a refund goes to the original tender at the original rate, and puts stock back', () => {
    const branch = new TestBranch();
    branch.open({ burger: 2 });
    payByCard(branch, card('p', 1303, { currency: 'USD', rate: '0.307' }));
    branch.asManager('refund.create', { refundId: 'r1', lines: [{ lineId: 'burger', qty: 1 }] });
    const { refunds, payments } = branch.asManager('refund.create', { refundId: 'r2' });
    expect(refunds.map(({ tenders: [tender] }) => `${tender.amount} ${tender.currency}`)).toEqual([
      '652 USD',
      '651 USD',
    ]);
    expect(payments[0].status).toBe('refunded');
    expect(stockOf(branch)).toEqual(['sale -0.3', 'void 0.15', 'void 0.15']);
  });
});
