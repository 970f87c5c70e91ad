import { isIPv6 } from 'node:net';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { sql } from '../database/sql.js';
import { errors } from '../errors/index.js';
import { hashToken } from './secrets.js';

const WINDOW_SECONDS = 15 * 60;
// One address cannot reach the account's limit, so it cannot keep the account's owner out.
const DEFAULT_LIMITS = { account: 30, accountAtAddress: 10, address: 100 };
const FAILURE_CODES = ['credentials_incorrect', 'invitation_incorrect', 'password_incorrect', 'reset_code_incorrect'];

/** An IPv6 subscriber has a whole /64, so its addresses count as one. */
function getAddressKey(address) {
  if (!isIPv6(address) || address.includes('.')) {
    return address;
  }

  const [head, tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];

  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}

/**
 * Limits attempts at one `action` in fixed windows, across server instances. An attempt is `{ account, address }`,
 * where `account` is whatever the caller typed, so a known and an unknown account are treated alike.
 */
export function createThrottle(database, action, limits = DEFAULT_LIMITS) {
  const counterStore = new RateLimiterPostgres({
    clearExpiredByTimeout: false,
    duration: WINDOW_SECONDS,
    keyPrefix: action,
    points: limits.address,
    storeClient: database.pool,
    storeType: 'pool',
    tableCreated: true,
    tableName: 'attempt_counters',
  });

  function listCounters({ account, address }) {
    const addressKey = getAddressKey(address);
    const subjects = { address: [addressKey], accountAtAddress: [account, addressKey], account: [account] };

    return Object.entries(subjects).map(([scope, subject]) => ({
      key: `${scope}:${hashToken(JSON.stringify(subject)).toString('base64url')}`,
      scope,
    }));
  }

  const refundCounters = (counters) => Promise.all(counters.map(({ key }) => counterStore.reward(key)));

  /** Counts the attempt, or throws without counting it when a limit is reached. */
  async function countAttempt(attempt) {
    const counters = listCounters(attempt);

    for (const [index, { key, scope }] of counters.entries()) {
      const { consumedPoints, msBeforeNext } = await counterStore.penalty(key);

      if (consumedPoints > limits[scope]) {
        await refundCounters(counters.slice(0, index + 1));
        throw errors.attemptsExceeded(
          Math.max(Math.ceil(msBeforeNext / 1_000), 1),
          `${action} reached the ${scope} limit of ${limits[scope]} attempts in ${WINDOW_SECONDS} seconds`,
        );
      }
    }
  }

  /** The attempt is counted before `verify` runs, so parallel guesses cannot pass the limit, and refunded unless wrong. */
  async function limitFailures(attempt, verify) {
    let isFailure = false;

    await countAttempt(attempt);
    try {
      return await verify();
    } catch (error) {
      isFailure = FAILURE_CODES.includes(error.code);
      throw error;
    } finally {
      if (!isFailure) {
        await refundCounters(listCounters(attempt));
      }
    }
  }

  async function clearAccount(attempt) {
    const counters = listCounters(attempt).filter(({ scope }) => scope !== 'address');

    await Promise.all(counters.map(({ key }) => counterStore.delete(key)));
  }

  return { clearAccount, countAttempt, limitFailures };
}

export function createSignInThrottle(database) {
  return createThrottle(database, 'sign-in');
}

export async function deleteExpiredCounters({ clock, database }) {
  await database.queryRow(sql`DELETE FROM attempt_counters WHERE expire <= ${clock.now().getTime()}`);
}
