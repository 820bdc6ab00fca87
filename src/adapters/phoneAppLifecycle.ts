import { AppState, Linking } from 'react-native';

import type { AppLifecycle } from '../services/AppLifecycle';

export const phoneAppLifecycle: AppLifecycle = {
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" under a permission prompt, while the app is still on screen.
      if (state === 'active' || state === 'background') {
        listener(state === 'active' ? 'foreground' : 'background');
      }
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
