import uuid from 'react-native-uuid';

const INTEREST_ID_KEY = 'push-interest-id';

/**
 * @typedef {object} PushService
 * @property {(runtime: object) => Promise<void>} register Stores this device for the current login.
 * @property {(runtime: object, listener: (push: { letterId?: string }) => void) => () => void} onReceive Returns the
 *   function that unsubscribes. A push carries at most an id.
 */

async function loadInterestId(storage) {
  const interestId = (await storage.getItem(INTEREST_ID_KEY).catch(() => null)) ?? uuid.v4();

  await storage.setItem(INTEREST_ID_KEY, interestId);
  return interestId;
}

/**
 * Receives pushes over the app's own WebSocket, so only while the app is running.
 * @returns {PushService}
 */
export function createSocketPushService(platform) {
  return {
    onReceive: ({ realtime }, listener) =>
      realtime.subscribe(({ letterId, type }) => type === 'letter.sent' && listener({ letterId })),

    async register({ services, session }) {
      const pushInterestId = await loadInterestId(services.persistence.storage);

      await session.sendRequest({ body: { platform, pushInterestId }, method: 'POST', path: '/devices' });
    },
  };
}
