import type { SummaryContext } from '../../common/history/ToolHistory';
import { formatNumber } from '../../domain/numbers/formatNumber';
import type {
  PercentageAnswer,
  PercentageStep,
  Term,
  TermId,
} from '../../domain/percentage/PercentageAnswer';
import type { PercentageQuestion } from '../../domain/percentage/PercentageQuestion';
import type { ReportRow } from '../../domain/report/Report';
import type { SplitBarPart } from '../../ui/result/SplitBar';
import type { ColorName } from '../../ui/theme/colors';

/** Any other part is the amount that the percentage measures, and takes the accent colour. */
const PART_COLORS: Partial<Record<TermId, ColorName>> = {
  base: 'primary',
  newValue: 'primary',
  finalPrice: 'primary',
  rest: 'control',
};

export interface FormattedAnswer {
  /** The decimal string. */
  value: string;
  valueText: string;
  direction: PercentageAnswer['direction'];
  barParts: SplitBarPart[];
  steps: ReportRow[];
}

/** Writes the formula twice: in words as the label, and with the user's numbers as the value. */
function formatStep(
  { template, operands: [first, second], result, isExact }: PercentageStep,
  { t, formatMath, numberFormat }: SummaryContext,
): ReportRow {
  const formatName = ([termId]: Term) => t(`percentage.terms.${termId}`);
  const formatOperand = ([, value]: Term) => {
    const text = formatNumber(value, numberFormat);
    return value.startsWith('-') ? `(${text})` : text;
  };
  const fillTemplate = (format: (term: Term) => string) =>
    template.replace(/\{[01]\}/g, (placeholder) => format(placeholder === '{0}' ? first : second));

  const [resultId, resultValue] = result;
  const resultText = formatNumber(resultValue, numberFormat) + (resultId === 'percent' ? '%' : '');
  return {
    label: `${formatName(result)} = ${fillTemplate(formatName)}`,
    value: formatMath(`${fillTemplate(formatOperand)} ${isExact ? '=' : '≈'} ${resultText}`),
  };
}

export function formatAnswer(
  question: PercentageQuestion,
  { result, isExact, direction, breakdown, steps }: PercentageAnswer,
  context: SummaryContext,
): FormattedAnswer {
  function formatTerm([termId, value]: Term): string {
    if (question.mode === 'discount') {
      return context.formatMoney(value, question.currency);
    }
    return termId === 'percent' ? context.formatPercent(value) : context.formatNumber(value);
  }

  // A negative part has no length, so with one the bar stays empty and only its legend shows.
  const hasNegativePart = breakdown.some(([, value]) => value.startsWith('-'));
  return {
    value: result[1],
    valueText: isExact ? formatTerm(result) : context.formatMath(`≈ ${formatTerm(result)}`),
    direction,
    barParts: breakdown.map(([termId, value]) => ({
      label: context.t(`percentage.terms.${termId}`),
      valueText: formatTerm([termId, value]),
      weight: hasNegativePart ? 0 : Number(value),
      color: PART_COLORS[termId] ?? 'accent',
    })),
    steps: steps.map((step) => formatStep(step, context)),
  };
}
