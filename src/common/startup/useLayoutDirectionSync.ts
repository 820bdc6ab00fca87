import { useEffect } from 'react';

import { readPreferences, writePreference } from '../../database/preferences/preferenceOperations';
import { isRightToLeft } from '../../domain/languages/Language';
import { useServices } from '../../services/ServicesContext';
import { useDatabaseWrite } from '../database/useDatabaseWrite';
import { useSettings } from '../settings/SettingsContext';

const PENDING_RELOAD_KEY = 'app.isDirectionReloadPending';

/**
 * Reloads the app when its layout direction is not that of the interface language. The stored flag
 * limits this to one attempt, and writing it waits for every earlier write to finish.
 */
export function useLayoutDirectionSync(): void {
  const { layoutDirection } = useServices();
  const runWrite = useDatabaseWrite();
  const needsRightToLeft = isRightToLeft(useSettings().uiLanguage);

  useEffect(() => {
    void runWrite(async (database) => {
      const needsReload = needsRightToLeft !== layoutDirection.isRightToLeft();
      const hasReloaded = (await readPreferences(database)).get(PENDING_RELOAD_KEY) === true;
      if (needsReload === hasReloaded) {
        return;
      }
      await writePreference(database, PENDING_RELOAD_KEY, needsReload);
      if (needsReload) {
        await layoutDirection.reloadWithDirection(needsRightToLeft);
      }
    });
  }, [layoutDirection, needsRightToLeft, runWrite]);
}
