import { startShopProcess } from './support/shop';
import { openTablet } from './support/tablet';

let shopProcess;
let shop;
let tablet;

beforeAll(async () => {
  shopProcess = await startShopProcess();
});
afterAll(() => shopProcess.close());

beforeEach(async () => {
  shop = await shopProcess.call('openShop');
  tablet = openTablet();
  await tablet.type('Server address', shop.url.replace('http://', ''));
  await tablet.press('Continue');
  await tablet.type('Email', shop.email);
  await tablet.type('Password', shop.password);
  await tablet.press('Sign in');
  await tablet.press(/^Branch/);
  await tablet.press(/Salmiya/, 'radio');
  await tablet.press('Pair');
});
afterEach(() => tablet.discard());

const expectOrders = (orders) =>
  tablet.waitFor(async () => expect(await shopProcess.call('orders')).toMatchObject(orders));

async function ringCola() {
  await tablet.press('New order');
  await tablet.press(/^Cola/);
}

test('a cash sale reaches the server', async () => {
  await tablet.enterPin(shop.pins.cashier);
  await ringCola();
  await tablet.press('Exact cash');
  await expectOrders([{ status: 'paid', total: 750, payments: [{ method: 'cash', applied: 750 }] }]);
});

test('with the server down, a manager signs in without their rights, and a sale outlives a restart', async () => {
  await tablet.enterPin(shop.pins.manager);
  await tablet.control('Reports', 'tab');
  await tablet.press('Manager');
  await tablet.press('Lock or switch staff');
  await shopProcess.call('killServer');

  await tablet.enterPin(shop.pins.manager);
  await tablet.control('Orders', 'tab');
  expect(tablet.screen.queryByRole('tab', { name: 'Reports' })).toBeNull();
  await ringCola();
  await tablet.press('Exact cash');
  await tablet.waitFor(() => expect([...tablet.storage.values()].join()).toContain('payment.cash'));

  await tablet.restart();
  await tablet.screen.findByText('Offline — 1 change waiting');
  expect([...tablet.storage.values(), ...tablet.secrets.values()].join()).not.toContain(
    `"${shop.pins.manager}"`,
  );
  await shopProcess.call('startServer');
  await expectOrders([{ status: 'paid', total: 750 }]);
});

test('a barcode from a keyboard scanner rings its item', async () => {
  await tablet.enterPin(shop.pins.cashier);
  await tablet.press('New order');
  const input = await tablet.screen.findByTestId('scanner-input', { includeHiddenElements: true });
  tablet.fireEvent(input, 'submitEditing', { nativeEvent: { text: '075678164125' } });
  await expectOrders([{ lines: [{ name: 'Water' }] }]);
});

test('a kitchen ticket is printed over TCP, once', async () => {
  await shopProcess.call('addBarPrinter');
  await tablet.restart();
  await tablet.enterPin(shop.pins.cashier);
  await ringCola();
  await tablet.press(/^Send to kitchen/);
  await expectOrders([{ tickets: [{ station: 'Bar', printedAt: expect.any(Number) }] }]);
  expect(await shopProcess.call('pages')).toEqual([{ width: 576, inked: true }]);
});

test('switching to Arabic reloads right to left, and keeps the open order', async () => {
  await tablet.enterPin(shop.pins.cashier);
  await ringCola();
  await tablet.press('Back');
  await tablet.press('Cashier');
  await tablet.press('العربية');
  await tablet.waitFor(() => expect(tablet).toMatchObject({ forcesRtl: true, reloadRequests: 1 }));

  await tablet.restart();
  await tablet.control('الطلبات', 'tab');
  await tablet.screen.findByText(/كولا/);
  expect(tablet.reloadRequests).toBe(1);
});
