import { ApiError, defineError } from './api-error.js';

export const commonErrors = {
  bodyTooLarge: defineError(413, 'body_too_large', 'That is too large to send. The limit is 256 kB.'),
  databaseUnavailable: defineError(503, 'unavailable', 'Nearwell is not available just now. Please try again.'),
  fieldInvalid: (field, message, detail) =>
    new ApiError({ code: 'field_invalid', detail, fields: { [field]: message }, message, status: 422 }),
  forbidden: defineError(403, 'forbidden', 'Your account is not allowed to do this.'),
  idConflict: defineError(409, 'id_conflict', 'This could not be saved. Please enter it again.'),
  internal: defineError(500, 'internal', 'Something went wrong. Please try again.'),
  notFound: defineError(404, 'not_found', 'We could not find that.'),
  rateLimited: defineError(429, 'rate_limited', 'Nearwell is busy. Please wait a minute and try again.'),
  requestInvalid: defineError(400, 'request_invalid', 'Some of this could not be read. Check it and try again.'),
  unauthenticated: defineError(401, 'unauthenticated', 'Please sign in again.'),
};
