import { expect, test } from 'vitest';
import { formatPhone, parsePhone, phoneCountryOf } from './phone.js';

test.each([
  '50001234',
  '5000 1234',
  '5000-1234',
  '٥٠٠٠١٢٣٤',
  '+965 5000 1234',
  '00965 50001234',
  '(+965) 5000 1234',
  '(00965) 5000 1234',
  '96550001234',
  '\u202a+965 5000 1234\u202c',
])('%j typed in Kuwait is one number', (typed) => {
  expect(parsePhone(typed, 'KW')).toBe('+96550001234');
});

test('a trunk zero is dropped, and a foreign number keeps its country', () => {
  expect(parsePhone('050 123 4567', 'SA')).toBe('+966501234567');
  expect(parsePhone('+966 50 123 4567', 'KW')).toBe('+966501234567');
});

test.each(['', '123', 'call me', '5000 1234 or 5000 5678', null])('%j is no number', (typed) => {
  expect(parsePhone(typed, 'KW')).toBeNull();
});

test('without a country, only a number with its code can be read', () => {
  expect(phoneCountryOf('EUR')).toBeNull();
  expect(parsePhone('50001234', null)).toBeNull();
  expect(formatPhone(parsePhone('0096550001234', null))).toBe('+965 500 01234');
});
