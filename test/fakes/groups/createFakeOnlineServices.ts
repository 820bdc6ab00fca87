import type { OnlineServices } from '../../../src/services/groups/OnlineServices';
import { FakeAds } from '../FakeAds';
import type { FakeClock } from '../FakeClock';
import { FakeFeatureFlagSource } from '../FakeFeatureFlagSource';

export function createFakeOnlineServices(_clock: FakeClock) {
  return {
    ads: new FakeAds(),
    featureFlagSource: new FakeFeatureFlagSource(),
  } satisfies OnlineServices;
}
