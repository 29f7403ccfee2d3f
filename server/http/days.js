import { time } from '@cloud-pos/core/fields';
import { dayReadings } from '@cloud-pos/core/typedDay';
import * as z from 'zod';

const isoTime = z.iso.datetime({ offset: true });

function readDay(typed, context) {
  if (typed === '') return undefined;
  const days = dayReadings(typed);
  if (days.length === 1) return days[0];
  context.addIssue(days.length > 1 ? 'day_ambiguous' : 'day_invalid');
  return z.NEVER;
}

function readTimeMs(typed) {
  // A shorter number is more likely 20270106, or seconds.
  if (/^(0|\d{12,})$/.test(typed)) return time.safeParse(Number(typed)).data;
  // A query string turns the + of an offset into a space.
  const iso = isoTime.safeParse(typed.replace(/ (?=\d\d:\d\d$)/, '+')).data;
  return iso && time.safeParse(Date.parse(iso)).data;
}

const inQuery = (read) => z.string('day_invalid').meta({ format: 'date' }).transform(read).optional();

/** A day in a query string, as 'YYYY-MM-DD'. An empty one is absent. */
export const dayParam = inQuery(readDay);

/** The same, or else epoch ms where an exact time was given. */
export const dayOrTimeParam = inQuery((typed, context) => readTimeMs(typed) ?? readDay(typed, context));
