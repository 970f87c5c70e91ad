import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/time.js';
import { createBookedPatient } from '../support/appointments.js';
import { buildReading, createMonitoredPatient, postReading } from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

/** Calls `action` (teams or transfer) with a new team as the destination, and returns that team's clinician. */
async function movePatient({ clinician, patient }, action) {
  const destination = await server.createCareGroup();

  await clinician.strictApi.post(`/patients/${patient.id}/${action}`, { teamId: destination.team.id });
  return destination.clinician;
}

async function listRecordStatuses(patient, clinicians) {
  return Promise.all(clinicians.map(async ({ api }) => (await api.get(`/patients/${patient.id}`)).status));
}

test('adding a team gives both teams the record', async () => {
  const group = await server.createCareGroup();

  const newClinician = await movePatient(group, 'teams');

  expect(await listRecordStatuses(group.patient, [group.clinician, newClinician])).toEqual([200, 200]);
});

test('a transfer gives the record to the new team alone', async () => {
  const group = await server.createCareGroup();

  const newClinician = await movePatient(group, 'transfer');

  expect(await listRecordStatuses(group.patient, [group.clinician, newClinician])).toEqual([404, 200]);
});

test("a transfer keeps the patient's teams that the admin is not in", async () => {
  const group = await server.createCareGroup();
  const sharedClinician = await movePatient(group, 'teams');

  await movePatient(group, 'transfer');

  expect(await listRecordStatuses(group.patient, [sharedClinician])).toEqual([200]);
});

test("an unreviewed flag moves to the new team's worklist", async () => {
  const group = await createMonitoredPatient(server, { highAlert: 70, type: 'weight' });
  await postReading(group.patient, buildReading(group.assignment));

  const newClinician = await movePatient(group, 'transfer');

  expect((await newClinician.strictApi.get('/worklist')).items).toMatchObject([{ patient: { id: group.patient.id } }]);
});

test("the previous team's socket gets no reading event after a transfer", async () => {
  const group = await createMonitoredPatient(server);
  const socket = await openAuthenticatedSocket(server, group.clinician);
  await movePatient(group, 'transfer');

  await postReading(group.patient, buildReading(group.assignment));
  await group.clinician.strictApi.patch(`/teams/${group.team.id}`, { name: 'Later event' });
  await socket.waitForFrame('team.updated');

  expect(socket.listFrames('reading.created')).toEqual([]);
});

test.each([
  ['transfer', 'cancelled'],
  ['teams', 'booked'],
])('after POST /%s an appointment with the first team is %s', async (action, expectedStatus) => {
  const group = await createBookedPatient(server, { leadMs: 3 * DAY_MS });

  await movePatient(group, action);

  expect((await group.patient.strictApi.get(`/appointments/${group.appointment.id}`)).status).toBe(expectedStatus);
});

test('refuses a transfer to a team without an active clinician', async () => {
  const { clinician, patient } = await server.createCareGroup();

  const response = await clinician.api.post(`/patients/${patient.id}/transfer`, {
    teamId: (await server.createTeam()).id,
  });

  expect(response.body.code).toBe('team_unstaffed');
});
