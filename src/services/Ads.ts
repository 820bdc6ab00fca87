import type { ComponentType } from 'react';

export interface AdConsent {
  canRequestAds: boolean;
  /** True where the law gives the user choices, which `showPrivacyOptions` presents. */
  hasPrivacyOptions: boolean;
}

export interface BannerProps {
  maxHeight: number;
  /** Either callback can run again whenever the banner refreshes its ad. */
  onLoad: () => void;
  onFailure: () => void;
}

export interface Ads {
  /** Shows the consent form if one is required, and starts the ad SDK once that is allowed. */
  requestConsent: () => Promise<AdConsent>;
  /** Rejects when the form cannot be loaded. */
  showPrivacyOptions: () => Promise<AdConsent>;
  /** Requests an ad when it mounts, so it must not mount before `canRequestAds` is true. */
  Banner: ComponentType<BannerProps>;
}
