/** Stands for the JSON number 1e999, which parses as Infinity and which `JSON.stringify` cannot write. */
export const OVERFLOWING_NUMBER = 'OVERFLOWING_NUMBER';

const WRONG_TYPES = [
  undefined,
  null,
  true,
  0,
  '1',
  [],
  [null],
  [[]],
  {},
  { toString: 1 },
  JSON.parse('{"__proto__":{}}'),
];

const NUMBERS = [
  0,
  -1,
  0.1 + 0.2,
  5e-324,
  1e-7,
  2 ** 31,
  2 ** 53,
  1e21,
  Number.MAX_VALUE,
  -Number.MAX_VALUE,
  OVERFLOWING_NUMBER,
];

const TEXTS = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud800',
  'a\udc00',
  '\u200b',
  '\ufeff',
  '\u202e\u{1f600}\u0301',
  'a\r\nBcc: b@example.org',
  "'; --",
  '%_\\',
  '{"a",NULL}',
  '__proto__',
  'constructor',
];

const DATES = [
  '0000-01-01',
  '0001-01-01',
  '1000-01-01',
  '2000-01-01',
  '2027-02-29',
  '2027-13-01',
  '2999-12-31',
  '9999-12-31',
];

const INSTANTS = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  '1000-01-01T00:00:00+23:59',
  '2016-12-31T23:59:60Z',
  '2020-01-01 09:00:00Z',
  '2020-01-01t09:00:00z',
  '2020-01-01T09:00:00',
  '2020-01-01T09:00:00+01',
  '2020-01-01T09:00:00+0100',
  '2020-01-01T09:00:00+23:59',
  '2020-01-01T24:00:00Z',
  `2020-01-01T09:00:00.${'9'.repeat(200)}Z`,
  '2999-12-31T23:59:59-23:59',
  'infinity',
];

const IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', 'undefined'];

const CURSOR_PARTS = ['', 'x', '\u0000', '\ud800', -1, 0.5, 1e300, null, {}, IDS[0], INSTANTS[0], '2027-02-29'];

const encodeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** Cursors of every key length that a list uses, so that some pass the length check and reach the query. */
const CURSORS = [1, 2, 3].flatMap((length) => CURSOR_PARTS.map((part) => encodeCursor(Array(length).fill(part))));

function listTypedValues({ isId, path, schema }, validValue) {
  const { format, maximum = 0, maxItems = 1000, maxLength = 1000, minimum = 0, type } = schema;

  if (isId) {
    return [...IDS, validValue?.toUpperCase()];
  }
  if (path.at(-1) === 'cursor') {
    return CURSORS;
  }
  if (format) {
    return format === 'date' ? DATES : INSTANTS;
  }
  if (type === 'string') {
    return (
      schema.enum ?? [
        ...TEXTS,
        'W'.repeat(maxLength),
        'W'.repeat(maxLength + 1),
        '\u{1f600}'.repeat(Math.min(maxLength, 1000)),
      ]
    );
  }
  if (type === 'array') {
    return [0, maxItems, maxItems + 1].map((length) => Array(length).fill(validValue?.[0] ?? 'a'));
  }
  if (type === 'object') {
    return TEXTS.map((key) => ({ ...validValue, [key]: 1 }));
  }
  return type === 'boolean' ? [true, false] : [...NUMBERS, minimum, minimum - 1, maximum, maximum + 1];
}

const encodeUrlValue = (value) => (typeof value === 'string' ? encodeURIComponent(value.toWellFormed()) : value);

/** `typedValues` resemble what the input accepts, so that many of them pass validation and reach the handler. */
export function listHostileValues(input, validValue) {
  const typedValues = listTypedValues(input, validValue);

  if (input.path[0] === 'body') {
    return { otherValues: [...WRONG_TYPES, ...TEXTS, ...NUMBERS], typedValues };
  }

  const repeatedValue = [validValue ?? 1, validValue ?? 2];

  return {
    otherValues: ['%00', '%', '%ED%A0%80', '%FF', '%20', 'null', '1e999', '-1', 'W'.repeat(3000), repeatedValue],
    typedValues: typedValues.map(encodeUrlValue),
  };
}
