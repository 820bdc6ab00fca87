import { useEffect, useEffectEvent, type ReactElement } from 'react';

import type { AdConsent, Ads, BannerProps } from '../../src/services/Ads';
import { Text } from '../../src/ui/Text';

type LoadStatus = 'pending' | 'loaded' | 'failed';

function PlaceholderBanner({ ads, onLoad, onFailure }: BannerProps & { ads: FakeAds }) {
  const reportStatus = useEffectEvent(() => {
    if (ads.loadStatus === 'loaded') {
      onLoad();
    } else if (ads.loadStatus === 'failed') {
      onFailure();
    }
  });
  useEffect(() => ads.observeLoadStatus(() => reportStatus()), [ads]);
  return (
    <Text variant="tab" color="textMuted">
      Advertisement
    </Text>
  );
}

export class FakeAds implements Ads {
  consent: AdConsent = { canRequestAds: true, hasPrivacyOptions: true };
  consentRequestCount = 0;
  loadStatus: LoadStatus = 'loaded';
  private listeners = new Set<() => void>();

  requestConsent = async () => {
    this.consentRequestCount += 1;
    return this.consent;
  };

  showPrivacyOptions = async () => this.consent;

  Banner = (props: BannerProps): ReactElement => <PlaceholderBanner ads={this} {...props} />;

  /** Calls `listener` now and after each change. Returns a function that removes it. */
  observeLoadStatus(listener: () => void): () => void {
    listener();
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setLoadStatus(loadStatus: LoadStatus): void {
    this.loadStatus = loadStatus;
    this.listeners.forEach((listener) => listener());
  }
}
