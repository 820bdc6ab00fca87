import type { WordsLanguage } from '../languages/Language';
import type { Grammar } from './Grammar';

export function loadGrammar(language: WordsLanguage): Grammar {
  return language === 'fr'
    ? require('./languages/french').french
    : require('./languages/english').english;
}
