import { expect, test } from 'vitest';

import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

async function createTeamWithColleague(columns) {
  const { clinician: admin, patient, team } = await server.createCareGroup();

  return {
    admin,
    colleague: await server.createClinician(team, { displayName: 'James Whitfield', ...columns }),
    patient,
    team,
  };
}

test("an invited clinician activates and sees the team's patients", async () => {
  const { admin, patient, team } = await createTeamWithColleague();
  const details = { displayName: 'Priya Nair', email: server.generateEmail() };
  const { invitation } = await admin.strictApi.post(`/teams/${team.id}/clinicians`, details);

  const { accessToken } = await server.strictApi.post('/auth/activate', {
    code: invitation.code,
    newPassword: 'abcdefghi1',
    temporaryPassword: invitation.temporaryPassword,
    termsAccepted: true,
  });

  const { items } = await server.strictApi.get('/patients', undefined, { Authorization: `Bearer ${accessToken}` });
  expect(items.map(({ id }) => id)).toEqual([patient.id]);
});

test('lists the clinicians of the team by name', async () => {
  const { admin, team } = await createTeamWithColleague();

  const { items } = await admin.strictApi.get(`/teams/${team.id}/clinicians`);

  expect(items.map(({ displayName }) => displayName)).toEqual(['Dr Amara Okafor', 'James Whitfield']);
});

test('a promotion takes effect on the next request', async () => {
  const { admin, colleague, team } = await createTeamWithColleague();

  await admin.strictApi.patch(`/clinicians/${colleague.id}`, { isAdmin: true });

  expect((await colleague.api.get(`/teams/${team.id}/clinicians`)).status).toBe(200);
});

test('refuses to make a patient an admin', async () => {
  const { admin, patient } = await createTeamWithColleague();

  expect((await admin.api.patch(`/clinicians/${patient.id}`, { isAdmin: true })).status).toBe(404);
});

test('refuses to demote the last admin', async () => {
  const { admin } = await createTeamWithColleague();

  expect((await admin.api.patch(`/clinicians/${admin.id}`, { isAdmin: false })).body.code).toBe('last_admin');
});

test('refuses to revoke the last admin', async () => {
  const { admin } = await createTeamWithColleague();

  expect((await admin.api.post(`/users/${admin.id}/revoke`)).body.code).toBe('last_admin');
});

test('keeps one admin when two give up the role at once', async () => {
  const { admin, colleague } = await createTeamWithColleague({ isAdmin: true });

  const responses = await Promise.all(
    [admin, colleague].map((user) => user.api.patch(`/clinicians/${user.id}`, { isAdmin: false })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a clinician who is not an admin cannot revoke a clinician', async () => {
  const { admin, colleague } = await createTeamWithColleague();

  expect((await colleague.api.post(`/users/${admin.id}/revoke`)).status).toBe(403);
});

test("revoking closes the clinician's socket", async () => {
  const { admin, colleague } = await createTeamWithColleague();
  const socket = await openAuthenticatedSocket(server, colleague);

  await admin.strictApi.post(`/users/${colleague.id}/revoke`);

  expect(await socket.waitForClose()).toBe(4401);
});

test("patients receive the team's changed phone number", async () => {
  const { admin, patient, team } = await createTeamWithColleague();

  await admin.strictApi.patch(`/teams/${team.id}`, { phone: ' 020 7946 0999 ' });

  expect((await patient.strictApi.get('/users/current')).teams[0].phone).toBe('020 7946 0999');
});
