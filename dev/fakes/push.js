import { createSocketPushService } from '../../src/notifications/socket-push-service';
import { createEmitter } from './emitter';

/** The real PushService, plus a push on demand and a registration that can be made to fail. */
export function createFakePushServices({ push = createSocketPushService('preview') }, deviceState = {}) {
  const { emit, subscribe } = createEmitter();
  const isFailing = () => deviceState.isPushFailing === 'true';
  const sendPush = (message = {}) => emit(message);

  function setFailing(shouldFail) {
    deviceState.isPushFailing = String(shouldFail);
  }

  const fakePush = {
    onReceive(runtime, listener) {
      const unsubscribeFunctions = [subscribe(listener), push.onReceive(runtime, listener)];

      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    async register(runtime) {
      if (isFailing()) {
        throw new Error('push registration is set to fail');
      }
      await push.register(runtime);
    },
  };

  return { actions: { 'Send a push': () => sendPush() }, sendPush, services: { push: fakePush }, setFailing };
}
