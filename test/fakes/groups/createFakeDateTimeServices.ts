import type { DateTimeServices } from '../../../src/services/groups/DateTimeServices';
import type { FakeClock } from '../FakeClock';

export function createFakeDateTimeServices(_clock: FakeClock) {
  return {} satisfies DateTimeServices;
}
