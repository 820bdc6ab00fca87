import type { SpeechSynthesizer } from '../SpeechSynthesizer';

export interface NumberWordsServices {
  speechSynthesizer: SpeechSynthesizer;
}
