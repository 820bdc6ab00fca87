import { DAY_MS, DAYS_PER_WEEK } from './timeUnits';

/** 1970-01-05, the first Monday of the Unix epoch. */
export const FIRST_MONDAY_EPOCH_DAY = 4;

/** Returns the number of days from 1970-01-01 to a date such as "2027-01-08". */
export function toEpochDay(isoDate: string): number {
  return Date.parse(`${isoDate}T00:00:00Z`) / DAY_MS;
}

export function toIsoDate(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(epochDay: number): number {
  const remainder = (epochDay - FIRST_MONDAY_EPOCH_DAY) % DAYS_PER_WEEK;
  return ((remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
}
