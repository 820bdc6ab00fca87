/*
 * amount      = currency? quantity (subunit | currency? subunits?)
 * subunits    = "and"? digits subunit?                       "and five cents", "fifty"
 * quantity    = (coefficient? scale "and"?)* coefficient?    "two lakh fifty thousand"
 * coefficient = decimal | "a" | "half a" | digits "and a half" | digits? ("point" digits)?
 * digits      = group+                                       "fifty one fifty six" is 5156
 * group       = tens unit? | "double" unit | 0 to 19 | written integer
 *
 * Outside English, `digits` is a single group and a quantity starts with a coefficient.
 *
 * Each reader returns a decimal string, or null when the tokens do not match its rule.
 */
import { Decimal } from '../numbers/Decimal';
import type { TokenCursor } from './TokenCursor';

const SUBUNIT_DIGIT_COUNT = 2;
const SUBUNITS_PER_UNIT = 100;

/** The largest ratio between consecutive scale words, that of 億 to 万. */
const MAX_SCALE_RATIO = 10_000;

/** One addend of a quantity: "fifty thousand" has the value 50000 and the scale 1000. */
interface Term {
  value: Decimal;
  scale: Decimal;
}

function isAtDigits(cursor: TokenCursor, offset = 0): boolean {
  const type = cursor.peekToken(offset)?.type;
  return type === 'digits' || type === 'tens' || type === 'repeat';
}

function readGroup(cursor: TokenCursor): string | null {
  const secondValue = cursor.peekToken(1)?.value ?? '';
  const repeat = /^\d$/.test(secondValue) && cursor.consumeTokens('repeat', 'digits');
  if (repeat) {
    return secondValue.repeat(Number(repeat.value));
  }
  const tens = cursor.consumeTokens('tens');
  if (tens) {
    const hasUnit = /^[1-9]$/.test(secondValue) && cursor.consumeTokens('digits');
    return tens.value + (hasUnit ? secondValue : '0');
  }
  return cursor.consumeTokens('digits')?.value ?? null;
}

function readDigits(cursor: TokenCursor): string | null {
  const group = readGroup(cursor);
  // Hungarian "80 15 százaléka" has two numbers.
  return group !== null && cursor.isEnglish ? group + (readDigits(cursor) ?? '') : group;
}

function readCoefficient(cursor: TokenCursor): string | null {
  const decimal = cursor.consumeTokens('decimal');
  if (decimal) {
    return decimal.value;
  }
  const integerDigits = readDigits(cursor)?.replace(/^0+(?=\d)/, '') ?? null;
  if (isAtDigits(cursor, 1) && cursor.consumeTokens('point')) {
    const fractionDigits = readDigits(cursor);
    return fractionDigits && `${integerDigits ?? '0'}.${fractionDigits}`;
  }
  const hasHalf = integerDigits !== null && cursor.consumeTokens('and', 'article', 'half');
  return hasHalf ? `${integerDigits}.5` : integerDigits;
}

function readFirstCoefficient(cursor: TokenCursor): string | null {
  if (cursor.consumeTokens('half', 'article')) {
    return '0.5';
  }
  // Outside English, the coefficient can be an unknown word, as in "zwei Millionen".
  const isImplicitOne = cursor.isEnglish && cursor.isAt('scale');
  return cursor.consumeTokens('article') || isImplicitOne ? '1' : readCoefficient(cursor);
}

/** Reads the "fifty" of "two hundred and fifty", or consumes nothing. */
function readNextCoefficient(cursor: TokenCursor): string | null {
  const startIndex = cursor.index;
  cursor.consumeTokens('punctuation');
  cursor.consumeTokens('and');
  const coefficient = readCoefficient(cursor);
  if (coefficient === null) {
    cursor.index = startIndex;
  }
  return coefficient;
}

/** Returns null when `term` overlaps the last one, as in "one hundred two hundred". */
function appendTerm(terms: Term[], term: Term): Term[] | null {
  const lastTerm = terms[terms.length - 1];
  return lastTerm === undefined || term.value.lessThan(lastTerm.scale) ? [...terms, term] : null;
}

function sumTerms(terms: Term[]): Decimal {
  return Decimal.sum(0, ...terms.map(({ value }) => value));
}

/** Multiplies the terms of smaller scale, as "thousand" does in "two hundred fifty thousand". */
function applyScale(terms: Term[], scale: Decimal): Term[] | null {
  const multiplier = sumTerms(terms.filter((term) => term.scale.lessThan(scale)));
  // "Three point one hundred five" spells out decimals, and does not mean 3.1 × 100 + 5.
  const isAmbiguous = scale.equals(100) && !multiplier.isInteger();
  if (multiplier.isZero() || isAmbiguous) {
    return null;
  }
  const largerTerms = terms.filter((term) => term.scale.greaterThanOrEqualTo(scale));
  return appendTerm(largerTerms, { value: multiplier.times(scale), scale });
}

function createUnitTerm(coefficient: string): Term {
  return { value: new Decimal(coefficient), scale: new Decimal(1) };
}

/**
 * Returns true when the speaker may have left out the last scale word. "3万5" can mean 35,000,
 * "3 triệu 500" 3,500,000 and "1억 5천" 150,000,000, while "3万5000" has one reading.
 */
function mayOmitLastScale(terms: Term[]): boolean {
  const [previousTerm, lastTerm] = terms.slice(-2);
  if (!previousTerm || !lastTerm) {
    return false;
  }
  const skipsDigit = lastTerm.value.times(10).lessThan(previousTerm.scale);
  const skipsScale = lastTerm.scale.times(MAX_SCALE_RATIO).lessThan(previousTerm.scale);
  return skipsDigit && (lastTerm.scale.equals(1) || skipsScale);
}

function readQuantity(cursor: TokenCursor): string | null {
  const firstCoefficient = readFirstCoefficient(cursor);
  if (firstCoefficient === null || !cursor.isAt('scale')) {
    return firstCoefficient;
  }
  let terms: Term[] | null = [createUnitTerm(firstCoefficient)];
  let scale = cursor.consumeTokens('scale');
  while (scale && terms) {
    terms = applyScale(terms, new Decimal(scale.value));
    const coefficient = readNextCoefficient(cursor);
    if (terms && coefficient !== null) {
      terms = appendTerm(terms, createUnitTerm(coefficient));
    }
    scale = cursor.consumeTokens('scale');
  }
  if (terms === null || (!cursor.isEnglish && mayOmitLastScale(terms))) {
    return null;
  }
  return sumTerms(terms).toFixed();
}

/** Reads "dollars and five cents" or "dollars fifty" as two digits, or consumes nothing. */
function readSubunits(cursor: TokenCursor): string | null {
  const startIndex = cursor.index;
  const isDirectlyAfterCurrency = cursor.isAt('currency') && isAtDigits(cursor, 1);
  cursor.skipTokens('currency', 'punctuation', 'and');
  const digits = readDigits(cursor);
  if (digits !== null && digits.length <= SUBUNIT_DIGIT_COUNT && cursor.consumeTokens('subunit')) {
    return digits.padStart(SUBUNIT_DIGIT_COUNT, '0');
  }
  if (
    isDirectlyAfterCurrency &&
    digits?.length === SUBUNIT_DIGIT_COUNT &&
    !cursor.isAt('percent')
  ) {
    return digits;
  }
  cursor.index = startIndex;
  return null;
}

/** Returns true when the next tokens start a number, and not just a phrase such as "a book". */
export function isAtAmount(cursor: TokenCursor): boolean {
  const isInterjection =
    /^oh?$/i.test(cursor.peekToken()?.text ?? '') &&
    (['punctuation', 'filler', 'unknown'] as const).some((type) => cursor.isAt('digits', type));
  return (
    (isAtDigits(cursor) && !isInterjection) ||
    (cursor.isAt('point') && isAtDigits(cursor, 1)) ||
    cursor.isAt('decimal') ||
    cursor.isAt('scale') ||
    cursor.isAt('article', 'scale') ||
    cursor.isAt('article', 'currency') ||
    cursor.isAt('half', 'article', 'scale')
  );
}

/** Reads an unsigned number or amount of money. */
export function readAmount(cursor: TokenCursor): string | null {
  cursor.consumeTokens('currency');
  const quantity = isAtAmount(cursor) ? readQuantity(cursor) : null;
  if (quantity === null) {
    return null;
  }
  if (cursor.consumeTokens('subunit')) {
    // "One hundred and five cents" can mean 1.05 or 100.05.
    const units = new Decimal(quantity).dividedBy(SUBUNITS_PER_UNIT);
    return units.lessThan(1) ? units.toFixed() : null;
  }
  const subunits = quantity.includes('.') ? null : readSubunits(cursor);
  if (subunits !== null) {
    return `${quantity}.${subunits}`;
  }
  cursor.consumeTokens('currency');
  return quantity;
}
