import * as v from 'valibot';

import { buildNewMeasureSchema, buildThresholdValues } from './measure-schema';

const SCHEMA = buildNewMeasureSchema([
  { decimalPlaces: 0, diastolicMaxValue: 160, diastolicMinValue: 30, maxValue: 260, minValue: 60, type: 'bp' },
  { decimalPlaces: 0, maxValue: 10, minValue: 0, type: 'pain' },
  { decimalPlaces: 1, maxValue: 35, minValue: 1, type: 'glucose' },
  { decimalPlaces: 2, type: 'custom' },
]);
const CUSTOM_VALUES = { label: 'Peak flow', maxValue: '900', minValue: '50', type: 'custom', unit: 'L/min' };

function parseValues(values) {
  const defaults = { frequency: 'daily', label: '', maxValue: '', minValue: '', unit: '', ...buildThresholdValues({}) };

  return v.safeParse(SCHEMA, { ...defaults, ...values });
}

test('outputs only the fields of the chosen type', () => {
  expect(parseValues({ diastolicHighAlert: '100', lowAlert: ' 2,8 ', type: 'glucose' }).output).toEqual({
    frequency: 'daily',
    highAlert: null,
    lowAlert: 2.8,
    type: 'glucose',
  });
});

test('keeps a threshold of 0 distinct from "No alert"', () => {
  const values = buildThresholdValues({ highAlert: 0, lowAlert: null });

  expect(parseValues({ ...values, type: 'pain' }).output).toMatchObject({ highAlert: 0, lowAlert: null });
});

test.each([
  [{ type: null }, 'type', 'Choose a measure'],
  [{ diastolicLowAlert: '', type: 'bp' }, 'diastolicLowAlert', 'Enter a value or choose No alert'],
  [{ diastolicHighAlert: '161', type: 'bp' }, 'diastolicHighAlert', 'Enter a number from 30 to 160'],
  [{ highAlert: '90', lowAlert: '90', type: 'bp' }, 'lowAlert', 'The low alert must be below the high alert'],
  [{ highAlert: '7.5', type: 'pain' }, 'highAlert', 'Enter a whole number'],
  [{ ...CUSTOM_VALUES, maxValue: '50' }, 'maxValue', 'The highest value must be above the lowest'],
  [{ ...CUSTOM_VALUES, lowAlert: '40' }, 'lowAlert', 'Enter a number from 50 to 900'],
  [{ ...CUSTOM_VALUES, unit: ' ' }, 'unit', 'Enter a unit'],
])('refuses %j at %s', (values, name, message) => {
  expect(v.flatten(parseValues(values).issues).nested).toEqual({ [name]: [message] });
});
