import { sharesTeam } from '../access/rules.js';
import { sql } from '../database/sql.js';
import { errors } from '../errors/index.js';

// The share lock makes a concurrent revocation wait, so that it also cancels this appointment.
function lockParticipant(transaction, userId) {
  return transaction.queryRow(sql`SELECT role, status, team_ids FROM users WHERE id = ${userId} FOR SHARE`);
}

export async function assertPatientBookable(transaction, patientId) {
  const patient = await lockParticipant(transaction, patientId);

  if (patient.status === 'revoked') {
    throw errors.patientNotBookable(`patient ${patientId} has status revoked`);
  }
}

export async function assertClinicianBookable(transaction, clinicianId, patient) {
  const clinician = await lockParticipant(transaction, clinicianId);

  if (clinician?.role !== 'clinician' || clinician.status !== 'active' || !sharesTeam(clinician, patient)) {
    throw errors.clinicianNotBookable(`clinicianId ${clinicianId} is not an active clinician of the patient's teams`);
  }
}
