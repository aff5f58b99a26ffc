import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/adapters';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server. The services judge throughput by their own requests.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previous: NetInfoState | null = null;
      return NetInfo.addEventListener((state) => {
        // NetInfo also reports signal strength, and each report restarts the Firestore connection.
        if (state.type === previous?.type && state.isConnected === previous.isConnected) return;
        previous = state;
        // Null means unknown, and must not block a request that could succeed.
        listener(state.isConnected !== false);
      });
    },
  };
}
