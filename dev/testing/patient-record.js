import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import { buildEmptyValue, contract } from '../fake-server/contract';

const QUESTIONS = [
  { id: 'pain', kind: 'scale', max: 10, min: 0, required: true, text: 'How is your pain?' },
  { id: 'sleep', kind: 'single_choice', options: ['Well', 'Badly'], required: true, text: 'How did you sleep?' },
  { id: 'comments', kind: 'text', required: false, text: 'Anything else?' },
];

const formatInstant = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();
const formatDate = (dayOffset) => formatInstant(dayOffset * DAY_MS).slice(0, 10);

/** Fills each required field of the contract's schema that `fields` omits. */
function buildRecord(schemaName, fields) {
  const schema = contract.components.schemas[schemaName];
  const record = buildEmptyValue(schema);

  for (const name of schema.required) {
    const reference = schema.properties[name].$ref ?? '';

    if (reference.endsWith('/Id')) {
      record[name] = randomUUID();
    } else if (reference.endsWith('/Instant')) {
      record[name] = formatInstant(-MINUTE_MS);
    }
  }
  return { ...record, ...fields };
}

function buildRecords(patient, assignment) {
  const build = (schemaName, fields) => buildRecord(schemaName, { patientId: patient.id, ...fields });
  const questionnaireFields = { dueAt: formatInstant(0), expiresAt: formatInstant(DAY_MS), questions: QUESTIONS };

  return {
    appointment: build('Appointment', {
      changeDeadlineAt: formatInstant(-DAY_MS),
      clinicianName: 'Dr Amara Okafor',
      durationMin: 20,
      joinClosesAt: formatInstant(25 * MINUTE_MS),
      joinOpensAt: formatInstant(-5 * MINUTE_MS),
      mode: 'video',
      start: formatInstant(5 * MINUTE_MS),
    }),
    diaryEntry: build('DiaryEntry', { date: formatDate(-1), severity: 3, symptoms: ['Swelling'], text: 'Stiff' }),
    goal: build('Goal', {
      active: true,
      entries: [{ date: formatDate(-1), enteredOffline: false, target: 3_000, value: 2_400 }],
      label: 'Daily steps',
      target: 3_000,
      unit: 'steps',
    }),
    letter: build('Letter', {
      authorName: 'Dr Amara Okafor',
      body: 'Your wound is healing.',
      file: buildRecord('StoredFile', { byteCount: 8, fileName: 'Review.pdf' }),
      title: 'Your review',
    }),
    pendingQuestionnaire: build('QuestionnaireAssignment', { ...questionnaireFields, title: 'Weekly check' }),
    plan: build('RecoveryPlan', {
      milestones: [buildRecord('Milestone', { dayOffset: 3, guidance: 'Use your frame.', title: 'Walk indoors' })],
      procedureDate: formatDate(-3),
      procedureName: 'Knee replacement',
    }),
    reading: build('Reading', { assignmentId: assignment.id, flag: 'high', highAlert: 80, value1: 81.5 }),
    resource: buildRecord('Resource', { body: 'Raise your leg.', title: 'Easing swelling' }),
    submittedQuestionnaire: build('QuestionnaireAssignment', {
      ...questionnaireFields,
      answers: { pain: 4, sleep: 0 },
      status: 'submitted',
      submittedAt: formatInstant(-MINUTE_MS),
      title: 'First check',
    }),
  };
}

/** Adds a patient with one record of every kind to the fake server. Returns the patient and the records. */
export function addPatientWithRecords(server) {
  const patient = server.addUser();
  const assignment = server.addAssignment(patient, { highAlert: 80 });
  const records = buildRecords(patient, assignment);
  const { appointment, letter, pendingQuestionnaire, reading, submittedQuestionnaire } = records;
  const questionnaires = [pendingQuestionnaire, submittedQuestionnaire];
  const sessionId = randomUUID();
  const participant = { camera: 'on', displayName: patient.displayName, microphone: 'on', presence: 'present' };
  const room = buildRecord('Room', {
    clinicianName: appointment.clinicianName,
    patient: { ...participant, joinedAt: formatInstant(0), sessionId, userId: patient.id },
  });
  const roomSession = { iceServers: [], room, sessionId };
  const buildList = (...items) => ({ items, nextCursor: null });
  const bodiesByOperation = {
    getAppointment: appointment,
    getLetter: letter,
    getResource: records.resource,
    joinRoom: roomSession,
    listAppointments: buildList(appointment),
    listAuditEvents: buildList(
      buildRecord('AuditEntry', { action: 'readings.viewed', actorName: 'Dr Okafor', count: 1 }),
    ),
    listDiaryEntries: buildList(records.diaryEntry),
    listGoals: buildList(records.goal),
    listAssignedResources: buildList(records.resource),
    listLetters: { ...buildList(letter), unreadCount: 1 },
    listMeasureAssignments: buildList({ ...assignment, recentReadings: [reading] }),
    listQuestionnaireAssignments: buildList(...questionnaires),
    listReadings: buildList(reading),
    listRecoveryPlans: buildList(records.plan),
    markLetterRead: letter,
    reportPresence: roomSession,
  };

  Object.entries(bodiesByOperation).forEach(([operationId, body]) => server.setHandler(operationId, () => ({ body })));
  server.setHandler('getQuestionnaireAssignment', (_tables, { params }) => ({
    body: questionnaires.find(({ id }) => id === params.assignmentId),
  }));
  return { assignment, patient, ...records };
}
