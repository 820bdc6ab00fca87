import { DAY_MS } from '../dates/timeUnits';
import { fromUtcTimestamp, toUtcTimestamp, type Occurrence, type WallTime } from './WallTime';
import { getOffsetMs } from './zoneRules';

/** `timestamp` is null until the wall time names exactly one instant. */
export type WallTimeResolution =
  | { status: 'unique'; timestamp: number }
  | { status: 'gap'; timestamp: null; suggestion: WallTime }
  | { status: 'overlap'; timestamp: number | null; offsetsMs: Record<Occurrence, number> };

/** Finds the instant at which the clocks of `zone` show `wallTime`. */
export function resolveWallTime(wallTime: WallTime, zone: string): WallTimeResolution {
  const wallMs = toUtcTimestamp(wallTime);
  const earlierOffsetMs = getOffsetMs(wallMs - DAY_MS, zone);
  const laterOffsetMs = getOffsetMs(wallMs + DAY_MS, zone);
  const [first, second] = [earlierOffsetMs, laterOffsetMs].filter(
    (offsetMs) => getOffsetMs(wallMs - offsetMs, zone) === offsetMs,
  );

  if (first === undefined) {
    const suggestion = fromUtcTimestamp(wallMs + laterOffsetMs - earlierOffsetMs);
    return { status: 'gap', timestamp: null, suggestion };
  }
  if (second === undefined || second === first) {
    return { status: 'unique', timestamp: wallMs - first };
  }
  const offsetsMs = { first, second };
  const timestamp = wallTime.occurrence ? wallMs - offsetsMs[wallTime.occurrence] : null;
  return { status: 'overlap', timestamp, offsetsMs };
}

/** Reverses `resolveWallTime`: the result has an `occurrence` when its time occurs twice. */
export function getWallTime(timestamp: number, zone: string): WallTime {
  const offsetMs = getOffsetMs(timestamp, zone);
  const wallTime = fromUtcTimestamp(timestamp + offsetMs);
  const resolution = resolveWallTime(wallTime, zone);
  if (resolution.status !== 'overlap') {
    return wallTime;
  }
  return { ...wallTime, occurrence: resolution.offsetsMs.first === offsetMs ? 'first' : 'second' };
}
