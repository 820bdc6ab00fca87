export type AngleMode = 'deg' | 'rad';

export type BinaryOperator = '+' | '−' | '×' | '÷' | '^';
export type FunctionName = 'sin' | 'cos' | 'tan' | 'asin' | 'acos' | 'atan' | 'ln' | 'log' | '√';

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

export type SyntaxNode =
  | { kind: 'number'; literal: string }
  | { kind: 'constant'; name: ConstantName }
  | { kind: 'call'; name: FunctionName; operand: SyntaxNode }
  | { kind: 'negation' | 'factorial' | 'percent'; operand: SyntaxNode }
  | BinaryNode;

export interface BinaryNode {
  kind: 'binary';
  operator: BinaryOperator;
  left: SyntaxNode;
  right: SyntaxNode;
}
