import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import type { Settings } from '../../domain/settings/Settings';
import { createI18n } from '../../i18n/createI18n';
import { useServices } from '../../services/ServicesContext';
import { ThemeProvider } from '../../ui/theme/ThemeContext';

/** Applies the theme and interface language, and then reveals the app. */
export function AppearanceProvider({
  theme,
  uiLanguage,
  children,
}: PropsWithChildren<Pick<Settings, 'theme' | 'uiLanguage'>>): ReactElement {
  const { appWindow, layoutDirection } = useServices();
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  const i18n = useMemo(() => createI18n(uiLanguage), [uiLanguage]);

  useEffect(() => appWindow.setTheme(theme), [appWindow, theme]);
  useEffect(() => appWindow.hideSplashScreen(), [appWindow]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider isDark={isDark} isRightToLeft={layoutDirection.isRightToLeft()}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
