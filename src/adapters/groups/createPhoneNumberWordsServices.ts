import type { NumberWordsServices } from '../../services/groups/NumberWordsServices';
import { createPhoneSpeechSynthesizer } from '../createPhoneSpeechSynthesizer';

export function createPhoneNumberWordsServices(): NumberWordsServices {
  return { speechSynthesizer: createPhoneSpeechSynthesizer() };
}
