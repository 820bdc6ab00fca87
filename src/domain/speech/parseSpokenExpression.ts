/*
 * expression = portion (operator portion caseSuffix?)*      a caseSuffix only after × or ÷
 * portion    = operand ("of" operand | "of"? operand trailingOf)?      one is a percentage
 * operand    = primary ("of"? trailingRoot)? (postfix | "percent" | exponent)*
 * exponent   = "of" "minus"? amount trailingPower
 * primary    = "minus" primary | function "of"? primary trailingOf? | "(" expression ")"?
 *            | constant | "percent" number | number constant?
 * number     = fraction | amount
 *
 * Each reader returns expression text, or null when the tokens do not match its rule. Operators keep
 * their spoken order, and the calculator applies precedence.
 */
import { MINUS_SIGN } from '../numbers/formatNumber';
import { isAtAmount, readAmount } from './readAmount';
import type { SpeechLocale } from './SpeechLocale';
import { createUnknownWordError, NOT_UNDERSTOOD, type SpeechResult } from './SpeechResult';
import { TokenCursor } from './TokenCursor';
import { tokenizeTranscript } from './tokenizeTranscript';

function readFunctionArgument(cursor: TokenCursor): string | null {
  cursor.consumeTokens('of');
  const primary = readPrimary(cursor);
  const argument = primary && primary + (cursor.consumeTokens('trailingOf')?.value ?? '');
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
  const amount = cursor.consumeTokens('fraction')?.value ?? readAmount(cursor);
  const suffix = isPercentage ? '%' : (cursor.consumeTokens('constant')?.value ?? '');
  return amount && amount + suffix;
}

/** Reads the "の3乗" of "2の3乗", or consumes nothing. */
function readExponent(cursor: TokenCursor): string | null {
  const startIndex = cursor.index;
  if (cursor.consumeTokens('of')) {
    const sign = cursor.consumeTokens('minus') ? MINUS_SIGN : '';
    const amount = readAmount(cursor);
    if (amount !== null && cursor.consumeTokens('trailingPower')) {
      return `^${sign}${amount}`;
    }
  }
  cursor.index = startIndex;
  return null;
}

function readPostfixes(cursor: TokenCursor): string[] {
  const postfix = cursor.consumeTokens('percent')
    ? '%'
    : (cursor.consumeTokens('postfix')?.value ?? readExponent(cursor));
  return postfix ? [postfix, ...readPostfixes(cursor)] : [];
}

function readOperand(cursor: TokenCursor): string | null {
  const primary = readPrimary(cursor);
  if (primary === null) {
    return null;
  }
  const root = cursor.consumeTokens('of', 'trailingRoot') ?? cursor.consumeTokens('trailingRoot');
  // "Two cubed squared" is (2^3)^2, while the calculator reads 2^3^2 as 2^9.
  return readPostfixes(cursor).reduce(
    (operand, postfix, index) => (index === 0 ? operand : `(${operand})`) + postfix,
    root ? `√(${primary})` : primary,
  );
}

/** After an operator, parentheses keep "ten percent of fifty" together as one value. */
function readPortion(cursor: TokenCursor, isAfterOperator: boolean): string | null {
  const firstOperand = readOperand(cursor);
  const infixOf = cursor.consumeTokens('of');
  if (firstOperand === null || !(infixOf || isAtAmount(cursor))) {
    return firstOperand;
  }
  const operand = readOperand(cursor);
  const trailingOf = cursor.consumeTokens('trailingOf');
  if (operand === null || !(infixOf || trailingOf)) {
    return null;
  }
  const factors = [firstOperand, operand + (trailingOf?.value ?? '')];
  if (!factors.some((factor) => factor.endsWith('%'))) {
    return null;
  }
  const product = factors.join('×');
  return isAfterOperator ? `(${product})` : product;
}

function readExpression(cursor: TokenCursor, previousOperator?: string): string | null {
  const portion = readPortion(cursor, previousOperator !== undefined);
  // Before its operator, the suffix reverses the operands: "4-gyel osztva 12" is 12÷4.
  if (previousOperator === '×' || previousOperator === '÷') {
    cursor.consumeTokens('caseSuffix');
  }
  cursor.skipTokens('punctuation');
  const operator = cursor.consumeTokens('minus')
    ? MINUS_SIGN
    : cursor.consumeTokens('operator')?.value;
  if (portion === null || operator === undefined) {
    return portion;
  }
  const remainder = readExpression(cursor, operator);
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
  const cursor = new TokenCursor(tokens, locale === undefined);
  const expression = readExpression(cursor);
  cursor.skipTokens('filler', 'punctuation');
  return expression === null || cursor.peekToken()
    ? NOT_UNDERSTOOD
    : { status: 'ok', value: expression };
}
