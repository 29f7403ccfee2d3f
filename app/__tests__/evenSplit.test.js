import { billFor, currentShare } from '../src/screens/payment/evenSplit';
import { quoteTyped } from '../src/screens/payment/quote';

const orderOf = (due, cashStep) => ({ due, currency: 'KWD', rules: { cashStep } });

/** What each guest hands over when all pay exactly what the screen asks, in cash. */
function sharesOf(startDue, guests, cashStep = 0) {
  const amounts = [];
  for (let order = orderOf(startDue, cashStep); order.due > 0;) {
    const bill = billFor(order, currentShare(order, { guests, startDue }));
    const { exact } = quoteTyped({
      order,
      bill,
      exchange: { currency: 'KWD', rate: '1' },
      method: 'cash',
      typed: '',
    });
    amounts.push(exact);
    order = orderOf(bill === order ? 0 : order.due - exact, cashStep);
  }
  return amounts;
}

test('the shares add up to the bill, and earlier guests carry the odd units', () => {
  expect(sharesOf(10_000, 3)).toEqual([3334, 3333, 3333]);
  expect(sharesOf(2, 4)).toEqual([1, 1]);
});

test('shares rounded to the smallest coin ask nobody twice', () => {
  expect(sharesOf(10_000, 3, 100)).toEqual([3300, 3400, 3300]);
});

test('a guest who has paid part of their share still owes the rest of it', () => {
  expect(currentShare(orderOf(8000, 0), { guests: 2, startDue: 10_000 })).toEqual({ guest: 1, amount: 3000 });
});
