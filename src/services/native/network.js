import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiBaseUrl) {
  // The default reachability probe is a third party's address.
  NetInfo.configure({
    reachabilityTest: async (response) => response.status === 200,
    reachabilityUrl: `${apiBaseUrl}/api/v1/health`,
  });

  return {
    createSocket: (url) => new WebSocket(url),
    fetch: (url, options) => fetch(url, options),
    /** Calls `listener(isConnected)` when the device goes offline, or online on another kind of network. */
    subscribe(listener) {
      let previousType;

      return NetInfo.addEventListener(({ isConnected, type }) => {
        const isFirstConnectedReport = previousType === undefined && isConnected;

        if (isConnected === null || type === previousType) {
          return;
        }
        previousType = type;
        if (!isFirstConnectedReport) {
          listener(isConnected);
        }
      });
    },
  };
}
