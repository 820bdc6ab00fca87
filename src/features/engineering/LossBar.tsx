import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import type { Solution } from '../../domain/engineering/solveProblem';
import { splitPlannedTime } from '../../domain/engineering/splitPlannedTime';
import { SplitBar } from '../../ui/result/SplitBar';

const PARTS = [
  { partId: 'productive', color: 'success' },
  { partId: 'availabilityLoss', color: 'danger' },
  { partId: 'performanceLoss', color: 'accent' },
  { partId: 'qualityLoss', color: 'primary' },
] as const;

/** Where the planned time of an OEE calculation went. */
export function LossBar({ solution }: { solution?: Solution }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const percentages = solution && splitPlannedTime(solution.values);
  return (
    <SplitBar
      parts={PARTS.map(({ partId, color }) => {
        const percent = percentages?.[partId] ?? '0';
        const label = t(`engineering.oeeParts.${partId}`);
        return { label, valueText: formatPercent(percent), weight: Number(percent), color };
      })}
    />
  );
}
