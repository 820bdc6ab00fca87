import { screen } from '@testing-library/react-native';

import {
  advanceMinutes,
  createReminder,
  openDateTime,
  pickValue,
  queryRow,
} from '../../../../test/dateTimeActions';
import { failDatabaseWrites } from '../../../../test/fakes/failDatabaseWrites';
import {
  enterText,
  pickOption,
  pressButton,
  pressElement,
  runAccessibilityAction,
} from '../../../../test/userActions';

let services;

beforeEach(async () => {
  services = await openDateTime('Schedule');
});

test('shows no local time for a reminder in the zone of the device', async () => {
  await createReminder('Call', '12:00');

  expect(queryRow('Call')).toHaveAccessibleName('Call, Jan 8, 2027, 12:00 · New York');
});

test('shows the local time of a reminder in another zone', async () => {
  await pressButton('New reminder');
  await enterText('Title', 'Call');
  await pickValue('Time', '23:00');
  await pickOption('Time zone', 'Karachi');

  await pressButton('Save');

  expect(queryRow('Call')).toHaveAccessibleName(
    'Call, Jan 8, 2027, 23:00 · Karachi, Your time: 13:00',
  );
});

test('counts down to the next reminder', async () => {
  await createReminder('Call', '12:00');

  expect(screen.getByText('2 h 19 min')).toBeVisible();
});

test.each([
  ['a time in the past', 'Call', '09:40', 'This time has passed. Pick a later one.'],
  ['an empty title', ' ', '12:00', 'Enter a title'],
])('rejects %s', async (_name, title, time, expected) => {
  await createReminder(title, time);

  expect(screen.getByText(expected)).toBeVisible();
});

test('rejects a time that the zone skips', async () => {
  await pressButton('New reminder');
  await enterText('Title', 'Call');
  await pickValue('Date', '2027-03-14');
  await pickValue('Time', '02:30');

  await pressButton('Save');

  expect(screen.getByText("Time doesn't exist in this zone")).toBeVisible();
});

test('reschedules an edited reminder', async () => {
  await createReminder('Call', '09:43');
  await runAccessibilityAction(queryRow('Call'), 'Edit');
  await pickValue('Time', '09:50');

  await pressButton('Save');

  expect([...services.notificationScheduler.pendingNotifications.values()]).toMatchObject([
    { timestamp: Date.parse('2027-01-08T14:50Z') },
  ]);
});

test('schedules a deleted reminder again on Undo', async () => {
  await createReminder('Call', '09:43');
  await pressElement(queryRow('Call'));
  await pressButton('Delete');

  await pressButton('Undo');

  expect(await advanceMinutes(services, 2)).toEqual(['Call']);
});

test('removes a reminder from the upcoming list at its time', async () => {
  await createReminder('Call', '09:42');

  await advanceMinutes(services, 1);

  expect(screen.getByText('No upcoming reminders')).toBeVisible();
});

test('lists a reminder under Past after its time', async () => {
  await createReminder('Call', '09:42');
  await advanceMinutes(services, 1);

  await pressButton('Past');

  expect(queryRow('Call')).toBeVisible();
});

test('keeps the editor open when the write fails', async () => {
  failDatabaseWrites(services.database);

  await createReminder('Call', '12:00');

  expect(screen.getByLabelText('Time')).toHaveAccessibilityValue({ text: '12:00' });
});

test('asks before it discards a typed title', async () => {
  await pressButton('New reminder');
  await enterText('Title', 'Call');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('opens the exact-alarm setting on a system that has one', async () => {
  const openExactAlarmSettings = jest.fn(async () => {});
  Object.assign(services.notificationScheduler, { openExactAlarmSettings });
  await createReminder('Call', '12:00');

  await pressButton('Open settings');

  expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
});
