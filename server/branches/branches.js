import { isPhoneCountry, phoneCountryOf } from '@cloud-pos/core/phone';
import { branchSchema, brandSchema } from '@cloud-pos/core/records/branches';
import { refuseField } from '@cloud-pos/core/refusal';
import { db } from '../db/index.js';
import { requireImage } from '../images/images.js';
import { knownStation } from '../menu/stations.js';
import { liveRows, reference, requireUnused } from '../records/references.js';
import { withinBrands, withinReach } from './reach.js';

const rules = { read: { right: 'menu.view' }, write: { right: 'branches.edit' } };

export const brands = {
  path: '/brands',
  table: 'brands',
  noun: 'brand',
  schema: brandSchema,
  ...rules,
  reach: (query, caller) => withinBrands(query, caller, 'id'),
  menus: ({ id }) => ({ brandId: id }),
  prepare: ({ logoUrl }) => requireImage('logoUrl', logoUrl),
  beforeArchive: ({ id }) => requireUnused(liveRows('branches').where('brandId', '=', id), 'branch'),
};

export const branches = {
  path: '/branches',
  table: 'branches',
  noun: 'branch',
  schema: branchSchema,
  ...rules,
  parent: 'brandId',
  // Every stored amount of the branch is in this currency's minor units.
  fixed: ['currency'],
  json: ['taxRateIds', 'stations'],
  booleans: ['hasGateway'],
  reach: (query, caller) => withinReach(query, caller, 'id'),
  menus: ({ id }) => ({ id }),
  references: ({ brandId, taxRateIds }) => [
    reference('brandId', 'brands', brandId),
    reference('taxRateIds', 'taxRates', taxRateIds),
  ],
  async prepare(branch) {
    if (branch.phoneCountry && !isPhoneCountry(branch.phoneCountry)) {
      refuseField('phoneCountry', 'country_unknown', 'Use a two-letter country code, such as KW.');
    }
    const stations = [];
    for (const station of branch.stations)
      stations.push({ ...station, name: await knownStation(station.name) });
    return { ...branch, stations, phoneCountry: branch.phoneCountry ?? phoneCountryOf(branch.currency) };
  },
  // Other subjects keep their counters on the branch row, and those stay there.
  present: (branch) =>
    Object.fromEntries(
      ['id', ...Object.keys(branchSchema.shape), 'hasGateway', 'createdAt', 'updatedAt', 'archivedAt'].map(
        (field) => [field, branch[field]],
      ),
    ),
  beforeArchive: ({ id }) =>
    requireUnused(
      db().selectFrom('terminals').where('branchId', '=', id).where('releasedAt', 'is', null),
      'terminal',
    ),
};
