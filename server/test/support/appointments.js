import { addMilliseconds, DAY_MS } from '../../src/time.js';

/** A request body for a 20-minute video appointment, `leadMs` after the server's time. */
export function buildBooking(server, clinician, { leadMs = 3 * DAY_MS, ...fields } = {}) {
  const start = addMilliseconds(server.clock.now(), leadMs).toISOString();

  return { clinicianId: clinician.id, durationMin: 20, mode: 'video', start, ...fields };
}

export function bookAppointment(server, { clinician, patient }, fields) {
  return clinician.strictApi.post(`/patients/${patient.id}/appointments`, buildBooking(server, clinician, fields));
}

/** A care group whose patient has one appointment; `path` is its API path. */
export async function createBookedPatient(server, fields) {
  const group = await server.createCareGroup();
  const appointment = await bookAppointment(server, group, fields);

  return { ...group, appointment, path: `/appointments/${appointment.id}` };
}
