import { MINUTE_MS, MINUTES_PER_HOUR } from '../dates/timeUnits';

export const OCCURRENCES = ['first', 'second'] as const;

export type Occurrence = (typeof OCCURRENCES)[number];

/** A date and time as a clock shows them, without a zone. */
export interface WallTime {
  /** "2027-03-14" */
  date: string;
  /** "02:30" */
  time: string;
  /** Selects one instant of a time that occurs twice. */
  occurrence?: Occurrence;
}

/** Reads `wallTime` as UTC, where every time exists exactly once. */
export function toUtcTimestamp({ date, time }: WallTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Reverses `toUtcTimestamp`, dropping seconds. */
export function fromUtcTimestamp(timestamp: number): WallTime {
  const isoText = new Date(timestamp).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function createWallTime(date: string, minuteOfDay: number): WallTime {
  return fromUtcTimestamp(toUtcTimestamp({ date, time: '00:00' }) + minuteOfDay * MINUTE_MS);
}

export function getMinuteOfDay({ time }: WallTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}
