import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createDevicePersistence } from '../../session/device-persistence';
import { appState } from '../app-state';
import { createCallServices } from './call';
import { DateTimeInput } from './date-time-input';
import { createDocumentServices } from './documents';
import { keyboard } from './keyboard';
import { createNetwork } from './network';
import { createNotificationServices } from './notifications';
import { createPushServices } from './push';
import { secureStorage } from './secure-storage';
import { createSecurityServices } from './security';
import { VideoPlayer } from './video-player';

export function createNativeServices({ apiBaseUrl, sentryDsn }) {
  const notificationServices = createNotificationServices();

  return {
    apiBaseUrl,
    appState,
    DateTimeInput,
    keyboard,
    network: createNetwork(apiBaseUrl),
    persistence: createDevicePersistence({ keyValueStorage: createAsyncStorage('nearwell'), secureStorage }),
    VideoPlayer,
    ...createCallServices(),
    ...createDocumentServices(),
    ...notificationServices,
    ...createPushServices(notificationServices),
    ...createSecurityServices({ sentryDsn }),
  };
}
