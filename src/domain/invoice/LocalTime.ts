import { DateTime } from 'luxon';

/** An instant, and the device's IANA zone at that instant. */
export interface LocalTime {
  timestamp: number;
  timeZone: string;
}

/** Returns the ISO 8601 date that is `dayOffset` days after the local date. */
export function getLocalDate({ timestamp, timeZone }: LocalTime, dayOffset = 0): string {
  const dateTime = DateTime.fromMillis(timestamp, { zone: timeZone }).plus({ days: dayOffset });
  const isoDate = dateTime.toISODate();
  if (isoDate === null) {
    throw new Error(`Invalid timestamp ${timestamp} or timeZone "${timeZone}"`);
  }
  return isoDate;
}
