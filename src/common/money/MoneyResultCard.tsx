import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '../../ui/FittedText';
import { ResultCard } from '../../ui/result/ResultCard';
import { SplitBar } from '../../ui/result/SplitBar';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { useFormatters } from '../formatting/useFormatters';
import { ResultActions } from '../result-actions/ResultActions';
import type { ToolResult } from '../result-actions/ToolResult';

/** A longer figure, or large text, moves the secondary figure below the headline. */
const MAX_INLINE_FIGURE_LENGTH = 11;

interface MoneyFigure {
  label: string;
  /** Undefined while there is no result. */
  amount: string | undefined;
}

export interface MoneyPart extends MoneyFigure {
  color: ColorName;
}

interface MoneyResultCardProps {
  headline: MoneyFigure;
  /** Shown small, beside the headline. */
  secondaryFigure?: MoneyFigure;
  parts: MoneyPart[];
  currency: string;
  accessory?: ReactNode;
  /** Says what input is missing. Shown while `result` is null. */
  prompt: string;
  result: ToolResult | null;
}

/** A result card with an amount, a bar of its parts, `children` as a note, and the actions. */
export function MoneyResultCard({
  headline,
  secondaryFigure,
  parts,
  currency,
  accessory,
  prompt,
  result,
  children,
}: PropsWithChildren<MoneyResultCardProps>): ReactElement {
  const { formatMoney } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const formatFigure = ({ amount = '0' }: MoneyFigure) => formatMoney(amount, currency);
  const headlineText = formatFigure(headline);
  const secondaryText = secondaryFigure ? formatFigure(secondaryFigure) : '';
  const isStacked =
    isTextLarge || Math.max(headlineText.length, secondaryText.length) > MAX_INLINE_FIGURE_LENGTH;
  const barParts = parts.map((part) => ({
    label: part.label,
    color: part.color,
    valueText: formatFigure(part),
    // The number sets only the width of a segment.
    weight: Math.abs(Number(part.amount ?? 0)),
  }));
  return (
    <ResultCard
      label={headline.label}
      accessory={<View style={styles.accessory}>{accessory}</View>}
      prompt={result === null ? prompt : undefined}
      footer={<ResultActions result={result} />}
    >
      <View style={styles.figures}>
        <View
          accessible
          aria-label={headline.label}
          aria-valuetext={headlineText}
          style={isStacked ? styles.stackedFigure : styles.headline}
        >
          <FittedText>{headlineText}</FittedText>
        </View>
        {secondaryFigure && (
          <View
            accessible
            aria-label={secondaryFigure.label}
            aria-valuetext={secondaryText}
            style={isStacked ? styles.stackedFigure : styles.secondaryFigure}
          >
            <Text variant="bodyStrong">{secondaryText}</Text>
            <Text variant="caption" color="textMuted" align={isStacked ? 'start' : 'end'}>
              {secondaryFigure.label}
            </Text>
          </View>
        )}
      </View>
      <SplitBar parts={barParts} />
      {children}
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  // A badge is taller than the label. It overhangs, so that the form stays still when it appears.
  accessory: { flexShrink: 1, flexDirection: 'row', marginVertical: -3 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  headline: { flexGrow: 1, width: 140 },
  stackedFigure: { width: '100%' },
  secondaryFigure: { maxWidth: '45%', alignItems: 'flex-end' },
});
