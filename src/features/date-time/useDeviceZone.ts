import { useDeviceLocale } from '../../common/settings/DeviceLocaleContext';
import { normalizeZone } from '../../domain/zones/zoneRules';

export function useDeviceZone(): string {
  return normalizeZone(useDeviceLocale().timeZone);
}
