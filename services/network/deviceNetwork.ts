import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network, NetworkStatus } from './network';

function toNetworkStatus(state: NetInfoState): NetworkStatus {
  return {
    // null means unknown; a request then decides.
    isConnected: state.isConnected !== false,
    isMetered: state.details?.isConnectionExpensive ?? true,
  };
}

export function createDeviceNetwork(): Network {
  // By default NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getStatus: async () => toNetworkStatus(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetworkStatus(state))),
  };
}
