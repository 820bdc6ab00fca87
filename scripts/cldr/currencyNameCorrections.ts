import type { WordsLanguage } from '../../src/domain/languages/Language';

type Correction = [code: string, wrongText: string, replacement: string];

/** Model-translated replacements, applied to a currency's display name and to each plural form. */
export const CURRENCY_NAME_CORRECTIONS: Partial<Record<WordsLanguage, Correction[]>> = {
  bn: [['MUR', 'মৌরিতানিয়ান', 'মরিশাস']],
  cs: [['MAD', 'dinár', 'dirham']],
  el: [['MKD', 'ΠΓΔΜ', 'Βόρειας Μακεδονίας']],
  fr: [
    ['BTN', 'bouthanais', 'bhoutanais'],
    ['ERN', 'nafka', 'nakfa'],
  ],
  hi: [
    ['KZT', 'टेंज़', 'तेंगे'],
    ['SEK', 'स्वीडीश', 'स्वीडिश'],
  ],
  id: [['SVC', 'Savador', 'Salvador']],
  lt: [
    ['SRD', 'Surimano', 'Surinamo'],
    ['TOP', 'Tongo', 'Tongos'],
  ],
  ms: [['KGS', 'Kyrgystani', 'Kyrgyzstan']],
};
