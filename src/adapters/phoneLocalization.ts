import { getCalendars, getLocales } from 'expo-localization';

import type { Localization } from '../services/Localization';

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
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
