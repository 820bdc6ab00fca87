import { useCallback } from 'react';

import type { LocalTime } from '../../domain/invoice/LocalTime';
import { useServices } from '../../services/ServicesContext';
import { useDeviceLocale } from './DeviceLocaleContext';

/** Returns `getLocalTime`, which gives the current instant with the device's time zone. */
export function useLocalTime(): () => LocalTime {
  const { clock } = useServices();
  const { timeZone } = useDeviceLocale();
  return useCallback(() => ({ timestamp: clock.getTimestamp(), timeZone }), [clock, timeZone]);
}
