import { PLANS } from '@cloud-pos/core/access';
import { db } from '../db/index.js';
import { currentAccount } from './accounts.js';

const ONBOARDING_TABLES = { brand: 'brands', branch: 'branches', taxRate: 'taxRates', item: 'items' };

const findById = async (table, id, columns) =>
  id && (await db().selectFrom(table).select(columns).where('id', '=', id).executeTakeFirst());

/** A step counts as done for good, so that archiving the last item does not lock a working till. */
async function onboardingState(account) {
  const withPin = (eb) => eb.selectFrom('staff').select('id').where('pinHash', 'is not', null).limit(1);
  const found = await db()
    .selectNoFrom((eb) => [
      ...Object.entries(ONBOARDING_TABLES).map(([step, table]) =>
        eb.selectFrom(table).select('id').limit(1).as(step),
      ),
      withPin(eb).where('id', '=', account.ownerStaffId).as('ownerPin'),
      withPin(eb).where('role', '=', 'cashier').as('cashier'),
    ])
    .executeTakeFirst();
  const missing = [...Object.keys(ONBOARDING_TABLES), 'ownerPin'].filter((step) => !found[step]);
  const done = Object.keys(ONBOARDING_TABLES).every((step) => found[step]);
  return { done, missing, hasCashier: Boolean(found.cashier) };
}

export async function describeSession(caller) {
  const account = await currentAccount();
  return {
    kind: caller.kind,
    account: {
      id: account.id,
      name: account.name,
      email: caller.role === 'admin' ? account.email : null,
      plan: account.plan,
      maxTerminals: PLANS[account.plan].maxTerminals,
    },
    plan: account.plan,
    role: caller.role,
    branchIds: caller.branchIds,
    staff: await findById('staff', caller.staffId, ['id', 'name', 'role']),
    terminal: await findById('terminals', caller.terminalId, ['id', 'name', 'letter', 'branchId']),
    branch: await findById('branches', caller.branchId, ['id', 'brandId', 'name', 'currency', 'timezone']),
    onboarding: await onboardingState(account),
  };
}
