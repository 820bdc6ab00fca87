/**
 * sum     = product { ("+" | "−") product }
 * product = signed { ("×" | "÷") signed | power }    A bare `power` is an implied multiplication.
 * signed  = ("+" | "−") signed | power
 * power   = postfix [ "^" signed ]
 * postfix = primary { "!" | "%" }
 * primary = number | constant | group | function (group | signed)
 * group   = "(" sum [ ")" ]                          ")" is optional at the end of the input.
 */
import { ExpressionError } from './ExpressionError';
import type { SyntaxNode, Token } from './syntax';

const MAX_GROUP_DEPTH = 100;
const COMPLETE_NUMBER = /^(?:\d+\.?\d*|\.\d+)(?:E[+-]?\d+)?$/;

interface TokenStream {
  tokens: Token[];
  index: number;
  groupDepth: number;
}

/** Consumes and returns the next token's text if it is one of `texts`. */
function acceptToken<Text extends string>(
  stream: TokenStream,
  texts: readonly Text[],
): Text | undefined {
  const text = stream.tokens[stream.index]?.text as Text;
  if (!texts.includes(text)) {
    return undefined;
  }
  stream.index += 1;
  return text;
}

function startsOperand({ tokens, index }: TokenStream): boolean {
  const kind = tokens[index]?.kind;
  return kind === 'number' || kind === 'constant' || kind === 'function' || kind === 'open';
}

function parseSum(stream: TokenStream): SyntaxNode {
  let left = parseProduct(stream);
  for (;;) {
    const operator = acceptToken(stream, ['+', '−']);
    if (operator === undefined) {
      return left;
    }
    left = { kind: 'binary', operator, left, right: parseProduct(stream) };
  }
}

function parseProduct(stream: TokenStream): SyntaxNode {
  let left = parseSigned(stream);
  for (;;) {
    const operator = startsOperand(stream) ? '×' : acceptToken(stream, ['×', '÷']);
    if (operator === undefined) {
      return left;
    }
    left = { kind: 'binary', operator, left, right: parseSigned(stream) };
  }
}

function parseSigned(stream: TokenStream): SyntaxNode {
  const sign = acceptToken(stream, ['+', '−']);
  if (sign === undefined) {
    return parsePower(stream);
  }
  const operand = parseSigned(stream);
  return sign === '−' ? { kind: 'negation', operand } : operand;
}

function parsePower(stream: TokenStream): SyntaxNode {
  const left = parsePostfix(stream);
  const operator = acceptToken(stream, ['^']);
  return operator === undefined
    ? left
    : { kind: 'binary', operator, left, right: parseSigned(stream) };
}

function parsePostfix(stream: TokenStream): SyntaxNode {
  let operand = parsePrimary(stream);
  for (;;) {
    const operator = acceptToken(stream, ['!', '%']);
    if (operator === undefined) {
      return operand;
    }
    operand = { kind: operator === '!' ? 'factorial' : 'percent', operand };
  }
}

function parsePrimary(stream: TokenStream): SyntaxNode {
  const token = stream.tokens[stream.index];
  stream.index += 1;
  switch (token?.kind) {
    case 'number':
      if (!COMPLETE_NUMBER.test(token.text)) {
        throw new ExpressionError('invalidNumber');
      }
      // "1E2.5" must not be read as 1E2 × 0.5.
      if (stream.tokens[stream.index]?.kind === 'number') {
        throw new ExpressionError('invalidNumber');
      }
      return { kind: 'number', literal: token.text };
    case 'constant':
      return { kind: 'constant', name: token.text };
    case 'open':
      return parseGroup(stream);
    case 'function':
      return {
        kind: 'call',
        name: token.text,
        operand: acceptToken(stream, ['(']) ? parseGroup(stream) : parseSigned(stream),
      };
    default:
      throw new ExpressionError('invalidSyntax');
  }
}

/** Parses the rest of a group whose "(" has been consumed. */
function parseGroup(stream: TokenStream): SyntaxNode {
  stream.groupDepth += 1;
  if (stream.groupDepth > MAX_GROUP_DEPTH) {
    throw new ExpressionError('tooDeeplyNested');
  }
  const content = parseSum(stream);
  acceptToken(stream, [')']);
  stream.groupDepth -= 1;
  return content;
}

/** Returns true when `tokens` end where an operand or a further digit is expected. */
export function isIncomplete(tokens: Token[]): boolean {
  const lastToken = tokens[tokens.length - 1];
  if (lastToken?.kind === 'number') {
    return !COMPLETE_NUMBER.test(lastToken.text);
  }
  return lastToken === undefined || ['operator', 'function', 'open'].includes(lastToken.kind);
}

export function parseExpression(tokens: Token[]): SyntaxNode {
  const stream = { tokens, index: 0, groupDepth: 0 };
  const tree = parseSum(stream);
  if (stream.index < tokens.length) {
    throw new ExpressionError('invalidSyntax');
  }
  return tree;
}
