import { endUserLogins } from '../auth/logins.js';
import { generateCode, hashPassword, normalizeCode, validateNewPassword, verifyPassword } from '../auth/secrets.js';
import { createSignInThrottle, createThrottle } from '../auth/throttle.js';
import { errors } from '../errors/index.js';
import { addMilliseconds, HOUR_MS } from '../time.js';
import { normalizeEmail } from '../users/rules.js';
import { sendPasswordChangedNotice, sendResetCode } from './emails.js';
import { findPasswordHash, findReset, replacePasswordHash, saveReset } from './queries.js';

const RESET_CODE_LENGTH = 8;
const RESET_LIFETIME_MS = HOUR_MS;
// Every request counts here, because each one can send an email.
const RESET_REQUEST_LIMITS = { account: 10, accountAtAddress: 5, address: 100 };

export function createPasswordRoutes(context) {
  const { clock, database, events, logger } = context;
  const passwordThrottle = createThrottle(database, 'password-check');
  const resetRequestThrottle = createThrottle(database, 'reset-request', RESET_REQUEST_LIMITS);
  const resetThrottle = createThrottle(database, 'reset');
  const signInThrottle = createSignInThrottle(database);

  function checkPassword({ actor, body, ip }, field) {
    return passwordThrottle.limitFailures({ account: actor.id, address: ip }, async () => {
      const credentials = await findPasswordHash(database, actor.id);

      if (!(await verifyPassword(credentials.passwordHash, body[field]))) {
        throw errors.passwordIncorrect(field);
      }
      return credentials;
    });
  }

  function checkResetCode(attempt, code) {
    return resetThrottle.limitFailures(attempt, async () => {
      const reset = await findReset(database, attempt.account, clock.now());

      if (!(await verifyPassword(reset?.codeHash, normalizeCode(code)))) {
        throw errors.resetCodeIncorrect('email and code do not match an unexpired reset');
      }
      return reset;
    });
  }

  async function issueReset({ code, codeHash, email }) {
    const expiresAt = addMilliseconds(clock.now(), RESET_LIFETIME_MS);
    const user = await saveReset(database, { codeHash, email, expiresAt });

    if (user) {
      sendResetCode(context, user, code);
    }
  }

  /** Ends the user's other logins. Resolves to false when `credentials` are no longer current. */
  async function setPassword(credentials, newPassword, exceptLoginId) {
    const passwordHash = await hashPassword(newPassword);
    const user = await database.runTransaction(async (transaction) => {
      const updatedUser = await replacePasswordHash(transaction, credentials, passwordHash);

      if (updatedUser) {
        await endUserLogins(transaction, { exceptLoginId, userId: updatedUser.id });
      }
      return updatedUser;
    });

    if (user) {
      events.closeSockets({ userId: user.id });
      sendPasswordChangedNotice(context, user);
    }
    return user !== null;
  }

  return {
    async requestPasswordReset({ body, ip }, response) {
      const email = normalizeEmail(body.email);

      await resetRequestThrottle.countAttempt({ account: email, address: ip });

      const code = generateCode(RESET_CODE_LENGTH);
      const codeHash = await hashPassword(code);

      // Only a registered email causes a write, so the response comes first: the commit's duration would reveal it.
      response.status(204).end();
      await issueReset({ code, codeHash, email }).catch((error) => logger.error({ error }, 'password reset failed'));
    },

    async resetPassword({ body, ip }, response) {
      const attempt = { account: normalizeEmail(body.email), address: ip };

      validateNewPassword(body.newPassword);
      if (!(await setPassword(await checkResetCode(attempt, body.code), body.newPassword))) {
        throw errors.resetCodeIncorrect('code was used by a concurrent request');
      }
      await signInThrottle.clearAccount(attempt);
      response.status(204).end();
    },

    async changePassword(request, response) {
      const { actor, body } = request;

      validateNewPassword(body.newPassword);
      if (!(await setPassword(await checkPassword(request, 'currentPassword'), body.newPassword, actor.loginId))) {
        throw errors.passwordIncorrect('currentPassword');
      }
      response.status(204).end();
    },

    async verifyPassword(request, response) {
      await checkPassword(request, 'password');
      response.status(204).end();
    },
  };
}
