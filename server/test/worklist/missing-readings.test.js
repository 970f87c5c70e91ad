import { expect, test } from 'vitest';

import { updateUser } from '../../src/users/queries.js';
import { assignMeasure, markReadingInError, saveReading, updateAssignment } from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';
import { listWorklistItems } from '../support/worklist.js';

const server = setUpTestServer({ environment: { CLINIC_TIME_ZONE: 'Asia/Tokyo' } });

/** A weight measure assigned on 1 January 2027, with one reading at `takenAt` if that is given. */
async function createGroup({ frequency = 'daily', takenAt, timeZone = 'Europe/London' } = {}) {
  server.clock.setTime('2027-01-01T09:00Z');

  const group = await server.createCareGroup();
  const assignment = await assignMeasure(group, { frequency, type: 'weight' });

  await updateUser(server.database, group.patient.id, { timeZone });
  server.clock.setTime(takenAt ?? '2027-01-01T09:00Z');

  return { ...group, assignment, reading: takenAt && (await saveReading({ ...group, assignment }, { takenAt })) };
}

function listItemsAt(instant, { clinician }) {
  server.clock.setTime(instant);
  return listWorklistItems(clinician);
}

test.each([
  // frequency, timeZone, last reading, first instant on the worklist, missingDayCount
  ['daily', 'Europe/London', '2027-03-08T08:00:00Z', '2027-03-10T00:00:00Z', 2],
  ['twice_daily', 'Europe/London', '2027-03-08T23:59:59Z', '2027-03-10T00:00:00Z', 2],
  ['weekly', 'Europe/London', '2027-03-01T08:00:00Z', '2027-03-10T00:00:00Z', 9],
  ['daily', 'Europe/London', '2027-06-14T23:30:00Z', '2027-06-16T23:00:00Z', 2],
  ['daily', 'Europe/London', '2027-03-27T23:30:00Z', '2027-03-28T23:00:00Z', 2],
  ['daily', 'America/New_York', '2027-01-12T02:00:00Z', '2027-01-13T05:00:00Z', 2],
  ['daily', 'Asia/Calcutta', '2027-01-12T02:00:00Z', '2027-01-13T18:30:00Z', 2],
  ['daily', null, '2027-01-12T16:00:00Z', '2027-01-14T15:00:00Z', 2],
])('lists a %s measure in zone %s, last taken %s, from %s', async (frequency, timeZone, takenAt, from, dayCount) => {
  const group = await createGroup({ frequency, takenAt, timeZone });

  expect(await listItemsAt(Date.parse(from) - 1, group)).toEqual([]);
  expect(await listItemsAt(from, group)).toMatchObject([
    { kind: 'missing_readings', lastReading: { id: group.reading.id }, missingDayCount: dayCount },
  ]);
});

test('counts from the assignment when there is no reading', async () => {
  const group = await createGroup();

  expect(await listItemsAt('2027-01-05T09:00Z', group)).toMatchObject([{ lastReading: null, missingDayCount: 4 }]);
});

test('counts from the activation of an account that was invited earlier', async () => {
  const group = await createGroup();

  await updateUser(server.database, group.patient.id, { termsAcceptedAt: '2027-01-09T09:00Z' });

  expect(await listItemsAt('2027-01-10T09:00Z', group)).toEqual([]);
});

test('counts from the reactivation of a measure', async () => {
  const group = await createGroup({ takenAt: '2027-01-02T09:00:00Z' });

  await updateAssignment(group, { active: false });
  server.clock.setTime('2027-02-01T09:00Z');
  await updateAssignment(group, { active: true });

  expect(await listItemsAt('2027-02-02T09:00Z', group)).toEqual([]);
});

test('ignores a reading entered in error', async () => {
  const group = await createGroup({ takenAt: '2027-01-10T08:00:00Z' });

  await markReadingInError(group.patient, group.reading);

  expect(await listItemsAt('2027-01-10T09:00Z', group)).toMatchObject([{ lastReading: null, missingDayCount: 9 }]);
});

test('still lists a measure whose old reading syncs today', async () => {
  const group = await createGroup();

  server.clock.setTime('2027-01-10T09:00Z');
  await saveReading(group, { takenAt: '2027-01-06T08:00:00Z' });

  expect(await listItemsAt('2027-01-10T09:00Z', group)).toMatchObject([{ missingDayCount: 4 }]);
});

test('omits a deactivated measure', async () => {
  const group = await createGroup();

  await updateAssignment(group, { active: false });

  expect(await listItemsAt('2027-01-10T09:00Z', group)).toEqual([]);
});

test.each(['invited', 'revoked'])('omits a patient with status %s', async (status) => {
  const group = await createGroup();

  await updateUser(server.database, group.patient.id, { status });

  expect(await listItemsAt('2027-01-10T09:00Z', group)).toEqual([]);
});
