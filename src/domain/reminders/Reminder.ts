export interface Reminder {
  id: string;
  title: string;
  /** Milliseconds since the Unix epoch. */
  scheduledAt: number;
  /** The IANA zone in which the user entered the time. */
  zone: string;
  /** Null while this device has no notification scheduled for the reminder. */
  notificationId: string | null;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
}

/** The fields that the user edits. */
export type ReminderContent = Pick<Reminder, 'title' | 'scheduledAt' | 'zone'>;
