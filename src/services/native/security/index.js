import { createCrashReporter } from './crash-reporter';
import { deviceAuthentication } from './device-authentication';

export function createSecurityServices({ sentryDsn }) {
  return { crashReporter: sentryDsn ? createCrashReporter(sentryDsn) : undefined, deviceAuthentication };
}
