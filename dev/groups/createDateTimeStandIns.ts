import type { DateTimeServices } from '../../src/services/groups/DateTimeServices';
import type { FakeServices } from '../../test/fakes/createFakeServices';

export function createDateTimeStandIns(_fakes: FakeServices): Partial<DateTimeServices> {
  return {};
}
