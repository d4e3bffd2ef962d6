import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../adapters';

function serializeConnectivity({ type, isConnected, isInternetReachable }: NetInfoState): string {
  return [type, isConnected, isInternetReachable !== false].join();
}

export function createNativeNetwork(apiUrl: string): NetworkAdapter {
  // The default reachability URL is a Google host.
  configure({ reachabilityUrl: `${apiUrl}/healthz` });

  return {
    subscribe(listener) {
      let previousConnectivity: string | undefined;
      // NetInfo also emits its initial state and every change of signal strength.
      return addEventListener((state) => {
        const connectivity = serializeConnectivity(state);
        if (previousConnectivity !== undefined && connectivity !== previousConnectivity) {
          listener();
        }
        previousConnectivity = connectivity;
      });
    },
  };
}
