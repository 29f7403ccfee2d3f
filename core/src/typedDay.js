import { asciiDigits } from './text.js';

function dayOf(year, month, date) {
  const day = `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  const atMs = Date.parse(day);
  return !Number.isNaN(atMs) && new Date(atMs).toISOString().startsWith(day) ? day : [];
}

/** Each 'YYYY-MM-DD' that a typed date may mean: none if it is no date, and two for one like 06/01/2027. */
export function dayReadings(text) {
  const [, first = '', second, third = ''] =
    /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})$/.exec(asciiDigits(text).trim()) ?? [];
  if (first.length === 4 && third.length <= 2) return [dayOf(first, second, third)].flat();
  if (third.length !== 4 || first.length > 2) return [];
  return [...new Set([dayOf(third, second, first), dayOf(third, first, second)].flat())];
}
