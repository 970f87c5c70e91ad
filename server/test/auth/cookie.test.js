import { expect, test } from 'vitest';

import { getAccessStatus } from '../support/accounts.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const getCookie = (response) => response.headers['set-cookie'][0].split(';')[0];

function postWithCookie(action, cookie, body) {
  return server.api.post(`/auth/${action}`, { ...body, useCookie: true }, cookie ? { Cookie: cookie } : {});
}

async function signInOnWeb(role = 'clinician', cookie = undefined) {
  const { email, password } = (await server.createCareGroup())[role];

  return postWithCookie('sign-in', cookie, { email, password });
}

test('the refresh token is in an HttpOnly, Secure, SameSite=Strict cookie and not in the body', async () => {
  const response = await signInOnWeb();

  expect(response.headers['set-cookie'][0].split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/api/v1/auth', 'Max-Age=43200']),
  );
  expect(response.body).not.toHaveProperty('refreshToken');
});

test('a refresh rotates the cookie and keeps it out of the body', async () => {
  const cookie = getCookie(await signInOnWeb());
  const response = await postWithCookie('refresh', cookie);

  expect(getCookie(response)).not.toBe(cookie);
  expect(Object.keys(response.body)).toEqual(['accessToken', 'user']);
});

test('a script cannot exchange the cookie for a refresh token in the body', async () => {
  const cookie = getCookie(await signInOnWeb());

  expect((await server.api.post('/auth/refresh', {}, { Cookie: cookie })).status).toBe(401);
});

test('the cookie alone authorises no other request', async () => {
  const cookie = getCookie(await signInOnWeb());

  expect((await server.api.get('/users/current', undefined, { Cookie: cookie })).status).toBe(401);
});

test('sign-out clears the cookie and ends its login', async () => {
  const cookie = getCookie(await signInOnWeb());

  expect(getCookie(await postWithCookie('sign-out', cookie))).toBe('nearwell_refresh=');
  expect((await postWithCookie('refresh', cookie)).status).toBe(401);
});

test('a sign-in ends the login whose cookie it replaces', async () => {
  const firstResponse = await signInOnWeb();

  await signInOnWeb('clinician', getCookie(firstResponse));

  expect(await getAccessStatus(server, firstResponse.body)).toBe(401);
});

test('a patient gets no cookie', async () => {
  const response = await signInOnWeb('patient');

  expect(response.body.code).toBe('patient_on_web');
  expect(response.headers).not.toHaveProperty('set-cookie');
});

test('a cookie that holds JSON is refused', async () => {
  expect((await postWithCookie('refresh', 'nearwell_refresh=j:{"a":1}')).status).toBe(401);
});
