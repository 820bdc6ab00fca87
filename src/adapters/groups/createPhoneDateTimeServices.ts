import type { DateTimeServices } from '../../services/groups/DateTimeServices';
import { createPhoneDateTimePicker } from '../createPhoneDateTimePicker';
import { createPhoneNotificationScheduler } from '../createPhoneNotificationScheduler';

export function createPhoneDateTimeServices(): DateTimeServices {
  return {
    dateTimePicker: createPhoneDateTimePicker(),
    notificationScheduler: createPhoneNotificationScheduler(),
  };
}
