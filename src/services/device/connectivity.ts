import NetInfo from '@react-native-community/netinfo';
import type { Services } from '../types';

// By default NetInfo polls a Google URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Services['connectivity'] = {
  subscribe(listener) {
    let wasConnected: boolean | null = null;
    // NetInfo also emits when a detail such as the signal strength changes.
    return NetInfo.addEventListener(state => {
      // An unknown state counts as connected, so that sync is attempted.
      const isConnected = state.isConnected ?? true;
      if (isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    });
  },
};
