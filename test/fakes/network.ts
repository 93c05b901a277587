import type { Network } from '../../src/types/devices';

export interface FakeNetwork extends Network {
  isOnline: boolean;
}

export function createFakeNetwork(): FakeNetwork {
  const network: FakeNetwork = {
    isOnline: true,
    isConnected: async () => network.isOnline,
  };
  return network;
}
