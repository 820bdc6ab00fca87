import type { OnlineServices } from '../../../src/services/groups/OnlineServices';
import type { FakeClock } from '../FakeClock';

export function createFakeOnlineServices(_clock: FakeClock) {
  return {} satisfies OnlineServices;
}
