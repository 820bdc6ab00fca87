import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../services/LayoutDirection';

export const phoneLayoutDirection: LayoutDirection = {
  isRightToLeft: () => I18nManager.isRTL,
  reloadWithDirection(isRightToLeft) {
    // Without allowRTL(false), a right-to-left device language overrides forceRTL(false).
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    return reloadAppAsync('Layout direction changed');
  },
};
