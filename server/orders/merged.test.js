import { expect, test } from 'vitest';
import { addPlatform, deliver, documented } from '../integrations/testing/platform.js';
import { useBranches } from '../sync/testing/branch.js';

const context = useBranches();

/** Has a till merge the order that `makeOrder(shop)` gives into a new one. */
async function afterMerge(makeOrder) {
  const { shop, tills, stored } = await context.openBranch({});
  const merged = await makeOrder(shop);
  const joined = await colaOrder(shop);
  await tills[0].sync();
  await tills[0].dispatch('order.merge', joined.id, { fromOrderId: merged.id });
  await tills[0].sync();
  return { shop, merged, readJoined: () => stored(joined.id) };
}

function colaOrder({ cashier, branch, items }) {
  const lines = [{ itemId: items.cola.id, qty: 1 }];
  return cashier.post('/orders', { branchId: branch.id, type: 'takeaway', lines });
}

test('a request that names a merged order leaves the order that it joined alone', async () => {
  const { shop, merged, readJoined } = await afterMerge(colaOrder);
  const before = await readJoined();
  const requests = {
    void: { reason: 'Guest left' },
    lines: { lines: [{ itemId: shop.items.cola.id, qty: 1 }] },
    promotion: { promotionId: shop.promotion.id },
  };
  for (const [step, body] of Object.entries(requests)) {
    await expect(shop.manager.post(`/orders/${merged.id}/${step}`, body)).rejects.toThrow('was merged into');
  }
  expect(before.lines).toHaveLength(2);
  expect(await readJoined()).toEqual(before);
});

test("a platform's cancellation of a merged order reaches a manager", async () => {
  let platform;
  const { shop } = await afterMerge(async (restaurant) => {
    platform = await addPlatform(restaurant);
    const order = { ...documented('order', restaurant), prepaid: false };
    return (await deliver(context.server, platform, order)).body;
  });
  await deliver(context.server, platform, documented('cancellation', shop));
  expect((await shop.manager.get(`/reviews?branchId=${shop.branch.id}`)).data).toMatchObject([
    { reason: 'cancelled_outside' },
  ]);
});
