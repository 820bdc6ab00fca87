import { US_DEVICE_LOCALE } from '../../../test/fakes/FakeLocalization';
import { createFormatters } from './createFormatters';

test('isolates a negative amount in a right-to-left language', () => {
  const { formatMoney } = createFormatters('he', 'dot', US_DEVICE_LOCALE);

  expect(formatMoney('-5', 'USD')).toBe('\u2066−$5.00\u2069');
});

test('adds no direction mark in a left-to-right language', () => {
  expect(createFormatters('en', 'dot', US_DEVICE_LOCALE).formatPercent('-5')).toBe('−5%');
});

test('follows a 12-hour device clock', () => {
  const { formatTime } = createFormatters('en', 'dot', {
    ...US_DEVICE_LOCALE,
    uses24HourClock: false,
  });

  expect(formatTime(Date.parse('2027-01-08T19:05:00Z'))).toMatch(/^2:05\sPM$/);
});
