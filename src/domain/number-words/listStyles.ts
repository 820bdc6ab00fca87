import type { WordsLanguage } from '../languages/Language';
import { loadGrammar } from './loadGrammar';
import type { WordsStyle } from './WordsStyle';

/** Returns the styles that give distinct results in `language`. The first is always "lower". */
export function listStyles(language: WordsLanguage): WordsStyle[] {
  const { isCaseless, spellCheque } = loadGrammar(language);
  const caseStyles: WordsStyle[] = isCaseless ? ['lower'] : ['lower', 'sentence', 'upper'];
  return spellCheque === undefined ? caseStyles : [...caseStyles, 'cheque'];
}
