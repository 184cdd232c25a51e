import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../app-services';

/** Call it once at startup, because `configure` discards existing listeners. */
export function createNativeNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default probe contacts a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl.replace(/\/$/, '')}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async ({ status }) => status === 200,
  });
  return {
    // Reachability can lag by a minute, so it only triggers the listener, which retries the sync.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
