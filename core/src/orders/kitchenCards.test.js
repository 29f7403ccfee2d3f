import { expect, test } from 'vitest';
import { TestBranch } from '../../testing/orders.js';
import { kitchenCards, stillToMake, ticketUrgency } from './kitchenCards.js';

const HOUR_MS = 3_600_000;

test('stations see what is cooking, and the pass sees a whole order once it is all ready', () => {
  const branch = new TestBranch();
  const cards = () => kitchenCards([branch.get()], 0);
  const bump = (lineIds, status) => branch.run('kitchen.bump', { lineIds, status });
  branch.open({ burger: 2, cola: 1, juice: 3 });
  branch.send();
  bump(['cola'], 'ready');
  expect(stillToMake(cards().cooking).map(({ qty, name }) => `${qty} ${name}`)).toEqual([
    '3 juice',
    '2 burger',
  ]);
  bump(['juice'], 'ready');
  expect(cards()).toMatchObject({
    cooking: [{ ticket: { station: 'Grill' } }],
    waiting: [{ status: 'ready' }],
  });
  expect(cards().waiting[0].isWhole).toBeUndefined();
  bump(['burger'], 'ready');
  expect(cards()).toMatchObject({ cooking: [], waiting: [{ isWhole: true, lines: { length: 3 } }] });
  bump(['burger', 'cola', 'juice'], 'served');
  expect(cards()).toEqual({ cooking: [], waiting: [] });
});

test("a paid order's unbumped tickets clear when the business day ends, and an unpaid one's never", () => {
  const branch = new TestBranch();
  branch.open({ burger: 1 });
  const unpaid = branch.send();
  const paid = { ...branch.payCash(), ticketsClearAt: 5 * HOUR_MS };
  const shown = (order, hours) => kitchenCards([order], hours * HOUR_MS).cooking.length;
  expect([shown(paid, 4), shown(paid, 5), shown(unpaid, 50)]).toEqual([1, 0, 1]);
});

test('a ticket turns amber at 10 minutes and red at 20', () => {
  const urgencies = [599, 600, 1199, 1200].map((seconds) => ticketUrgency({ sentAt: 0 }, seconds * 1000));
  expect(urgencies).toEqual(['fresh', 'slow', 'slow', 'overdue']);
});
