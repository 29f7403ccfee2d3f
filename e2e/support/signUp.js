import { randomUUID } from 'node:crypto';

export async function signInAsOwner(device, { email, password }) {
  await device.field('auth.email').fill(email);
  await device.field('auth.password').fill(password);
  await device.button('auth.signIn').click();
}

export async function pick(device, labelKey, option) {
  await device.button(new RegExp(`^${device.t(labelKey)}: `)).click();
  await device.role('radio', option).click();
}

export async function lock(till, staffName) {
  await till.button(staffName).click();
  await till.button('auth.lock').click();
  await till.heading('auth.enterPin').waitFor();
}

export async function signUp(device) {
  const credentials = { email: `owner-${randomUUID()}@example.com`, password: 'correct horse battery' };
  await device.button('auth.newHere').click();
  await device.field('auth.businessName').fill('Corner Grill');
  await device.field('auth.email').fill(credentials.email);
  await device.field('auth.password').fill(credentials.password);
  await device.button('auth.signUp').click();
  await device.heading('onboarding.title.brand').waitFor();
  return credentials;
}

/** Fills in each onboarding step as an owner would, up to its Continue button. */
export const ONBOARDING = {
  brand: (device) => device.field('common.nameAr').fill('مشويات الزاوية'),
  async branch(device) {
    await device.field('onboarding.branchName').fill('Salmiya');
    await pick(device, 'onboarding.currency', /^KWD/);
  },
  taxRate: (device) => device.field('onboarding.taxPercent').fill('5'),
  async ownerPin(device) {
    await device.field('auth.pin').fill('١٢٣٤');
    await device.field('onboarding.pinAgain').fill('1234');
  },
  async item(device) {
    await device.field('onboarding.itemName').fill('Karak tea');
    await device.field('onboarding.price').fill('٠٫٣٥٠');
    await device.field('onboarding.category').fill('Drinks');
  },
};

export async function completeSteps(device, steps) {
  for (const step of steps) {
    await ONBOARDING[step](device);
    await device.button('common.continue').click();
    await device.heading(`onboarding.title.${step}`).waitFor({ state: 'hidden' });
  }
}
