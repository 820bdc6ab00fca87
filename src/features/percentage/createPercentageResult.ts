import type { SummaryContext } from '../../common/history/ToolHistory';
import { percentageHistory } from '../../common/history/tools/percentageHistory';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import type { PercentageQuestion } from '../../domain/percentage/PercentageQuestion';
import type { FormattedAnswer } from './formatAnswer';

export const RESULT_LABEL_KEYS = {
  percentOf: 'common.result',
  whatPercent: 'common.result',
  change: 'percentage.modes.change',
  discount: 'percentage.terms.finalPrice',
  addSubtract: 'percentage.terms.newValue',
} as const;

export function createPercentageResult(
  question: PercentageQuestion,
  { value, valueText, barParts, steps }: FormattedAnswer,
  context: SummaryContext,
): ToolResult {
  const { t, formatPlainNumber } = context;
  const resultLabel = t(RESULT_LABEL_KEYS[question.mode]);
  return {
    copyText: formatPlainNumber(value),
    numericValue: value,
    calculation: { tool: 'percent', inputs: question, result: value },
    createReport: () => ({
      title: t('tools.percent'),
      inputs: [
        {
          label: t(`percentage.modes.${question.mode}`),
          value: percentageHistory.createSummary(question, value, context).subtitle,
        },
      ],
      results: [
        { label: resultLabel, value: valueText },
        // The first part of the bar repeats an input or the result.
        ...barParts.slice(1).map((part) => ({ label: part.label, value: part.valueText })),
      ],
      steps,
    }),
  };
}
