import type { FeatureFlagSource, FlagOverrides } from '../../src/services/FeatureFlagSource';

export class FakeFeatureFlagSource implements FeatureFlagSource {
  /** Null stands for an unreachable backend. */
  overrides: FlagOverrides | null = null;

  fetchOverrides = async () => this.overrides;
}
