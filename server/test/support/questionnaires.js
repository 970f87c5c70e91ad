import { addMilliseconds, DAY_MS } from '../../src/time.js';

export const buildQuestion = (fields) => ({ kind: 'scale', required: true, text: 'How bad is your pain?', ...fields });

export function buildQuestionnaire({ team }, fields) {
  return { questions: [buildQuestion()], scored: true, teamId: team.id, title: 'Weekly check-in', ...fields };
}

export function createQuestionnaire(group, fields) {
  return group.clinician.strictApi.post('/questionnaires', buildQuestionnaire(group, fields));
}

/** Assigns `questionnaire`, or a new one made of `fields`. It is due in a day unless `dueAt` is given. */
export async function assignQuestionnaire(group, { dueAt, questionnaire, ...fields } = {}) {
  return group.clinician.strictApi.post(`/patients/${group.patient.id}/questionnaire-assignments`, {
    dueAt: dueAt ?? addMilliseconds(new Date(), DAY_MS).toISOString(),
    questionnaireId: (questionnaire ?? (await createQuestionnaire(group, fields))).id,
  });
}

/** Keys `values`, which are in question order, by question id. */
export function buildAnswers({ questions }, values) {
  return Object.fromEntries(values.map((value, index) => [questions[index].id, value]));
}

export function saveDraft(patient, assignment, values) {
  return patient.api.put(`/questionnaire-assignments/${assignment.id}/draft`, {
    answers: buildAnswers(assignment, values),
  });
}

export function submitAnswers(patient, assignment, values) {
  return patient.api.post(`/questionnaire-assignments/${assignment.id}/submit`, {
    answers: buildAnswers(assignment, values),
  });
}

export function getAssignment(user, assignment) {
  return user.strictApi.get(`/questionnaire-assignments/${assignment.id}`);
}
