import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a third-party host. A network without a route to the
// server counts as online, and requests on it fail with their own message.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
