import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  MobileAds,
  TestIds,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';

import type { AdConsent, Ads, BannerProps } from '../services/Ads';

const BANNER_UNIT_ID =
  Platform.select({
    android: process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID,
    ios: process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID,
  }) || TestIds.ADAPTIVE_BANNER;

async function applyConsent({
  canRequestAds,
  privacyOptionsRequirementStatus,
}: AdsConsentInfo): Promise<AdConsent> {
  if (canRequestAds) {
    await MobileAds().initialize();
  }
  return {
    canRequestAds,
    hasPrivacyOptions:
      privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

/** Only the inline adaptive size honours `maxHeight`. On Android, both anchored sizes are large. */
function Banner({ maxHeight, onLoad, onFailure }: BannerProps): ReactElement {
  return (
    <BannerAd
      unitId={BANNER_UNIT_ID}
      size={BannerAdSize.INLINE_ADAPTIVE_BANNER}
      maxHeight={maxHeight}
      onAdLoaded={onLoad}
      onAdFailedToLoad={onFailure}
    />
  );
}

export const phoneAds: Ads = {
  async requestConsent() {
    // When the update fails, as it does offline, the choice stored on an earlier launch applies.
    const consentInfo = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo());
    return applyConsent(consentInfo);
  },
  showPrivacyOptions: () => AdsConsent.showPrivacyOptionsForm().then(applyConsent),
  Banner,
};
