import { expect, test } from 'vitest';

import { createLogger } from '../../src/logger.js';
import { waitUntil } from '../support/instances.js';
import { buildReading, createMonitoredPatient, postReading } from '../support/monitoring.js';
import { setUpTestServer } from '../support/test-server.js';

const logLines = [];
const server = setUpTestServer({ logger: createLogger({ destination: { write: (line) => logLines.push(line) } }) });

const JSON_HEADERS = { 'Content-Type': 'application/json' };

test.each([
  ['no body', undefined, {}],
  ['an empty JSON body', '', JSON_HEADERS],
  ['truncated JSON', '{"value1": 7', JSON_HEADERS],
  ['JSON null', 'null', JSON_HEADERS],
  ['a JSON array', '[]', JSON_HEADERS],
  ['a form', 'value1=72', { 'Content-Type': 'application/x-www-form-urlencoded' }],
  ['plain text', '72', { 'Content-Type': 'text/plain' }],
  ['a malformed content type', '{}', { 'Content-Type': ';;' }],
  ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=koi8-r' }],
  ['a body that is not the gzip it claims', '{}', { ...JSON_HEADERS, 'Content-Encoding': 'gzip' }],
])('refuses %s with the error JSON', async (_name, body, headers) => {
  const { patient } = await server.createCareGroup();

  const response = await patient.api.post(`/patients/${patient.id}/readings`, body, headers);

  expect(response.status).toBeOneOf([400, 415]);
  expect(response.body.code).toBe('request_invalid');
});

test('names the limit when a body is too large', async () => {
  const { assignment, patient } = await createMonitoredPatient(server);

  const response = await postReading(patient, buildReading(assignment, { note: 'a'.repeat(300_000) }));

  expect(response).toMatchObject({ body: { message: expect.stringContaining('256 kB') }, status: 413 });
});

test('does not quote a malformed body, which can hold a password', async () => {
  const response = await server.api.post('/auth/sign-in', '{"password": harbour-light-7}', JSON_HEADERS);

  expect(response.status).toBe(400);
  expect(response.text).not.toContain('harbour');
});

test.each([
  ['/unknown', 404],
  ['/patients/not-an-id/readings', 404],
  ['/patients/%E0%A4%A/readings', 400],
])('answers GET %s with %i', async (path, expectedStatus) => {
  const { clinician } = await server.createCareGroup();

  const response = await fetch(`${server.url}/api/v1${path}`, {
    headers: { Authorization: `Bearer ${clinician.accessToken}` },
  });

  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toHaveProperty('code');
});

test("sends the server's time and forbids caching, also with a refusal", async () => {
  server.clock.setTime('2027-06-14T09:00:00Z');

  const response = await server.api.get('/users/current');

  expect(response.status).toBe(401);
  expect(response.headers).toMatchObject({ 'cache-control': 'no-store', 'server-time': '2027-06-14T09:00:00.000Z' });
});

test('logs the route of a request without its token or search term', async () => {
  const { clinician } = await server.createCareGroup();

  await clinician.strictApi.get('/patients?search=Hughes');
  const line = await waitUntil(() => logLines.find((text) => text.includes('"route":"/patients"')));

  expect(JSON.parse(line)).toMatchObject({ status: 200, userId: clinician.id });
  expect(logLines.join()).not.toMatch(new RegExp(`Hughes|${clinician.accessToken}`));
});
