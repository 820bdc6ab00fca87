import type { NumberWordsServices } from '../../../src/services/groups/NumberWordsServices';
import type { FakeClock } from '../FakeClock';

export function createFakeNumberWordsServices(_clock: FakeClock) {
  return {} satisfies NumberWordsServices;
}
