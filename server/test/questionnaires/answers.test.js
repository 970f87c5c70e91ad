import { describe, expect, test } from 'vitest';

import { assignQuestionnaire, buildAnswers, buildQuestion, submitAnswers } from '../support/questionnaires.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const SINGLE = { kind: 'single_choice', options: ['No', 'A little', 'A lot'], optionValues: [0, 2, 7] };
const MULTI = { ...SINGLE, kind: 'multi_choice' };
const NUMBER = { kind: 'number' };
const TEXT = { kind: 'text' };

async function submitToQuestions(questions, values, fields) {
  const group = await server.createCareGroup();
  const assignment = await assignQuestionnaire(group, { questions: questions.map(buildQuestion), ...fields });

  return { assignment, response: await submitAnswers(group.patient, assignment, values) };
}

describe('score', () => {
  test.each([
    ['answers 3 and 5 with weights 1 and 2', [{ weight: 1 }, { weight: 2 }], [3, 5], 13],
    ['an absent weight as 1', [{}], [4], 4],
    ['weight 0 as 0', [{ weight: 0 }], [4], 0],
    ['an option by its value, not its index', [{ ...SINGLE, weight: 2 }], [2], 14],
    ['several options as their sum', [MULTI], [[2, 1]], 9],
    ['text as 0', [{}, TEXT], [4, '12'], 4],
    ['an unanswered question as 0', [{}, { ...SINGLE, required: false }], [4, null], 4],
    ['0.1 and 0.2 without binary error', [NUMBER, NUMBER], [0.1, 0.2], 0.3],
    ['a half as rounded up', [{ ...NUMBER, weight: 0.5 }], [2.01], 1.01],
    ['a negative half as rounded away from 0', [{ ...NUMBER, weight: -0.5 }], [2.01], -1.01],
  ])('counts %s', async (_description, questions, values, expectedScore) => {
    const { response } = await submitToQuestions(questions, values);

    expect(response.body.score).toBe(expectedScore);
  });

  test('is null for an unscored questionnaire', async () => {
    const { response } = await submitToQuestions([{}], [4], { scored: false });

    expect(response.body).toMatchObject({ maxScore: null, points: null, score: null, status: 'submitted' });
  });

  test('comes with the points of each question and the highest possible score', async () => {
    const { assignment, response } = await submitToQuestions([{ weight: 2 }, SINGLE, MULTI], [3, 1, [2]]);

    expect(response.body).toMatchObject({ maxScore: 36, points: buildAnswers(assignment, [6, 2, 7]) });
  });

  test('has no maximum when a number question has none', async () => {
    const { response } = await submitToQuestions([NUMBER], [4]);

    expect(response.body.maxScore).toBeNull();
  });
});

describe('validation', () => {
  test.each([
    ['an untouched required scale', {}, undefined],
    ['whitespace for required text', TEXT, ' \n '],
    ['an empty required selection', MULTI, []],
    ['11 on a scale', {}, 11],
    ['a fraction on a scale', {}, 2.5],
    ['text for a number', NUMBER, '7'],
    ['excess decimals', NUMBER, 1.234],
    ['a number too large to score', NUMBER, 1e300],
    ['an option index past the end', SINGLE, 3],
    ['several options for a single choice', SINGLE, [0, 1]],
    ['a bare index for a multi choice', MULTI, 1],
    ['a number for text', TEXT, 4],
  ])('refuses %s and names the question', async (_description, question, value) => {
    const { assignment, response } = await submitToQuestions([question], [value]);

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fields)).toEqual([`answers.${assignment.questions[0].id}`]);
  });

  test('accepts 0 as the answer to a required scale and as an option index', async () => {
    const { response } = await submitToQuestions([{}, SINGLE], [0, 0]);

    expect(response.body).toMatchObject({ score: 0, status: 'submitted' });
  });

  test('checks each number against its own range', async () => {
    const questions = [{ ...NUMBER, max: 5 }, { required: false }, { ...NUMBER, max: 100 }];
    const { assignment, response } = await submitToQuestions(questions, [7, null, 50]);

    expect(response.body.fields).toEqual({ [`answers.${assignment.questions[0].id}`]: 'Enter 5 or less' });
  });

  test('refuses an option that is selected twice', async () => {
    const { response } = await submitToQuestions([MULTI], [[2, 2]]);

    expect(response.status).toBe(400);
  });

  test('refuses text over 5,000 characters and names the limit', async () => {
    const { response } = await submitToQuestions([TEXT], ['a'.repeat(5_001)]);

    expect(Object.values(response.body.fields)).toEqual(['Use 5,000 characters or fewer']);
  });

  test('refuses an answer to an unknown question', async () => {
    const group = await server.createCareGroup();
    const assignment = await assignQuestionnaire(group);
    const response = await submitAnswers(group.patient, { ...assignment, questions: [{ id: 'unknown' }] }, [3]);

    expect(response.body.fields).toHaveProperty(['answers.unknown']);
  });
});
