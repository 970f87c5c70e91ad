import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { startLocalServer } from '../../dev/local-server.js';
import { createSignInThrottle } from '../../src/auth/throttle.js';
import { sql } from '../../src/database/sql.js';
import { MINUTE_MS } from '../../src/time.js';
import { buildActivation, NEW_PASSWORD, postReset, postSignIn, requestResetCode } from '../support/accounts.js';
import { setUpTestServer } from '../support/test-server.js';

const WRONG_PASSWORD = 'wrong-password-1';

const server = setUpTestServer({ environment: { TRUST_PROXY: '1' } });

afterEach(async () => {
  vi.useRealTimers();
  await server.database.queryRow(sql`DELETE FROM attempt_counters`);
});

const buildProxyHeader = (address) => ({ 'X-Forwarded-For': address });
const createPatient = async () => server.createPatient(await server.createTeam());

async function sendInParallel(count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, (_value, index) => sendRequest(index)));

  return responses.map(({ status }) => status);
}

function failSignIns(count, { email }, headers) {
  return sendInParallel(count, () => postSignIn(server, { email, password: WRONG_PASSWORD }, headers));
}

/** Counts failures without the cost of a password hash for each. */
async function recordFailures(count, buildAttempt) {
  const throttle = createSignInThrottle(server.database);

  await Promise.all(Array.from({ length: count }, (_value, index) => throttle.countAttempt(buildAttempt(index))));
}

test('the correct password works after 9 failures', async () => {
  const patient = await createPatient();

  await failSignIns(9, patient);

  expect((await postSignIn(server, patient)).status).toBe(200);
});

test('after 10 failures even the correct password is refused, with the time to wait', async () => {
  const patient = await createPatient();

  vi.setSystemTime(Date.now());
  await failSignIns(10, { email: patient.email.toUpperCase() });

  expect(await postSignIn(server, patient)).toMatchObject({
    body: { message: 'Too many attempts. Please try again in 15 minutes.' },
    headers: { 'retry-after': '900' },
    status: 429,
  });
});

test('the limit ends after 15 minutes, however many attempts were refused', async () => {
  const patient = await createPatient();

  await failSignIns(10, patient);
  vi.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await failSignIns(15, patient);
  vi.setSystemTime(Date.now() + 5 * MINUTE_MS);

  expect((await postSignIn(server, patient)).status).toBe(200);
});

test('successful sign-ins do not count', async () => {
  const patient = await createPatient();

  await sendInParallel(10, () => postSignIn(server, patient));

  expect((await postSignIn(server, patient)).status).toBe(200);
});

test('only 10 of 40 parallel guesses are checked', async () => {
  const statuses = await failSignIns(40, await createPatient());

  expect(statuses.filter((status) => status !== 429)).toEqual(Array(10).fill(401));
});

test('an unknown email is throttled like a registered one', async () => {
  const users = [await createPatient(), { email: 'nobody@example.org', password: WRONG_PASSWORD }];

  vi.setSystemTime(Date.now());
  await Promise.all(users.map((user) => failSignIns(10, user)));

  const [knownResponse, unknownResponse] = await Promise.all(users.map((user) => postSignIn(server, user)));

  expect(unknownResponse).toMatchObject({ body: knownResponse.body, status: 429 });
});

test("one address's failures do not keep the account's owner out", async () => {
  const patient = await createPatient();

  await failSignIns(40, patient, buildProxyHeader('192.0.2.1'));

  expect((await postSignIn(server, patient, buildProxyHeader('192.0.2.2'))).status).toBe(200);
});

test('an account is limited to 30 failures from all addresses', async () => {
  const patient = await createPatient();

  await recordFailures(30, (index) => ({ account: patient.email, address: `192.0.2.${index}` }));

  expect((await postSignIn(server, patient, buildProxyHeader('192.0.2.200'))).status).toBe(429);
});

test.each([
  ['192.0.2.1', '192.0.2.1', '192.0.2.2'],
  ['2001:db8::1', '2001:0DB8:0:0:ffff::2', '2001:db8:0:1::1'],
])('100 failures from %s on any accounts limit %s but not %s', async (address, limitedAddress, otherAddress) => {
  const patient = await createPatient();

  await recordFailures(100, (index) => ({ account: `guess${index}@example.org`, address }));

  expect((await postSignIn(server, patient, buildProxyHeader(limitedAddress))).status).toBe(429);
  expect((await postSignIn(server, patient, buildProxyHeader(otherAddress))).status).toBe(200);
});

test('another instance shares the count, and without TRUST_PROXY ignores X-Forwarded-For', async () => {
  const patient = await createPatient();
  const otherServer = await startLocalServer(server.databaseUrl);

  onTestFinished(otherServer.stop);
  await failSignIns(10, patient);

  expect((await postSignIn(otherServer, patient, buildProxyHeader('192.0.2.9'))).status).toBe(429);
});

test('a password reset ends the limit on sign-in', async () => {
  const patient = await createPatient();

  await failSignIns(10, patient);
  await postReset(server, patient, await requestResetCode(server, patient));

  expect((await postSignIn(server, { ...patient, password: NEW_PASSWORD })).status).toBe(200);
});

test('verification and activation share one limit', async () => {
  const { invitation } = await server.invitePatient((await server.createCareGroup()).clinician);
  const guess = { code: invitation.code, temporaryPassword: WRONG_PASSWORD };

  await sendInParallel(10, () => server.api.post('/auth/verify-invitation', guess));

  expect((await server.api.post('/auth/activate', buildActivation(invitation))).status).toBe(429);
});

test('guesses at a reset code are limited', async () => {
  const patient = await createPatient();
  const code = await requestResetCode(server, patient);

  await sendInParallel(10, () => postReset(server, patient, 'AAAA-AAAA'));

  expect((await postReset(server, patient, code)).status).toBe(429);
});

test('one address can request 5 reset emails for an account', async () => {
  const { email } = await createPatient();
  const statuses = await sendInParallel(8, () => server.api.post('/auth/forgot-password', { email }));

  expect(statuses.filter((status) => status === 204)).toHaveLength(5);
});

test('unlocking and changing the password share one limit', async () => {
  const patient = await createPatient();
  const change = { currentPassword: patient.password, newPassword: NEW_PASSWORD };

  await sendInParallel(10, () => patient.api.post('/users/current/verify-password', { password: WRONG_PASSWORD }));

  expect((await patient.api.post('/users/current/change-password', change)).status).toBe(429);
});

test('failed sign-ins do not stop a signed-in phone from unlocking', async () => {
  const patient = await createPatient();

  await failSignIns(10, patient);

  expect((await patient.api.post('/users/current/verify-password', { password: patient.password })).status).toBe(204);
});

test('expired counters are deleted', async () => {
  await failSignIns(1, await createPatient());
  server.clock.advanceTime(15 * MINUTE_MS);
  await server.runJobs();

  expect(await server.database.queryRows(sql`SELECT key FROM attempt_counters`)).toEqual([]);
});
