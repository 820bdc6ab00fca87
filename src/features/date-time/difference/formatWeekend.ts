import type { TFunction } from 'i18next';

import type { DateTimeFormatters } from '../../../common/formatting/createDateTimeFormatters';
import type { WeekendDays } from '../../../domain/date-difference/businessDays';

/** Returns a list such as "Sat · Sun". The comma differs by script, and the dot does not. */
export function formatWeekend(
  weekendDays: WeekendDays,
  { formatWeekday }: DateTimeFormatters,
  t: TFunction,
): string {
  return weekendDays.length === 0
    ? t('dateDifference.noWeekend')
    : weekendDays.map((weekday) => formatWeekday(weekday, 'weekday')).join(' · ');
}
