import { type } from 'arktype';

/** The reply of `GET /flags`. A missing key keeps its bundled value. */
export const flagOverridesSchema = type({
  'ocr_enabled?': 'boolean',
  'voice_enabled?': 'boolean',
  'ads_enabled?': 'boolean',
  'speech_languages?': 'string[]',
});

export type FlagOverrides = typeof flagOverridesSchema.infer;

export interface FeatureFlagSource {
  /** Resolves to null when the backend gives no valid reply. */
  fetchOverrides: () => Promise<FlagOverrides | null>;
}
