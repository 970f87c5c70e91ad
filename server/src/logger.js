import pino from 'pino';

// An error's message and properties can quote request values, so only its type, code and stack frames are logged.
function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    frames: error.stack?.split('\n').filter((line) => /^ {4}at .+:\d+:\d+\)?$/.test(line)),
  };
}

export function createLogger({ destination, level = 'info' } = {}) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
