import { assertAppointmentOpen, canJoinAppointment } from '../appointments/rules.js';
import { errors } from '../errors/index.js';
import { MINUTE_MS } from '../time.js';

/** A participant reports every 5 s, so this tolerates three lost reports. */
export const PRESENCE_TIMEOUT_MS = 20_000;
/** Longer than a presence, so that a server restart or a tunnel does not turn a visit into a missed one. */
export const OCCUPANCY_TIMEOUT_MS = 5 * MINUTE_MS;

function assertRoomIsOpen(appointment) {
  if (appointment.mode !== 'video') {
    throw errors.notVideoVisit(`the appointment has mode ${appointment.mode}`);
  }
  assertAppointmentOpen(appointment);
}

export function assertCanJoin({ appointment, now }) {
  assertRoomIsOpen(appointment);
  if (!canJoinAppointment(appointment, now)) {
    throw now < new Date(appointment.joinOpensAt)
      ? errors.joinTooEarly(`joinOpensAt is ${appointment.joinOpensAt}`)
      : errors.joinTooLate(`joinClosesAt was ${appointment.joinClosesAt}`);
  }
}

export function assertCanAdmit({ actor, appointment, room }) {
  const { clinician, patient } = room;

  assertRoomIsOpen(appointment);
  if (clinician?.userId === actor.id) {
    return;
  }
  if (clinician?.presence === 'present') {
    throw errors.visitInProgress(`clinician ${clinician.userId} is in the room`);
  }
  if (!patient || patient.presence === 'left') {
    throw errors.patientNotWaiting('the patient has not joined the room, or has left it');
  }
}
