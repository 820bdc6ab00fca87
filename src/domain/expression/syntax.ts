export type AngleMode = 'deg' | 'rad';

export type BinaryOperator = '+' | '−' | '×' | '÷' | '^';
export type FunctionName = 'sin' | 'cos' | 'tan' | 'asin' | 'acos' | 'atan' | 'ln' | 'log' | '√';
export type UnaryOperator = FunctionName | '−' | '!' | '%';

/** Euler's number is U+212F, so that the keys 2, e, + and 3 do not spell the number "2e+3". */
export type ConstantName = 'π' | 'ℯ' | 'Ans';

/** `text` is the canonical spelling of the token. */
export type Token =
  | { kind: 'number'; text: string }
  | { kind: 'constant'; text: ConstantName }
  | { kind: 'function'; text: FunctionName }
  | { kind: 'operator'; text: BinaryOperator }
  | { kind: 'postfix'; text: '!' | '%' }
  | { kind: 'open'; text: '(' }
  | { kind: 'close'; text: ')' };

/** `text` is the node's fully parenthesised form, which identifies it in the value cache. */
export type SyntaxNode =
  | { kind: 'number'; text: string }
  | { kind: 'constant'; text: ConstantName }
  | { kind: 'unary'; text: string; operator: UnaryOperator; operand: SyntaxNode }
  | BinaryNode;

export interface BinaryNode {
  kind: 'binary';
  text: string;
  operator: BinaryOperator;
  left: SyntaxNode;
  right: SyntaxNode;
}

export function createUnaryNode(operator: UnaryOperator, operand: SyntaxNode): SyntaxNode {
  return { kind: 'unary', text: `${operator}(${operand.text})`, operator, operand };
}

export function createBinaryNode(
  left: SyntaxNode,
  operator: BinaryOperator,
  right: SyntaxNode,
): SyntaxNode {
  return { kind: 'binary', text: `(${left.text}${operator}${right.text})`, operator, left, right };
}
