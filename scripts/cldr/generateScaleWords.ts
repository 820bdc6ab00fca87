import { LANGUAGES, type Language } from '../../src/domain/languages/Language';
import { removeDirectionMarks } from '../../src/domain/text/directionMarks';
import { readCldrLocaleFile } from './readCldrFile';
import { writeConstant } from './writeGeneratedFiles';

/** Maps each word to its value: the pattern "00 Millionen" for 10000000 gives Millionen 1e6. */
function readScaleValues(language: Language): Map<string, string> {
  type Formats = { long: { decimalFormat: Record<string, string> } };
  type Content = { numbers: { 'decimalFormats-numberSystem-latn': Formats } };
  const { numbers } = readCldrLocaleFile<Content>('cldr-numbers-full', language, 'numbers.json');
  const patterns = numbers['decimalFormats-numberSystem-latn'].long.decimalFormat;
  const values = new Map<string, string>();
  for (const [key, pattern] of Object.entries(patterns)) {
    const [, zeros, word] = /^(0+)\s*([^0]+)$/.exec(removeDirectionMarks(pattern)) ?? [];
    if (zeros && word) {
      const digitCount = key.indexOf('-count-');
      values.set(word, `1e${digitCount - zeros.length}`);
    }
  }
  return values;
}

/**
 * The parser multiplies the parts of a compound itself. Reading พันล้าน (thousand million) as one
 * word would misread "1 หมื่น 5 พันล้าน", which is (10,000 + 5,000) million.
 */
function isCompound(word: string, words: string[]): boolean {
  return words.some((firstWord) => {
    const secondWord = word.slice(firstWord.length).trim();
    return word.startsWith(firstWord) && secondWord !== firstWord && words.includes(secondWord);
  });
}

/** Returns the comma-separated words for each value. */
function buildScaleWords(language: Language): Record<string, string> {
  const values = readScaleValues(language);
  const scaleWords: Record<string, string> = {};
  for (const [word, value] of values) {
    if (!isCompound(word, [...values.keys()])) {
      scaleWords[value] = value in scaleWords ? `${scaleWords[value]}, ${word}` : word;
    }
  }
  return scaleWords;
}

/** Writes the words of CLDR's long compact number patterns, for the speech parser. */
export function generateScaleWords(): void {
  writeConstant(
    'scaleWords',
    'Record<string, Record<string, string>>',
    Object.fromEntries(LANGUAGES.map((language) => [language, buildScaleWords(language)])),
  );
}
