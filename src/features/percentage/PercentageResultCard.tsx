import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultActions } from '../../common/result-actions/ResultActions';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import { Badge } from '../../ui/Badge';
import { FittedText } from '../../ui/FittedText';
import { ResultCard } from '../../ui/result/ResultCard';
import { SplitBar, type SplitBarPart } from '../../ui/result/SplitBar';
import type { FormattedAnswer } from './formatAnswer';

const DIRECTION_BADGES = {
  increase: { tone: 'success', icon: TrendingUp },
  decrease: { tone: 'danger', icon: TrendingDown },
  unchanged: { tone: 'neutral', icon: Equal },
} as const;

/** Hidden behind the prompt, where it keeps the height of the card. */
const BLANK_BAR_PARTS: SplitBarPart[] = [
  { label: ' ', valueText: ' ', weight: 0, color: 'result' },
];

interface PercentageResultCardProps {
  label: string;
  /** Undefined shows the prompt. */
  valueText: string | undefined;
  prompt: string;
  answer: FormattedAnswer | null;
  result: ToolResult | null;
}

export function PercentageResultCard({
  label,
  valueText,
  prompt,
  answer,
  result,
}: PercentageResultCardProps): ReactElement {
  const { t } = useTranslation();
  const direction = answer?.direction;
  return (
    <ResultCard
      label={label}
      accessory={
        direction && (
          <Badge text={t(`percentage.terms.${direction}`)} {...DIRECTION_BADGES[direction]} />
        )
      }
      prompt={valueText === undefined ? prompt : undefined}
      footer={<ResultActions result={result} />}
    >
      <FittedText>{valueText ?? ' '}</FittedText>
      <SplitBar parts={answer?.barParts ?? BLANK_BAR_PARTS} />
    </ResultCard>
  );
}
