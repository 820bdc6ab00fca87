import { addReminder } from '../../src/database/reminders/reminderOperations';
import { HOUR_MS } from '../../src/domain/dates/timeUnits';
import type { Preview, Scenario } from './Scenario';

const DUE_DELAY_MS = 10_000;

const SAMPLE_REMINDERS = [
  { title: 'Call the supplier', zone: 'Asia/Karachi', hoursAhead: 3 },
  { title: 'Send the rent cheque', zone: 'Europe/London', hoursAhead: 27 },
  {
    title: 'Quarterly review of prices, margins and unpaid invoices with the whole team',
    zone: 'America/Argentina/Buenos_Aires',
    hoursAhead: 200,
  },
  { title: 'Renew the shop licence', zone: 'Europe/London', hoursAhead: -30 },
];

const DAILY_REMINDERS = Array.from({ length: 300 }, (_, index) => ({
  title: `Delivery ${index + 1}`,
  zone: 'Europe/London',
  hoursAhead: 24 * (index + 1),
}));

async function addReminders(
  { fakes: { clock, database, notificationScheduler } }: Preview,
  reminders: typeof SAMPLE_REMINDERS,
): Promise<void> {
  notificationScheduler.permission = 'granted';
  const createdAt = clock.getTimestamp();
  for (const { title, zone, hoursAhead } of reminders) {
    const scheduledAt = (Math.floor(createdAt / HOUR_MS) + hoursAhead) * HOUR_MS;
    await addReminder(database, { title, zone, scheduledAt, createdAt });
  }
}

/** The scenarios after `reminders` change only the scheduler: use "reminders,exact-alarms". */
export const DATE_TIME_SCENARIOS: Record<string, Scenario> = {
  '12-hour-clock'({ fakes }) {
    fakes.localization.setDeviceLocale({ uses24HourClock: false });
  },
  async 'reminder-due'({ fakes: { clock, database, notificationScheduler } }) {
    notificationScheduler.permission = 'granted';
    const createdAt = clock.getTimestamp();
    const scheduledAt = createdAt + DUE_DELAY_MS;
    await addReminder(database, { title: 'Join the call', zone: 'UTC', scheduledAt, createdAt });
  },
  reminders: (preview) => addReminders(preview, SAMPLE_REMINDERS),
  'reminders-long': (preview) => addReminders(preview, DAILY_REMINDERS),
  'notifications-denied'({ fakes }) {
    fakes.notificationScheduler.permission = 'blocked';
  },
  'notification-failure'({ fakes }) {
    fakes.notificationScheduler.scheduleNotification = () =>
      Promise.reject(new Error('Simulated failure'));
  },
  'exact-alarms'({ fakes }) {
    fakes.notificationScheduler.openExactAlarmSettings = fakes.appLifecycle.openSystemSettings;
  },
};
