import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useBranches } from '../sync/testing/branch.js';

const { openBranch } = useBranches();

/** A customer who has earned 150 points from one sale. */
async function openWithRegular() {
  const { shop, items, rows } = await openBranch();
  const { id: customerId } = await shop.owner.post('/customers', { name: 'Clinic', phone: '50001234' });
  const order = (branch, details) =>
    shop.owner.post('/orders', {
      ...{ branchId: branch.id, type: 'takeaway', customerId },
      lines: [{ itemId: items.burger.id, qty: 1 }],
      ...details,
    });
  const sale = await order(shop.branch, {
    lines: [{ itemId: items.burger.id, qty: 75 }],
    payments: [{ amount: 150_000 }],
  });
  const customerAt = (branch = shop.branch) =>
    shop.owner.get(`/customers/${customerId}?branchId=${branch.id}`);
  const redeem = ({ id }, points) =>
    shop.owner.request('POST', `/orders/${id}/points`, { id: randomUUID(), points });
  return { shop, items, rows, customerId, order, sale, customerAt, redeem };
}

test('points are earned, redeemed and given back as entries that add up to the balance', async () => {
  const { shop, customerId, order, customerAt, redeem } = await openWithRegular();
  const lunch = await order(shop.branch);
  expect((await redeem(lunch, 100)).body.total).toBe(1000);
  expect((await customerAt()).points).toBe(50);
  await shop.owner.post(`/orders/${lunch.id}/void`, { id: randomUUID(), reason: 'Left' });
  expect((await customerAt()).points).toBe(150);

  const { data } = await shop.cashier.get(`/customers/${customerId}/points`);
  expect(data.map(({ reason, points }) => `${reason} ${points}`).sort()).toEqual([
    'earned 150',
    'redeemed -100',
    'returned 100',
  ]);
});

test('tills in two branches cannot spend the same points at once', async () => {
  const { shop, customerId, order, customerAt, redeem } = await openWithRegular();
  const orders = [];
  for (let index = 0; index < 8; index += 1)
    orders.push(await order(index % 2 ? shop.branch : shop.otherBranch));
  const answers = await Promise.all(orders.map((each) => redeem(each, 100)));

  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(answers.filter(({ body }) => body.code === 'points_insufficient')).toHaveLength(7);
  expect((await customerAt()).points).toBe(50);
  const totals = (await shop.owner.get(`/orders?status=open&customerId=${customerId}`)).data.map(
    ({ total }) => total,
  );
  expect(totals.sort()).toEqual([1000, ...Array(7).fill(2000)]);
});

test('points earned in one currency are worth nothing in another', async () => {
  const { shop, items, order, customerAt, redeem } = await openWithRegular();
  const riyadh = await shop.owner.post('/branches', {
    brandId: shop.brand.id,
    name: 'Riyadh',
    currency: 'SAR',
    timezone: 'Asia/Riyadh',
  });
  await shop.owner.patch(`/items/${items.burger.id}`, {
    branchSettings: [{ branchId: riyadh.id, price: 2500 }],
  });
  await order(riyadh, { payments: [{ amount: 2500 }] });

  expect(await customerAt(riyadh)).toMatchObject({
    points: 25,
    balances: [
      { currency: 'KWD', points: 150 },
      { currency: 'SAR', points: 25 },
    ],
  });
  expect((await redeem(await order(riyadh), 100)).body.code).toBe('points_insufficient');
});

test('a refund takes its points back, also those that were spent', async () => {
  const { shop, order, sale, customerAt, redeem } = await openWithRegular();
  await redeem(await order(shop.branch), 100);
  await shop.manager.post(`/orders/${sale.id}/refunds`, { id: randomUUID(), reason: 'Cancelled party' });
  expect((await customerAt()).points).toBe(-100);
});
