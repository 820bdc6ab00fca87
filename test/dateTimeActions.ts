import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from './fakes/createFakeServices';
import { renderApp } from './renderApp';
import { advanceTime, enterText, flushPendingWork, pressButton, pressTab } from './userActions';

/** Launches the app and opens a sub-tab of Date & Time. It is 09:41 on 2027-01-08 in New York. */
export async function openDateTime(tabName, services = createFakeServices()) {
  await renderApp({ services });
  await pressButton('Date & Time');
  await pressTab(tabName);
  return services;
}

/** Picks an ISO date or a 24-hour time in the picker that the button `label` opens. */
export async function pickValue(label, value) {
  await pressButton(label);
  await enterText(label, value);
  await pressButton('Done');
}

export async function createReminder(title, time) {
  await pressButton('New reminder');
  await enterText('Title', title);
  await pickValue('Time', time);
  await pressButton('Save');
}

/** Returns the zone or reminder row whose label starts with `title`, or null. */
export function queryRow(title) {
  return screen.queryByRole('button', { name: new RegExp(`^${title}(,|$)`) });
}

/** Moves the clock, and returns the titles of the notifications that arrive meanwhile. */
export async function advanceMinutes({ clock, notificationScheduler }, minuteCount) {
  clock.timestamp += minuteCount * 60_000;
  await advanceTime(minuteCount * 60_000);
  return notificationScheduler.deliverDueNotifications().map(({ title }) => title);
}

export async function returnToForeground({ appLifecycle }) {
  act(() => appLifecycle.emitState('foreground'));
  await flushPendingWork();
}
