import { expect, test } from 'vitest';
import {
  cartLine,
  chooseAction,
  leaveEditor,
  openTable,
  payExactCash,
  ringItem,
  sendOrder,
  startingWith,
  storedOrders,
  tableTile,
} from './support/ordering.js';
import { useStage } from './support/useStage.js';

const stage = useStage();

async function seat(shop, label, item, qty = 1) {
  const lines = [{ itemId: shop.items[item].id, qty }];
  const { id } = await shop.cashier.post('/orders', {
    branchId: shop.branch.id,
    type: 'dineIn',
    tableId: shop.tables[label].id,
    lines,
  });
  return shop.cashier.post(`/orders/${id}/send`);
}

async function openMap(shop, options) {
  const till = await stage.openTill(shop, options);
  await till.tab('common.tab.Tables').click();
  return till;
}

const ticketIds = (orders) =>
  [...new Set(orders.flatMap((order) => order.tickets.map(({ id }) => id)))].sort();

test('a table goes from free to occupied to bill requested and back, live on another terminal', async () => {
  const shop = await stage.createShop();
  const [till, watcher] = [await stage.openTill(shop), await openMap(shop)];
  await openTable(till, 'T3');
  await tableTile(watcher, 'T3', 'free').waitFor();
  expect(await watcher.button('tables.arrange').count()).toBe(0);
  await ringItem(till, 'Cola');
  await sendOrder(till);
  await tableTile(watcher, 'T3', 'occupied').getByText('0.750').waitFor();

  await leaveEditor(till);
  await tableTile(till, 'T3', 'occupied').click();
  await chooseAction(till, 'editor.more.bill');
  await till.page.locator('iframe[title=print]').waitFor({ state: 'attached' });
  await tableTile(watcher, 'T3', 'billRequested').waitFor();
  await payExactCash(till);
  await tableTile(watcher, 'T3', 'free').waitFor();
});

test('moving, merging and splitting send no food again', async () => {
  const shop = await stage.createShop();
  const seated = [await seat(shop, 'T1', 'cola', 3), await seat(shop, 'T3', 'burger')];
  const till = await stage.openTill(shop);
  await openTable(till, 'T1');
  await chooseAction(till, 'editor.move.title');
  await till.role('radio', 'Table T2: Free').click();
  await till.heading('#1 · Table T2').waitFor();

  await chooseAction(till, 'editor.merge.title');
  await till.button(startingWith('#2 · Table T3')).click();
  await till.button('editor.merge.confirm').click();
  await cartLine(till, 'Burger').waitFor();

  await chooseAction(till, 'orders.split.title');
  await till.button('orders.oneMore', { name: 'Cola' }).click();
  await till.text('3.500').waitFor();
  await till.button('orders.split.confirm').click();
  await till.heading('#3 · Table T2').waitFor();
  await expect.poll(() => storedOrders(shop)).toMatchObject([{ total: 750 }, { total: 3500 }]);
  expect(ticketIds(await storedOrders(shop))).toEqual(ticketIds(seated));
});

test('moving to a table that is taken offers to merge, and the editor follows', async () => {
  const shop = await stage.createShop();
  await seat(shop, 'T1', 'cola');
  await seat(shop, 'T2', 'burger');
  const till = await stage.openTill(shop);
  await openTable(till, 'T1');
  await chooseAction(till, 'editor.move.title');
  await till.role('radio', 'Table T2: Occupied').click();
  await till.button('editor.move.join', { order: '#2' }).click();
  await till.heading('#2 · Table T2').waitFor();
  await expect.poll(() => storedOrders(shop)).toMatchObject([{ total: 2750 }]);
});

test('a table with two orders offers to merge them, and an editor on the other order follows', async () => {
  const shop = await stage.createShop();
  await seat(shop, 'T1', 'cola');
  await seat(shop, 'T1', 'burger');
  const [till, other] = [await openMap(shop), await openMap(shop)];
  await tableTile(other, 'T1').getByText('2 orders').click();
  await other.button(startingWith('#2 · Table T1')).click();
  await cartLine(other, 'Burger').waitFor();

  await tableTile(till, 'T1').click();
  await till.button('tables.shared.merge').click();
  await cartLine(till, 'Burger').waitFor();
  await other.text('editor.follow.merged', { order: '#2', next: '#1' }).waitFor();
  await cartLine(other, 'Cola').waitFor();
});

async function drag(till, label, columns, rows) {
  const tile = till.page.getByTestId('floor-arranger').getByRole('button').filter({ hasText: label });
  await tile.hover();
  const { x, y, width, height } = await tile.locator('..').boundingBox();
  await till.page.mouse.down();
  await till.page.mouse.move(x + (columns + 0.5) * width, y + (rows + 0.5) * height, { steps: 20 });
  await till.page.mouse.up();
}

test.each(['en', 'ar'])('a manager drags tables, and two on one spot swap (%s)', async (language) => {
  const shop = await stage.createShop();
  const till = await openMap(shop, { role: 'manager', language });
  const cells = async () => {
    const { tables } = await shop.owner.get(`/branches/${shop.branch.id}/menu`);
    return Object.fromEntries(tables.map(({ label, x, y }) => [label, [x, y]]));
  };
  await till.button('tables.arrange').click();
  await drag(till, 'T1', 2, 1);
  await expect.poll(cells).toMatchObject({ T1: [2, 1] });
  await drag(till, 'T3', 0, 1);
  await expect.poll(cells).toMatchObject({ T1: [2, 0], T3: [2, 1] });
  expect(await till.field('tables.form.label').count()).toBe(0);
});

test('a manager adds the first table, then renames it', async () => {
  const shop = await stage.createShop();
  for (const { id } of Object.values(shop.tables)) await shop.owner.delete(`/tables/${id}`);
  const till = await openMap(shop, { role: 'manager' });
  await till.button('tables.form.add').click();
  await till.field('tables.form.label').fill('A1');
  await till.button('common.save').click();
  await till.text('tables.arrangeHint').waitFor();

  await tableTile(till, 'A1').click();
  await till.field('tables.form.label').fill('Patio');
  await till.button('common.save').click();
  await tableTile(till, 'Patio').waitFor();
});
