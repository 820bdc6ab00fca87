import type { OnlineServices } from '../../services/groups/OnlineServices';
import { createHttpFeatureFlagSource } from '../createHttpFeatureFlagSource';
import { createHttpRecognitionService } from '../createHttpRecognitionService';
import { createPhoneMicrophone } from '../createPhoneMicrophone';
import { phoneAds } from '../phoneAds';
import { phoneGallery } from '../phoneGallery';
import { phoneNetwork } from '../phoneNetwork';

export function createPhoneOnlineServices(): OnlineServices {
  return {
    loadCamera: () => require('../phoneCamera').phoneCamera,
    ads: phoneAds,
    featureFlagSource: createHttpFeatureFlagSource(process.env.EXPO_PUBLIC_BACKEND_URL),
    gallery: phoneGallery,
    microphone: createPhoneMicrophone(),
    network: phoneNetwork,
    recognition: createHttpRecognitionService(process.env.EXPO_PUBLIC_BACKEND_URL),
  };
}
