import type { Settings } from '../../src/domain/settings/Settings';
import type { AppWindow } from '../../src/services/AppWindow';

export class FakeAppWindow implements AppWindow {
  isSplashScreenVisible = true;
  theme: Settings['theme'] = 'system';

  hideSplashScreen = () => {
    this.isSplashScreenVisible = false;
  };

  setTheme = (theme: Settings['theme']) => {
    this.theme = theme;
  };
}
