import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { Network } from '../services/Network';

export const phoneNetwork: Network = {
  async isConnected() {
    // Android reports `isConnected: false` for a working connection of a type that it cannot name.
    const { type } = await getNetworkStateAsync();
    return type !== NetworkStateType.NONE;
  },
};
