import { afterAll, afterEach, beforeAll } from 'vitest';
import { db } from '../../db/index.js';
import { createRestaurant, startTestServer } from '../../testing/index.js';
import { startTill } from './till.js';

/** One server for the test file. `openBranch(...tillOptions)` gives a new restaurant and a till for each. */
export function useBranches(serverOptions) {
  const context = { server: null };
  const running = [];
  beforeAll(async () => {
    context.server = await startTestServer(serverOptions);
  });
  afterEach(() => Promise.all(running.splice(0).map((till) => till.stop())));
  afterAll(() => context.server.close());

  context.addTill = async (shop, { server = context.server, ...options } = {}) => {
    const till = await startTill(server, shop, options);
    running.push(till);
    return till;
  };

  context.openBranch = async (...tillOptions) => {
    const shop = await createRestaurant(context.server);
    const tills = [];
    for (const options of tillOptions) tills.push(await context.addTill(shop, options));
    return {
      shop,
      tills,
      items: shop.items,
      stored: (orderId) => shop.owner.get(`/orders/${orderId}`),
      rows: (table) => context.server.run(() => db().selectFrom(table).selectAll().execute(), shop.accountId),
    };
  };
  return context;
}
