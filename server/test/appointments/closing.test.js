import { describe, expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { bookAppointment, createBookedPatient } from '../support/appointments.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

async function getStatusAfterEnd({ appointment, clinician, path }, elapsedMs) {
  server.clock.setTime(addMilliseconds(appointment.joinClosesAt, elapsedMs));
  await server.runJobs();
  return (await clinician.strictApi.get(path)).status;
}

describe('missed appointments', () => {
  test('are marked 30 minutes after the end', async () => {
    const booking = await createBookedPatient(server);

    expect(await getStatusAfterEnd(booking, 30 * MINUTE_MS - 1)).toBe('booked');
    expect(await getStatusAfterEnd(booking, 30 * MINUTE_MS)).toBe('missed');
  });

  test('are not marked while someone is in the room', async () => {
    const booking = await createBookedPatient(server);
    const leaseEnd = addMilliseconds(booking.appointment.joinClosesAt, HOUR_MS);

    await server.database.queryRow(
      sql`UPDATE appointments SET room_occupied_until = ${leaseEnd} WHERE id = ${booking.appointment.id}`,
    );

    expect(await getStatusAfterEnd(booking, 59 * MINUTE_MS)).toBe('booked');
    expect(await getStatusAfterEnd(booking, HOUR_MS)).toBe('missed');
  });

  test('can be completed, and then stay completed', async () => {
    const booking = await createBookedPatient(server);

    await getStatusAfterEnd(booking, HOUR_MS);
    await booking.clinician.strictApi.post(`${booking.path}/complete`);

    expect(await getStatusAfterEnd(booking, 2 * HOUR_MS)).toBe('completed');
  });

  test('are announced to the patient', async () => {
    const booking = await createBookedPatient(server);
    const socket = await openAuthenticatedSocket(server, booking.patient);

    await getStatusAfterEnd(booking, HOUR_MS);

    expect(await socket.waitForFrame('appointment.updated')).toMatchObject({ appointmentId: booking.appointment.id });
  });
});

describe('revocation', () => {
  test("cancels a patient's future appointments and keeps ended ones", async () => {
    const { appointment: ended, ...group } = await createBookedPatient(server, { leadMs: HOUR_MS });
    const future = await bookAppointment(server, group);

    server.clock.setTime(ended.joinClosesAt);
    await group.clinician.strictApi.post(`/users/${group.patient.id}/revoke`);

    const { items } = await group.clinician.strictApi.get(`/patients/${group.patient.id}/appointments`);

    expect(items).toMatchObject([
      { id: ended.id, status: 'booked' },
      { id: future.id, status: 'cancelled' },
    ]);
  });

  test("cancels a clinician's future appointments and tells the patient", async () => {
    const group = await server.createCareGroup();
    const colleague = await server.createClinician(group.team);
    const appointment = await bookAppointment(server, group, { clinicianId: colleague.id });
    const socket = await openAuthenticatedSocket(server, group.patient);

    await group.clinician.strictApi.post(`/users/${colleague.id}/revoke`);
    await socket.waitForFrame('appointment.updated');

    expect((await group.patient.strictApi.get(`/appointments/${appointment.id}`)).status).toBe('cancelled');
  });
});
