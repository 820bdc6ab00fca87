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

/** Splits a canonical expression into words: runs of glyphs that should stay on one line. */
export function splitIntoGlyphs(expression: string, numberFormat: NumberFormat): Glyph[][] {
  return Array.from(expression.matchAll(WORD_PATTERN), ({ 0: word, index }) => {
    if (/^[\d.]/.test(word)) {
      return formatNumberCharacters(word, numberFormat).map((text, offset) => ({
        text,
        startIndex: index + offset,
        endIndex: index + offset + 1,
        isOperator: false,
      }));
    }
    const isSpaced = '+−×÷'.includes(word) && endsWithOperand(expression.slice(0, index));
    const text = isSpaced ? ` ${word} ` : word.replace('ℯ', 'e').replace(/^a(sin|cos|tan)/, '$1⁻¹');
    return [
      {
        text,
        startIndex: index,
        endIndex: index + word.length,
        isOperator: isSpaced || word === '^',
      },
    ];
  });
}

/** Formats a canonical expression for display: "1250×3" becomes "1,250 × 3". */
export function formatExpression(expression: string, numberFormat: NumberFormat): string {
  return splitIntoGlyphs(expression, numberFormat)
    .flat()
    .map(({ text }) => text)
    .join('');
}
