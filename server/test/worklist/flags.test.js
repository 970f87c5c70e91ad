import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import {
  createMonitoredPatient,
  listAssignments,
  markReadingInError,
  reviewReadings,
  saveReading,
  updateAssignment,
} from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';
import { listWorklistItems } from '../support/worklist.js';

const server = setUpTestServer();

const createGroup = () => createMonitoredPatient(server, { highAlert: 160, type: 'bp' });
const saveBp = (group, value1, value2, takenAt = server.clock.now().toISOString()) =>
  saveReading(group, { takenAt, value1, value2 });
const listFlags = ({ clinician }) => listWorklistItems(clinician, 'kind=flagged_reading');
const listFlaggedValues = async (group) => (await listFlags(group)).map(({ reading }) => reading.value1);

test('lists a flagged reading with its patient, measure and trend', async () => {
  const group = await createGroup();

  await saveBp(group, 128, 78);
  server.clock.advanceTime(MINUTE_MS);

  const reading = await saveBp(group, 172, 95);

  expect(await listWorklistItems(group.clinician)).toMatchObject([
    {
      assignment: { id: group.assignment.id, label: 'Blood pressure', unit: 'mmHg' },
      kind: 'flagged_reading',
      patient: { displayName: 'Margaret Hughes', dob: '1949-03-02', id: group.patient.id },
      reading: { flag: 'high', id: reading.id, takenAt: reading.takenAt, value1: 172, value2: 95 },
      trend: [128, 172],
    },
  ]);
});

test("lists Monday's flag as taken Monday when it syncs after Thursday's reading", async () => {
  server.clock.setTime('2027-03-11T09:00Z');

  const group = await createGroup();

  await saveBp(group, 128, 78);
  server.clock.setTime('2027-03-11T10:00Z');
  await saveBp(group, 185, 100, '2027-03-08T08:00:00Z');

  expect(await listFlags(group)).toMatchObject([
    { reading: { syncedAt: '2027-03-11T10:00:00.000Z', takenAt: '2027-03-08T08:00:00.000Z', value1: 185 } },
  ]);
  expect((await listAssignments(group.patient))[0].recentReadings[0].value1).toBe(128);
});

test('orders flags by time of receipt, latest first', async () => {
  server.clock.setTime('2027-03-11T09:00Z');

  const group = await createGroup();

  await saveBp(group, 172, 95);
  server.clock.advanceTime(MINUTE_MS);
  await saveBp(group, 185, 100, '2026-01-05T08:00:00Z');

  expect(await listFlaggedValues(group)).toEqual([185, 172]);
});

test('keeps a flag that arrives while another is being reviewed', async () => {
  const group = await createGroup();
  const shownReading = await saveBp(group, 172, 95);

  await saveBp(group, 190, 105);
  await reviewReadings(group, [shownReading]);

  expect(await listFlaggedValues(group)).toEqual([190]);
});

test.each([
  ['a later reading is not flagged', (group) => saveBp(group, 118, 76)],
  ['its measure is deactivated', (group) => updateAssignment(group, { active: false })],
  ['its threshold is raised', (group) => updateAssignment(group, { highAlert: 200 })],
  ['its patient is revoked', ({ clinician, patient }) => clinician.strictApi.post(`/users/${patient.id}/revoke`)],
  ['it is entered in error', ({ patient }, reading) => markReadingInError(patient, reading)],
  ['a year has passed', () => server.clock.advanceTime(365 * DAY_MS)],
])('keeps an unreviewed flag after %s', async (_description, applyChange) => {
  const group = await createGroup();

  await applyChange(group, await saveBp(group, 172, 95));

  expect(await listFlaggedValues(group)).toEqual([172]);
});
