import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFixtures } from '../support/operations/fixtures.js';
import {
  buildRequest,
  callOperation,
  CONTRACT,
  findOperation,
  OPERATIONS,
  sendRequest,
} from '../support/operations/index.js';
import { getBodySchema, listInputs, replaceInput } from '../support/operations/inputs.js';
import { setUpTestServer } from '../support/test-server.js';
import { listHostileValues, OVERFLOWING_NUMBER } from './hostile-values.js';

// For a deeper search: PROPERTY_SEED=1 PROPERTY_RUNS_PER_INPUT=60 npx vitest run test/contract --testTimeout=300000
const SEED = Number(process.env.PROPERTY_SEED ?? 2027);
const RUNS_PER_INPUT = Number(process.env.PROPERTY_RUNS_PER_INPUT ?? 2);

// One patient's stored value must not break a list for the whole team.
const TEAM_LISTS = OPERATIONS.filter(({ listedId }) => listedId);

const server = setUpTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '1000000' } });
const ajv = addFormats(new Ajv({ strict: false, strictNumbers: true, validateSchema: false }));

const compileSchema = (schema) => ajv.compile({ ...schema, components: CONTRACT.components });

/** Puts one hostile value into the valid `request`. `valueIndex` wraps around. */
function mutateRequest(operation, request, { inputIndex, isTyped, valueIndex }) {
  const input = listInputs(operation, request.body)[inputIndex];
  const validValue = input.path.reduce((parent, key) => parent?.[key], request);
  const { otherValues, typedValues } = listHostileValues(input, validValue);
  const values = isTyped ? typedValues : otherValues;
  const value = values[valueIndex % values.length];
  const mutatedRequest = replaceInput(request, input.path, value);
  const description = `${input.path.join('.')} = ${JSON.stringify(value)?.slice(0, 100)}`;

  if (!getBodySchema(operation)) {
    return { description, request: mutatedRequest };
  }

  const body = JSON.stringify(mutatedRequest.body ?? null).replace(`"${OVERFLOWING_NUMBER}"`, '1e999');

  return { description, request: { ...mutatedRequest, body, headers: { 'Content-Type': 'application/json' } } };
}

// The API client checks each JSON response, a refusal included, against openapi.yaml.
test.each(OPERATIONS.filter((operation) => operation.allowed && listInputs(operation).length > 0))(
  '$operationId never fails on a hostile value, and refuses a body outside its schema',
  async (operation) => {
    const bodySchema = getBodySchema(operation);
    const isValidBody = bodySchema && compileSchema(bodySchema);
    const inputCount = listInputs(operation, operation.body).length;
    const mutationArbitrary = fc.record({
      inputIndex: fc.nat(inputCount - 1),
      isTyped: fc.constantFrom(true, true, false),
      valueIndex: fc.nat(),
    });
    let fixtures = createFixtures(server);
    const presets = { admin: await fixtures.get('admin'), team: await fixtures.get('team') };

    async function checkMutation(mutation) {
      const { description, request } = mutateRequest(operation, await buildRequest(fixtures, operation), mutation);
      const { ok, status, type } = await sendRequest(await fixtures.get(operation.allowed[0]), operation, request);

      // A stored change would make later requests stop at a conflict.
      if (ok && operation.method !== 'get') {
        fixtures = createFixtures(server, presets);
      }
      expect(status, description).toBeLessThan(500);
      if (!ok || (isValidBody && !isValidBody(JSON.parse(request.body)))) {
        expect({ ok, type }, description).toEqual({ ok: false, type: 'application/json' });
      }
    }

    await fc.assert(fc.asyncProperty(fc.noBias(mutationArbitrary), checkMutation), {
      endOnFailure: true,
      includeErrorInReport: true,
      numRuns: inputCount * RUNS_PER_INPUT,
      seed: SEED + OPERATIONS.indexOf(operation),
    });
    if (operation.method !== 'get') {
      const responses = await Promise.all(TEAM_LISTS.map((list) => callOperation(fixtures, list, 'admin')));

      expect(responses.map(({ status }) => status)).toEqual(TEAM_LISTS.map(() => 200));
    }
  },
);

test.each([
  ['1000-01-01T00:00:00+23:59', 400],
  ['2020-06-01T09:00:00+01:00', 201],
])('a reading taken at %s answers %i', async (takenAt, expectedStatus) => {
  const operation = findOperation('createReading');

  const response = await callOperation(
    createFixtures(server),
    { ...operation, body: { ...operation.body, takenAt } },
    'patient',
  );

  expect(response.status).toBe(expectedStatus);
});

// This operation answers before it queries, so PostgreSQL's own refusal would only reach the error log.
test('a reset request for an email that contains U+0000 is refused', async () => {
  expect((await server.api.post('/auth/forgot-password', { email: 'a\u0000@example.org' })).status).toBe(400);
});
