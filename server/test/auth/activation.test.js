import { expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { DAY_MS } from '../../src/time.js';
import { buildActivation, getAccessStatus, NEW_PASSWORD, postSignIn } from '../support/accounts.js';
import { setUpTestServer } from '../support/test-server.js';

const INVALID_MESSAGE = 'Invitation no longer valid – ask your care team to resend';

const server = setUpTestServer();

async function createInvitation() {
  const { clinician } = await server.createCareGroup();

  return { clinician, ...(await server.invitePatient(clinician)) };
}

const postActivation = (invitation, fields) => server.api.post('/auth/activate', buildActivation(invitation, fields));
const postVerification = ({ code, temporaryPassword }) =>
  server.api.post('/auth/verify-invitation', { code, temporaryPassword });

test('activation starts a login and sets the password', async () => {
  const { invitation, user } = await createInvitation();
  const { body: session } = await postActivation(invitation, { newPassword: 'abcdefghi1' });

  expect(await getAccessStatus(server, session)).toBe(200);
  expect((await postSignIn(server, { email: user.email, password: 'abcdefghi1' })).status).toBe(200);
});

test('verification does not consume the invitation', async () => {
  const { invitation } = await createInvitation();

  expect((await postVerification(invitation)).status).toBe(204);
  expect((await postActivation(invitation)).status).toBe(200);
});

test('code entry ignores case, spaces and hyphens', async () => {
  const { invitation } = await createInvitation();
  const code = ` ${invitation.code.slice(0, 4)} – ${invitation.code.slice(4)}-`.toLowerCase();

  expect((await postVerification({ ...invitation, code })).status).toBe(204);
});

test.each([
  ['an unknown code', { code: 'AAAAAAAA' }],
  ['a wrong temporary password', { temporaryPassword: 'AAAAAAAAAAAA' }],
])('%s gets 401', async (_name, fields) => {
  const { invitation } = await createInvitation();

  expect(await postActivation(invitation, fields)).toMatchObject({
    body: { message: 'Check the code and temporary password' },
    status: 401,
  });
});

test.each([
  ['used', ({ invitation }) => postActivation(invitation)],
  ['revoked', ({ clinician, user }) => clinician.strictApi.post(`/users/${user.id}/revoke`)],
  ['resent', ({ clinician, user }) => clinician.strictApi.post(`/users/${user.id}/resend-invitation`)],
  ['expired', () => server.clock.advanceTime(14 * DAY_MS)],
])('an invitation that is %s gets 410 at both steps', async (_name, invalidate) => {
  const fixture = await createInvitation();
  const expectedResponse = { body: { message: INVALID_MESSAGE }, status: 410 };

  await invalidate(fixture);

  expect(await postVerification(fixture.invitation)).toMatchObject(expectedResponse);
  expect(await postActivation(fixture.invitation)).toMatchObject(expectedResponse);
});

test('an invitation is valid in the last millisecond of its 14 days', async () => {
  server.clock.setTime('2027-03-01T09:00:00Z');

  const { invitation } = await createInvitation();

  server.clock.advanceTime(14 * DAY_MS - 1);

  expect((await postActivation(invitation)).status).toBe(200);
});

test.each([
  ['9 characters', { newPassword: 'abcdefgh1' }],
  ['no digit', { newPassword: 'abcdefghijk' }],
  ['6 characters in 11 UTF-16 units', { newPassword: '🙂🙂🙂🙂🙂1' }],
  ['unaccepted terms', { termsAccepted: false }],
])('refuses %s and keeps the invitation', async (_name, fields) => {
  const { invitation } = await createInvitation();

  expect(Object.keys((await postActivation(invitation, fields)).body.fields)).toEqual(Object.keys(fields));
  expect((await postActivation(invitation)).status).toBe(200);
});

test('one of two parallel activations succeeds, and its password is the one stored', async () => {
  const { invitation, user } = await createInvitation();
  const passwords = ['first-password-1', 'second-password-2'];
  const responses = await Promise.all(passwords.map((newPassword) => postActivation(invitation, { newPassword })));
  const statuses = responses.map(({ status }) => status);

  expect(statuses.toSorted()).toEqual([200, 410]);
  expect((await postSignIn(server, { ...user, password: passwords[statuses.indexOf(200)] })).status).toBe(200);
});

test('a patient cannot activate in the clinician view, and the invitation stays valid', async () => {
  const { invitation } = await createInvitation();

  expect((await postActivation(invitation, { useCookie: true })).body.code).toBe('patient_on_web');
  expect((await postActivation(invitation)).status).toBe(200);
});

test('the database holds an argon2id hash and no code, password or token', async () => {
  const { invitation, user } = await createInvitation();
  const { body: session } = await postActivation(invitation);
  const { rowText } = await server.database.queryRow(sql`
    SELECT concat(users, invitations, login_tokens) AS row_text
    FROM users JOIN invitations ON invitations.user_id = users.id JOIN logins ON logins.user_id = users.id
    JOIN login_tokens ON login_id = logins.id WHERE users.id = ${user.id}`);
  const secrets = [
    invitation.code,
    invitation.temporaryPassword,
    NEW_PASSWORD,
    session.accessToken,
    session.refreshToken,
  ];
  const encodedSecrets = secrets.flatMap((secret) => [secret, Buffer.from(secret).toString('hex')]);

  expect(rowText).toContain('$argon2id$');
  expect(encodedSecrets.filter((secret) => rowText.includes(secret))).toEqual([]);
});
