import { FixedOffsetZone } from 'luxon';

import { HOUR_MS, MINUTE_MS } from '../dates/timeUnits';
import { normalizeDigits } from '../numbers/normalizeDigits';

const MAX_OFFSET_MS = 14 * HOUR_MS;

/** Groups: sign, hours, then either a decimal fraction of an hour or minutes. */
const OFFSET_PATTERN = /^(?:utc|gmt)?([+-]?)(\d{1,2})(?:[.,](50?|75)|[:.,]?([0-5]\d))?$/i;

/** Returns "UTC", "UTC-5" or "UTC+5:30", which is also the ID of that fixed-offset zone. */
export function formatUtcOffset(offsetMs: number): string {
  return FixedOffsetZone.instance(Math.trunc(offsetMs / MINUTE_MS)).name;
}

/** Reads "UTC+5:30", "gmt -3", "+0545" or "5.5" as milliseconds. Returns null for other text. */
export function parseUtcOffset(text: string): number | null {
  const match = OFFSET_PATTERN.exec(normalizeDigits(text).replace(/ /g, ''));
  if (match === null) {
    return null;
  }
  const [, sign, hours, fraction = '0', minutes = '0'] = match;
  const magnitudeMs = Number(`${hours}.${fraction}`) * HOUR_MS + Number(minutes) * MINUTE_MS;
  if (magnitudeMs > MAX_OFFSET_MS) {
    return null;
  }
  return sign === '-' ? -magnitudeMs : magnitudeMs;
}
