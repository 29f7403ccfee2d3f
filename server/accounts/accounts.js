import { randomUUID } from 'node:crypto';
import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { hashPassword, passwordMatches } from '../auth/secrets.js';
import { issueToken, revokeTokens } from '../auth/tokens.js';
import { acrossAccounts, db, inAccount, lock, transaction } from '../db/index.js';
import { limitGuesses } from '../http/attempts.js';
import { now } from '../runtime.js';

const GUESS_WINDOW_MS = 15 * 60_000;
const guessLimit = (max, ...key) => ({ key: key.join(' '), max, windowMs: GUESS_WINDOW_MS });

const accountQuery = () => db().selectFrom('accounts').selectAll();

export const currentAccount = () => accountQuery().executeTakeFirstOrThrow();

/** Serialises an account's rare writes, such as pairing and menu edits. Take it before any branch lock. */
export const lockAccount = () => lock(accountQuery()).executeTakeFirstOrThrow();

export const findAccountByEmail = (email) =>
  acrossAccounts(() => accountQuery().where('email', '=', email).executeTakeFirst());

export async function ownerToken({ ownerStaffId }) {
  const { token } = await issueToken({ kind: 'owner', staffId: ownerStaffId });
  return { token };
}

async function insertAccount(account) {
  const inserted = await db()
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) refuseField('email', 'email_taken', 'An account with this email exists. Sign in instead.');
  await db()
    .insertInto('staff')
    .values({
      id: account.ownerStaffId,
      name: 'Owner',
      role: 'admin',
      branchIds: '[]',
      search: 'owner',
      sortKey: 'owner',
      requestHash: '',
      createdAt: now(),
      updatedAt: now(),
    })
    .execute();
  return ownerToken(account);
}

export async function signUp({ businessName, email, password }) {
  const account = {
    id: randomUUID(),
    name: businessName ?? '',
    plan: 'starter',
    email,
    passwordHash: await hashPassword(password),
    ownerStaffId: randomUUID(),
    createdAt: now(),
  };
  return inAccount(account.id, () => transaction(() => insertAccount(account)));
}

export async function logIn({ email, password }, address) {
  const account = await findAccountByEmail(email);
  // The tightest limit is per address, so that a stranger's guesses do not lock the owner out.
  const limits = [
    guessLimit(10, 'login', email, address),
    guessLimit(100, 'login as', email),
    guessLimit(100, 'login from', address),
  ];
  if (!(await limitGuesses(limits, () => account && passwordMatches(account.passwordHash, password)))) {
    refuse('login_wrong', 'The email or the password is wrong.');
  }
  return inAccount(account.id, () => ownerToken(account));
}

/** Signs out every device that used the old password, and returns a new token. */
export async function setPassword(password) {
  const passwordHash = await hashPassword(password);
  return transaction(async () => {
    const account = await db()
      .updateTable('accounts')
      .set({ passwordHash })
      .returningAll()
      .executeTakeFirst();
    await revokeTokens({ kind: 'owner' });
    return ownerToken(account);
  });
}

/** Returns the account, or refuses beside the field at `path`. */
export async function requireOwnerPassword(password, path) {
  const account = await currentAccount();
  const isRight = () => passwordMatches(account.passwordHash, password);
  if (!(await limitGuesses([guessLimit(10, 'password check', account.id)], isRight))) {
    refuseField(path, 'password_wrong', 'The current password is wrong.');
  }
  return account;
}

export async function changePassword({ currentPassword, newPassword }) {
  await requireOwnerPassword(currentPassword, 'currentPassword');
  return setPassword(newPassword);
}

export const setPlan = (plan) => db().updateTable('accounts').set({ plan }).execute();
