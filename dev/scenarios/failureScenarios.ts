import { initializeSettings } from '../../src/database/settings/settingsOperations';
import { createDefaultSettings } from '../../src/domain/settings/createDefaultSettings';
import { failDatabaseWrites } from '../../test/fakes/failDatabaseWrites';
import type { Scenario } from './Scenario';

function throwSimulatedError(): never {
  throw new Error('Simulated failure');
}

export const FAILURE_SCENARIOS: Record<string, Scenario> = {
  'database-failure'({ services }) {
    services.openDatabase = throwSimulatedError;
  },
  'read-failure'({ fakes }) {
    fakes.database.read = async () => throwSimulatedError();
  },
  async 'write-failure'({ fakes: { database, localization } }) {
    await initializeSettings(database, createDefaultSettings(localization.getDeviceLocale()));
    failDatabaseWrites(database);
  },
  'render-failure'({ services }) {
    services.clock = { getTimestamp: throwSimulatedError };
  },
  'share-failure'({ services }) {
    services.clipboard = { writeText: throwSimulatedError, readText: throwSimulatedError };
    services.shareSheet = { shareText: throwSimulatedError, shareFile: throwSimulatedError };
  },
};
