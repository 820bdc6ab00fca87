import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotificationScheduler } from './createPhoneNotificationScheduler';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-application', () => ({ applicationId: 'com.example.app' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ANDROID_11 = { OS: 'android', Version: 30 };
const ANDROID_14 = { OS: 'android', Version: 34 };
const IOS = { OS: 'ios', Version: '26.0' };

function createScheduler(platform) {
  Object.assign(Platform, platform);
  return createPhoneNotificationScheduler();
}

beforeEach(() => jest.resetAllMocks());

test('shows a notification that arrives in the foreground', async () => {
  createScheduler(IOS);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('creates a channel of high importance on Android', async () => {
  await createScheduler(ANDROID_14).setChannelName('Erinnerungen');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Erinnerungen',
    importance: 6,
  });
});

test('schedules a date trigger on the channel, under the given ID', async () => {
  const notification = { id: 'a-1', title: 'Call', body: '09:00', timestamp: 1_800_000_000_000 };

  await createScheduler(ANDROID_14).scheduleNotification(notification);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a-1',
    content: { title: 'Call', body: '09:00', sound: true },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

test.each([
  ['iOS before the prompt', IOS, 'undetermined', false, true, 'requestable'],
  ['iOS after a refusal', IOS, 'denied', false, false, 'blocked'],
  ['Android before the prompt', ANDROID_14, 'denied', false, true, 'requestable'],
  ['Android after consent', ANDROID_14, 'granted', true, true, 'granted'],
  ['Android with notifications switched off', ANDROID_14, 'denied', true, true, 'blocked'],
])(
  'reads the permission of %s',
  async (_name, platform, status, granted, canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

    expect(await createScheduler(platform).getPermission()).toBe(expected);
  },
);

test('treats a switched-off channel as blocked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  expect(await createScheduler(ANDROID_14).getPermission()).toBe('blocked');
});

test('reports the tap that launched the app to the first listener only', () => {
  const scheduler = createScheduler(IOS);
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: {} });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifiedListeners = [];

  scheduler.addTapListener(() => notifiedListeners.push('first'));
  scheduler.addTapListener(() => notifiedListeners.push('second'));

  expect(notifiedListeners).toEqual(['first']);
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createScheduler(IOS).addTapListener(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: {} });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('opens the exact-alarm setting of this app', async () => {
  await createScheduler(ANDROID_14).openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:com.example.app',
  });
});

test.each([
  ['iOS', IOS],
  ['Android 11', ANDROID_11],
])('has no exact-alarm setting on %s', (_name, platform) => {
  expect(createScheduler(platform).openExactAlarmSettings).toBeNull();
});
