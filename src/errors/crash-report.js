// The stack parser also reads the lines of an error's message, so a frame is kept only if it looks like the app's code.
const BUNDLE_PATTERN = /^app:\/\/\/[\w.-]+\.(bundle|jsbundle|js)$/;
const FUNCTION_NAME_PATTERN = /^[\w$.<>?]{1,80}$/;
const ERROR_TYPE_PATTERN = /^[A-Za-z]{0,40}Error$/;

function buildFrame({ colno, filename, function: functionName, lineno }) {
  return { colno, filename, function: FUNCTION_NAME_PATTERN.test(functionName) ? functionName : undefined, lineno };
}

function buildException({ mechanism, stacktrace, type }) {
  const frames = (stacktrace?.frames ?? []).filter(({ filename, lineno }) => lineno && BUNDLE_PATTERN.test(filename));

  return {
    mechanism: { handled: mechanism?.handled, type: 'generic' },
    stacktrace: { frames: frames.map(buildFrame) },
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
  };
}

/** Builds a new Sentry event from an allowlist: error type, stack frames and versions. Drops an event without an error. */
export function buildCrashReport({ environment, event_id, exception, level, release, timestamp }, operatingSystem) {
  if (!exception?.values) {
    return null;
  }
  return {
    contexts: { os: operatingSystem },
    environment,
    event_id,
    exception: { values: exception.values.map(buildException) },
    level,
    platform: 'javascript',
    release,
    timestamp,
  };
}
