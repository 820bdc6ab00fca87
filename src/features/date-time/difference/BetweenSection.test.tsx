import { screen } from '@testing-library/react-native';

import { openDateTime, pickValue } from '../../../../test/dateTimeActions';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { restartApp } from '../../../../test/renderApp';
import {
  pickOption,
  pressButton,
  pressButtons,
  pressElement,
  pressTab,
  toggleSwitch,
} from '../../../../test/userActions';

async function openWithDates(startDate, endDate, regionCode = 'US') {
  const services = createFakeServices();
  services.localization.setDeviceLocale({ regionCode });
  await openDateTime('Difference', services);
  await pickValue('Start date', startDate);
  await pickValue('End date', endDate);
  return services;
}

async function toggleWeekendDays(...weekdayNames) {
  await pressButton('Weekend');
  for (const name of weekdayNames) {
    await pressElement(screen.getByRole('checkbox', { name }));
  }
  await pressButton('Close');
}

test('shows a calendar day beside its 23 elapsed hours', async () => {
  await openWithDates('2019-03-31', '2019-04-01');

  await pickOption('Time zone', 'Berlin');

  expect(screen.getByText('1 day')).toBeVisible();
  expect(screen.getByLabelText('Elapsed time')).toHaveAccessibilityValue({ text: '23 h' });
});

test('says that the dates are reversed', async () => {
  await openWithDates('2027-01-08', '2027-01-03');

  expect(screen.getByText('End is before start')).toBeVisible();
});

test.each([
  ['US', '4'],
  ['SA', '5'],
])('counts business days with the weekend of region %s', async (regionCode, expected) => {
  await openWithDates('2027-01-03', '2027-01-08', regionCode);

  expect(screen.getByLabelText('Business days')).toHaveAccessibilityValue({ text: expected });
});

test('includes the end date on request', async () => {
  await openWithDates('2027-01-03', '2027-01-08');

  await toggleSwitch('Include end date');

  expect(screen.getByLabelText('Business days')).toHaveAccessibilityValue({ text: '5' });
});

test('sends the business-day count to another tool', async () => {
  await openWithDates('2027-01-03', '2027-01-08');

  await pressButtons('Send to', 'Number to Words');

  expect(screen.getByText('four')).toBeVisible();
});

test('remembers a changed weekend', async () => {
  const services = await openDateTime('Difference');
  await toggleWeekendDays('Friday', 'Sunday');

  await restartApp(services);
  await pressButton('Date & Time');
  await pressTab('Difference');

  expect(screen.getByLabelText('Weekend')).toHaveAccessibilityValue({ text: 'Fri · Sat' });
});

test('keeps one business day in the week', async () => {
  await openDateTime('Difference');

  await toggleWeekendDays('Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday');

  expect(screen.getByLabelText('Business days')).toHaveAccessibilityValue({ text: '1' });
});

test('flags an end time that the zone skips', async () => {
  await openWithDates('2027-03-13', '2027-03-14');

  await pickValue('End time', '02:30');

  expect(screen.getByText("Time doesn't exist in this zone")).toBeVisible();
});

test('keeps the dates across a change of sub-tab', async () => {
  await openWithDates('2027-01-03', '2027-01-08');

  await pressTab('Zones');
  await pressTab('Difference');

  expect(screen.getByText('5 days')).toBeVisible();
});

test('reopens a saved difference from the history', async () => {
  await openWithDates('2020-01-01', '2027-02-03');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton(/^2,590 days/);

  expect(screen.getByText('7 years 1 month 2 days')).toBeVisible();
});
