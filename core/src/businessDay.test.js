import { expect, test } from 'vitest';
import { businessDayEndMs, businessDayOf, localHourOf, utcOffsetMinutes } from './businessDay.js';

const kuwait = { timezone: 'Asia/Kuwait', dayStartHour: 4 };

test('a sale at 01:30 belongs to the day before', () => {
  const at = Date.parse('2027-01-06T01:30:00+03:00');
  expect([businessDayOf(at, kuwait), localHourOf(at, kuwait), utcOffsetMinutes(at, kuwait)]).toEqual([
    '2027-01-05',
    1,
    180,
  ]);
  expect(businessDayOf(Date.parse('2027-01-06T04:00:00+03:00'), kuwait)).toBe('2027-01-06');
});

test('the day ends at its local hour on the night that the clocks change', () => {
  const endMs = businessDayEndMs(Date.parse('2027-03-27T20:00:00Z'), {
    timezone: 'Europe/London',
    dayStartHour: 4,
  });
  expect(new Date(endMs).toISOString()).toBe('2027-03-28T03:00:00.000Z');
});
