import NetInfo from '@react-native-community/netinfo';

export const createNetwork = (apiUrl) => {
  // "Online" means that our server answers. By default NetInfo asks Google, or trusts the OS.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  return {
    fetch: (url, options) => fetch(url, options),
    openSocket: (url) => new WebSocket(url),
    /** Calls `listener` with whether the phone is online, and returns the function that unsubscribes. */
    onConnectionChange: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
};
