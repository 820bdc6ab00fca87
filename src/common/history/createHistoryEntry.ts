import type { HistoryEntry } from '../../domain/history/HistoryEntry';
import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
import { loadToolHistory, type Calculation } from './loadToolHistory';
import type { SummaryContext } from './ToolHistory';

export function createHistoryEntry(
  { tool, inputs, result }: Calculation,
  createdAt: number,
  context: SummaryContext,
): Omit<HistoryEntry, 'id'> {
  const { title, subtitle } = loadToolHistory(tool).createSummary(inputs, result, context);
  return {
    tool,
    inputs,
    result,
    createdAt,
    searchText: normalizeSearchText(`${title} ${subtitle}`),
  };
}
