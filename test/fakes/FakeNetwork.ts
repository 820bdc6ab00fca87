import type { Network } from '../../src/services/Network';

export class FakeNetwork implements Network {
  isOffline = false;

  isConnected = async () => !this.isOffline;
}
