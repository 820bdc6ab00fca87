import { isAtAmount, readAmount } from './readAmount';
import type { SpeechLocale } from './SpeechLocale';
import { createUnknownWordError, NOT_UNDERSTOOD, type SpeechResult } from './SpeechResult';
import type { TokenType } from './SpeechToken';
import { TokenCursor } from './TokenCursor';
import { tokenizeTranscript } from './tokenizeTranscript';

const NUMBER_TYPES: TokenType[] = [
  'digits',
  'tens',
  'decimal',
  'scale',
  'repeat',
  'point',
  'currency',
];
const MODIFIER_TYPES: TokenType[] = ['unsupported', 'half', 'fraction', 'subunit'];
const TERMINATOR_TYPES: TokenType[] = ['punctuation', 'filler', 'percent', 'minus'];

/** Outside English, the word after a number can be part of it, as in "3 triệu rưỡi". */
function isAtEndOfNumber(cursor: TokenCursor): boolean {
  if (cursor.isAt('operator')) {
    // The word for plus can also mean "and": "2 a půl", "2 miliony a 500 tisíc".
    return cursor.peekToken(-1)?.type !== 'scale' && !cursor.isAt('operator', 'unknown');
  }
  return TERMINATOR_TYPES.some((type) => cursor.isAt(type));
}

/**
 * Returns the first number in `transcript` as a decimal string. Without `locale` the transcript is
 * English. A number that can be read only in part, such as "two and three quarters", is an error.
 */
export function parseSpokenNumber(transcript: string, locale?: SpeechLocale): SpeechResult {
  const tokens = tokenizeTranscript(transcript, locale);
  const cursor = new TokenCursor(tokens, locale === undefined);
  while (cursor.peekToken() && !isAtAmount(cursor)) {
    cursor.index += 1;
  }
  const leadingTokens = tokens.slice(0, cursor.index).filter(({ type }) => type !== 'currency');
  const amount = readAmount(cursor);
  // "Five, oh, three" can be one number or a list of three.
  const mayContinue = NUMBER_TYPES.some(
    (type) => cursor.isAt(type) || cursor.isAt('punctuation', type),
  );
  if (amount === null || mayContinue) {
    return NOT_UNDERSTOOD;
  }

  const nextToken = cursor.peekToken();
  if (!cursor.isEnglish && nextToken && !isAtEndOfNumber(cursor)) {
    return createUnknownWordError(nextToken);
  }
  cursor.skipTokens('and', 'article', ...NUMBER_TYPES);
  const modifier = [...leadingTokens, cursor.peekToken()].find(
    (token) => token && MODIFIER_TYPES.includes(token.type),
  );
  if (modifier) {
    return createUnknownWordError(modifier);
  }

  const isNegative = leadingTokens.pop()?.type === 'minus' && /[1-9]/.test(amount);
  return { status: 'ok', value: isNegative ? `-${amount}` : amount };
}
