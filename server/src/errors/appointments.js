import { defineError, defineFieldError } from './api-error.js';

export const appointmentErrors = {
  appointmentCancelled: defineError(409, 'appointment_cancelled', 'This appointment has been cancelled.'),
  appointmentEnded: defineError(409, 'appointment_ended', 'This appointment is over, so it cannot be changed.'),
  changeDeadlinePassed: defineError(409, 'change_deadline_passed', 'Please phone your clinic'),
  clinicianNotBookable: defineFieldError(
    422,
    'clinician_not_bookable',
    'clinicianId',
    'Choose a clinician from this patient’s care team',
  ),
  patientNotBookable: defineError(
    409,
    'patient_not_bookable',
    'This patient’s access has been revoked. Invite them again before booking.',
  ),
};
