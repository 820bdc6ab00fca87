import type { Settings } from '../domain/settings/Settings';

export interface AppWindow {
  hideSplashScreen: () => void;
  /** Applies `theme` to native controls, such as the date picker and the share sheet. */
  setTheme: (theme: Settings['theme']) => void;
}
