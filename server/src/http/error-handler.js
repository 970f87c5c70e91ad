import { ApiError } from '../errors/api-error.js';
import { errors } from '../errors/index.js';

// Failures that a retry can overcome. SQLSTATE: connection (08), login (28), deadlock (40), resources (53), locks (55),
// timeout or shutdown (57), a read-only standby (25006) and an idle transaction (25P03). The rest are socket errors.
const UNAVAILABLE_CODE_PATTERNS = [
  /^(08|28|40|53|55|57)\w{3}$|^25(006|P03)$/,
  /^E(AI_AGAIN|CONNREFUSED|CONNRESET|HOSTUNREACH|NETUNREACH|NOTFOUND|PIPE|TIMEDOUT)$/,
];
// pg reports a lost or timed-out connection without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Client has encountered a connection|Connection terminated|Query read timeout|timeout exceeded|timeout expired)/;
// SQLSTATE class 22: PostgreSQL rejected a value, such as text containing U+0000.
const DATA_EXCEPTION_PATTERN = /^22\w{3}$/;

function describeViolation({ errorCode = '', message }) {
  const limit = Number(message.match(/\d+/)?.[0]).toLocaleString('en-GB');

  if (errorCode.startsWith('maxLength')) {
    return `Use ${limit} characters or fewer`;
  }
  if (errorCode.startsWith('maxItems')) {
    return `Use ${limit} items or fewer`;
  }
  return /^(required|minLength|minItems)/.test(errorCode) ? 'This is needed' : 'Check this value';
}

function convertValidationError(error) {
  const fields = Object.fromEntries(
    error.errors
      .filter(({ path }) => path.startsWith('/body/'))
      .map((violation) => [violation.path.split('/').slice(2).join('.'), describeViolation(violation)]),
  );

  return errors.requestInvalid(error.message, { fields, status: error.status });
}

function isTransientFailure({ code, message }) {
  return UNAVAILABLE_CODE_PATTERNS.some((pattern) => pattern.test(code)) || UNAVAILABLE_MESSAGE_PATTERN.test(message);
}

function convertError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return errors.bodyTooLarge(`request body exceeds ${error.limit} bytes`);
  }
  if (error.status === 404) {
    return errors.notFound('no resource matches the path');
  }
  if (error.status >= 400 && error.status < 500) {
    // The message of a JSON syntax error quotes the body, which can hold a password.
    const detail = error.type === 'entity.parse.failed' ? 'request body is not valid JSON' : error.message;

    return error.errors ? convertValidationError(error) : errors.requestInvalid(detail, { status: error.status });
  }
  if (DATA_EXCEPTION_PATTERN.test(error.code)) {
    return errors.requestInvalid(`a value cannot be stored or compared: ${error.message}`);
  }
  if (isTransientFailure(error)) {
    return errors.databaseUnavailable('the database is unavailable or could not complete the request; retry it');
  }
  return errors.internal('unexpected error; see the server log');
}

export function createErrorHandler({ logger }) {
  return (error, request, response, _next) => {
    const { code, detail, fields, headers = {}, message, status } = convertError(error);

    if (status >= 500) {
      logger.error({ error, route: request.route?.path }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.status(status).set(headers).type('json').json({ code, message, detail, fields });
  };
}
