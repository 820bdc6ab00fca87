import { DateTime } from 'luxon';

import { DAY_MS, MINUTE_MS } from '../dates/timeUnits';
import { getLuxonZone, getOffsetMs } from '../zones/zoneRules';

/** Every figure is measured from the earlier instant to the later one, so none is negative. */
export interface Difference {
  isReversed: boolean;
  /** Whole days on the zone's calendar, where a day may have 23 or 25 hours. */
  dayCount: number;
  /** The time that elapses after those whole days. */
  remainingMinutes: number;
  elapsedMinutes: number;
  /** `dayCount` in larger units. */
  calendarSpan: { years: number; months: number; days: number };
}

function countWholeDays(earlier: DateTime, later: DateTime): number {
  // A clock change moves the count at most one day from the number of 24-hour periods.
  let dayCount = Math.floor((later.toMillis() - earlier.toMillis()) / DAY_MS) + 1;
  while (dayCount > 0 && earlier.plus({ days: dayCount }) > later) {
    dayCount -= 1;
  }
  return dayCount;
}

function calculateCalendarSpan(wallMs: number, dayCount: number): Difference['calendarSpan'] {
  const start = DateTime.fromMillis(wallMs, { zone: 'utc' });
  const end = start.plus({ days: dayCount });
  const { years, months, days } = end.diff(start, ['years', 'months', 'days']);
  return { years, months, days };
}

export function calculateDifference(
  startTimestamp: number,
  endTimestamp: number,
  zone: string,
): Difference {
  const earlierMs = Math.min(startTimestamp, endTimestamp);
  const laterMs = Math.max(startTimestamp, endTimestamp);
  const options = { zone: getLuxonZone(zone) };
  const earlier = DateTime.fromMillis(earlierMs, options);
  const dayCount = countWholeDays(earlier, DateTime.fromMillis(laterMs, options));
  const remainingMs = laterMs - earlier.plus({ days: dayCount }).toMillis();
  return {
    isReversed: endTimestamp < startTimestamp,
    dayCount,
    remainingMinutes: Math.floor(remainingMs / MINUTE_MS),
    elapsedMinutes: Math.floor((laterMs - earlierMs) / MINUTE_MS),
    calendarSpan: calculateCalendarSpan(earlierMs + getOffsetMs(earlierMs, zone), dayCount),
  };
}
