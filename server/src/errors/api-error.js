/** `message` and `fields` are shown to the app's user; `detail` is technical and never contains a secret. */
export class ApiError extends Error {
  constructor({ code, detail, fields, headers, message, status }) {
    super(message);
    Object.assign(this, { code, detail, fields, headers, status });
  }
}

/** Returns a factory `(detail, { fields, headers }) => ApiError`. */
export function defineError(status, code, message) {
  return (detail, options) => new ApiError({ code, detail, message, status, ...options });
}

/** Returns a factory for an error that belongs to one form field. */
export function defineFieldError(status, code, field, message) {
  return (detail) => new ApiError({ code, detail, fields: { [field]: message }, message, status });
}
