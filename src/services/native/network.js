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
    /** Calls `listener(isConnected)` when the device goes offline or online, or changes its network type. */
    subscribe(listener) {
      let previousState;

      return NetInfo.addEventListener(({ isConnected, type }) => {
        const isFirstConnectedReport = previousState === undefined && isConnected;
        const isUnchanged = isConnected === previousState?.isConnected && type === previousState.type;

        if (isConnected === null || isUnchanged) {
          return;
        }
        previousState = { isConnected, type };
        if (!isFirstConnectedReport) {
          listener(isConnected);
        }
      });
    },
  };
}
