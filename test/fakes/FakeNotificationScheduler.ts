import type { Clock } from '../../src/services/Clock';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../../src/services/NotificationScheduler';

export class FakeNotificationScheduler implements NotificationScheduler {
  maxPendingCount = 64;
  permission: NotificationPermission = 'requestable';
  /** The user's answer to a permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  pendingNotifications = new Map<string, LocalNotification>();
  openExactAlarmSettings: NotificationScheduler['openExactAlarmSettings'] = null;
  private tapListener: (() => void) | null = null;
  private hasUnreportedTap = false;
  private clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  setChannelName = async () => {};

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'requestable') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
  };

  listPendingIds = async () => [...this.pendingNotifications.keys()];

  scheduleNotification = async (notification: LocalNotification) => {
    this.pendingNotifications.set(notification.id, notification);
  };

  cancelNotification = async (id: string) => {
    this.pendingNotifications.delete(id);
  };

  addTapListener = (listener: () => void) => {
    this.tapListener = listener;
    if (this.hasUnreportedTap) {
      this.emitTap();
    }
    return () => {
      this.tapListener = null;
    };
  };

  /** A tap before the app has started is reported to its first listener. */
  emitTap(): void {
    this.hasUnreportedTap = this.tapListener === null;
    this.tapListener?.();
  }

  /** Removes and returns the notifications whose time has come. */
  deliverDueNotifications(): LocalNotification[] {
    const dueNotifications = [...this.pendingNotifications.values()].filter(
      ({ timestamp }) => timestamp <= this.clock.getTimestamp(),
    );
    dueNotifications.forEach(({ id }) => this.pendingNotifications.delete(id));
    return this.permission === 'granted' ? dueNotifications : [];
  }
}
