import { promotionSchema } from '@cloud-pos/core/records/menu';
import { refuse } from '@cloud-pos/core/refusal';
import { reachesBranch, withinBrands, withinReach } from '../branches/reach.js';
import { liveRows, reference } from '../records/references.js';
import { holdsText } from '../records/search.js';
import { brandReference, currencyOf, inBrand } from './catalogue.js';

function requireOwnBranches(caller, { branchIds }) {
  if (caller.branchIds === null) return;
  if (!branchIds?.length || !branchIds.every((branchId) => reachesBranch(caller, branchId))) {
    refuse('forbidden', 'A manager may only edit promotions that run in their own branches alone.');
  }
}

/** No list means every branch of the brand to an admin, and their own branches to a manager. */
async function branchesOf({ brandId, branchIds }, caller) {
  if (branchIds?.length) return branchIds;
  if (caller.branchIds === null) return null;
  const inThisBrand = liveRows('branches').select('id').where('brandId', '=', brandId);
  return (await withinReach(inThisBrand, caller, 'id').execute()).map(({ id }) => id);
}

export const promotions = {
  ...inBrand,
  path: '/promotions',
  table: 'promotions',
  noun: 'promotion',
  schema: promotionSchema,
  write: { right: 'promotions.edit' },
  json: ['value', 'itemIds', 'branchIds'],
  booleans: ['active'],
  menus: ({ brandId, branchIds }, stored = { branchIds }) =>
    branchIds && stored.branchIds ? { id: [...branchIds, ...stored.branchIds] } : { brandId },
  reach(query, caller) {
    if (caller.branchIds === null) return query;
    const runsInOwnBranch = caller.branchIds.map((branchId) => holdsText('branchIds', `"${branchId}"`));
    return withinBrands(query, caller).where((eb) =>
      eb.or([eb('branchIds', 'is', null), ...runsInOwnBranch]),
    );
  },
  references: ({ brandId, itemIds, branchIds }) => [
    brandReference({ brandId }),
    reference('itemIds', 'items', itemIds, { brandId }),
    reference('branchIds', 'branches', branchIds, { brandId }),
  ],
  async prepare(input, { caller, stored }) {
    const promotion = {
      ...input,
      itemIds: input.itemIds?.length ? input.itemIds : null,
      branchIds: await branchesOf(input, caller),
      currency: null,
    };
    for (const version of [stored ?? promotion, promotion]) requireOwnBranches(caller, version);
    if (input.kind !== 'fixed') return promotion;
    const [branchId] = promotion.branchIds ?? [];
    const branch =
      branchId &&
      (await liveRows('branches').select('currency').where('id', '=', branchId).executeTakeFirst());
    return { ...promotion, currency: await currencyOf(input, branch || stored) };
  },
  beforeArchive: (promotion, { caller }) => requireOwnBranches(caller, promotion),
};
