import { getCalendars, getLocales } from 'expo-localization';

import { MINUTE_MS } from '../domain/dates/timeUnits';
import { formatUtcOffset } from '../domain/zones/utcOffsets';
import { getLuxonZone, isZoneSupported } from '../domain/zones/zoneRules';
import type { Localization } from '../services/Localization';

/** A device can report a zone ID that its own `Intl` rejects, such as Asia/Kolkata on iOS. */
function getSupportedZoneId(deviceZoneId: string | null): string {
  return deviceZoneId !== null && isZoneSupported(deviceZoneId)
    ? getLuxonZone(deviceZoneId).name
    : formatUtcOffset(-new Date().getTimezoneOffset() * MINUTE_MS);
}

export const phoneLocalization: Localization = {
  getDeviceLocale() {
    const locales = getLocales();
    const [{ regionCode, currencyCode, decimalSeparator }] = locales;
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode,
      currencyCode,
      decimalMark: decimalSeparator,
      timeZone: getSupportedZoneId(timeZone),
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
