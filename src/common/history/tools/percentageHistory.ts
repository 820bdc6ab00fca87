import { type } from 'arktype';

import type { PercentageQuestion } from '../../../domain/percentage/PercentageQuestion';
import { currencySchema, decimalSchema } from '../../../domain/schemas';
import { defineToolHistory, type HistorySummary, type SummaryContext } from '../ToolHistory';

function describeQuestion(
  question: PercentageQuestion,
  result: string,
  { t, formatNumber, formatPercent, formatMoney }: SummaryContext,
): HistorySummary {
  switch (question.mode) {
    case 'percentOf':
    case 'addSubtract':
      return {
        title: formatNumber(result),
        subtitle: t(
          `percentage.questions.${'operation' in question ? question.operation : question.mode}`,
          { percent: formatPercent(question.percent), base: formatNumber(question.base) },
        ),
      };
    case 'whatPercent':
      return {
        title: formatPercent(result),
        subtitle: t('percentage.questions.whatPercent', {
          part: formatNumber(question.part),
          base: formatNumber(question.base),
        }),
      };
    case 'change':
      return {
        title: formatPercent(result),
        subtitle: t('percentage.questions.change', {
          base: formatNumber(question.base),
          newValue: formatNumber(question.newValue),
        }),
      };
    case 'discount':
      return {
        title: formatMoney(result, question.currency),
        subtitle: t('percentage.questions.discount', {
          price: formatMoney(question.price, question.currency),
          percent: formatPercent(question.percent),
        }),
      };
  }
}

export const percentageHistory = defineToolHistory<PercentageQuestion>({
  inputsSchema: type.or(
    { mode: "'percentOf'", percent: decimalSchema, base: decimalSchema },
    { mode: "'whatPercent'", part: decimalSchema, base: decimalSchema },
    { mode: "'change'", base: decimalSchema, newValue: decimalSchema },
    { mode: "'discount'", price: decimalSchema, percent: decimalSchema, currency: currencySchema },
    {
      mode: "'addSubtract'",
      base: decimalSchema,
      percent: decimalSchema,
      operation: "'add' | 'subtract'",
    },
  ),
  createSummary(question, result, context) {
    const { title, subtitle } = describeQuestion(question, result, context);
    // A question's line breaks lay out the form. A history row shows it as one sentence.
    return { title, subtitle: subtitle.replace(/\n/g, ' ') };
  },
});
