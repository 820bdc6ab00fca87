import { useCallback } from 'react';

import type { Calculation } from '../../common/history/loadToolHistory';
import { useOpenTool } from '../../common/routes/useOpenTool';

export function useOpenCalculation(): (calculation: Calculation) => void {
  const openTool = useOpenTool();
  return useCallback(({ tool, inputs }) => openTool(tool, { inputs }), [openTool]);
}
