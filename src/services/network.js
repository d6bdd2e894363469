import NetInfo from '@react-native-community/netinfo';

/** "Online" means that Jumpbag's server answers, which a Wi-Fi portal cannot fake. */
export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response =>
      response.ok && (await response.json()).status === 'ok',
    reachabilityShortTimeout: 15_000,
    // Android's own test needs the internet, and the server may be on a local network.
    useNativeReachability: false,
  });

  return {
    // Both fields are null while NetInfo is still finding out.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
