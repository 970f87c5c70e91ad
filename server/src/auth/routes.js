import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import { consumeInvitation, verifyInvitation } from '../invitations/invitations.js';
import { findCredentials, findCurrentUser, updateUser } from '../users/queries.js';
import { normalizeEmail } from '../users/rules.js';
import { endLogin, findRefreshToken, isSuperseded, rotateTokens, startLogin } from './logins.js';
import { clearRefreshCookie, readRefreshToken, sendSession } from './refresh-cookie.js';
import { hashPassword, validateNewPassword, verifyPassword } from './secrets.js';

function rejectPatientOnWeb({ useCookie }, { role }) {
  if (useCookie && role === 'patient') {
    throw errors.patientOnWeb('useCookie is not available to role patient');
  }
}

export function createAuthRoutes({ clock, database, events }) {
  async function endLoginOfToken({ loginId, userId }) {
    await endLogin(database, loginId);
    events.closeSockets({ loginId, userId });
  }

  return {
    async verifyInvitation({ body }, response) {
      rejectPatientOnWeb(body, await verifyInvitation(database, body, clock.now()));
      response.status(204).end();
    },

    async activateAccount(request, response) {
      const { body } = request;
      const now = clock.now();
      const invitation = await verifyInvitation(database, body, now);

      rejectPatientOnWeb(body, invitation);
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
      sendSession(request, response, session);
    },

    async signIn(request, response) {
      const { body } = request;
      const credentials = await findCredentials(database, normalizeEmail(body.email));

      if (!(await verifyPassword(credentials?.passwordHash, body.password))) {
        throw errors.credentialsIncorrect('email and password do not match an active user');
      }
      rejectPatientOnWeb(body, credentials);

      const tokens = await database.runTransaction((transaction) => startLogin(transaction, credentials, clock.now()));

      sendSession(request, response, { ...tokens, user: await findCurrentUser(database, credentials.id) });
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
      const storedToken = await findRefreshToken(database, readRefreshToken(request), clock.now());

      if (storedToken) {
        await endLoginOfToken(storedToken);
      }
      if (request.body.useCookie) {
        clearRefreshCookie(response);
      }
      response.status(204).end();
    },
  };
}
