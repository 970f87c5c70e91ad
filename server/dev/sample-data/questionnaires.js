import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/time.js';

const DIFFICULTY = {
  kind: 'single_choice',
  options: ['Not at all', 'A little', 'Quite a lot', 'I could not do it'],
  optionValues: [0, 1, 2, 3],
  weight: 2,
};
const PAIN = { hint: '0 is no pain. 10 is the worst pain you can imagine.', kind: 'scale' };

// Written for this sample. None is a validated or licensed instrument.
const QUESTIONNAIRES = {
  checkIn: {
    title: 'Two-week check-in',
    scored: true,
    questions: [
      {
        kind: 'single_choice',
        text: 'How well have you slept this week?',
        options: ['Well on most nights', 'Well on some nights', 'Badly on most nights'],
        optionValues: [0, 1, 2],
      },
      {
        kind: 'multi_choice',
        text: 'Which of these do you need help with?',
        options: ['Washing', 'Dressing', 'Stairs', 'Making meals'],
        optionValues: [1, 1, 1, 1],
        required: false,
      },
      { ...PAIN, text: 'How bad was your pain when walking this week?' },
      { ...PAIN, text: 'How bad was your pain when resting this week?' },
      {
        kind: 'number',
        text: 'How long can you walk without a rest?',
        unit: 'minutes',
        min: 0,
        max: 240,
        decimalPlaces: 0,
        weight: 0,
      },
      { kind: 'text', text: 'Is there anything else you would like your team to know?', required: false },
    ],
  },
  mobility: {
    title: 'Pain and mobility',
    scored: true,
    questions: [
      { ...PAIN, text: 'How bad has your pain been over the last three days?' },
      { ...DIFFICULTY, text: 'How hard was it to get up from a chair?' },
      { ...DIFFICULTY, text: 'How hard was it to use the stairs?' },
      { kind: 'text', text: 'What would you most like to be able to do again?', required: false },
    ],
  },
  homeSupport: {
    title: 'Support at home',
    scored: false,
    questions: [
      {
        kind: 'single_choice',
        text: 'Will someone be with you for the first few nights?',
        options: ['Yes', 'No', 'I am not sure'],
      },
      {
        kind: 'multi_choice',
        text: 'Which of these does your home have?',
        options: ['Stairs', 'A downstairs toilet', 'A walk-in shower', 'None of these'],
      },
    ],
  },
};

// Due `day` days from now. `values` are the answers, submitted at that time.
const ASSIGNMENTS = [
  { patient: 'margaret', questionnaire: 'homeSupport', day: -24, values: [0, [0, 1]] },
  { patient: 'margaret', questionnaire: 'mobility', day: -23, values: [7, 2, 2, 'Walk to the shops with my sister'] },
  { patient: 'margaret', questionnaire: 'mobility', day: -13, values: [8, 2, 3] },
  { patient: 'margaret', questionnaire: 'mobility', day: -8, values: [6, 1, 2] },
  { patient: 'margaret', questionnaire: 'mobility', day: -3, values: [4, 1, 1, 'Get back into the garden'] },
  { patient: 'margaret', questionnaire: 'checkIn', day: 1 },
  { patient: 'grace', questionnaire: 'mobility', day: -7, values: [7, 2, 3] },
  { patient: 'grace', questionnaire: 'mobility', day: -0.1, values: [5, 1, 2, 'Stand for long enough to cook a meal'] },
  { patient: 'harold', questionnaire: 'homeSupport', day: 2 },
];

async function seedAssignment({ clinicians, clock, now, patients }, questionnaireId, { day, patient: key, values }) {
  const patient = patients[key];
  const dueAt = addMilliseconds(now, day * DAY_MS);

  clock.setTime(addMilliseconds(dueAt, -3 * DAY_MS));

  const { id, questions } = await clinicians.amara.strictApi.post(`/patients/${patient.id}/questionnaire-assignments`, {
    dueAt: dueAt.toISOString(),
    questionnaireId,
  });

  if (values) {
    clock.setTime(dueAt);
    await patient.strictApi.post(`/questionnaire-assignments/${id}/submit`, {
      answers: Object.fromEntries(values.map((value, index) => [questions[index].id, value])),
    });
  }
  if (values && day <= -1) {
    clock.advanceTime(2 * HOUR_MS);
    await clinicians.amara.strictApi.post(`/questionnaire-assignments/${id}/mark-read`);
  }
}

export async function seedQuestionnaires(sample) {
  const questionnaireIds = {};

  sample.clock.setTime(addMilliseconds(sample.now, -60 * DAY_MS));
  for (const [key, content] of Object.entries(QUESTIONNAIRES)) {
    const body = { ...content, teamId: sample.team.id };

    questionnaireIds[key] = (await sample.clinicians.amara.strictApi.post('/questionnaires', body)).id;
  }
  for (const assignment of ASSIGNMENTS) {
    await seedAssignment(sample, questionnaireIds[assignment.questionnaire], assignment);
  }
}
