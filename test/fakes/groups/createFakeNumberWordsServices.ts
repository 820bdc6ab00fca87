import type { NumberWordsServices } from '../../../src/services/groups/NumberWordsServices';
import type { FakeClock } from '../FakeClock';
import { FakeSpeechSynthesizer } from '../FakeSpeechSynthesizer';

export function createFakeNumberWordsServices(_clock: FakeClock) {
  return { speechSynthesizer: new FakeSpeechSynthesizer() } satisfies NumberWordsServices;
}
