import { describe, expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { addMilliseconds, MINUTE_MS } from '../../src/time.js';
import { addWaitingPatient, createAdmittedVisit, createWaitingVisit, reportPresence } from '../support/clinic.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const getPatientRoom = async (visit) => (await reportPresence(visit.patient, visit, visit.patientSession)).room;

function passEndTime({ appointment }) {
  server.clock.setTime(addMilliseconds(appointment.joinClosesAt, 5 * MINUTE_MS));
}

async function transferPatient({ clinician, patient }) {
  const { team } = await server.createCareGroup();

  await clinician.strictApi.post(`/patients/${patient.id}/transfer`, { teamId: team.id });
}

describe('a transfer', () => {
  test('closes a visit that has overrun', async () => {
    const visit = await createAdmittedVisit(server);

    passEndTime(visit);
    await transferPatient(visit);

    expect(await getPatientRoom(visit)).toMatchObject({ clinician: null, status: 'cancelled' });
  });

  test('audits the cancellation', async () => {
    const visit = await createWaitingVisit(server);

    await transferPatient(visit);

    expect(
      await server.database.queryRows(sql`SELECT action FROM audit_events WHERE patient_id = ${visit.patient.id}`),
    ).toContainEqual({ action: 'appointments.cancelled' });
  });

  test('lets the clinician admit their next patient at once', async () => {
    const visit = await createAdmittedVisit(server);
    const nextVisit = await addWaitingPatient(server, visit);

    await transferPatient(visit);

    expect((await visit.clinician.api.post(`${nextVisit.path}/admit`)).status).toBe(200);
  });

  test("removes a covering clinician from a visit that is booked with the patient's other team", async () => {
    const visit = await createWaitingVisit(server);
    const { clinician, team } = await server.createCareGroup();

    await visit.clinician.strictApi.post(`/patients/${visit.patient.id}/teams`, { teamId: team.id });
    await clinician.strictApi.post(`${visit.path}/admit`);
    await transferPatient({ clinician, patient: visit.patient });

    expect(await getPatientRoom(visit)).toMatchObject({ clinician: null, status: 'open' });
  });
});

describe('a revocation', () => {
  test('of the patient closes a visit that has overrun', async () => {
    const visit = await createAdmittedVisit(server);

    passEndTime(visit);
    await visit.clinician.strictApi.post(`/users/${visit.patient.id}/revoke`);

    expect((await reportPresence(visit.clinician, visit, visit.clinicianSession)).room.status).toBe('cancelled');
  });

  test('of the booked clinician closes the room of a patient who is waiting after the end time', async () => {
    const group = await server.createCareGroup();
    const colleague = await server.createClinician(group.team);
    const visit = await createWaitingVisit(server, { group: { ...group, clinician: colleague } });

    passEndTime(visit);
    await group.clinician.strictApi.post(`/users/${colleague.id}/revoke`);

    expect((await getPatientRoom(visit)).status).toBe('cancelled');
  });

  test('of a covering clinician returns the patient to the waiting room', async () => {
    const visit = await createWaitingVisit(server);
    const colleague = await server.createClinician(visit.team);

    await colleague.strictApi.post(`${visit.path}/admit`);
    await visit.clinician.strictApi.post(`/users/${colleague.id}/revoke`);

    expect(await getPatientRoom(visit)).toMatchObject({ clinician: null, status: 'open' });
  });
});
