import { RequestError } from '../errors/request-error';
import { selectUser, sessionUnavailable, signedIn, signedOut, userUpdated } from '../store/session-slice';
import { createMutex } from './create-mutex';

/** Owns the tokens. `login` is replaced on every sign-in, so its identity tells whether a response is still expected. */
export function createSession({ cache, persistence, sendHttpRequest, store }) {
  const runStorageTask = createMutex();
  const cookieOption = persistence.usesSessionCookie ? { useCookie: true } : {};
  let login = null;
  let signOutRequest = null;

  const postAuthRequest = (action, body) =>
    sendHttpRequest({ body: { ...body, ...cookieOption }, method: 'POST', path: `/auth/${action}` });

  function assertCurrent(expectedLogin) {
    if (!expectedLogin || expectedLogin !== login) {
      throw new RequestError('discarded');
    }
  }

  // The login keeps the stored refresh token: using a newer one would invalidate the token that survives a restart.
  function saveLogin(savedLogin, { refreshToken, user }) {
    return runStorageTask(async () => {
      if (savedLogin === login) {
        await persistence.saveLogin({ refreshToken: refreshToken ?? savedLogin.refreshToken, user });
        savedLogin.refreshToken = refreshToken ?? savedLogin.refreshToken;
        savedLogin.savedUserJson = JSON.stringify(user);
      }
    });
  }

  async function endLogin(reason) {
    login = null;
    store.dispatch(signedOut(reason));
    await Promise.all([runStorageTask(persistence.clearLogin), cache.clear()]);
  }

  async function refreshTokens(refreshedLogin) {
    try {
      const session = await postAuthRequest('refresh', { refreshToken: refreshedLogin.refreshToken });
      const currentUser = selectUser(store.getState());

      // Another browser tab can replace the cookie with another clinician's.
      if (currentUser && currentUser.id !== session.user.id) {
        throw new RequestError('refusal');
      }
      await saveLogin(refreshedLogin, session).catch(() => {});
      assertCurrent(refreshedLogin);
      refreshedLogin.accessToken = session.accessToken;
      store.dispatch(userUpdated(session.user));
      return session;
    } catch (error) {
      if (error.kind === 'refusal' && refreshedLogin === login) {
        await endLogin('expired');
      }
      assertCurrent(refreshedLogin);
      throw error;
    }
  }

  /** Resolves to an access token other than `rejectedToken`. Concurrent callers share one refresh. */
  async function getAccessToken(rejectedToken) {
    const currentLogin = login;

    assertCurrent(currentLogin);
    if (!currentLogin.accessToken || currentLogin.accessToken === rejectedToken) {
      currentLogin.refreshPromise ??= refreshTokens(currentLogin).finally(() => {
        currentLogin.refreshPromise = null;
      });
      await currentLogin.refreshPromise;
    }
    return currentLogin.accessToken;
  }

  async function sendRequest(request) {
    if (request.isPublic) {
      return sendHttpRequest(request);
    }

    const currentLogin = login;
    const sendWithToken = (accessToken) =>
      sendHttpRequest({ ...request, accessToken }).finally(() => assertCurrent(currentLogin));
    const accessToken = await getAccessToken();

    return sendWithToken(accessToken).catch(async (error) => {
      if (error.kind !== 'unauthorized') {
        throw error;
      }
      return sendWithToken(await getAccessToken(accessToken));
    });
  }

  async function startLogin(action, body) {
    // A late sign-out response would clear the new login's cookie.
    if (persistence.usesSessionCookie) {
      await signOutRequest;
    }

    const session = await postAuthRequest(action, body);

    // The previous user's cache is gone from storage before this user's login is written to it.
    await cache.clear();
    login = { accessToken: session.accessToken };
    await saveLogin(login, session);
    store.dispatch(signedIn(session.user));
  }

  async function restoreLogin() {
    await persistence.open();

    const [storedLogin] = await Promise.all([persistence.loadLogin(), cache.load()]);

    if (!storedLogin) {
      await endLogin();
      return;
    }
    login = { refreshToken: storedLogin.refreshToken, savedUserJson: JSON.stringify(storedLogin.user) };
    store.dispatch(signedIn(storedLogin.user ?? (await refreshTokens(login)).user));
  }

  // Keeps the stored user current, so that the team's phone number is available offline.
  let lastUser = null;

  store.subscribe(() => {
    const user = selectUser(store.getState());

    if (user !== lastUser && user && JSON.stringify(user) !== login.savedUserJson) {
      saveLogin(login, { user }).catch(() => {});
    }
    lastUser = user;
  });

  return {
    activate: (body) => startLogin('activate', body),
    getAccessToken,
    sendRequest,
    signIn: (credentials) => startLogin('sign-in', credentials),
    /** `reason` is a key of `auth.signOutReasons`, shown on Sign in. */
    async signOut(reason) {
      // The device signs out even when the server cannot be told; the login then expires there.
      signOutRequest = postAuthRequest('sign-out', { refreshToken: login?.refreshToken }).catch(() => {});
      await endLogin(reason);
    },
    start: () =>
      restoreLogin().catch((error) => {
        if (error.kind !== 'discarded') {
          store.dispatch(sessionUnavailable());
        }
      }),
    verifyInvitation: (invitation) => postAuthRequest('verify-invitation', invitation),
  };
}
