import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatAmount,
  fromBase,
  minorDigits,
  parseAmount,
  parseDecimal,
  spread,
  sum,
  toBase,
} from './money.js';

describe('parseAmount', () => {
  test.each([
    ['12.5', 'KWD', 12_500],
    ['١٢٫٥٠٠', 'KWD', 12_500],
    ['۱۲.۵', 'KWD', 12_500],
    ['\u200f12,50 ', 'EUR', 1250],
    ['١٢،٥', 'KWD', 12_500],
    ['0,250', 'KWD', 250],
    ['.5', 'USD', 50],
    ['5.', 'USD', 500],
    ['1,234', 'USD', 123_400],
    ['1,234.50', 'USD', 123_450],
    ['1.234,50', 'EUR', 123_450],
    ['1\u00a0234,5', 'EUR', 123_450],
    ['١٬٢٣٤٫٥', 'KWD', 1_234_500],
    ['1,23,456.00', 'INR', 12_345_600],
    ['1.234', 'KWD', 1234],
    ['3 kwd', 'KWD', 3000],
    ['9176', 'JPY', 9176],
  ])('reads %s in %s', (text, currency, minor) => expect(parseAmount(text, currency)).toBe(minor));

  test.each([
    ['1,234', 'KWD'],
    ['1.234', 'USD'],
    ['1.000', 'JPY'],
    ['1.000', 'EUR'],
    ['1.2345', 'KWD'],
    ['1.5', 'JPY'],
    ['', 'KWD'],
    ['.', 'KWD'],
    ['-1', 'KWD'],
    ['1e3', 'KWD'],
    ['1.2.3', 'KWD'],
    ['12 5', 'KWD'],
    ['5 USD', 'KWD'],
    ['9'.repeat(20), 'KWD'],
    ['5', 'ZZZ'],
  ])('gives null for %s in %s', (text, currency) => expect(parseAmount(text, currency)).toBeNull());

  test('reads back whatever formatAmount writes', () => {
    const amounts = fc.integer({ min: 0, max: 1e12 });
    fc.assert(
      fc.property(amounts, fc.constantFrom('KWD', 'USD', 'JPY'), (minor, currency) => {
        expect(parseAmount(formatAmount(minor, currency), currency)).toBe(minor);
      }),
      { seed: 1 },
    );
  });
});

test('parseDecimal reads rates and percents', () => {
  expect(['٠٫٣٠٧', '12,5', '05.00', 'five'].map((text) => parseDecimal(text))).toEqual([
    '0.307',
    '12.5',
    '5',
    null,
  ]);
});

test('minor units follow ISO 4217', () => {
  expect(['KWD', 'BHD', 'IQD', 'LBP', 'JPY'].map(minorDigits)).toEqual([3, 3, 3, 2, 0]);
  expect(formatAmount(-5, 'KWD')).toBe('-0.005');
});

test('spread shares by largest remainder', () => {
  expect(spread(299, [4300, 1400, 2300])).toEqual([161, 52, 86]);
  expect(spread(299, [1, 1, 1])).toEqual([100, 100, 99]);
  expect(sum(spread(1e12 - 1, [1e12, 7, 1e11]))).toBe(1e12 - 1);
});

test('a foreign amount due rounds up, so paying it always covers the order', () => {
  const usd = { currency: 'USD', rate: '0.307' };
  expect(fromBase(4750, usd, 'KWD')).toBe(1548);
  fc.assert(
    fc.property(fc.nat(1e9), (due) => toBase(fromBase(due, usd, 'KWD'), usd, 'KWD') >= due),
    { seed: 1 },
  );
});
