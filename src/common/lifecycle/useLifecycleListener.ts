import { useEffect, useEffectEvent } from 'react';

import type { LifecycleState } from '../../services/AppLifecycle';
import { useServices } from '../../services/ServicesContext';

/** Calls `listener` whenever the app enters `expectedState`. */
export function useLifecycleListener(expectedState: LifecycleState, listener: () => void): void {
  const { appLifecycle } = useServices();
  const handleStateChange = useEffectEvent((state: LifecycleState) => {
    if (state === expectedState) {
      listener();
    }
  });
  useEffect(() => appLifecycle.addListener((state) => handleStateChange(state)), [appLifecycle]);
}
