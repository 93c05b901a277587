import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types/devices';

export function createNetwork(): Network {
  // Without this, NetInfo on iOS polls a Google host from its first use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async isConnected() {
      const state = await NetInfo.refresh();
      // Null means unknown, in which case the page load shows its own error.
      return state.isConnected !== false;
    },
  };
}
