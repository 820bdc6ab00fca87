import { useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useSettings } from './SettingsContext';

/** Returns `playKeyHaptic`, which does nothing while the Haptics setting is off. */
export function useKeyHaptic(): () => void {
  const { haptics } = useServices();
  const { isHapticsEnabled } = useSettings();
  return useCallback(() => {
    if (isHapticsEnabled) {
      haptics.playKeyPress();
    }
  }, [haptics, isHapticsEnabled]);
}
