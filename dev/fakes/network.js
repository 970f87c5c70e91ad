import { createEmitter } from './emitter';

/** Wraps the real network with a flight mode. */
export function createFakeNetwork({ network }, deviceState) {
  const { emit, subscribe } = createEmitter();
  const sockets = new Set();
  const isOffline = () => deviceState.isOffline === 'true';

  function closeSockets() {
    sockets.forEach((socket) => socket.close());
    sockets.clear();
  }

  function setOffline(shouldBeOffline) {
    deviceState.isOffline = String(shouldBeOffline);
    closeSockets();
    emit(!shouldBeOffline);
  }

  function assertOnline() {
    if (isOffline()) {
      throw new TypeError('Network request failed');
    }
  }

  const fakeNetwork = {
    createSocket(url) {
      assertOnline();

      const socket = network.createSocket(url);

      sockets.add(socket);
      return socket;
    },
    async fetch(url, options) {
      assertOnline();
      return network.fetch(url, options).finally(assertOnline);
    },
    subscribe,
  };

  return {
    actions: { 'Go offline': () => setOffline(true), 'Go online': () => setOffline(false) },
    closeSockets,
    describeState: () => [`Network: ${isOffline() ? 'offline' : 'online'}`],
    services: { network: fakeNetwork },
    setOffline,
  };
}
