import { WEEKEND_DAYS } from '../cldr/weekendDays';
import { getWeekday, toEpochDay } from '../dates/epochDays';
import { DAYS_PER_WEEK } from '../dates/timeUnits';

/** At most six distinct ISO weekdays, where 1 is Monday. */
export type WeekendDays = readonly number[];

export interface DayCounts {
  calendarDayCount: number;
  weekendDayCount: number;
  businessDayCount: number;
}

const SATURDAY_AND_SUNDAY = [6, 7];

export function getRegionWeekendDays(regionCode: string | null): number[] {
  return WEEKEND_DAYS[regionCode ?? ''] ?? SATURDAY_AND_SUNDAY;
}

/** Counts from `startDate`, which is included, toward `endDate`, which may be the earlier one. */
export function countBusinessDays(
  startDate: string,
  endDate: string,
  { weekendDays, includesEndDate }: { weekendDays: WeekendDays; includesEndDate: boolean },
): DayCounts {
  const startDay = toEpochDay(startDate);
  const dayDifference = toEpochDay(endDate) - startDay;
  const calendarDayCount = Math.abs(dayDifference) + (includesEndDate ? 1 : 0);

  let weekendDayCount = Math.floor(calendarDayCount / DAYS_PER_WEEK) * weekendDays.length;
  for (let index = 0; index < calendarDayCount % DAYS_PER_WEEK; index += 1) {
    if (weekendDays.includes(getWeekday(startDay + index * Math.sign(dayDifference)))) {
      weekendDayCount += 1;
    }
  }
  return {
    calendarDayCount,
    weekendDayCount,
    businessDayCount: calendarDayCount - weekendDayCount,
  };
}

/** Returns the `count`th business day after `epochDay`, or before it when `count` is negative. */
export function addBusinessDays(epochDay: number, count: number, weekendDays: WeekendDays): number {
  const direction = Math.sign(count);
  const businessDaysPerWeek = DAYS_PER_WEEK - weekendDays.length;
  // At least one day remains for the loop, so that a start on a weekend ends on a business day.
  const weekCount = Math.max(0, Math.floor((Math.abs(count) - 1) / businessDaysPerWeek));

  let resultDay = epochDay + direction * weekCount * DAYS_PER_WEEK;
  let remainingCount = Math.abs(count) - weekCount * businessDaysPerWeek;
  while (remainingCount > 0) {
    resultDay += direction;
    if (!weekendDays.includes(getWeekday(resultDay))) {
      remainingCount -= 1;
    }
  }
  return resultDay;
}
