import type { NumberWordsServices } from '../../services/groups/NumberWordsServices';

export function createPhoneNumberWordsServices(): NumberWordsServices {
  return {};
}
