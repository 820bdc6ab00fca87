import type { SummaryContext } from '../../common/history/ToolHistory';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import { toTerm, type Term } from '../../domain/fractions/Equation';
import { expandDecimal, roundRatio } from '../../domain/fractions/expandDecimal';
import {
  formatEquation,
  formatPlainRatio,
  formatProblem,
} from '../../domain/fractions/formatEquation';
import { formatExpansion } from '../../domain/fractions/formatExpansion';
import type { FractionProblem } from '../../domain/fractions/FractionProblem';
import type { Derivation, FractionStep } from '../../domain/fractions/fractionSteps';
import { toMixedNumber, type Ratio } from '../../domain/fractions/Ratio';
import type { Report, ReportRow } from '../../domain/report/Report';

const SENT_SIGNIFICANT_DIGITS = 40;

export function describeStep(
  { kind, value, equations }: FractionStep,
  { t, formatMath, formatNumber, numberFormat }: SummaryContext,
): ReportRow {
  const texts = equations.map((equation) => formatEquation(equation, numberFormat));
  return {
    label: t(`fractions.steps.${kind}`, { value: value && formatNumber(String(value)) }),
    value: texts.length === 0 ? t('fractions.alreadyReduced') : formatMath(texts.join('; ')),
  };
}

function listResultRows(
  ratio: Ratio,
  { t, formatMath, numberFormat }: SummaryContext,
): Report['results'] {
  const createRow = (label: string, term: Term) => ({
    label,
    value: formatMath(formatEquation([term], numberFormat)),
  });
  const mixedNumber = toMixedNumber(ratio);
  const { leadingText, period } = formatExpansion(expandDecimal(ratio), numberFormat);
  const decimal = formatMath(leadingText + period);
  // The period is named in words, because some fonts draw a combining overline between two digits.
  const decimalText =
    period === '' ? decimal : t('fractions.repeating', { decimal, digits: period });
  return [
    createRow(t('common.result'), toTerm(ratio)),
    ...(mixedNumber ? [createRow(t('fractions.mixedNumber'), mixedNumber)] : []),
    { label: t('fractions.decimal'), value: decimalText },
  ];
}

export function createFractionResult(
  problem: FractionProblem,
  { ratio, steps }: Derivation,
  context: SummaryContext,
): ToolResult {
  const { t, formatMath, numberFormat } = context;
  const plainRatio = formatPlainRatio(ratio);
  return {
    copyText: plainRatio,
    numericValue: roundRatio(ratio, SENT_SIGNIFICANT_DIGITS).value,
    calculation: { tool: 'fraction', inputs: problem, result: plainRatio },
    createReport: () => ({
      title: t('tools.fraction'),
      inputs: [
        {
          label: t('fractions.calculation'),
          value: formatMath(formatProblem(problem, numberFormat)),
        },
      ],
      results: listResultRows(ratio, context),
      steps: steps.map((step) => describeStep(step, context)),
    }),
  };
}
