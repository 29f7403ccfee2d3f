import { randomUUID } from 'node:crypto';
import { PINS, sampleStaff } from '../demo/staff.js';

export const PASSWORD = 'correct horse battery';

/** An account with nothing in it. `server` needs only `client(token)` and `setPlan(accountId, plan)`. */
export async function createAccount(server, { plan = 'enterprise' } = {}) {
  const email = `owner-${randomUUID()}@example.com`;
  const { token } = await server.client().post('/auth/signup', { email, password: PASSWORD });
  const owner = server.client(token);
  const { account } = await owner.get('/session');
  if (plan !== 'starter') await server.setPlan(account.id, plan);
  return { accountId: account.id, email, password: PASSWORD, owner };
}

/** A paired terminal: an API client with its own token, `id`, `letter`, `branchId` and `signIn(role)`. */
async function pair(server, owner, branchId, name = 'Till') {
  const paired = await owner.post('/terminals/pair', { branchId, name, deviceId: randomUUID() });
  const terminal = server.client(paired.token);
  async function signIn(roleOrPin) {
    const pin = PINS[roleOrPin] ?? roleOrPin;
    const { token, staff } = await terminal.post('/auth/pin', { terminalId: paired.terminalId, pin });
    return { ...server.client(token), id: staff.id };
  }
  return { ...terminal, id: paired.terminalId, letter: paired.letter, branchId, signIn };
}

async function createMenu(owner, { brand, branch }) {
  const inBrand = (path, body) => owner.post(path, { brandId: brand.id, ...body });
  const inBranch = (path, body) => owner.post(path, { branchId: branch.id, ...body });
  const taxRate = await owner.post('/tax-rates', { name: 'VAT', percent: '5', inclusive: false });
  const category = await inBrand('/categories', { name: 'Mains', nameAr: 'الأطباق الرئيسية' });
  const stock = {
    patty: await inBranch('/stock-items', { name: 'Patty', unit: 'pcs', reorderLevel: '5' }),
    cheese: await inBranch('/stock-items', { name: 'Cheese', unit: 'kg', reorderLevel: '1' }),
  };
  const size = await inBrand('/modifier-groups', {
    name: 'Size',
    nameAr: 'الحجم',
    min: 1,
    max: 1,
    modifiers: [
      { name: 'Regular', nameAr: 'عادي', priceDelta: 0 },
      { name: 'Large', nameAr: 'كبير', priceDelta: 250 },
    ],
  });
  const extras = await inBrand('/modifier-groups', {
    name: 'Extras',
    nameAr: 'إضافات',
    min: 0,
    max: 1,
    modifiers: [
      {
        name: 'Cheese',
        nameAr: 'جبن',
        priceDelta: 200,
        stockItemId: stock.cheese.id,
        stockQtyPerUnit: '0.02',
      },
    ],
  });
  const item = (name, nameAr, price, rest) =>
    owner.post('/items', { categoryId: category.id, name, nameAr, price, ...rest });
  const items = {
    burger: await item('Burger', 'برجر', 2000, {
      station: 'Grill',
      stockItemId: stock.patty.id,
      modifierGroupIds: [extras.id],
    }),
    shawarma: await item('Shawarma', 'شاورما', 2000, { station: 'Grill', modifierGroupIds: [size.id] }),
    cola: await item('Cola', 'كولا', 750, { station: 'Bar' }),
    water: await item('Water', 'ماء', 250, { barcode: '0075678164125' }),
    platter: await item('Platter', 'طبق مشكل', 10_000, { station: 'Grill', taxRateId: taxRate.id }),
  };
  const tables = {};
  for (const label of ['T1', 'T2', 'T3']) tables[label] = await inBranch('/tables', { label });
  return {
    taxRate,
    category,
    stock,
    items,
    tables,
    modifierGroups: { size, extras },
    modifiers: { regular: size.modifiers[0], large: size.modifiers[1], cheese: extras.modifiers[0] },
    promotion: await inBrand('/promotions', { name: '10% off', kind: 'percent', value: '10' }),
    rate: await inBranch('/rates', { currency: 'USD', rate: '0.307' }),
  };
}

/**
 * A working KWD restaurant, made through the routes: two branches, a menu, and one member of staff in each
 * role, assigned to the first branch and signed in on its terminal.
 */
export async function createRestaurant(server, { plan = 'enterprise', branch: branchSettings } = {}) {
  const account = await createAccount(server);
  const { owner } = account;
  const brand = await owner.post('/brands', { name: 'Test Grill', nameAr: 'مشويات التجربة' });
  const inKuwait = { brandId: brand.id, currency: 'KWD', timezone: 'Asia/Kuwait' };
  const branch = await owner.post('/branches', { ...inKuwait, name: 'Salmiya', ...branchSettings });
  const otherBranch = await owner.post('/branches', { ...inKuwait, name: 'Sharq' });
  const menu = await createMenu(owner, { brand, branch });

  await owner.put('/account/pin', { pin: PINS.admin });
  for (const member of sampleStaff([branch.id])) await owner.post('/staff', member);
  const terminal = await pair(server, owner, branch.id);
  const signedIn = {};
  for (const role of Object.keys(PINS)) signedIn[role] = await terminal.signIn(role);
  if (plan !== 'enterprise') await server.setPlan(account.accountId, plan);

  return {
    ...account,
    ...menu,
    ...signedIn,
    brand,
    branch,
    otherBranch,
    terminal,
    pins: PINS,
    pairTerminal: (branchId = branch.id, name = undefined) => pair(server, owner, branchId, name),
  };
}
