import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../services/Haptics';

export const phoneHaptics: Haptics = {
  playKeyPress() {
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
        : impactAsync(ImpactFeedbackStyle.Light);
    // A key press must still work on a device that has no haptic engine.
    feedback.catch(() => undefined);
  },
};
