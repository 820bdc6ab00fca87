import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../services/NotificationScheduler';

const CHANNEL_ID = 'reminders';
const IOS_MAX_PENDING_COUNT = 64;
/** Android throws beyond 500 alarms per app, and other libraries set alarms too. */
const ANDROID_MAX_PENDING_COUNT = 400;
const EXACT_ALARM_SETTING_API_LEVEL = 31;

async function setChannelName(name: string): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/**
 * Android 13 reports "denied" before the first prompt, so `canAskAgain` decides. It also reports
 * `granted: true` while notifications are switched off, which only `status` shows.
 */
async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') {
    return (await isChannelBlocked()) ? 'blocked' : 'granted';
  }
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

async function requestPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function listPendingIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function scheduleNotification({ id, title, body, timestamp }: LocalNotification) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: timestamp,
      channelId: CHANNEL_ID,
    },
  });
}

function addTapListener(listener: () => void): () => void {
  // Clearing the response keeps a later subscriber from receiving the same tap.
  const handleTap = () => {
    Notifications.clearLastNotificationResponse();
    listener();
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  if (Notifications.getLastNotificationResponse()) {
    handleTap();
  }
  return () => subscription.remove();
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}

export function createPhoneNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_SETTING_API_LEVEL;
  return {
    maxPendingCount: Platform.OS === 'android' ? ANDROID_MAX_PENDING_COUNT : IOS_MAX_PENDING_COUNT,
    setChannelName,
    getPermission,
    requestPermission,
    listPendingIds,
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    addTapListener,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
}
