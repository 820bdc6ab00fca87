import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import type { DeviceLocale } from '../../domain/settings/DeviceLocale';
import { useServices } from '../../services/ServicesContext';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { useLifecycleListener } from '../lifecycle/useLifecycleListener';

const DeviceLocaleContext = createContext<DeviceLocale | null>(null);

/** Reads the device's regional settings, and again whenever the app returns to the foreground. */
export function DeviceLocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { localization } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(localization.getDeviceLocale);
  useLifecycleListener('foreground', () => setDeviceLocale(localization.getDeviceLocale()));
  return <DeviceLocaleContext value={deviceLocale}>{children}</DeviceLocaleContext>;
}

export function useDeviceLocale(): DeviceLocale {
  return useRequiredContext(DeviceLocaleContext, 'DeviceLocaleProvider');
}
