import { expect, onTestFinished, test } from 'vitest';
import { startTill } from '../server/sync/testing/till.js';
import { startStandInGateway } from '../stand-ins/gateway/gateway.js';
import { figure, openCard, openReviews, payByApi, placeOrder, startPaying, take } from './support/paying.js';
import { useStage } from './support/useStage.js';

const stage = useStage({ env: { ALLOW_PRIVATE_HOSTS: 'true' } });

async function confirmRefund(till) {
  await till.button('history.refund.reasons.quality').click();
  await till.button('history.refund.confirm').click();
}

test('a cashier finds an order in the history and refunds one line, then the rest, with approval', async () => {
  const shop = await stage.createShop();
  const { burger, cola } = shop.items;
  const customer = await shop.owner.post('/customers', { name: 'Office on Block 4', phone: '+96550001234' });
  const order = await placeOrder(shop, [[burger, 2], [cola]], {
    customerId: customer.id,
    payments: [{ amount: 5000 }],
  });
  await placeOrder(shop, [[cola]], { payments: [{ amount: 750 }] });
  const points = async () => (await shop.cashier.get(`/customers/${customer.id}`)).points;

  const till = await stage.openTill(shop);
  await till.tab('board.history').click();
  await till.button(/#2/).waitFor();
  await till.field('history.search').fill('block 4');
  await till.button(/#2/).waitFor({ state: 'hidden' });
  await till.button(/#1/).click();

  await till.button('history.refund.open').click();
  await till.button('history.refund.someItems').click();
  await till.button('orders.oneMore', { name: 'Burger' }).click();
  expect(await figure(till, 'refund-amount').textContent()).toBe('2.000 KWD');
  await till.button('history.refund.confirm').click();
  await till.text('errors.required').waitFor();
  await confirmRefund(till);
  await till.enterPin(shop.pins.manager);
  await till.text('history.refundedQty', { qty: 1 }).waitFor();
  expect(await points()).toBe(2);

  await till.button('history.refund.open').click();
  await confirmRefund(till);
  await till.enterPin(shop.pins.manager);
  await till.text('history.refundedQty', { qty: 2 }).waitFor();
  await till.button('history.refund.open').waitFor({ state: 'hidden' });
  expect([(await shop.owner.get(`/orders/${order.id}`)).refunded, await points()]).toEqual([4750, 0]);
  const { data: movements } = await shop.owner.get(`/stock-items/${shop.stock.patty.id}/movements`);
  expect(movements.map(({ qty }) => qty).sort()).toEqual(['-2', '1', '1']);
});

test('a card refund that the gateway declines goes to review, and is given in cash', async () => {
  const gateway = await startStandInGateway();
  onTestFinished(gateway.close);
  const shop = await stage.createShop();
  await shop.owner.put(`/branches/${shop.branch.id}/gateway`, { url: gateway.url, secret: gateway.secret });
  const order = await placeOrder(shop, [[shop.items.burger]]);
  await payByApi(shop.cashier, order, 'cardGateway');

  const till = await stage.openTill(shop, { role: 'manager', language: 'ar', size: '960x600' });
  await openCard(till, order);
  gateway.next('declined');
  await till.button('history.refund.open').click();
  await confirmRefund(till);
  await till.text('history.refund.incomplete').waitFor();
  await till.button('common.back').click();
  await openReviews(till, 1);
  await till.button('review.settleOnOrder').click();
  await till.button('history.inCash.confirm').click();
  await till.page
    .getByRole('dialog')
    .getByRole('button', { name: till.t('history.inCash.confirm') })
    .click();
  await till.text('history.refundFailed').waitFor({ state: 'hidden' });
  await till.button('common.back').click();
  await till.text('review.empty.open').waitFor();
  expect((await shop.owner.get(`/orders/${order.id}`)).refunds[0].tenders).toMatchObject([
    { method: 'cash', status: 'done' },
  ]);
});

test('a manager gives back cash that two terminals took for one order', async () => {
  const shop = await stage.createShop();
  const order = await placeOrder(shop, [[shop.items.burger]]);
  const [cashier, manager] = [await stage.openTill(shop), await stage.openTill(shop, { role: 'manager' })];
  await startPaying(cashier, order);
  await cashier.setOffline(true);
  await cashier
    .text(/^Offline/)
    .first()
    .waitFor();
  await payByApi(shop.cashier, order, 'cash');
  await take(cashier, 'cash', '2.000');
  await cashier.setOffline(false);

  await openReviews(manager, 1);
  await manager.text('review.explain.overpaid', { amount: '2.000 KWD' }).waitFor();
  await manager.button('review.settleOnOrder').click();
  const giveBack = manager.t('history.giveBack.button', { amount: '2.000', method: 'Cash' });
  await manager.button(giveBack).click();
  await manager.page.getByRole('dialog').getByRole('button', { name: giveBack }).click();
  await manager.heading('payment.givenBack').waitFor();
  await manager.button('common.back').click();
  await manager.text('review.empty.open').waitFor();
});

test("a manager applies one of a released terminal's sales and dismisses the other", async () => {
  const shop = await stage.createShop();
  const released = await startTill(stage.server, shop);
  onTestFinished(released.stop);
  await released.goOffline();
  const keptId = await released.sell([shop.items.burger]);
  await released.sell([shop.items.cola]);
  await shop.owner.delete(`/terminals/${released.terminal.id}`);
  released.faults.offline = false;
  released.engine.checkConnection();

  const till = await stage.openTill(shop, { role: 'manager' });
  await openReviews(till, 2);
  await till.text('Items added: 1 Burger').waitFor();
  await till.text('Cash taken: 0.750 KWD').waitFor();
  await till.button('review.apply.button').first().click();
  await till.page.getByRole('dialog').getByRole('button', { name: 'Apply' }).click();
  await till.text('Items added: 1 Burger').waitFor({ state: 'hidden' });
  await till.button('review.dismiss.button').click();
  await till.field('review.dismiss.note').fill('Rung again');
  await till.button('review.dismiss.confirm').click();
  await till.text('review.empty.open').waitFor();
  await till.tab('review.tab.resolved').click();
  await till.text(/Manager.*Rung again/).waitFor();
  expect((await shop.owner.get(`/orders?branchId=${shop.branch.id}`)).data).toMatchObject([
    { id: keptId, status: 'paid' },
  ]);
});
