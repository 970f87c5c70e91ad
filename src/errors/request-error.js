import { t } from '../i18n';

/**
 * `kind` is one of:
 * - `refusal`: a 4xx from the API that repeating cannot change; `message` and `fields` are for the user
 * - `unauthorized`: the access token was rejected
 * - `server`: a 408, 429 or 5xx from the API
 * - `network`: no response, or one that did not come from the API
 * - `timeout`
 * - `discarded`: the login ended while the request was in flight
 */
export class RequestError extends Error {
  constructor(kind, { message = `request failed with kind ${kind}`, ...properties } = {}) {
    super(message);
    Object.assign(this, { kind, ...properties });
  }
}

export function isConnectionError(error) {
  return error.kind === 'network' || error.kind === 'timeout';
}

export function isRetryable(error) {
  return error.kind !== 'refusal';
}

/** Returns `{ title, message }` for the user. `title` is undefined unless the connection is the cause. */
export function describeError(error) {
  if (isConnectionError(error)) {
    return {
      message: t('common.errors.connectionMessage'),
      title: t(error.kind === 'timeout' ? 'common.errors.timeoutTitle' : 'common.errors.connectionTitle'),
    };
  }
  return { message: error.code && error.kind ? error.message : t('common.errors.unexpected') };
}
