import { useMemo } from 'react';

import { useDeviceLocale } from '../settings/DeviceLocaleContext';
import { useSettings } from '../settings/SettingsContext';
import { createFormatters, type Formatters } from './createFormatters';

export function useFormatters(): Formatters {
  const { uiLanguage, numberFormat } = useSettings();
  const deviceLocale = useDeviceLocale();
  return useMemo(
    () => createFormatters(uiLanguage, numberFormat, deviceLocale),
    [uiLanguage, numberFormat, deviceLocale],
  );
}
