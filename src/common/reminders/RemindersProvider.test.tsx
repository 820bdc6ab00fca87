import { act, screen } from '@testing-library/react-native';

import {
  advanceMinutes,
  createReminder,
  openDateTime,
  queryRow,
  returnToForeground,
} from '../../../test/dateTimeActions';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { US_DEVICE_LOCALE } from '../../../test/fakes/FakeLocalization';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  enterText,
  flushPendingWork,
  pressButton,
  pressButtons,
  pressTab,
} from '../../../test/userActions';
import { serializeBackup } from '../../domain/backup/Backup';
import { createDefaultSettings } from '../../domain/settings/createDefaultSettings';

let services, scheduler;

beforeEach(() => {
  services = createFakeServices();
  scheduler = services.notificationScheduler;
});

async function tapNotification() {
  act(() => scheduler.emitTap());
  await flushPendingWork();
}

test('does not ask for permission before the first save', async () => {
  await openDateTime('Schedule', services);

  expect(scheduler.promptCount).toBe(0);
});

describe('when the user denies permission', () => {
  beforeEach(async () => {
    scheduler.promptAnswer = 'blocked';
    await openDateTime('Schedule', services);
    await createReminder('Call', '09:43');
  });

  test('saves the reminder with a note', () => {
    expect(queryRow('Call')).toHaveAccessibleName(/Notifications off/);
  });

  test('offers the system settings', async () => {
    await pressButton('Open settings');

    expect(services.appLifecycle.systemSettingsOpenCount).toBe(1);
  });

  test('clears the note once permission is granted', async () => {
    scheduler.permission = 'granted';

    await returnToForeground(services);

    expect(screen.queryAllByText('Notifications off')).toEqual([]);
  });

  test('delivers the reminder once permission is granted', async () => {
    scheduler.permission = 'granted';

    await returnToForeground(services);

    expect(await advanceMinutes(services, 2)).toEqual(['Call']);
  });
});

test('schedules a lost notification on launch', async () => {
  await openDateTime('Schedule', services);
  await createReminder('Call', '09:43');
  scheduler.pendingNotifications.clear();

  await restartApp(services);

  expect(await advanceMinutes(services, 2)).toEqual(['Call']);
});

test('schedules a reminder that is restored from a backup', async () => {
  const scheduledAt = services.clock.timestamp + 60_000;
  services.textFiles.pickedText = serializeBackup({
    settings: createDefaultSettings(US_DEVICE_LOCALE),
    preferences: [],
    history: [],
    invoices: [],
    reminders: [{ id: 'reminder1', title: 'Call', zone: 'UTC', scheduledAt, createdAt: 0 }],
  });
  scheduler.permission = 'granted';
  await renderApp({ services });
  await pressTab('Settings');

  await pressButtons('Restore backup', 'Restore');

  expect(await advanceMinutes(services, 1)).toEqual(['Call']);
});

test('schedules a refused notification on Try again', async () => {
  const refusal = jest.spyOn(scheduler, 'scheduleNotification').mockRejectedValue(new Error());
  await openDateTime('Schedule', services);
  await createReminder('Call', '09:43');
  refusal.mockRestore();

  await pressButton('Try again');

  expect(await advanceMinutes(services, 2)).toEqual(['Call']);
});

test('opens Schedule when a tap launches the app', async () => {
  scheduler.emitTap();

  await renderApp({ services });

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
});

test('returns to Schedule on a second tap, from another sub-tab', async () => {
  await renderApp({ services });
  await tapNotification();
  await pressTab('Difference');

  await tapNotification();

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
});

test('keeps an unsaved "Remind me" draft on a tap', async () => {
  await openDateTime('Zones', services);
  await pressButton('Remind me');
  await enterText('Title', 'Call');

  await tapNotification();
  await pressButton('Save');

  expect(queryRow('Call')).toBeVisible();
});
