import type { Language } from '../languages/Language';
import type { DecimalSeparator } from '../numbers/NumberFormat';

export type OperatorName =
  'add' | 'subtract' | 'multiply' | 'divide' | 'power' | 'squareRoot' | 'percent' | 'of' | 'equals';

/** How to read a transcript that is not in English. Its numbers must be written in digits. */
export interface SpeechLocale {
  language: Language;
  /** Returns the comma-separated ways to say the operator. */
  getOperatorWords: (operatorName: OperatorName) => string;
  decimalSeparator: DecimalSeparator;
}
