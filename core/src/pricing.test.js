import { expect, test } from 'vitest';
import { priceOrder } from './pricing.js';

const including = (percent) => ({ percent, inclusive: true });
const plus = (percent) => ({ percent, inclusive: false });
const line = (unitPrice, tax, extra) => ({ unitPrice, qty: 1, tax, ...extra });
const fixed = (value) => ({ kind: 'fixed', value });
const percent = (value) => ({ kind: 'percent', value });

test.each([
  ['52.50 including 12%', [line(5250, including('12'))], null, 563, 5250],
  ['11.90 including 21%', [line(1190, including('21'))], null, 207, 1190],
  ['9176 plus 19% with no decimals', [line(9176, plus('19'))], null, 1743, 10_919],
  [
    'three lines including 5%',
    [1000, 1500, 1050].map((price) => line(price, including('5'))),
    null,
    169,
    3550,
  ],
  [
    'two lines including 15%, rounded once',
    [5800, 28_800].map((price) => line(price, including('15'))),
    null,
    4513,
    34_600,
  ],
  ['320.00 plus 15%, less 100.00', [line(32_000, plus('15'))], fixed(10_000), 3300, 25_300],
  ['3 × 1.23 plus 20%', [line(123, plus('20'), { qty: 3 })], null, 74, 443],
  [
    'a line discount, 10% off, plus 20%',
    [line(155_880, plus('20'), { lineDiscount: 15_588 })],
    percent('10'),
    25_253,
    151_516,
  ],
  ['10.000 less 10%, plus 5%', [line(10_000, plus('5'))], percent('10'), 450, 9450],
  ['a discount above the subtotal', [line(500, plus('5'))], fixed(900), 0, 0],
])('%s', (_, lines, promotion, taxTotal, total) => {
  expect(priceOrder({ lines, promotion })).toMatchObject({ taxTotal, total });
});

test('a discount is shared between lines at different rates', () => {
  const priced = priceOrder({
    lines: [line(500, including('20')), line(500, plus('0'))],
    promotion: fixed(500),
  });
  expect(priced.total).toBe(500);
  expect(priced.lines.map(({ share }) => share.payable)).toEqual([250, 250]);
});

test('a service charge is taxed at the rates of its lines', () => {
  const priced = priceOrder({ lines: [line(50_000, plus('12.5'))], serviceChargePercent: '10' });
  expect(priced).toMatchObject({ serviceCharge: 5000, taxTotal: 6875, total: 61_875 });
});

test('modifiers count for every unit, and cannot take a line below zero', () => {
  const priced = (priceDelta) =>
    priceOrder({ lines: [line(2000, null, { qty: 2, modifiers: [{ priceDelta }] })] });
  expect([priced(250).total, priced(-3000).total]).toEqual([4500, 0]);
});

test('a promotion with an item list leaves other items alone', () => {
  const lines = [line(1000, null, { itemId: 'tea' }), line(4000, null, { itemId: 'cake' })];
  const discountOf = (promotion) =>
    priceOrder({ lines, promotion: { ...promotion, itemIds: ['tea'] } }).discountTotal;
  expect([discountOf(percent('50')), discountOf(fixed(3000))]).toEqual([500, 1000]);
});

test('buy two, get one makes the cheapest units free', () => {
  const promotion = { kind: 'buyXgetY', buyQty: 2, getQty: 1 };
  const discountOf = (dearQty) =>
    priceOrder({ lines: [line(900, null, { qty: dearQty }), line(300, null)], promotion }).discountTotal;
  expect([1, 2, 4, 5].map(discountOf)).toEqual([0, 300, 300, 1200]);
});
