import { expect, test } from 'vitest';

import { PRESENCE_TIMEOUT_MS } from '../../src/clinic/rules.js';
import { sql } from '../../src/database/sql.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import {
  createAdmittedVisit,
  createVideoVisit,
  createWaitingVisit,
  getRoom,
  reportPresence,
} from '../support/clinic.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

const reportPatient = (visit, media) => reportPresence(visit.patient, visit, visit.patientSession, media);

test('shows a patient who stopped reporting as away', async () => {
  const visit = await createWaitingVisit(server);

  server.clock.advanceTime(PRESENCE_TIMEOUT_MS);

  expect((await getRoom(visit)).patient.presence).toBe('away');
});

test('restores an away patient with their waiting time', async () => {
  const visit = await createWaitingVisit(server);

  server.clock.advanceTime(2 * MINUTE_MS);

  expect((await reportPatient(visit)).room.patient).toMatchObject({
    joinedAt: visit.patientSession.room.patient.joinedAt,
    presence: 'present',
  });
});

test('publishes a report only when it changes something', async () => {
  const visit = await createWaitingVisit(server);
  const socket = await openAuthenticatedSocket(server, visit.clinician);

  await reportPatient(visit, { microphone: 'denied' });
  await reportPatient(visit, { microphone: 'denied' });
  await visit.clinician.strictApi.post(`${visit.path}/admit`);
  await socket.waitForFrame('room.admitted');

  expect(socket.listFrames('room.updated')).toHaveLength(1);
});

test('ignores a report from a replaced device and gives it no TURN credentials', async () => {
  const visit = await createWaitingVisit(server);
  const { sessionId } = await visit.patient.strictApi.post(`${visit.path}/join`);

  expect(await reportPatient(visit, { camera: 'off' })).toMatchObject({
    iceServers: [],
    room: { patient: { camera: 'pending', sessionId } },
  });
});

test("ignores a report that carries another user's session id", async () => {
  const visit = await createWaitingVisit(server);
  const { room } = await reportPresence(visit.clinician, visit, visit.patientSession, { camera: 'off' });

  expect(room.patient.camera).toBe('pending');
});

test('does not mark an occupied room missed', async () => {
  const visit = await createWaitingVisit(server);

  server.clock.advanceTime(2 * HOUR_MS);
  await reportPatient(visit);
  await server.runJobs();

  expect((await reportPatient(visit)).room.status).toBe('open');
});

test('closes an abandoned room as missed', async () => {
  const visit = await createWaitingVisit(server);

  server.clock.advanceTime(2 * HOUR_MS);
  await server.runJobs();

  expect((await reportPatient(visit)).room).toMatchObject({ patient: null, status: 'missed' });
});

test('empties the room when the appointment moves', async () => {
  const visit = await createAdmittedVisit(server);

  await visit.clinician.strictApi.patch(visit.path, { start: addMilliseconds(visit.appointment.start, DAY_MS) });

  expect((await reportPatient(visit)).room).toMatchObject({ clinician: null, patient: null });
  expect((await visit.patient.api.post(`${visit.path}/join`)).body.code).toBe('join_too_early');
});

test('deletes the participants of a closed room', async () => {
  const { appointment, clinician, path } = await createAdmittedVisit(server);

  await clinician.strictApi.post(`${path}/complete`);
  await server.runJobs();

  expect(
    await server.database.queryRows(sql`SELECT FROM room_participants WHERE appointment_id = ${appointment.id}`),
  ).toEqual([]);
});

test("lists the video visits of the clinic's local day in order", async () => {
  server.clock.setTime('2027-06-14T10:00:00Z');

  const group = await server.createCareGroup();
  const starts = ['2027-06-15T22:59:00.000Z', '2027-06-14T23:00:00.000Z'];

  for (const start of [...starts, '2027-06-14T22:59:00Z', '2027-06-15T23:00:00Z']) {
    await createVideoVisit(server, { group, start });
  }
  await createVideoVisit(server, { group, mode: 'phone', start: '2027-06-15T10:00:00Z' });
  await createVideoVisit(server, { start: '2027-06-15T10:00:00Z' });
  server.clock.setTime('2027-06-15T09:00:00Z');

  const { visits } = await group.clinician.strictApi.get('/clinic');

  expect(visits.map(({ start }) => start)).toEqual(starts.toReversed());
});

test('lists a patient who waits before midnight for a visit after it', async () => {
  server.clock.setTime('2027-03-12T23:57:00Z');

  expect((await getRoom(await createWaitingVisit(server))).patient.presence).toBe('present');
});

test("tells a waiting patient about their clinician's delay", async () => {
  const visit = await createWaitingVisit(server);
  const socket = await openAuthenticatedSocket(server, visit.patient);

  await visit.clinician.strictApi.put('/clinic/delay', { delayMin: 10 });
  await socket.waitForFrame('room.updated');

  expect((await reportPatient(visit)).room.delayMin).toBe(10);
});

test('drops the delay at the end of the day', async () => {
  const { clinician } = await server.createCareGroup();

  server.clock.setTime('2027-06-14T16:00:00Z');
  await clinician.strictApi.put('/clinic/delay', { delayMin: 10 });
  server.clock.setTime('2027-06-14T23:00:00Z');

  expect((await clinician.strictApi.get('/clinic')).delayMin).toBe(0);
});

test.each([-1, 241, 2.5, 'ten'])('refuses the delay %s', async (delayMin) => {
  const { clinician } = await server.createCareGroup();

  expect((await clinician.api.put('/clinic/delay', { delayMin })).clientError).toBe(true);
});
