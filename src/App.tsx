import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AdsProvider } from './common/ads/AdsContext';
import { DatabaseContext } from './common/database/DatabaseContext';
import { FeatureFlagsProvider } from './common/feature-flags/FeatureFlagsContext';
import { DeviceLocaleProvider, useDeviceLocale } from './common/settings/DeviceLocaleContext';
import { PreferenceStoreContext } from './common/settings/PreferenceStore';
import { SettingsProvider, useSettings } from './common/settings/SettingsContext';
import { AppearanceProvider } from './common/startup/AppearanceProvider';
import { ErrorBoundary } from './common/startup/ErrorBoundary';
import { FailureScreen } from './common/startup/FailureScreen';
import { useStoredState } from './common/startup/useStoredState';
import { resolveLanguage } from './domain/languages/resolveLanguage';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { ToastProvider } from './ui/overlays/ToastContext';

function MainContent() {
  const { theme, uiLanguage } = useSettings();
  return (
    <AppearanceProvider theme={theme} uiLanguage={uiLanguage}>
      <ErrorBoundary>
        <ToastProvider>
          <FeatureFlagsProvider>
            <AdsProvider>
              <RootNavigator />
            </AdsProvider>
          </FeatureFlagsProvider>
        </ToastProvider>
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

/** Renders nothing, under the splash screen, until the database has opened or failed to. */
function StoredStateLoader() {
  const storedState = useStoredState(useServices());
  const { languageTags } = useDeviceLocale();
  if (storedState.status === 'loading') {
    return null;
  }
  if (storedState.status === 'error') {
    return (
      <AppearanceProvider theme="system" uiLanguage={resolveLanguage(languageTags)}>
        <FailureScreen cause="database" onRetry={storedState.retry} />
      </AppearanceProvider>
    );
  }
  const { database, preferenceStore, settings } = storedState.value;
  return (
    <DatabaseContext value={database}>
      <PreferenceStoreContext value={preferenceStore}>
        <SettingsProvider initialSettings={settings}>
          <MainContent />
        </SettingsProvider>
      </PreferenceStoreContext>
    </DatabaseContext>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <DeviceLocaleProvider>
              <StoredStateLoader />
            </DeviceLocaleProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
