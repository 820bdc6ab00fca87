/** "requestable" can be granted in a prompt; "blocked" only in the system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface NotificationScheduler {
  /** The number of pending notifications that the system keeps. */
  maxPendingCount: number;
  /** Creates or renames the Android channel. Call it before any other function. */
  setChannelName: (name: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** Resolves when the prompt closes, or at once when the system shows none. */
  requestPermission: () => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification that has the same `id`. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  addTapListener: (listener: () => void) => () => void;
  /** Null on a system that delivers on time without a setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
