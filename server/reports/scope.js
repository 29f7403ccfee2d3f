import { businessDayOf } from '@cloud-pos/core/businessDay';
import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { REPORT_PERIODS } from '@cloud-pos/core/reportPeriods';
import * as z from 'zod';
import { withinReach } from '../branches/reach.js';
import { db } from '../db/index.js';
import { dayOrTimeParam } from '../http/days.js';
import { now } from '../runtime.js';

/** `from` and `to` are business days, and each replaces its end of `period`. */
export const reportQuery = z.object({
  period: z.enum(Object.keys(REPORT_PERIODS)).default('today'),
  from: dayOrTimeParam,
  to: dayOrTimeParam,
  format: z.enum(['json', 'csv']).default('json'),
  lang: z.enum(['en', 'ar']).default('en'),
});

/** The branches and the days that a report covers. An archived branch keeps its sales. */
export async function scopeOf(caller, { branchId, brandId, period, ...days }) {
  let query = withinReach(db().selectFrom('branches'), caller, 'id');
  if (branchId) query = query.where('id', '=', branchId);
  if (brandId) query = query.where('brandId', '=', brandId);
  const branches = await query
    .select(['id', 'name', 'currency', 'timezone', 'dayStartHour'])
    .orderBy('createdAt')
    .execute();
  if (brandId && branches.length === 0) refuse('not_found', 'None of your branches belongs to this brand.');

  const calendar = branches[0] ?? { timezone: 'UTC', dayStartHour: 0 };
  const dayOf = (given) => (typeof given === 'number' ? businessDayOf(given, calendar) : given);
  const [first, last] = REPORT_PERIODS[period](dayOf(now()));
  const [from, to] = [dayOf(days.from ?? first), dayOf(days.to ?? last)];
  if (from > to) refuseField('to', 'days_reversed', `The last day, ${to}, is before the first, ${from}.`);
  return { branches, from, to };
}
