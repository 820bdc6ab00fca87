import type { TFunction } from 'i18next';

import type { DateTimeFormatters } from '../../../common/formatting/createDateTimeFormatters';
import type { ConvertedTime } from '../../../domain/zones/convertTime';

/** Returns a line such as "Wed, next day · 11 h ahead". */
export function describeConversion(
  { wallTime, minutesAhead, dayShift }: ConvertedTime,
  { formatIsoDate, formatMinutes }: DateTimeFormatters,
  t: TFunction,
): string {
  function describeDay() {
    const weekday = formatIsoDate(wallTime.date, 'weekday');
    switch (dayShift) {
      case 0:
        return weekday;
      case 1:
        return t('zones.nextDay', { weekday });
      case -1:
        return t('zones.previousDay', { weekday });
      default:
        return formatIsoDate(wallTime.date, 'full');
    }
  }

  function describeOffset() {
    if (minutesAhead === 0) {
      return t('zones.sameTime');
    }
    const duration = formatMinutes(Math.abs(minutesAhead));
    return minutesAhead > 0 ? t('zones.ahead', { duration }) : t('zones.behind', { duration });
  }

  return `${describeDay()} · ${describeOffset()}`;
}
