import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { writePreference } from '../../database/preferences/preferenceOperations';
import { flagOverridesSchema, type FlagOverrides } from '../../services/FeatureFlagSource';
import { useServices } from '../../services/ServicesContext';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { useDatabase } from '../database/DatabaseContext';
import { useLifecycleListener } from '../lifecycle/useLifecycleListener';
import { definePreference, usePreference } from '../settings/usePreference';
import bundledFlags from './bundledFlags.json';

type FeatureFlags = Required<FlagOverrides>;

const CACHED_OVERRIDES = definePreference({
  key: 'app.featureFlagOverrides',
  schema: flagOverridesSchema,
  defaultValue: {},
});

const FeatureFlagsContext = createContext<FeatureFlags | null>(null);

/** Starts from the bundled and cached flags, so that no render waits for the backend. */
export function FeatureFlagsProvider({ children }: PropsWithChildren): ReactElement {
  const { featureFlagSource } = useServices();
  const database = useDatabase();
  const [cachedOverrides] = usePreference(CACHED_OVERRIDES);
  const [overrides, setOverrides] = useState(cachedOverrides);

  const refreshOverrides = useCallback(() => {
    void featureFlagSource.fetchOverrides().then((fetchedOverrides) => {
      if (fetchedOverrides !== null) {
        setOverrides(fetchedOverrides);
        // The user did not ask for this write, so its failure is not reported.
        writePreference(database, CACHED_OVERRIDES.key, fetchedOverrides).catch(() => undefined);
      }
    });
  }, [database, featureFlagSource]);
  useEffect(refreshOverrides, [refreshOverrides]);
  useLifecycleListener('foreground', refreshOverrides);

  const flags = useMemo(() => ({ ...bundledFlags, ...overrides }), [overrides]);
  return <FeatureFlagsContext value={flags}>{children}</FeatureFlagsContext>;
}

export function useFeatureFlags(): FeatureFlags {
  return useRequiredContext(FeatureFlagsContext, 'FeatureFlagsProvider');
}
