import { Platform } from 'react-native';

import { createSocketPushService } from '../../../notifications/socket-push-service';

export function createPushServices() {
  return { push: createSocketPushService(Platform.OS) };
}
