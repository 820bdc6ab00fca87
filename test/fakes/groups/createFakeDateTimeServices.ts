import type { DateTimeServices } from '../../../src/services/groups/DateTimeServices';
import type { FakeClock } from '../FakeClock';
import { fakeDateTimePicker } from '../fakeDateTimePicker';
import { FakeNotificationScheduler } from '../FakeNotificationScheduler';

export function createFakeDateTimeServices(clock: FakeClock) {
  return {
    dateTimePicker: fakeDateTimePicker,
    notificationScheduler: new FakeNotificationScheduler(clock),
  } satisfies DateTimeServices;
}
