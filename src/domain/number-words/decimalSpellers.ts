import type { DecimalSpeller, Noun } from './Grammar';
import { spellCount } from './spellCount';
import { spellInteger } from './spellInteger';

interface FractionWords<Word> {
  whole: Word;
  tenths: Word;
  hundredths: Word;
}

function selectDenominator<Word>(words: FractionWords<Word>, fractionDigits: string): Word {
  return fractionDigits.length === 1 ? words.tenths : words.hundredths;
}

/** Spells the decimals one by one: "one point five six". */
export function spellDecimalsAsDigits(point: string, digitSeparator = ' '): DecimalSpeller {
  return (integer, fractionDigits, grammar) => {
    const digits = fractionDigits.split('').map((digit) => spellInteger(BigInt(digit), grammar));
    return spellInteger(integer, grammar) + point + digits.join(digitSeparator);
  };
}

/** Spells the decimals as one number, after any leading zero: "un virgule cinquante-six". */
export function spellDecimalsAsInteger(point: string): DecimalSpeller {
  return (integer, fractionDigits, grammar) => {
    const leadingZero = fractionDigits.startsWith('0') ? `${spellInteger(0n, grammar)} ` : '';
    const decimals = spellInteger(BigInt(fractionDigits), grammar);
    return spellInteger(integer, grammar) + point + leadingZero + decimals;
  };
}

/** Counts the wholes, then the tenths or hundredths: "одна целая пять десятых". */
export function spellDecimalsAsFraction(nouns: FractionWords<Noun>): DecimalSpeller {
  return (integer, fractionDigits, grammar) =>
    [
      spellCount(integer, nouns.whole, grammar),
      spellCount(BigInt(fractionDigits), selectDenominator(nouns, fractionDigits), grammar),
    ].join(' ');
}

/** Names the denominator before the numerator, as Turkic languages do: "bir tam onda beş". */
export function spellDecimalsDenominatorFirst(words: FractionWords<string>): DecimalSpeller {
  return (integer, fractionDigits, grammar) =>
    [
      spellInteger(integer, grammar),
      words.whole,
      selectDenominator(words, fractionDigits),
      spellInteger(BigInt(fractionDigits), grammar),
    ].join(' ');
}
