export const ROLES = ['admin', 'manager', 'cashier', 'kitchen', 'dispatcher'];

/** `maxTerminals: null` is unlimited. */
export const PLANS = {
  starter: { maxTerminals: 1, features: [] },
  professional: { maxTerminals: 5, features: ['inventory', 'cash'] },
  enterprise: { maxTerminals: null, features: ['inventory', 'cash', 'integrations', 'api', 'accounting'] },
};

const ADMIN = ['admin'];
const MANAGERS = ['admin', 'manager'];
const FRONT_OF_HOUSE = [...MANAGERS, 'cashier', 'dispatcher'];

/** Who holds each right, and the plan feature it depends on. The server enforces it; the app hides by it. */
export const RIGHTS = {
  'orders.view': { roles: ROLES },
  'orders.take': { roles: FRONT_OF_HOUSE },
  'orders.approve': { roles: MANAGERS },
  'payments.take': { roles: FRONT_OF_HOUSE },
  'review.resolve': { roles: MANAGERS },
  'kitchen.bump': { roles: ROLES },
  'tables.use': { roles: [...MANAGERS, 'cashier'] },
  'tables.edit': { roles: MANAGERS },
  'menu.view': { roles: ROLES },
  'menu.soldOut': { roles: ROLES },
  'menu.edit': { roles: ADMIN },
  'promotions.edit': { roles: MANAGERS },
  'customers.manage': { roles: FRONT_OF_HOUSE },
  'deliveries.dispatch': { roles: FRONT_OF_HOUSE },
  'drivers.edit': { roles: [...MANAGERS, 'dispatcher'] },
  'stock.manage': { roles: MANAGERS, feature: 'inventory' },
  'cash.operate': { roles: [...MANAGERS, 'cashier'], feature: 'cash' },
  'cash.oversee': { roles: MANAGERS, feature: 'cash' },
  'reports.view': { roles: MANAGERS },
  'audit.view': { roles: MANAGERS },
  'accounting.export': { roles: ADMIN, feature: 'accounting' },
  'printers.edit': { roles: MANAGERS },
  'rates.edit': { roles: MANAGERS },
  'taxes.edit': { roles: ADMIN },
  'branches.edit': { roles: ADMIN },
  'staff.edit': { roles: ADMIN },
  'terminals.manage': { roles: ADMIN },
  'gateway.manage': { roles: ADMIN },
  'integrations.manage': { roles: ADMIN, feature: 'integrations' },
  'apiKeys.manage': { roles: ADMIN, feature: 'api' },
};

export const APPROVAL_ACTIONS = ['void', 'refund', 'discount'];

/** This many wrong PINs within `windowMs` lock a terminal's PIN entry for `lockMs`, online and offline. */
export const PIN_LOCKOUT = { maxTries: 5, windowMs: 15 * 60_000, lockMs: 5 * 60_000 };

export const planHas = (plan, feature) => !feature || PLANS[plan].features.includes(feature);
export const roleHas = (role, right) => RIGHTS[right].roles.includes(role);
export const can = ({ role, plan }, right) => roleHas(role, right) && planHas(plan, RIGHTS[right].feature);

/** The cheapest plan that has the feature. */
export const planNeededFor = (feature) => Object.keys(PLANS).find((plan) => planHas(plan, feature));

/** Counts a wrong PIN into `{wrongPins, wrongPinsSince, pinLockedUntil}`. A right PIN resets nothing. */
export function afterWrongPin({ wrongPins = 0, wrongPinsSince = 0 }, nowMs) {
  const isNewWindow = nowMs - wrongPinsSince > PIN_LOCKOUT.windowMs;
  const count = isNewWindow ? 1 : wrongPins + 1;
  if (count >= PIN_LOCKOUT.maxTries) {
    return { wrongPins: 0, wrongPinsSince: 0, pinLockedUntil: nowMs + PIN_LOCKOUT.lockMs };
  }
  return { wrongPins: count, wrongPinsSince: isNewWindow ? nowMs : wrongPinsSince, pinLockedUntil: 0 };
}
