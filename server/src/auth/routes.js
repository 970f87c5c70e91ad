import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import { consumeInvitation, verifyInvitation } from '../invitations/invitations.js';
import { findCredentials, findCurrentUser, updateUser } from '../users/queries.js';
import { normalizeEmail } from '../users/rules.js';
import { endLogin, findRefreshToken, isSuperseded, rotateTokens, startLogin } from './logins.js';
import { lockCredentials } from './queries.js';
import { clearRefreshCookie, readRefreshToken, sendSession } from './refresh-cookie.js';
import { hashPassword, normalizeCode, validateNewPassword, verifyPassword } from './secrets.js';
import { createSignInThrottle, createThrottle } from './throttle.js';

function rejectPatientOnWeb({ useCookie }, { role }) {
  if (useCookie && role === 'patient') {
    throw errors.patientOnWeb('useCookie is not available to role patient');
  }
}

export function createAuthRoutes({ clock, database, events }) {
  const activationThrottle = createThrottle(database, 'activation');
  const signInThrottle = createSignInThrottle(database);

  async function checkInvitation({ body, ip }, now) {
    const invitation = await activationThrottle.limitFailures({ account: normalizeCode(body.code), address: ip }, () =>
      verifyInvitation(database, body, now),
    );

    rejectPatientOnWeb(body, invitation);
    return invitation;
  }

  function checkCredentials({ body, ip }) {
    const email = normalizeEmail(body.email);

    return signInThrottle.limitFailures({ account: email, address: ip }, async () => {
      const credentials = await findCredentials(database, email);

      if (!(await verifyPassword(credentials?.passwordHash, body.password))) {
        throw errors.credentialsIncorrect('email and password do not match an active user');
      }
      rejectPatientOnWeb(body, credentials);
      return credentials;
    });
  }

  async function endLoginOfToken({ loginId, userId }) {
    await endLogin(database, loginId);
    events.closeSockets({ loginId, userId });
  }

  async function endLoginOfRequest(request) {
    const storedToken = await findRefreshToken(database, readRefreshToken(request), clock.now());

    if (storedToken) {
      await endLoginOfToken(storedToken);
    }
  }

  // A browser has one cookie. The login whose token it replaces could no longer be signed out.
  async function sendNewSession(request, response, session) {
    if (request.body.useCookie) {
      await endLoginOfRequest(request);
    }
    sendSession(request, response, session);
  }

  return {
    async verifyInvitation(request, response) {
      await checkInvitation(request, clock.now());
      response.status(204).end();
    },

    async activateAccount(request, response) {
      const { body } = request;
      const now = clock.now();
      const invitation = await checkInvitation(request, now);

      validateNewPassword(body.newPassword);
      if (!body.termsAccepted) {
        throw errors.fieldInvalid('termsAccepted', 'Accept the terms to continue', 'termsAccepted must be true');
      }

      const passwordHash = await hashPassword(body.newPassword);
      const session = await database.runTransaction(async (transaction) => {
        await updateUser(transaction, invitation.userId, { passwordHash, status: 'active', termsAcceptedAt: now });
        await consumeInvitation(transaction, invitation.id, now);

        const user = await findCurrentUser(transaction, invitation.userId);

        if (user.role === 'patient') {
          await recordAuditEvent(transaction, { action: 'details.activated', actor: user, now, patientId: user.id });
        }
        return { ...(await startLogin(transaction, user, now)), user };
      });

      events.publishUserUpdate(session.user);
      await sendNewSession(request, response, session);
    },

    async signIn(request, response) {
      const credentials = await checkCredentials(request);
      const tokens = await database.runTransaction(async (transaction) => {
        if (!(await lockCredentials(transaction, credentials))) {
          throw errors.credentialsIncorrect('the password or status changed during sign-in');
        }
        return startLogin(transaction, credentials, clock.now());
      });

      await sendNewSession(request, response, { ...tokens, user: await findCurrentUser(database, credentials.id) });
    },

    async refreshSession(request, response) {
      const now = clock.now();
      const { storedToken, tokens } = await database.runTransaction(async (transaction) => {
        const token = await findRefreshToken(transaction, readRefreshToken(request), now);
        const isValid = token && !isSuperseded(token);

        return { storedToken: token, tokens: isValid ? await rotateTokens(transaction, token, now) : null };
      });

      if (!tokens) {
        // Reuse of a superseded token means that two parties hold this login.
        if (storedToken) {
          await endLoginOfToken(storedToken);
        }
        throw errors.refreshRefused('the refresh token is unknown, expired or superseded');
      }
      sendSession(request, response, { ...tokens, user: await findCurrentUser(database, storedToken.userId) });
    },

    async signOut(request, response) {
      await endLoginOfRequest(request);
      if (request.body.useCookie) {
        clearRefreshCookie(response);
      }
      response.status(204).end();
    },
  };
}
