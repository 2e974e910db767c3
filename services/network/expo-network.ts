import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Network } from './network';

export const expoNetwork: Network = {
  async checkIsOnline() {
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    return isConnected !== false && isInternetReachable !== false;
  },
  addChangeListener(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};
