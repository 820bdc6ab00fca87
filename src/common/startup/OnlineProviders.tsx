import type { PropsWithChildren, ReactElement } from 'react';

import { AdsProvider } from '../ads/AdsContext';
import { FeatureFlagsProvider } from '../feature-flags/FeatureFlagsContext';

export function OnlineProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <FeatureFlagsProvider>
      <AdsProvider>{children}</AdsProvider>
    </FeatureFlagsProvider>
  );
}
