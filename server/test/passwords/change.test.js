import { expect, test } from 'vitest';

import { getAccessStatus, NEW_PASSWORD, postRefresh, postSignIn, signIn } from '../support/accounts.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function postChange(user, fields) {
  const body = { currentPassword: user.password, newPassword: NEW_PASSWORD, ...fields };

  return user.api.post('/users/current/change-password', body);
}

test.each(['patient', 'clinician'])('a %s changes their password', async (role) => {
  const user = (await server.createCareGroup())[role];

  await postChange(user);

  expect((await postSignIn(server, user)).status).toBe(401);
  expect((await postSignIn(server, { ...user, password: NEW_PASSWORD })).status).toBe(200);
});

test('a change keeps this login and ends the others', async () => {
  const { patient } = await server.createCareGroup();
  const otherSession = await signIn(server, patient);

  await postChange(patient);

  expect(await getAccessStatus(server, patient)).toBe(200);
  expect(await getAccessStatus(server, otherSession)).toBe(401);
  expect((await postRefresh(server, otherSession)).status).toBe(401);
});

test('a change is reported by email', async () => {
  const { patient } = await server.createCareGroup();

  await postChange(patient);

  expect(server.mailer.listMessagesTo(patient.email)).toMatchObject([
    { subject: 'Your Nearwell password has been changed' },
  ]);
});

test.each([{ currentPassword: 'wrong-password-1' }, { newPassword: 'no-digits-here' }])(
  '%o is refused beside its field and changes nothing',
  async (fields) => {
    const { patient } = await server.createCareGroup();

    expect(Object.keys((await postChange(patient, fields)).body.fields)).toEqual(Object.keys(fields));
    expect((await postSignIn(server, patient)).status).toBe(200);
  },
);

test.each([
  ['riverside-2027', 204],
  ['Riverside-2027', 422],
])('the unlock check answers %s with %i', async (password, status) => {
  const { patient } = await server.createCareGroup();

  expect((await patient.api.post('/users/current/verify-password', { password })).status).toBe(status);
});
