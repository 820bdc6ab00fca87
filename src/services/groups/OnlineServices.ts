import type { Ads } from '../Ads';
import type { Camera } from '../Camera';
import type { FeatureFlagSource } from '../FeatureFlagSource';
import type { Gallery } from '../Gallery';
import type { Microphone } from '../Microphone';
import type { Network } from '../Network';
import type { RecognitionService } from '../RecognitionService';

export interface OnlineServices {
  /** Always returns the same camera. Its library queries the hardware on import, so it loads late. */
  loadCamera: () => Camera;
  ads: Ads;
  featureFlagSource: FeatureFlagSource;
  gallery: Gallery;
  microphone: Microphone;
  network: Network;
  recognition: RecognitionService;
}
