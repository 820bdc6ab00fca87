import { normalizeDigits } from '../numbers/normalizeDigits';
import type { DecimalSeparator } from '../numbers/NumberFormat';
import { parseNumberInput } from '../numbers/parseNumberInput';
import { ExpressionError } from './ExpressionError';
import type { Token } from './syntax';

export const MAX_EXPRESSION_LENGTH = 1000;

/** Each token, followed by its other spellings in lower case. */
const TOKEN_SPELLINGS: [Token, ...string[]][] = [
  [{ kind: 'operator', text: '+' }],
  [{ kind: 'operator', text: '−' }, '-'],
  [{ kind: 'operator', text: '×' }, '*'],
  [{ kind: 'operator', text: '÷' }, '/'],
  [{ kind: 'operator', text: '^' }],
  [{ kind: 'postfix', text: '!' }],
  [{ kind: 'postfix', text: '%' }],
  [{ kind: 'open', text: '(' }],
  [{ kind: 'close', text: ')' }],
  [{ kind: 'constant', text: 'π' }, 'pi'],
  [{ kind: 'constant', text: 'ℯ' }, 'e'],
  [{ kind: 'constant', text: 'Ans' }, 'ans'],
  [{ kind: 'function', text: '√' }, 'sqrt'],
  [{ kind: 'function', text: 'sin' }],
  [{ kind: 'function', text: 'cos' }],
  [{ kind: 'function', text: 'tan' }],
  [{ kind: 'function', text: 'asin' }, 'arcsin', 'sin⁻¹'],
  [{ kind: 'function', text: 'acos' }, 'arccos', 'cos⁻¹'],
  [{ kind: 'function', text: 'atan' }, 'arctan', 'tan⁻¹'],
  [{ kind: 'function', text: 'ln' }],
  [{ kind: 'function', text: 'log' }],
];

const TOKENS_BY_SPELLING = new Map(
  TOKEN_SPELLINGS.flatMap(([token, ...spellings]) =>
    [token.text, ...spellings].map((spelling) => [spelling, token] as const),
  ),
);

/** A number with its exponent, a name, or any other single character. */
const TOKEN_PATTERN =
  /[\d.,٫][\d.,٫٬']*(?: \d[\d.,٫]*)*(?:E[+-]?\d*|e[+-]?\d+)?|(?:arc|a)?(?:sin|cos|tan)(?:⁻¹)?|sqrt|ln|log|pi|[Aa]ns|\S/g;

const CANONICAL_NUMBER = /^\d*\.?\d*$/;

function readNumber(text: string, decimalSeparator: DecimalSeparator): string {
  if (decimalSeparator === 'dot' && CANONICAL_NUMBER.test(text)) {
    return text;
  }
  if (!/\d/.test(text)) {
    throw new ExpressionError('unknownCharacter');
  }
  const [mantissa = '', exponent] = text.split(/e/i);
  const parsed = parseNumberInput(mantissa, decimalSeparator);
  if (parsed.status === 'error') {
    throw new ExpressionError('invalidNumber');
  }
  return exponent === undefined ? parsed.value : `${parsed.value}E${exponent}`;
}

/** Splits `expression` into tokens. A number token may be unfinished, as "." and "1E" are. */
export function tokenizeExpression(
  expression: string,
  decimalSeparator: DecimalSeparator = 'dot',
): Token[] {
  if (expression.length > MAX_EXPRESSION_LENGTH) {
    throw new ExpressionError('tooLong');
  }
  const texts = normalizeDigits(expression).match(TOKEN_PATTERN) ?? [];
  return texts.map(
    (text) =>
      TOKENS_BY_SPELLING.get(text) ?? { kind: 'number', text: readNumber(text, decimalSeparator) },
  );
}
