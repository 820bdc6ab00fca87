import type { DecimalSeparator } from '../../../../src/domain/numbers/NumberFormat';
import { parseNumberInput } from '../../../../src/domain/numbers/parseNumberInput';
import { getQuadHeight, type Point } from '../geometry';
import { getMean } from '../statistics';
import { classifyLabel, type LabelKind } from './classifyLabel';
import { findNumerals, type Numeral } from './findNumerals';
import { inferDecimalSeparator } from './inferDecimalSeparator';
import type { LocatedCharacter, TextRow } from './joinLines';

/** One occurrence of a number on the page. */
export interface PrintedNumber {
  /** An unsigned decimal string with the printed decimals. */
  value: string;
  /** An amount has decimals, grouping or a currency sign. */
  kind: 'amount' | 'integer' | 'percentage';
  label: LabelKind;
  rowIndex: number;
  height: number;
  outline: Point[];
}

const MIN_DIGIT_CONFIDENCE = 0.85;
const MIN_WORD_CONFIDENCE = 0.9;
const MIN_CONFIDENT_SHARE = 1 / 3;

/** Punctuation does not count, because the model wavers between its ASCII and full-width forms. */
function isConfident({ characters, wordCharacters }: Numeral): boolean {
  const getConfidences = (candidates: LocatedCharacter[]) =>
    candidates.filter(({ text }) => /[\p{L}\d]/u.test(text)).map(({ confidence }) => confidence);
  return (
    Math.min(...getConfidences(characters)) >= MIN_DIGIT_CONFIDENCE &&
    getMean(getConfidences(wordCharacters)) >= MIN_WORD_CONFIDENCE
  );
}

/**
 * Digits of other scripts are read as Western ones, a few of them confidently. So nothing is kept
 * from a page on which most numerals are doubtful.
 */
function findConfidentNumerals(rows: TextRow[]): Numeral[][] {
  const numeralsByRow = rows.map(findNumerals);
  const confidentNumeralsByRow = numeralsByRow.map((numerals) => numerals.filter(isConfident));
  const isLegible =
    confidentNumeralsByRow.flat().length >= MIN_CONFIDENT_SHARE * numeralsByRow.flat().length;
  return isLegible ? confidentNumeralsByRow : [];
}

/** The model confuses dots with commas, but "1.250.75" has only one plausible reading. */
const GROUPED_AMOUNT = /^\d{1,3}(?:[.,]\d{2,3})*[.,]\d{3}[.,]\d\d$/;

function parseNumeral({ text }: Numeral, decimalSeparator: DecimalSeparator) {
  const repairedText = GROUPED_AMOUNT.test(text) ? text.replace(/[.,](?!\d\d$)/g, '') : text;
  return parseNumberInput(repairedText, decimalSeparator);
}

function getKind({ text, precedingText, followingText }: Numeral): PrintedNumber['kind'] {
  if (/^ ?%/.test(followingText)) {
    return 'percentage';
  }
  const hasCurrencySign =
    /\p{Sc} ?$/u.test(precedingText) || /^ ?[\p{Sc}元円]/u.test(followingText);
  return hasCurrencySign || /\D/.test(text) ? 'amount' : 'integer';
}

const EARLIER_LABEL_AND_AMOUNT = /^.*\d[.,]\d\d\s(?=.*\p{L}{3})/u;

/** Longer than a currency code. */
const WORD = /\p{L}{4}|\p{Script=Han}/u;

/** An amount with no word before it takes the row above as its label, unless that has a number. */
function getLabelText({ precedingText }: Numeral, rowAbove: TextRow | undefined): string {
  const ownLabel = precedingText.replace(EARLIER_LABEL_AND_AMOUNT, '');
  if (WORD.test(ownLabel) || rowAbove === undefined || /\d/.test(rowAbove.text)) {
    return ownLabel;
  }
  return `${rowAbove.text} ${ownLabel}`;
}

/** Returns every confidently read number, in reading order. */
export function readPrintedNumbers(rows: TextRow[]): PrintedNumber[] {
  const numeralsByRow = findConfidentNumerals(rows);
  const decimalSeparator = inferDecimalSeparator(numeralsByRow.flat());

  return numeralsByRow.flatMap((numerals, rowIndex) =>
    numerals.flatMap((numeral) => {
      const result = parseNumeral(numeral, decimalSeparator);
      if (result.status === 'error') {
        return [];
      }
      const quads = numeral.characters.map(({ quad }) => quad);
      return {
        value: result.value,
        kind: getKind(numeral),
        label: classifyLabel(getLabelText(numeral, rows[rowIndex - 1])),
        rowIndex,
        height: getMean(quads.map(getQuadHeight)),
        outline: quads.flat(),
      };
    }),
  );
}
