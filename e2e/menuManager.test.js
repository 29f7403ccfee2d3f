import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  askToDelete,
  choose,
  deleteRecord,
  fillIn,
  openManage,
  recordCard,
  saveForm,
  selectBox,
} from './support/office.js';
import { itemCard, startOrder } from './support/ordering.js';
import { useStage } from './support/useStage.js';

const stage = useStage();
const menuOf = (shop, branch = shop.branch) => shop.owner.get(`/branches/${branch.id}/menu`);
const named = (records, name) => records.find((record) => record.name === name);

async function choosePicture(till) {
  const create = { width: 80, height: 60, channels: 3, background: 'orange' };
  const buffer = await sharp({ create }).png().toBuffer();
  const [chooser] = await Promise.all([
    till.page.waitForEvent('filechooser'),
    till.button('records.choosePicture').click(),
  ]);
  await chooser.setFiles({ name: 'tea.png', mimeType: 'image/png', buffer });
  await till.button('common.remove').waitFor();
}

test('an owner adds a category, a modifier group and an item, which the till then sells', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop, { role: 'admin' });

  await openManage(till, 'menu', 'categories');
  await till.button('menu.categories.add').click();
  await fillIn(till, { 'common.name': 'Drinks' });
  await saveForm(till);

  await till.button('manage.section.modifiers').click();
  await till.button('menu.modifiers.add').click();
  await fillIn(till, { 'menu.modifiers.name': 'Milk', 'menu.modifiers.min': '2', 'common.name': 'Plain' });
  await till.button('menu.modifiers.addOption').click();
  await fillIn(till, { 'common.name': 'Oat', 'menu.modifiers.priceDelta': '0.1' });
  await till.button('common.save').click();
  await till.text('errors.min_above_max').waitFor();
  await fillIn(till, { 'menu.modifiers.min': '1' });
  await saveForm(till);

  await till.button('manage.section.items').click();
  await till.button('menu.items.add').click();
  await fillIn(till, {
    'common.name': 'Karak tea',
    'common.nameAr': 'شاي كرك',
    'menu.price': '٠٫٣٥٠',
    'menu.items.barcode': '075678164125',
    'menu.stockQty': '0.05',
  });
  await choose(till, 'menu.items.category', 'Drinks');
  await choose(till, 'menu.items.tax', 'VAT 5%');
  await choose(till, 'menu.stockItem', /^Cheese/);
  await till.button('Bar').click();
  await selectBox(till, 'menu.items.modifierGroups').click();
  await till.role('checkbox', 'Milk').click();
  await till.button('common.done').click();
  await choosePicture(till);
  await choose(till, 'menu.differsIn', /^Sharq/);
  await fillIn(till, { 'menu.branchPrice': '0.4' });
  await till.button('common.save').click();
  await till.text('errors.duplicate').waitFor();
  await fillIn(till, { 'menu.items.barcode': '' });
  await saveForm(till);
  await recordCard(till, 'Karak tea').waitFor();

  const menu = await menuOf(shop);
  const milk = named(menu.modifierGroups, 'Milk');
  expect(milk).toMatchObject({ min: 1, modifiers: [{ priceDelta: 0 }, { name: 'Oat', priceDelta: 100 }] });
  expect(named(menu.items, 'Karak tea')).toMatchObject({
    ...{ nameAr: 'شاي كرك', price: 350, station: 'Bar', tax: { percent: '5' }, modifierGroupIds: [milk.id] },
    ...{ stockItemId: shop.stock.cheese.id, stockQtyPerUnit: '0.05' },
    categoryId: named(menu.categories, 'Drinks').id,
    imageUrl: expect.stringMatching(/^\/images\//),
  });
  expect(named((await menuOf(shop, shop.otherBranch)).items, 'Karak tea').price).toBe(400);

  await till.tab('common.tab.Orders').click();
  await startOrder(till);
  await itemCard(till, 'Karak tea').waitFor();
});

test('editing keeps what the form does not show, and deleting asks first and explains a refusal', async () => {
  const shop = await stage.createShop({ plan: 'starter' });
  await shop.owner.delete(`/terminals/${shop.terminal.id}`);
  const till = await stage.openTill(shop, { role: 'admin' });
  await openManage(till, 'menu', 'items');
  await recordCard(till, 'Burger').click();
  await fillIn(till, { 'menu.price': '2.25' });
  await saveForm(till);
  await recordCard(till, '2.250').waitFor();
  await recordCard(till, 'Cola').click();
  await deleteRecord(till);
  await recordCard(till, 'Cola').waitFor({ state: 'hidden' });

  await till.button('manage.section.modifiers').click();
  await recordCard(till, 'Regular').click();
  await fillIn(till, { 'menu.modifiers.priceDelta': '0.3' });
  await saveForm(till);
  const menu = await menuOf(shop);
  expect(named(menu.items, 'Burger')).toMatchObject({ price: 2250, stockItemId: shop.stock.patty.id });
  expect(named(menu.modifierGroups, 'Size').modifiers[1]).toMatchObject({
    id: shop.modifiers.large.id,
    priceDelta: 300,
  });

  await till.button('manage.section.categories').click();
  await recordCard(till, 'Mains').click();
  await askToDelete(till);
  await till.text('errors.in_use').waitFor();
});

test("a manager runs a promotion in their own branch, and cannot open the owner's", async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop, { role: 'manager' });
  await openManage(till, 'menu');
  await till.text('menu.promotions.ownerOnly').waitFor();
  expect(await recordCard(till, '10% off').count()).toBe(0);

  await till.button('menu.promotions.add').click();
  await fillIn(till, { 'common.name': 'Lunch deal', 'menu.promotions.percent': '15' });
  await till.role('radio', 'menu.promotions.kind.fixed').click();
  expect(await till.field('menu.promotions.amount').inputValue()).toBe('');
  await fillIn(till, { 'menu.promotions.amount': '0.5' });
  await saveForm(till);
  expect(named((await menuOf(shop)).promotions, 'Lunch deal')).toMatchObject({ kind: 'fixed', value: 500 });
  expect(named((await menuOf(shop, shop.otherBranch)).promotions, 'Lunch deal')).toBeUndefined();

  await recordCard(till, 'Lunch deal').click();
  await till.role('radio', 'menu.promotions.kind.buyXgetY').click();
  await fillIn(till, { 'menu.promotions.buyQty': '2', 'menu.promotions.getQty': '1' });
  await saveForm(till);
  await recordCard(till, 'Buy 2, get 1 free').waitFor();
});
