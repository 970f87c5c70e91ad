import { buildLetter } from '../letters.js';
import { ANY_CLINICIAN, PATIENT, PATIENT_AND_TEAM, TEAM } from './callers.js';

const WAITING_VISIT = { appointmentId: '{waitingVisit.appointment.id}' };

export const CARE_OPERATIONS = {
  listMeasureTypes: { allowed: ANY_CLINICIAN },
  listMeasureAssignments: { allowed: PATIENT_AND_TEAM },
  createMeasureAssignment: {
    allowed: TEAM,
    body: { frequency: 'daily', label: 'Peak flow', maxValue: 800, minValue: 0, type: 'custom', unit: 'L/min' },
  },
  updateMeasureAssignment: {
    allowed: TEAM,
    body: { highAlert: 80 },
    params: { assignmentId: '{measureAssignment.id}' },
  },
  listReadings: { allowed: PATIENT_AND_TEAM },
  createReading: {
    allowed: PATIENT,
    body: { assignmentId: '{measureAssignment.id}', id: '{unused.id}', takenAt: '{time.now}', value1: 72.4 },
  },
  reviewReadings: { allowed: TEAM, body: { readingIds: ['{reading.id}'] } },
  markReadingInError: { allowed: PATIENT_AND_TEAM, body: { reason: 'Typing mistake' } },
  exportReadings: { allowed: PATIENT_AND_TEAM, query: { format: 'csv' } },
  listWorklistItems: { allowed: ANY_CLINICIAN, listedId: '{reading.id}' },
  countWorklistItems: { allowed: ANY_CLINICIAN },

  listAppointments: { allowed: PATIENT_AND_TEAM },
  createAppointment: {
    allowed: TEAM,
    body: { clinicianId: '{admin.id}', durationMin: 20, mode: 'video', start: '{time.tomorrow}' },
  },
  listBookableClinicians: { allowed: TEAM },
  listBusyPeriods: {
    allowed: TEAM,
    params: { clinicianId: '{admin.id}' },
    query: { from: '{time.now}', to: '{time.tomorrow}' },
  },
  getAppointment: { allowed: PATIENT_AND_TEAM },
  updateAppointment: { allowed: TEAM, body: { durationMin: 30 } },
  confirmAppointment: { allowed: PATIENT },
  cancelAppointment: { allowed: PATIENT_AND_TEAM },
  requestReschedule: { allowed: PATIENT, body: { reason: 'No transport' } },
  declineReschedule: { allowed: TEAM, params: { appointmentId: '{rescheduleRequest.id}' } },
  completeAppointment: { allowed: TEAM },
  setAppointmentReminders: { allowed: PATIENT, body: { offsetsMin: [60] } },

  joinRoom: { allowed: PATIENT, params: { appointmentId: '{visit.appointment.id}' } },
  admitPatient: { allowed: TEAM, params: WAITING_VISIT },
  reportPresence: {
    allowed: PATIENT_AND_TEAM,
    body: { camera: 'on', microphone: 'on', sessionId: '{waitingVisit.patientSession.sessionId}' },
    params: WAITING_VISIT,
  },
  getClinic: { allowed: ANY_CLINICIAN, listedId: '{waitingVisit.appointment.id}' },
  setClinicDelay: { allowed: ANY_CLINICIAN, body: { delayMin: 10 } },

  uploadFile: { allowed: TEAM, hasPdfBody: true },
  getUploadedFile: { allowed: TEAM },
  listLetters: { allowed: PATIENT_AND_TEAM },
  sendLetter: { allowed: TEAM, body: buildLetter() },
  previewLetter: { allowed: TEAM, body: buildLetter() },
  getLetter: { allowed: PATIENT_AND_TEAM },
  getLetterPdf: { allowed: PATIENT_AND_TEAM },
  markLetterRead: { allowed: PATIENT },
  withdrawLetter: { allowed: TEAM, body: { reason: 'Wrong patient' } },
};
