import { PIN_LOCKOUT } from '@cloud-pos/core/access';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createAccount, createRestaurant, startTestServer } from '../testing/index.js';
import { requireApproval } from './approvals.js';
import { decryptSecret, encryptSecret } from './secrets.js';
import { resolveCaller } from './tokens.js';

const DAY_MS = 86_400_000;
let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const refusal = (status, code, rest) => ({ status, code, ...rest });
const logIn = (email, password) => server.client().post('/auth/login', { email, password });
const tryPin = (terminal, pin) => terminal.post('/auth/pin', { terminalId: terminal.id, pin });

describe('passwords', () => {
  test('a new account is on Starter, with all of onboarding ahead of it', async () => {
    const { owner } = await createAccount(server, { plan: 'starter' });
    expect(await owner.get('/session')).toMatchObject({
      plan: 'starter',
      role: 'admin',
      terminal: null,
      onboarding: { done: false, missing: ['brand', 'branch', 'taxRate', 'item', 'ownerPin'] },
    });
  });

  test('an email is one account however it is typed', async () => {
    const { email, password } = await createAccount(server);
    const retyped = ` ${email.toUpperCase()} `;
    expect(await logIn(retyped, password)).toHaveProperty('token');
    await expect(server.client().post('/auth/signup', { email: retyped, password })).rejects.toMatchObject(
      refusal(409, 'email_taken'),
    );
  });

  test('ten wrong passwords stop even the right one for a quarter of an hour', async () => {
    const { email, password } = await createAccount(server);
    const answers = await Promise.all(
      Array.from({ length: 14 }, () => logIn(email, 'guess').catch((e) => e.code)),
    );
    expect(answers.filter((code) => code === 'login_wrong')).toHaveLength(10);
    await expect(logIn(email, password)).rejects.toMatchObject(refusal(429, 'rate_limited'));
    server.clock.advance(15 * 60_000);
    await expect(logIn(email, 'guess')).rejects.toMatchObject(refusal(401, 'login_wrong'));
    expect(await logIn(email, password)).toHaveProperty('token');
  });

  test('a changed password ends password sign-ins and leaves the tills working', async () => {
    const { owner, email, password, cashier } = await createRestaurant(server);
    const change = (currentPassword) =>
      owner.put('/account/password', { currentPassword, newPassword: 'a new one' });
    await expect(change('wrong')).rejects.toMatchObject(refusal(422, 'password_wrong'));
    const { token } = await change(password);
    await expect(owner.get('/session')).rejects.toMatchObject(refusal(401, 'unauthorized'));
    await expect(logIn(email, password)).rejects.toMatchObject({ code: 'login_wrong' });
    expect(await server.client(token).get('/session')).toMatchObject({ kind: 'owner' });
    expect(await cashier.get('/session')).toMatchObject({ role: 'cashier' });
  });

  test.each([
    ['2', 429, 'rate_limited'],
    ['0', 403, 'signup_closed'],
  ])('SIGNUPS_PER_HOUR=%s limits sign-up', async (limit, status, code) => {
    const limited = await startTestServer({ env: { SIGNUPS_PER_HOUR: limit } });
    for (let count = 0; count < Number(limit); count += 1) await createAccount(limited);
    await expect(createAccount(limited)).rejects.toMatchObject(refusal(status, code));
    await limited.close();
  });
});

describe('tokens', () => {
  test('a token in use lives on, an idle one expires, and signing out ends one', async () => {
    const { cashier, manager, owner } = await createRestaurant(server);
    for (let visit = 0; visit < 2; visit += 1) {
      server.clock.advance(0.6 * DAY_MS);
      await cashier.get('/session');
    }
    await expect(manager.get('/session')).rejects.toMatchObject({ status: 401 });
    await cashier.post('/auth/logout');
    await expect(cashier.get('/session')).rejects.toMatchObject({ status: 401 });
    server.clock.advance(14 * DAY_MS);
    await expect(owner.get('/session')).rejects.toMatchObject({ status: 401 });
  });

  test.each([
    ['PIN', () => ({ pin: '9876' })],
    ['role', () => ({ role: 'cashier' })],
    ['branch', ({ otherBranch }) => ({ branchIds: [otherBranch.id] })],
  ])('a changed %s signs that person out at once', async (_, changeIn) => {
    const shop = await createRestaurant(server);
    await shop.owner.patch(`/staff/${shop.manager.id}`, { name: 'Floor manager' });
    expect((await shop.manager.get('/session')).staff.name).toBe('Floor manager');
    await shop.owner.patch(`/staff/${shop.manager.id}`, changeIn(shop));
    await expect(shop.manager.get('/session')).rejects.toMatchObject({ status: 401 });
  });

  test("an admin's PIN token cannot do what needs the owner's password", async () => {
    const { admin, branch, password } = await createRestaurant(server);
    const attempts = [
      () => admin.post('/terminals/pair', { branchId: branch.id, name: 'Extra', deviceId: 'extra' }),
      () => admin.put('/account/password', { currentPassword: password, newPassword: 'a new one' }),
      () => admin.put('/account/pin', { pin: '9876' }),
      () => admin.patch(`/staff/${admin.id}`, { pin: '9876' }),
    ];
    for (const attempt of attempts)
      await expect(attempt()).rejects.toMatchObject(refusal(403, 'password_required'));
  });
});

describe('PINs', () => {
  test('a PIN typed in Arabic digits signs in', async () => {
    const { terminal } = await createRestaurant(server);
    expect((await tryPin(terminal, '٣٣٣٣')).staff).toMatchObject({ name: 'Cashier', role: 'cashier' });
  });

  test("a PIN works only in its holder's branches, and not after they are removed", async () => {
    const shop = await createRestaurant(server);
    const elsewhere = await shop.pairTerminal(shop.otherBranch.id);
    await expect(tryPin(elsewhere, shop.pins.cashier)).rejects.toMatchObject({ code: 'pin_wrong' });
    expect((await tryPin(elsewhere, shop.pins.admin)).staff.role).toBe('admin');
    await shop.owner.delete(`/staff/${shop.cashier.id}`);
    await expect(tryPin(shop.terminal, shop.pins.cashier)).rejects.toMatchObject({ code: 'pin_wrong' });
    await expect(shop.cashier.get('/session')).rejects.toMatchObject({ status: 401 });
  });

  test('PINs are unique in an account and never sent back', async () => {
    const { owner, branch, pins } = await createRestaurant(server);
    const member = { name: 'Waiter', role: 'cashier', branchIds: [branch.id] };
    await expect(owner.post('/staff', { ...member, pin: pins.manager })).rejects.toMatchObject(
      refusal(409, 'pin_taken'),
    );
    const added = await owner.post('/staff', { ...member, pin: '987654' });
    expect(Object.keys(added).filter((key) => /pin|hash/i.test(key))).toEqual(['hasPin']);
  });

  test('wrong PINs lock the terminal, whoever signs in between, and stop nobody who is signed in', async () => {
    const { terminal, cashier, pins, pairTerminal } = await createRestaurant(server);
    for (let triesLeft = PIN_LOCKOUT.maxTries - 1; triesLeft > 0; triesLeft -= 1) {
      await expect(tryPin(terminal, '0000')).rejects.toMatchObject(refusal(403, 'pin_wrong', { triesLeft }));
      await tryPin(terminal, pins.cashier);
    }
    const approve = (pin) => cashier.post('/auth/approvals', { pin, action: 'void', orderId: 'o1' });
    await expect(approve('0000')).rejects.toMatchObject(refusal(429, 'pin_locked'));
    await expect(approve(pins.manager)).rejects.toMatchObject({ code: 'pin_locked' });
    await expect(tryPin(terminal, pins.cashier)).rejects.toMatchObject({ code: 'pin_locked' });
    expect(await cashier.get('/session')).toMatchObject({ role: 'cashier' });
    expect(await tryPin(await pairTerminal(), pins.cashier)).toHaveProperty('token');
    server.clock.advance(PIN_LOCKOUT.lockMs);
    expect(await tryPin(terminal, pins.cashier)).toHaveProperty('token');
  });

  test('guesses sent all at once get no more tries', async () => {
    const { terminal } = await createRestaurant(server);
    const guesses = Array.from({ length: 20 }, (_, index) =>
      tryPin(terminal, `90${index + 10}`).catch((e) => e.code),
    );
    const judged = (await Promise.all(guesses)).filter((code) => code === 'pin_wrong');
    expect(judged).toHaveLength(PIN_LOCKOUT.maxTries - 1);
  });
});

test('an approval covers one action on one order, once, on the terminal that asked', async () => {
  const shop = await createRestaurant(server);
  const ask = (pin) => shop.cashier.post('/auth/approvals', { pin, action: 'void', orderId: 'o1' });
  await expect(ask(shop.pins.kitchen)).rejects.toMatchObject(refusal(403, 'pin_not_manager'));
  const { approval } = await ask(shop.pins.manager);

  const use = ({ by = shop.cashier, action = 'void', orderId = 'o1', body = { id: 'first' } } = {}) =>
    server.run(async () => {
      const request = { caller: await resolveCaller(by.token), headers: { 'x-approval': approval }, body };
      return requireApproval(request, action, orderId).catch(({ code }) => code);
    }, shop.accountId);

  const otherTill = await (await shop.pairTerminal()).signIn('cashier');
  for (const misuse of [{ action: 'refund' }, { orderId: 'o2' }, { by: otherTill }]) {
    expect(await use(misuse)).toBe('approval_required');
  }
  expect([await use(), await use()]).toEqual([shop.manager.id, shop.manager.id]);
  expect(await use({ body: { id: 'second' } })).toBe('approval_required');
  server.clock.advance(5 * 60_000);
  expect(await use()).toBe('approval_required');
  expect(await shop.cashier.get('/session')).toMatchObject({ role: 'cashier' });
});

test('PINs and stored secrets are of no use under another SECRET_KEY', async () => {
  const { terminal, owner, pins } = await createRestaurant(server);
  const stored = server.run(() => encryptSecret('gateway key'));
  expect(stored).not.toContain('gateway');
  expect(server.run(() => decryptSecret(stored))).toBe('gateway key');

  const rekeyed = await startTestServer({ sharing: server, env: { SECRET_KEY: 'k'.repeat(32) } });
  expect(() => rekeyed.run(() => decryptSecret(stored))).toThrow('another SECRET_KEY');
  const sameTerminal = { ...rekeyed.client(terminal.token), id: terminal.id };
  await expect(tryPin(sameTerminal, pins.cashier)).rejects.toMatchObject({ code: 'pin_wrong' });
  expect((await rekeyed.client(owner.token).get('/staff')).data.some(({ hasPin }) => hasPin)).toBe(false);
  await rekeyed.close();
});
