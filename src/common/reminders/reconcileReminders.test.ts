import { createTestDatabase } from '../../../test/createTestDatabase';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeNotificationScheduler } from '../../../test/fakes/FakeNotificationScheduler';
import {
  addReminder,
  deleteReminder,
  listReminders,
  updateReminder,
} from '../../database/reminders/reminderOperations';
import { reconcileReminders } from './reconcileReminders';

const MINUTE_MS = 60_000;

let database, clock, scheduler;

beforeEach(async () => {
  database = await createTestDatabase();
  clock = new FakeClock();
  scheduler = new FakeNotificationScheduler(clock);
  scheduler.permission = 'granted';
});

function createContent(title, minutesAhead) {
  return { title, zone: 'UTC', scheduledAt: clock.timestamp + minutesAhead * MINUTE_MS };
}

function storeReminder(id, minutesAhead) {
  return addReminder(database, { ...createContent(id, minutesAhead), id, createdAt: 0 });
}

function runReconciliation() {
  return reconcileReminders({ database, scheduler, clock, channelName: '', formatBody: () => '' });
}

const listPending = () => [...scheduler.pendingNotifications.values()];
const listPendingTitles = () => listPending().map(({ title }) => title);

test('does not schedule a past reminder', async () => {
  await storeReminder('past', -1);

  await runReconciliation();

  expect(listPending()).toEqual([]);
});

test('schedules nothing without permission', async () => {
  scheduler.permission = 'blocked';
  await storeReminder('call', 5);

  await runReconciliation();

  expect(listPending()).toEqual([]);
});

describe('with a scheduled reminder', () => {
  beforeEach(async () => {
    await storeReminder('call', 5);
    await runReconciliation();
  });

  test('stores the ID of its notification', async () => {
    expect(await listReminders(database)).toMatchObject([{ notificationId: listPending()[0].id }]);
  });

  test('leaves the same notifications after a second run', async () => {
    const expected = listPending();

    await runReconciliation();

    expect(listPending()).toEqual(expected);
  });

  test('writes nothing in a second run', async () => {
    const write = jest.spyOn(database, 'write');

    await runReconciliation();

    expect(write).not.toHaveBeenCalled();
  });

  test.each([
    ['title', 'renamed', 5],
    ['time', 'call', 9],
  ])('replaces its notification when the %s changes', async (_name, title, minutesAhead) => {
    const content = createContent(title, minutesAhead);
    await updateReminder(database, 'call', content);

    await runReconciliation();

    expect(listPending()).toMatchObject([{ title, timestamp: content.scheduledAt }]);
  });

  test('cancels its notification after a deletion, even without permission', async () => {
    scheduler.permission = 'blocked';
    await deleteReminder(database, 'call');

    await runReconciliation();

    expect(listPending()).toEqual([]);
  });

  test('keeps its notification when the system is late to deliver it', async () => {
    clock.timestamp += 6 * MINUTE_MS;

    await runReconciliation();

    expect(listPendingTitles()).toEqual(['call']);
  });

  test('does not replace its notification a second before it fires', async () => {
    const scheduleNotification = jest.spyOn(scheduler, 'scheduleNotification');
    clock.timestamp += 5 * MINUTE_MS - 1000;

    await runReconciliation();

    expect(scheduleNotification).not.toHaveBeenCalled();
  });
});

describe('with 65 reminders and a limit of 64', () => {
  const titles = Array.from({ length: 65 }, (_, index) => `reminder${index}`);

  beforeEach(async () => {
    for (const [index, title] of titles.entries()) {
      await storeReminder(title, 10 + index);
    }
    await runReconciliation();
  });

  test('schedules the soonest', () => {
    expect(listPendingTitles()).toEqual(titles.slice(0, 64));
  });

  test('replaces the latest with a sooner reminder', async () => {
    await storeReminder('sooner', 1);

    await runReconciliation();

    expect(listPendingTitles()).toEqual([...titles.slice(0, 63), 'sooner']);
  });

  test('schedules the next one after the first has fired', async () => {
    clock.timestamp += 10 * MINUTE_MS;
    scheduler.deliverDueNotifications();

    await runReconciliation();

    expect(listPendingTitles()).toEqual(titles.slice(1));
  });
});

describe('when one notification is refused', () => {
  beforeEach(async () => {
    await storeReminder('refused', 1);
    await storeReminder('accepted', 2);
    jest.spyOn(scheduler, 'scheduleNotification').mockRejectedValueOnce(new Error('Refused'));
  });

  test('schedules the others', async () => {
    await runReconciliation();

    expect(listPendingTitles()).toEqual(['accepted']);
  });

  test('reports the failure', async () => {
    expect(await runReconciliation()).toBe('failed');
  });
});
