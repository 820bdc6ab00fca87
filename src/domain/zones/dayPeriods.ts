import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '../dates/timeUnits';
import { resolveWallTime } from './resolveWallTime';
import { createWallTime, toUtcTimestamp, type WallTime } from './WallTime';
import { getOffsetMs } from './zoneRules';

export const DAY_PERIODS = ['working', 'waking', 'night'] as const;

type DayPeriod = (typeof DAY_PERIODS)[number];

const WORKING_HOURS = { start: 9, end: 17 };
const WAKING_HOURS = { start: 7, end: 22 };

export function getDayPeriod(timestamp: number, zone: string): DayPeriod {
  const hour = new Date(timestamp + getOffsetMs(timestamp, zone)).getUTCHours();
  if (hour >= WORKING_HOURS.start && hour < WORKING_HOURS.end) {
    return 'working';
  }
  return hour >= WAKING_HOURS.start && hour < WAKING_HOURS.end ? 'waking' : 'night';
}

function findEarliestTimestamp(wallTime: WallTime, zone: string): number {
  const resolution = resolveWallTime(wallTime, zone);
  switch (resolution.status) {
    case 'unique':
      return resolution.timestamp;
    case 'gap':
      return findEarliestTimestamp(resolution.suggestion, zone);
    case 'overlap':
      return toUtcTimestamp(wallTime) - resolution.offsetsMs.first;
  }
}

/** Returns the instants of 00:00 to 23:00 on `date`. A skipped hour takes the time after the gap. */
export function listHourTimestamps(date: string, zone: string): number[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    findEarliestTimestamp(createWallTime(date, hour * MINUTES_PER_HOUR), zone),
  );
}
