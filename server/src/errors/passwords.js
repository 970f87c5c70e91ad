import { ApiError, defineFieldError } from './api-error.js';

export const passwordErrors = {
  attemptsExceeded(retryAfterSeconds, detail) {
    const minuteCount = Math.ceil(retryAfterSeconds / 60);

    return new ApiError({
      code: 'attempts_exceeded',
      detail,
      headers: { 'Retry-After': String(retryAfterSeconds) },
      message: `Too many attempts. Please try again in ${minuteCount} ${minuteCount === 1 ? 'minute' : 'minutes'}.`,
      status: 429,
    });
  },
  passwordIncorrect: (field) =>
    defineFieldError(
      422,
      'password_incorrect',
      field,
      'That is not your password. Check it and try again.',
    )(`${field} does not match the user's password`),
  resetCodeIncorrect: defineFieldError(
    422,
    'reset_code_incorrect',
    'code',
    'This code is wrong or has expired. Use the one in the latest email, or ask for another.',
  ),
};
