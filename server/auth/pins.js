import { afterWrongPin, PIN_LOCKOUT } from '@cloud-pos/core/access';
import { acrossAccounts, db, lock, transaction } from '../db/index.js';
import { refuseWith } from '../http/errors.js';
import { now } from '../runtime.js';
import { hashPin, pinPrefix } from './secrets.js';
import { issueToken } from './tokens.js';

async function findHolder(pin, branchId) {
  const holder = await db()
    .selectFrom('staff')
    .select(['id', 'name', 'role', 'branchIds'])
    .where('pinHash', '=', hashPin(pin))
    .executeTakeFirst();
  const worksHere = holder && (holder.role === 'admin' || JSON.parse(holder.branchIds).includes(branchId));
  return worksHere ? { id: holder.id, name: holder.name, role: holder.role } : undefined;
}

/** The staff member whose PIN this is. Tries are counted under the terminal's lock, so racing gains nothing. */
export async function checkPin(terminalId, pin) {
  const { staff, tries } = await transaction(async () => {
    const terminal = await lock(
      db().selectFrom('terminals').selectAll().where('id', '=', terminalId),
    ).executeTakeFirstOrThrow();
    if (terminal.pinLockedUntil > now()) return { tries: terminal };
    const holder = await findHolder(pin, terminal.branchId);
    if (holder) return { staff: holder };
    const counted = afterWrongPin(terminal, now());
    await db().updateTable('terminals').set(counted).where('id', '=', terminalId).execute();
    return { tries: counted };
  });
  if (staff) return staff;
  const retryAfterMs = tries.pinLockedUntil - now();
  if (retryAfterMs > 0) {
    const minutes = Math.ceil(retryAfterMs / 60_000);
    refuseWith('pin_locked', `Too many wrong PINs. Try again in ${minutes} min.`, { retryAfterMs });
  }
  refuseWith('pin_wrong', 'Nobody in this branch has that PIN.', {
    triesLeft: PIN_LOCKOUT.maxTries - tries.wrongPins,
  });
}

export async function signInWithPin(terminalId, pin) {
  const staff = await checkPin(terminalId, pin);
  return transaction(async () => {
    await db()
      .insertInto('terminalSignIns')
      .values({ terminalId, staffId: staff.id, signedInAt: now() })
      .onConflict((conflict) =>
        conflict.columns(['terminalId', 'staffId']).doUpdateSet({ signedInAt: now() }),
      )
      .execute();
    const { token } = await issueToken({ kind: 'staff', staffId: staff.id, terminalId });
    return { token, staff };
  });
}

/** Everyone who has ever signed in on a terminal, as a Map of id to `{id, name, role, signedInAt, archivedAt}`. */
export async function staffSignedInOn(terminalId) {
  const rows = await db()
    .selectFrom('terminalSignIns')
    .innerJoin('staff', 'staff.id', 'terminalSignIns.staffId')
    .select(['id', 'name', 'role', 'signedInAt', 'archivedAt'])
    .where('terminalId', '=', terminalId)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

export async function hasPinsUnderAnotherKey() {
  const foreign = db()
    .selectFrom('staff')
    .select('id')
    .where('pinHash', 'not like', `${pinPrefix()}%`)
    .limit(1);
  return Boolean(await acrossAccounts(() => foreign.executeTakeFirst()));
}
