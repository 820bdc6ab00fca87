import type { Report } from '../../domain/report/Report';
import type { Calculation } from '../history/loadToolHistory';

/** What the result actions need to know about a tool's current result. */
export interface ToolResult {
  /** The text that Copy writes. Use `formatPlainNumber` for a number. */
  copyText: string;
  /** The decimal string that Send to passes on. Omit it when the result is not a number. */
  numericValue?: string;
  calculation: Calculation;
  /** Called only when the user shares or prints. */
  createReport: () => Report;
}
