import type { Calculation, ToolInputs } from '../../common/history/loadToolHistory';
import type { SummaryContext } from '../../common/history/ToolHistory';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import {
  getExactFraction,
  getFullPrecisionValue,
} from '../../domain/calculator/getCalculatorOutcome';
import { evaluateExpression } from '../../domain/expression/evaluateExpression';
import { formatExpression } from '../../domain/expression/formatExpression';
import type { Real } from '../../domain/expression/real/Real';
import { usesAngles } from '../../domain/expression/usesAngles';
import type { ReportRow } from '../../domain/report/Report';

export function createCalculation(
  { expression, angleMode, mode, answerSteps }: ToolInputs<'calc'>,
  value: string,
): Calculation {
  const inputs = {
    expression,
    angleMode,
    mode,
    answerSteps: expression.includes('Ans') ? answerSteps : [],
  };
  return { tool: 'calc', inputs, result: value };
}

function createInputRows(
  { expression, angleMode, answerSteps }: ToolInputs<'calc'>,
  context: SummaryContext,
): ReportRow[] {
  const { t, formatMath, formatNumber, numberFormat } = context;
  const rows = [
    {
      label: t('calculator.expression'),
      value: formatMath(formatExpression(expression, numberFormat)),
    },
  ];
  const answer = evaluateExpression('Ans', angleMode, { answerSteps });
  if (expression.includes('Ans') && answer.status === 'ok') {
    rows.push({ label: 'Ans', value: formatNumber(answer.value) });
  }
  if (usesAngles(expression)) {
    rows.push({ label: t('calculator.angleUnit'), value: t(`calculator.angleModes.${angleMode}`) });
  }
  return rows;
}

export function createCalculatorResult(
  inputs: ToolInputs<'calc'>,
  { value, real }: { value: string; real: Real },
  context: SummaryContext,
): ToolResult {
  const { t, formatMath, formatNumber, formatPlainNumber } = context;
  const fraction = getExactFraction(real);
  return {
    copyText: formatPlainNumber(value),
    numericValue: getFullPrecisionValue(real, value),
    calculation: createCalculation(inputs, value),
    createReport: () => ({
      title: t('tools.calc'),
      inputs: createInputRows(inputs, context),
      results: [
        { label: t('common.result'), value: formatNumber(value) },
        ...(fraction === null
          ? []
          : [{ label: t('calculator.exactFraction'), value: formatMath(fraction) }]),
      ],
    }),
  };
}
