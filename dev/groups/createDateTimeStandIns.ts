import type { DateTimeServices } from '../../src/services/groups/DateTimeServices';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { browserDateTimePicker } from '../stand-ins/browserDateTimePicker';
import { showNotificationsAsBanners } from '../stand-ins/showNotificationsAsBanners';

export function createDateTimeStandIns(fakes: FakeServices): Partial<DateTimeServices> {
  return {
    dateTimePicker: browserDateTimePicker,
    notificationScheduler: showNotificationsAsBanners(fakes.notificationScheduler),
  };
}
