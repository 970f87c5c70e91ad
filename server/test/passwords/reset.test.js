import { expect, onTestFinished, test, vi } from 'vitest';

import { HOUR_MS } from '../../src/time.js';
import { updateUser } from '../../src/users/queries.js';
import {
  getAccessStatus,
  listResetCodes,
  NEW_PASSWORD,
  postReset,
  postSignIn,
  requestResetCode,
} from '../support/accounts.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

async function createReset() {
  const group = await server.createCareGroup();

  return { ...group, code: await requestResetCode(server, group.patient) };
}

test('the emailed code replaces the password', async () => {
  const { code, patient } = await createReset();

  await postReset(server, patient, code);

  expect((await postSignIn(server, patient)).status).toBe(401);
  expect((await postSignIn(server, { ...patient, password: NEW_PASSWORD })).status).toBe(200);
});

test('a request alone leaves the password unchanged', async () => {
  const { patient } = await createReset();

  expect((await postSignIn(server, patient)).status).toBe(200);
});

test('email and code entry ignore case and spaces', async () => {
  const { code, patient } = await createReset();
  const typedCode = ` ${code.toLowerCase().replace('-', ' ')} `;

  expect((await postReset(server, { email: ` ${patient.email.toUpperCase()}` }, typedCode)).status).toBe(204);
});

test('a reset ends every login and closes its socket', async () => {
  const { code, patient } = await createReset();
  const socket = await openAuthenticatedSocket(server, patient);

  await postReset(server, patient, code);
  await socket.waitForClose();

  expect(await getAccessStatus(server, patient)).toBe(401);
});

test('one of two parallel uses of a code succeeds', async () => {
  const { code, patient } = await createReset();
  const responses = await Promise.all([postReset(server, patient, code), postReset(server, patient, code)]);

  expect(responses.map(({ status }) => status).toSorted()).toEqual([204, 422]);
});

test('a code is valid in the last millisecond of its 60 minutes', async () => {
  server.clock.setTime('2027-03-01T09:00:00Z');

  const { code, patient } = await createReset();

  server.clock.advanceTime(HOUR_MS - 1);
  await server.runJobs();

  expect((await postReset(server, patient, code)).status).toBe(204);
});

test.each([
  ['60 minutes', () => server.clock.advanceTime(HOUR_MS)],
  ['its use', ({ code, patient }) => postReset(server, patient, code)],
  ['a newer code', ({ patient }) => requestResetCode(server, patient)],
  ['revocation', ({ clinician, patient }) => clinician.strictApi.post(`/users/${patient.id}/revoke`)],
  [
    'a password change',
    ({ patient: { password, strictApi } }) =>
      strictApi.post('/users/current/change-password', { currentPassword: password, newPassword: 'other-password-1' }),
  ],
])('a code is refused after %s', async (_name, invalidate) => {
  const reset = await createReset();

  await invalidate(reset);

  expect((await postReset(server, reset.patient, reset.code)).body.code).toBe('reset_code_incorrect');
});

test('a code that was sent to a previous email address is refused', async () => {
  const { code, patient } = await createReset();
  const updatedPatient = await updateUser(server.database, patient.id, { email: server.generateEmail() });

  expect((await postReset(server, updatedPatient, code)).status).toBe(422);
});

test("another user's code and an unknown email get the same refusal", async () => {
  const { clinician, code } = await createReset();
  const { body } = await postReset(server, clinician, code);

  expect(await postReset(server, { email: 'nobody@example.org' }, code)).toMatchObject({ body, status: 422 });
});

test('a weak password is refused without consuming the code', async () => {
  const { code, patient } = await createReset();
  const response = await server.api.post('/auth/reset-password', { code, email: patient.email, newPassword: 'short1' });

  expect(response.body.fields).toHaveProperty('newPassword');
  expect((await postReset(server, patient, code)).status).toBe(204);
});

test('an unknown, invited or revoked email gets 204 and no code', async () => {
  const { clinician, patient } = await server.createCareGroup();
  const { user: invitee } = await server.invitePatient(clinician);

  await clinician.strictApi.post(`/users/${patient.id}/revoke`);

  const users = [{ email: 'nobody@example.org' }, invitee, patient];
  const responses = await Promise.all(users.map(({ email }) => server.api.post('/auth/forgot-password', { email })));

  // An email to any of them would arrive before this later one.
  await requestResetCode(server, clinician);

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect(users.flatMap((user) => listResetCodes(server, user))).toEqual([]);
});

test.each([
  ['fails', () => Promise.reject(new Error('connection refused'))],
  ['never answers', () => new Promise(() => {})],
])('the response is the same when the SMTP server %s', async (_name, sendMail) => {
  const { patient } = await server.createCareGroup();
  const sendMailSpy = vi.spyOn(server.mailer, 'sendMail').mockImplementation(sendMail);

  onTestFinished(() => sendMailSpy.mockRestore());

  expect((await server.api.post('/auth/forgot-password', { email: patient.email })).status).toBe(204);
  await expect.poll(() => sendMailSpy, { timeout: 15_000 }).toHaveBeenCalled();
});
