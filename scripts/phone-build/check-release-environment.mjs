// Gradle and Xcode run this before they build a release bundle. Xcode lists lines that start with "error:" as issues.

function isHttpsUrl(value) {
  return /^https:\/\/\S+$/.test(value) && URL.canParse(value);
}

function findEnvironmentError({ API_BASE_URL, SENTRY_DSN }) {
  if (!API_BASE_URL) {
    return 'API_BASE_URL is not set. A release build requires the https:// URL of the server.';
  }
  if (!isHttpsUrl(API_BASE_URL)) {
    return `API_BASE_URL must be an https:// URL, received "${API_BASE_URL}".`;
  }
  if (SENTRY_DSN && !isHttpsUrl(SENTRY_DSN)) {
    return 'SENTRY_DSN must be an https:// URL, or unset to disable crash reports.';
  }
  return null;
}

const environmentError = findEnvironmentError(process.env);
if (environmentError) {
  console.error(`error: ${environmentError} See docs/phone-builds.md.`);
  process.exitCode = 1;
}
