import { MINUTE_MS } from '../../src/time.js';
import { bookAppointment } from './appointments.js';

/** A video visit that starts in 5 minutes, in `group` or in a new care group. `path` is its API path. */
export async function createVideoVisit(server, { group, ...fields } = {}) {
  const careGroup = group ?? (await server.createCareGroup());
  const appointment = await bookAppointment(server, careGroup, { leadMs: 5 * MINUTE_MS, ...fields });

  return { ...careGroup, appointment, path: `/appointments/${appointment.id}` };
}

export async function createWaitingVisit(server, options) {
  const visit = await createVideoVisit(server, options);

  return { ...visit, patientSession: await visit.patient.strictApi.post(`${visit.path}/join`) };
}

export async function createAdmittedVisit(server, options) {
  const visit = await createWaitingVisit(server, options);

  return { ...visit, clinicianSession: await visit.clinician.strictApi.post(`${visit.path}/admit`) };
}

/** Another patient of the same clinician, in the waiting room. */
export async function addWaitingPatient(server, { clinician, team }, columns, fields) {
  const patient = await server.createPatient(team, columns);

  return createWaitingVisit(server, { group: { clinician, patient, team }, ...fields });
}

export function reportPresence(user, { path }, { sessionId }, media) {
  return user.strictApi.put(`${path}/presence`, { camera: 'on', microphone: 'on', sessionId, ...media });
}

export async function getRoom({ appointment, clinician }) {
  const { visits } = await clinician.strictApi.get('/clinic');

  return visits.find(({ id }) => id === appointment.id)?.room;
}
