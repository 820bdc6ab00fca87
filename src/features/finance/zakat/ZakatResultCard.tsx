import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../common/formatting/useFormatters';
import { MoneyResultCard, type MoneyPart } from '../../../common/money/MoneyResultCard';
import type { ToolResult } from '../../../common/result-actions/ToolResult';
import type { ZakatAssessment } from '../../../domain/zakat/calculateZakat';
import { Badge } from '../../../ui/Badge';
import { Text } from '../../../ui/Text';
import { getHoldingPeriodNote, getNisabStatusLabel } from './zakatLabels';

interface ZakatResultCardProps {
  assessment: ZakatAssessment | null;
  currency: string;
  prompt: string;
  result: ToolResult | null;
}

/** Divides the nisab into what the user has and what is missing. */
function listShortfallParts(
  { netAssets, nisabDifference }: ZakatAssessment,
  t: TFunction,
): MoneyPart[] {
  const netAssetsColor = netAssets.startsWith('-') ? 'danger' : 'primary';
  return [
    { label: t('zakat.netAssets'), amount: netAssets, color: netAssetsColor },
    { label: t('zakat.belowNisab'), amount: nisabDifference, color: 'control' },
  ];
}

export function ZakatResultCard({ assessment, ...cardProps }: ZakatResultCardProps): ReactElement {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
  const isBelowNisab = assessment !== null && !assessment.isNisabMet;
  const nisabFigure = {
    label: t(`zakat.nisabOf.${assessment?.nisab.metal ?? 'gold'}`),
    amount: assessment?.nisab.amount,
  };
  const netAssetParts: MoneyPart[] = [
    { ...nisabFigure, color: 'primary' },
    { label: t('zakat.aboveNisab'), amount: assessment?.nisabDifference, color: 'accent' },
  ];
  return (
    <MoneyResultCard
      {...cardProps}
      headline={{ label: t('zakat.due'), amount: assessment?.zakatDue }}
      secondaryFigure={isBelowNisab ? nisabFigure : undefined}
      parts={isBelowNisab ? listShortfallParts(assessment, t) : netAssetParts}
      accessory={
        assessment && (
          <Badge
            text={getNisabStatusLabel(assessment, t)}
            tone={isBelowNisab ? 'neutral' : 'success'}
            icon={isBelowNisab ? undefined : Check}
          />
        )
      }
    >
      <Text variant="caption" color="textMuted">
        {assessment ? getHoldingPeriodNote(assessment, cardProps.currency, context) : ' '}
      </Text>
    </MoneyResultCard>
  );
}
