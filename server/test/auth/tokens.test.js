import { beforeEach, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { buildActivation, getAccessStatus, postRefresh, signIn } from '../support/accounts.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

beforeEach(() => server.clock.setTime('2027-03-01T09:00:00Z'));

async function startSession(role = 'patient') {
  const group = await server.createCareGroup();

  return { ...group, session: await signIn(server, group[role]) };
}

const refreshSession = ({ refreshToken }) => server.strictApi.post('/auth/refresh', { refreshToken });
const postSignOut = ({ refreshToken }) => server.api.post('/auth/sign-out', { refreshToken });

test('an access token lasts 15 minutes', async () => {
  const { session } = await startSession();

  server.clock.advanceTime(15 * MINUTE_MS - 1);
  expect(await getAccessStatus(server, session)).toBe(200);
  server.clock.advanceTime(1);
  expect(await getAccessStatus(server, session)).toBe(401);
});

test.each([
  ['patient', 30 * DAY_MS],
  ['clinician', 12 * HOUR_MS],
])("a %s's refresh token lasts %i ms", async (role, lifetimeMs) => {
  const { session } = await startSession(role);

  server.clock.advanceTime(lifetimeMs - 1);
  expect((await postRefresh(server, session)).status).toBe(200);
  server.clock.advanceTime(1);
  expect((await postRefresh(server, session)).status).toBe(401);
});

test('a refresh returns a new token with a full lifetime', async () => {
  const { session } = await startSession();

  server.clock.advanceTime(29 * DAY_MS);

  const nextSession = await refreshSession(session);

  server.clock.advanceTime(29 * DAY_MS);
  await server.runJobs();

  expect(nextSession.refreshToken).not.toBe(session.refreshToken);
  expect((await postRefresh(server, nextSession)).status).toBe(200);
});

test('a refresh token stays valid until its successor is used', async () => {
  const { session } = await startSession();

  await refreshSession(session);

  expect((await postRefresh(server, await refreshSession(session))).status).toBe(200);
});

test('use of an older refresh token ends that login alone', async () => {
  const { patient, session } = await startSession();
  const latestSession = await refreshSession(await refreshSession(session));

  expect((await postRefresh(server, session)).status).toBe(401);
  expect(await getAccessStatus(server, latestSession)).toBe(401);
  expect((await postRefresh(server, latestSession)).status).toBe(401);
  expect(await getAccessStatus(server, patient)).toBe(200);
});

test('parallel refreshes with one token all succeed', async () => {
  const { session } = await startSession();
  const responses = await Promise.all([1, 2, 3].map(() => postRefresh(server, session)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('neither token works in place of the other', async () => {
  const { session } = await startSession();

  expect(await getAccessStatus(server, { accessToken: session.refreshToken })).toBe(401);
  expect((await postRefresh(server, { refreshToken: session.accessToken })).status).toBe(401);
});

test('a refresh without a token is refused', async () => {
  expect((await postRefresh(server, {})).body.code).toBe('refresh_refused');
});

test('sign-out ends that login alone', async () => {
  const { patient, session } = await startSession();

  await postSignOut(session);

  expect(await getAccessStatus(server, session)).toBe(401);
  expect((await postRefresh(server, session)).status).toBe(401);
  expect(await getAccessStatus(server, patient)).toBe(200);
});

test("sign-out closes the login's socket", async () => {
  const { session } = await startSession();
  const socket = await openAuthenticatedSocket(server, session);

  await postSignOut(session);

  expect(await socket.waitForClose()).toBeGreaterThanOrEqual(4000);
});

test('a repeated sign-out succeeds', async () => {
  const { session } = await startSession();

  await postSignOut(session);

  expect((await postSignOut(session)).status).toBe(204);
});

test('revocation refuses the next request and the next refresh', async () => {
  const { clinician, patient, session } = await startSession();

  await clinician.strictApi.post(`/users/${patient.id}/revoke`);

  expect(await getAccessStatus(server, session)).toBe(401);
  expect((await postRefresh(server, session)).status).toBe(401);
});

test('tokens from before a revocation stay refused after a new activation', async () => {
  const { clinician, patient, session } = await startSession();

  await clinician.strictApi.post(`/users/${patient.id}/revoke`);

  const { invitation } = await clinician.strictApi.post(`/users/${patient.id}/resend-invitation`);

  await server.strictApi.post('/auth/activate', buildActivation(invitation));

  expect((await postRefresh(server, session)).status).toBe(401);
});
