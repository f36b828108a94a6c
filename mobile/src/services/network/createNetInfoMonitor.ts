import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './NetworkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL to test reachability.
  configure({ reachabilityShouldRun: () => false });

  return {
    watchOnline: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
