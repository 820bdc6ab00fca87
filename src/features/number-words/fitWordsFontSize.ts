import type { WordsLanguage } from '../../domain/languages/Language';
import { insertSoftHyphens, SOFT_HYPHEN } from '../../domain/number-words/insertSoftHyphens';
import { fitFontSize } from '../../ui/fitFontSize';
import { getMaxFontScale, TYPOGRAPHY } from '../../ui/theme/typography';

const FULL_FONT_SIZE = TYPOGRAPHY.words.fontSize;
const REDUCED_FONT_SIZE = 19;
const MIN_FONT_SIZE = 15;

/** Longer text takes the reduced size, which keeps more of it above the keyboard. */
const MAX_FULL_SIZE_LENGTH = 100;

/** Latin, Greek and Cyrillic only: Chinese, Japanese and Thai wrap without spaces. */
const WORD = /[A-Za-z\u00c0-\u04ff\u00ad]+/g;

/**
 * Returns a font size that includes `fontScale`. A compound shrinks as far as the reduced size to
 * stay on one line. Below that, only a part that would break at an arbitrary letter shrinks it.
 */
export function fitWordsFontSize(
  words: string,
  language: WordsLanguage,
  { availableWidth, fontScale }: { availableWidth: number; fontScale: number },
): number {
  const scale = Math.min(fontScale, getMaxFontScale(FULL_FONT_SIZE));
  const max = scale * (words.length > MAX_FULL_SIZE_LENGTH ? REDUCED_FONT_SIZE : FULL_FONT_SIZE);
  const wholeWords: string[] = insertSoftHyphens(words, language).match(WORD) ?? [];
  const parts = wholeWords.flatMap((word) => word.split(SOFT_HYPHEN));
  const fitText = (text: string, min: number) =>
    fitFontSize(text.replaceAll(SOFT_HYPHEN, ''), availableWidth, { min, max });
  return Math.min(
    max,
    ...wholeWords.map((word) => fitText(word, scale * REDUCED_FONT_SIZE)),
    ...parts.map((part) => fitText(part, MIN_FONT_SIZE)),
  );
}
