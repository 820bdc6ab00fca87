import type { TFunction } from 'i18next';

import type { DateTimeFormatters } from '../../../common/formatting/createDateTimeFormatters';
import type { ToolResult } from '../../../common/result-actions/ToolResult';
import type { ReportRow } from '../../../domain/report/Report';
import { fromUtcTimestamp } from '../../../domain/zones/WallTime';
import type { ZoneLocation } from '../../../domain/zones/ZoneLocation';
import { getOffsetMs } from '../../../domain/zones/zoneRules';
import type { ZonesForm } from './useZonesForm';

/** Returns null while there is no target or no valid time. */
export function createZonesResult(
  { inputs, timestamp }: ZonesForm,
  { formatLocation, formatOffset, formatWallTime }: DateTimeFormatters,
  t: TFunction,
): ToolResult | null {
  const { source, targets } = inputs;
  const [firstTarget, ...otherTargets] = targets;
  if (timestamp === null || firstTarget === undefined) {
    return null;
  }

  const createRow = (location: ZoneLocation): ReportRow => {
    const offsetMs = getOffsetMs(timestamp, location.zone);
    const timeText = formatWallTime(fromUtcTimestamp(timestamp + offsetMs));
    return { label: formatLocation(location), value: `${timeText} (${formatOffset(offsetMs)})` };
  };

  return {
    // A getter, because the slider creates a result on every step.
    get copyText() {
      const rows = [source, ...targets].map(createRow);
      return rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
    },
    calculation: { tool: 'date', inputs, result: new Date(timestamp).toISOString() },
    createReport: () => ({
      title: t('tools.date'),
      inputs: [createRow(source)],
      results: [createRow(firstTarget), ...otherTargets.map(createRow)],
    }),
  };
}
