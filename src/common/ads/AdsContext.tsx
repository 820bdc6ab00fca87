import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { AdConsent } from '../../services/Ads';
import { useServices } from '../../services/ServicesContext';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { useFeatureFlags } from '../feature-flags/FeatureFlagsContext';
import { useLifecycleListener } from '../lifecycle/useLifecycleListener';

interface AdsState extends AdConsent {
  showPrivacyOptions: () => Promise<void>;
  isLayoutLocked: boolean;
  /** Returns a function that releases the lock. */
  lockLayout: () => () => void;
}

const NO_CONSENT: AdConsent = { canRequestAds: false, hasPrivacyOptions: false };

const AdsContext = createContext<AdsState | null>(null);

/** Runs the consent flow while the `ads_enabled` flag is on. */
export function AdsProvider({ children }: PropsWithChildren): ReactElement {
  const { ads } = useServices();
  const isEnabled = useFeatureFlags().ads_enabled;
  const [consent, setConsent] = useState(NO_CONSENT);
  const [lockCount, setLockCount] = useState(0);

  const requestConsent = useCallback(() => {
    if (isEnabled) {
      ads.requestConsent().then(setConsent, () => setConsent(NO_CONSENT));
    }
  }, [ads, isEnabled]);
  useEffect(requestConsent, [requestConsent]);
  // A first launch without internet cannot load the consent form.
  useLifecycleListener('foreground', () => {
    if (!consent.canRequestAds) {
      requestConsent();
    }
  });

  const lockLayout = useCallback(() => {
    setLockCount((count) => count + 1);
    return () => setLockCount((count) => count - 1);
  }, []);

  const state = useMemo(
    () => ({
      ...(isEnabled ? consent : NO_CONSENT),
      showPrivacyOptions: () => ads.showPrivacyOptions().then(setConsent),
      isLayoutLocked: lockCount > 0,
      lockLayout,
    }),
    [ads, consent, isEnabled, lockCount, lockLayout],
  );
  return <AdsContext value={state}>{children}</AdsContext>;
}

export function useAds(): AdsState {
  return useRequiredContext(AdsContext, 'AdsProvider');
}
