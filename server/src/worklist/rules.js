import { getLocalDayNumber, getLocalDayStart } from '../local-time.js';

const MISSING_DAY_COUNT = 2;
const WEEKLY_MISSING_DAY_COUNT = 9;

/** A measure has missing readings when its last one was taken before the cutoff for its frequency. */
export function computeMissingCutoffs(timeZone, now) {
  const today = getLocalDayNumber(now, timeZone);
  const getCutoff = (dayCount) => getLocalDayStart(today - dayCount + 1, timeZone);

  return { cutoff: getCutoff(MISSING_DAY_COUNT), timeZone, weeklyCutoff: getCutoff(WEEKLY_MISSING_DAY_COUNT) };
}

export function countLocalDaysSince(instant, timeZone, now) {
  return getLocalDayNumber(now, timeZone) - getLocalDayNumber(instant, timeZone);
}
