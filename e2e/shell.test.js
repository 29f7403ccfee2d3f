import { expect, test } from 'vitest';
import { cartLine, itemCard, leaveEditor, orderCard, ringItem, startOrder } from './support/ordering.js';
import { lock } from './support/signUp.js';
import { useStage } from './support/useStage.js';

const stage = useStage();
const ordersOf = async (shop) => (await shop.owner.get(`/orders?branchId=${shop.branch.id}`)).data;
const leftOf = async (locator) => (await locator.boundingBox()).x;

async function leaveColaOpen(till) {
  await startOrder(till);
  await ringItem(till, 'Cola');
  await leaveEditor(till);
  await orderCard(till, 'Cola').waitFor();
}

test('Arabic mirrors the layout but not figures or the keypad, and keeps the cart and the queue', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await till.button('board.newOrder').waitFor();
  await till.setOffline(true);
  await leaveColaOpen(till);
  expect(await leftOf(till.tab('common.tab.Orders'))).toBeLessThan(
    await leftOf(till.tab('common.tab.Tables')),
  );

  await till.button('Cashier').click();
  await till.button('common.otherLanguage').click();
  till.language = 'ar';
  await till.text(/تغيير واحد/).waitFor();
  expect(await till.page.evaluate(() => [document.dir, document.documentElement.lang])).toEqual([
    'rtl',
    'ar',
  ]);
  expect(await leftOf(till.tab('common.tab.Orders'))).toBeGreaterThan(
    await leftOf(till.tab('common.tab.Tables')),
  );
  expect(await leftOf(orderCard(till, 'كولا'))).toBeGreaterThan(640);

  await orderCard(till, 'كولا').click();
  expect(await leftOf(cartLine(till, 'كولا'))).toBeLessThan(await leftOf(itemCard(till, 'كولا')));
  expect(await leftOf(itemCard(till, 'برجر'))).toBeGreaterThan(await leftOf(itemCard(till, 'كولا')));
  const styleOf = (locator, property) =>
    locator.evaluate((element, name) => getComputedStyle(element)[name], property);
  expect(await styleOf(till.field('editor.search'), 'textAlign')).toBe('right');
  expect(await styleOf(till.text('0.750 KWD'), 'direction')).toBe('ltr');

  await leaveEditor(till);
  await lock(till, 'Cashier');
  expect(await leftOf(till.button('1'))).toBeLessThan(await leftOf(till.button('3')));
  await till.setOffline(false);
  await expect.poll(() => ordersOf(shop)).toMatchObject([{ total: 750 }]);
});

test('a refused staff token returns to the PIN pad, and the queue still uploads', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await till.button('board.newOrder').waitFor();
  await till.context.route('**/sync/commands', (upload) => upload.abort());
  await leaveColaOpen(till);

  const { token } = await till.page.evaluate(() => JSON.parse(localStorage.session).staff);
  await stage.server.client(token).post('/auth/logout', {});
  await till.tab('common.tab.Customers').dispatchEvent('click');
  await till.heading('auth.enterPin').waitFor();
  expect(await ordersOf(shop)).toEqual([]);

  await till.context.unroute('**/sync/commands');
  await expect.poll(() => ordersOf(shop), { timeout: 60_000 }).toMatchObject([{ total: 750 }]);
});

test('unpairing waits for the queue, and then frees the seat', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await till.button('board.newOrder').waitFor();
  await till.setOffline(true);
  await leaveColaOpen(till);
  await lock(till, 'Cashier');
  await till.button('auth.owner.title').click();
  await till.button('auth.owner.unpairTask').click();
  await till.field('auth.email').fill(shop.email);
  await till.field('auth.password').fill(shop.password);
  expect(await till.button('auth.owner.unpair').isDisabled()).toBe(true);

  await till.setOffline(false);
  await till.button('auth.owner.unpair').click();
  await till.heading('auth.pair.title').waitFor();
  expect(await ordersOf(shop)).toMatchObject([{ total: 750 }]);
  const terminalIds = async () => (await shop.owner.get('/terminals')).data.map(({ id }) => id);
  await expect.poll(terminalIds).toEqual([shop.terminal.id]);
});

test('storage that cannot be read is reported, and the pairing is not written over', async () => {
  const till = await stage.openTill(await stage.createShop());
  await till.button('board.newOrder').waitFor();
  await till.page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = () => {
      Storage.prototype.getItem = getItem;
      throw new Error('The disk is busy.');
    };
  });
  await till.page.reload();
  await till.text('sync.unreadable').waitFor();
  await till.button('common.retry').click();
  await till.button('board.newOrder').waitFor();
});

test('a screen that crashes offers a way back, and the open order is still there', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  till.allowError(/Cannot (read|destructure) propert/);
  await leaveColaOpen(till);
  await till.context.route(/\/customers(\?|$)/, (list) =>
    list.fulfill({ json: { data: [null], next: null } }),
  );

  await till.tab('common.tab.Customers').click();
  await till.text('common.crashed.title').waitFor();
  await till.button('common.back').click();
  await orderCard(till, 'Cola').waitFor();
});
