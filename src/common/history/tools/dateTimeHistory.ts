import { type } from 'arktype';
import { DateTime, Duration } from 'luxon';

import { SHIFT_OPERATIONS, SHIFT_UNITS } from '../../../domain/date-difference/shiftDate';
import { getWallTime } from '../../../domain/zones/resolveWallTime';
import { OCCURRENCES } from '../../../domain/zones/WallTime';
import { isZoneSupported } from '../../../domain/zones/zoneRules';
import {
  createDateTimeFormatters,
  type DateTimeFormatters,
} from '../../formatting/createDateTimeFormatters';
import { defineToolHistory, type HistorySummary } from '../ToolHistory';

const MAX_TITLE_ZONE_COUNT = 3;

const dateSchema = type('string').narrow(
  (date) => date.length === 10 && DateTime.fromISO(date, { zone: 'utc' }).toISODate() === date,
);
const wallTimeSchema = type({
  date: dateSchema,
  time: /^(?:[01]\d|2[0-3]):[0-5]\d$/,
  'occurrence?': type.enumerated(...OCCURRENCES),
});
const zoneSchema = type('string').narrow(isZoneSupported);

export const locationSchema = type({ zone: zoneSchema, 'city?': 'string' });
export const weekendDaysSchema = type('1 <= number.integer <= 7')
  .array()
  .atMostLength(6)
  .narrow((days) => new Set(days).size === days.length);

/** The stored result is the instant, as in "2027-01-12T14:00:00.000Z". */
const zonesSchema = type({
  mode: "'zones'",
  source: locationSchema,
  wallTime: wallTimeSchema,
  targets: locationSchema.array(),
});

/** The stored result is an ISO duration of days and minutes, as in "P5DT90M". */
const betweenSchema = type({
  mode: "'between'",
  location: locationSchema,
  start: wallTimeSchema,
  end: wallTimeSchema,
  weekendDays: weekendDaysSchema,
  includesEndDate: 'boolean',
});

/** The stored result is an ISO date. */
const shiftSchema = type({
  mode: "'shift'",
  date: dateSchema,
  operation: type.enumerated(...SHIFT_OPERATIONS),
  count: 'number.integer >= 0',
  unit: type.enumerated(...SHIFT_UNITS),
  weekendDays: weekendDaysSchema,
});

export type ZonesInputs = typeof zonesSchema.infer;
export type BetweenInputs = typeof betweenSchema.infer;
export type ShiftInputs = typeof shiftSchema.infer;

function summarizeZones(
  { source, targets }: ZonesInputs,
  result: string,
  { formatClockTime, formatLocation, formatZonedTime }: DateTimeFormatters,
): HistorySummary {
  const timestamp = Date.parse(result);
  const titleParts = targets
    .slice(0, MAX_TITLE_ZONE_COUNT)
    .map(
      (target) =>
        `${formatClockTime(getWallTime(timestamp, target.zone))} ${formatLocation(target)}`,
    );
  if (targets.length > MAX_TITLE_ZONE_COUNT) {
    titleParts.push('…');
  }
  return { title: titleParts.join(' · '), subtitle: formatZonedTime(timestamp, source) };
}

function summarizeBetween(
  { start, end }: BetweenInputs,
  result: string,
  { formatDuration, formatWallTime }: DateTimeFormatters,
): HistorySummary {
  const { days, minutes } = Duration.fromISO(result);
  return {
    title: formatDuration(days, minutes),
    subtitle: `${formatWallTime(start)} – ${formatWallTime(end)}`,
  };
}

export const dateTimeHistory = defineToolHistory({
  inputsSchema: zonesSchema.or(betweenSchema).or(shiftSchema),
  createSummary(inputs, result, context) {
    const formatters = createDateTimeFormatters(context, context.t);
    switch (inputs.mode) {
      case 'zones':
        return summarizeZones(inputs, result, formatters);
      case 'between':
        return summarizeBetween(inputs, result, formatters);
      case 'shift':
        return {
          title: formatters.formatIsoDate(result, 'full'),
          subtitle: formatters.formatShift(inputs),
        };
    }
  },
});
