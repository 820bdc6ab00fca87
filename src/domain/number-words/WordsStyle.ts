export const WORDS_STYLES = ['lower', 'sentence', 'upper', 'cheque'] as const;

export type WordsStyle = (typeof WORDS_STYLES)[number];

export interface SpellingOptions {
  /** Defaults to "lower". Without a cheque convention or a currency, "cheque" means "sentence". */
  style?: WordsStyle;
}
