import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { transaction } from '../db/index.js';
import { createAccount, createRestaurant, startTestServer } from '../testing/index.js';
import { loadMenu } from './load.js';
import { announceMenuChange } from './version.js';

let server;
let shop;
let owner;
beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => ({ owner } = shop = await createRestaurant(server)));
afterAll(() => server.close());

const menuOf = (branch) => owner.get(`/branches/${branch.id}/menu`);
const itemIn = async (branch, name) => (await menuOf(branch)).items.find((item) => item.name === name);
const change = (item, changes) => owner.patch(`/items/${item.id}`, changes);

test('a terminal gets everything it sells with, in the order it was added', async () => {
  const menu = await shop.terminal.get(`/branches/${shop.branch.id}/menu`);
  expect(menu.items.map(({ name }) => name)).toEqual(['Burger', 'Shawarma', 'Cola', 'Water', 'Platter']);
  expect(menu).toMatchObject({
    branch: { currency: 'KWD', dayStartHour: 4, phoneCountry: 'KW', hasGateway: false },
    promotions: [{ kind: 'percent', value: '10', itemIds: null }],
    rates: [{ currency: 'USD', rate: '0.307' }],
    tables: [{ label: 'T1' }, { label: 'T2' }, { label: 'T3' }],
  });
  expect(menu.items.at(-1).tax).toMatchObject({ percent: '5', inclusive: false });
});

test('the stations are those of the live items', async () => {
  const stations = async () => (await owner.get(`/stations?brandId=${shop.brand.id}`)).data;
  expect(await stations()).toEqual([{ name: 'Bar' }, { name: 'Grill' }]);
  await owner.delete(`/items/${shop.items.cola.id}`);
  expect(await stations()).toEqual([{ name: 'Grill' }]);
});

test('every change shows at once, on another server process too', async () => {
  const second = await startTestServer({ sharing: server });
  const read = () => second.client(owner.token).get(`/branches/${shop.branch.id}/menu`);
  const changes = [
    [`/items/${shop.items.cola.id}`, { active: false }],
    [`/tax-rates/${shop.taxRate.id}`, { percent: '15' }],
    [`/categories/${shop.category.id}`, { name: 'Grills' }],
    [`/modifier-groups/${shop.modifierGroups.size.id}`, { min: 0 }],
    [`/promotions/${shop.promotion.id}`, { value: '20' }],
    [`/tables/${shop.tables.T1.id}`, { x: 5, y: 5 }],
    [`/rates/${shop.rate.id}`, { rate: '0.31' }],
    [`/brands/${shop.brand.id}`, { name: 'Renamed' }],
    [`/branches/${shop.branch.id}`, { cashStep: 5 }],
  ];
  for (const [path, body] of changes) {
    const before = await read();
    await owner.patch(path, body);
    expect({ ...(await read()), version: before.version }, path).not.toEqual(before);
  }
  await second.close();
});

test('a menu read inside a transaction that rolls back is not served afterwards', async () => {
  const abandoned = () =>
    transaction(async () => {
      await announceMenuChange({ id: shop.branch.id });
      await loadMenu(shop.branch.id);
      throw new Error('stop');
    });
  await expect(server.run(abandoned, shop.accountId)).rejects.toThrow('stop');
  await change(shop.items.cola, { price: 800 });
  expect(await itemIn(shop.branch, 'Cola')).toMatchObject({ price: 800 });
});

test('an item has its own price, tax and availability per branch', async () => {
  const branchId = shop.otherBranch.id;
  await change(shop.items.cola, { branchSettings: [{ branchId, price: 900, taxRateId: shop.taxRate.id }] });
  await change(shop.items.water, { branchSettings: [{ branchId, available: false }] });
  expect(await itemIn(shop.branch, 'Cola')).toMatchObject({ price: 750, tax: null });
  expect(await itemIn(shop.otherBranch, 'Cola')).toMatchObject({ price: 900, tax: { percent: '5' } });
  expect(await itemIn(shop.otherBranch, 'Water')).toBeUndefined();
});

test('no amount crosses into a branch with another currency', async () => {
  const brandId = shop.brand.id;
  const dubai = await owner.post('/branches', {
    brandId,
    name: 'Dubai',
    currency: 'AED',
    timezone: 'Asia/Dubai',
  });
  await owner.post('/promotions', { brandId, name: 'One dinar off', kind: 'fixed', value: 1000 });
  await change(shop.items.shawarma, { branchSettings: [{ branchId: dubai.id, price: 2400 }] });
  const menu = await menuOf(dubai);
  expect(menu.items).toMatchObject([{ name: 'Shawarma', price: 2400 }]);
  expect(menu.modifierGroups.find(({ name }) => name === 'Size').modifiers).toMatchObject([
    { name: 'Regular' },
  ]);
  expect(menu.promotions).toMatchObject([{ kind: 'percent' }]);
});

test("a sale never draws on another branch's stock", async () => {
  const linkIn = async (branch) => (await itemIn(branch, 'Burger')).stockItemId;
  const addStock = (name) => owner.post('/stock-items', { branchId: shop.otherBranch.id, name, unit: 'pcs' });
  expect([await linkIn(shop.branch), await linkIn(shop.otherBranch)]).toEqual([shop.stock.patty.id, null]);

  const namesake = await addStock('patty');
  expect(await linkIn(shop.otherBranch)).toBe(namesake.id);

  const setLink = ({ id }) =>
    change(shop.items.burger, { branchSettings: [{ branchId: shop.otherBranch.id, stockItemId: id }] });
  await expect(setLink(shop.stock.cheese)).rejects.toMatchObject({ code: 'reference_unknown' });
  const frozen = await addStock('Frozen patty');
  await setLink(frozen);
  expect(await linkIn(shop.otherBranch)).toBe(frozen.id);
  await owner.delete(`/stock-items/${frozen.id}`);
  expect(await linkIn(shop.otherBranch)).toBeNull();
});

test("a manager's promotions run in their own branches, and the brand's are not theirs to edit", async () => {
  const add = (rest) =>
    shop.manager.post('/promotions', {
      brandId: shop.brand.id,
      name: 'Local',
      kind: 'percent',
      value: '5',
      ...rest,
    });
  expect(await add()).toMatchObject({ branchIds: [shop.branch.id] });
  expect((await menuOf(shop.branch)).promotions).toHaveLength(2);
  expect((await menuOf(shop.otherBranch)).promotions).toHaveLength(1);

  const brandWide = `/promotions/${shop.promotion.id}`;
  const attempts = [
    () => add({ branchIds: [shop.otherBranch.id] }),
    () => shop.manager.patch(brandWide, { branchIds: [shop.branch.id] }),
    () => shop.manager.delete(brandWide),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ status: 403 });
});

test.each([
  ['KWD', 2000],
  ['USD', 800],
  ['JPY', 800],
])('the sample menu finishes onboarding in %s, and is added once', async (currency, burgerPrice) => {
  ({ owner } = await createAccount(server, { plan: 'starter' }));
  const brand = await owner.post('/brands', { name: 'New' });
  const branch = await owner.post('/branches', {
    brandId: brand.id,
    name: 'First',
    currency,
    timezone: 'UTC',
  });
  await owner.post('/tax-rates', { name: 'Tax', percent: '8' });
  await Promise.all([1, 2].map(() => owner.post(`/branches/${branch.id}/sample-menu`)));

  const { items } = await menuOf(branch);
  expect(items).toHaveLength(25);
  expect(items[0]).toMatchObject({ nameAr: 'برجر دجاج', price: burgerPrice, tax: { percent: '8' } });
  expect((await owner.get('/session')).onboarding).toMatchObject({ done: true, missing: ['ownerPin'] });
});
