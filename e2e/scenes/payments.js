import { randomUUID } from 'node:crypto';
import { startTill } from '../../server/sync/testing/till.js';
import {
  chooseMethod,
  figure,
  openCard,
  payByApi,
  placeOrder,
  startPaying,
  take,
  typeAmount,
} from '../support/paying.js';
import { cutConnection } from '../support/sync.js';

const nextOutcome = ({ gatewayUrl }, outcome) =>
  fetch(`${gatewayUrl}/next`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ outcome }),
  });

/** A lunch at table T3. */
async function lunch({ demo }) {
  const menu = await demo.owner.get(`/branches/${demo.branch.id}/menu`);
  const dish = (name) => menu.items.find((item) => item.name === name);
  const tableId = menu.tables.find(({ label }) => label === 'T3').id;
  const lines = [[dish('Chicken machboos')], [dish('Chicken shawarma')], [dish('Falafel wrap'), 2]];
  return placeOrder(demo, lines, { type: 'dineIn', tableId });
}

async function paidLunch(stage) {
  const order = await lunch(stage);
  await payByApi(stage.demo.owner, order, 'cardGateway', 4000);
  await payByApi(stage.demo.owner, order, 'cash', 5000);
  return order;
}

const refundOne = ({ owner }, order) =>
  owner.post(`/orders/${order.id}/refunds`, {
    id: randomUUID(),
    reason: 'Cold',
    lines: [{ lineId: order.lines[2].id, qty: 1 }],
  });

async function fillReviews(stage) {
  const { demo, server } = stage;
  const { terminal, token } = await stage.signInByApi(demo, 'cashier');
  const staff = (await server.client(token).get('/session')).staff;
  const till = await startTill(server, {
    pairTerminal: async () => ({ ...terminal, signIn: async () => staff }),
  });
  const item = till.state().menu.items.find(({ name }) => name === 'Shish tawook');
  await till.goOffline();
  await till.sell([item]);
  await demo.owner.patch(`/items/${item.id}`, { price: item.price + 250 });
  await till.sync();
  await till.goOffline();
  await till.sell([{ item, qty: 2 }]);
  await demo.owner.delete(`/terminals/${terminal.id}`);
  till.faults.offline = false;
  till.engine.checkConnection();
  await till.until(({ pending }) => pending.length === 0);
  await till.stop();
}

export default [
  {
    name: 'payment',
    role: 'cashier',
    docs: { 'en-1280x800': 'payment.png' },
    async show(till, stage) {
      const order = await lunch(stage);
      await nextOutcome(stage.demo, 'declined');
      await payByApi(stage.demo.owner, order, 'cardGateway', 5000);
      await payByApi(stage.demo.owner, order, 'wallet', 3000);
      await startPaying(till, order);
      await till.button('10.000').click();
    },
  },
  {
    name: 'payment-timeout',
    role: 'cashier',
    async show(till, stage) {
      await startPaying(till, await lunch(stage));
      await nextOutcome(stage.demo, 'timeout');
      await chooseMethod(till, 'cardGateway');
      await typeAmount(till, '4');
      await take(till, 'cardGateway', '4.000');
      await till.text('payment.settlePendingFirst').waitFor();
    },
  },
  {
    name: 'payment-split',
    role: 'cashier',
    async show(till, stage) {
      await startPaying(till, await lunch(stage));
      await till.button('payment.splitEvenly').click();
      await till.button(/^3\s*\d/).click();
      await till.button('USD').click();
      await chooseMethod(till, 'cardTerminal');
    },
  },
  {
    name: 'payment-offline',
    role: 'cashier',
    async show(till, stage) {
      await startPaying(till, await lunch(stage));
      await cutConnection(till);
      await chooseMethod(till, 'wallet');
      await till.text('payment.needsConnection').waitFor();
    },
  },
  {
    name: 'receipt',
    role: 'cashier',
    async show(till, stage) {
      await startPaying(till, await lunch(stage));
      await till.button('10.000').click();
      await take(till, 'cash', '10.000');
      await till.role('img', 'printing.preview.receipt').waitFor();
    },
  },
  {
    name: 'refund',
    async show(till, stage) {
      await openCard(till, await paidLunch(stage));
      await till.button('history.refund.open').click();
      await figure(till, 'refund-amount').waitFor();
    },
  },
  {
    name: 'order-detail',
    async show(till, stage) {
      const order = await paidLunch(stage);
      await nextOutcome(stage.demo, 'declined');
      await refundOne(stage.demo, order);
      await openCard(till, order);
      await till.text('history.refundFailed').waitFor();
    },
  },
  {
    name: 'history',
    async show(till) {
      await till.tab('board.history').click();
      await till.field('history.search').waitFor();
      await till.button(/T3/).first().waitFor();
    },
  },
  {
    name: 'review',
    async show(till, stage) {
      await fillReviews(stage);
      await till.button(/\(\d+\)$/).click();
      await till.heading('review.reason.price_changed').first().waitFor();
    },
  },
  {
    name: 'gateway',
    role: 'admin',
    async show(till) {
      await till.tab('common.tab.Manage').click();
      await till.tab('manage.tab.branch').click();
      await till.button('manage.section.gateway').click();
      await till.button('payment.gateway.test').click();
      await till.text('payment.gateway.works').waitFor();
    },
  },
];
