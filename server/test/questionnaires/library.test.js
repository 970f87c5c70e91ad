import { expect, test } from 'vitest';

import {
  assignQuestionnaire,
  buildQuestion,
  buildQuestionnaire,
  createQuestionnaire,
  getAssignment,
  submitAnswers,
} from '../support/questionnaires.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function editQuestionnaire({ clinician }, { id, questions, scored, title, version }, changes) {
  return clinician.api.put(`/questionnaires/${id}`, { questions, scored, title, version, ...changes });
}

test.each([
  ['a choice with one option', { kind: 'single_choice', options: ['Yes'], optionValues: [1] }, 'options'],
  ['a scored choice without values', { kind: 'multi_choice', options: ['Yes', 'No'] }, 'optionValues'],
  ['a minimum above the maximum', { kind: 'number', max: 1, min: 2 }, 'max'],
  ['a scale past 10', { max: 11 }, 'max'],
  ['blank text', { text: ' ' }, 'text'],
])('refuses %s and names the field', async (_description, question, field) => {
  const group = await server.createCareGroup();
  const body = buildQuestionnaire(group, { questions: [buildQuestion(), buildQuestion(question)] });
  const response = await group.clinician.api.post('/questionnaires', body);

  expect(Object.keys(response.body.fields)).toEqual([`questions.1.${field}`]);
});

test('refuses more than 100 questions and names the limit', async () => {
  const group = await server.createCareGroup();
  const body = buildQuestionnaire(group, { questions: Array(101).fill(buildQuestion()) });

  expect((await group.clinician.api.post('/questionnaires', body)).body.fields.questions).toContain('100');
});

test('an assignment keeps its questions and weights after an edit', async () => {
  const group = await server.createCareGroup();
  const questionnaire = await createQuestionnaire(group);
  const assignment = await assignQuestionnaire(group, { questionnaire });

  await editQuestionnaire(group, questionnaire, { questions: [buildQuestion({ weight: 5 })], title: 'Renamed' });

  expect((await submitAnswers(group.patient, assignment, [3])).body).toMatchObject({
    score: 3,
    title: questionnaire.title,
  });
});

test('refuses an edit of a stale version', async () => {
  const group = await server.createCareGroup();
  const questionnaire = await createQuestionnaire(group);

  await editQuestionnaire(group, questionnaire, { title: 'First' });

  expect((await editQuestionnaire(group, questionnaire, { title: 'Second' })).body.code).toBe('questionnaire_changed');
});

test('removal empties the library and keeps the assignments', async () => {
  const group = await server.createCareGroup();
  const assignment = await assignQuestionnaire(group);

  await group.clinician.strictApi.delete(`/questionnaires/${assignment.questionnaireId}`);

  expect((await group.clinician.strictApi.get('/questionnaires')).items).toEqual([]);
  expect(await getAssignment(group.patient, assignment)).toEqual(assignment);
});

test('a clinician who is not an admin reads the library and cannot edit it', async () => {
  const group = await server.createCareGroup();
  const questionnaire = await createQuestionnaire(group);
  const clinician = await server.createClinician(group.team);

  expect(await clinician.strictApi.get(`/questionnaires/${questionnaire.id}`)).toEqual(questionnaire);
  expect((await editQuestionnaire({ clinician }, questionnaire)).status).toBe(403);
});

test("another team's questionnaire cannot be assigned", async () => {
  const questionnaire = await createQuestionnaire(await server.createCareGroup());

  await expect(assignQuestionnaire(await server.createCareGroup(), { questionnaire })).rejects.toThrow('404');
});

test('previews the score of incomplete answers', async () => {
  const { clinician } = await server.createCareGroup();
  const body = { answers: { 1: 5 }, questions: [buildQuestion(), buildQuestion({ weight: 2 })] };

  expect(await clinician.strictApi.post('/questionnaire-score-previews', body)).toEqual({
    maxScore: 30,
    points: { 0: 0, 1: 10 },
    score: 10,
  });
});
