import type { Report } from '../../domain/report/Report';
import type { Formatters } from '../formatting/createFormatters';
import type { Calculation } from '../history/loadToolHistory';
import type { ToolResult } from '../result-actions/ToolResult';

/** Returns the `ToolResult` of a calculation whose `result` is an amount. */
export function createMoneyResult(
  calculation: Calculation,
  createReport: () => Report,
  { formatPlainNumber }: Formatters,
): ToolResult {
  const amount = calculation.result;
  return { copyText: formatPlainNumber(amount), numericValue: amount, calculation, createReport };
}
