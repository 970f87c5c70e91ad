import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from './dates';
import { isMeasureDue } from './due-tasks';

const PROPERTY_OPTIONS = { numRuns: 1_000, seed: 20270614 };
const CLOCK_CHANGES = ['2027-03-28T01:00Z', '2027-10-31T01:00Z'].map(Date.parse);

function isDue(frequency, takenAt, now, active = true) {
  const lastReading = takenAt === null ? undefined : { takenAt: new Date(takenAt).toISOString() };

  return isMeasureDue({ assignment: { active, frequency }, lastReading }, new Date(now).getTime());
}

test.each([
  ['daily', null, '2027-06-15T08:00Z', true],
  ['daily', '2027-06-14T22:59:59.999Z', '2027-06-14T23:00Z', true],
  ['daily', '2027-06-14T23:00Z', '2027-06-15T22:59Z', false],
  ['twice_daily', '2027-06-14T23:30Z', '2027-06-15T10:59:59Z', false],
  ['twice_daily', '2027-06-14T23:30Z', '2027-06-15T11:00Z', true],
  ['twice_daily', '2027-06-15T11:00Z', '2027-06-15T22:59Z', false],
  ['twice_daily', '2027-03-28T10:59Z', '2027-03-28T11:00Z', true],
  ['twice_daily', '2027-10-30T23:30Z', '2027-10-31T11:59Z', false],
  ['weekly', '2027-06-08T23:00Z', '2027-06-15T22:59Z', false],
  ['weekly', '2027-06-08T22:59Z', '2027-06-14T23:00Z', true],
])('%s with a reading at %s, at %s: due is %s', (frequency, takenAt, now, expected) => {
  expect(isDue(frequency, takenAt, now)).toBe(expected);
});

test('an inactive assignment is never due', () => {
  expect(isDue('daily', null, '2027-06-15T08:00Z', false)).toBe(false);
});

describe('properties', () => {
  const frequencyArbitrary = fc.constantFrom('daily', 'twice_daily', 'weekly');
  const nowArbitrary = fc.oneof(
    fc.integer({ max: Date.UTC(2029, 0), min: Date.UTC(2027, 0) }),
    ...CLOCK_CHANGES.map((time) => fc.integer({ max: time + 7 * DAY_MS, min: time - DAY_MS })),
  );
  const ageArbitrary = fc.oneof(fc.nat(26 * HOUR_MS), fc.nat(9 * DAY_MS));

  // The expected result is derived from local calendar fields, without moment or period boundaries.
  function getLocalParts(time) {
    const date = new Date(time);

    return { dayIndex: Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS, hour: date.getHours() };
  }

  function computeExpectedDue(frequency, takenAt, now) {
    const [reading, current] = [takenAt, now].map(getLocalParts);
    const dayCount = current.dayIndex - reading.dayIndex;

    return {
      daily: dayCount > 0,
      twice_daily: dayCount > 0 || (reading.hour < 12 && current.hour >= 12),
      weekly: dayCount > 6,
    }[frequency];
  }

  test('agrees with the local calendar, also across clock changes', () => {
    fc.assert(
      fc.property(frequencyArbitrary, nowArbitrary, ageArbitrary, (frequency, now, ageMs) => {
        expect(isDue(frequency, now - ageMs, now)).toBe(computeExpectedDue(frequency, now - ageMs, now));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a reading taken now completes the task', () => {
    fc.assert(
      fc.property(frequencyArbitrary, nowArbitrary, (frequency, now) => {
        expect(isDue(frequency, now, now)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a due task stays due until a reading is taken', () => {
    fc.assert(
      fc.property(frequencyArbitrary, nowArbitrary, ageArbitrary, ageArbitrary, (frequency, now, ageMs, delayMs) => {
        fc.pre(isDue(frequency, now - ageMs, now));
        expect(isDue(frequency, now - ageMs, now + delayMs)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
