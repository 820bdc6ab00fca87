import type { TFunction } from 'i18next';

import type { DateTimeFormatters } from '../../../common/formatting/createDateTimeFormatters';
import type { BetweenInputs } from '../../../common/history/tools/dateTimeHistory';
import type { ToolResult } from '../../../common/result-actions/ToolResult';
import { countBusinessDays, type DayCounts } from '../../../domain/date-difference/businessDays';
import {
  calculateDifference,
  type Difference,
} from '../../../domain/date-difference/calculateDifference';
import type { ReportRow } from '../../../domain/report/Report';
import { resolveWallTime } from '../../../domain/zones/resolveWallTime';
import { formatWeekend } from './formatWeekend';

const SPAN_UNITS = ['years', 'months', 'days'] as const;

interface BetweenResult extends ToolResult {
  isReversed: boolean;
  /** "1 year 2 months 3 days". Undefined for less than a month. */
  spanText: string | undefined;
  elapsedText: string;
  businessDaysText: string;
  steps: ReportRow[];
}

function formatSpan(span: Difference['calendarSpan'], { formatCount }: DateTimeFormatters) {
  if (span.years === 0 && span.months === 0) {
    return undefined;
  }
  const units = SPAN_UNITS.filter((unit) => span[unit] > 0);
  return units.map((unit) => formatCount(span[unit], unit)).join(' ');
}

function formatBusinessDayFormula(
  { calendarDayCount, weekendDayCount, businessDayCount }: DayCounts,
  { formatMath, formatNumber }: DateTimeFormatters,
) {
  const [calendarDays, weekendDays, businessDays] = [
    calendarDayCount,
    weekendDayCount,
    businessDayCount,
  ].map((count) => formatNumber(String(count)));
  return formatMath(`${calendarDays} − ${weekendDays} = ${businessDays}`);
}

function createInputRows(
  { start, end, location, weekendDays, includesEndDate }: BetweenInputs,
  formatters: DateTimeFormatters,
  t: TFunction,
): ReportRow[] {
  return [
    { label: t('dateDifference.start'), value: formatters.formatWallTime(start) },
    { label: t('dateDifference.end'), value: formatters.formatWallTime(end) },
    { label: t('dateTime.zone'), value: formatters.formatLocation(location) },
    { label: t('dateDifference.weekend'), value: formatWeekend(weekendDays, formatters, t) },
    {
      label: t('dateDifference.units.businessDays'),
      value: includesEndDate ? t('dateDifference.endIncluded') : t('dateDifference.endExcluded'),
    },
  ];
}

/** Returns null while the start or the end does not name one instant. */
export function createBetweenResult(
  inputs: BetweenInputs,
  formatters: DateTimeFormatters,
  t: TFunction,
): BetweenResult | null {
  const { start, end, location } = inputs;
  const startTimestamp = resolveWallTime(start, location.zone).timestamp;
  const endTimestamp = resolveWallTime(end, location.zone).timestamp;
  if (startTimestamp === null || endTimestamp === null) {
    return null;
  }

  const { isReversed, dayCount, remainingMinutes, elapsedMinutes, calendarSpan } =
    calculateDifference(startTimestamp, endTimestamp, location.zone);
  const dayCounts = countBusinessDays(start.date, end.date, inputs);
  const durationText = formatters.formatDuration(dayCount, remainingMinutes);
  const elapsedText = formatters.formatMinutes(elapsedMinutes);
  const businessDayCount = String(dayCounts.businessDayCount);
  const businessDaysText = formatters.formatNumber(businessDayCount);
  const steps = [
    {
      label: t('dateDifference.businessDaysStep'),
      value: formatBusinessDayFormula(dayCounts, formatters),
    },
  ];

  return {
    isReversed,
    spanText: formatSpan(calendarSpan, formatters),
    elapsedText,
    businessDaysText,
    steps,
    copyText: durationText,
    numericValue: businessDayCount,
    calculation: { tool: 'date', inputs, result: `P${dayCount}DT${remainingMinutes}M` },
    createReport: () => ({
      title: t('tools.date'),
      inputs: createInputRows(inputs, formatters, t),
      results: [
        {
          label: t('dateTime.sections.difference'),
          value: isReversed ? `${durationText} (${t('dateDifference.reversed')})` : durationText,
        },
        { label: t('dateDifference.elapsed'), value: elapsedText },
        { label: t('dateDifference.units.businessDays'), value: businessDaysText },
      ],
      steps,
    }),
  };
}
