import fc from 'fast-check';

import { parseNumber } from './parse-number';

const SEED = 20_270_111;

test.each([
  ['72,4', 1, 72.4],
  [' 72.4 ', 1, 72.4],
  ['2,8', 1, 2.8],
  ['72.40', 1, 72.4],
  ['72.', 1, 72],
  ['.5', 1, 0.5],
  ['0', 0, 0],
  ['120.0', 0, 120],
  ['10,000', 0, 10_000],
  ['10 000', 0, 10_000],
  ['1,200.5', 2, 1_200.5],
  ['−1,5', 2, -1.5],
])('reads %j with %i decimal places as %d', (text, decimalPlaces, value) => {
  expect(parseNumber(text, decimalPlaces)).toEqual({ value });
});

test.each([
  ['', 0, 'empty'],
  ['  ', 0, 'empty'],
  ['12st', 1, 'notANumber'],
  ['1e2', 1, 'notANumber'],
  ['0x10', 0, 'notANumber'],
  ['7 2', 1, 'notANumber'],
  ['7,2,5', 1, 'manySeparators'],
  ['1,200', 2, 'ambiguous'],
  ['10.000', 0, 'ambiguous'],
  ['72.45', 1, 'tooManyDecimals'],
  ['1.200', 2, 'tooManyDecimals'],
  ['7,5', 0, 'notInteger'],
])('refuses %j with %i decimal places as %s', (text, decimalPlaces, error) => {
  expect(parseNumber(text, decimalPlaces)).toEqual({ error });
});

test('reads any number with two decimal places the same with a point or a comma', () => {
  const property = fc.property(fc.nat(10_000_000), fc.constantFrom('.', ','), (hundredths, separator) => {
    const text = (hundredths / 100).toFixed(2).replace('.', separator);

    expect(parseNumber(text, 2)).toEqual({ value: hundredths / 100 });
  });

  fc.assert(property, { seed: SEED });
});

test('returns a finite value or an error for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,- e') });
  const property = fc.property(text, fc.nat(2), (input, decimalPlaces) => {
    const { error, value } = parseNumber(input, decimalPlaces);

    expect(Number.isFinite(value)).toBe(error === undefined);
  });

  fc.assert(property, { seed: SEED });
});
