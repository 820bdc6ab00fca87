import type { Grammar } from '../Grammar';
import { appendOnly, english } from './english';

export const britishEnglish: Grammar = {
  ...english,
  standaloneRuleSet: 'verbose',
  spellCheque: appendOnly,
};
