import NetInfo from '@react-native-community/netinfo';

/** Calls `onChange(isOnline)` when `reachabilityUrl` becomes reachable or unreachable. */
export function subscribeToNetwork({ reachabilityUrl, onChange }) {
  NetInfo.configure({
    reachabilityUrl,
    reachabilityMethod: 'GET',
    // An error status is the server's fault, not the connection's.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });

  return NetInfo.addEventListener(({ isInternetReachable }) => {
    // The value is null while a reachability request is in flight.
    if (typeof isInternetReachable === 'boolean') onChange(isInternetReachable);
  });
}
