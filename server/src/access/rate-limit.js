import { RateLimiterMemory } from 'rate-limiter-flexible';

import { errors } from '../errors/index.js';

/** Returns `async (userId)`, which counts one request on this instance and throws 429 past the limit. */
export function createUserRateLimiter({ rateLimitPerMinute }) {
  const limiter = new RateLimiterMemory({ duration: 60, points: rateLimitPerMinute });

  return (userId) =>
    limiter.consume(userId).catch(({ msBeforeNext }) => {
      throw errors.rateLimited(`this user exceeded ${rateLimitPerMinute} requests per minute`, {
        headers: { 'Retry-After': Math.max(1, Math.ceil(msBeforeNext / 1000)) },
      });
    });
}
