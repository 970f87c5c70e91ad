import { countDaysBetween, formatDayAndTime, formatInlineDayAndTime, formatTime } from './dates';

const NOW = '2027-03-10T09:00:00Z';

test.each([
  ['2027-03-10T08:05:00Z', 'Today, 8:05am'],
  ['2027-03-09T19:40:00Z', 'Yesterday, 7:40pm'],
  ['2027-03-08T08:10:00Z', 'Monday 8 March, 8:10am'],
  ['2027-02-25T08:20:00Z', '25 February, 8:20am'],
  ['2026-12-25T08:20:00Z', '25 December 2026, 8:20am'],
])('formats %s as %j', (instant, expectedText) => {
  expect(formatDayAndTime(instant, NOW)).toBe(expectedText);
});

test.each([
  ['2027-03-09T19:40:00Z', 'yesterday, 7:40pm'],
  ['2027-03-13T08:10:00Z', 'Saturday 13 March, 8:10am'],
])('formats %s inside a sentence as %j', (instant, expectedText) => {
  expect(formatInlineDayAndTime(instant, NOW)).toBe(expectedText);
});

test('omits the minutes on the hour', () => {
  expect(formatTime('2027-03-10T14:00:00Z')).toBe('2pm');
});

test('counts a 23-hour day at the start of summer time as one day', () => {
  expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
});
