import { createHmac } from 'node:crypto';

const CREDENTIAL_LIFETIME_SECONDS = 3_600;

/** Short-lived credentials in the format of coturn's `use-auth-secret`. */
export function buildIceServers({ turnSecret, turnUrls }, userId, now) {
  const username = `${Math.floor(now.getTime() / 1_000) + CREDENTIAL_LIFETIME_SECONDS}:${userId}`;
  const credential = createHmac('sha1', turnSecret).update(username).digest('base64');

  return [{ credential, urls: turnUrls, username }];
}
