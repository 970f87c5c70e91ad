import { parseAnswers } from './answer-schema';

const buildQuestion = (fields) => ({ decimalPlaces: 2, id: 'first', kind: 'number', required: true, ...fields });
const parseAnswer = (fields, value) => parseAnswers([buildQuestion(fields)], { first: value });

test.each([
  ['an untouched scale', 'scale', undefined],
  ['whitespace', 'text', ' \n'],
  ['an empty selection', 'multi_choice', []],
  ['a cleared number', 'number', ''],
])('%s does not answer a required question', (_description, kind, value) => {
  expect(parseAnswer({ kind }, value).errors).toEqual({ first: 'Answer this question before you submit' });
});

test.each([
  ['scale', 0],
  ['single_choice', 0],
  ['number', '0'],
])('0 answers a required %s', (kind, value) => {
  expect(parseAnswer({ kind }, value)).toEqual({ answers: { first: 0 }, errors: {} });
});

test('an optional question that is left blank is omitted', () => {
  expect(parseAnswer({ required: false }, ' ')).toEqual({ answers: {}, errors: {} });
});

test('each number is checked against its own maximum', () => {
  const questions = [
    buildQuestion({ max: 5 }),
    buildQuestion({ id: 'second', required: false }),
    buildQuestion({ id: 'third', max: 100 }),
  ];

  expect(parseAnswers(questions, { first: '7', third: '50' }).errors).toEqual({ first: 'Enter 5 or less' });
});

test.each([
  [' 2,8 ', 2, 2.8],
  ['10,000', 0, 10_000],
  [7.5, 2, 7.5],
])('reads %p with %i decimal places as %p', (value, decimalPlaces, expectedAnswer) => {
  expect(parseAnswer({ decimalPlaces }, value).answers.first).toBe(expectedAnswer);
});

test.each([
  ['15 mins', /digits only/],
  ['1,200', /two different numbers/],
  ['99999999', /1000000 or less/],
])('refuses %p and names the cause', (value, expectedMessage) => {
  expect(parseAnswer({}, value).errors.first).toMatch(expectedMessage);
});
