import { DateTime } from 'luxon';

import { toEpochDay, toIsoDate } from '../dates/epochDays';
import { DAY_MS } from '../dates/timeUnits';
import type { Result } from '../Result';
import { addBusinessDays, type WeekendDays } from './businessDays';

export const SHIFT_OPERATIONS = ['add', 'subtract'] as const;
export const SHIFT_UNITS = ['days', 'businessDays', 'months', 'years'] as const;

/** The first full year of the Gregorian calendar. Devices format earlier dates as Julian. */
export const MIN_YEAR = 1583;
export const MAX_YEAR = 9999;

export interface DateShift {
  date: string;
  operation: (typeof SHIFT_OPERATIONS)[number];
  /** A non-negative integer. */
  count: number;
  unit: (typeof SHIFT_UNITS)[number];
  weekendDays: WeekendDays;
}

/** Returns NaN beyond the range of a JavaScript date. */
function calculateEpochDay({ date, operation, count, unit, weekendDays }: DateShift): number {
  const signedCount = operation === 'add' ? count : -count;
  if (unit === 'businessDays') {
    return addBusinessDays(toEpochDay(date), signedCount, weekendDays);
  }
  const shiftedDate = DateTime.fromISO(date, { zone: 'utc' }).plus({ [unit]: signedCount });
  return shiftedDate.toMillis() / DAY_MS;
}

/** Returns the shifted ISO date. A day that the resulting month lacks becomes its last day. */
export function shiftDate(shift: DateShift): Result<string, 'outOfRange'> {
  const epochDay = calculateEpochDay(shift);
  const isInRange =
    epochDay >= toEpochDay(`${MIN_YEAR}-01-01`) && epochDay <= toEpochDay(`${MAX_YEAR}-12-31`);
  return isInRange
    ? { status: 'ok', value: toIsoDate(epochDay) }
    : { status: 'error', code: 'outOfRange' };
}
