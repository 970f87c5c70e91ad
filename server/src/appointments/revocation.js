import { recordAuditEvent } from '../audit/record.js';
import { sendNeutralEmail } from '../notifications/neutral-email.js';
import { publishAppointmentUpdate } from './events.js';
import { cancelAppointmentsOfUser, cancelOutOfTeamAppointments } from './queries.js';

// Call a cancel function inside the transaction, and pass its result to `announceCancellations` after the commit.

async function auditCancellations(transaction, appointments, { actor, now }) {
  for (const { patientId } of appointments) {
    await recordAuditEvent(transaction, { action: 'appointments.cancelled', actor, now, patientId });
  }
  return appointments;
}

export async function cancelUserAppointments(transaction, { actor, now, userId }) {
  return auditCancellations(transaction, await cancelAppointmentsOfUser(transaction, userId, now), { actor, now });
}

/** `patient` has the team ids from after the transfer. */
export async function cancelTransferredAppointments(transaction, { actor, now, patient }) {
  return auditCancellations(transaction, await cancelOutOfTeamAppointments(transaction, patient, now), { actor, now });
}

export function announceCancellations(context, appointments) {
  for (const appointment of appointments) {
    publishAppointmentUpdate(context.events, appointment);
  }
  for (const patientId of new Set(appointments.map((appointment) => appointment.patientId))) {
    sendNeutralEmail(context, patientId, 'appointment');
  }
}
