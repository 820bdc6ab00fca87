import type { Result } from '../Result';
import type { SpeechToken } from './SpeechToken';

export type SpeechResult =
  Result<string, 'notUnderstood'> | { status: 'error'; code: 'unknownWord'; word: string };

export const NOT_UNDERSTOOD: SpeechResult = { status: 'error', code: 'notUnderstood' };

export function createUnknownWordError({ text }: SpeechToken): SpeechResult {
  return { status: 'error', code: 'unknownWord', word: text };
}
