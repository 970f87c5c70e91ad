import moment from 'moment';

import { t } from '../i18n';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

// Every `date` parameter is an instant (ISO string, Date or milliseconds) or a calendar date (YYYY-MM-DD). moment reads
// a calendar date as local midnight, so it formats as the same date in every time zone.

export function toCalendarDate(date) {
  return moment(date).format(CALENDAR_DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** Local calendar days from `from` to `to`; negative when `to` is earlier. */
export function countDaysBetween(from, to) {
  return moment(to).startOf('day').diff(moment(from).startOf('day'), 'days');
}

export function computeAge(dob, now) {
  return moment(now).diff(moment(dob), 'years');
}

/** "2:30pm", "2pm" */
export function formatTime(date) {
  return moment(date).format('h:mma').replace(':00', '');
}

/** "2 March 1949" */
export function formatFullDate(date) {
  return moment(date).format('D MMMM YYYY');
}

/** "2 Mar 1949" */
export function formatShortDate(date) {
  return moment(date).format('D MMM YYYY');
}

/** "10 March", with the year when it is not the current one. */
export function formatDate(date, now) {
  return moment(date).isSame(now, 'year') ? moment(date).format('D MMMM') : formatFullDate(date);
}

/** "Wednesday 10 March" */
export function formatDay(date, now) {
  return `${moment(date).format('dddd')} ${formatDate(date, now)}`;
}

/** "Today", "Yesterday", "Tomorrow", "Monday 8 March" within a week, otherwise "24 February". */
export function formatRelativeDay(date, now) {
  const dayOffset = countDaysBetween(now, date);

  if (dayOffset in RELATIVE_DAY_KEYS) {
    return t(RELATIVE_DAY_KEYS[dayOffset]);
  }
  return Math.abs(dayOffset) < 7 ? formatDay(date, now) : formatDate(date, now);
}

/** "Today, 8:05am" */
export function formatDayAndTime(date, now) {
  return `${formatRelativeDay(date, now)}, ${formatTime(date)}`;
}

/** A relative day inside a sentence: "today" and "tomorrow" lose their capital, and a weekday or month keeps it. */
export function formatInlineDay(date, now) {
  const text = formatRelativeDay(date, now);

  return countDaysBetween(now, date) in RELATIVE_DAY_KEYS ? text.toLowerCase() : text;
}

/** "yesterday, 8:05am" or "Monday 8 March, 8:05am", for use inside a sentence. */
export function formatInlineDayAndTime(date, now) {
  return `${formatInlineDay(date, now)}, ${formatTime(date)}`;
}

/** "just now", "12 minutes ago" */
export function formatTimeAgo(date, now) {
  return moment(now).diff(date) < MINUTE_MS ? t('common.justNow') : moment(date).from(now);
}
