import { expect, test } from 'vitest';
import { completeSteps, lock, ONBOARDING, pick, signInAsOwner, signUp } from './support/signUp.js';
import { useStage } from './support/useStage.js';

const stage = useStage();
const storedSession = ({ page }) => page.evaluate(() => JSON.parse(localStorage.session));
const boardOf = (device) => device.tab('common.tab.Orders');

async function ownerClient(credentials) {
  const { token } = await stage.server.client().post('/auth/login', credentials);
  return stage.server.client(token);
}

async function pairWithSalmiya(device, shop) {
  await signInAsOwner(device, shop);
  await pick(device, 'auth.pair.branch', /Salmiya/);
  await device.field('auth.pair.name').fill('Second till');
  await device.button('auth.pair.submit').click();
}

test('acceptance 1: a new account is held in onboarding until it has a brand, branch, tax rate and item', async () => {
  const device = await stage.openDevice();
  const credentials = await signUp(device);

  for (const step of Object.keys(ONBOARDING)) {
    await device.page.reload();
    await device.heading(`onboarding.title.${step}`).waitFor();
    expect(await boardOf(device).count()).toBe(0);
    expect(await device.button('auth.pair.submit').count()).toBe(0);
    await completeSteps(device, [step]);
  }
  await device.button('auth.pair.submit').click();
  await device.enterPin('1234');
  await boardOf(device).waitFor();

  const { terminal, owner } = await storedSession(device);
  expect(owner).toBeNull();
  const menu = await (await ownerClient(credentials)).get(`/branches/${terminal.branchId}/menu`);
  expect(menu).toMatchObject({
    brand: { name: 'Corner Grill' },
    branch: { name: 'Salmiya', currency: 'KWD', timezone: 'Asia/Kuwait' },
    items: [{ name: 'Karak tea', price: 350, station: 'Kitchen', tax: { percent: '5' } }],
  });
});

test('an owner goes back through onboarding and corrects the currency and the tax rate', async () => {
  const device = await stage.openDevice();
  const owner = await ownerClient(await signUp(device));
  await completeSteps(device, ['brand', 'branch', 'taxRate']);
  const move = async (button, step) => {
    await device.button(button).click();
    await device.heading(`onboarding.title.${step}`).waitFor();
  };

  await move('common.back', 'taxRate');
  await move('common.back', 'branch');
  await device.button('Currency: KWD').click();
  await device.role('radio', /^BHD/).click();
  await move('common.continue', 'taxRate');
  expect(await device.field('onboarding.taxPercent').inputValue()).toBe('5');
  await device.field('onboarding.taxPercent').fill('10');
  await move('common.continue', 'ownerPin');

  const taxRates = (await owner.get('/tax-rates')).data;
  expect(taxRates).toMatchObject([{ percent: '10' }]);
  expect((await owner.get('/branches')).data).toMatchObject([
    { name: 'Salmiya', currency: 'BHD', taxRateIds: [taxRates[0].id] },
  ]);
});

test('an owner can start from the sample menu, add a cashier, and use the back office unpaired', async () => {
  const device = await stage.openDevice({ language: 'ar', size: '960x600' });
  const owner = await ownerClient(await signUp(device));
  await completeSteps(device, ['brand', 'branch', 'taxRate', 'ownerPin']);
  await device.button('onboarding.sampleMenu').click();

  await device.button('auth.cashier.add').click();
  await device.field('auth.pin').fill('1234');
  await device.button('common.save').click();
  await device.text('errors.pin_taken').waitFor();
  await device.field('auth.pin').fill('2468');
  await device.button('common.save').click();
  await device.text('auth.cashier.added').waitFor();

  await device.button('auth.pair.backOffice').click();
  await device.tab('common.tab.Reports').waitFor();
  expect(await boardOf(device).count()).toBe(0);
  expect((await owner.get('/terminals')).data).toEqual([]);
  expect((await owner.get('/items')).data.length).toBeGreaterThan(5);
});

test('acceptance 2: a second device on the Starter plan is refused, until the first is released', async () => {
  const shop = await stage.createShop({ plan: 'starter' });
  const terminalNames = async () => (await shop.owner.get('/terminals')).data.map(({ name }) => name);
  const device = await stage.openDevice();
  await pairWithSalmiya(device, shop);

  await device.heading('Plan limit reached').waitFor();
  await device.text('auth.limit.message', { plan: 'Starter', count: 1 }).waitFor();
  expect(await terminalNames()).toEqual(['Till']);
  expect((await storedSession(device)).terminal).toBeNull();

  await device.button('auth.limit.release').click();
  await device.button('auth.limit.releaseAndPair').click();
  await device.heading('auth.enterPin').waitFor();
  expect(await terminalNames()).toEqual(['Second till']);
});

test('a wrong password is named, and what was typed stays', async () => {
  const { email } = await stage.createShop();
  const device = await stage.openDevice();
  await signInAsOwner(device, { email, password: 'not the password' });
  await device.text('errors.login_wrong').waitFor();
  expect(await device.field('auth.email').inputValue()).toBe(email);
});

test('tabs follow the role of whoever enters a PIN', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop, { role: 'manager' });
  await till.tab('common.tab.Reports').waitFor();
  await lock(till, 'Manager');
  await till.enterPin(shop.pins.cashier);
  await boardOf(till).waitFor();
  expect(await till.tab('common.tab.Reports').count()).toBe(0);
});

test('five wrong PINs lock the terminal, and going offline does not lift the lock', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await lock(till, 'Cashier');
  for (const triesLeft of [4, 3, 2, 1]) {
    await till.enterPin('9999');
    await till.text('errors.pin_wrong', { triesLeft }).waitFor();
  }
  await till.enterPin('9999');
  await till.text('errors.pin_locked', { minutes: 5 }).waitFor();

  await till.setOffline(true);
  await till.enterPin(shop.pins.cashier);
  await till.text(/^Too many wrong PINs/).waitFor();
  expect((await storedSession(till)).staff).toBeNull();
});

test('offline, a browser lets a known cashier in but no manager, and checks the PIN once it is back', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop, { role: 'manager' });
  await lock(till, 'Manager');
  await till.enterPin(shop.pins.cashier);
  await lock(till, 'Cashier');

  await till.setOffline(true);
  await till.enterPin(shop.pins.manager);
  await till.text('errors.pin_unknown_offline', { triesLeft: 4 }).waitFor();
  await till.enterPin(shop.pins.cashier);
  await boardOf(till).waitFor();
  expect((await storedSession(till)).staff).toMatchObject({ name: 'Cashier', token: null });

  await till.setOffline(false);
  await expect.poll(async () => (await storedSession(till)).staff.token).toMatch(/^staff_/);
});

test('a released terminal says so, and can be paired again', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await boardOf(till).waitFor();
  await shop.owner.delete(`/terminals/${till.terminal.id}`);
  await till.button('auth.lost.pairAgain').click({ timeout: 60_000 });
  await pairWithSalmiya(till, shop);
  await till.enterPin(shop.pins.cashier);
  await boardOf(till).waitFor();
  expect((await storedSession(till)).terminal.id).not.toBe(till.terminal.id);
});

test("the owner's password resets a forgotten PIN, and is not kept", async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop, { role: null });
  await till.button('auth.owner.title').click();
  await till.field('auth.email').fill(shop.email);
  await till.field('auth.password').fill(shop.password);
  await till.field('auth.owner.newPin').fill('987654');
  await till.button('common.save').click();
  await till.text('auth.owner.pinChanged').waitFor();
  await till.enterPin('987654');
  await boardOf(till).waitFor();
  expect(await storedSession(till)).toMatchObject({ owner: null, staff: { role: 'admin' } });
});
