import { createHmac } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import {
  addWaitingPatient,
  createAdmittedVisit,
  createVideoVisit,
  createWaitingVisit,
  getRoom,
  reportPresence,
} from '../support/clinic.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

describe('join', () => {
  test.each([
    ['joinOpensAt', -1, 'join_too_early'],
    ['joinOpensAt', 0, undefined],
    ['joinClosesAt', 0, undefined],
    ['joinClosesAt', 1, 'join_too_late'],
  ])('at %s plus %i ms gives the error code %s', async (field, offsetMs, expectedCode) => {
    const { appointment, path, patient } = await createVideoVisit(server, { leadMs: HOUR_MS });

    server.clock.setTime(addMilliseconds(appointment[field], offsetMs));

    const { body, status } = await patient.api.post(`${path}/join`);

    expect([status, body.code]).toEqual([expectedCode ? 409 : 200, expectedCode]);
  });

  test('lets a patient who has entered rejoin after the window', async () => {
    const { appointment, path, patient } = await createWaitingVisit(server);

    server.clock.setTime(addMilliseconds(appointment.joinClosesAt, 10 * MINUTE_MS));

    expect((await patient.api.post(`${path}/join`)).status).toBe(200);
  });

  test.each(['cancel', 'complete'])('is refused after %s', async (action) => {
    const { clinician, path, patient } = await createWaitingVisit(server);

    await clinician.strictApi.post(`${path}/${action}`);

    expect((await patient.api.post(`${path}/join`)).status).toBe(409);
  });

  test('is refused for a phone appointment', async () => {
    const { path, patient } = await createVideoVisit(server, { mode: 'phone' });

    expect((await patient.api.post(`${path}/join`)).body.code).toBe('not_video_visit');
  });

  test('is 404 for another patient of the same team', async () => {
    const { path, team } = await createVideoVisit(server);
    const otherPatient = await server.createPatient(team);

    expect((await otherPatient.api.post(`${path}/join`)).status).toBe(404);
  });

  test('returns TURN credentials that coturn can verify for one hour', async () => {
    server.clock.setTime('2027-03-12T14:25:00Z');

    const { patient, patientSession } = await createWaitingVisit(server);
    const username = `${Date.parse('2027-03-12T15:25:00Z') / 1_000}:${patient.id}`;
    const { turnSecret, turnUrls } = server.context.config;
    const credential = createHmac('sha1', turnSecret).update(username).digest('base64');

    expect(patientSession.iceServers).toEqual([{ credential, urls: turnUrls, username }]);
  });

  test('keeps the waiting time and a switched-off camera on a second device', async () => {
    const visit = await createWaitingVisit(server);

    await reportPresence(visit.patient, visit, visit.patientSession, { camera: 'off' });
    server.clock.advanceTime(MINUTE_MS);

    const { room } = await visit.patient.strictApi.post(`${visit.path}/join`);

    expect(room.patient).toMatchObject({ camera: 'off', joinedAt: visit.patientSession.room.patient.joinedAt });
  });
});

describe('admit', () => {
  test('is refused before the patient has joined', async () => {
    const { clinician, path } = await createVideoVisit(server);

    expect((await clinician.api.post(`${path}/admit`)).body.code).toBe('patient_not_waiting');
  });

  test('is forbidden to the patient', async () => {
    const { path, patient } = await createWaitingVisit(server);

    expect((await patient.api.post(`${path}/admit`)).status).toBe(403);
  });

  test('is 404 for a clinician of another team', async () => {
    const { path } = await createWaitingVisit(server);
    const { clinician } = await server.createCareGroup();

    expect((await clinician.api.post(`${path}/admit`)).status).toBe(404);
  });

  test('is stored, so the patient finds it without an event', async () => {
    const visit = await createAdmittedVisit(server);
    const { room } = await reportPresence(visit.patient, visit, visit.patientSession);

    expect(room.clinician).toMatchObject({ presence: 'present', userId: visit.clinician.id });
  });

  test('is audited', async () => {
    const { clinician } = await createAdmittedVisit(server);
    const events = await server.database.queryRows(
      sql`SELECT action FROM audit_events WHERE actor_id = ${clinician.id}`,
    );

    expect(events).toContainEqual({ action: 'appointments.admitted' });
  });

  test('accepts only one of two patients admitted at the same time', async () => {
    const firstVisit = await createWaitingVisit(server);
    const secondVisit = await addWaitingPatient(server, firstVisit);
    const responses = await Promise.all(
      [firstVisit, secondVisit].map(({ clinician, path }) => clinician.api.post(`${path}/admit`)),
    );

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['already_in_call', undefined]);
  });

  test('leaves the other patient waiting', async () => {
    const secondVisit = await addWaitingPatient(server, await createAdmittedVisit(server));

    expect(await getRoom(secondVisit)).toMatchObject({ clinician: null, patient: { presence: 'present' } });
  });

  test.each([
    ['is completed', ({ clinician, path }) => clinician.strictApi.post(`${path}/complete`)],
    ['has been abandoned', () => server.clock.advanceTime(MINUTE_MS)],
  ])('accepts the next patient once the previous visit %s', async (_description, finishVisit) => {
    const firstVisit = await createAdmittedVisit(server);

    await finishVisit(firstVisit);

    const { clinician, path } = await addWaitingPatient(server, firstVisit);

    expect((await clinician.api.post(`${path}/admit`)).status).toBe(200);
  });

  test('is refused while a colleague is in the visit', async () => {
    const { path, team } = await createAdmittedVisit(server);
    const colleague = await server.createClinician(team);

    expect((await colleague.api.post(`${path}/admit`)).body.code).toBe('visit_in_progress');
  });

  test('lets a colleague take over from a clinician who is no longer present', async () => {
    const { path, team } = await createAdmittedVisit(server);
    const colleague = await server.createClinician(team);

    server.clock.advanceTime(MINUTE_MS);

    expect((await colleague.strictApi.post(`${path}/admit`)).room.clinician.userId).toBe(colleague.id);
  });
});
