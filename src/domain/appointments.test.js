import { buildAppointment } from '../../dev/testing/appointments';
import {
  findNextAppointment,
  findOverlaps,
  formatShortStart,
  getBookingDays,
  isPastChangeDeadline,
  isUpcoming,
} from './appointments';

const NOW = Date.parse('2027-03-19T15:00:00Z');

describe('isPastChangeDeadline', () => {
  const appointment = buildAppointment({ start: '2027-03-28T08:00:00Z' });

  test('is false with exactly 24 hours left', () => {
    expect(isPastChangeDeadline(appointment, Date.parse('2027-03-27T08:00:00Z'))).toBe(false);
  });

  test('is true with 23.5 elapsed hours left across the clock change', () => {
    expect(isPastChangeDeadline(appointment, Date.parse('2027-03-27T08:30:00Z'))).toBe(true);
  });
});

test.each([
  ['booked', -1, true],
  ['cancelled', 1, true],
  ['cancelled', 0, false],
  ['completed', 1, false],
  ['missed', -1, false],
])('isUpcoming of a %s appointment that starts in %i ms is %s', (status, leadMs, expected) => {
  expect(isUpcoming(buildAppointment({ start: NOW + leadMs, status }), NOW)).toBe(expected);
});

describe('findNextAppointment', () => {
  const later = buildAppointment({ start: '2027-03-25T10:00:00Z' });

  test('skips ended and cancelled appointments', () => {
    const cancelled = buildAppointment({ start: '2027-03-20T10:00:00Z', status: 'cancelled' });

    expect(findNextAppointment([buildAppointment(), cancelled, later], NOW)).toBe(later);
  });

  test('keeps a video visit that overruns', () => {
    const overrunning = buildAppointment({ hasJoined: true });

    expect(findNextAppointment([overrunning, later], NOW)).toBe(overrunning);
  });
});

test.each([
  ['09:40', 0],
  ['09:41', 1],
  ['10:29', 1],
  ['10:30', 0],
])('a 20-minute booking at %s has %i overlaps with 10:00 to 10:30', (time, expectedCount) => {
  const periods = [{ end: '2027-03-19T10:30:00Z', start: '2027-03-19T10:00:00Z' }];

  expect(findOverlaps(periods, { durationMin: 20, start: `2027-03-19T${time}:00Z` })).toHaveLength(expectedCount);
});

test('getBookingDays covers both local days of a booking across midnight', () => {
  expect(getBookingDays({ durationMin: 30, start: '2027-06-14T22:45:00Z' })).toEqual({
    from: '2027-06-13T23:00:00.000Z',
    to: '2027-06-15T22:59:59.999Z',
  });
});

test.each([
  ['2027-03-19T16:30:00Z', 'Today, 4:30pm'],
  ['2027-03-20T00:05:00Z', 'Tomorrow, 12:05am'],
  ['2027-03-29T08:00:00Z', 'Monday, 9am'],
])('formatShortStart of %s is "%s"', (start, expected) => {
  expect(formatShortStart(start, NOW)).toBe(expected);
});
