import { DAY_MS, MINUTE_MS } from '../dates/timeUnits';
import { fromUtcTimestamp, type WallTime } from './WallTime';
import { getOffsetMs } from './zoneRules';

export interface ConvertedTime {
  wallTime: WallTime;
  /** Negative when the target zone is behind the source zone. */
  minutesAhead: number;
  /** The target's date minus the source's, from -2 to 2. */
  dayShift: number;
}

/** Returns the time in `targetZone` at `timestamp`, compared with the time in `sourceZone`. */
export function convertTime(
  timestamp: number,
  sourceZone: string,
  targetZone: string,
): ConvertedTime {
  const sourceWallMs = timestamp + getOffsetMs(timestamp, sourceZone);
  const targetWallMs = timestamp + getOffsetMs(timestamp, targetZone);
  return {
    wallTime: fromUtcTimestamp(targetWallMs),
    minutesAhead: Math.floor((targetWallMs - sourceWallMs) / MINUTE_MS),
    dayShift: Math.floor(targetWallMs / DAY_MS) - Math.floor(sourceWallMs / DAY_MS),
  };
}
