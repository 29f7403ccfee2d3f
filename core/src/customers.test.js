import { expect, test } from 'vitest';
import { customerSearchWords, looksLikePhone } from './customers.js';

test.each(['5000 1234', '+965 (5000) 12-34', '٠٥٠ ١٢٣', '\u202a+965 5000\u202c'])(
  '%s looks like a phone number',
  (typed) => {
    expect(looksLikePhone(typed)).toBe(true);
  },
);

test.each(['Block 4', '+', ''])('"%s" does not look like a phone number', (typed) => {
  expect(looksLikePhone(typed)).toBe(false);
});

test('a number is searched for without its dialling zeros, and a name word by word', () => {
  expect(customerSearchWords('00965 5000')).toEqual(['9655000']);
  expect(customerSearchWords('050-123')).toEqual(['50123']);
  expect(customerSearchWords('0')).toEqual(['0']);
  expect(customerSearchWords('  مكتبة  الأمل ')).toEqual(['مكتبه', 'الامل']);
});
