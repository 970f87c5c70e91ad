import 'react-native-get-random-values';

import { registerApp } from './src/register-app';
import { createNativeServices } from './src/services/native';

registerApp(
  createNativeServices({ apiBaseUrl: process.env.API_BASE_URL.replace(/\/$/, ''), sentryDsn: process.env.SENTRY_DSN }),
);
