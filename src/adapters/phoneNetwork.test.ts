import { getNetworkStateAsync } from 'expo-network';

import { phoneNetwork } from './phoneNetwork';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { NONE: 'NONE' },
}));

test.each([
  ['airplane mode is offline', { type: 'NONE', isConnected: false }, false],
  ['Wi-Fi is online', { type: 'WIFI', isConnected: true }, true],
  ['a connection of unknown type is tried', { type: 'UNKNOWN', isConnected: false }, true],
])('%s', async (_name, networkState, expected) => {
  getNetworkStateAsync.mockResolvedValue(networkState);

  expect(await phoneNetwork.isConnected()).toBe(expected);
});
