import type { OnlineServices } from '../../services/groups/OnlineServices';

export function createPhoneOnlineServices(): OnlineServices {
  return {};
}
