import { expect, test } from 'vitest';
import { choose, deleteRecord, fillIn, openManage, recordCard, saveForm } from './support/office.js';
import { signInAsOwner } from './support/signUp.js';
import { useStage } from './support/useStage.js';

const stage = useStage();
const NEW_PASSWORD = 'a longer and newer password';

async function openBackOffice(shop) {
  const device = await stage.openDevice();
  await signInAsOwner(device, shop);
  await device.button('auth.pair.backOffice').click();
  return device;
}

async function add(device, section, addLabel, fields) {
  await device.button(`manage.section.${section}`).click();
  await device.button(addLabel).click();
  await fillIn(device, fields);
}

async function changePassword(device, current) {
  await openManage(device, 'settings', 'account');
  await device.button('settings.account.change.password').click();
  await fillIn(device, {
    'settings.account.currentPassword': 'not this',
    'settings.account.newPassword': NEW_PASSWORD,
  });
  await device.button('common.save').click();
  await device.text('errors.password_wrong').waitFor();
  await fillIn(device, { 'settings.account.currentPassword': current });
  await saveForm(device);
}

test('an owner without a till opens a second brand and branch, and sets the branch up', async () => {
  const shop = await stage.createShop();
  const device = await openBackOffice(shop);
  await openManage(device, 'settings');
  await add(device, 'brands', 'settings.brands.add', { 'common.name': 'Tea House' });
  await saveForm(device);
  await add(device, 'taxes', 'settings.taxes.add', {
    'common.name': 'Saudi VAT',
    'settings.taxes.percent': '15',
  });
  await device.role('switch', /^Included in prices/).click();
  await saveForm(device);

  await add(device, 'branches', 'settings.branches.add', { 'common.name': 'Olaya' });
  await choose(device, 'settings.branches.field.brandId', 'Tea House');
  await choose(device, 'settings.branches.field.currency', /^SAR/);
  await choose(device, 'settings.branches.field.dayStartHour', '06:00');
  await choose(device, 'settings.branches.defaultTax', 'Saudi VAT 15%');
  await fillIn(device, {
    'settings.branches.field.address': 'Olaya Street',
    'settings.branches.field.taxNumber': '300000000000003',
    'settings.branches.field.serviceChargePercent': '12.5',
    'settings.branches.field.deliveryFee': '9',
    'settings.branches.field.cashStep': '0.5',
    'settings.branches.field.discountLimitPercent': '10',
  });
  await saveForm(device);

  await device.tab('manage.tab.branch').click();
  await device.button(/Salmiya$/).click();
  await device.role('radio', /^Olaya/).click();
  await add(device, 'tables', 'settings.tables.add', { 'tables.form.label': 'A1' });
  await saveForm(device);
  await add(device, 'rates', 'settings.rates.add', { 'settings.rates.rate': '3.75' });
  await choose(device, 'settings.branches.field.currency', /^USD/);
  await saveForm(device);

  await device.tab('manage.tab.menu').click();
  await device.button('menu.categories.add').click();
  await fillIn(device, { 'common.name': 'Teas' });
  await saveForm(device);
  await device.text('menu.items.emptyHint').waitFor();
  await device.button('menu.items.add').click();
  await fillIn(device, { 'common.name': 'Mint tea', 'menu.price': '6' });
  await saveForm(device);

  const [{ id }] = (await shop.owner.get('/branches?q=olaya')).data;
  expect(await shop.owner.get(`/branches/${id}/menu`)).toMatchObject({
    brand: { name: 'Tea House' },
    branch: {
      ...{
        currency: 'SAR',
        phoneCountry: 'SA',
        dayStartHour: 6,
        address: 'Olaya Street',
        taxNumber: '300000000000003',
      },
      ...{ serviceChargePercent: '12.5', deliveryFee: 900, cashStep: 50, discountLimitPercent: '10' },
    },
    tables: [{ label: 'A1', seats: 4 }],
    rates: [{ currency: 'USD', rate: '3.75' }],
    items: [{ name: 'Mint tea', price: 600, tax: { percent: '15', inclusive: true } }],
  });

  await changePassword(device, shop.password);
  await device.button('manage.section.staff').click();
  await recordCard(device, 'Dispatcher').waitFor();
});

test('an owner at a till adds staff, routes a station to paper, releases a terminal and changes the password', async () => {
  const shop = await stage.createShop();
  const spare = await shop.pairTerminal(shop.branch.id, 'Spare tablet');
  const till = await stage.openTill(shop, { role: 'admin' });
  await openManage(till, 'settings');

  await add(till, 'staff', 'settings.staff.add', {
    'common.name': 'Night cashier',
    'auth.pin': shop.pins.cashier,
  });
  await till.button('common.save').click();
  await till.text('errors.pin_taken').waitFor();
  await fillIn(till, { 'auth.pin': '٩٨٧٦' });
  await saveForm(till);
  await recordCard(till, 'Night cashier').click();
  await till.role('radio', 'common.role.manager').click();
  await saveForm(till);
  expect((await (await spare.signIn('9876')).get('/session')).role).toBe('manager');

  await till.button('manage.section.branches').click();
  await recordCard(till, 'Salmiya').last().click();
  await choose(till, 'Grill: tickets go to', 'settings.branches.output.paper');
  await saveForm(till);
  const { stations } = await shop.owner.get(`/branches/${shop.branch.id}`);
  expect(stations).toMatchObject([
    { name: 'Bar', output: 'both' },
    { name: 'Grill', output: 'paper' },
  ]);

  await till.button('manage.section.terminals').click();
  await recordCard(till, 'Spare tablet').click();
  await deleteRecord(till, 'auth.limit.release');
  await expect(spare.get('/session')).rejects.toMatchObject({ code: 'terminal_released' });

  await changePassword(till, shop.password);
  const login = await stage.server
    .client()
    .request('POST', '/auth/login', { email: shop.email, password: NEW_PASSWORD });
  expect(login.status).toBe(200);
});

test.each([
  ['admin', 'enterprise', 'menu inventory cash branch settings integrations journal audit'],
  ['admin', 'starter', 'menu branch settings audit'],
  ['manager', 'professional', 'menu inventory cash branch settings audit'],
  ['cashier', 'professional', 'cash settings'],
])('Manage shows the %s on the %s plan only their own tabs', async (role, plan, tabs) => {
  const shop = await stage.createShop({ plan });
  await shop.owner.delete(`/terminals/${shop.terminal.id}`);
  const till = await stage.openTill(shop, { role });
  await openManage(till, 'settings');
  const tabBar = till.page.getByRole('tablist').filter({ has: till.tab('manage.tab.settings') });
  expect(await tabBar.getByRole('tab').allTextContents()).toEqual(
    tabs.split(' ').map((tab) => till.t(`manage.tab.${tab}`)),
  );
});

test('the audit trail names who voided an order and who approved it', async () => {
  const shop = await stage.createShop();
  const lines = [{ itemId: shop.items.burger.id, qty: 1 }];
  const { id } = await shop.cashier.post('/orders', { branchId: shop.branch.id, type: 'takeaway', lines });
  const { approval } = await shop.cashier.post('/auth/approvals', {
    pin: shop.pins.manager,
    action: 'void',
    orderId: id,
  });
  await shop.cashier.post(`/orders/${id}/void`, { reason: 'Guest left' }, { 'x-approval': approval });

  const till = await stage.openTill(shop, { role: 'manager' });
  await openManage(till, 'audit');
  expect(await recordCard(till, 'Guest left').textContent()).toMatch(
    /Order voided.*By Cashier.*Approved by Manager.*2\.000/,
  );
});
