import { View } from 'react-native';
import WebSocket from 'ws';

import { createRuntime } from '../../src/runtime';
import { createMemoryStorage } from '../../src/services/memory-storage';
import { plainKeyboard } from '../../src/services/plain-keyboard';
import { createDevicePersistence } from '../../src/session/device-persistence';
import { selectFailedItems, selectIsQueueLoaded, selectPendingItems } from '../../src/store/queue-slice';
import { selectSession } from '../../src/store/session-slice';
import { createFakeDevice } from '../fakes/device';
import { waitUntil } from './timing';

/** Once the app's process is killed, its calls neither start nor return. */
function bindToProcess(methods, appProcess) {
  const suspendIfKilled = () => (appProcess.isKilled ? new Promise(() => {}) : undefined);

  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async (...parameters) => {
        await suspendIfKilled();
        return method(...parameters).finally(suspendIfKilled);
      },
    ]),
  );
}

/** A phone whose storage outlives the app. `keyValueStorage` and `secureStorage` can be replaced to script a fault. */
export function createFakePhone(server) {
  const deviceState = {};
  const storedValues = new Map();
  let appProcess = { isKilled: true };

  const phone = {
    keyValueStorage: createMemoryStorage(storedValues),
    secureStorage: createMemoryStorage(),
    sockets: [],
    storedValues,

    /** The services of a new app process. */
    createServices() {
      appProcess = { isKilled: false };

      const network = {
        ...bindToProcess({ fetch: (url, options) => fetch(url, options) }, appProcess),
        createSocket: (url) => phone.sockets[phone.sockets.push(new WebSocket(url)) - 1],
      };
      const persistence = createDevicePersistence({
        keyValueStorage: bindToProcess(phone.keyValueStorage, appProcess),
        secureStorage: bindToProcess(phone.secureStorage, appProcess),
      });
      const { fakes, services } = createFakeDevice(
        {
          apiBaseUrl: server.url,
          DateTimeInput: View,
          keyboard: plainKeyboard,
          network,
          persistence,
          hasDeepLinks: false,
        },
        deviceState,
      );

      phone.fakes = fakes;
      return services;
    },

    kill() {
      appProcess.isKilled = true;
      appProcess.stop?.();
    },

    /** Starts the app without its screens, killing the running one. */
    launch() {
      phone.kill();
      phone.runtime = createRuntime(phone.createServices());
      appProcess.stop = phone.runtime.start();
      return waitUntil(() => phone.getSession().status !== 'starting');
    },

    getSession: () => phone.select(selectSession),
    listFailedItems: () => phone.select(selectFailedItems),
    listPendingItems: () => phone.select(selectPendingItems),
    select: (selector) => selector(phone.runtime.store.getState()),
    signIn: ({ email }) => phone.runtime.session.signIn({ email, password: 'any-password-1' }),

    /** Advances the fake clock through each backoff until nothing is pending. */
    waitUntilSent: () =>
      waitUntil(() => phone.select(selectIsQueueLoaded) && phone.listPendingItems().length === 0, { stepMs: 20 }),
  };

  return phone;
}
