import type { DeviceLocale } from '../../src/domain/settings/DeviceLocale';
import type { Localization } from '../../src/services/Localization';

export const US_DEVICE_LOCALE: DeviceLocale = {
  languageTags: ['en-US'],
  regionCode: 'US',
  currencyCode: 'USD',
  decimalMark: '.',
  timeZone: 'America/New_York',
  uses24HourClock: true,
};

export class FakeLocalization implements Localization {
  private deviceLocale = US_DEVICE_LOCALE;

  getDeviceLocale = () => this.deviceLocale;

  setDeviceLocale(changes: Partial<DeviceLocale>): void {
    this.deviceLocale = { ...this.deviceLocale, ...changes };
  }
}
