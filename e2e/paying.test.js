import { afterEach, beforeEach, expect, test } from 'vitest';
import { startStandInGateway } from '../stand-ins/gateway/gateway.js';
import { openPayment, ringItem, startOrder } from './support/ordering.js';
import {
  chooseMethod,
  figure,
  payByApi,
  placeOrder,
  startPaying,
  take,
  typeAmount,
} from './support/paying.js';
import { useStage } from './support/useStage.js';

const stage = useStage({ env: { ALLOW_PRIVATE_HOSTS: 'true' } });
let gateway;
beforeEach(async () => {
  gateway = await startStandInGateway();
});
afterEach(() => gateway.close());

const setGateway = (shop, timeoutSeconds) =>
  shop.owner.put(`/branches/${shop.branch.id}/gateway`, {
    url: gateway.url,
    secret: gateway.secret,
    timeoutSeconds,
  });
const charged = () => gateway.charges().map(({ amount }) => amount);
const paid = (till) => till.heading('payment.receipt.paid').waitFor();
const shows = (till, testId, text) => expect.poll(() => figure(till, testId).textContent()).toBe(text);

/** A till at the payment screen, by default of an order of five burgers: 10.000. */
async function atPayment({ branch, lines = ({ burger }) => [[burger, 5]], details, ...device } = {}) {
  const shop = await stage.createShop({ branch });
  await setGateway(shop, 20);
  const order = await placeOrder(shop, lines(shop.items), await details?.(shop));
  const till = await stage.openTill(shop, device);
  await startPaying(till, order);
  return { shop, order, till, stored: () => shop.owner.get(`/orders/${order.id}`) };
}

test('acceptance 6: 5.000 in cash for 4.750 gives 0.250 change, moves stock and earns 4 points', async () => {
  const { shop, order, till, stored } = await atPayment({
    lines: ({ burger, cola }) => [[burger, 2], [cola]],
    details: async ({ owner }) => ({
      customerId: (await owner.post('/customers', { name: 'Office on Block 4', phone: '+96550001234' })).id,
    }),
  });
  await shows(till, 'amount-due', '4.750');
  await typeAmount(till, '5');
  await shows(till, 'amount-outcome', '0.250');
  await take(till, 'cash', '5.000');
  await paid(till);
  await shows(till, 'change-due', '0.250');
  await till.text('payment.receipt.points', { count: 4 }).waitFor();

  await expect.poll(stored).toMatchObject({ status: 'paid', payments: [{ amount: 5000, change: 250 }] });
  const { data: movements } = await shop.owner.get(`/stock-items/${shop.stock.patty.id}/movements`);
  expect(movements).toMatchObject([{ kind: 'sale', qty: '-2', orderId: order.id }]);
  expect((await shop.cashier.get(`/customers/${order.customerId}`)).points).toBe(4);
});

test('acceptance 7: a declined card for 6.000 leaves 10.000 due, and the bill can still be split', async () => {
  const { till, stored } = await atPayment();
  gateway.next('declined');
  await chooseMethod(till, 'cardGateway');
  await typeAmount(till, '6');
  await take(till, 'cardGateway', '6.000');
  await till.text('payment.failure.declined').waitFor();
  await shows(till, 'amount-due', '10.000');
  expect(await stored()).toMatchObject({
    status: 'open',
    due: 10_000,
    payments: [{ status: 'failed', amount: 6000 }],
  });

  await till.button('common.retry').click();
  await shows(till, 'amount-due', '4.000');
  await chooseMethod(till, 'cash');
  await take(till, 'cash', '4.000');
  await paid(till);
  expect(charged()).toEqual([6000]);
});

test('an exact cash sale takes two taps, and the counter is then ready for the next', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await startOrder(till);
  for (const name of ['Cola', 'Water']) {
    await ringItem(till, name);
    await openPayment(till);
    await take(till, 'cash', name === 'Cola' ? '0.750' : '0.250');
    await till.role('img', 'printing.preview.receipt').waitFor();
    await till.button(name === 'Cola' ? 'payment.receipt.skip' : 'payment.receipt.print').click();
  }
  await till.page.locator('iframe[title=print]').waitFor({ state: 'attached' });
  await till.field('editor.search').waitFor();
  const totals = async () =>
    (await shop.owner.get(`/orders?branchId=${shop.branch.id}&status=paid`)).data.map(({ total }) => total);
  await expect.poll(totals).toEqual([250, 750]);
});

test('in Arabic, 20 USD typed on a keyboard for 4.750 KWD gives 1.390 KWD', async () => {
  const { till, stored } = await atPayment({
    language: 'ar',
    size: '960x600',
    lines: ({ burger, cola }) => [[burger, 2], [cola]],
  });
  await till.button('USD').click();
  await shows(till, 'amount-due', '15.48');
  await till.page.keyboard.type('20');
  await shows(till, 'amount-outcome', '1.390');
  await till.page.keyboard.press('Enter');
  await shows(till, 'change-due', '1.390');
  await expect.poll(stored).toMatchObject({ payments: [{ amount: 2000, currency: 'USD', rate: '0.307' }] });
});

test('a barcode scanned at the payment screen is not taken as cash', async () => {
  const { till } = await atPayment();
  await till.page.keyboard.type('6281000123456\n');
  await till.heading('payment.hugeChange.title').waitFor();
  await till.button('common.cancel').click();
  await shows(till, 'amount-due', '10.000');
});

test('cash is rounded to the smallest coin', async () => {
  const { till, stored } = await atPayment({ branch: { cashStep: 100 }, lines: ({ cola }) => [[cola]] });
  await till.text('+0.050').waitFor();
  await take(till, 'cash', '0.800');
  await expect.poll(stored).toMatchObject({ status: 'paid', total: 800, rounding: 50 });
});

test('three guests split evenly, and each gets their own change', async () => {
  const { till, stored } = await atPayment({ size: '390x844' });
  await till.button('payment.splitEvenly').click();
  await till.button(/^3\s*3\.334$/).click();
  await typeAmount(till, '5');
  await take(till, 'cash', '5.000');
  await till.text('payment.notice.giveChange', { amount: '1.666 KWD' }).waitFor();
  await till.text('payment.guestTurn', { guest: 2, guests: 3 }).waitFor();
  await chooseMethod(till, 'wallet');
  await take(till, 'wallet', '3.333');
  await till.text('payment.guestTurn', { guest: 3, guests: 3 }).waitFor();
  await chooseMethod(till, 'cardTerminal');
  await till.field('payment.reference').fill('SLIP 81');
  await take(till, 'cardTerminal', '3.333');
  await paid(till);
  expect((await stored()).payments).toMatchObject([
    { applied: 3334, change: 1666 },
    { applied: 3333, method: 'wallet' },
    { applied: 3333, gatewayRef: 'SLIP 81' },
  ]);
});

test('a bill split by item is paid in two, one after the other', async () => {
  const { till, stored } = await atPayment();
  await till.button('payment.splitByItem').click();
  await till.button('orders.oneMore', { name: 'Burger' }).click();
  await till.button('orders.split.confirm').click();
  await take(till, 'cash', '2.000');
  await till.button('payment.receipt.skip').click();
  await take(till, 'cash', '8.000');
  await expect.poll(stored).toMatchObject({ status: 'paid', total: 8000 });
});

test('offline, a card is refused with a message and cash is taken', async () => {
  const { till } = await atPayment();
  await till.setOffline(true);
  await chooseMethod(till, 'cardGateway');
  await till.text('payment.needsConnection').waitFor();
  expect(await till.button('payment.take.cardGateway', { amount: '10.000' }).isDisabled()).toBe(true);
  await chooseMethod(till, 'cash');
  await take(till, 'cash', '10.000');
  await paid(till);
});

test('a timeout shows on a second terminal too, and Retry there charges once', async () => {
  const { shop, order, till } = await atPayment();
  const other = await stage.openTill(shop);
  await startPaying(other, order);
  await setGateway(shop, 2);
  gateway.next('timeout');
  await chooseMethod(till, 'cardGateway');
  await take(till, 'cardGateway', '10.000');
  await till.text('payment.notice.timeout', { amount: '10.000' }).waitFor();
  await setGateway(shop, 20);

  await chooseMethod(other, 'cardGateway');
  await other.text('payment.settlePendingFirst').waitFor();
  await other.button('common.retry').click();
  await paid(till);
  await other.heading('payment.receipt.paidElsewhere').waitFor();
  expect(charged()).toEqual([10_000]);
});

test("when the server's answer is lost, the till shows the one charge", async () => {
  const { till } = await atPayment();
  const dropRequest = (route) => route.abort();
  const dropAnswer = (route) => route.fetch().then(() => route.abort());
  await till.page.route('**/payments', dropRequest, { times: 1 });
  await chooseMethod(till, 'cardGateway');
  await typeAmount(till, '3');
  await take(till, 'cardGateway', '3.000');
  await till.text('payment.notice.lost', { amount: '3.000' }).waitFor();
  await till.page.route('**/payments', dropAnswer, { times: 1 });
  await till.button('common.retry').click();
  await shows(till, 'amount-due', '7.000');
  await till.button('common.retry').waitFor({ state: 'hidden' });
  expect(charged()).toEqual([3000]);
});

test('a charge in flight when the server is killed is found after the restart', async () => {
  const { till, stored } = await atPayment();
  gateway.next('lostReply');
  await chooseMethod(till, 'cardGateway');
  await take(till, 'cardGateway', '10.000');
  await expect.poll(charged).toEqual([10_000]);
  await stage.server.kill();
  await stage.server.start();
  await expect.poll(stored, { timeout: 90_000 }).toMatchObject({ status: 'paid', paid: 10_000 });
  await paid(till);
  expect(charged()).toEqual([10_000]);
});

test('a till reloaded while the guest is still paying offers no second charge', async () => {
  const { shop, order, till } = await atPayment();
  gateway.next('pending');
  await chooseMethod(till, 'cardGateway');
  await take(till, 'cardGateway', '10.000');
  await till.button('payment.cancelCharge').waitFor();
  await till.page.reload();
  await startPaying(till, order);
  await till.text('payment.notice.waiting', { amount: '10.000' }).waitFor();
  await expect(payByApi(shop.cashier, order, 'cardGateway')).rejects.toMatchObject({
    code: 'payment_pending',
  });
  gateway.release();
  await paid(till);
  expect(charged()).toEqual([10_000]);
});

test('the owner connects a gateway, and the till then offers cards', async () => {
  const shop = await stage.createShop();
  const order = await placeOrder(shop, [[shop.items.cola]]);
  const [owner, till] = [await stage.openTill(shop, { role: 'admin' }), await stage.openTill(shop)];
  await startPaying(till, order);
  expect(await till.role('radio', 'common.method.cardGateway').count()).toBe(0);

  await owner.tab('common.tab.Manage').click();
  await owner.tab('manage.tab.branch').click();
  await owner.button('manage.section.gateway').click();
  await owner.button('payment.gateway.connect').click();
  await owner.field('payment.gateway.url').fill('pay here');
  await owner.field('payment.gateway.secret').fill(gateway.secret);
  await owner.button('common.save').click();
  await owner.text('errors.url_invalid').waitFor();
  await owner.field('payment.gateway.url').fill(gateway.url);
  await owner.button('common.save').click();
  await owner.text('payment.gateway.works').waitFor();

  await chooseMethod(till, 'cardGateway');
  await take(till, 'cardGateway', '0.750');
  await paid(till);
});
