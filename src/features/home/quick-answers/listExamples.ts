import type { SummaryContext } from '../../../common/history/ToolHistory';
import type { ToolId } from '../../../domain/history/HistoryEntry';

/** Returns one query for each tool that gives quick answers. */
export function listExamples({
  t,
  formatPlainNumber,
}: SummaryContext): { tool: ToolId; query: string }[] {
  return [
    { tool: 'percent', query: t('quickAnswers.examples.percent') },
    { tool: 'unit', query: t('quickAnswers.examples.unit') },
    { tool: 'words', query: `${formatPlainNumber('1250.75')} USD` },
    { tool: 'date', query: t('quickAnswers.examples.date') },
    { tool: 'calc', query: '12*4+5' },
    { tool: 'fraction', query: '1/2+1/3' },
    { tool: 'roman', query: 'MCMXCIV' },
  ];
}
