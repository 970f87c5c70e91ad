import { DAY_MS } from './time.js';

// Time zones are resolved here and not in SQL: PostgreSQL does not know every name that a device can report, and one
// unknown name would fail the query for the whole team.
const formattersByTimeZone = new Map();

/** The wall-clock time at `instant` as "YYYY-MM-DD HH:mm:ss". */
export function formatLocalTime(instant, timeZone) {
  const key = timeZone.toLowerCase();

  if (!formattersByTimeZone.has(key)) {
    formattersByTimeZone.set(
      key,
      new Intl.DateTimeFormat('sv-SE', { dateStyle: 'short', timeStyle: 'medium', timeZone }),
    );
  }
  return formattersByTimeZone.get(key).format(new Date(instant));
}

const getWallClockMs = (instant, timeZone) => Date.parse(`${formatLocalTime(instant, timeZone).replace(' ', 'T')}Z`);

/** The local calendar date at `instant`, as days since 1970-01-01. */
export function getLocalDayNumber(instant, timeZone) {
  return Math.floor(getWallClockMs(instant, timeZone) / DAY_MS);
}

export function getLocalDayStart(dayNumber, timeZone) {
  const midnightMs = dayNumber * DAY_MS;
  const subtractOffsetAt = (instantMs) => midnightMs - (getWallClockMs(instantMs, timeZone) - instantMs);
  const estimateMs = subtractOffsetAt(midnightMs);

  // The estimates differ when the offset changes near midnight.
  const candidates = [estimateMs, subtractOffsetAt(estimateMs)];

  return new Date(Math.min(...candidates.filter((instantMs) => getLocalDayNumber(instantMs, timeZone) >= dayNumber)));
}
