import { beforeEach, expect, test } from 'vitest';
import { refusalOf, TestBranch } from '../../testing/orders.js';
import { sum } from '../money.js';

let branch;
beforeEach(() => {
  branch = new TestBranch();
  branch.open({ burger: 1, cola: 1 });
});

const quantities = (order = branch.get()) => Object.fromEntries(order.lines.map(({ id, qty }) => [id, qty]));
const setQty = (till, lineId, qty) => till.run('line.edit', { lineId, qty });
const reviews = () => branch.effectsOf('review').map(({ reason }) => reason);
const followUp = () => branch.get(branch.get().followUps.B);

test('changes to different lines both stand', () => {
  const upload = branch.offline('B', (till) => {
    setQty(till, 'cola', 2);
    setQty(till, 'cola', 3);
    till.add({ juice: 2 });
  });
  setQty(branch, 'burger', 2);
  upload();
  expect(quantities()).toEqual({ burger: 2, cola: 3, juice: 2 });
  expect(branch.get().notes).toEqual([]);
});

test.each([
  ['edited', (till) => setQty(till, 'cola', 2), { burger: 1, cola: 2 }],
  ['sent', (till) => till.send(), { burger: 1, cola: 1 }],
  ['removed', (till) => till.run('line.remove', { lineIds: ['cola'] }), { burger: 1 }],
  ['paid for', (till) => till.payCash(), { burger: 1, cola: 1 }],
])('an edit of a line that another terminal has %s is kept as a note', (_, act, expected) => {
  const upload = branch.offline('B', (till) => setQty(till, 'cola', 5));
  act(branch);
  upload();
  expect(quantities()).toEqual(expected);
  expect(branch.get().notes).toMatchObject([
    { line: { name: 'cola' }, attempted: { qty: 5 }, terminalId: 'B' },
  ]);
});

test('a kitchen bump is no conflict', () => {
  branch.send();
  const discount = { kind: 'percent', value: '10' };
  const upload = branch.offline('B', (till) => till.run('line.discount', { lineId: 'burger', discount }));
  branch.run('kitchen.bump', { lineIds: ['burger'], status: 'ready' }, { terminalId: 'K' });
  upload();
  expect(branch.get()).toMatchObject({ total: 2300, notes: [] });
});

test('cash taken twice is kept twice, and the food, stock and sale move once', () => {
  const upload = branch.offline('B', (till) => till.payCash(5000));
  branch.payCash();
  upload();
  expect(branch.get()).toMatchObject({ paid: 5000, refundDue: 2500 });
  expect(['sale', 'stock', 'ticket.created'].map((type) => branch.effectsOf(type).length)).toEqual([1, 1, 2]);
  expect(reviews()).toEqual(['overpaid']);
});

test('cash for an order voided meanwhile is recorded for review', () => {
  const upload = branch.offline('B', (till) => till.payCash());
  branch.asManager('order.void', { reason: 'Left' });
  upload();
  expect(branch.get()).toMatchObject({ status: 'voided', refundDue: 2500 });
  expect(reviews()).toEqual(['paid_after_void']);
});

test('lines for an order paid meanwhile move to a linked order, with their kitchen state and cash', () => {
  const upload = branch.offline('B', (till) => {
    till.add({ juice: 1 });
    setQty(till, 'juice', 2);
    till.send();
    till.run('kitchen.bump', { lineIds: ['juice'], status: 'ready' });
    till.payCash(10_000);
  });
  branch.payCash();
  upload();
  expect(followUp()).toMatchObject({
    status: 'paid',
    total: 2500,
    lines: [{ qty: 2, kitchenStatus: 'ready' }],
  });
  expect(branch.get()).toMatchObject({ total: 2500, refundDue: 2500 });
  const payments = branch.effectsOf('payment').map(({ payment }) => payment);
  expect(sum(payments, ({ amount, change }) => amount - change)).toBe(2500 + 5000);
});

test('cash for the lines that one terminal saw leaves a line added meanwhile due and unsent', () => {
  const upload = branch.offline('B', (till) => till.payCash());
  branch.add({ juice: 1 });
  upload();
  expect(branch.get()).toMatchObject({ status: 'sent', due: 1250 });
  expect(branch.get().lines.map(({ sentAt }) => sentAt !== null)).toEqual([true, true, false]);
});

test('lines and cash follow an order that was merged meanwhile', () => {
  const upload = branch.offline('B', (till) => {
    till.add({ juice: 1 });
    till.payCash();
  });
  branch.open({ water: 1 }, {}, { orderId: 'other' });
  branch.run('order.merge', { fromOrderId: 'order' }, { orderId: 'other' });
  upload();
  expect(quantities(branch.get('other'))).toEqual({ water: 1, burger: 1, cola: 1, juice: 1 });
  expect(branch.get('other')).toMatchObject({ due: 250, notes: [] });
});

test.each([
  ['paid', (till) => till.payCash(), { juice: 1 }, 2500],
  ['changed', (till) => till.run('line.remove', { lineIds: ['cola'] }), { burger: 1, juice: 1 }, 500],
])('an order split off one that was %s meanwhile keeps its own food and cash', (_, act, kept, refundDue) => {
  const upload = branch.offline('B', (till) => {
    till.run('order.split', { toOrderId: 'part', lines: [{ lineId: 'burger' }, { lineId: 'cola' }] });
    till.add({ juice: 1 }, { orderId: 'part' });
    till.payCash(undefined, { orderId: 'part' });
  });
  act(branch);
  upload();
  expect(quantities(branch.get('part'))).toEqual(kept);
  expect(branch.get('part')).toMatchObject({ status: 'paid', refundDue });
  expect(branch.get().notes.map(({ command, line }) => `${command} ${line.name}`)).toContain(
    'order.split cola',
  );
});

test('lines moved to an order that is missing do not create it', () => {
  const move = { toOrderId: 'lost', intoExisting: true, lines: [{ lineId: 'cola' }] };
  expect(refusalOf(() => branch.run('order.split', move))).toBe('order_not_found');
});

test('an emptied order is discarded, and a late line brings it back', () => {
  const upload = branch.offline('B', (till) => till.add({ juice: 1 }));
  expect(branch.run('line.remove', { lineIds: ['burger', 'cola'] }).discarded).toBe(true);
  upload();
  expect(branch.get()).toMatchObject({ status: 'open', discarded: false, total: 1250 });
});

test('a command leaves its input alone, and untouched lines keep their identity', () => {
  const before = branch.get();
  const frozen = JSON.stringify(before);
  const after = setQty(branch, 'cola', 2);
  expect(JSON.stringify(before)).toBe(frozen);
  expect(after.lines[0]).toBe(before.lines[0]);
});
