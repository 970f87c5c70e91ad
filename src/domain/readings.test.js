import { computeFlag, formatReadingWithUnit, isLargeWeightChange } from './readings';

test.each([
  [160, 80, 'none'],
  [161, 80, 'high'],
  [90, 60, 'none'],
  [89, 60, 'low'],
  [140, 101, 'high'],
  [170, 49, 'high'],
])('flags %i/%i as %s', (value1, value2, expected) => {
  const thresholds = { diastolicHighAlert: 100, diastolicLowAlert: 50, highAlert: 160, lowAlert: 90 };

  expect(computeFlag({ value1, value2 }, thresholds)).toBe(expected);
});

test('treats 0 as a threshold and null as none', () => {
  expect(computeFlag({ value1: 1 }, { highAlert: 0 })).toBe('high');
  expect(computeFlag({ value1: 1 }, { highAlert: null })).toBe('none');
});

test.each([
  [{ value1: 172, value2: 95 }, { decimalPlaces: 0, type: 'bp', unit: 'mmHg' }, '172/95 mmHg'],
  [{ value1: 72 }, { decimalPlaces: 1, type: 'weight', unit: 'kg' }, '72.0 kg'],
  [{ value1: 0, value2: null }, { decimalPlaces: 0, type: 'pain', unit: 'out of 10' }, '0 out of 10'],
  [{ value1: 96 }, { decimalPlaces: 0, type: 'spo2', unit: '%' }, '96%'],
  [{ value1: 430 }, { decimalPlaces: 2, type: 'custom', unit: 'L/min' }, '430 L/min'],
])('formats %j', (reading, assignment, expected) => {
  expect(formatReadingWithUnit(reading, assignment)).toBe(expected);
});

test.each([
  [64.4, 59.4, false],
  [77.5, 72.4, true],
  [67.3, 72.4, true],
])('%d kg after %d kg needs confirmation: %s', (weight, previousWeight, expected) => {
  expect(isLargeWeightChange(weight, previousWeight)).toBe(expected);
});
