import type { DateTimePicker } from '../DateTimePicker';
import type { NotificationScheduler } from '../NotificationScheduler';

export interface DateTimeServices {
  dateTimePicker: DateTimePicker;
  notificationScheduler: NotificationScheduler;
}
