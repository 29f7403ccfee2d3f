import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestBranch, testMenu } from '../../testing/orders.js';
import { sum } from '../money.js';
import { wantedLines, wantedQty } from './model.js';

const RUNS = { seed: 7, numRuns: 400 };
const between = (min, max) => fc.integer({ min, max });
const percent = between(0, 1000).map((tenths) => String(tenths / 10));

const sales = fc.record({
  items: fc.array(
    fc.record({
      price: between(0, 30_000),
      qty: between(1, 7),
      discount: fc.option(percent),
      tax: fc.option(
        fc.record({ percent: fc.constantFrom('0', '5', '12.5', '15'), inclusive: fc.boolean() }),
      ),
    }),
    { minLength: 1, maxLength: 8 },
  ),
  promotion: fc.oneof(
    fc.constant(null),
    fc.record({ kind: fc.constant('percent'), value: percent }),
    fc.record({ kind: fc.constant('fixed'), value: between(0, 100_000) }),
    fc.record({ kind: fc.constant('buyXgetY'), buyQty: between(1, 3), getQty: between(1, 2) }),
  ),
  type: fc.constantFrom('dineIn', 'delivery'),
  terms: fc.record({
    serviceChargePercent: fc.constantFrom('0', '10', '12.5'),
    deliveryFee: between(0, 2000),
    cashStep: fc.constantFrom(0, 5, 250),
  }),
});

function ringUp({ items, promotion, type, terms }) {
  const named = items.map((item, index) => ({ ...item, id: `item${index}` }));
  const branch = new TestBranch(testMenu(terms, named));
  const customer = { id: 'regular', name: 'Regular' };
  branch.open(Object.fromEntries(named.map(({ id, qty }) => [id, qty])), { type, customer });
  for (const { id, discount } of named.filter((item) => item.discount)) {
    branch.asManager('line.discount', { lineId: id, discount: { kind: 'percent', value: discount } });
  }
  branch.run('order.promotion', { promotion });
  return branch;
}

test('line shares add up to the totals, and nothing is negative', () => {
  fc.assert(
    fc.property(sales, (sale) => {
      const order = ringUp(sale).get();
      const shared = (part) => sum(order.lines, (line) => line.share[part]);
      expect(['discount', 'service', 'delivery', 'tax', 'payable'].map(shared)).toEqual([
        order.discountTotal,
        order.serviceCharge,
        order.deliveryFee,
        sum(order.taxes, (tax) => tax.amount),
        order.total,
      ]);
      const addedTax = sum(order.taxes, (tax) => (tax.inclusive ? 0 : tax.amount));
      expect(order.total).toBe(
        order.subtotal - order.discountTotal + order.serviceCharge + order.deliveryFee + addedTax,
      );
      const amounts = order.lines.flatMap((line) => [line.total, ...Object.values(line.share)]);
      expect(amounts.filter((amount) => !Number.isSafeInteger(amount) || amount < 0)).toEqual([]);
    }),
    RUNS,
  );
});

test('any run of partial refunds adds up to exactly what was paid', () => {
  fc.assert(
    fc.property(sales, between(0, 99), fc.infiniteStream(fc.nat(99)), (sale, cardPercent, picks) => {
      const branch = ringUp(sale);
      const cardCents = Math.floor((branch.get().due * cardPercent) / 100 / 3.07);
      if (cardCents > 0) {
        const card = {
          paymentId: 'card',
          method: 'cardTerminal',
          amount: cardCents,
          currency: 'USD',
          rate: '0.307',
        };
        branch.run('payment.record', card);
      }
      if (branch.get().paidAt === null) branch.payCash();
      const { paid, taxTotal } = branch.get();

      for (let lines = wantedLines(branch.get()); lines.length; lines = wantedLines(branch.get())) {
        const line = lines[picks.next().value % lines.length];
        const part = { lineId: line.id, qty: 1 + (picks.next().value % wantedQty(line)) };
        branch.asManager('refund.create', { refundId: `refund${branch.count}`, lines: [part] });
        expect(branch.get().refunds.at(-1).amount).toBeGreaterThanOrEqual(0);
      }

      const { refunds } = branch.get();
      const tenders = refunds.flatMap((refund) => refund.tenders);
      expect(sum(refunds, (refund) => refund.amount)).toBe(paid);
      expect(sum(tenders, (tender) => tender.amountBase)).toBe(paid);
      expect(sum(tenders, (tender) => (tender.paymentId === 'card' ? tender.amount : 0))).toBe(cardCents);
      expect(sum(refunds, (refund) => sum(refund.lines, (line) => line.tax))).toBe(taxTotal);
      expect(sum(branch.effectsOf('points'), ({ points }) => points)).toBe(0);
    }),
    RUNS,
  );
});
