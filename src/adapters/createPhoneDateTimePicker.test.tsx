import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createPhoneDateTimePicker } from './createPhoneDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPickerElement(system, props) {
  jest.replaceProperty(Platform, 'OS', system);
  const { Picker } = createPhoneDateTimePicker();
  return <Picker mode="time" value="02:30" onChange={() => {}} onDismiss={() => {}} {...props} />;
}

/** Returns the props that the library received. */
function renderPicker(system, props) {
  render(createPickerElement(system, props));
  return (system === 'ios' ? NativePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe.each(['ios', 'android'])('on %s', (system) => {
  test('shows the value in UTC, where no time is skipped', () => {
    expect(renderPicker(system)).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T02:30Z'),
    });
  });

  test.each([
    ['date', '2027-01-08', '2027-03-14'],
    ['time', '09:00', '02:30'],
  ])('reads the picked %s in UTC', (mode, value, expected) => {
    const onChange = jest.fn();
    const { onValueChange } = renderPicker(system, { mode, value, onChange });

    onValueChange({}, new Date('2027-03-14T02:30Z'));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

test('does not open the Android dialog again on a new render', () => {
  renderPicker('android');

  screen.rerender(createPickerElement('android'));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('dismisses the Android dialog on unmount', () => {
  renderPicker('android');

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
