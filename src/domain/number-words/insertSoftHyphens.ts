import type { WordsLanguage } from '../languages/Language';

export const SOFT_HYPHEN = '\u00ad';

/** For each language that writes a number as one word, the endings of that word's parts. */
const PART_ENDINGS: Partial<Record<WordsLanguage, RegExp>> = {
  de: /hundert|tausend/gi,
  fi: /kymmentä|sataa?|tuhat(ta)?/gi,
  // "Század" is a hundredth.
  hu: /száz(?!ad)|ezer/gi,
  // "Cento" shares its last letter with "otto" and "ottanta".
  it: /anta|cento(?!tt)|mille|mila/gi,
  nl: /honderd|duizend/gi,
  // "Stotina" is a hundredth.
  sk: /sto(?!t[ií]n)/gi,
  sv: /hundra/gi,
};

const WORD_FINAL_SOFT_HYPHEN = /\u00ad(?=[ -]|$)/g;

/** Puts a soft hyphen between the parts of each compound. The result is for display only. */
export function insertSoftHyphens(words: string, language: WordsLanguage): string {
  const partEnding = PART_ENDINGS[language];
  if (partEnding === undefined) {
    return words;
  }
  return words.replace(partEnding, `$&${SOFT_HYPHEN}`).replace(WORD_FINAL_SOFT_HYPHEN, '');
}
