import moment from 'moment';

const NOON_HOUR = 12;
const WEEKLY_PREVIOUS_DAY_COUNT = 6;

/** The local period that needs one reading: `{ name, start }`, with `start` in milliseconds. */
export function getDuePeriod(frequency, now) {
  const midnight = moment(now).startOf('day');

  if (frequency === 'weekly') {
    return { name: 'week', start: midnight.subtract(WEEKLY_PREVIOUS_DAY_COUNT, 'days').startOf('day').valueOf() };
  }
  if (frequency === 'daily') {
    return { name: 'day', start: midnight.valueOf() };
  }
  return moment(now).hour() < NOON_HOUR
    ? { name: 'morning', start: midnight.valueOf() }
    : { name: 'afternoon', start: midnight.hour(NOON_HOUR).valueOf() };
}

export function isMeasureDue({ assignment, lastReading }, now) {
  const { start } = getDuePeriod(assignment.frequency, now);

  return assignment.active && (!lastReading || Date.parse(lastReading.takenAt) < start);
}

/** Whether another reading becomes due at noon today. */
export function isMeasureDueAtNoon({ assignment }, now) {
  return assignment.active && getDuePeriod(assignment.frequency, now).name === 'morning';
}
