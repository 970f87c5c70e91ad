import { REFRESH_TOKEN_LIFETIME_MS } from './logins.js';

const COOKIE_NAME = 'nearwell_refresh';
const COOKIE_OPTIONS = { httpOnly: true, path: '/api/v1/auth', sameSite: 'strict', secure: true };

export function readRefreshToken({ body, cookies }) {
  const refreshToken = body.useCookie ? cookies[COOKIE_NAME] : body.refreshToken;

  return typeof refreshToken === 'string' ? refreshToken : '';
}

/** With `useCookie` the refresh token is only in the cookie, out of reach of the page's scripts. */
export function sendSession(request, response, { accessToken, refreshToken, user }) {
  if (request.body.useCookie) {
    response.cookie(COOKIE_NAME, refreshToken, { ...COOKIE_OPTIONS, maxAge: REFRESH_TOKEN_LIFETIME_MS[user.role] });
    response.json({ accessToken, user });
  } else {
    response.json({ accessToken, refreshToken, user });
  }
}

export function clearRefreshCookie(response) {
  response.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
}
