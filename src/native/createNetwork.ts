import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from '../services/Network';

/** An unknown state counts as connected, so that a request is attempted. */
function isStateConnected({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

export function createNetwork(): Network {
  // By default NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: async () => isStateConnected(await NetInfo.fetch()),

    // NetInfo also reports the initial state and changes of signal strength.
    onConnectionChange(listener) {
      let wasConnected = true;
      return NetInfo.addEventListener(state => {
        const isConnected = isStateConnected(state);
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
