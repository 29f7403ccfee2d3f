import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useBranches } from '../sync/testing/branch.js';
import { findOrCreateCustomer } from './customers.js';

const context = useBranches();
const { openBranch } = context;
const OFFICE = { name: 'Office on Block 4', phone: '+96550001234' };
const STREET = { label: null, line: 'Street 12, Building 7', area: 'Salmiya', notes: null };

async function addAtTill(till, details = OFFICE) {
  const customer = { id: randomUUID(), ...details };
  const address = { id: randomUUID(), ...STREET };
  await till.dispatch('customer.create', undefined, customer);
  await till.dispatch('address.create', undefined, { ...address, customerId: customer.id });
  return { type: 'delivery', customer, address };
}

async function deliver(till, items, details) {
  const orderId = await till.sell(items, details);
  await till.dispatch('delivery.update', orderId, { status: 'delivered' });
  return orderId;
}

test('a phone number is stored as E.164 however it is typed, and belongs to one customer', async () => {
  const { shop } = await openBranch();
  const add = (phone) => shop.cashier.post('/customers', { name: 'Clinic', phone });
  expect((await add('5000 1234')).phone).toBe('+96550001234');
  for (const phone of ['٥٠٠٠١٢٣٤', '00965 5000-1234', '+965 (5000) 1234']) {
    await expect(add(phone)).rejects.toMatchObject({
      status: 409,
      fields: [{ path: 'phone', code: 'phone_taken' }],
    });
  }
  await expect(add('12')).rejects.toMatchObject({ fields: [{ path: 'phone', code: 'phone_invalid' }] });

  const other = await add('+966 50 123 4567');
  await expect(shop.cashier.patch(`/customers/${other.id}`, { phone: '50001234' })).rejects.toMatchObject({
    code: 'phone_taken',
  });
  expect(await shop.cashier.patch(`/customers/${other.id}`, { name: 'Gym' })).toMatchObject({
    name: 'Gym',
    phone: '+966501234567',
  });
});

test('adding a customer or an address again with its id has no second effect', async () => {
  const { shop, rows } = await openBranch();
  const customer = { id: 'office', ...OFFICE };
  const address = { id: 'street', ...STREET };
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await shop.owner.post('/customers', customer);
    await shop.owner.post('/customers/office/addresses', address);
  }
  expect(await rows('customers')).toHaveLength(1);
  expect(await rows('addresses')).toHaveLength(1);
  const conflict = { status: 409, code: 'id_conflict' };
  await expect(shop.owner.post('/customers', { ...customer, name: 'Gym' })).rejects.toMatchObject(conflict);
  await expect(
    shop.owner.post('/customers/office/addresses', { ...address, line: 'Gate 3' }),
  ).rejects.toMatchObject(conflict);
});

test('a search finds any spelling of a name, and a phone number as it is dialled', async () => {
  const { shop } = await openBranch();
  const names = ['مكتبة الأمل', 'مطبعة عبد الله', 'Café 100%', 'Corner Gym'];
  const phones = ['50000001', '50000002', '+966501234567', '+442079460000'];
  for (const [index, name] of names.entries())
    await shop.owner.post('/customers', { name, phone: phones[index] });
  const found = async (q) =>
    (await shop.cashier.get(`/customers?q=${encodeURIComponent(q)}`)).data.map(({ name }) => name);

  const searches = [
    ['مكتبه الامل', 'الأَمَل', '٥٠٠٠ ٠٠٠١', '00965 50000001'],
    ['عبدالله', 'عبد الله', '+965 5000-0002'],
    ['CAFE', '%', '050 123 4567'],
    ['gym corner', '+44 (0)20 7946 0000', '020 7946'],
  ];
  for (const [index, queries] of searches.entries()) {
    for (const q of queries) expect(await found(q), q).toEqual([names[index]]);
  }
  expect(await found('_')).toEqual([]);

  const first = await shop.cashier.get('/customers?limit=3');
  const second = await shop.cashier.get(`/customers?limit=3&cursor=${first.next}`);
  expect([...first.data, ...second.data].map(({ name }) => name).sort()).toEqual(names.toSorted());
  expect(second.next).toBeNull();
});

test('two tills that add one phone number offline end with one customer, who has both orders', async () => {
  const { shop, tills, items, rows } = await openBranch({}, {});
  const ids = [];
  for (const till of tills) {
    await till.goOffline();
    const details = await addAtTill(till);
    ids.push(details.customer.id);
    await till.sell([items.burger], details);
  }
  await Promise.all(tills.map((till) => till.sync()));

  expect((await shop.owner.get('/customers')).data).toHaveLength(1);
  expect(await rows('reviews')).toEqual([]);
  for (const id of ids) {
    const customer = await shop.cashier.get(`/customers/${id}`);
    expect(customer).toMatchObject({ ...OFFICE, points: 4 });
    expect(customer.addresses).toHaveLength(2);
    expect((await shop.cashier.get(`/orders?customerId=${id}`)).data).toHaveLength(2);
  }
});

test('deleting a customer erases their details everywhere, and keeps the sales', async () => {
  const { shop, tills, items, rows, stored } = await openBranch({}, {});
  const orderIds = [];
  for (const till of tills) {
    orderIds.push(await deliver(till, [items.burger], await addAtTill(till)));
    await till.sync();
  }
  const [{ id }] = (await shop.owner.get('/customers')).data;
  await shop.cashier.delete(`/customers/${id}`);

  for (const table of ['customers', 'addresses', 'orders', 'changes', 'auditEntries', 'reviews']) {
    expect(JSON.stringify(await rows(table)), table).not.toMatch(/block 4|50001234|street 12/i);
  }
  for (const orderId of orderIds)
    expect(await stored(orderId)).toMatchObject({ status: 'paid', total: 2000 });
  await tills[1].sync();
  expect(JSON.stringify(tills[1].state().orders)).not.toMatch(/block 4/i);
  await expect(shop.owner.get(`/customers/${id}`)).rejects.toMatchObject({ status: 404 });
  const returning = await shop.owner.post('/customers', OFFICE);
  expect((await shop.owner.get(`/customers/${returning.id}`)).points).toBe(0);
});

test('a customer whose delivery is under way cannot be deleted', async () => {
  const {
    shop,
    tills: [till],
    items,
  } = await openBranch({});
  const details = await addAtTill(till);
  await till.sell([items.burger], details);
  await till.sync();
  await expect(shop.owner.delete(`/customers/${details.customer.id}`)).rejects.toMatchObject({
    code: 'customer_has_open_order',
  });
});

test('an order that arrives after its customer was deleted is cleared once it is delivered', async () => {
  const {
    shop,
    tills: [till],
    items,
    stored,
    rows,
  } = await openBranch({});
  const details = await addAtTill(till);
  await till.sync();
  await till.goOffline();
  await till.dispatch('address.create', undefined, {
    ...STREET,
    id: 'late',
    customerId: details.customer.id,
  });
  const orderId = await till.sell([items.burger], details);
  await shop.owner.delete(`/customers/${details.customer.id}`);
  await till.sync();

  await context.server.runJob('customers.forget');
  expect((await stored(orderId)).address.line).toBe(STREET.line);
  await till.dispatch('delivery.update', orderId, { status: 'delivered' });
  await till.sync();
  await context.server.runJob('customers.forget');
  expect(await stored(orderId)).toMatchObject({
    address: null,
    customer: { name: '', phone: null },
    total: 2000,
  });
  expect([...(await rows('addresses')), ...(await rows('reviews'))]).toEqual([]);
});

test('orders from outside share a customer by phone, and keep a number that cannot be read', async () => {
  const { shop, rows } = await openBranch();
  const find = (details) =>
    context.server.run(() => findOrCreateCustomer(details, shop.branch.id), shop.accountId);
  const first = await find({ name: 'Clinic', phone: '5000 1234', address: { line: 'Street 12' } });
  const again = await find({ phone: '+96550001234', address: { line: 'STREET ١٢', notes: 'Ring twice' } });
  expect(again).toEqual({
    customer: first.customer,
    address: { ...first.address, line: 'STREET ١٢', notes: 'Ring twice' },
  });
  expect(await rows('addresses')).toHaveLength(1);
  expect((await find({ name: 'Gym', phone: 'masked 17' })).customer).toMatchObject({
    name: 'Gym',
    phone: 'masked 17',
  });
  expect(await find({})).toEqual({ customer: null, address: null });
});

test('an email left empty is no email', async () => {
  const { cashier } = (await openBranch()).shop;
  const customer = { name: 'Office on Block 4', phone: '5000 1234', email: '' };
  expect((await cashier.post('/customers', customer)).email).toBeNull();
});
