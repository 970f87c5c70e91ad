import { expect, test } from 'vitest';

import { createFixtures } from '../support/operations/fixtures.js';
import { buildRequest, OPERATIONS, sendRequest } from '../support/operations/index.js';
import { getBodySchema, listParameters } from '../support/operations/inputs.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const JSON_TYPE = { 'Content-Type': 'application/json' };

function listBodyCases(validBody) {
  const body = JSON.stringify(validBody);

  return {
    'truncated JSON': [{ body: body.slice(0, -1), headers: JSON_TYPE }, 400],
    'deeply nested JSON': [{ body: `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, headers: JSON_TYPE }, 400],
    'an extra field': [{ body: { ...validBody, unknownField: 1 } }, 400],
    'a body over the limit': [{ body: body.padEnd(256 * 1024 + 1), headers: JSON_TYPE }, 413],
    'a corrupt compressed body': [{ body, headers: { ...JSON_TYPE, 'Content-Encoding': 'gzip' } }, 400],
    'an unknown charset': [{ body, headers: { 'Content-Type': 'application/json; charset=unknown' } }, 415],
    'a form': [{ body: 'a=1', headers: { 'Content-Type': 'application/x-www-form-urlencoded' } }, 415],
    'a multipart body': [{ body, headers: { 'Content-Type': 'multipart/form-data' } }, 415],
    'a malformed content type': [{ body, headers: { 'Content-Type': ';;/=' } }, 415],
  };
}

const PDF_CASES = {
  'a file that is not a PDF': [{ body: Buffer.from('MZ') }, 422],
  'a file over the limit': [{ body: Buffer.alloc(11 * 1024 * 1024, '%PDF-') }, 413],
  'JSON in place of a file': [{ body: {}, headers: JSON_TYPE }, 422],
};

function listQueryCases(operation, query) {
  const names = listParameters(operation)
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => name);

  return Object.fromEntries([
    ['an unknown query parameter', [{ query: { ...query, unknownParameter: 1 } }, 400]],
    ...names.map((name) => [`a repeated ${name}`, [{ query: { ...query, [name]: [query[name] ?? 1, 2] } }, 400]]),
    ...names.map((name) => [`a nested ${name}`, [{ query: { ...query, [`${name}[a]`]: 1 } }, 400]]),
    ...(names.includes('cursor') ? [['a tampered cursor', [{ query: { ...query, cursor: 'WyJ4' } }, 400]]] : []),
  ]);
}

test.each(OPERATIONS.filter(({ allowed }) => allowed))(
  '$operationId refuses a malformed request with the error JSON',
  async (operation) => {
    const fixtures = createFixtures(server);
    const request = await buildRequest(fixtures, operation);
    const caller = await fixtures.get(operation.allowed[0]);
    const cases = Object.entries({
      ...listQueryCases(operation, request.query),
      ...(getBodySchema(operation) && listBodyCases(request.body)),
      ...(operation.hasPdfBody && PDF_CASES),
    });

    const results = await Promise.all(
      cases.map(async ([name, [changes]]) => {
        const { status, type } = await sendRequest(caller, operation, { ...request, ...changes });

        return `${name}: ${status} ${type}`;
      }),
    );

    expect(results).toEqual(cases.map(([name, [, status]]) => `${name}: ${status} application/json`));
  },
);

// Without it the validator refuses an instant's colons, and the + and ' that a phone leaves in a search term.
test('every query parameter that holds text or an instant has allowReserved', () => {
  const holdsReservedCharacters = ({ name, schema }) =>
    name !== 'cursor' && (schema.maxLength || schema.$ref?.endsWith('/Instant'));
  const parameters = OPERATIONS.flatMap(listParameters).filter((parameter) => parameter.in === 'query');

  expect(parameters.filter((parameter) => holdsReservedCharacters(parameter) && !parameter.allowReserved)).toEqual([]);
});
