import { defineError } from './api-error.js';

export const clinicErrors = {
  alreadyInCall: defineError(409, 'already_in_call', 'End your current visit before admitting another patient.'),
  joinTooEarly: defineError(409, 'join_too_early', 'You can join from 10 minutes before your appointment.'),
  joinTooLate: defineError(409, 'join_too_late', 'The time to join has passed. Please phone your clinic.'),
  notVideoVisit: defineError(409, 'not_video_visit', 'This appointment is not a video visit.'),
  patientNotWaiting: defineError(409, 'patient_not_waiting', 'This patient is not in the waiting room.'),
  visitInProgress: defineError(409, 'visit_in_progress', 'A colleague is already in this visit.'),
};
