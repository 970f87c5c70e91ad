import { recordAuditEvent } from '../audit/record.js';
import { sendNeutralEmail } from '../notifications/neutral-email.js';
import { publishAppointmentUpdate } from './events.js';
import { cancelUnfinishedAppointments } from './queries.js';

/** Call it inside the revoking transaction, and pass the result to `announceCancellations` after the commit. */
export async function cancelUserAppointments(transaction, { actor, now, userId }) {
  const appointments = await cancelUnfinishedAppointments(transaction, userId, now);

  for (const { patientId } of appointments) {
    await recordAuditEvent(transaction, { action: 'appointments.cancelled', actor, now, patientId });
  }
  return appointments;
}

export function announceCancellations(context, appointments) {
  for (const appointment of appointments) {
    publishAppointmentUpdate(context.events, appointment);
  }
  for (const patientId of new Set(appointments.map((appointment) => appointment.patientId))) {
    sendNeutralEmail(context, patientId, 'appointment');
  }
}
