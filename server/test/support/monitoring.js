import { randomUUID } from 'node:crypto';

/** A care group whose patient has one assignment. */
export async function createMonitoredPatient(server, assignmentFields = { type: 'weight' }) {
  const group = await server.createCareGroup();

  return { ...group, assignment: await assignMeasure(group, assignmentFields) };
}

export function assignMeasure({ clinician, patient }, fields) {
  return clinician.strictApi.post(`/patients/${patient.id}/measure-assignments`, { frequency: 'daily', ...fields });
}

export function buildReading(assignment, fields) {
  return {
    assignmentId: assignment.id,
    enteredOffline: false,
    id: randomUUID(),
    takenAt: new Date().toISOString(),
    value1: 72.4,
    ...fields,
  };
}

export function postReading(patient, reading) {
  return patient.api.post(`/patients/${patient.id}/readings`, reading);
}

export async function listReadings(user, patient = user) {
  return (await user.strictApi.get(`/patients/${patient.id}/readings?limit=500`)).items;
}

/** Stores a reading for the group's patient and assignment, and returns it. */
export function saveReading({ assignment, patient }, fields) {
  return patient.strictApi.post(`/patients/${patient.id}/readings`, buildReading(assignment, fields));
}

export function reviewReadings({ clinician, patient }, readings, note) {
  return clinician.api.post(`/patients/${patient.id}/reading-reviews`, {
    note,
    readingIds: readings.map((reading) => reading.id),
  });
}

export function updateAssignment({ assignment, clinician }, changes) {
  return clinician.api.patch(`/measure-assignments/${assignment.id}`, changes);
}

export async function listAssignments(user, patient = user) {
  return (await user.strictApi.get(`/patients/${patient.id}/measure-assignments`)).items;
}

export function markReadingInError(user, reading, reason = 'Typing mistake') {
  return user.api.post(`/readings/${reading.id}/mark-entered-in-error`, { reason });
}
