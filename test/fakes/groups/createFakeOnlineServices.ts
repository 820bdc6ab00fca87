import type { OnlineServices } from '../../../src/services/groups/OnlineServices';
import { FakeAds } from '../FakeAds';
import { FakeCamera } from '../FakeCamera';
import type { FakeClock } from '../FakeClock';
import { FakeFeatureFlagSource } from '../FakeFeatureFlagSource';
import { FakeGallery } from '../FakeGallery';
import { FakeMicrophone } from '../FakeMicrophone';
import { FakeNetwork } from '../FakeNetwork';
import { FakeRecognitionService } from '../FakeRecognitionService';

export function createFakeOnlineServices(_clock: FakeClock) {
  const camera = new FakeCamera();
  return {
    loadCamera: () => camera,
    ads: new FakeAds(),
    featureFlagSource: new FakeFeatureFlagSource(),
    gallery: new FakeGallery(),
    microphone: new FakeMicrophone(),
    network: new FakeNetwork(),
    recognition: new FakeRecognitionService(),
  } satisfies OnlineServices;
}
