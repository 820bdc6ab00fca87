import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { addHistoryEntry } from '../../database/history/historyOperations';
import type { Result } from '../../domain/Result';
import { useServices } from '../../services/ServicesContext';
import { useDatabaseWrite } from '../database/useDatabaseWrite';
import { useFormatters } from '../formatting/useFormatters';
import { createHistoryEntry } from './createHistoryEntry';
import type { Calculation } from './loadToolHistory';

/** Returns `saveCalculation`, which adds a history entry and reports a failed write. */
export function useSaveCalculation(): (
  calculation: Calculation,
) => Promise<Result<void, 'writeFailed'>> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatters = useFormatters();
  const runWrite = useDatabaseWrite();
  return useCallback(
    (calculation) => {
      const entry = createHistoryEntry(calculation, clock.getTimestamp(), { ...formatters, t });
      return runWrite((database) => addHistoryEntry(database, entry));
    },
    [clock, formatters, runWrite, t],
  );
}
