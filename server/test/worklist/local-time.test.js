import { expect, test } from 'vitest';

import { getLocalDayStart } from '../../src/local-time.js';
import { DAY_MS } from '../../src/time.js';

test.each([
  ['Europe/London', '2027-03-28', '2027-03-28T00:00:00.000Z'],
  ['Europe/London', '2027-10-31', '2027-10-30T23:00:00.000Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T11:00:00.000Z'],
  // The clocks skip midnight, and then go back at midnight.
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00.000Z'],
  ['America/Santiago', '2024-04-07', '2024-04-07T04:00:00.000Z'],
])('finds the start of the day in %s on %s', (timeZone, date, expectedStart) => {
  expect(getLocalDayStart(Date.parse(date) / DAY_MS, timeZone).toISOString()).toBe(expectedStart);
});
