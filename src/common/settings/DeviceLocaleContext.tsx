import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { DeviceLocale } from '../../domain/settings/DeviceLocale';
import { useServices } from '../../services/ServicesContext';
import { useRequiredContext } from '../../ui/useRequiredContext';

const DeviceLocaleContext = createContext<DeviceLocale | null>(null);

/** Reads the device's regional settings, and again whenever the app returns to the foreground. */
export function DeviceLocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { appLifecycle, localization } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(localization.getDeviceLocale);
  useEffect(
    () =>
      appLifecycle.addListener((state) => {
        if (state === 'foreground') {
          setDeviceLocale(localization.getDeviceLocale());
        }
      }),
    [appLifecycle, localization],
  );
  return <DeviceLocaleContext value={deviceLocale}>{children}</DeviceLocaleContext>;
}

export function useDeviceLocale(): DeviceLocale {
  return useRequiredContext(DeviceLocaleContext, 'DeviceLocaleProvider');
}
