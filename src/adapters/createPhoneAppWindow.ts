import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';

import type { AppWindow } from '../services/AppWindow';

/** Call it before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createPhoneAppWindow(): AppWindow {
  void preventAutoHideAsync();
  return {
    hideSplashScreen: hide,
    setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
