import type { ReactElement } from 'react';

import type { ToolResult } from '../../common/result-actions/ToolResult';

/** What a sub-tab puts into the frame of the Finance screen. */
export interface FinanceTab {
  resultLabel: string;
  result: ToolResult | null;
  currency: string;
  onReset: () => void;
  content: ReactElement;
}
