import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { createApiClients } from '../../dev/api-client.js';

export const NEW_PASSWORD = 'meadow-lane-42';

export function postSignIn(server, { email, password }, headers) {
  return server.api.post('/auth/sign-in', { email, password }, headers);
}

/** Starts another login for `user` and resolves to its tokens. */
export function signIn(server, { email, password }) {
  return server.strictApi.post('/auth/sign-in', { email, password });
}

export function postRefresh(server, { refreshToken }) {
  return server.api.post('/auth/refresh', { refreshToken });
}

/** The status that a request with this access token gets. */
export async function getAccessStatus(server, { accessToken }) {
  return (await createApiClients(server.url, accessToken).api.get('/users/current')).status;
}

export function buildActivation({ code, temporaryPassword }, fields) {
  return { code, newPassword: NEW_PASSWORD, temporaryPassword, termsAccepted: true, ...fields };
}

export function listResetCodes(server, { email }) {
  return server.mailer.listMessagesTo(email).flatMap(({ text }) => text.match(/(?<=Reset code: )\S+/) ?? []);
}

/** The email follows the response, so this waits for it. */
export async function requestResetCode(server, user) {
  const codeCount = listResetCodes(server, user).length;

  await server.strictApi.post('/auth/forgot-password', { email: user.email });
  while (listResetCodes(server, user).length === codeCount) {
    await yieldToEventLoop();
  }
  return listResetCodes(server, user).at(-1);
}

export function postReset(server, { email }, code, headers) {
  return server.api.post('/auth/reset-password', { code, email, newPassword: NEW_PASSWORD }, headers);
}
