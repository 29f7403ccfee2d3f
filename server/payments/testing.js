import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { startStandInGateway } from '../../stand-ins/gateway/gateway.js';
import { db } from '../db/index.js';
import { createRestaurant, startTestServer } from '../testing/index.js';

/** A server for the file, and for each test a new restaurant with a stand-in gateway of its own. */
export function usePayingShop() {
  const scene = {
    setGateway: (settings) => {
      const { url, secret } = scene.gateway;
      return scene.shop.owner.put(`/branches/${scene.shop.branch.id}/gateway`, {
        url,
        secret,
        timeoutSeconds: 20,
        ...settings,
      });
    },
    /** Burgers cost 2.000 and take one patty each. */
    openOrder: (qty = 5, details = {}) =>
      scene.shop.cashier.post('/orders', {
        ...{ id: randomUUID(), branchId: scene.shop.branch.id, type: 'takeaway' },
        lines: [{ id: 'burgers', itemId: scene.shop.items.burger.id, qty }],
        ...details,
      }),
    card: (order, amount = order.due, rest = {}) => ({
      ...{ id: randomUUID(), orderId: order.id, method: 'cardGateway', amount, currency: 'KWD', rate: '1' },
      ...rest,
    }),
    pay: (body) => scene.shop.cashier.post('/payments', body),
    /** Only the call that is meant to time out gets the short deadline, so a slow machine fails no other. */
    async unanswered(outcome, call) {
      await scene.setGateway({ timeoutSeconds: 2 });
      scene.gateway.next(outcome);
      const answer = await call();
      await scene.setGateway();
      return answer;
    },
    reread: (order) => scene.shop.cashier.get(`/orders/${order.id}`),
    rows: (table) =>
      scene.server.run(() => db().selectFrom(table).selectAll().execute(), scene.shop.accountId),
    reviews: async (state = 'open') =>
      (await scene.shop.owner.get(`/reviews?branchId=${scene.shop.branch.id}&state=${state}`)).data,
    followUpAfter(ms) {
      scene.server.clock.advance(ms);
      return scene.server.runJob('payments.followUp');
    },
  };
  beforeAll(async () => {
    scene.server = await startTestServer({ env: { ALLOW_PRIVATE_HOSTS: 'true' } });
  });
  beforeEach(async () => {
    scene.gateway = await startStandInGateway({ secret: randomUUID() });
    scene.shop = await createRestaurant(scene.server);
    await scene.setGateway();
  });
  afterEach(() => scene.gateway.close());
  afterAll(() => scene.server.close());
  return scene;
}
