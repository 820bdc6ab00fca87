import { flagOverridesSchema, type FeatureFlagSource } from '../services/FeatureFlagSource';
import { sendBackendRequest } from './sendBackendRequest';

export function createHttpFeatureFlagSource(backendUrl: string | undefined): FeatureFlagSource {
  return {
    async fetchOverrides() {
      const result = await sendBackendRequest(backendUrl, {
        path: '/flags',
        replySchema: flagOverridesSchema,
      });
      return result.status === 'ok' ? result.value : null;
    },
  };
}
