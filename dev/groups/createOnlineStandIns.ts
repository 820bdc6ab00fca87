import type { OnlineServices } from '../../src/services/groups/OnlineServices';
import type { FakeServices } from '../../test/fakes/createFakeServices';

export function createOnlineStandIns(_fakes: FakeServices): Partial<OnlineServices> {
  return {};
}
