import { expect, test } from 'vitest';

import {
  buildReading,
  createMonitoredPatient,
  listReadings,
  postReading,
  saveReading,
  updateAssignment,
} from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test('answers a replay with 200 and the stored reading, even after its threshold changed', async () => {
  const group = await createMonitoredPatient(server, { highAlert: 70, type: 'weight' });
  const reading = buildReading(group.assignment);
  const firstResponse = await postReading(group.patient, reading);

  await updateAssignment(group, { highAlert: 90 });
  const replayResponse = await postReading(group.patient, reading);

  expect([firstResponse.status, replayResponse.status]).toEqual([201, 200]);
  expect(replayResponse.body).toEqual(firstResponse.body);
});

test('refuses an id that is reused for another value, and keeps the first', async () => {
  const group = await createMonitoredPatient(server);
  const { id } = await saveReading(group, { value1: 72.4 });

  const response = await postReading(group.patient, buildReading(group.assignment, { id, value1: 80 }));

  expect(response.status).toBe(409);
  expect(await listReadings(group.patient)).toMatchObject([{ value1: 72.4 }]);
});

test("does not return another patient's reading for its id", async () => {
  const { id } = await saveReading(await createMonitoredPatient(server));
  const { assignment, patient } = await createMonitoredPatient(server);

  expect((await postReading(patient, buildReading(assignment, { id }))).status).toBe(409);
});

test("refuses a reading for another patient's assignment", async () => {
  const { assignment, team } = await createMonitoredPatient(server);

  expect((await postReading(await server.createPatient(team), buildReading(assignment))).status).toBe(404);
});
