import * as v from 'valibot';

import { questionnaireSchema, toQuestionnaireValues, toQuestionValues } from './questionnaire-schema';

function parseQuestion(values, scored = true) {
  const questions = [{ ...toQuestionValues(), text: 'Question', ...values }];
  const { issues, output } = v.safeParse(questionnaireSchema, { questions, scored, title: 'Title' });

  return { errorPaths: issues?.map(v.getDotPath), question: output.questions[0] };
}

const OPTIONS_WITHOUT_VALUES = ['Yes', 'No'].map((label) => ({ label, value: '' }));

test('opening and saving a questionnaire changes none of its questions', () => {
  const questions = [
    { kind: 'multi_choice', options: ['Yes', 'No'], optionValues: [2.5, 0], required: false, text: 'A', weight: 0 },
    { hint: 'Help', kind: 'scale', max: 5, min: 1, required: true, text: 'B', weight: -1 },
    { decimalPlaces: 2, kind: 'number', max: 40, min: 0, required: true, text: 'C', unit: 'km', weight: 0.25 },
    { kind: 'text', required: true, text: 'D' },
  ];
  const questionnaire = { questions, scored: true, title: 'Title' };

  expect(v.parse(questionnaireSchema, toQuestionnaireValues(questionnaire))).toMatchObject(questionnaire);
});

test('a scored choice needs a value for every option', () => {
  expect(parseQuestion({ options: OPTIONS_WITHOUT_VALUES }).errorPaths).toEqual([
    'questions.0.options.0.value',
    'questions.0.options.1.value',
  ]);
});

test('an unscored choice needs no values', () => {
  expect(parseQuestion({ options: OPTIONS_WITHOUT_VALUES }, false).errorPaths).toBeUndefined();
});

test('the hidden fields of another kind are neither checked nor sent', () => {
  expect(parseQuestion({ kind: 'text', max: 'many', weight: 'heavy' })).toEqual({
    question: { hint: null, kind: 'text', required: true, text: 'Question' },
  });
});

test('the highest answer must be above the lowest', () => {
  expect(parseQuestion({ kind: 'number', max: '9', min: '10' }).errorPaths).toEqual(['questions.0.max']);
});
