import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceMinutes,
  openDateTime,
  pickValue,
  queryRow,
  returnToForeground,
} from '../../../../test/dateTimeActions';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { restartApp } from '../../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pickOption,
  pressButton,
  runAccessibilityAction,
  selectOption,
} from '../../../../test/userActions';

function listRowNames() {
  const rows = screen.getAllByRole('button', { name: /ahead|behind/ });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function pickDateAndTime(date, time) {
  await pickValue('Date', date);
  await pickValue('Time', time);
}

test('opens at the current time in the zone of the device', async () => {
  await openDateTime('Zones');

  expect(queryRow('London')).toHaveAccessibleName('London, 14:41, Fri · 5 h ahead');
});

test('follows the 12-hour setting of the device', async () => {
  const services = createFakeServices();
  services.localization.setDeviceLocale({ uses24HourClock: false });

  await openDateTime('Zones', services);

  expect(queryRow('London')).toHaveAccessibleName(/2:41\sPM/);
});

test('takes the time from a dialog picker without a Done button', async () => {
  const services = createFakeServices();
  services.dateTimePicker = { ...services.dateTimePicker, presentation: 'dialog' };
  await openDateTime('Zones', services);

  await pressButton('Time');
  await enterText('Time', '06:00');

  expect(queryRow('London')).toHaveAccessibleName(/11:00/);
});

test('advances with the clock', async () => {
  await advanceMinutes(await openDateTime('Zones'), 1);

  expect(queryRow('London')).toHaveAccessibleName(/14:42/);
});

test('reads the clock on return to the foreground', async () => {
  const services = await openDateTime('Zones');
  services.clock.timestamp += 5 * 60_000;

  await returnToForeground(services);

  expect(queryRow('London')).toHaveAccessibleName(/14:46/);
});

test('returns to the current time', async () => {
  await openDateTime('Zones');
  await pickValue('Time', '18:00');

  await pressButton('Now');

  expect(queryRow('London')).toHaveAccessibleName(/14:41/);
});

test('moves the rows with the slider', async () => {
  await openDateTime('Zones');

  await runAccessibilityAction(
    screen.getByRole('adjustable', { name: 'Time of day' }),
    'increment',
  );

  expect(queryRow('Tokyo')).toHaveAccessibleName('Tokyo, 00:00, Sat, next day · 14 h ahead');
});

test('lists an added city under its own name', async () => {
  await openDateTime('Zones');

  await pickOption('Add zone', 'Mumbai');

  expect(queryRow('Mumbai')).toHaveAccessibleName('Mumbai, 20:11, Fri · 10 h 30 min ahead');
});

test('says when a zone is on the previous day', async () => {
  await openDateTime('Zones');

  await pickOption('Time zone, New York', 'Auckland');

  expect(queryRow('London')).toHaveAccessibleName('London, 14:41, Fri, previous day · 13 h behind');
});

test('shows the time of the device under a source in another zone', async () => {
  await openDateTime('Zones');

  await pickOption('Time zone, New York', 'Karachi');
  await pickValue('Time', '23:00');

  expect(screen.getByText('Your time: 13:00')).toBeVisible();
});

test('announces the converted times', async () => {
  await openDateTime('Zones');

  await pickValue('Time', '06:00');
  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'London 11:00, Dubai 15:00, Tokyo 20:00',
  );
});

test('remembers the order of the zones', async () => {
  const services = await openDateTime('Zones');
  await pressButton('Edit zones');
  await pressButton('Move up, Tokyo');

  await restartApp(services);
  await pressButton('Date & Time');

  expect(listRowNames()).toEqual(['London', 'Tokyo', 'Dubai']);
});

test('undoes a deletion without losing a zone added since', async () => {
  await openDateTime('Zones');
  await runAccessibilityAction(queryRow('London'), 'Delete');
  await pickOption('Add zone', 'Lahore');

  await pressButton('Undo');

  expect(listRowNames()).toEqual(['London', 'Lahore', 'Dubai', 'Tokyo']);
});

describe('at a time that the zone skips', () => {
  beforeEach(async () => {
    await openDateTime('Zones');
    await pickDateAndTime('2027-03-14', '02:30');
  });

  test('flags the time', () => {
    expect(screen.getByText("Time doesn't exist in this zone")).toBeVisible();
  });

  test('converts the offered time', async () => {
    await pressButton('Use 03:30');

    expect(queryRow('London')).toHaveAccessibleName('London, 07:30, Sun · 4 h ahead');
  });
});

describe('at a time that occurs twice', () => {
  beforeEach(async () => {
    await openDateTime('Zones');
    await pickOption('Time zone, New York', 'Los Angeles');
    await pickDateAndTime('2027-11-07', '01:00');
  });

  test('shows no time before the user picks one', () => {
    expect(queryRow('London')).toHaveAccessibleName('London');
  });

  test('converts the picked occurrence', async () => {
    await selectOption('Second, UTC−8');

    expect(queryRow('London')).toHaveAccessibleName(/09:00/);
  });
});

test('starts a reminder for the moment on screen', async () => {
  const { notificationScheduler } = await openDateTime('Zones');
  await pickValue('Time', '18:00');

  await pressButton('Remind me');
  await enterText('Title', 'Call');
  await pressButton('Save');

  expect([...notificationScheduler.pendingNotifications.values()]).toMatchObject([
    { body: 'Jan 8, 2027, 18:00 · New York', timestamp: Date.parse('2027-01-08T23:00Z') },
  ]);
});

test('copies the time of every zone', async () => {
  const { clipboard } = await openDateTime('Zones');

  await pressButton('Use this result');
  await pressButton('Copy');

  expect((await clipboard.readText()).split('\n')).toEqual([
    'New York: Jan 8, 2027, 09:41 (UTC−5)',
    'London: Jan 8, 2027, 14:41 (UTC)',
    'Dubai: Jan 8, 2027, 18:41 (UTC+4)',
    'Tokyo: Jan 8, 2027, 23:41 (UTC+9)',
  ]);
});

test('reopens a saved conversion from the history', async () => {
  await openDateTime('Zones');
  await pickValue('Time', '06:00');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton(/^11:00 London · 15:00 Dubai · 20:00 Tokyo/);

  expect(queryRow('London')).toHaveAccessibleName(/11:00/);
});
