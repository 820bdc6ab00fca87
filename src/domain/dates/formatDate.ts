import type { WordsLanguage } from '../languages/Language';
import { normalizeDigits } from '../numbers/normalizeDigits';
import { getOffsetMs } from '../zones/zoneRules';

const DATE_STYLES = {
  /** "Jan 8" */
  dayMonth: { day: 'numeric', month: 'short' },
  /** "Jan 8, 2027" */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** "January 8, 2027" */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** "Fri, January 8, 2027" */
  full: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  /** "January 2027" */
  monthYear: { month: 'long', year: 'numeric' },
  /** "Fri" */
  weekday: { weekday: 'short' },
  /** "Friday" */
  longWeekday: { weekday: 'long' },
  /** "2:05 PM" */
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  /** "14:05" */
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateLocale {
  language: WordsLanguage;
  /** The device's region, which decides the order of day and month in English. */
  regionCode: string | null;
}

/** On iOS, Hermes ignores `-u-nu-latn` and writes Arabic, Persian and Bengali digits. */
const NATIVE_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u09e6-\u09ef]+/g;

/** Constructing a formatter takes milliseconds on Hermes, so each one is kept. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getLanguageTag({ language, regionCode }: DateLocale): string {
  if (language === 'en') {
    return regionCode === null || ['US', 'CA', 'PH'].includes(regionCode) ? 'en-US' : 'en-GB';
  }
  return language === 'sr' ? 'sr-Latn' : language;
}

function getFormatter(style: DateStyle, locale: DateLocale): Intl.DateTimeFormat {
  const languageTag = `${getLanguageTag(locale)}-u-ca-gregory-nu-latn`;
  const cacheKey = `${languageTag} ${style}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Formats an instant in `timeZone`, with the Gregorian calendar and ASCII digits. */
export function formatDate(
  timestamp: number,
  style: DateStyle,
  locale: DateLocale,
  timeZone: string,
): string {
  // `Intl` rejects some zone IDs that `getOffsetMs` accepts, so the offset is applied here.
  const text = getFormatter(style, locale)
    .format(timestamp + getOffsetMs(timestamp, timeZone))
    .replace(NATIVE_DIGITS, normalizeDigits);
  // On Android, Hermes requests the hours 1 to 24 for `hourCycle: 'h23'`.
  return style === 'time24' ? text.replace(/^24/, '00') : text;
}

/** Formats a calendar date such as "2027-01-08", which has no time zone. */
export function formatIsoDate(isoDate: string, style: DateStyle, locale: DateLocale): string {
  return formatDate(Date.parse(`${isoDate}T12:00:00Z`), style, locale, 'UTC');
}
