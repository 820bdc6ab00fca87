import type { Database } from '@nozbe/watermelondb';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Result } from '../../domain/Result';
import { useToast } from '../../ui/overlays/ToastContext';
import { useDatabase } from './DatabaseContext';

type RunWrite = <Value>(
  operation: (database: Database) => Promise<Value>,
) => Promise<Result<Value, 'writeFailed'>>;

/** Returns `runWrite`, which runs a database operation and reports a failure in a toast. */
export function useDatabaseWrite(): RunWrite {
  const { t } = useTranslation();
  const database = useDatabase();
  const showToast = useToast();
  return useCallback<RunWrite>(
    async (operation) => {
      try {
        return { status: 'ok', value: await operation(database) };
      } catch {
        showToast({ message: t('errors.writeFailed'), isError: true });
        return { status: 'error', code: 'writeFailed' };
      }
    },
    [database, showToast, t],
  );
}
