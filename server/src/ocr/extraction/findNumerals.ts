import { parseNumberInput } from '../../../../src/domain/numbers/parseNumberInput';
import { classifyLabel } from './classifyLabel';
import type { LocatedCharacter, TextRow } from './joinLines';
import { maskNonQuantities } from './maskNonQuantities';

/** A number as printed, such as "1.250,75", and the text around it in its row. */
export interface Numeral {
  text: string;
  characters: LocatedCharacter[];
  /** The numeral's characters and the other characters of the same word. */
  wordCharacters: LocatedCharacter[];
  precedingText: string;
  followingText: string;
}

const { raw } = String;

/** "2 250.00" is more often a quantity and a price than one amount. */
const SPACE_GROUPED = raw`(?!\d \d{3}\.\d)[1-9]\d{0,2}(?: \d{3})+(?:[.,] ?\d+)?(?![.,']?\d)`;
/** The model may add a space after a monospaced mark. In running text, "5, 90" is a list. */
const SPACED_AMOUNT = raw`(?<=\t\D{0,4}|[$£€¥] ?)\d+(?:[.,'] ?\d{3})*(?: ?[.,] ?\d\d)?(?![.,']? ?\d)`;
const UNSPACED = raw`\d+(?:[.,']\d+)*`;
const BARE_FRACTION = raw`(?<=^|[\s$£€])\.\d+(?![.,]?\d)`;
const NUMERAL = new RegExp([SPACE_GROUPED, SPACED_AMOUNT, UNSPACED, BARE_FRACTION].join('|'), 'g');

/** A letter that may be a misread digit of the numeral beside it, as in "S0.00" and "1O.50". */
const DIGIT_LIKE_PREFIX = /(?<![A-Za-z])[OoIlSBZ]{1,2}[.,]?$/;
const DIGIT_LIKE_SUFFIX = /^[.,]?[OoIlSBZ]+[.,]?\d|^[.,]?[Oo]+(?![A-Za-z])/;

function isFragment({ precedingText, followingText }: Numeral): boolean {
  return DIGIT_LIKE_PREFIX.test(precedingText) || DIGIT_LIKE_SUFFIX.test(followingText);
}

/** Serial numbers and codes: "000163", "INV4821", "7824F715". */
function isIdentifier({ text, precedingText, followingText }: Numeral): boolean {
  if (/\D/.test(text)) {
    return false;
  }
  const prefix = /[A-Za-z]+-?$|#$/.exec(precedingText)?.[0] ?? '';
  const isWordOrTimesSign =
    /[a-z]{3}-?$|^[xX]$/.test(prefix) || classifyLabel(prefix) !== 'unknown';
  const isEmptyOrCurrency = parseNumberInput(prefix + text, 'dot').status === 'ok';
  const hasCodePrefix = !isWordOrTimesSign && !isEmptyOrCurrency;
  const hasInnerLetter = /^[A-WYZ]+\d/.test(followingText);
  return /^0\d/.test(text) || hasCodePrefix || hasInnerLetter;
}

/** Returns the numerals of `row` that are quantities, from left to right. */
export function findNumerals(row: TextRow): Numeral[] {
  const maskedText = maskNonQuantities(row.text);
  return [...maskedText.matchAll(NUMERAL)]
    .map(({ 0: text, index }) => ({
      text: text.replace(/ ?([.,']) ?/g, '$1'),
      characters: row.characters.slice(index, index + text.length),
      wordCharacters: row.characters.slice(
        row.text.slice(0, index).search(/\S*$/),
        index + text.length + row.text.slice(index + text.length).search(/\s|$/),
      ),
      precedingText: maskedText.slice(0, index),
      followingText: maskedText.slice(index + text.length),
    }))
    .filter((numeral) => !isFragment(numeral) && !isIdentifier(numeral));
}
