import { groupDigits } from '../numbers/formatNumber';
import { getDecimalMark, type NumberFormat } from '../numbers/NumberFormat';

/** The smallest editable part of an expression: one character, or a name such as "sin(". */
export interface Glyph {
  /** The displayed text, with any group mark or spaces that belong to it. */
  text: string;
  /** The cursor positions before and after this glyph. */
  startIndex: number;
  endIndex: number;
  isOperator: boolean;
}

/** A number, name or operator, whose glyphs should stay on one line. */
export interface Word {
  /** The canonical text. */
  text: string;
  startIndex: number;
  /** True for a binary operator that is displayed between spaces. */
  isSpaced: boolean;
}

export const NAME_PATTERN = String.raw`(?:a?(?:sin|cos|tan)|ln|log|√)\(?|Ans`;

const WORD_PATTERN = new RegExp(String.raw`[\d.]+(?:E[+−-]?\d*)?|${NAME_PATTERN}|.`, 'g');
const OPERAND_END = /(?:[\d.)!%πℯ]|Ans)$/;

export function endsWithOperand(expression: string): boolean {
  return OPERAND_END.test(expression.slice(-3));
}

function formatNumberCharacters(literal: string, numberFormat: NumberFormat): string[] {
  const integerDigits = literal.replace(/\D.*/, '');
  const groupedDigits = groupDigits(integerDigits, numberFormat).match(/\D?\d/g) ?? [];
  const rest = literal
    .slice(integerDigits.length)
    .replace(/\./g, getDecimalMark(numberFormat))
    .replace('-', '−');
  return [...groupedDigits, ...rest];
}

/** Splits a canonical expression into words. */
export function splitIntoWords(expression: string): Word[] {
  return Array.from(expression.matchAll(WORD_PATTERN), ({ 0: text, index }) => ({
    text,
    startIndex: index,
    isSpaced: '+−×÷'.includes(text) && endsWithOperand(expression.slice(0, index)),
  }));
}

export function splitIntoGlyphs(word: Word, numberFormat: NumberFormat): Glyph[] {
  const { startIndex, isSpaced } = word;
  if (/^[\d.]/.test(word.text)) {
    return formatNumberCharacters(word.text, numberFormat).map((text, offset) => ({
      text,
      startIndex: startIndex + offset,
      endIndex: startIndex + offset + 1,
      isOperator: false,
    }));
  }
  const text = isSpaced
    ? ` ${word.text} `
    : word.text.replace('ℯ', 'e').replace(/^a(sin|cos|tan)/, '$1⁻¹');
  const endIndex = startIndex + word.text.length;
  return [{ text, startIndex, endIndex, isOperator: isSpaced || word.text === '^' }];
}

export function listGlyphs(expression: string, numberFormat: NumberFormat): Glyph[] {
  return splitIntoWords(expression).flatMap((word) => splitIntoGlyphs(word, numberFormat));
}

export function joinGlyphs(glyphs: Glyph[]): string {
  return glyphs.map(({ text }) => text).join('');
}

/** Formats a canonical expression for display: "1250×3" becomes "1,250 × 3". */
export function formatExpression(expression: string, numberFormat: NumberFormat): string {
  return joinGlyphs(listGlyphs(expression, numberFormat));
}
