import { expect, test, vi } from 'vitest';

import { hashPassword } from '../../src/auth/secrets.js';
import { sql } from '../../src/database/sql.js';
import { getAccessStatus, postSignIn, signIn } from '../support/accounts.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function createPatientWithPassword(password) {
  return server.createPatient(await server.createTeam(), { passwordHash: await hashPassword(password) });
}

test('returns the user and a working access token', async () => {
  const { patient } = await server.createCareGroup();
  const session = await signIn(server, patient);

  expect(session.user.id).toBe(patient.id);
  expect(await getAccessStatus(server, session)).toBe(200);
});

test("ignores the email's case and surrounding spaces", async () => {
  const { patient } = await server.createCareGroup();

  expect((await postSignIn(server, { ...patient, email: ` ${patient.email.toUpperCase()} ` })).status).toBe(200);
});

test('never trims the password', async () => {
  const { email } = await createPatientWithPassword(' riverside 2027 ');

  expect((await postSignIn(server, { email, password: 'riverside 2027' })).status).toBe(401);
  expect((await postSignIn(server, { email, password: ' riverside 2027 ' })).status).toBe(200);
});

test('accepts either Unicode form of an accented password', async () => {
  const { email } = await createPatientWithPassword('caf\u00e9-au-lait-1');

  expect((await postSignIn(server, { email, password: 'cafe\u0301-au-lait-1' })).status).toBe(200);
});

test('answers alike for a wrong password and an unknown, invited or revoked email', async () => {
  const { clinician, patient } = await server.createCareGroup();
  const { invitation, user: invitee } = await server.invitePatient(clinician);

  await clinician.strictApi.post(`/users/${patient.id}/revoke`);

  const responses = await Promise.all(
    [
      { ...clinician, password: 'wrong-password-1' },
      { email: 'nobody@example.org', password: patient.password },
      { email: invitee.email, password: invitation.temporaryPassword },
      patient,
    ].map((credentials) => postSignIn(server, credentials)),
  );

  expect(responses.map(({ status }) => status)).toEqual([401, 401, 401, 401]);
  expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
});

test('refuses a password that is changed while it is being checked', async () => {
  const { patient } = await server.createCareGroup();
  const findBlockedQuery = () =>
    server.database.queryRow(
      sql`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  let responsePromise;

  await server.database.runTransaction(async (transaction) => {
    await transaction.queryRow(sql`UPDATE users SET password_hash = 'replaced' WHERE id = ${patient.id}`);
    responsePromise = postSignIn(server, patient);
    await vi.waitUntil(findBlockedQuery, { timeout: 15_000 });
  });

  expect((await responsePromise).status).toBe(401);
});

test.each([
  ['an empty body', {}],
  ['an object as the email', { email: { value: 1 }, password: 'riverside-2027' }],
  ['U+0000 in the email', { email: 'a\0@example.org', password: 'riverside-2027' }],
  ['a password of 201 characters', { email: 'a@example.org', password: '1'.repeat(201) }],
])('answers 400 to %s', async (_name, body) => {
  expect((await server.api.post('/auth/sign-in', body)).status).toBe(400);
});
