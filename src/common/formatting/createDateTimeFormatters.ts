import type { TFunction } from 'i18next';

import type { DateShift } from '../../domain/date-difference/shiftDate';
import { FIRST_MONDAY_EPOCH_DAY, toIsoDate } from '../../domain/dates/epochDays';
import { MINUTES_PER_HOUR } from '../../domain/dates/timeUnits';
import { MINUS_SIGN } from '../../domain/numbers/formatNumber';
import { getLocationName } from '../../domain/zones/locationNames';
import { getWallTime } from '../../domain/zones/resolveWallTime';
import { formatUtcOffset } from '../../domain/zones/utcOffsets';
import { toUtcTimestamp, type WallTime } from '../../domain/zones/WallTime';
import type { ZoneLocation } from '../../domain/zones/ZoneLocation';
import { isZoneSupported } from '../../domain/zones/zoneRules';
import type { Formatters } from './createFormatters';

export interface DateTimeFormatters extends Formatters {
  formatLocation: (location: ZoneLocation) => string;
  /** "UTC+5:30" */
  formatOffset: (offsetMs: number) => string;
  /** "14:00" */
  formatClockTime: (wallTime: WallTime) => string;
  /** "Jan 12, 2027, 14:00" */
  formatWallTime: (wallTime: WallTime) => string;
  /** "Jan 12, 2027, 14:00 · London". A zone that the device lacks is replaced by UTC. */
  formatZonedTime: (timestamp: number, location: ZoneLocation) => string;
  /** "3 business days" */
  formatCount: (count: number, unit: DateShift['unit']) => string;
  /** "5 h 30 min" */
  formatMinutes: (totalMinutes: number) => string;
  /** "2 days 5 h 30 min" */
  formatDuration: (dayCount: number, remainingMinutes: number) => string;
  /** "Jan 8, 2027 + 3 months" */
  formatShift: (shift: DateShift) => string;
  formatWeekday: (isoWeekday: number, style: 'weekday' | 'longWeekday') => string;
}

export function createDateTimeFormatters(formatters: Formatters, t: TFunction): DateTimeFormatters {
  const { language, formatIsoDate, formatMath, formatNumber, formatTime } = formatters;

  const formatLocation = (location: ZoneLocation) => getLocationName(location, language);

  const formatClockTime = (wallTime: WallTime) => formatTime(toUtcTimestamp(wallTime), 'UTC');

  const formatWallTime = (wallTime: WallTime) =>
    t('dateTime.dateAndTime', {
      date: formatIsoDate(wallTime.date, 'medium'),
      time: formatClockTime(wallTime),
    });

  const formatCount = (count: number, unit: DateShift['unit']) =>
    t(`dateTime.counts.${unit}`, { count, number: formatNumber(String(count)) });

  function formatZonedTime(timestamp: number, location: ZoneLocation) {
    const shownLocation = isZoneSupported(location.zone) ? location : { zone: 'UTC' };
    const wallTime = getWallTime(timestamp, shownLocation.zone);
    return `${formatWallTime(wallTime)} · ${formatLocation(shownLocation)}`;
  }

  function formatMinutes(totalMinutes: number) {
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const hours = formatNumber(String(Math.floor(totalMinutes / MINUTES_PER_HOUR)));
    if (minutes === 0) {
      return t('dateTime.hours', { hours });
    }
    return totalMinutes < MINUTES_PER_HOUR
      ? t('dateTime.minutes', { minutes })
      : t('dateTime.hoursAndMinutes', { hours, minutes });
  }

  function formatDuration(dayCount: number, remainingMinutes: number) {
    if (remainingMinutes === 0) {
      return formatCount(dayCount, 'days');
    }
    const timeText = formatMinutes(remainingMinutes);
    return dayCount === 0 ? timeText : `${formatCount(dayCount, 'days')} ${timeText}`;
  }

  return {
    ...formatters,
    formatLocation,
    // A line can break after a hyphen, but not after a minus sign.
    formatOffset: (offsetMs) => formatMath(formatUtcOffset(offsetMs).replace('-', MINUS_SIGN)),
    formatClockTime,
    formatWallTime,
    formatZonedTime,
    formatCount,
    formatMinutes,
    formatDuration,
    formatShift: ({ date, operation, count, unit }) =>
      `${formatIsoDate(date, 'medium')} ${operation === 'add' ? '+' : '−'} ${formatCount(count, unit)}`,
    formatWeekday: (isoWeekday, style) =>
      formatIsoDate(toIsoDate(FIRST_MONDAY_EPOCH_DAY + isoWeekday - 1), style),
  };
}
