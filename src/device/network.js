import NetInfo from '@react-native-community/netinfo';

export const createNetwork = (apiUrl) => {
  const listeners = new Set();

  // "Online" means that our server responds. By default NetInfo asks Google, or trusts the OS.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => {
      // Android's events still carry the OS's result, and NetInfo corrects it only when the result of
      // this test changes. On a network that blocks Google, the app would otherwise stay offline.
      if (response.ok) listeners.forEach((listener) => listener(true));
      return response.ok;
    },
  });

  return {
    fetch: (url, options) => fetch(url, options),
    openSocket: (url) => new WebSocket(url),
    /** Calls `listener` with whether the phone is online, and returns the function that unsubscribes. */
    onConnectionChange: (listener) => {
      listeners.add(listener);
      const unsubscribe = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
};
