import { expect, test } from 'vitest';

import {
  buildReading,
  createMonitoredPatient,
  listAssignments,
  listReadings,
  postReading,
  saveReading,
  updateAssignment,
} from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const createPressureGroup = (thresholds) =>
  createMonitoredPatient(server, { highAlert: 160, lowAlert: 90, type: 'bp', ...thresholds });

test.each([
  [160, 80, 'none'],
  [161, 80, 'high'],
  [90, 60, 'none'],
  [89, 60, 'low'],
  [150, 140, 'none'],
])('with systolic thresholds 90 and 160, flags %i/%i as %s', async (value1, value2, flag) => {
  expect(await saveReading(await createPressureGroup(), { value1, value2 })).toMatchObject({ flag });
});

test.each([
  [140, 80, 'none'],
  [140, 81, 'high'],
  [120, 50, 'none'],
  [120, 49, 'low'],
  [170, 45, 'high'],
  [89, 85, 'low'],
])('with diastolic thresholds 50 and 80 too, flags %i/%i as %s', async (value1, value2, flag) => {
  const group = await createPressureGroup({ diastolicHighAlert: 80, diastolicLowAlert: 50 });

  expect(await saveReading(group, { value1, value2 })).toMatchObject({ flag });
});

test.each([
  [{ highAlert: 0 }, 0, 'none'],
  [{ highAlert: 0 }, 1, 'high'],
  [{ lowAlert: 1 }, 0, 'low'],
  [{}, 10, 'none'],
])('with %j, flags a pain score of %i as %s', async (thresholds, value1, flag) => {
  const group = await createMonitoredPatient(server, { type: 'pain', ...thresholds });

  expect(await saveReading(group, { value1 })).toMatchObject({ flag });
});

test('refuses a flag sent by the client', async () => {
  const { assignment, patient } = await createPressureGroup();

  const response = await postReading(patient, buildReading(assignment, { flag: 'none', value1: 172, value2: 95 }));

  expect(response.status).toBe(400);
});

test('flags 172/95 and not the 118/76 that follows it', async () => {
  const group = await createPressureGroup();

  await saveReading(group, { takenAt: '2026-06-14T08:00:00Z', value1: 172, value2: 95 });
  await saveReading(group, { takenAt: '2026-06-14T09:00:00Z', value1: 118, value2: 76 });

  expect(await listReadings(group.clinician, group.patient)).toMatchObject([{ flag: 'none' }, { flag: 'high' }]);
});

test("keeps Thursday's value as the last, and counts the flag, when Monday's reading arrives after it", async () => {
  const group = await createPressureGroup();

  await saveReading(group, { takenAt: '2026-06-18T08:00:00Z', value1: 128, value2: 78 });
  await saveReading(group, { enteredOffline: true, takenAt: '2026-06-15T08:00:00Z', value1: 185, value2: 100 });

  expect(await listAssignments(group.clinician, group.patient)).toMatchObject([
    {
      recentReadings: [{ value1: 128 }, { enteredOffline: true, flag: 'high', takenAt: '2026-06-15T08:00:00.000Z' }],
      unreviewedFlagCount: 1,
    },
  ]);
});

test('applies a changed threshold to later readings only', async () => {
  const group = await createPressureGroup();

  await saveReading(group, { takenAt: '2026-06-14T08:00:00Z', value1: 172, value2: 95 });
  await updateAssignment(group, { highAlert: 180 });
  await saveReading(group, { takenAt: '2026-06-14T09:00:00Z', value1: 172, value2: 95 });

  expect(await listReadings(group.patient)).toMatchObject([
    { flag: 'none', highAlert: 180 },
    { flag: 'high', highAlert: 160 },
  ]);
});
