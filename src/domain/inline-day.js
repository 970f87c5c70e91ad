import { countDaysBetween, formatRelativeDay } from './dates';

/** A relative day inside a sentence: "today" and "tomorrow" lose their capital, and a weekday or month keeps it. */
export function formatInlineDay(date, now) {
  const text = formatRelativeDay(date, now);

  return Math.abs(countDaysBetween(now, date)) <= 1 ? text.toLowerCase() : text;
}
