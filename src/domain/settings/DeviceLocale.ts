/** The device's regional settings. A field is null when the device does not report it. */
export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  regionCode: string | null;
  currencyCode: string | null;
  decimalMark: string | null;
  /** IANA zone identifier. */
  timeZone: string;
  uses24HourClock: boolean;
}
