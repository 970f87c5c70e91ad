import * as v from 'valibot';

import { buildDiaryEntrySchema, buildGoalEntrySchema, goalSchema } from './self-management-schemas';

// 00:30 on 15 June in London.
const getNow = () => Date.parse('2027-06-14T23:30Z');

function parse(schema, input) {
  const { issues, output } = v.safeParse(schema, input);

  return issues ? issues[0].message : output;
}

const parseGoalEntry = (input, { decimalPlaces = 0, storedDate } = {}) =>
  parse(buildGoalEntrySchema({ decimalPlaces }, getNow, storedDate), {
    date: new Date(getNow()),
    value: '1',
    ...input,
  });

const parseDiaryEntry = (input) =>
  parse(buildDiaryEntrySchema(getNow), {
    date: new Date(getNow()),
    otherSymptoms: '',
    severity: 0,
    symptoms: [],
    text: '',
    ...input,
  });

test.each([
  ['10,000', 0, expect.objectContaining({ target: 10_000 })],
  ['2,5', 2, expect.objectContaining({ target: 2.5 })],
  ['1,200', 2, expect.stringContaining('two different numbers')],
  ['2.5', 0, 'Enter a whole number'],
  ['0', 0, 'Enter a number from 1 to 1,000,000'],
  ['', 0, 'Enter the daily target'],
])('target "%s" with %d decimal places', (target, decimalPlaces, expectedResult) => {
  expect(parse(goalSchema, { decimalPlaces, label: 'Walk', target, unit: 'steps' })).toEqual(expectedResult);
});

test('a total of 0 is an entry for the local date', () => {
  expect(parseGoalEntry({ value: '0' })).toEqual({ date: '2027-06-15', value: 0 });
});

test.each([
  [{ value: '' }, 'Enter your total for the day'],
  [{ value: '3000 steps' }, 'Use digits only, without letters or units'],
  [{ date: null }, 'Choose a day'],
  [{ date: new Date(2027, 5, 16) }, 'Choose today or an earlier day'],
  [{ date: new Date(2026, 0, 1) }, 'Choose a day within the last year'],
])('refuses the goal entry %j', (input, expectedMessage) => {
  expect(parseGoalEntry(input)).toBe(expectedMessage);
});

test('an entry older than a year can still be edited', () => {
  expect(parseGoalEntry({ date: new Date(2026, 0, 1) }, { storedDate: '2026-01-01' }).date).toBe('2026-01-01');
});

test('a diary entry joins chosen and typed symptoms', () => {
  expect(parseDiaryEntry({ otherSymptoms: 'Itching, Pain', symptoms: ['Pain'] })).toEqual({
    date: '2027-06-15',
    severity: 0,
    symptoms: ['Pain', 'Itching'],
    text: '',
  });
});

test.each([
  ['no severity', { severity: null }, 'Choose a number from 0 to 10'],
  ['5,001 characters', { text: 'a'.repeat(5_001) }, 'Use 5,000 characters or fewer'],
  ['21 symptoms', { otherSymptoms: 'a,'.repeat(21) }, expect.stringContaining('up to 20 symptoms')],
])('refuses a diary entry with %s', (_name, input, expectedMessage) => {
  expect(parseDiaryEntry(input)).toEqual(expectedMessage);
});
