import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { addHistoryEntry } from '../../database/history/historyOperations';
import type { Result } from '../../domain/Result';
import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
import { useServices } from '../../services/ServicesContext';
import { useDatabaseWrite } from '../database/useDatabaseWrite';
import { useFormatters } from '../formatting/useFormatters';
import { loadToolHistory, type Calculation } from './loadToolHistory';

/** Returns `saveCalculation`, which adds a history entry and reports a failed write. */
export function useSaveCalculation(): (
  calculation: Calculation,
) => Promise<Result<void, 'writeFailed'>> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatters = useFormatters();
  const runWrite = useDatabaseWrite();
  return useCallback(
    ({ tool, inputs, result }) => {
      const { title, subtitle } = loadToolHistory(tool).createSummary(inputs, result, {
        ...formatters,
        t,
      });
      const searchText = normalizeSearchText(`${title} ${subtitle}`);
      const entry = { tool, inputs, result, searchText, createdAt: clock.getTimestamp() };
      return runWrite((database) => addHistoryEntry(database, entry));
    },
    [clock, formatters, runWrite, t],
  );
}
