const DAY_MS = 86_400_000;
const formats = new Map();

/** The branch's wall clock at `atMs`, as the epoch ms of the same reading in UTC. */
function wallClockMs(atMs, timezone) {
  if (!formats.has(timezone)) {
    formats.set(
      timezone,
      new Intl.DateTimeFormat('sv-SE', { timeZone: timezone, dateStyle: 'short', timeStyle: 'medium' }),
    );
  }
  return Date.parse(`${formats.get(timezone).format(atMs).replace(' ', 'T')}Z`);
}

// These need full Intl time zone data, so terminals take their results from the server.

export const utcOffsetMinutes = (atMs, { timezone }) =>
  Math.round((wallClockMs(atMs, timezone) - atMs) / 60_000);

export const localHourOf = (atMs, { timezone }) => new Date(wallClockMs(atMs, timezone)).getUTCHours();

/** 'YYYY-MM-DD'. A sale at 01:30 belongs to the day before when the day starts at 04:00. */
export const businessDayOf = (atMs, { timezone, dayStartHour }) =>
  new Date(wallClockMs(atMs, timezone) - dayStartHour * 3_600_000).toISOString().slice(0, 10);

/** When the business day that holds `atMs` ends. */
export function businessDayEndMs(atMs, branch) {
  const wallEndMs = Date.parse(businessDayOf(atMs, branch)) + DAY_MS + branch.dayStartHour * 3_600_000;
  const guessMs = wallEndMs - utcOffsetMinutes(atMs, branch) * 60_000;
  return wallEndMs - utcOffsetMinutes(guessMs, branch) * 60_000;
}
