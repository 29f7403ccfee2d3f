const DAY_MS = 86_400_000;
const QUARTER_HOUR_MS = 900_000;
const MAX_KEPT_OFFSETS = 200;
const zones = new Map();

/** The branch's wall clock at `atMs`, as the epoch ms of the same reading in UTC. */
function wallClockMs(atMs, timezone) {
  if (!zones.has(timezone)) {
    const options = { timeZone: timezone, dateStyle: 'short', timeStyle: 'medium' };
    zones.set(timezone, { format: new Intl.DateTimeFormat('sv-SE', options), offsetsMs: new Map() });
  }
  const { format, offsetsMs } = zones.get(timezone);
  // Clocks change only on a quarter hour, and asking Intl is slow.
  const quarterMs = atMs - (atMs % QUARTER_HOUR_MS);
  if (!offsetsMs.has(quarterMs)) {
    if (offsetsMs.size >= MAX_KEPT_OFFSETS) offsetsMs.clear();
    offsetsMs.set(quarterMs, Date.parse(`${format.format(quarterMs).replace(' ', 'T')}Z`) - quarterMs);
  }
  return atMs + offsetsMs.get(quarterMs);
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
