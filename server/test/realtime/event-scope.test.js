import { expect, test } from 'vitest';

import {
  buildReading,
  createMonitoredPatient,
  markReadingInError,
  postReading,
  reviewReadings,
  saveReading,
  updateAssignment,
} from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

/** Returns the events, other than the marker that ends the wait, which each of `users` receives during `action`. */
async function collectEvents(users, action) {
  const sockets = await Promise.all(users.map((user) => openAuthenticatedSocket(server, user)));

  await action();
  users.forEach((user) => server.context.events.publishToUser({ userId: user.id }, { type: 'marker' }));
  await Promise.all(sockets.map((socket) => socket.waitForFrame('marker')));
  return sockets.map((socket) => socket.frames.slice(1, -1));
}

test("sends a reading's event to the patient and each clinician of the team", async () => {
  const group = await createMonitoredPatient(server);
  const users = [group.patient, group.clinician, await server.createClinician(group.team)];

  expect(await collectEvents(users, () => saveReading(group))).toMatchObject(
    users.map(() => [{ type: 'reading.created' }]),
  );
});

test("does not send a reading's event to another patient of the team or another team's admin", async () => {
  const group = await createMonitoredPatient(server);
  const users = [await server.createPatient(group.team), (await server.createCareGroup()).clinician];

  expect(await collectEvents(users, () => saveReading(group))).toEqual([[], []]);
});

test("sends a team's event to its clinicians and not to its patients", async () => {
  const { clinician, patient, team } = await server.createCareGroup();
  const event = { type: 'team.updated' };

  const events = await collectEvents([clinician, patient], () =>
    server.context.events.publishToTeams([team.id], event),
  );

  expect(events).toEqual([[event], []]);
});

test('sends no second event for a replayed reading', async () => {
  const { assignment, clinician, patient } = await createMonitoredPatient(server);
  const reading = buildReading(assignment);

  const [events] = await collectEvents([clinician], () => Promise.all([1, 2].map(() => postReading(patient, reading))));

  expect(events).toHaveLength(1);
});

test('sends no event for a refused reading', async () => {
  const { assignment, clinician, patient } = await createMonitoredPatient(server);
  const reading = buildReading(assignment, { value1: 999 });

  expect(await collectEvents([clinician], () => postReading(patient, reading))).toEqual([[]]);
});

test('sends no event for a repeated entered-in-error mark', async () => {
  const group = await createMonitoredPatient(server);
  const reading = await saveReading(group);

  await markReadingInError(group.patient, reading);

  expect(await collectEvents([group.clinician], () => markReadingInError(group.patient, reading))).toEqual([[]]);
});

test('tells the patient of a review, a correction and a changed assignment by id alone', async () => {
  const group = await createMonitoredPatient(server);
  const reading = await saveReading(group);
  const patientId = group.patient.id;

  const [events] = await collectEvents([group.patient], async () => {
    await reviewReadings(group, [reading], 'Private note');
    await markReadingInError(group.clinician, reading);
    await updateAssignment(group, { frequency: 'weekly' });
  });

  expect(events).toEqual([
    { patientId, readingIds: [reading.id], type: 'reading.reviewed' },
    { patientId, readingId: reading.id, type: 'reading.updated' },
    { assignmentId: group.assignment.id, patientId, type: 'measure.updated' },
  ]);
});
