import { createDateTimeFormatters } from '../../../common/formatting/createDateTimeFormatters';
import { loadToolHistory, type Calculation } from '../../../common/history/loadToolHistory';
import type { HistorySummary, SummaryContext } from '../../../common/history/ToolHistory';
import { getUnitNames } from '../../../common/units/getUnitNames';
import { usesAngles } from '../../../domain/expression/usesAngles';
import { isRightToLeft } from '../../../domain/languages/Language';
import { getCurrencyName } from '../../../domain/money/currencies';
import { formatNumber } from '../../../domain/numbers/formatNumber';
import type { QuickAnswer } from '../../../domain/quick-answers/QuickAnswer';
import { getWallTime } from '../../../domain/zones/resolveWallTime';
import { getOffsetMs } from '../../../domain/zones/zoneRules';

export interface AnswerDescription extends HistorySummary {
  calculation: Calculation;
  /** Tells this reading of the query from the others, or gives the result in a second form. */
  detail: string | undefined;
  copyText: string;
}

function describeTime(
  { inputs: { source, targets, wallTime }, result }: QuickAnswer & { tool: 'date' },
  context: SummaryContext,
): string {
  const { t, formatIsoDate } = context;
  const timestamp = Date.parse(result);
  const targetDate = formatIsoDate(getWallTime(timestamp, targets[0].zone).date, 'full');
  if (wallTime.occurrence === undefined) {
    return targetDate;
  }
  const { formatOffset } = createDateTimeFormatters(context, t);
  const offset = formatOffset(getOffsetMs(timestamp, source.zone));
  return `${targetDate} · ${t(`dateTime.occurrences.${wallTime.occurrence}`, { offset })}`;
}

function getDetail(answer: QuickAnswer, context: SummaryContext): string | undefined {
  const { t, language, numberFormat, formatMath } = context;
  switch (answer.tool) {
    case 'calc': {
      const { expression, angleMode } = answer.inputs;
      return usesAngles(expression) ? t(`calculator.angleModes.${angleMode}`) : undefined;
    }
    case 'unit': {
      const { getUnitName } = getUnitNames(language, t);
      const { fromUnitId, toUnitId } = answer.inputs;
      const arrow = isRightToLeft(language) ? '←' : '→';
      return `${getUnitName(fromUnitId)} ${arrow} ${getUnitName(toUnitId)}`;
    }
    case 'fraction': {
      const { value, isExact } = answer.decimal;
      const equation = `${isExact ? '=' : '≈'} ${formatNumber(value, numberFormat)}`;
      return answer.result.includes('/') ? formatMath(equation) : undefined;
    }
    case 'words': {
      const { currency } = answer.inputs;
      return currency === null ? undefined : getCurrencyName(currency, language);
    }
    case 'date':
      return describeTime(answer, context);
    default:
      return undefined;
  }
}

/** Words an answer as its tool's history row does. */
export function describeAnswer(answer: QuickAnswer, context: SummaryContext): AnswerDescription {
  const { tool, inputs, result } = answer;
  const summary = loadToolHistory(tool).createSummary(inputs, result, context);
  const isDecimal = tool === 'calc' || tool === 'percent' || tool === 'unit';
  return {
    ...summary,
    calculation: answer,
    detail: getDetail(answer, context),
    copyText: isDecimal ? context.formatPlainNumber(result) : summary.title,
  };
}
