/** What a word or phrase means. The comments give the content of `value`, which is otherwise empty. */
export type TokenType =
  | 'digits' // "7", "15" or a written integer
  | 'tens' // the tens digit of "twenty" to "ninety"
  | 'decimal' // a written number with decimals
  | 'fraction' // the expression text of a written fraction or mixed number
  | 'scale' // the multiplier of "hundred", "lakh" and the like
  | 'repeat' // the count of "double" or "triple"
  | 'point'
  | 'and'
  | 'article'
  | 'half'
  | 'currency'
  | 'subunit'
  | 'unsupported' // changes a number in a way that is not evaluated, as "thirds" does
  | 'operator' // the expression text of an infix operator other than minus
  | 'minus'
  | 'percent'
  | 'postfix' // the expression text
  | 'function' // the expression text, without its parenthesis
  | 'constant' // the expression text
  | 'of'
  | 'trailingOf' // follows both operands; "%" when the word also means percent, as "százaléka" does
  | 'trailingRoot' // follows its operand, as in "9の平方根"
  | 'trailingPower' // follows the exponent, as in "2の3乗"
  | 'caseSuffix' // marks a multiplier or divisor, as in "12 osztva 4-gyel"
  | 'openParenthesis'
  | 'closeParenthesis'
  | 'punctuation'
  | 'filler'
  | 'unknown';

export interface SpeechToken {
  type: TokenType;
  value: string;
  /** The token as the transcript has it. */
  text: string;
}

/** A token type, its comma-separated phrases and their value. */
export type VocabularyEntry = readonly [type: TokenType, phrases: string, value?: string];
