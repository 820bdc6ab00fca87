/*
 * expression = portion (operator portion)*
 * portion    = operand ("of" operand)?         one of the two is a percentage
 * operand    = primary (postfix | "percent")*
 * primary    = "minus" primary | function "of"? primary | "(" expression ")"?
 *            | constant | "percent" amount | amount constant?
 *
 * Each reader returns expression text, or null when the tokens do not match its rule. Operators keep
 * their spoken order, and the calculator applies precedence.
 */
import { MINUS_SIGN } from '../numbers/formatNumber';
import { readAmount } from './readAmount';
import type { SpeechLocale } from './SpeechLocale';
import { createUnknownWordError, NOT_UNDERSTOOD, type SpeechResult } from './SpeechResult';
import { TokenCursor } from './TokenCursor';
import { tokenizeTranscript } from './tokenizeTranscript';

function readFunctionArgument(cursor: TokenCursor): string | null {
  cursor.consumeTokens('of');
  const argument = readPrimary(cursor);
  return argument === null || argument.startsWith('(') ? argument : `(${argument})`;
}

function readPrimary(cursor: TokenCursor): string | null {
  cursor.skipTokens('filler', 'punctuation');
  if (cursor.consumeTokens('minus')) {
    const primary = readPrimary(cursor);
    return primary && MINUS_SIGN + primary;
  }
  const functionName = cursor.consumeTokens('function')?.value;
  if (functionName) {
    const argument = readFunctionArgument(cursor);
    return argument && functionName + argument;
  }
  if (cursor.consumeTokens('openParenthesis')) {
    const expression = readExpression(cursor);
    cursor.consumeTokens('closeParenthesis');
    return expression && `(${expression})`;
  }
  return cursor.consumeTokens('constant')?.value ?? readNumber(cursor);
}

function readNumber(cursor: TokenCursor): string | null {
  // Turkish and Chinese say "percent" before the number.
  const isPercentage = cursor.consumeTokens('percent') !== undefined;
  const amount = readAmount(cursor);
  const suffix = isPercentage ? '%' : (cursor.consumeTokens('constant')?.value ?? '');
  return amount && amount + suffix;
}

function readPostfixes(cursor: TokenCursor): string {
  const postfix = cursor.consumeTokens('percent') ? '%' : cursor.consumeTokens('postfix')?.value;
  return postfix ? postfix + readPostfixes(cursor) : '';
}

function readOperand(cursor: TokenCursor): string | null {
  const primary = readPrimary(cursor);
  return primary && primary + readPostfixes(cursor);
}

/** After an operator, parentheses keep "ten percent of fifty" together as one value. */
function readPortion(cursor: TokenCursor, isAfterOperator: boolean): string | null {
  const firstOperand = readOperand(cursor);
  if (firstOperand === null || !cursor.consumeTokens('of')) {
    return firstOperand;
  }
  const secondOperand = readOperand(cursor);
  if (secondOperand === null || !(firstOperand.endsWith('%') || secondOperand.endsWith('%'))) {
    return null;
  }
  const product = `${firstOperand}×${secondOperand}`;
  return isAfterOperator ? `(${product})` : product;
}

function readExpression(cursor: TokenCursor, isAfterOperator = false): string | null {
  const portion = readPortion(cursor, isAfterOperator);
  cursor.skipTokens('punctuation');
  const operator = cursor.consumeTokens('minus')
    ? MINUS_SIGN
    : cursor.consumeTokens('operator')?.value;
  if (portion === null || operator === undefined) {
    return portion;
  }
  const remainder = readExpression(cursor, true);
  return remainder && portion + operator + remainder;
}

/**
 * Converts `transcript` to the calculator's expression text. Without `locale` the transcript is
 * English. Every word must be understood: none is skipped or guessed at.
 */
export function parseSpokenExpression(transcript: string, locale?: SpeechLocale): SpeechResult {
  const tokens = tokenizeTranscript(transcript, locale);
  const unknownToken = tokens.find(({ type }) => type === 'unknown' || type === 'unsupported');
  if (unknownToken) {
    return createUnknownWordError(unknownToken);
  }
  const cursor = new TokenCursor(tokens);
  const expression = readExpression(cursor);
  cursor.skipTokens('filler', 'punctuation');
  return expression === null || cursor.peekToken()
    ? NOT_UNDERSTOOD
    : { status: 'ok', value: expression };
}
