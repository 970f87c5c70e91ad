import * as v from 'valibot';

import { MEASURE_TYPES } from '../../server/src/monitoring/measure-types';
import { buildReadingSchema } from './reading-schema';

const NOW = Date.parse('2027-03-10T08:05Z');
const CUSTOM_RANGE = { maxValue: 5_000, minValue: -10 };

function parseForm(type, fields) {
  const schema = buildReadingSchema({ ...CUSTOM_RANGE, ...MEASURE_TYPES[type], type }, () => NOW);
  const { issues, output } = v.safeParse(schema, { isNow: true, note: '', takenAt: null, value2: '', ...fields });

  return { errors: issues && v.flatten(issues).nested, output };
}

test.each([
  ['weight', '72,4', 72.4],
  ['weight', ' 72.4 ', 72.4],
  ['glucose', '2,8', 2.8],
  ['pain', '0', 0],
  ['spo2', '100', 100],
  ['temperature', '33', 33],
  ['custom', '-2.25', -2.25],
])('accepts %s "%s"', (type, value1, expected) => {
  expect(parseForm(type, { value1 })).toEqual({ output: { isNow: true, note: null, takenAt: null, value1: expected } });
});

test.each([
  ['weight', '12st', 'Use digits only'],
  ['weight', '1e2', 'Use digits only'],
  ['weight', '7,2,5', 'only one decimal point'],
  ['weight', '72.45', 'one digit after the decimal point'],
  ['pain', '', 'Enter a number'],
  ['pain', '3.5', 'whole number'],
  ['custom', '1,200', 'two different numbers'],
  ['weight', '19.9', 'from 20 to 350'],
  ['pain', '11', 'from 0 to 10'],
  ['spo2', '49', 'from 50 to 100'],
  ['glucose', '35.1', 'from 1 to 35'],
  ['temperature', '98.6', 'If this reading is correct, contact your healthcare provider or emergency services'],
])('refuses %s "%s"', (type, value1, message) => {
  expect(parseForm(type, { value1 }).errors).toEqual({ value1: [expect.stringContaining(message)] });
});

test.each([
  ['260', '160'],
  ['60', '30'],
])('accepts blood pressure %s/%s', (value1, value2) => {
  expect(parseForm('bp', { value1, value2 }).errors).toBeUndefined();
});

test.each([
  ['261', '100', 'value1', 'from 60 to 260'],
  ['120', '29', 'value2', 'from 30 to 160'],
  ['120', '', 'value2', 'Enter a number'],
  ['100', '100', 'value2', 'lower than the top number'],
  ['120', '130', 'value2', 'lower than the top number'],
])('refuses blood pressure %s/%s', (value1, value2, field, message) => {
  expect(parseForm('bp', { value1, value2 }).errors).toEqual({ [field]: [expect.stringContaining(message)] });
});

test.each([
  [new Date(NOW), undefined],
  [new Date(NOW + 1), { takenAt: ['The time cannot be in the future'] }],
  [new Date('0027-03-10T08:05Z'), { takenAt: ['Check the year'] }],
  [null, { takenAt: ['Choose a date and time'] }],
])('checks the chosen time %p', (takenAt, expectedErrors) => {
  expect(parseForm('pain', { isNow: false, takenAt, value1: '3' }).errors).toEqual(expectedErrors);
});

test('refuses a note over 1,000 characters', () => {
  expect(parseForm('pain', { note: 'a'.repeat(1_001), value1: '3' }).errors).toEqual({
    note: ['Use 1,000 characters or fewer'],
  });
});
