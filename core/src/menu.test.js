import { expect, test } from 'vitest';
import { refusalOf, testMenu } from '../testing/orders.js';
import { buildLine, findByBarcode, runningPromotions, searchItems } from './menu.js';
import { asciiDigits } from './text.js';

const menu = testMenu({}, [
  { id: 'coffee', price: 900, name: 'Café Arabica', nameAr: 'قهوة عربيّة', barcode: '0075678164125' },
  { id: 'dessert', price: 1500, name: 'Umm Ali', nameAr: 'أم علي' },
]);

test.each([
  ['cafe', 'coffee'],
  [' ARAB caf', 'coffee'],
  ['قهوه عربيه', 'coffee'],
  ['قهـــوة', 'coffee'],
  ['ام على', 'dessert'],
])('searching for %s finds the %s', (query, itemId) => {
  expect(searchItems(menu, query).map(({ id }) => id)).toEqual([itemId]);
});

test.each(['075678164125', '0075678164125', '٠٧٥٦٧٨١٦٤١٢٥'])('scanning %s finds the item', (code) => {
  expect(findByBarcode(menu, code).id).toBe('coffee');
});

test('a PIN typed in Arabic digits is the same PIN', () => expect(asciiDigits('١٢٣٤')).toBe('1234'));

test('a line is refused unknown, repeated or too many modifiers', () => {
  const refusalFor = (modifierIds) =>
    refusalOf(() => buildLine(menu, { id: 'a', itemId: 'burger', modifierIds }));
  expect([['cheese'], ['ham'], ['egg', 'egg'], ['egg', 'cheese']].map(refusalFor)).toEqual([
    null,
    'modifier_unknown',
    'modifier_unknown',
    'modifier_count',
  ]);
});

test('a promotion runs from its start until its end', () => {
  const promotions = [{ id: 'lunch', startsAt: 100, endsAt: 200 }];
  expect([99, 100, 199, 200].map((at) => runningPromotions({ promotions }, at).length)).toEqual([0, 1, 1, 0]);
});
