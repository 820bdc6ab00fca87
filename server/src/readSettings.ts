import { type } from 'arktype';
import { availableParallelism } from 'node:os';

import { type Language, LANGUAGES } from '../../src/domain/languages/Language';
import { languageSchema } from '../../src/domain/schemas';

export interface TranscriptionApiSettings {
  url: string;
  key: string;
  model: string;
  languages: Language[];
}

export interface Settings {
  host: string;
  port: number;
  logLevel: string;
  trustedProxies: string[];
  rateLimitPerMinute: number;
  timeoutMs: number;
  workerCount: number;
  flags: { ocr_enabled: boolean; voice_enabled: boolean; ads_enabled: boolean };
  pocketSphinxModelDirectory: string;
  transcriptionApi: TranscriptionApiSettings | null;
}

/** Each OCR worker runs two inference threads. */
const DEFAULT_WORKER_COUNT = Math.min(Math.ceil(availableParallelism() / 2), 4);

const positiveIntegerSchema = type('string.integer.parse').to('number > 0');
const flagSchema = type("'true' | 'false'").pipe((text) => text === 'true');
const listSchema = type('string').pipe((text) => text.split(/[\s,]+/).filter(Boolean));
const addressRangeSchema = type(/^[\da-f]*[.:][\da-f.:]+(?:\/\d+)?$/i).describe(
  'an address or range',
);

const environmentSchema = type({
  HOST: "string = '127.0.0.1'",
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  LOG_LEVEL: "'error' | 'warn' | 'info' | 'silent' = 'info'",
  TRUSTED_PROXIES: listSchema.to(addressRangeSchema.array()).default(''),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default('30'),
  TIMEOUT_MS: positiveIntegerSchema.default('12000'),
  WORKER_COUNT: positiveIntegerSchema.default(String(DEFAULT_WORKER_COUNT)),
  OCR_ENABLED: flagSchema.default('true'),
  VOICE_ENABLED: flagSchema.default('true'),
  ADS_ENABLED: flagSchema.default('true'),
  POCKETSPHINX_MODEL_DIRECTORY: "string = '/usr/share/pocketsphinx/model/en-us'",
});

const transcriptionApiSchema = type({
  TRANSCRIPTION_API_URL: type('string.url').and(/^https?:\/\//),
  TRANSCRIPTION_API_KEY: 'string',
  TRANSCRIPTION_API_MODEL: 'string',
  TRANSCRIPTION_API_LANGUAGES: listSchema.to(languageSchema.array()).default(LANGUAGES.join()),
}).pipe((variables) => ({
  url: variables.TRANSCRIPTION_API_URL,
  key: variables.TRANSCRIPTION_API_KEY,
  model: variables.TRANSCRIPTION_API_MODEL,
  languages: variables.TRANSCRIPTION_API_LANGUAGES,
}));

/** An empty variable counts as unset. Throws an error that names each invalid variable. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, text]) => text));
  const variables = environmentSchema.assert(setVariables);
  return {
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    timeoutMs: variables.TIMEOUT_MS,
    workerCount: variables.WORKER_COUNT,
    flags: {
      ocr_enabled: variables.OCR_ENABLED,
      voice_enabled: variables.VOICE_ENABLED,
      ads_enabled: variables.ADS_ENABLED,
    },
    pocketSphinxModelDirectory: variables.POCKETSPHINX_MODEL_DIRECTORY,
    transcriptionApi:
      'TRANSCRIPTION_API_URL' in setVariables ? transcriptionApiSchema.assert(setVariables) : null,
  };
}
