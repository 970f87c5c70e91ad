import { expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { DAY_MS } from '../../src/time.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const verifyInvitation = ({ code, temporaryPassword }) =>
  server.api.post('/auth/verify-invitation', { code, temporaryPassword });

async function createInvitedPatient(details) {
  const group = await server.createCareGroup();

  return { ...group, ...(await server.invitePatient(group.clinician, details)) };
}

function postPatient(clinician, details) {
  return clinician.api.post('/patients', {
    displayName: 'Wei Lin',
    dob: '1970-04-04',
    email: server.generateEmail(),
    patientIdentifier: server.generateIdentifier(),
    teamId: clinician.teamIds[0],
    ...details,
  });
}

test('emails the code to the patient', async () => {
  const { invitation, user } = await createInvitedPatient();

  expect(server.mailer.listMessagesTo(user.email)[0].text.replaceAll('-', '')).toContain(invitation.code);
});

test('stores neither the code nor the temporary password as text', async () => {
  const { invitation, user } = await createInvitedPatient();
  const { text } = await server.database.queryRow(
    sql`SELECT invitations::text AS text FROM invitations WHERE user_id = ${user.id}`,
  );

  expect(text).not.toMatch(new RegExp(`${invitation.code}|${invitation.temporaryPassword}`));
});

test('normalises the name, email and identifier as typed', async () => {
  const { user } = await createInvitedPatient({
    displayName: '  Siân   Pritchard ',
    email: " Sian.O'x@Example.org ",
    patientIdentifier: '999 999 9999',
  });

  expect(user).toMatchObject({
    displayName: 'Siân Pritchard',
    email: "sian.o'x@example.org",
    patientIdentifier: '9999999999',
  });
});

test.each([
  ['patientIdentifier', '999 000 0019'],
  ['patientIdentifier', '12345'],
  ['email', 'margaret.example.org'],
  ['email', 'a@example.org, b@example.org'],
  ['dob', '2999-01-01'],
  ['dob', '1949-02-31'],
  ['displayName', '   '],
  ['phone', 'ask her son'],
])('refuses %s %j with a message for that field', async (field, value) => {
  const { clinician } = await server.createCareGroup();
  const response = await postPatient(clinician, { [field]: value });

  expect(Object.keys(response.body.fields)).toEqual([field]);
});

test.each([
  ['email', (patient) => patient.email.toUpperCase(), 'email_taken'],
  ['patientIdentifier', (patient) => patient.patientIdentifier, 'identifier_taken'],
])('refuses a duplicate %s', async (field, getValue, expectedCode) => {
  const { clinician, patient } = await server.createCareGroup();

  expect((await postPatient(clinician, { [field]: getValue(patient) })).body.code).toBe(expectedCode);
});

test("refuses a teamId that is not the clinician's", async () => {
  const { clinician } = await server.createCareGroup();

  expect((await postPatient(clinician, { teamId: (await server.createTeam()).id })).status).toBe(404);
});

test('resending invalidates the previous code', async () => {
  const { clinician, invitation, user } = await createInvitedPatient();

  await clinician.strictApi.post(`/users/${user.id}/resend-invitation`);

  expect((await verifyInvitation(invitation)).status).toBe(410);
});

test('resending restarts the 14 days', async () => {
  const { clinician, user } = await createInvitedPatient();

  server.clock.advanceTime(13 * DAY_MS);
  const { invitation } = await clinician.strictApi.post(`/users/${user.id}/resend-invitation`);
  server.clock.advanceTime(13 * DAY_MS);

  expect((await verifyInvitation(invitation)).status).toBe(204);
});

test('refuses to resend to an active patient', async () => {
  const { clinician, patient } = await server.createCareGroup();

  expect((await clinician.api.post(`/users/${patient.id}/resend-invitation`)).status).toBe(409);
});

test('revoking invalidates an open invitation', async () => {
  const { clinician, invitation, user } = await createInvitedPatient();

  await clinician.strictApi.post(`/users/${user.id}/revoke`);

  expect((await verifyInvitation(invitation)).status).toBe(410);
});

test('a revoked patient can be invited again', async () => {
  const { clinician, patient } = await server.createCareGroup();

  await clinician.strictApi.post(`/users/${patient.id}/revoke`);
  const { invitation } = await clinician.strictApi.post(`/users/${patient.id}/resend-invitation`);

  expect((await verifyInvitation(invitation)).status).toBe(204);
});

test('correcting the email invalidates the invitation sent to the previous address', async () => {
  const { clinician, invitation, user } = await createInvitedPatient();

  await clinician.strictApi.patch(`/patients/${user.id}`, { email: server.generateEmail() });

  expect((await verifyInvitation(invitation)).status).toBe(410);
});

test.each([
  ['mary.o’neill@example.org', "mary.o'neill@example.org"],
  ['mailto:link@example.org', 'link@example.org'],
  ['Ann Lee <ann.lee@example.org>', 'ann.lee@example.org'],
  ['\u202ahidden\u200b@example.org\u202c', 'hidden@example.org'],
])('stores the email %j as %j', async (email, expectedEmail) => {
  expect((await createInvitedPatient({ email })).user.email).toBe(expectedEmail);
});

test('ignores the direction marks around a phone number copied from contacts', async () => {
  expect((await createInvitedPatient({ phone: '\u202d07700 900123\u202c' })).user.phone).toBe('07700 900123');
});

test('a retry after a lost response returns the same patient with a valid invitation', async () => {
  const { clinician, user } = await createInvitedPatient();
  const { email, patientIdentifier } = user;

  const { body } = await postPatient(clinician, { email, isRetry: true, patientIdentifier });

  expect(body.user.id).toBe(user.id);
  expect((await verifyInvitation(body.invitation)).status).toBe(204);
});

test('a retry with other details is a conflict', async () => {
  const { clinician, user } = await createInvitedPatient();

  expect((await postPatient(clinician, { email: user.email, isRetry: true })).status).toBe(409);
});

test("a retry does not reissue the invitation of another team's patient", async () => {
  const { email, patientIdentifier } = (await createInvitedPatient()).user;
  const { clinician } = await server.createCareGroup();

  expect((await postPatient(clinician, { email, isRetry: true, patientIdentifier })).status).toBe(409);
});
