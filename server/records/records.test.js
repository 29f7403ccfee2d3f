import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createRestaurant, startTestServer } from '../testing/index.js';

let server;
let shop;
let owner;
beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => ({ owner } = shop = await createRestaurant(server)));
afterAll(() => server.close());

const addItemWith = (fields) =>
  owner.post('/items', { categoryId: shop.category.id, name: 'Tea', price: 500, ...fields });
const names = async (path) => (await owner.get(path)).data.map(({ name }) => name);
const faultIn = (path, code) => ({ fields: [{ path, code }] });

test('a create can be repeated, also at once, and the same id with another body is refused', async () => {
  const answers = await Promise.all([1, 2, 3].map(() => addItemWith({ id: 'tea' })));
  expect(answers[1]).toEqual(answers[0]);
  await expect(addItemWith({ id: 'tea', price: 600 })).rejects.toMatchObject({
    status: 409,
    code: 'id_conflict',
  });
  expect(await names('/items?q=tea')).toEqual(['Tea']);

  const neighbour = await createRestaurant(server);
  const theirs = { id: 'tea', categoryId: neighbour.category.id, name: 'Their tea', price: 1 };
  expect(await neighbour.owner.post('/items', theirs)).toMatchObject(theirs);
});

test('a change keeps the fields it leaves out, and is checked as a whole', async () => {
  const { burger } = shop.items;
  const changed = await owner.patch(`/items/${burger.id}`, { price: 2500, nameAr: '' });
  expect(changed).toEqual({ ...burger, price: 2500, nameAr: null, updatedAt: expect.any(Number) });
  await expect(
    owner.patch(`/modifier-groups/${shop.modifierGroups.size.id}`, { min: 2 }),
  ).rejects.toMatchObject(faultIn('min', 'min_above_max'));
  await expect(owner.patch(`/branches/${shop.branch.id}`, { currency: 'USD' })).rejects.toMatchObject(
    faultIn('currency', 'field_fixed'),
  );
});

test('pages follow one another in natural order, with nothing lost or repeated', async () => {
  for (let number = 12; number > 3; number -= 1) {
    await owner.post('/tables', { branchId: shop.branch.id, label: `T${number}` });
  }
  const pages = [await owner.get('/tables?limit=5')];
  while (pages.at(-1).next) pages.push(await owner.get(`/tables?limit=5&cursor=${pages.at(-1).next}`));
  const tables = pages.flatMap(({ data }) => data);
  expect(tables.map(({ label }) => label)).toEqual(Array.from({ length: 12 }, (_, index) => `T${index + 1}`));
  expect(new Set(tables.map(({ x, y }) => `${x},${y}`)).size).toBe(12);
  await expect(owner.get('/tables?cursor=abc')).rejects.toMatchObject({ status: 400 });
  await expect(owner.get('/tables?limit=501')).rejects.toMatchObject({ status: 400 });
});

test('search folds spellings together and takes wildcards literally', async () => {
  await addItemWith({ name: 'Café 100%', nameAr: 'قهوة أحمد' });
  for (const typed of ['CAFE', 'احمد قهوه', '١٠٠', '%']) {
    expect(await names(`/items?q=${encodeURIComponent(typed)}`)).toEqual(['Café 100%']);
  }
  expect(await names('/items?q=_')).toEqual([]);
});

test('an archived record leaves its list, stays readable, and frees its barcode', async () => {
  const { water } = shop.items;
  await expect(addItemWith({ barcode: '075678164125' })).rejects.toMatchObject(
    faultIn('barcode', 'duplicate'),
  );
  await owner.delete(`/items/${water.id}`);
  expect(await names('/items')).not.toContain('Water');
  expect(await owner.get(`/items/${water.id}`)).toMatchObject({
    name: 'Water',
    archivedAt: expect.any(Number),
  });
  expect(await addItemWith({ barcode: '٠٧٥٦٧٨١٦٤١٢٥' })).toMatchObject({ barcode: '075678164125' });
});

test('what is still used cannot be archived, and the refusal names the user', async () => {
  const inUse = [
    [`/tax-rates/${shop.taxRate.id}`, 'Platter'],
    [`/categories/${shop.category.id}`, 'item'],
    [`/branches/${shop.branch.id}`, 'Till'],
    [`/brands/${shop.brand.id}`, 'branch'],
  ];
  for (const [path, user] of inUse) {
    await expect(owner.delete(path)).rejects.toMatchObject({
      code: 'in_use',
      message: expect.stringContaining(user),
    });
  }
  await expect(owner.delete(`/staff/${shop.admin.id}`)).rejects.toMatchObject({ code: 'owner_fixed' });
});

test('a new reference must be live, while an old one to an archived record does not block edits', async () => {
  const { extras } = shop.modifierGroups;
  await owner.delete(`/modifier-groups/${extras.id}`);
  await expect(addItemWith({ modifierGroupIds: [extras.id] })).rejects.toMatchObject(
    faultIn('modifierGroupIds', 'reference_unknown'),
  );
  expect(await owner.patch(`/items/${shop.items.burger.id}`, { price: 1 })).toMatchObject({ price: 1 });
});

test.each([
  ['/items', { price: -1 }, 'price', 'amount_negative'],
  ['/items', { price: 1.5 }, 'price', 'amount_invalid'],
  ['/items', { name: ' ' }, 'name', 'required'],
  ['/branches', { currency: 'KD' }, 'currency', 'currency_unknown'],
  ['/branches', { timezone: 'Kuwait City' }, 'timezone', 'timezone_unknown'],
  ['/rates', { rate: '0' }, 'rate', 'rate_invalid'],
  ['/rates', { currency: 'kwd' }, 'currency', 'currency_is_base'],
  ['/rates', { currency: 'usd' }, 'currency', 'duplicate'],
  ['/tables', { label: 't1' }, 'label', 'duplicate'],
  ['/printers', { ip: '192.168.1' }, 'ip', 'host_invalid'],
  ['/printers', { protocol: 'tspl' }, 'protocol', 'labels_only'],
  ['/drivers', { phone: '12' }, 'phone', 'phone_invalid'],
  ['/promotions', { value: '101' }, 'value', 'percent_range'],
  ['/promotions', { kind: 'fixed' }, 'value', 'amount_invalid'],
  ['/promotions', { startsAt: 2, endsAt: 1 }, 'endsAt', 'ends_before_start'],
  ['/staff', { role: 'cashier', pin: '123', branchIds: ['any'] }, 'pin', 'pin_format'],
  ['/staff', { role: 'cashier' }, 'branchIds', 'required'],
])('POST %s with %j names the field at fault', async (path, fault, field, code) => {
  const valid = {
    ...{
      brandId: shop.brand.id,
      branchId: shop.branch.id,
      categoryId: shop.category.id,
      name: 'New',
      price: 1,
    },
    ...{
      currency: 'EUR',
      timezone: 'Europe/Paris',
      rate: '1',
      ip: '192.168.1.50',
      role: 'receipt',
      pin: '9876',
    },
    kind: 'percent',
    value: '10',
  };
  await expect(owner.post(path, { ...valid, ...fault })).rejects.toMatchObject(faultIn(field, code));
});

test("a driver's phone is stored as E.164, and a station keeps one spelling", async () => {
  const inBranch = { branchId: shop.branch.id, name: 'New' };
  expect(await owner.post('/drivers', { ...inBranch, phone: '٥٠٠٠ ١٢٣٤' })).toMatchObject({
    phone: '+96550001234',
  });
  const printer = { ...inBranch, ip: 'kitchen.local', role: 'kitchen', station: ' GRILL' };
  expect(await owner.post('/printers', printer)).toMatchObject({ station: 'Grill', port: 9100 });
});

test('a manager sees only their own branches and their brands', async () => {
  await owner.post('/brands', { name: 'Other brand' });
  const listed = async (path) => (await shop.manager.get(path)).data.map(({ id }) => id);
  expect(await listed('/branches')).toEqual([shop.branch.id]);
  expect(await listed('/brands')).toEqual([shop.brand.id]);
});
