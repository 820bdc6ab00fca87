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
import { createBinaryNode, createUnaryNode, type SyntaxNode, type Token } from './syntax';

const MAX_GROUP_DEPTH = 100;
const OPERAND_START_KINDS = ['number', 'constant', 'function', 'open'];
const COMPLETE_NUMBER = /^(?:\d+\.?\d*|\.\d+)(?:E[+-]?\d+)?$/;

interface TokenStream {
  tokens: Token[];
  index: number;
  /** The token at `index`. */
  token: Token | undefined;
  groupDepth: number;
}

function skipToken(stream: TokenStream): TokenStream {
  stream.index += 1;
  stream.token = stream.tokens[stream.index];
  return stream;
}

function parseSum(stream: TokenStream): SyntaxNode {
  let node = parseProduct(stream);
  for (;;) {
    const operator = stream.token?.text;
    if (operator !== '+' && operator !== '−') {
      return node;
    }
    node = createBinaryNode(node, operator, parseProduct(skipToken(stream)));
  }
}

function parseProduct(stream: TokenStream): SyntaxNode {
  let node = parseSigned(stream);
  for (;;) {
    const { token } = stream;
    if (token?.text === '×' || token?.text === '÷') {
      node = createBinaryNode(node, token.text, parseSigned(skipToken(stream)));
    } else if (token !== undefined && OPERAND_START_KINDS.includes(token.kind)) {
      node = createBinaryNode(node, '×', parsePower(stream));
    } else {
      return node;
    }
  }
}

function parseSigned(stream: TokenStream): SyntaxNode {
  switch (stream.token?.text) {
    case '+':
      return parseSigned(skipToken(stream));
    case '−':
      return createUnaryNode('−', parseSigned(skipToken(stream)));
    default:
      return parsePower(stream);
  }
}

function parsePower(stream: TokenStream): SyntaxNode {
  const base = parsePostfix(stream);
  return stream.token?.text === '^'
    ? createBinaryNode(base, '^', parseSigned(skipToken(stream)))
    : base;
}

function parsePostfix(stream: TokenStream): SyntaxNode {
  let node = parsePrimary(stream);
  while (stream.token?.kind === 'postfix') {
    node = createUnaryNode(stream.token.text, node);
    skipToken(stream);
  }
  return node;
}

function parsePrimary(stream: TokenStream): SyntaxNode {
  const { token } = stream;
  const nextKind = skipToken(stream).token?.kind;
  switch (token?.kind) {
    case 'number':
      // "1E2.5" must not be read as 1E2 × 0.5.
      if (!COMPLETE_NUMBER.test(token.text) || nextKind === 'number') {
        throw new ExpressionError('invalidNumber');
      }
      return token;
    case 'constant':
      return token;
    case 'open':
      return parseGroup(stream);
    case 'function':
      return createUnaryNode(
        token.text,
        nextKind === 'open' ? parsePrimary(stream) : parseSigned(stream),
      );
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
  if (stream.token?.kind === 'close') {
    skipToken(stream);
  }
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
  const stream = { tokens, index: 0, token: tokens[0], groupDepth: 0 };
  const tree = parseSum(stream);
  if (stream.token !== undefined) {
    throw new ExpressionError('invalidSyntax');
  }
  return tree;
}
