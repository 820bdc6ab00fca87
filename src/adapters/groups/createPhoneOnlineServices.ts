import type { OnlineServices } from '../../services/groups/OnlineServices';
import { createHttpFeatureFlagSource } from '../createHttpFeatureFlagSource';
import { phoneAds } from '../phoneAds';

export function createPhoneOnlineServices(): OnlineServices {
  return {
    ads: phoneAds,
    featureFlagSource: createHttpFeatureFlagSource(process.env.EXPO_PUBLIC_BACKEND_URL),
  };
}
