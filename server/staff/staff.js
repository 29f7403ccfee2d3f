import { newStaffSchema, staffSchema } from '@cloud-pos/core/records/staff';
import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { currentAccount } from '../accounts/accounts.js';
import { hashPin, pinPrefix } from '../auth/secrets.js';
import { revokeTokens } from '../auth/tokens.js';
import { db } from '../db/index.js';
import { SIGNED_IN } from '../http/rules.js';
import { reference, requireUnique } from '../records/references.js';

const rule = { right: 'staff.edit', callers: SIGNED_IN };

const isOwner = async ({ id }) => id === (await currentAccount()).ownerStaffId;

async function signOutEverywhere(staffId) {
  await revokeTokens({ kind: 'staff', staffId });
  await db().deleteFrom('approvals').where('staffId', '=', staffId).execute();
}

async function protectOwner({ role, pin }, caller) {
  if (role !== 'admin') refuseField('role', 'owner_fixed', 'The owner is always an admin.');
  if (pin && caller.kind !== 'owner')
    refuse('password_required', "The owner's PIN needs the password sign-in.");
}

export const staff = {
  path: '/staff',
  table: 'staff',
  noun: 'staff member',
  schema: staffSchema,
  createSchema: newStaffSchema,
  read: rule,
  write: rule,
  json: ['branchIds'],
  hidden: ['pinHash'],
  present: (member) => ({ ...member, hasPin: member.pinHash?.startsWith(pinPrefix()) ?? false }),
  references: ({ branchIds }) => [reference('branchIds', 'branches', branchIds)],

  async prepare({ pin, ...member }, { caller, stored }) {
    if (await isOwner(member)) await protectOwner({ ...member, pin }, caller);
    const pinHash = pin ? hashPin(pin) : stored.pinHash;
    if (pin) await requireUnique('staff', member, { pinHash }, 'pin', 'pin_taken');
    if (stored) {
      const lostBranch = stored.branchIds.some((branchId) => !member.branchIds.includes(branchId));
      if (lostBranch || pinHash !== stored.pinHash || member.role !== stored.role) {
        await signOutEverywhere(member.id);
      }
    }
    return { ...member, pinHash };
  },

  async beforeArchive(member) {
    if (await isOwner(member)) refuse('owner_fixed', 'The owner cannot be removed.');
    await db().updateTable('staff').set({ pinHash: null }).where('id', '=', member.id).execute();
    await signOutEverywhere(member.id);
  },
};
