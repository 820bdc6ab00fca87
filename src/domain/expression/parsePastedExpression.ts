import type { DecimalSeparator } from '../numbers/NumberFormat';
import { parseNumberInput } from '../numbers/parseNumberInput';
import type { Result } from '../Result';
import { getErrorCode, type ExpressionErrorCode } from './ExpressionError';
import { MAX_EXPRESSION_LENGTH, tokenizeExpression } from './tokenizeExpression';

/** After "÷" or a spaced slash, a slash between integers is a fraction bar: "1/2 ÷ 1/3" is 1.5. */
const FRACTION_DIVISOR = /(?:÷ *| \/ +)([-−]?\d+[/⁄]\d+)(?= *(?:[-−+*×÷)]|$)| \/)/g;

/** Rewrites the notation of messages and spreadsheets, such as "=$12 x 4²". */
function normalizeNotation(text: string): string {
  return text
    .trim()
    .replace(/^=|=$/g, '')
    .replace(/[$£¥৳฿₠-₿]/g, '')
    .replace(/\*\*/g, '^')
    .replace(/[xX·⋅∗✕＊]/g, '×')
    .replace(/[[{（]/g, '(')
    .replace(/[\]}）]/g, ')')
    .replace(FRACTION_DIVISOR, '÷($1)')
    .replace(/[⁄∕／]/g, '÷')
    .replace(
      /([\d)πe])(⁻?[⁰¹²³⁴-⁹]+)/g,
      (_match, base: string, exponent: string) => `${base}^${exponent.normalize('NFKC')}`,
    );
}

/** Converts pasted text to a canonical expression, with ungrouped numbers and no spaces. */
export function parsePastedExpression(
  text: string,
  decimalSeparator: DecimalSeparator,
): Result<string, ExpressionErrorCode> {
  if (text.length > MAX_EXPRESSION_LENGTH) {
    return { status: 'error', code: 'tooLong' };
  }
  const number = parseNumberInput(text, decimalSeparator);
  if (number.status === 'ok' && !/[%٪％+]/.test(text)) {
    return { status: 'ok', value: number.value.replace('-', '−') };
  }
  try {
    const tokens = tokenizeExpression(normalizeNotation(text), decimalSeparator);
    // Joined without spaces, "1E2 5" would become a different number.
    const hasAdjacentNumbers = tokens.some(
      ({ kind }, index) => kind === 'number' && tokens[index + 1]?.kind === 'number',
    );
    return hasAdjacentNumbers
      ? { status: 'error', code: 'invalidNumber' }
      : { status: 'ok', value: tokens.map((token) => token.text).join('') };
  } catch (error) {
    return { status: 'error', code: getErrorCode(error) };
  }
}
