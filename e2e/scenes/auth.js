import { completeSteps, lock, ONBOARDING, pick, signInAsOwner, signUp } from '../support/signUp.js';

const STEPS = Object.keys(ONBOARDING);

const onboardingScene = (step) => ({
  name: `onboarding-${step}`,
  role: null,
  async show(device) {
    await signUp(device);
    await completeSteps(device, STEPS.slice(0, STEPS.indexOf(step)));
    await ONBOARDING[step](device);
  },
});

export default [
  { name: 'sign-in', role: null, show: (device) => device.heading('auth.signIn').waitFor() },
  {
    name: 'sign-up',
    role: null,
    async show(device) {
      await device.button('auth.newHere').click();
      await device.button('auth.signUp').click();
      await device.text('errors.password_short').waitFor();
    },
  },
  ...['branch', 'taxRate', 'item'].map(onboardingScene),
  {
    name: 'pairing-limit',
    role: null,
    async show(device, stage) {
      const shop = await stage.createShop({ plan: 'starter' });
      await signInAsOwner(device, shop);
      await pick(device, 'auth.pair.branch', /Salmiya/);
      await device.button('auth.pair.submit').click();
      await device.heading('auth.limit.title').waitFor();
    },
  },
  {
    name: 'pairing',
    role: null,
    async show(device) {
      await signUp(device);
      await completeSteps(device, STEPS);
      await device.heading('auth.pair.title').waitFor();
    },
  },
  {
    name: 'pin',
    role: 'cashier',
    async show(till) {
      await lock(till, 'Cashier');
      await till.page.keyboard.type('12');
    },
  },
  {
    name: 'staff-menu',
    role: 'cashier',
    async show(till) {
      await till.button('Cashier').click();
      await till.button('auth.lock').waitFor();
    },
  },
  {
    name: 'owner-options',
    role: 'cashier',
    async show(till) {
      await lock(till, 'Cashier');
      await till.button('auth.owner.title').click();
      await till.field('auth.email').fill('nobody@example.com');
      await till.field('auth.password').fill('not the password');
      await till.field('auth.owner.newPin').fill('2468');
      await till.button('common.save').click();
      await till.text('errors.login_wrong').waitFor();
    },
  },
];
