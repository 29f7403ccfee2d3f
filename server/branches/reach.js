import { id } from '@cloud-pos/core/fields';
import { refuse } from '@cloud-pos/core/refusal';
import { LRUCache } from 'lru-cache';
import { db } from '../db/index.js';
import { perServer } from '../runtime.js';

// A branch is never deleted or moved to another account, so a yes stays true.
const knownBranches = perServer(() => new LRUCache({ max: 10_000 }));

export const reachesBranch = ({ branchIds }, branchId) => branchIds === null || branchIds.includes(branchId);

async function isInAccount({ accountId }, branchId) {
  if (!id.safeParse(branchId).success) return false;
  const key = `${accountId} ${branchId}`;
  if (knownBranches().get(key)) return true;
  const found = await db().selectFrom('branches').select('id').where('id', '=', branchId).executeTakeFirst();
  if (found) knownBranches().set(key, true);
  return Boolean(found);
}

/** Refuses unless the branch is in the caller's account and among the caller's branches. */
export async function requireBranch(caller, branchId) {
  if (!(await isInAccount(caller, branchId))) refuse('not_found', 'There is no such branch.');
  if (!reachesBranch(caller, branchId)) refuse('forbidden', 'You are not assigned to this branch.');
}

/** Narrows a query to the caller's branches. */
export function withinReach(query, { branchIds }, column = 'branchId') {
  if (branchIds === null) return query;
  return query.where((eb) => eb.or(branchIds.map((branchId) => eb(column, '=', branchId))));
}

/** Narrows a query to the brands that have one of the caller's branches. */
export function withinBrands(query, caller, column = 'brandId') {
  if (caller.branchIds === null) return query;
  return query.where(column, 'in', withinReach(db().selectFrom('branches').select('brandId'), caller, 'id'));
}
