import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './NetworkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL to test reachability.
  configure({ reachabilityShouldRun: () => false });

  return {
    watchOnline(listener) {
      let previousState: NetInfoState | null = null;

      return addEventListener((state) => {
        const hasSwitchedNetwork =
          previousState?.isConnected && state.isConnected && previousState.type !== state.type;
        previousState = state;
        if (hasSwitchedNetwork) listener(false);
        listener(state.isConnected !== false);
      });
    },
  };
}
