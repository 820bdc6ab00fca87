import { formatDate, formatIsoDate, type DateStyle } from '../../domain/dates/formatDate';
import { isRightToLeft, type Language } from '../../domain/languages/Language';
import { formatMoney, formatUnroundedMoney } from '../../domain/money/formatMoney';
import { formatNumber, formatPlainNumber } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/NumberFormat';
import type { DeviceLocale } from '../../domain/settings/DeviceLocale';
import { isolateLeftToRight } from '../../domain/text/directionMarks';

/** Display formatting in the user's language and number format. Numbers are decimal strings. */
export interface Formatters {
  language: Language;
  numberFormat: NumberFormat;
  /** Keeps a formula, or a number with its unit, left to right in a right-to-left language. */
  formatMath: (text: string) => string;
  formatNumber: (value: string) => string;
  /** Ungrouped, for the clipboard. */
  formatPlainNumber: (value: string) => string;
  formatPercent: (value: string) => string;
  formatMoney: (amount: string, currency: string) => string;
  formatUnroundedMoney: (amount: string, currency: string) => string;
  /** `timeZone` defaults to the device's. */
  formatDate: (timestamp: number, style: DateStyle, timeZone?: string) => string;
  formatIsoDate: (isoDate: string, style: DateStyle) => string;
  /** Follows the device's 12 or 24-hour setting. */
  formatTime: (timestamp: number, timeZone?: string) => string;
}

export function createFormatters(
  language: Language,
  numberFormat: NumberFormat,
  deviceLocale: DeviceLocale,
): Formatters {
  const formatMath = isRightToLeft(language) ? isolateLeftToRight : (text: string) => text;
  const locale = { language, numberFormat, regionCode: deviceLocale.regionCode };
  const deviceZone = deviceLocale.timeZone;
  const timeStyle = deviceLocale.uses24HourClock ? 'time24' : 'time12';
  return {
    language,
    numberFormat,
    formatMath,
    formatNumber: (value) => formatMath(formatNumber(value, numberFormat)),
    formatPlainNumber: (value) => formatPlainNumber(value, numberFormat),
    formatPercent: (value) => formatMath(`${formatNumber(value, numberFormat)}%`),
    formatMoney: (amount, currency) => formatMath(formatMoney(amount, currency, locale)),
    formatUnroundedMoney: (amount, currency) =>
      formatMath(formatUnroundedMoney(amount, currency, locale)),
    formatDate: (timestamp, style, timeZone = deviceZone) =>
      formatDate(timestamp, style, locale, timeZone),
    formatIsoDate: (isoDate, style) => formatIsoDate(isoDate, style, locale),
    formatTime: (timestamp, timeZone = deviceZone) =>
      formatDate(timestamp, timeStyle, locale, timeZone),
  };
}
