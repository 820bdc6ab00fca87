import type { HistoryEntry } from '../../domain/history/HistoryEntry';
import { loadToolHistory } from './loadToolHistory';
import type { HistorySummary, SummaryContext } from './ToolHistory';

/**
 * Returns null for an entry that its tool cannot read, such as one from an edited backup file. One
 * such row must not make the Tools tab fail to render.
 */
export function summarizeHistoryEntry(
  { tool, inputs, result }: HistoryEntry,
  context: SummaryContext,
): HistorySummary | null {
  const { inputsSchema, createSummary } = loadToolHistory(tool);
  try {
    return inputsSchema.allows(inputs) ? createSummary(inputs, result, context) : null;
  } catch {
    return null;
  }
}
