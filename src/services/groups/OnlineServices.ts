import type { Ads } from '../Ads';
import type { FeatureFlagSource } from '../FeatureFlagSource';

export interface OnlineServices {
  ads: Ads;
  featureFlagSource: FeatureFlagSource;
}
