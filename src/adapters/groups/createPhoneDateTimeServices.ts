import type { DateTimeServices } from '../../services/groups/DateTimeServices';

export function createPhoneDateTimeServices(): DateTimeServices {
  return {};
}
