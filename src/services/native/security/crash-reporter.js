import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { name, version } from '../../../../package.json';
import { buildCrashReport } from '../../../errors/crash-report';

export function createCrashReporter(dsn) {
  Sentry.init({
    beforeSend: (event) => buildCrashReport(event, { name: Platform.OS, version: String(Platform.Version) }),
    // The defaults record requests, console output, touches and device details.
    defaultIntegrations: false,
    dsn,
    // Sessions, client reports and everything that the native SDKs send would bypass `beforeSend`.
    enableAutoSessionTracking: false,
    enableNative: false,
    enableNativeNagger: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    maxBreadcrumbs: 0,
    release: `${name}@${version}`,
    sendClientReports: false,
    sendDefaultPii: false,
  });

  return { reportError: (error) => Sentry.captureException(error) };
}
