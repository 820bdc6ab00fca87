import type { DeviceLocale } from '../domain/settings/DeviceLocale';

export interface Localization {
  getDeviceLocale: () => DeviceLocale;
}
