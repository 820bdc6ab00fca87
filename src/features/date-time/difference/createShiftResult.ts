import type { TFunction } from 'i18next';

import type { DateTimeFormatters } from '../../../common/formatting/createDateTimeFormatters';
import type { ShiftInputs } from '../../../common/history/tools/dateTimeHistory';
import type { ToolResult } from '../../../common/result-actions/ToolResult';
import { shiftDate } from '../../../domain/date-difference/shiftDate';
import { formatWeekend } from './formatWeekend';

interface ShiftResult extends ToolResult {
  weekdayText: string;
  formulaText: string;
}

/** Returns null when the shifted date is out of range. */
export function createShiftResult(
  inputs: ShiftInputs,
  formatters: DateTimeFormatters,
  t: TFunction,
): ShiftResult | null {
  const outcome = shiftDate(inputs);
  if (outcome.status === 'error') {
    return null;
  }

  const { date, operation, count, unit, weekendDays } = inputs;
  const { formatCount, formatIsoDate, formatShift } = formatters;
  const weekendRow = {
    label: t('dateDifference.weekend'),
    value: formatWeekend(weekendDays, formatters, t),
  };
  return {
    weekdayText: formatIsoDate(outcome.value, 'longWeekday'),
    formulaText: formatShift(inputs),
    copyText: formatIsoDate(outcome.value, 'long'),
    calculation: { tool: 'date', inputs, result: outcome.value },
    createReport: () => ({
      title: t('tools.date'),
      inputs: [
        { label: t('dateDifference.startDate'), value: formatIsoDate(date, 'full') },
        { label: t(`dateDifference.operations.${operation}`), value: formatCount(count, unit) },
        ...(unit === 'businessDays' ? [weekendRow] : []),
      ],
      results: [{ label: t('dateTime.date'), value: formatIsoDate(outcome.value, 'full') }],
    }),
  };
}
