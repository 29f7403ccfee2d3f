import { acrossAccounts, db, inAccount } from '../db/index.js';
import { isLongUnseen, releaseTerminals } from './terminals.js';

async function releaseUnseen() {
  const accounts = await acrossAccounts(() =>
    db()
      .selectFrom('terminals')
      .select('accountId')
      .distinct()
      .where('releasedAt', 'is', null)
      .where(isLongUnseen)
      .execute(),
  );
  for (const { accountId } of accounts) await inAccount(accountId, () => releaseTerminals(isLongUnseen));
}

export const jobs = [{ name: 'terminals.releaseUnseen', everyMs: 3_600_000, run: releaseUnseen }];
