import type { Language, WordsLanguage } from '../languages/Language';
import type { DecimalSeparator } from '../numbers/NumberFormat';
import type { Settings } from '../settings/Settings';
import type { UnitId } from '../units/units';
import type { Vocabulary } from './createVocabulary';

export interface QueryContext extends Pick<Settings, 'angleMode' | 'defaultCurrency'> {
  language: Language;
  wordsLanguage: WordsLanguage;
  decimalSeparator: DecimalSeparator;
  /** The current instant, which gives a typed time its date. */
  timestamp: number;
  deviceZone: string;
  vocabulary: Vocabulary;
  findUnitIds: (text: string) => UnitId[];
}
