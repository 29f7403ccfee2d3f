import { email as emailField } from '@cloud-pos/core/records/auth';
import { refuse } from '@cloud-pos/core/refusal';
import { findAccountByEmail } from '../accounts/accounts.js';
import { inAccount } from '../db/index.js';
import { runtime } from '../runtime.js';
import { withDatabase } from './withDatabase.js';

/** Runs a command's work in the account whose owner has this email. */
export const withAccount = (typedEmail, work) =>
  withDatabase(async () => {
    const { data: email } = emailField.safeParse(typedEmail);
    const account = email && (await findAccountByEmail(email));
    if (!account) {
      const { databaseUrl, dataDir } = runtime().config;
      refuse(
        'not_found',
        `No account in ${databaseUrl ? 'this database' : dataDir} has the email ${typedEmail}.`,
      );
    }
    return inAccount(account.id, () => work(account));
  });
