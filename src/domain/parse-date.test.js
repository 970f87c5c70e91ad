import fc from 'fast-check';

import { parseDate } from './parse-date';

test.each([
  '2/3/1949',
  '02-03-1949',
  '02.3.1949',
  ' 2 March 1949 ',
  '2nd of march, 1949',
  '02-Mar-1949',
  'March 2nd 1949',
  '1949-03-02',
  '02031949',
])('reads %j as 2 March 1949', (text) => {
  expect(parseDate(text)).toEqual({ date: '1949-03-02' });
});

test.each([
  ['2/3/49', 'yearIncomplete'],
  ['31/2/1949', 'dateInvalid'],
  ['3/25/1949', 'dateInvalid'],
  ['999 000 0018', 'dateInvalid'],
  ['', 'dateInvalid'],
])('refuses %j as %s', (text, error) => {
  expect(parseDate(text)).toEqual({ error });
});

test('reads any numeric date day first', () => {
  const date = fc.date({ max: new Date('2030-01-01'), min: new Date('1900-01-01'), noInvalidDate: true });
  const property = fc.property(date, fc.constantFrom('/', '-', '.', ' '), (value, separator) => {
    const text = [value.getUTCDate(), value.getUTCMonth() + 1, value.getUTCFullYear()].join(separator);

    expect(parseDate(text)).toEqual({ date: value.toISOString().slice(0, 10) });
  });

  fc.assert(property, { seed: 20_270_111 });
});
