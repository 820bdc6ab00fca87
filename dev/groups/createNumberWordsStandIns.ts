import type { NumberWordsServices } from '../../src/services/groups/NumberWordsServices';
import type { FakeServices } from '../../test/fakes/createFakeServices';

export function createNumberWordsStandIns(_fakes: FakeServices): Partial<NumberWordsServices> {
  return {};
}
