import type { Database } from '@nozbe/watermelondb';
import { useEffect, useReducer, useState } from 'react';

import { readPreferences } from '../../database/preferences/preferenceOperations';
import { initializeSettings, readSettings } from '../../database/settings/settingsOperations';
import { createDefaultSettings } from '../../domain/settings/createDefaultSettings';
import type { Settings } from '../../domain/settings/Settings';
import type { Services } from '../../services/Services';
import type { QueryState } from '../database/useDatabaseQuery';
import { createPreferenceStore, type PreferenceStore } from '../settings/PreferenceStore';

export interface StoredState {
  database: Database;
  settings: Settings;
  preferenceStore: PreferenceStore;
}

async function loadStoredState({ openDatabase, localization }: Services): Promise<StoredState> {
  const database = await openDatabase();
  await initializeSettings(database, createDefaultSettings(localization.getDeviceLocale()));
  const [settings, preferences] = await Promise.all([
    readSettings(database),
    readPreferences(database),
  ]);
  return { database, settings, preferenceStore: createPreferenceStore(preferences) };
}

/** Opens the database and reads what the first screen needs. */
export function useStoredState(services: Services): QueryState<StoredState> {
  const [state, setState] = useState<QueryState<StoredState>>({ status: 'loading' });
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    loadStoredState(services)
      .then((value) => setState({ status: 'ok', value }))
      .catch(() => setState({ status: 'error', retry }));
  }, [services, retryCount]);
  return state;
}
