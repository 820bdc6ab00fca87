import { createContext, useCallback, type PropsWithChildren, type ReactElement } from 'react';

import { SETTINGS_TABLE } from '../../database/settings/SettingsModel';
import {
  readSettings,
  updateSettings,
  type SettingsChanges,
} from '../../database/settings/settingsOperations';
import type { Result } from '../../domain/Result';
import type { Settings } from '../../domain/settings/Settings';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDatabaseWrite } from '../database/useDatabaseWrite';

const SettingsContext = createContext<Settings | null>(null);

export function SettingsProvider({
  initialSettings,
  children,
}: PropsWithChildren<{ initialSettings: Settings }>): ReactElement {
  const query = useDatabaseQuery(SETTINGS_TABLE, readSettings);
  return (
    <SettingsContext value={query.status === 'ok' ? query.value : initialSettings}>
      {children}
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}

export function useUpdateSettings(): (
  changes: SettingsChanges,
) => Promise<Result<void, 'writeFailed'>> {
  const runWrite = useDatabaseWrite();
  return useCallback(
    (changes) => runWrite((database) => updateSettings(database, changes)),
    [runWrite],
  );
}
